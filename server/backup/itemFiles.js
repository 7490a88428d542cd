// Sessions and clips are items with a file. The file and its item change in one transaction.
import { z } from "zod";
import { MAX_LAPS } from "../../core/api/logLimits.js";
import { notFound } from "../http/errors.js";
import { uploadPath } from "../media/mediaFiles.js";
import { checksumStart } from "../media/routes.js";
import { sendFileRange } from "../media/sendFileRange.js";
import { createUploadStore, hasItsFile } from "../media/uploads.js";
import { changedError, changeItems, markLost, putItem, requireVersion } from "./items.js";

const MAX_PARTS = MAX_LAPS + 1000;

export const baseSchema = z.string().max(64).nullable();
export const titleSchema = z.string().max(500).nullish();
export const partsSchema = z
  .unknown()
  .refine(
    (parts) => typeof parts !== "object" || Object.keys(parts ?? {}).length <= MAX_PARTS,
    `Holds over ${MAX_PARTS} parts.`,
  )
  .pipe(z.record(z.string(), z.unknown()));
export const downloadQuery = z.object({ of: checksumStart });

/**
 * An upload store whose files are items of `itemKind`. `describe(trx, upload, inspected)` gives
 * `{partsFrom, about}`. An upload with `details.base` replaces only that version.
 */
export const createItemFiles = (app, { kind, itemKind, inspect, describe }) => {
  const { db, settings } = app;
  const idOf = ({ ownerId, itemId }) => ({ ownerId, kind: itemKind, key: itemId });

  const onWhole = async (trx, upload, inspected) => {
    const { sessionId, sizeBytes, checksum, details } = upload;
    await requireVersion(trx, idOf(upload), details?.base);
    const { partsFrom, about } = await describe(trx, upload, inspected);
    const described = { partsFrom, sessionId, about: { ...about, sizeBytes, checksum } };
    await putItem(trx, idOf(upload), described);
  };
  const store = createUploadStore(app, { kind, inspect, onWhole });

  const unlessReplaced = (upload, work) =>
    changeItems(db, upload.ownerId, async (trx) => {
      const row = trx.selectFrom("uploads").select("id").where("id", "=", upload.id);
      if (await row.where("kind", "=", kind).executeTakeFirst()) await work(trx);
    });
  const unlist = (upload) => unlessReplaced(upload, (trx) => markLost(trx, idOf(upload)));
  const list = async (upload) => {
    const inspected = await inspect?.(uploadPath(settings, upload));
    await unlessReplaced(upload, (trx) => onWhole(trx, upload, inspected));
  };

  const begin = async (item, { details }, send) => {
    await requireVersion(db, idOf(item), details.base);
    const before = await store.findWhole(item);
    const upload = await send();
    // The file is the one that was here already, but what is said of it may be new.
    if (upload.id === before?.id) await list({ ...upload, details });
    return upload;
  };

  const requireWhole = async (item) => {
    const upload = await store.findWhole(item);
    if (upload && (await hasItsFile(settings, upload))) return upload;
    if (upload) await unlist(upload);
    throw notFound(`The ${kind}`);
  };

  return {
    ...store,
    requireWhole,
    open: (item, description) => begin(item, description, () => store.open(item, description)),
    put: (item, bytes, description) =>
      begin(item, description, () => store.put(item, bytes, description)),

    send: async (item, request, reply) => {
      const upload = await requireWhole(item);
      if (!upload.checksum.startsWith(request.query.of ?? "")) throw changedError();
      return sendFileRange(request, reply, uploadPath(settings, upload));
    },

    /** Lists the files that an earlier version stored, and unlists those that are gone. */
    takeStock: async () => {
      const uploads = await db
        .selectFrom("uploads")
        .leftJoin("backupItems as item", (join) =>
          join
            .onRef("item.ownerId", "=", "uploads.ownerId")
            .on("item.kind", "=", itemKind)
            .onRef("item.key", "=", "uploads.itemId"),
        )
        .selectAll("uploads")
        .select("version")
        .where("uploads.kind", "=", kind)
        .where("completedAt", "is not", null)
        .execute();
      for (const upload of uploads) {
        const isHere = await hasItsFile(settings, upload);
        if (isHere === (upload.version !== null)) continue;
        await (isHere ? list : unlist)(upload).catch((error) => app.log.error(error));
      }
    },
  };
};
