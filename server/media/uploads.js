// The one store of uploaded files. An item has at most one whole file, and one that is arriving.
import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { sql } from "kysely";
import { lockUser } from "../accounts/queries.js";
import { HttpError, notFound } from "../http/errors.js";
import { requireRoom } from "./diskRoom.js";
import {
  bytesChecksum,
  fileChecksum,
  sha256,
  storedBytes,
  uploadPath,
  uploadsFolder,
  writeDurably,
} from "./mediaFiles.js";

const MAX_UPLOADS_PER_OWNER = 20_000;
const ABANDONED_AFTER_MS = 30 * 86_400_000;
/** The kind of a file that a newer one has replaced, until it is off the disk. */
const REPLACED = "replaced";

export const progressOf = ({ receivedBytes, sizeBytes, completedAt }) => ({
  offset: receivedBytes,
  sizeBytes,
  complete: completedAt !== null,
});

/** A restored database may name files that the restored folder lacks. */
export const hasItsFile = async (settings, upload) =>
  (await storedBytes(uploadPath(settings, upload))) >= upload.receivedBytes;

// Files go first: that makes room on a full disk, and a row with no file can be deleted again.
export const deleteUploads = async ({ db, settings }, filter) => {
  const uploads = await db.selectFrom("uploads").select(["id", "ownerId"]).where(filter).execute();
  for (const upload of uploads) await rm(uploadPath(settings, upload), { force: true });
  for (const { id } of uploads) await db.deleteFrom("uploads").where("id", "=", id).execute();
};

export const deleteAbandonedUploads = (app) =>
  deleteUploads(app, (eb) =>
    eb.or([
      eb("kind", "=", REPLACED),
      eb("completedAt", "is", null).and("touchedAt", "<", Date.now() - ABANDONED_AFTER_MS),
    ]),
  );

export const eraseUploads = async ({ db, settings }, userId) => {
  await rm(uploadsFolder(settings, userId), { recursive: true, force: true, maxRetries: 3 });
  await db.deleteFrom("uploads").where("ownerId", "=", userId).execute();
};

const checkQuota = async (trx, ownerId, addedBytes, quotaBytes) => {
  const held = await trx
    .selectFrom("uploads")
    .select(({ fn }) => [fn.sum("sizeBytes").as("bytes"), fn.countAll().as("count")])
    .where("ownerId", ownerId ? "=" : "is", ownerId)
    .executeTakeFirst();
  const fits = Number(held.bytes) + addedBytes <= quotaBytes;
  if (addedBytes <= 0 || (fits && held.count < MAX_UPLOADS_PER_OWNER)) return;
  const limit = `${quotaBytes / 1e6} MB and ${MAX_UPLOADS_PER_OWNER} files`;
  const message = ownerId
    ? `Your cloud space holds ${limit}. Delete an upload first.`
    : "The server has no room for more files from people who are not signed in.";
  throw new HttpError(413, "over_quota", message);
};

/**
 * The files of one `kind`. An item is `{ownerId, itemId}`, with a null owner for no account.
 * Once a file is whole, `inspect(path, upload)` may read it, and `onWhole(trx, upload, inspected)`
 * joins the transaction that puts it in the old one's place. Either may refuse it with an HttpError.
 */
