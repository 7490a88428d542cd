import { newId } from "../../utils/ids.js";
import { assembleTicket } from "./ticketStanding.js";

export const TICKET_TABLES = ["tickets", "ticketActions", "ticketFiles"];

/** A ticket belongs to the account that wrote it, or to the phone if none was signed in. */
export const isOpenTo =
  (userId = null) =>
  (eb) =>
    eb("ownerId", "is", null).or("ownerId", "=", userId);

export const updateTicket = (db, id, changes) =>
  db.updateTable("tickets").set(changes).where("id", "=", id).execute();

export const listTicketFiles = (db, ticketId) =>
  db
    .selectFrom("ticketFiles")
    .selectAll()
    .where("ticketId", "=", ticketId)
    .orderBy("kind")
    .execute();

const readTickets = async (db, chosen) => {
  const belonging = (table, order) =>
    db
      .selectFrom(table)
      .selectAll()
      .where("ticketId", "in", chosen.select("id"))
      .orderBy(order)
      .execute();
  const actions = await belonging("ticketActions", "position");
  const files = await belonging("ticketFiles", "kind");
  // Read last, so that a reply which is confirmed meanwhile is in one list or the other.
  const rows = await chosen.selectAll().execute();
  return rows.map((row) => {
    const isOwn = ({ ticketId }) => ticketId === row.id;
    return assembleTicket(row, actions.filter(isOwn), files.filter(isOwn));
  });
};

const ticketsOpenTo = (db, userId) => db.selectFrom("tickets").where(isOpenTo(userId));

export const getTicket = async (db, id, userId) =>
  (await readTickets(db, ticketsOpenTo(db, userId).where("id", "=", id)))[0] ?? null;

/** Latest activity first. */
export const listTickets = async (db, userId) =>
  (await readTickets(db, ticketsOpenTo(db, userId))).sort((a, b) => b.activeAt - a.activeAt);

/** For the outbox alone: it has those of accounts that are signed out too. */
export const listEveryTicket = (db) => readTickets(db, db.selectFrom("tickets"));

export const queueAction = (db, ticketId, { id = newId(), createdAt = Date.now(), ...action }) =>
  db
    .insertInto("ticketActions")
    .values({ ...action, id, ticketId, createdAt })
    .execute();

/** How many tickets cannot go until the account that wrote them signs in again. */
export const countHeldTickets = async (db, userId = "") => {
  const { count } = await db
    .selectFrom("tickets")
    .select(({ fn }) => fn.countAll().as("count"))
    .where("ownerId", "!=", userId)
    .where("state", "in", ["sending", "failed"])
    .executeTakeFirst();
  return count;
};

/**
 * Version 0.1.0 did not record who wrote a ticket. The likeliest writer is whoever is signed in at
 * the upgrade, and the server puts that right for each ticket that it has.
 */
export const claimOlderTickets = (db, ownerId = null) =>
  db
    .updateTable("tickets")
    .set({ ownerId, isOwnerUnknown: 0 })
    .where("isOwnerUnknown", "=", 1)
    .execute();
