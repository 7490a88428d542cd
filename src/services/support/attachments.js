import { SECRET_HEADER, TICKET_LIMITS } from "../../../core/api/tickets.js";
import { t } from "../../../core/text/i18n.js";
import { formatBytes } from "../../../core/utils/format.js";
import { newId } from "../../utils/ids.js";
import { ownerOf, ticketPath } from "./ticketApi.js";
import { isOpenTo, listTicketFiles, updateTicket } from "./ticketStore.js";

const JOB_TYPE = "ticketFile";

export const checkSize = (what, size) => {
  if (size <= TICKET_LIMITS.attachmentBytes) return;
  const limit = formatBytes(TICKET_LIMITS.attachmentBytes);
  throw new Error(t("support:errors.tooLarge", { what, size: formatBytes(size), limit }));
};

/**
 * The files on tickets. Each is a copy, so it outlives its session or picture. It is "waiting" until
 * it is "sent", "dropped" from the transfer queue or "erased". Its `ref` is also its transfer's id.
 */
export const createAttachments = ({ db, files, transfers }) => {
  const waitingFile = (ref) => (eb) => eb.and({ ref, state: "waiting" });
  const isWaiting = (ref) =>
    db.selectFrom("ticketFiles").select("ref").where(waitingFile(ref)).executeTakeFirst();

  const settle = async (ref, state) => {
    await db.updateTable("ticketFiles").set({ state }).where(waitingFile(ref)).execute();
    await files.deleteFile(ref);
  };

  /** What deleting cloud data takes from a ticket. */
  const eraseExtras = async (ticketId, { runningRef } = {}) => {
    await updateTicket(db, ticketId, { diagnostics: null });
    await db
      .updateTable("ticketFiles")
      .set({ state: "erased" })
      .where("ticketId", "=", ticketId)
      .execute();
    for (const { ref } of await listTicketFiles(db, ticketId)) {
      if (ref !== runningRef) await transfers.cancelWhere(({ id }) => id === ref);
      await files.deleteFile(ref);
    }
  };

  transfers.define(JOB_TYPE, {
    kind: "attachment",
    run: async ({ id: ref, payload: { ticketId, path, secret } }, { upload }) => {
      // A kill, or a deletion, may have come between the file's end and its job's.
      if (!(await isWaiting(ref))) return;
      const headers = { [SECRET_HEADER]: secret };
      try {
        await upload({ ref, beginPath: path, chunkPath: path, headers });
        await settle(ref, "sent");
      } catch (error) {
        // The ticket was deleted from another phone, so no Retry could send this.
        if (error.code === "not_found") return settle(ref, "dropped");
        if (error.code !== "erased") throw error;
        await eraseExtras(ticketId, { runningRef: ref });
      }
    },
    discard: ({ id: ref }) => settle(ref, "dropped"),
  });

  const detach = async (ticketId, kind) => {
    const attached = await listTicketFiles(db, ticketId);
    for (const { ref } of attached.filter((file) => !kind || file.kind === kind)) {
      await db.deleteFrom("ticketFiles").where("ref", "=", ref).execute();
      await transfers.cancelWhere(({ id }) => id === ref);
      await files.deleteFile(ref);
    }
  };

  return {
    /** `write(ref)` stores the bytes. It replaces the ticket's file of the same kind. */
    attach: async (ticketId, file, write) => {
      const ref = `ticket-${newId()}`;
      try {
        await write(ref);
        // Android may not know a picked file's size until it has been copied.
        const size = await files.fileSize(ref);
        checkSize(file.kind, size);
        await detach(ticketId, file.kind);
        await db
          .insertInto("ticketFiles")
          .values({ ...file, ticketId, ref, size, state: "waiting" })
          .execute();
      } catch (error) {
        await files.deleteFile(ref);
        throw error;
      }
    },

    detach,
    eraseExtras,

    /** Hands the transfer queue the files of tickets that the server has. */
    queueWaiting: async (userId) => {
      const waiting = await db
        .selectFrom("ticketFiles")
        .innerJoin("tickets", "tickets.id", "ticketFiles.ticketId")
        .selectAll("ticketFiles")
        .select(["reference", "secret", "server", "ownerId"])
        .where(isOpenTo(userId))
        .where("reference", "is not", null)
        .where("ticketFiles.state", "=", "waiting")
        .orderBy("size")
        .execute();
      for (const { ref, ticketId, kind, label, size, reference, secret, ...ticket } of waiting) {
        await transfers.add({
          id: ref,
          type: JOB_TYPE,
          unlessKnown: true,
          owner: ownerOf(ticket),
          title: label,
          totalBytes: size,
          payload: { ticketId, path: `${ticketPath(reference)}/files/${kind}`, secret },
        });
      }
    },
  };
};
