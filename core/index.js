// What `import … from "laptimer"` gives. docs/timing.md and docs/file-formats.md describe it.
export { readLog } from "./logFormats/readLog.js";
export { parseTrack, parseTrackJson } from "./model/track.js";
export { createLapTimer, timeLaps } from "./timing/lapTimer.js";
