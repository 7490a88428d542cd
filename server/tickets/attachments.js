import { NOT_A_PICTURE, pictureExtension } from "../../core/api/pictureType.js";
import { TICKET_LIMITS } from "../../core/api/tickets.js";
import { HttpError } from "../http/errors.js";
import { queueMail } from "./mail/mailQueue.js";

// Keeps the count of rows, and the work of joining them, in step with the file's size.
const MIN_CHUNK_BYTES = TICKET_LIMITS.chunkBytes / 16;

const chunksOf = (db, reference, kind) =>
  db.selectFrom("ticketChunks").where("reference", "=", reference).where("kind", "=", kind);

/**
 * Stores the chunk if it is the next one, and gives the count of bytes held, which is where the
 * sender goes on. The last chunk mails the file to support.
 */
export const receiveChunk = (db, reference, { kind, offset, size, bytes }) =>
  db.transaction().execute(async (trx) => {
    const end = offset + bytes.length;
    if (end > size)
      throw new HttpError(400, "invalid", "The chunk runs past the size given for the file.");
    if (end < size && bytes.length < MIN_CHUNK_BYTES) {
      throw new HttpError(
        400,
        "invalid",
        `Every chunk but the last must be ${MIN_CHUNK_BYTES} bytes or more.`,
      );
    }
    if (kind === "picture" && offset === 0 && !pictureExtension(bytes)) {
      throw new HttpError(415, "not_a_picture", NOT_A_PICTURE);
    }
    const last = await chunksOf(trx, reference, kind)
      .select(["end", "fileBytes"])
      .orderBy("start", "desc")
      .limit(1)
      .executeTakeFirst();
    if (last && last.fileBytes !== size)
      throw new HttpError(409, "file_differs", `This ticket has another ${kind}.`);
    const held = last?.end ?? 0;
    if (offset !== held) return held;

    const stored = await trx
      .insertInto("ticketChunks")
      .values({ reference, kind, start: offset, end, fileBytes: size, bytes })
      .onConflict((conflict) => conflict.doNothing())
      .returning("end")
      .executeTakeFirst();
    if (stored && end === size) {
      await queueMail(trx, { reference, audience: "support", kind: "file", about: kind });
    }
    return end;
  });

/** The file under a name of our choosing, never the sender's. */
const readAttachment = async (db, reference, kind) => {
  const chunks = await chunksOf(db, reference, kind).select("bytes").orderBy("start").execute();
  const content = Buffer.concat(chunks.map((chunk) => chunk.bytes));
  const extension = kind === "log" ? "csv" : pictureExtension(content);
  return { filename: `${reference}-${kind}.${extension}`, content };
};

export const createAttachments = ({ db }) => ({
  read: ({ reference }, kind) => readAttachment(db, reference, kind),
  remove: ({ reference }) =>
    db.deleteFrom("ticketChunks").where("reference", "=", reference).execute(),
});
