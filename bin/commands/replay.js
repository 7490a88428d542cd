import { fstatSync, openSync, readFileSync, readSync } from "node:fs";
import { basename } from "node:path";
import { createLogTiming, isTimedOn } from "../../core/logFormats/logTiming.js";
import { openLog } from "../../core/logFormats/readLog.js";
import { fileOfBytes, runReader } from "../../core/logFormats/source.js";
import { parseTrackJson } from "../../core/model/track.js";
import { proposeCourse } from "../../core/timing/circuit/proposeCourse.js";
import { timeLaps } from "../../core/timing/lapTimer.js";
import { lapTable } from "./replayTable.js";

const READ_FAULTS = {
  ENOENT: "no such file",
  EISDIR: "it is a folder",
  EACCES: "permission denied",
};

const reading = (kind, path, read) => {
  try {
    return read();
  } catch (error) {
    throw new Error(`cannot read the ${kind} ${path}: ${READ_FAULTS[error.code] ?? error.message}`);
  }
};

const openFile = (path) => {
  const descriptor = openSync(path);
  const stats = fstatSync(descriptor);
  // A pipe can be read only once.
  if (!stats.isFile()) return fileOfBytes(readFileSync(descriptor));
  const readRange = (offset, length) => {
    const bytes = Buffer.allocUnsafe(length);
    return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
  };
  return { size: stats.size, name: basename(path), readRange };
};

/** A drive that closes no circuit may be a hill climb or an autocross. */
const courseTable = (log, run) => {
  const fixes = [];
  const addFix = (fix) => fixes.push(fix);
  run(log.readSamples({ addFix, addChannels: () => {}, wantsChannel: () => false }));
  const course = proposeCourse(fixes);
  const results =
    course && timeLaps(fixes, { ...course, name: "From point to point", sectorLines: [] });
  return results?.laps.length > 0 ? lapTable(results) : [];
};

export const replay = async (logPath, { track: trackPath, json }) => {
  const given =
    trackPath && reading("track", trackPath, () => parseTrackJson(readFileSync(trackPath, "utf8")));
  const file = reading("log", logPath, () => openFile(logPath));
  const run = (reader) => reading("log", logPath, () => runReader(reader, file.readRange));
  const log = run(openLog(file));
  const track = given ?? log.track;
  const { finish, ...sink } = json
    ? (await import("./replayJson.js")).createJsonReplay(track)
    : createLogTiming(track, log.rulings);

  const { notes } = run(log.readSamples({ ...sink, wantsChannel: json ? undefined : isTimedOn }));
  const results = finish();
  const lines = json
    ? notes.map((text) => JSON.stringify({ type: "note", text }))
    : [...lapTable(results), ...(results.track?.startLine ? [] : courseTable(log, run)), ...notes];
  if (lines.length > 0) console.log(lines.join("\n"));
};
