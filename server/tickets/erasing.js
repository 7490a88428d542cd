import { removeFromMaildir } from "../mail/maildir.js";
import { requeueMail } from "./mail/mailQueue.js";

/** The ways in which a ticket's data leaves the server. `filter` chooses rows of `tickets`. */
export const createEraser = ({ db, settings }, attachments) => {
  const { maildir } = settings.mail;
  const chosen = (filter) => db.selectFrom("tickets").select("reference").where(filter);

  // The rows go last, so that a failure leaves something to find the rest by.
  const eraseTickets = async (filter) => {
    const tickets = await chosen(filter).select("userId").execute();
    const references = tickets.map(({ reference }) => reference);
    await db.deleteFrom("ticketMails").where("reference", "in", chosen(filter)).execute();
    await removeFromMaildir(maildir, references);
    for (const ticket of tickets) {
      await attachments.remove(ticket);
      await db.deleteFrom("tickets").where("reference", "=", ticket.reference).execute();
    }
  };

  /** Erases diagnostics and files, takes no more of those, and keeps the conversations. */
  const eraseExtras = async (filter) => {
    const tickets = await db
      .updateTable("tickets")
      .set({ diagnostics: null, promisedFiles: "[]", extrasErased: 1 })
      .where(filter)
      .returning(["reference", "userId"])
      .execute();
    const mails = await db
      .selectFrom("ticketMails")
      .select(["id", "kind", "state"])
      .where("reference", "in", chosen(filter))
      .where("kind", "in", ["ticket", "file"])
      .execute();
    await removeFromMaildir(
      maildir,
      mails.map(({ id }) => id),
    );
    for (const mail of mails) {
      if (mail.kind === "file")
        await db.deleteFrom("ticketMails").where("id", "=", mail.id).execute();
      else if (mail.state === "notEmailed") await requeueMail(db, mail);
    }
    for (const ticket of tickets) await attachments.remove(ticket);
  };

  /** Their ids are remembered, so that no phone sends one again or keeps its copy. */
  const eraseForGood = async (filter) => {
    for (const { id } of await chosen(filter).select("id").execute()) {
      await db
        .insertInto("deletedTickets")
        .values({ id, deletedAt: Date.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    await eraseTickets(filter);
  };

  const eraseExpired = async () => {
    const oldest = Date.now() - settings.tickets.anonymousKeptMs;
    await eraseTickets((eb) => eb("userId", "is", null).and("activeAt", "<", oldest));
    await db.deleteFrom("deletedTickets").where("deletedAt", "<", oldest).execute();
  };

  return { eraseExtras, eraseForGood, eraseExpired };
};
