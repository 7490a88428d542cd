import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { isPhoneLoose, STEADINESS_WINDOW_MS } from "../../../core/timing/motion/steadiness.js";
import { vehicleChannels } from "../../../core/timing/motion/vehicleChannels.js";
import { RADIANS_PER_DEGREE, STANDARD_GRAVITY } from "../../../core/utils/geo.js";
import { median } from "../../../core/utils/statistics.js";
import {
  arriving,
  leaningRows,
  phoneRows,
  vehicleMotion,
  withoutGyroscope,
} from "./motionSupport.js";
import {
  deltaErrors,
  framesOf,
  lapWithFixes,
  ofType,
  rms,
  runTimer,
  VALID,
  verdicts,
} from "./support.js";

const options = { seed: 3, lengthM: 1300, laps: 5, rateHz: 1, receiver: "smoothing" };
const drive = generateDrive(options);
const { track, fixes, truth } = drive;
const motion = vehicleMotion(options);
const firm = phoneRows(motion);

const driveWith = (rows, lateMs) => {
  const run = runTimer(arriving(fixes, rows, lateMs), { track }, 500);
  const shown = truth.laps.slice(1).flatMap((lap) => framesOf(run.frames, lap));
  return { ...run, errorMs: rms(deltaErrors(shown, truth)) };
};
const [alone, fused] = [driveWith([]), driveWith(firm)];
const wobbling = ({ tMs }) => 0.25 * Math.sin(tMs / 310) + 0.3 * Math.sin(tMs / 1170);
const afterLap = (lap, angleAt) => (moment) =>
  moment.tMs > truth.timeAt(lap, 0.3) ? angleAt(moment) : 0;

describe("a poor phone with its motion sensors", () => {
  test("has at least a quarter less error in its delta, in a mount that nobody described", () => {
    expect(verdicts(fused.laps)).toEqual(VALID(5));
    expect(fused.errorMs).toBeLessThan(0.75 * alone.errorMs);
  });

  test("calls a corner as the car passes it, also with no gyroscope", () => {
    const lateMs = ({ events }) =>
      median(ofType(events, "split").map(({ atMs, tMs }) => atMs - tMs));
    expect(lateMs(alone)).toBeGreaterThan(300);
    expect(lateMs(fused)).toBeLessThan(60);
    expect(lateMs(driveWith(withoutGyroscope(firm)))).toBeLessThan(60);
  });

  test("gives the same laps however late the fixes arrive, and when timed again", () => {
    expect(fused.laps).not.toEqual(alone.laps);
    expect(driveWith(firm, 450).laps).toEqual(fused.laps);
    expect(driveWith(firm, 60_000).laps).toEqual(fused.laps);
    expect(timeLaps(fixes, track, firm).laps).toEqual(fused.laps);
  });

  const JUNK = [NaN, null, 1e30, "up"];
  test.each([
    ["has no gyroscope", () => withoutGyroscope(firm)],
    ["is in a pocket", () => phoneRows(motion, wobbling)],
    ["comes loose", () => phoneRows(motion, afterLap(3, wobbling))],
    [
      "is knocked",
      () =>
        phoneRows(
          motion,
          afterLap(3, () => 0.8),
        ),
    ],
    ["leans with a motorcycle", () => leaningRows(motion)],
    [
      "stops its sensors now and then",
      () => firm.filter(({ tMs }) => tMs < truth.timeAt(2, 0.5) || tMs % 30_000 < 20_000),
    ],
    [
      "sends junk",
      () =>
        firm.map((row, i) =>
          i % 97 ? row : { ...row, channels: { ...row.channels, phoneYG: JUNK[i % 4] } },
        ),
    ],
  ])("is no worse than with none if it %s", (_, rowsOf) => {
    const { laps, errorMs } = driveWith(rowsOf());
    expect(verdicts(laps)).toEqual(VALID(5));
    expect(errorMs).toBeLessThan(1.05 * alone.errorMs);
  });
});

describe("the vehicle's channels, from one lap", () => {
  const lap = lapWithFixes(generateDrive({ ...options, receiver: "phone" }), 2);
  const channelsFrom = (rows) => {
    const own = rows.filter(({ tMs }) => tMs > lap.fixes[0].tMs && tMs < lap.fixes.at(-1).tMs);
    const seriesOf = (name) => ({
      tMs: own.map(({ tMs }) => tMs),
      values: own.map(({ channels }) => channels[name]),
    });
    return vehicleChannels(
      lap.fixes,
      Object.fromEntries(Object.keys(own[0].channels).map((name) => [name, seriesOf(name)])),
    );
  };
  const moments = new Map(motion.map((moment) => [moment.tMs, moment]));
  /** The median share by which a channel is off, where the vehicle does over `least` of it. */
  const offShare = ({ tMs, values }, name, unitSize, least) =>
    median(
      values.flatMap((value, i) => {
        const [before, after] = [-50, 50].map((byMs) => moments.get(tMs[i] + byMs)[name]);
        const actual = (before + after) / 2 / unitSize;
        return Math.abs(actual) > least ? [Math.abs(value / actual - 1)] : [];
      }),
    );

  test("are its forces and its yaw rate, whatever the mount", () => {
    const { longitudinalG, lateralG, yawRateDps } = channelsFrom(firm);
    expect(offShare(longitudinalG, "forwards", STANDARD_GRAVITY, 0.2)).toBeLessThan(0.08);
    expect(offShare(lateralG, "leftwards", STANDARD_GRAVITY, 0.2)).toBeLessThan(0.15);
    expect(offShare(yawRateDps, "yawRate", RADIANS_PER_DEGREE, 5)).toBeLessThan(0.15);
  });

  test("leave out what the phone cannot know", () => {
    expect(Object.keys(channelsFrom(withoutGyroscope(firm)))).toEqual([
      "longitudinalG",
      "lateralG",
    ]);
    expect(channelsFrom(leaningRows(motion)).lateralG).toBeUndefined();
    expect(channelsFrom(phoneRows(motion, ({ tMs }) => 3 * Math.sin(tMs / 900)))).toEqual({});
    expect(vehicleChannels(lap.fixes, {})).toEqual({});
  });
});

test("a phone seems loose if it tilts to and fro, and not for vibration or a steady turn", () => {
  const paddock = Array.from({ length: STEADINESS_WINDOW_MS / 50 }, (_, i) => ({
    tMs: 50 * i,
    forwards: 0,
    leftwards: 1,
    yawRate: 0.4,
  }));
  expect(isPhoneLoose(phoneRows(paddock, wobbling))).toBe(true);
  expect(isPhoneLoose(phoneRows(paddock, ({ tMs }) => 0.05 * Math.sin(tMs)))).toBe(false);
  expect(isPhoneLoose([])).toBe(false);
});
