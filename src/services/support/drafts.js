import { strToU8 } from "fflate";
import { NOT_A_PICTURE, pictureExtension, SIGNATURE_BYTES } from "../../../core/api/pictureType.js";
import { TICKET_LIMITS, TICKET_TOPICS } from "../../../core/api/tickets.js";
import { writeCsv } from "../../../core/logFormats/writeCsv.js";
import { t } from "../../../core/text/i18n.js";
import { formatBytes, formatDateTime } from "../../../core/utils/format.js";
import { newId } from "../../utils/ids.js";
import { readFixes } from "../logbook/samples.js";
import { findLastAddress, getTicket, listTicketFiles, listTickets } from "./ticketStore.js";

const CONTEXT_CHARS = 2000;

const subjectOf = (report) => report.split(/\.\s|[\r\n]/)[0].slice(0, TICKET_LIMITS.subjectChars);

const checkSize = (what, size) => {
  if (size <= TICKET_LIMITS.attachmentBytes) return;
  const limit = formatBytes(TICKET_LIMITS.attachmentBytes);
  throw new Error(t("support:errors.tooLarge", { what, size: formatBytes(size), limit }));
};

/** Tickets being written. An attached file is a copy, so it outlives its session or picture. */
export const createDrafts = ({ db, files, accountEmail = () => null }) => {
  const detach = async (ticketId, kind) => {
    const attached = await listTicketFiles(db, ticketId);
    for (const { ref } of attached.filter((file) => !kind || file.kind === kind)) {
      await db.deleteFrom("ticketFiles").where("ref", "=", ref).execute();
      await files.deleteFile(ref);
    }
  };

  const attach = async (ticketId, file, write) => {
    const ref = `ticket-${newId()}`;
    try {
      await write(ref);
      await detach(ticketId, file.kind);
      await db
        .insertInto("ticketFiles")
        .values({ ...file, ticketId, ref, state: "waiting" })
        .execute();
    } catch (error) {
      await files.deleteFile(ref);
      throw error;
    }
  };

  /** Removes a ticket and its files from this phone. */
  const discard = async (id) => {
    await detach(id);
    await db.deleteFrom("tickets").where("id", "=", id).execute();
  };

  return {
    /**
     * What the form starts from: the draft that is named, or else the latest one. With `fresh`, or
     * the `context` of an error, it is a new one, which is stored once something is typed.
     */
    open: async ({ draftId, fresh, topic, context } = {}) => {
      const stored = (fresh || context ? [] : await listTickets(db)).find(
        ({ id, state }) => state === "draft" && id === (draftId ?? id),
      );
      const report = String(context ?? "")
        .trim()
        .slice(0, CONTEXT_CHARS);
      return {
        id: stored?.id ?? newId(),
        topic: stored?.topic ?? (TICKET_TOPICS.includes(topic) ? topic : "other"),
        subject: stored?.subject ?? subjectOf(report),
        body: stored?.body ?? (report && `${report}\n\n`),
        email: stored?.email ?? (await findLastAddress(db)) ?? accountEmail() ?? "",
        diagnostics: stored?.diagnostics ?? null,
      };
    },

    /** A late save cannot change a ticket that has been submitted. */
    save: (id, { topic, subject, body, email, diagnostics = null }) => {
      const fields = { topic, subject, body, email, diagnostics };
      return db
        .insertInto("tickets")
        .values({ ...fields, id, state: "draft", createdAt: Date.now() })
        .onConflict((conflict) =>
          conflict.column("id").doUpdateSet(fields).where("tickets.state", "=", "draft"),
        )
        .execute();
    },

    attachLog: async (ticketId, session) => {
      const fixes = await readFixes(db, session.id);
      if (fixes.length === 0) throw new Error(t("support:errors.noLog"));
      const bytes = strToU8(writeCsv({ ...session, fixes, channels: {} }));
      checkSize("log", bytes.length);
      const label = [session.track?.name, formatDateTime(session.startedAt)]
        .filter(Boolean)
        .join(", ");
      const file = { kind: "log", label, size: bytes.length };
      await attach(ticketId, file, (ref) => files.appendBytes(ref, bytes));
    },

    attachPicture: async (ticketId, picked) => {
      checkSize("picture", picked.size);
      const start = await files.readRange(picked, 0, SIGNATURE_BYTES);
      if (!pictureExtension(start)) throw new Error(NOT_A_PICTURE);
      const file = { kind: "picture", label: picked.name, size: picked.size };
      await attach(ticketId, file, (ref) => files.storeFile(picked, ref));
    },

    detach,
    discard,

    discardIfBlank: async (id) => {
      const draft = await getTicket(db, id);
      if (draft?.state !== "draft" || draft.files.length > 0) return;
      if (!draft.subject.trim() && !draft.body.trim()) await discard(id);
    },
  };
};
