import { readFile } from "node:fs/promises";
import { MAX_EDITED_ARCHIVE_BYTES, SESSION, withChanges } from "../../core/api/backupParts.js";
import { MAX_LAPS } from "../../core/api/logLimits.js";
import { logFromParts, logToParts, privatePartsOf, samplesPart } from "../../core/api/logParts.js";
import { logSummarySchema, summariseLog } from "../../core/api/logSummary.js";
import { archivedClipsSchema, unzipEntries, zipEntries } from "../../core/logFormats/logArchive.js";
import { createItemFiles } from "../backup/itemFiles.js";
import { HttpError } from "../http/errors.js";
import { uploadPath } from "../media/mediaFiles.js";
import { findSummary, saveLog } from "./queries.js";

// The header is not held to this version's schema, since a newer app may have added to it.
const readHeader = async (path) => {
  const bytes = await readFile(path);
  try {
    const { session, laps, gaps, clips, blocks } = unzipEntries(bytes).header;
    const samples = samplesPart(blocks.map((block) => block.slice(3)));
    return {
      parts: logToParts({ session, laps: laps.slice(0, MAX_LAPS), gaps, samples }),
      clips: archivedClipsSchema.safeParse(clips).data,
    };
  } catch {
    // The API takes any bytes as a log. A phone that downloads these will say what is wrong.
    return { parts: {} };
  }
};

/** Sessions' archives. An upload's `details` are `{summary, base, privateParts}`. */
export const createLogFiles = (app) =>
  createItemFiles(app, {
    kind: "log",
    itemKind: SESSION,
    inspect: readHeader,
    describe: async (trx, { ownerId, itemId, details }, { parts, clips }) => {
      const log = { ownerId, sessionId: itemId };
      if (details) await saveLog(trx, log, details.summary);
      const summary = await findSummary(trx, log);
      return {
        partsFrom: (old) => ({ ...parts, ...privatePartsOf(details?.privateParts ?? old) }),
        about: {
          title: summary?.trackName,
          startedAt: summary?.startedAt,
          ...(clips?.length > 0 && { clips }),
        },
      };
    },
  });

const editedArchive = (bytes, parts) => {
  try {
    const { header, body } = unzipEntries(bytes);
    const log = logFromParts(parts);
    return {
      summary: logSummarySchema.parse(summariseLog(log)),
      bytes: zipEntries({ header: { ...header, ...log }, body }),
    };
  } catch {
    throw new HttpError(400, "invalid", "The changes do not leave a whole log.");
  }
};

/** Gives a function that rewrites a session's archive with changed laps, as a new upload would. */
export const createLogEditor = (app, logFiles) => {
  const edit = async ({ ownerId, key, version, parts }, changes) => {
    const item = { ownerId, itemId: key };
    const upload = await logFiles.requireWhole(item);
    if (upload.sizeBytes > MAX_EDITED_ARCHIVE_BYTES) {
      throw new HttpError(413, "too_large", "This log is too large to edit. Upload it again.");
    }
    const changed = withChanges(parts, changes);
    const old = await readFile(uploadPath(app.settings, upload));
    const { summary, bytes } = editedArchive(old, changed);
    const details = { summary, base: version, privateParts: privatePartsOf(changed) };
    await logFiles.put(item, bytes, { sessionId: key, details });
  };

  // One archive is in memory at a time.
  let last = Promise.resolve();
  return (item, changes) => {
    const next = () => edit(item, changes);
    return (last = last.then(next, next));
  };
};
