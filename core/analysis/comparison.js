import { createLapMatcher } from "../timing/matchLap.js";
import { cutAtLine } from "./lapCut.js";
import { recordedColumns } from "./recordedColumns.js";
import { valueAt } from "./series.js";

export const MAX_LAPS = 4;
const STEP_MS = 40;
const MOST_STEPS = 5000;
/** Channels that every lap has, beside those of its devices. */
export const LAP_CHANNELS = ["speedKph", "heading", "distM"];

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
    lat: columnOf("lat", Infinity),
    lon: columnOf("lon", Infinity),
    sessionMsAt: cut.sessionMsAt,
    channelNames: Object.keys(recorded.channels),
    recordedColumn: (name) => (name === "distM" ? distM : columnOf(name)),
  };
};

// The reference may stand still for a while, so its own delta is zero by definition.
const deltaColumn = (trace, reference) =>
  trace.tMs.map((lapMs, step) => {
    if (trace === reference) return 0;
    if (step === trace.tMs.length - 1) return lapMs - reference.tMs.at(-1);
    return lapMs - valueAt(reference.distM, reference.tMs, trace.distM[step]);
  });

/**
 * Lines up laps, each `{lap, session, fixes, channels}`, against the first. All are cut at the
 * start line of the viewer's first own lap. One that cannot be compared is listed in `leftOut`.
 */
export const compareLaps = (recordedLaps) => {
  const viewer = recordedLaps.find(({ session }) => session.kind !== "shared") ?? recordedLaps[0];
  const track = viewer?.session.track ?? null;
  const traces = [];
  const leftOut = [];
  let matcher = null;
  for (const recorded of recordedLaps) {
    try {
      const cut = cutAtLine(recorded, track?.startLine);
      matcher ??= createLapMatcher(cut);
      traces.push(traceOf(recorded, cut, matcher.distanceOn(cut)));
    } catch (error) {
      leftOut.push({ lap: recorded.lap, session: recorded.session, reason: error.message });
    }
  }
  return {
    track,
    traces: traces.map((trace) => ({ ...trace, deltaMs: deltaColumn(trace, traces[0]) })),
    leftOut,
  };
};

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
