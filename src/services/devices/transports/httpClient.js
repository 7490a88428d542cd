import { Buffer } from "buffer";
import { DeviceError } from "../../../../core/devices/deviceError.js";
import { toBytes } from "../../../../core/devices/protocols/bytes.js";
import { createResponseParser } from "../../../../core/devices/protocols/httpResponse.js";

const MAX_BODY_BYTES = 16 * 1024 * 1024;
const SILENCE_MS = 6000;

/** Sends one request on `connection`. Resolves to `{head, chunks, error}`. */
const exchange = async (link, connection, request) => {
  const reply = { head: null, chunks: [] };
  let bodyBytes = 0;
  let heardAtMs = link.clock.now();
  let finish;
  const outcome = new Promise((resolve) => (finish = resolve));
  const parser = createResponseParser({
    onHead: (head) => (reply.head = head),
    onBody: (bytes) => {
      if ((bodyBytes += bytes.length) > MAX_BODY_BYTES) throw new Error("The reply is too large");
      reply.chunks.push(Buffer.from(bytes));
    },
    onEnd: (error) => finish(error && new DeviceError("wrongDevice", error)),
  });
  connection.onData = (bytes) => {
    heardAtMs = link.clock.now();
    try {
      parser.push(bytes);
    } catch (error) {
      finish(error);
    }
  };
  connection.onDrop = (error) => (reply.head ? parser.closed() : finish(error));

  const withdraw = link.onClose(() => finish(new DeviceError("dropped")));
  const stopWatching = link.clock.every(1000, () => {
    if (link.clock.now() - heardAtMs >= SILENCE_MS) finish(new DeviceError("noAnswer"));
  });
  connection.socket.write(request);
  reply.error = await outcome;
  connection.onData = connection.onDrop = null;
  stopWatching();
  withdraw();
  return reply;
};

/**
 * Returns `get(address, path)` → `{status, headers, body}`, over the link's own
 * sockets: `fetch` would leave by mobile data on Android, where a network with no internet is never
 * the default route.
 */
export const createHttpClient = (link) => {
  // A connection is used again, since each new one costs Android's socket library a thread.
  const idle = new Map();

  const open = async (address) => {
    const connection = { isOpen: true };
    const onDrop = (error) => {
      connection.isOpen = false;
      connection.socket?.close();
      connection.onDrop?.(error);
    };
    connection.socket = await link.openTcp(address, (bytes) => connection.onData?.(bytes), onDrop);
    return connection;
  };

  const get = async (address, path) => {
    const request = toBytes(`GET ${path} HTTP/1.1\r\nHost: ${address}\r\n\r\n`);
    const reused = idle.get(address)?.isOpen ? idle.get(address) : null;
    idle.delete(address);
    const connection = reused ?? (await open(address));
    const { head, chunks, error } = await exchange(link, connection, request);
    const isReusable = !error && !/close/i.test(head.headers.connection) && !idle.has(address);
    if (isReusable) idle.set(address, connection);
    else connection.socket.close();
    // The device may have closed an idle connection just as the request went out.
    if (reused && !head && error.code === "dropped") return get(address, path);
    if (error) throw error;
    return { ...head, body: Buffer.concat(chunks) };
  };
  return get;
};
