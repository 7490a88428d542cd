// What `import … from "laptimer"` gives. docs/laps.md and docs/file-formats.md describe it.
export { LOG_FORMATS } from "./logFormats/formats/index.js";
export { openLog, readLog } from "./logFormats/readLog.js";
export { runReader, runReaderAsync } from "./logFormats/source.js";
export { parseTrack, parseTrackJson } from "./model/track.js";
export { createLapTimer, timeLaps } from "./timing/lapTimer.js";
