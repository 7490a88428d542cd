import { parseTrack } from "../../model/track.js";
import { t } from "../../text/i18n.js";
import { distanceM, GATE_WIDTH_M, lineCentre } from "../../utils/geo.js";
import { isEpochMs } from "../dates.js";
import { createLapMarks } from "./lapMarks.js";
import { createMotionCheck } from "./motionCheck.js";
import { createStatedGates, lineFacing } from "./statedGates.js";

const SAME_GATE_M = 5;

// A stated line holds, unless the logger's own marks agree that it timed somewhere else.
const chooseLines = (stated, { start, finish }) => {
  const isApart = (line, place, byM) => distanceM(lineCentre(line), place) > byM;
  const { finishLine, ...circuit } = stated ?? {};
  if (finishLine && isApart(finishLine, lineCentre(stated.startLine), SAME_GATE_M)) return stated;
  if (stated && !(start?.count > 1 && isApart(stated.startLine, start, 2 * GATE_WIDTH_M))) {
    return circuit;
  }
  if (!start) return null;
  return {
    startLine: lineFacing(start, start.headingDeg),
    ...(finish && { finishLine: lineFacing(finish, finish.headingDeg) }),
  };
};

/**
 * Learns from a log's rows what must be known before its first sample is used: its clock, its
 * units and its lines. It usually has enough after a few laps, however long the log is.
 */
export const createSurvey = (reader) => {
  const motion = createMotionCheck();
  const marks = createLapMarks(reader.marks, reader.hasMarksInRows);
  const gates = createStatedGates(reader.gates);
  let [firstMs, lastFixMs, utcOffsetMs] = [null, null, null];

  const addRow = (row) => {
    firstMs ??= row.tMs;
    if (row.utcMs !== null) utcOffsetMs ??= row.utcMs - row.tMs;
    if (row.lap !== null) marks.addLapNumber(row);
    if (row.channels !== null) motion.addReadings(row);
    if (row.lat === null || row.tMs === lastFixMs) return;
    lastFixMs = row.tMs;
    motion.add(row);
    marks.addPosition(row);
    gates.addPosition(row);
  };

  const findTrack = (name) => {
    const lines = chooseLines(gates.findings(), marks.findings());
    const { lengthM } = reader;
    return lines && parseTrack({ name, lengthM, headingDeg: lines.startLine.headingDeg, ...lines });
  };

  const findings = (venue) => {
    const zeroMs = reader.keepsClock ? 0 : firstMs;
    const dates = [
      zeroMs,
      utcOffsetMs && utcOffsetMs + zeroMs,
      reader.dateAt?.(zeroMs),
      reader.startedAt,
    ];
    return {
      ...motion.findings(reader.speedUnit),
      track: reader.track ?? findTrack(venue ?? t("tracks:names.imported")),
      zeroMs,
      firstMs: firstMs - zeroMs,
      startedAt: Math.round(dates.find(isEpochMs)) || null,
    };
  };

  return {
    addRow,
    addMark: marks.addMark,
    hasPosition: () => lastFixMs !== null,
    isDone: () => motion.isDone() && marks.isDone() && gates.isDone(),
    findings,
  };
};
