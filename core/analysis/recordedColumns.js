import { CHANNELS } from "../model/channels.js";
import { NO_GPS_MS } from "../model/frame.js";
import { vehicleChannels } from "../timing/motion/vehicleChannels.js";
import { distanceM } from "../utils/geo.js";
import { resample } from "./series.js";

// A channel that is read seldom, such as coolant, has a gap only when several readings are missed.
const MISSED_READINGS = 3;
// Too many quantities stay within 2π for the values alone to show an angle in radians.
const ANGLE_NAME = /yaw|head|course|bearing|angle|rad/i;

// What can be worked out from the phone's own sensors, and the channel that each needs.
const FROM_PHONE = { longitudinalG: "phoneXG", lateralG: "phoneXG", yawRateDps: "phoneXDps" };

export const channelNamesOf = (channels) => [
  ...Object.keys(FROM_PHONE).filter((name) => channels[FROM_PHONE[name]] && !channels[name]),
  ...Object.keys(channels),
];

const longestGapMs = ({ tMs }) => {
  const steps = Float64Array.from(tMs.slice(1), (time, index) => time - tMs[index]).sort();
  return Math.max(NO_GPS_MS, MISSED_READINGS * (steps[steps.length >> 1] ?? 0));
};

/** Whether values stay within one `turn`, and leap only where they run on round it. */
const wrapsAt = (values, { from, turn }) => {
  let [longestStep, longestWrap] = [0, -1];
  for (let index = 1; index < values.length; index++) {
    if (Math.abs(values[index] - from - turn / 2) > 0.501 * turn) return false;
    const step = Math.abs(values[index] - values[index - 1]);
    if (step > turn / 2) longestWrap = Math.max(longestWrap, Math.abs(turn - step));
    else longestStep = Math.max(longestStep, step);
  }
  return longestWrap >= 0 && longestWrap <= Math.min(turn / 4, 2 * longestStep);
};

const rangesOf = (turn) => [0, -turn / 2].map((from) => ({ from, turn }));
const [COMPASS, SIGNED_DEGREES] = rangesOf(360);

/** A logger's own channel has no unit, so only its values can show that it is an angle. */
const angleRangeOf = (name, { values }) => {
  if (Object.hasOwn(CHANNELS, name)) return undefined;
  const turns = ANGLE_NAME.test(name) ? [360, 2 * Math.PI] : [360];
  return turns.flatMap(rangesOf).find((range) => wrapsAt(values, range));
};

const blendRound =
  ({ from, turn }) =>
  (a, b, share) => {
    const angle = a + share * (b - a - turn * Math.round((b - a) / turn));
    return angle - turn * Math.floor((angle - from) / turn);
  };

const held = (value) => value;

/** The receiver's speed at each fix, or where it gave none, the speed between the fixes beside it. */
export const speedsOf = (fixes) =>
  fixes.map((fix, index) => {
    const [from, to] = [fixes[index - 1] ?? fix, fixes[index + 1] ?? fix];
    return fix.speedKph ?? (3600 * distanceM(from, to)) / (to.tMs - from.tMs);
  });

/**
 * Gives `(name) => {values, jumps} | null`: a lap's fixes and channels, read at the given session
 * times. It jumps where an angle wraps, and where the times go back to the lap's start.
 */
export const recordedColumns = ({ fixes, channels }, times) => {
  const tMs = fixes.map((fix) => fix.tMs);
  const ofFixes = (field, angle) => ({ tMs, values: fixes.map((fix) => fix[field]), angle });
  let fromPhone;
  const seriesOf = (name) => {
    if (name === "lat") return ofFixes(name);
    if (name === "lon") return ofFixes(name, SIGNED_DEGREES);
    if (name === "heading") return ofFixes(name, COMPASS);
    if (name === "speedKph") return { tMs, values: speedsOf(fixes) };
    if (Object.hasOwn(channels, name)) {
      return { ...channels[name], angle: angleRangeOf(name, channels[name]) };
    }
    if (!Object.hasOwn(FROM_PHONE, name)) return null;
    return (fromPhone ??= vehicleChannels(fixes, channels))[name];
  };

  return (name, maxGapMs) => {
    const series = seriesOf(name);
    if (!series) return null;
    const { angle } = series;
    const values = resample(series, times, {
      maxGapMs: maxGapMs ?? longestGapMs(series),
      blend: name === "gear" ? held : angle && blendRound(angle),
    });
    const jumps = [];
    for (let step = 1; step < times.length; step++) {
      const wraps = angle && Math.abs(values[step] - values[step - 1]) > angle.turn / 2;
      if (wraps || times[step] < times[step - 1]) jumps.push(step);
    }
    return { values, jumps };
  };
};
