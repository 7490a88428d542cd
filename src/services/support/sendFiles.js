import { TICKET_LIMITS } from "../../../core/api/tickets.js";
import { t } from "../../../core/text/i18n.js";
import { canRetry } from "./sendText.js";
import { updateFile } from "./ticketStore.js";

const sendFile = async ({ db, ticketApi, files, approvedRefs }, file, signal) => {
  let offset = file.sentBytes;
  let setbacks = 0;
  while (offset < file.size) {
    const bytes = await files.readRange(file.ref, offset, TICKET_LIMITS.chunkBytes);
    const approved = approvedRefs.has(file.ref);
    const { received } = await ticketApi.sendChunk(file, file, { offset, bytes, approved, signal });
    // The server may once send us back, after its copy was deleted. More would be an endless upload.
    if (!Number.isInteger(received) || (received <= offset && ++setbacks > 1)) {
      throw new Error(t("support:errors.notKept"));
    }
    offset = received;
    await updateFile(db, file, { sentBytes: offset, problem: null });
  }
  await updateFile(db, file, { state: "sent" });
  await files.deleteFile(file.ref);
};

/**
 * Uploads the files of sent tickets from where each stopped. The API client asks the data policy
 * before every chunk. Gives the failures.
 */
export const sendFiles = async (context, signal) => {
  const { db, serverUrl, approvedRefs } = context;
  const waiting = await db
    .selectFrom("ticketFiles")
    .innerJoin("tickets", "tickets.id", "ticketFiles.ticketId")
    .selectAll("ticketFiles")
    .select(["reference", "secret"])
    .where("server", "=", serverUrl.get())
    .where("ticketFiles.state", "=", "waiting")
    .orderBy("size")
    .execute();
  const failures = [];
  for (const file of waiting) {
    try {
      await sendFile(context, file, signal);
    } catch (error) {
      if (signal.aborted) break;
      failures.push(error);
      const state = canRetry(error) ? "waiting" : "failed";
      await updateFile(db, file, { state, problem: error.message });
      // "Send now" covers one try, so that a failing upload cannot go on spending past the cap.
      approvedRefs.delete(file.ref);
    }
  }
  return failures;
};
