import { CHANNEL_STREAM, FIX_STREAM } from "../../../core/logFormats/blocks.js";
import { isEpochMs } from "../../../core/logFormats/dates.js";
import { openLog } from "../../../core/logFormats/readLog.js";
import { fileOfBytes, runReaderAsync } from "../../../core/logFormats/source.js";
import { parseTrack } from "../../../core/model/track.js";
import { t } from "../../../core/text/i18n.js";
import { hasSameEnds } from "../../../core/tracks/trackLines.js";
import { distanceM, lineCentre } from "../../../core/utils/geo.js";
import { createPacer } from "../../utils/pacer.js";
import { findSameDrive } from "./importedBefore.js";
import { importSamples } from "./importSamples.js";
import { replaceLaps } from "./laps.js";
import { keepFindings, pickLayout } from "./layouts.js";
import { createPacedTimer } from "./pacedTimer.js";
import { createSession, deleteSession, updateSession } from "./sessions.js";
import { forEachStoredRows } from "./storedRows.js";
import { suggestTrack } from "./tracks.js";
import { findVehicle, getVehicle, vehicleNamed } from "./vehicles.js";
import { atomically } from "./writes.js";

const READING_SHARE = 0.7;
const SAME_LINE_M = 1;

const findLayout = async (db, path, { track, venue }, pace) => {
  const named = venue && parseTrack({ name: venue });
  const layout = await pickLayout(db, path, track ?? named, { pace });
  if (!layout) return track ?? (await suggestTrack(db, path[path.length >> 1])) ?? named;
  if (!hasSameEnds(layout, track)) return layout;
  // An export from another phone brings the corners, and their names, that this one lacks.
  const linesIn = (field) => (layout[field]?.length ? layout : track)[field];
  return { ...layout, sectorLines: linesIn("sectorLines"), cornerLines: linesIn("cornerLines") };
};

// The path is large, so it is let go of before the timing begins.
const storeAndRecognise = async (db, { id, startedAt }, log, reading) => {
  const { path, ...stored } = await importSamples(db, id, log, reading);
  const earlierId = await findSameDrive(db, path, startedAt);
  const layout = earlierId ? null : await findLayout(db, path, log, reading.pace);
  return { ...stored, earlierId, layout, lastMs: path.at(-1).tMs };
};

// From the stored samples, so that timing the session again, or its export, gives the same laps.
const timeSession = async (db, sessionId, log, pace, onShare) => {
  const rulings = log.rulings.map((lap) => ({ ...lap, startMs: lap.startMs - log.firstMs }));
  const timer = createPacedTimer(log.layout, { rulings, pace });
  const streams = log.hasMotion ? [FIX_STREAM, CHANNEL_STREAM] : [FIX_STREAM];
  await forEachStoredRows(db, sessionId, streams, (rows, share) => {
    onShare(share);
    return timer.add(rows);
  });
  return timer.finish();
};

const isOnOtherLine = (own, used) =>
  own?.startLine &&
  used?.startLine &&
  distanceM(lineCentre(own.startLine), lineCentre(used.startLine)) > SAME_LINE_M;

/**
 * Saves a logger's file, `{size, name, readRange}` or its bytes, as a session. Gives `{id,
 * lapCount, notes, vehicleId}`, or `{id, isDuplicate}` for a drive that is already there. A session that
 * `isGuest` is someone else's, and holds no record. A failed or aborted import leaves nothing.
 */
export const importLog = async (db, source, choices = {}) => {
  const { vehicleName = "", isGuest, driverName = "", signal, onProgress = () => {} } = choices;
  // An import can outlast a renaming, so it holds on to the vehicle's id.
  const vehicleId = choices.vehicleId ?? (await findVehicle(db, vehicleName))?.id;
  const ownVehicle = async (within) =>
    (await getVehicle(within, vehicleId)) ?? vehicleNamed(within, vehicleName);
  const file = source.readRange ? source : fileOfBytes(source);
  const pace = createPacer(signal);
  const readRange = async (offset, length) => {
    await pace();
    return file.readRange(offset, length);
  };

  const log = await runReaderAsync(openLog(file), readRange);
  const datedAt = (log.startedAt ?? 0) + Math.floor(log.firstMs);
  const startedAt = isEpochMs(datedAt) ? datedAt : Date.now();
  // One transaction would hold up a running session's saves, so the session is hidden instead.
  const kind = isGuest ? "guest" : "imported";
  const { id } = await createSession(db, { kind, state: "importing", startedAt });
  let isSaved = false;
  try {
    let readBytes = 0;
    const stored = await storeAndRecognise(db, { id, startedAt }, log, {
      pace,
      readRange: (offset, length) => {
        onProgress(READING_SHARE * Math.min(1, (readBytes += length) / file.size));
        return readRange(offset, length);
      },
    });
    const { earlierId, lastMs, notes } = stored;
    if (earlierId) return { id: earlierId, isDuplicate: true };

    const { track, laps } = await timeSession(db, id, { ...log, ...stored }, pace, (share) =>
      onProgress(READING_SHARE + (1 - READING_SHARE) * share),
    );
    if (isOnOtherLine(log.track, track))
      notes.push(t("logs:notes.savedLine", { name: track.name }));
    if (startedAt !== datedAt) notes.push(t("logs:notes.undated"));

    await pace();
    const vehicle = await atomically(db, async (transaction) => {
      // A guest's car is not one of this phone's vehicles.
      const driven = isGuest ? null : await ownVehicle(transaction);
      await replaceLaps(transaction, id, laps);
      await updateSession(transaction, id, {
        state: "saved",
        track,
        vehicleId: driven?.id ?? null,
        endedAt: startedAt + Math.round(lastMs),
        options: isGuest
          ? { ownerHandle: driverName.trim(), vehicleName: vehicleName.trim() || null }
          : {},
      });
      await keepFindings(transaction, id);
      return driven;
    });
    isSaved = true;
    return { id, lapCount: laps.length, notes, vehicleId: vehicle?.id };
  } finally {
    if (!isSaved) await deleteSession(db, id);
  }
};

/** Removes what an import had stored when the app was killed. */
export const deleteUnfinishedImports = (db) => {
  // The select reads only an index, where a plain delete would read every session.
  const unfinished = db.selectFrom("sessions").select("id").where("state", "=", "importing");
  return db.deleteFrom("sessions").where("id", "in", unfinished).execute();
};
