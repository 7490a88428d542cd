import { CHANNEL_STREAM, FIX_STREAM, toBlocks } from "../../../core/logFormats/blocks.js";
import { readLog } from "../../../core/logFormats/readLog.js";
import { firstSampleMs, isEpochMs, startClockAt } from "../../../core/logFormats/samples.js";
import { lapRange, samplesIn } from "../../../core/model/lap.js";
import { fitsLayoutLength, MAX_TRACK_NAME_LENGTH } from "../../../core/model/track.js";
import { t } from "../../../core/text/i18n.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { distanceM } from "../../../core/utils/geo.js";
import { replaceLaps } from "./laps.js";
import { insertBlocks } from "./samples.js";
import { createSession } from "./sessions.js";
import { suggestTrack } from "./tracks.js";
import { atomically } from "./writes.js";

const MOST_LATE_SHARE = 0.1;

// A receiver repeats or delays the odd fix. Many of them mean that the rows were reordered.
const inTimeOrder = (samples) => {
  let latestMs = -Infinity;
  const kept = samples.filter(({ tMs }) => (latestMs = Math.max(latestMs, tMs)) === tMs);
  if (samples.length - kept.length > MOST_LATE_SHARE * samples.length) {
    throw new Error(t("logs:errors.backwards"));
  }
  return kept;
};

const fitsTrack = ({ laps }, { lengthM }, fixes) => {
  const lap = laps.find(({ valid }) => valid);
  if (!lap || !lengthM) return Boolean(lap);
  const path = samplesIn(fixes, lapRange(lap, 0));
  const drivenM = path.reduce((sum, fix, i) => sum + distanceM(path[i - 1] ?? fix, fix), 0);
  return fitsLayoutLength(drivenM, lengthM);
};

/** Times a log on the known track at its place, else on its own start line, else on a learned one. */
const timeLog = async (db, { fixes, track, venue }) => {
  const known = await suggestTrack(db, fixes[fixes.length >> 1]);
  if (known?.startLine) {
    const timed = timeLaps(fixes, known);
    if (fitsTrack(timed, known, fixes)) return { ...timed, isNewTrack: false };
  }
  const name = track?.name ?? venue?.slice(0, MAX_TRACK_NAME_LENGTH);
  const timed = timeLaps(fixes, { country: "", source: "user", ...track, ...(name && { name }) });
  if (!timed.track.startLine) return { laps: [], track: known, isNewTrack: false };
  // A catalogue venue may have a place and no line. The log then supplies the line.
  const isAtVenue = known && !known.startLine && fitsTrack(timed, known, fixes);
  const { id, country, source } = known ?? {};
  const identity = isAtVenue ? { id, name: known.name, country, source } : {};
  return { laps: timed.laps, track: { ...timed.track, ...identity }, isNewTrack: true };
};

/** Saves a logger's file as a session of kind "imported": all of it, or on any failure none. */
export const importLog = async (db, bytes, nowMs = Date.now()) => {
  const read = readLog(bytes);
  const log = {
    ...read,
    fixes: inTimeOrder(read.fixes),
    channelRows: inTimeOrder(read.channelRows),
  };
  const zeroMs = Math.floor(firstSampleMs(log));
  const fileStartedAt = log.startedAt === null ? zeroMs : log.startedAt + zeroMs;
  const startedAt = isEpochMs(fileStartedAt) ? fileStartedAt : nowMs;
  startClockAt(log, zeroMs);

  const { track, laps, isNewTrack } = await timeLog(db, log);
  const blocks = [...toBlocks(FIX_STREAM, log.fixes), ...toBlocks(CHANNEL_STREAM, log.channelRows)];
  const id = await atomically(db, async (transaction) => {
    const session = await createSession(transaction, {
      kind: "imported",
      state: "saved",
      track,
      startedAt,
      endedAt: startedAt + Math.round(log.fixes.at(-1).tMs),
      options: { trackLearned: isNewTrack },
    });
    await insertBlocks(transaction, session.id, blocks);
    await replaceLaps(transaction, session.id, laps);
    return session.id;
  });
  return { id, lapCount: laps.length };
};
