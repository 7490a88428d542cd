import { t } from "../text/i18n.js";
import { createLapMatcher } from "../timing/matchLap.js";
import { isOpposite } from "../tracks/outline.js";
import { cornerLabels, stretchesOf } from "./corner/stretches.js";
import { cutAtLines, leavingHeadingOf } from "./lapCut.js";
import { channelNamesOf, recordedColumns } from "./recordedColumns.js";
import { stepsCovering, valueAt } from "./series.js";

export const MAX_LAPS = 4;
const STEP_MS = 40;
const MOST_STEPS = 5000;
/** Channels that every lap has, beside those of its devices. */
export const LAP_CHANNELS = ["speedKph", "heading", "distM"];

export const isAnothers = ({ kind }) => kind === "shared" || kind === "guest";

/** A lap at even steps of time from its start, with its distance along the reference lap. */
const traceOf = (recorded, cut, distanceAt) => {
  const steps = Math.max(1, Math.min(MOST_STEPS, Math.ceil(cut.timeMs / STEP_MS)));
  const tMs = Float64Array.from({ length: steps + 1 }, (_, step) => (cut.timeMs * step) / steps);
  const distM = tMs.map((lapMs) => distanceAt(cut.startMs + lapMs));
  const columnOf = recordedColumns(recorded, tMs.map(cut.sessionMsAt));
  return {
    lap: recorded.lap,
    session: recorded.session,
    tMs,
    distM,
    lat: columnOf("lat", Infinity).values,
    lon: columnOf("lon", Infinity).values,
    sessionMsAt: cut.sessionMsAt,
    channelNames: channelNamesOf(recorded.channels),
    recordedColumn: (name) => (name === "distM" ? { values: distM, jumps: [] } : columnOf(name)),
  };
};

// The reference may stand still for a while, so its own delta is zero by definition.
const deltaColumn = (trace, reference) =>
  trace.tMs.map((lapMs, step) => {
    if (trace === reference) return 0;
    if (step === trace.tMs.length - 1) return lapMs - reference.tMs.at(-1);
    return lapMs - valueAt(reference.distM, reference.tMs, trace.distM[step]);
  });

/** The viewer's corners in driving order, each with `fromM` and `toM` along the reference. */
const cornersOf = (trace) =>
  stretchesOf(trace.lap).map(({ corner, fromMs, toMs }) => ({
    ...cornerLabels(trace, corner),
    fromM: valueAt(trace.tMs, trace.distM, fromMs),
    toM: valueAt(trace.tMs, trace.distM, toMs),
  }));

const firstOwn = (recordedLaps) =>
  recordedLaps.find(({ session }) => !isAnothers(session)) ?? recordedLaps[0];

/**
 * Lines up laps, each `{lap, session, fixes, channels}`, against the first. All are cut at the
 * lines of the `viewer`'s lap. One that cannot be compared is listed in `leftOut`.
 */
export const compareLaps = (recordedLaps, viewer = firstOwn(recordedLaps)) => {
  const track = viewer?.session.track ?? null;
  const traces = [];
  const leftOut = [];
  let reference = null;
  for (const recorded of recordedLaps) {
    try {
      const cut = cutAtLines(recorded, track);
      const heading = leavingHeadingOf(cut);
      reference ??= { heading, matcher: createLapMatcher(cut) };
      if (isOpposite(heading, reference.heading)) throw new Error(t("analysis:errors.otherWay"));
      traces.push(traceOf(recorded, cut, reference.matcher.distanceOn(cut)));
    } catch (error) {
      leftOut.push({ lap: recorded.lap, session: recorded.session, reason: error.message });
    }
  }
  const viewed = traces.find(({ lap }) => lap === viewer.lap);
  return {
    track,
    traces: traces.map((trace) => ({ ...trace, deltaMs: deltaColumn(trace, traces[0]) })),
    corners: viewed ? cornersOf(viewed) : [],
    leftOut,
  };
};

export const recordedNamesOf = (traces) => [
  ...new Set([...LAP_CHANNELS, ...traces.flatMap((trace) => trace.channelNames)]),
];

/** A trace's position along an axis, "distance" or "time", at each of its steps. */
export const axisOf = (trace, axis) => (axis === "time" ? trace.tMs : trace.distM);

export const axisLength = (traces, axis) =>
  Math.max(...traces.map((trace) => axisOf(trace, axis).at(-1)));

/** Where a lap is when the cursor stands at `x` on the axis. */
export const placeAt = (trace, axis, x) => {
  const read = (column) => valueAt(axisOf(trace, axis), column, x);
  const sessionMs = trace.sessionMsAt(read(trace.tMs));
  return { lat: read(trace.lat), lon: read(trace.lon), sessionMs };
};

/** A lap's line on the map between two places on the axis, in at most `mostPoints`. */
export const lineBetween = (trace, axis, [from, to], mostPoints) => {
  const [first, last] = stepsCovering(axisOf(trace, axis), from, to);
  const count = Math.max(2, Math.min(mostPoints, last - first + 1));
  return Array.from({ length: count }, (_, point) => {
    const step = first + Math.round((point * (last - first)) / (count - 1));
    return { lat: trace.lat[step], lon: trace.lon[step] };
  });
};

/** The corners with their `from` and `to` on the axis. Over time, those are the reference's. */
export const cornersOnAxis = ({ corners, traces: [reference] }, axis) => {
  const xOf = (metres) => valueAt(reference.distM, axisOf(reference, axis), metres);
  return corners.map((corner) => ({ ...corner, from: xOf(corner.fromM), to: xOf(corner.toM) }));
};
