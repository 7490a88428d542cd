import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { lockUser } from "../accounts/queries.js";
import { HttpError, notFound } from "../http/errors.js";
import { fileChecksum, sha256, uploadPath, uploadsFolder, writeDurably } from "./mediaFiles.js";

const MAX_UPLOADS_PER_USER = 20_000;
const ABANDONED_AFTER_MS = 30 * 86_400_000;

/** `item` is `{ownerId, kind, itemId}`. */
export const findUpload = (db, item) =>
  db
    .selectFrom("uploads")
    .selectAll()
    .where((eb) => eb.and(item))
    .executeTakeFirst();

export const progressOf = ({ receivedBytes, sizeBytes, completedAt }) => ({
  offset: receivedBytes,
  sizeBytes,
  complete: completedAt !== null,
});

// The file goes first: a row with no file can be deleted again, but a file with no row is lost.
export const deleteUploads = async ({ db, settings }, filter) => {
  const uploads = await db.selectFrom("uploads").select(["id", "ownerId"]).where(filter).execute();
  for (const upload of uploads) {
    await rm(uploadPath(settings, upload), { force: true });
    await db.deleteFrom("uploads").where("id", "=", upload.id).execute();
  }
};

export const deleteAbandonedUploads = (app) =>
  deleteUploads(app, (eb) =>
    eb("completedAt", "is", null).and("touchedAt", "<", Date.now() - ABANDONED_AFTER_MS),
  );

export const eraseUploads = async ({ db, settings }, userId) => {
  await db.deleteFrom("uploads").where("ownerId", "=", userId).execute();
  await rm(uploadsFolder(settings, userId), { recursive: true, force: true, maxRetries: 3 });
};

const checkQuota = async (trx, settings, ownerId, addedBytes) => {
  const held = await trx
    .selectFrom("uploads")
    .select(({ fn }) => [fn.sum("sizeBytes").as("bytes"), fn.countAll().as("count")])
    .where("ownerId", "=", ownerId)
    .executeTakeFirst();
  const fits = Number(held.bytes) + addedBytes <= settings.userQuotaBytes;
  if (fits && held.count < MAX_UPLOADS_PER_USER) return;
  const limit = `${settings.userQuotaBytes / 1e6} MB and ${MAX_UPLOADS_PER_USER} files`;
  throw new HttpError(
    413,
    "over_quota",
    `Your cloud space holds ${limit}. Delete an upload first.`,
  );
};

const verify = async ({ db, settings }, upload) => {
  const isIntact = (await fileChecksum(uploadPath(settings, upload))) === upload.checksum;
  const outcome = isIntact ? { completedAt: Date.now() } : { receivedBytes: 0 };
  await db.updateTable("uploads").set(outcome).where("id", "=", upload.id).execute();
  if (isIntact) return { ...upload, ...outcome };
  throw new HttpError(422, "bad_checksum", "The file arrived damaged. Send it again.");
};

// Also reached when a crash fell between the last chunk and its check.
const completeIfWhole = (app, upload) =>
  upload.completedAt === null && upload.receivedBytes === upload.sizeBytes
    ? verify(app, upload)
    : upload;

/** Begins an upload, or finds the one with the same content. Other content replaces it. */
export const openUpload = async (app, item, { sizeBytes, checksum, sessionId = null }) => {
  const upload = await app.db.transaction().execute(async (trx) => {
    await lockUser(trx, item.ownerId);
    const old = await findUpload(trx, item);
    if (old?.checksum === checksum && old.sizeBytes === sizeBytes) return old;
    await checkQuota(trx, app.settings, item.ownerId, sizeBytes - (old?.sizeBytes ?? 0));
    if (old) await deleteUploads({ db: trx, settings: app.settings }, (eb) => eb.and(item));
    const row = { ...item, id: randomUUID(), sessionId, sizeBytes, checksum, receivedBytes: 0 };
    return trx
      .insertInto("uploads")
      .values({ ...row, touchedAt: Date.now() })
      .returningAll()
      .executeTakeFirst();
  });
  return completeIfWhole(app, upload);
};

/** Adds `bytes` at `offset`, which must be where the upload stands. */
export const receiveChunk = async (app, item, { offset, bytes, digest }) => {
  const upload = await findUpload(app.db, item);
  if (!upload) throw notFound("The upload");
  if (offset !== upload.receivedBytes) {
    const at = upload.receivedBytes;
    throw new HttpError(409, "wrong_offset", `The upload stands at byte ${at}.`, { offset: at });
  }
  const receivedBytes = offset + bytes.length;
  if (receivedBytes > upload.sizeBytes) {
    throw new HttpError(400, "invalid", `The upload has only ${upload.sizeBytes} bytes.`);
  }
  if (digest && digest !== sha256(bytes).toString("hex")) {
    throw new HttpError(422, "bad_chunk", "A part arrived damaged. Send it again.");
  }

  // A repeat that overtakes a slow first try writes the same bytes to the same place.
  const path = uploadPath(app.settings, upload);
  await writeDurably(path, offset, bytes);
  await app.db
    .updateTable("uploads")
    .set({ receivedBytes, touchedAt: Date.now() })
    .where("id", "=", upload.id)
    .where("receivedBytes", "=", offset)
    .execute();

  const current = await findUpload(app.db, item);
  if (current?.id === upload.id) return completeIfWhole(app, current);
  await rm(path, { force: true });
  throw notFound("The upload");
};