export const createUploadStore = (app, { kind, ownerlessQuotaBytes = 0, inspect, onWhole }) => {
  const { db, settings } = app;
  const isItem =
    ({ ownerId, itemId }) =>
    (eb) =>
      eb.and({ kind, itemId }).and(sql`coalesce("ownerId", '')`, "=", ownerId ?? "");
  const drop = (upload, trx = db) =>
    deleteUploads({ db: trx, settings }, (eb) => eb("id", "=", upload.id));
  const change = (trx, { id }, values) =>
    trx.updateTable("uploads").set(values).where("id", "=", id);

  const find = async (item, trx = db) => {
    const rows = await trx.selectFrom("uploads").selectAll().where(isItem(item)).execute();
    const uploads = rows.map((row) => ({ ...row, details: JSON.parse(row.details) }));
    return {
      whole: uploads.find(({ completedAt }) => completedAt !== null),
      arriving: uploads.find(({ completedAt }) => completedAt === null),
    };
  };

  const whileLocked = (item, work) =>
    db.transaction().execute(async (trx) => {
      if (item.ownerId) await lockUser(trx, item.ownerId);
      return work(trx, await find(item, trx));
    });

  const commit = async (upload) => {
    const inspected = await inspect?.(uploadPath(settings, upload), upload);
    const completedAt = Date.now();
    const old = await whileLocked(upload, async (trx, { whole, arriving }) => {
      if (whole?.id === upload.id) return null;
      if (arriving?.id !== upload.id) throw notFound("The upload");
      if (whole) await change(trx, whole, { kind: REPLACED, itemId: whole.id }).execute();
      await change(trx, upload, { completedAt, details: null }).execute();
      await onWhole?.(trx, arriving, inspected);
      return whole;
    });
    if (old) await drop(old);
    return { ...upload, completedAt };
  };

  // Also reached when a crash fell between the last chunk and its check.
  const completeIfWhole = async (upload) => {
    if (upload.completedAt !== null || upload.receivedBytes < upload.sizeBytes) return upload;
    const { checksum } = upload;
    if (checksum && checksum !== (await fileChecksum(uploadPath(settings, upload)))) {
      await change(db, upload, { receivedBytes: 0 }).execute();
      throw new HttpError(422, "bad_checksum", "The file arrived damaged. Send it again.");
    }
    return commit(upload).catch(async (error) => {
      if (error instanceof HttpError) await drop(upload);
      throw error;
    });
  };

  /** Begins an upload, or finds the one with the same content. `details` are kept for `onWhole`. */
  const open = async (item, { sizeBytes, checksum, sessionId = null, details = null }) => {
    const isSame = async (upload) =>
      upload?.checksum === checksum &&
      upload.sizeBytes === sizeBytes &&
      hasItsFile(settings, upload);
    const upload = await whileLocked(item, async (trx, { whole, arriving }) => {
      if (await isSame(whole)) return whole;
      const noted = { sessionId, details: JSON.stringify(details), touchedAt: Date.now() };
      if (await isSame(arriving)) await change(trx, arriving, noted).execute();
      else {
        const { ownerId, itemId } = item;
        const addedBytes = sizeBytes - (whole?.sizeBytes ?? 0) - (arriving?.sizeBytes ?? 0);
        const quotaBytes = ownerId ? settings.userQuotaBytes : ownerlessQuotaBytes;
        await checkQuota(trx, ownerId, addedBytes, quotaBytes);
        if (arriving) await drop(arriving, trx);
        const row = { id: randomUUID(), ownerId, kind, itemId, sizeBytes, checksum, ...noted };
        await trx
          .insertInto("uploads")
          .values({ ...row, receivedBytes: 0 })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
      return (await find(item, trx)).arriving;
    });
    return completeIfWhole(upload);
  };

  /** Adds `bytes` at `offset`, where the upload stands. `of` is how the file's checksum starts. */
  const receive = async (item, { offset, bytes, digest, of }) => {
    const { whole, arriving: upload = whole } = await find(item);
    if (!upload || (of && !upload.checksum?.startsWith(of))) throw notFound("The upload");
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

    await requireRoom(settings, bytes.length);
    // A repeat that overtakes a slow first try writes the same bytes to the same place.
    const path = uploadPath(settings, upload);
    await writeDurably(path, offset, bytes);
    await change(db, upload, { receivedBytes, touchedAt: Date.now() })
      .where("receivedBytes", "=", offset)
      .execute();

    const current = Object.values(await find(item)).find((each) => each?.id === upload.id);
    if (current) return completeIfWhole(current);
    await rm(path, { force: true });
    throw notFound("The upload");
  };

  return {
    kind,
    open,
    receive,
    /** Stores a whole file at once. */
    put: async (item, bytes, description) => {
      const content = { sizeBytes: bytes.length, checksum: await bytesChecksum(bytes) };
      const upload = await open(item, { ...description, ...content });
      const offset = upload.receivedBytes;
      if (upload.completedAt) return upload;
      return receive(item, { offset, bytes: bytes.subarray(offset), of: content.checksum });
    },
    /** The row of the item's whole file, which may have gone from the disk. */
    findWhole: async (item, trx) => (await find(item, trx)).whole,
    /** Where the item's whole file is, or null. */
    pathOf: async (item) => {
      const { whole } = await find(item);
      return whole && (await hasItsFile(settings, whole)) ? uploadPath(settings, whole) : null;
    },
    remove: (item) => deleteUploads(app, isItem(item)),
  };
};
