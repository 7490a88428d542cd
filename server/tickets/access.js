import { SECRET_HEADER } from "../../core/api/tickets.js";
import { notFound } from "../http/errors.js";
import { findTicket } from "./tickets.js";
import { isSameSecret } from "./tokens.js";

const NAME = /^[\w.:-]+$/;

const isOwn = (ticket, { user, headers }) =>
  (user && user.id === ticket.userId) || isSameSecret(headers[SECRET_HEADER], ticket.secret);

export const findByName = (db, column, name) => NAME.test(name) && findTicket(db, column, name);

/** The ticket that a request names. Someone else's and a missing one get the same answer. */
export const ownTicket = async (db, request) => {
  const ticket = await findByName(db, "reference", request.params.reference);
  if (ticket && isOwn(ticket, request)) return ticket;
  throw notFound("That ticket");
};

/**
 * A sender who never got the first reply has no reference or secret, and one who is unsure of the
 * server must not show it the secret. To delete, the ticket's id and fingerprint serve as well.
 */
export const deletableTicket = async (db, request) => {
  const { params, headers } = request;
  const ticket =
    (await findByName(db, "reference", params.reference)) ||
    (await findByName(db, "id", params.reference));
  if (
    ticket &&
    (isOwn(ticket, request) || isSameSecret(headers[SECRET_HEADER], ticket.fingerprint))
  )
    return ticket;
  throw notFound("That ticket");
};
