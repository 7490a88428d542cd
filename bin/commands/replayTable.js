import { bestLap, lapsSameWayAs } from "../../core/model/lap.js";
import { formatLapTime } from "../../core/utils/format.js";

const TAGS = {
  in: "in-lap",
  out: "out-lap",
  formation: "formation lap",
  standing: "standing start",
};
const INVALID_REASONS = {
  tooShort: "under half the track's length",
  tooSlow: "over three times the best lap",
  cut: "skipped part of the track",
  pit: "pit lane",
  missedLine: "missed the start line",
  gap: "GPS was lost",
  stopped: "stopped on the track",
  poorFix: "GPS was too poor",
};

const noteOn = (lap, bests) => {
  const fault = TAGS[lap.tag] ?? INVALID_REASONS[lap.invalidReason] ?? lap.invalidReason;
  const words = [
    bests.includes(lap) && "best",
    lap.reversed && "reversed",
    lap.overruled ? `ruled ${lap.valid ? "valid" : "invalid"}` : !lap.valid && `invalid: ${fault}`,
  ];
  return words.filter(Boolean).join(" ");
};

/** The lines of the table of laps that `laptimer replay` prints. */
export const lapTable = ({ track, laps }) => {
  if (!track?.startLine) {
    return ["No laps: the log never completes a circuit. Give its start line with --track."];
  }
  if (laps.length === 0) {
    return [
      track.finishLine
        ? `No runs: the log does not go from the start of ${track.name} to its finish.`
        : `No laps: the log does not cross the start line of ${track.name} twice.`,
    ];
  }
  const noun = track.finishLine ? "Run" : "Lap";
  const count = `${laps.length} ${noun.toLowerCase()}${laps.length === 1 ? "" : "s"}`;
  const validCount = laps.filter(({ valid }) => valid).length;
  const bests = [false, true].map((reversed) => bestLap(lapsSameWayAs({ reversed }, laps)));
  const sectors = [...Array(Math.max(...laps.map((lap) => lap.sectorMs.length))).keys()];
  const row = (number, time, sectorCell, note) => {
    const cells = sectors.map((i) => sectorCell(i).padStart(8)).join("");
    return `${number.padStart(4)}${time.padStart(11)}${cells}  ${note}`.trimEnd();
  };
  return [
    `${track.name}: ${count}, ${validCount} valid${track.isLineLearned ? " (unofficial start line)" : ""}`,
    row(noun, "Time", (i) => `S${i + 1}`, ""),
    ...laps.map((lap) => {
      const seconds = (i) => (lap.sectorMs[i] ? (lap.sectorMs[i] / 1000).toFixed(2) : "-");
      return row(String(lap.number), formatLapTime(lap.timeMs), seconds, noteOn(lap, bests));
    }),
  ];
};
