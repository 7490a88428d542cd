import { SECRET_HEADER } from "../../../core/api/tickets.js";

const CHUNK_TIMEOUT_MS = 120_000;

const ACTION_PATHS = { reply: "messages", close: "close", resend: "resend" };

/** The server's ticket routes. Text and files are told apart for the data policy. */
export const createTicketApi = (api) => {
  const call = (method, { reference, secret }, subpath, options) =>
    api.request(method, `/tickets/${encodeURIComponent(reference)}${subpath}`, {
      kind: "ticket",
      headers: { [SECRET_HEADER]: secret },
      ...options,
    });

  return {
    create: ({ id, topic, subject, body, email, diagnostics, files }) =>
      api.request("POST", "/tickets", {
        kind: "ticket",
        body: {
          ...{ id, topic, subject, body, email },
          diagnostics: diagnostics ?? undefined,
          attachments: files.map((file) => file.kind),
        },
      }),
    listOwn: () => api.request("GET", "/tickets", { kind: "ticket" }),
    /** Null when the ticket is as the phone last saw it. */
    readChanged: (ticket) => call("GET", ticket, ticket.version ? `?known=${ticket.version}` : ""),
    act: (ticket, { type, id, body }) =>
      call("POST", ticket, `/${ACTION_PATHS[type]}`, type === "reply" && { body: { id, body } }),
    remove: (ticket) => call("DELETE", ticket, ""),
    sendChunk: (ticket, { kind, size }, { offset, bytes, approved, signal }) =>
      call("PUT", ticket, `/attachments/${kind}?offset=${offset}&size=${size}`, {
        kind: "attachment",
        body: bytes,
        timeoutMs: CHUNK_TIMEOUT_MS,
        approved,
        signal,
      }),
  };
};
