import { t } from "../../../../core/text/i18n.js";
import { ensureRoom, mediaRef } from "../../files/mediaFiles.js";
import { sampleExtent } from "../../logbook/samples.js";
import { createPrintMemo, knownColumns, without } from "./rows.js";

const PHONE_COLUMNS = ["id", "sessionId", "fileUri", "sizeBytes", "cloudUrl"];

const partsOf = (clip) => ({
  ...without(clip, PHONE_COLUMNS),
  extension: clip.fileUri.match(/\.(\w{1,8})$/)?.[1] ?? "mp4",
});

const getClip = (db, id) =>
  db.selectFrom("clips").selectAll().where("id", "=", id).executeTakeFirst();

/** Clips as items: a file, with its name and timing as parts. */
export const clipItems = ({ db, files }) => {
  const print = createPrintMemo();

  // Version 0.1.0 described a clip in its session's log, or not at all.
  const guessedParts = async ({ key, sessionId, session }) => ({
    takeId: key,
    source: "phone",
    name: t("cloud:items.clip"),
    extension: "mp4",
    offsetMs: 0,
    durationMs: (await sampleExtent(db, sessionId)).lastMs ?? 0,
    ...session?.about?.clips?.find(({ id }) => id === key),
  });

  return {
    tables: ["clips"],
    trafficKind: "video",
    unfinishedPath: (key) => `/clips/${key}/unfinished`,
    list: async () =>
      (await db.selectFrom("clips").selectAll().execute()).map((clip) => ({
        key: clip.id,
        sessionId: clip.sessionId,
        print: print(clip.id, partsOf(clip)),
      })),
    describe: async (trx, key) => {
      const clip = await getClip(trx, key);
      return clip && { title: clip.name, sizeBytes: clip.sizeBytes, sessionId: clip.sessionId };
    },
    read: async (trx, key) => {
      const clip = await getClip(trx, key);
      return clip ? partsOf(clip) : null;
    },

    upload: async (tools, { key, version, parts }) => {
      const { fileUri, sessionId, name } = await getClip(db, key);
      await tools.upload({
        kind: "video",
        ref: fileUri,
        beginPath: `/clips/${key}`,
        beginBody: { sessionId, base: version, parts, title: name },
        chunkPath: `/clips/${key}`,
      });
    },

    download: async (tools, item, parts) => {
      const { key, sessionId, firstRevision, about } = item;
      const { sizeBytes, checksum } = about;
      const clip = { ...(await guessedParts(item)), ...parts };
      // Two accounts on one phone may each be fetching this clip, and must not share a file.
      const ref = mediaRef(sessionId, `${key}-${firstRevision}.${clip.extension}`);
      await ensureRoom(files, sizeBytes - ((await files.fileSize(ref)) ?? 0));
      const source = { path: `/clips/${key}`, sizeBytes, checksum };
      const fileUri = await tools.download({ ...source, kind: "video", ref });
      return { ...clip, id: key, sessionId, sizeBytes, fileUri };
    },

    write: async (trx, { key }, parts, downloaded) => {
      const row = await knownColumns(trx, "clips", downloaded ?? without(parts, PHONE_COLUMNS));
      if (downloaded) await trx.insertInto("clips").values(row).execute();
      else await trx.updateTable("clips").set(row).where("id", "=", key).execute();
    },
  };
};
