import { SECRET_HEADER } from "../../../core/api/tickets.js";

const ACTION_PATHS = { reply: "messages", close: "close", resend: "resend" };

export const ticketPath = (name) => `/tickets/${encodeURIComponent(name)}`;

/** Whom the API client and the transfer queue act for. */
export const ownerOf = ({ server, ownerId = null }) => ({ server, userId: ownerId });

/** The server's routes for a ticket's text. Each call goes to the ticket's server, as its owner. */
export const createTicketApi = (api) => {
  const call = (ticket, method, path, options) =>
    api.request(method, path, { kind: "ticket", owner: ownerOf(ticket), ...options });

  return {
    create: (ticket) => {
      const { id, ownerId, topic, subject, body, email, diagnostics, files } = ticket;
      return call(ticket, "POST", "/tickets", {
        body: {
          ...{ id, topic, subject, body, email, accountId: ownerId },
          diagnostics: diagnostics ?? undefined,
          attachments: files.filter(({ state }) => state === "waiting").map(({ kind }) => kind),
        },
      });
    },
    listOwn: (server, ownerId) => call({ server, ownerId }, "GET", "/tickets"),
    /** The server's view of those of `tickets` that are not as the phone last saw them. */
    readNews: (server, tickets) =>
      call({ server }, "POST", "/tickets/news", {
        body: tickets.map(({ id, reference, secret, version }) => ({
          id,
          reference,
          secret,
          known: version,
        })),
      }),
    act: (ticket, { type, id, body }) =>
      call(ticket, "POST", `${ticketPath(ticket.reference)}/${ACTION_PATHS[type]}`, {
        headers: { [SECRET_HEADER]: ticket.secret },
        ...(type === "reply" && { body: { id, body } }),
      }),
  };
};
