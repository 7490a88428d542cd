import { strToU8 } from "fflate";
import { NOT_A_PICTURE, pictureExtension, SIGNATURE_BYTES } from "../../../core/api/pictureType.js";
import { TICKET_LIMITS, TICKET_TOPICS } from "../../../core/api/tickets.js";
import { ticketFormSchema } from "../../../core/api/ticketSchema.js";
import { writeCsv } from "../../../core/logFormats/writeCsv.js";
import { t } from "../../../core/text/i18n.js";
import { formatDateTime } from "../../../core/utils/format.js";
import { newId } from "../../utils/ids.js";
import { readFixes } from "../logbook/samples.js";
import { checkSize } from "./attachments.js";
import { getTicket, listTickets } from "./ticketStore.js";

const CONTEXT_CHARS = 2000;

const subjectOf = (report) => report.split(/\.\s|[\r\n]/)[0].slice(0, TICKET_LIMITS.subjectChars);

/** Tickets being written. Each belongs to the account that is signed in, if one is. */
export const createDrafts = ({ db, files, attachments, account }) => {
  const userId = () => account.get()?.user.id ?? null;

  /** A late save cannot change a ticket that has been submitted. */
  const store = (id, { topic, subject, body, email, diagnostics = null }, state) => {
    const fields = { topic, subject, body, email, diagnostics, state, createdAt: Date.now() };
    return db
      .insertInto("tickets")
      .values({ ...fields, id, ownerId: userId() })
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet(({ fn }) => ({
            ...fields,
            ownerId: fn.coalesce("tickets.ownerId", "excluded.ownerId"),
          }))
          .where("tickets.state", "=", "draft"),
      )
      .execute();
  };

  /** Gives the ticket's id. Other words under an id that has gone already are a new ticket. */
  const submit = async (id, typed) => {
    const fields = { ...typed, ...ticketFormSchema.parse(typed) };
    const earlier = await getTicket(db, id, userId());
    const isOther = (name) => earlier[name] !== fields[name];
    const isTaken = earlier && earlier.state !== "draft" && ["subject", "body"].some(isOther);
    const ticketId = isTaken ? newId() : id;
    await store(ticketId, fields, "sending");
    return ticketId;
  };

  /** Removes a ticket and its files from this phone. */
  const discard = async (id) => {
    await attachments.detach(id);
    await db.deleteFrom("tickets").where("id", "=", id).execute();
  };

  return {
    /**
     * What the form starts from: the draft that is named, or else one's own latest. With an unknown
     * `draftId`, or the `context` of an error, it is a new one, stored once something is typed.
     */
    open: async ({ draftId, topic, context } = {}) => {
      const tickets = await listTickets(db, userId());
      const own = tickets.filter(({ ownerId }) => ownerId === userId());
      const candidates = draftId ? tickets.filter(({ id }) => id === draftId) : own;
      const stored = context ? null : candidates.find(({ state }) => state === "draft");
      const lastSent = own.find(({ state, email }) => state !== "draft" && email);
      const report = String(context ?? "")
        .trim()
        .slice(0, CONTEXT_CHARS);
      return {
        id: stored?.id ?? newId(),
        topic: stored?.topic ?? (TICKET_TOPICS.includes(topic) ? topic : "other"),
        subject: stored?.subject ?? subjectOf(report),
        body: stored?.body ?? (report && `${report}\n\n`),
        email: stored?.email ?? lastSent?.email ?? account.get()?.user.email ?? "",
        diagnostics: stored?.diagnostics ?? null,
      };
    },

    save: (id, fields) => store(id, fields, "draft"),
    submit,

    attachLog: async (ticketId, session) => {
      const fixes = await readFixes(db, session.id);
      if (fixes.length === 0) throw new Error(t("support:errors.noLog"));
      const bytes = strToU8(writeCsv({ ...session, fixes, channels: {} }));
      const label = [session.track?.name, formatDateTime(session.startedAt)]
        .filter(Boolean)
        .join(", ");
      const file = { kind: "log", label };
      await attachments.attach(ticketId, file, (ref) => files.appendBytes(ref, bytes));
    },

    attachPicture: async (ticketId, picked) => {
      checkSize("picture", picked.size ?? 0);
      const start = await files.readRange(picked, 0, SIGNATURE_BYTES);
      if (!pictureExtension(start)) throw new Error(NOT_A_PICTURE);
      const file = { kind: "picture", label: picked.name };
      await attachments.attach(ticketId, file, (ref) => files.storeFile(picked, ref));
    },

    detach: attachments.detach,
    discard,

    discardIfBlank: async (id) => {
      const draft = await getTicket(db, id, userId());
      if (draft?.state !== "draft" || draft.files.length > 0) return;
      if (!draft.subject.trim() && !draft.body.trim()) await discard(id);
    },
  };
};
