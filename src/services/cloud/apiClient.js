import { strFromU8, strToU8 } from "fflate";
import { t } from "../../../core/text/i18n.js";
import { ApiError, blockedError, cancelledError, signedOutError } from "./apiError.js";
import { isSameOwner } from "./owners.js";
import { addressProblem } from "./serverAddress.js";

const TIMEOUT_MS = 20_000;
// The request line's fixed part, and the headers that the system adds: Host, User-Agent and so on.
const UNSEEN_HEADER_BYTES = 200;

const headerBytes = (entries) =>
  [...entries].reduce((sum, [name, value]) => sum + name.length + String(value).length + 4, 0);

const encodeBody = (body) => {
  if (body === undefined) return {};
  if (ArrayBuffer.isView(body)) return { bytes: body, type: "application/octet-stream" };
  return { bytes: strToU8(JSON.stringify(body)), type: "application/json" };
};

const parseJson = (bytes) => {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
};

const refusalOf = ({ status, headers }, bytes) => {
  const { code, message, ...details } = parseJson(bytes) ?? {};
  return new ApiError(code ?? "refused", message ?? t("cloud:errors.status", { status }), {
    ...details,
    status,
    retryAfterMs: Number(headers.get("retry-after")) * 1000 || 0,
  });
};

/**
 * The one way to the server. `serverUrl` and `account` have `get()`; `onSignedOut(token)` is told
 * of a token that the server no longer takes; `ready()` resolves once settings have loaded.
 */
export const createApiClient = (dependencies) => {
  const { fetch, serverUrl, account, traffic, network, ready, onSignedOut } = dependencies;
  let isAnswering = false;

  const tokenOf = (owner) => {
    if (owner?.userId === null) return null;
    if (owner && !isSameOwner(owner, account.owner())) throw signedOutError();
    return account.get()?.token;
  };

  const exchange = async (url, init, { signal, timeoutMs }) => {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener("abort", abort);
    try {
      const response = await fetch(url, { ...init, signal: controller.signal });
      isAnswering = true;
      return { response, bytes: new Uint8Array(await response.arrayBuffer()) };
    } catch {
      if (signal?.aborted) throw cancelledError();
      throw controller.signal.aborted
        ? new ApiError("timeout", t("cloud:errors.timeout"))
        : new ApiError("offline", t("cloud:errors.offline"));
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abort);
    }
  };

  /**
   * Resolves to `{status, headers, bytes}`, and throws an ApiError on status 400 or above. With an
   * `owner` it goes to that owner's server, and as that owner or not at all.
   */
  const send = async (method, path, options = {}) => {
    const { kind = "api", expectedBytes = 0, timeoutMs = TIMEOUT_MS, owner, signal } = options;
    await ready();
    const server = owner?.server ?? serverUrl.get();
    const problem = addressProblem(server, dependencies);
    if (problem) throw new ApiError("noServer", problem);
    if (signal?.aborted) throw cancelledError();

    const { bytes: body, type } = encodeBody(options.body);
    const token = tokenOf(owner);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(type && { "content-type": type }),
      ...options.headers,
    };
    const sent =
      UNSEEN_HEADER_BYTES +
      path.length +
      headerBytes(Object.entries(headers)) +
      (body?.length ?? 0);
    const approved = typeof options.approved === "function" ? options.approved() : options.approved;
    const verdict = traffic.check({ kind, bytes: sent + expectedBytes, approved });
    if (!verdict.allowed) throw blockedError(verdict.reason);

    const count = (bytes) => {
      traffic.record({ kind, bytes, metered: verdict.metered });
      options.onBytes?.(bytes);
    };
    const wasOnline = network.get().online;
    const init = { method, headers, body, credentials: "omit" };
    const { response, bytes } = await exchange(server + path, init, {
      signal,
      timeoutMs,
    }).catch((error) => {
      // A call that breaks on a working link counts in full, as how much crossed is unknown. Until
      // the server answers again, calls are taken not to have connected.
      const wasFree = !(wasOnline && isAnswering);
      if (!wasFree) count(sent + expectedBytes);
      if (error.code !== "cancelled") isAnswering = false;
      throw Object.assign(error, { wasFree });
    });
    // A compressed reply is larger here than it was on the wire.
    const received =
      Number(response.headers.get("x-wire-bytes") ?? response.headers.get("content-length")) ||
      bytes.length;
    count(sent + headerBytes(response.headers.entries()) + received);

    if (response.status < 400) return { status: response.status, headers: response.headers, bytes };
    const error = refusalOf(response, bytes);
    if (error.code === "signed_out" && token) await onSignedOut(token);
    throw error;
  };

  /** As `send`, but resolves to the reply's JSON, or null when it has no body. */
  const request = async (method, path, options) => {
    const { bytes } = await send(method, path, options);
    const reply = bytes.length === 0 ? null : parseJson(bytes);
    if (reply !== undefined) return reply;
    throw new ApiError("bad_reply", t("cloud:errors.badReply"));
  };

  return { send, request };
};
