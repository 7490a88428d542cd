import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { createLapTimer, timeLaps } from "../../../core/timing/lapTimer.js";
import {
  deltaErrors,
  deltaSteps,
  framesOf,
  lapErrors,
  largest,
  rms,
  runTimer,
  shifted,
  verdicts,
  without,
} from "./support.js";

const DAY_MS = 86_400_000;
const options = { seed: 2, vehicle: "kart", lengthM: 900, rateHz: 5, receiver: "external" };
const { track, fixes, truth } = generateDrive(options);

const outputOf = (input) => {
  const timer = createLapTimer({ track });
  const events = [];
  const frames = new Map();
  for (const [fix, shownAtMs] of input) {
    events.push(...timer.addFix(fix));
    if (shownAtMs !== undefined) frames.set(frames.size, timer.frameAt(shownAtMs));
  }
  return { events, frames };
};
const plain = outputOf(fixes.map((fix) => [fix, fix.tMs + 50]));

describe("bad fixes", () => {
  test("repeated, late, 0,0, far-future and malformed fixes change nothing", () => {
    const junk = (fix, i) => [
      fix,
      fixes[Math.max(0, i - 30)],
      { ...fix, tMs: fix.tMs + 1, lat: 0, lon: 0 },
      { ...fix, tMs: fix.tMs + 2, lat: NaN },
      { ...fix, tMs: fix.tMs + 3, lon: 181 },
      { ...fix, tMs: fix.tMs + 4, lat: "47.2" },
      { ...fix, tMs: fix.tMs + 3_600_000 },
      { ...fix, tMs: undefined },
      null,
    ];
    const input = fixes.flatMap((fix, i) => [
      [fix],
      ...junk(fix, i).map((bad) => [bad]),
      [fix, fix.tMs + 50],
    ]);
    expect(plain.events.filter((event) => event.type === "lap" && !event.revised)).toHaveLength(3);
    expect(outputOf(input)).toEqual(plain);
  });

  test.each([
    ["midnight", -DAY_MS],
    ["the end of the GPS week", -7 * DAY_MS],
    ["week rollover", -1024 * 7 * DAY_MS],
    ["a corrected rollover", 1024 * 7 * DAY_MS],
  ])("%s changes nothing", (_, stepMs) => {
    const wrapped = (tMs) => (tMs > truth.timeAt(2, 0.4) ? tMs + stepMs : tMs);
    const input = fixes.map((fix) => [{ ...fix, tMs: wrapped(fix.tMs) }, wrapped(fix.tMs + 50)]);
    expect(outputOf(input)).toEqual(plain);
  });

  test("wild fixes, one of them at the line, cost no lap and little time", () => {
    const phone = generateDrive({ ...options, rateHz: 1, receiver: "phone", laps: 4 });
    const atLineMs = Math.round(phone.truth.timeAt(3, 0) / 1000) * 1000;
    const isWild = (tMs) => tMs === atLineMs || tMs % 17_000 === 0;
    const wild = shifted(phone.fixes, (tMs) =>
      isWild(tMs) ? [30 * Math.sin(tMs), 30 * Math.cos(tMs)] : [0, 0],
    );
    const [clean, { laps, frames }] = [timeLaps(phone.fixes, track), runTimer(wild, { track })];
    expect(verdicts(laps)).toEqual(Array(4).fill("valid"));
    expect(largest(lapErrors(laps, clean))).toBeLessThan(100);
    expect(rms(deltaErrors(framesOf(frames, phone.truth.laps[3]), phone.truth))).toBeLessThan(150);
  });
});

test.each([40, 90, 145, 180])("one heading %i° out, at the line, costs no time", (degrees) => {
  const phone = generateDrive({ ...options, rateHz: 1, receiver: "phone" });
  const glitchMs = Math.floor(phone.truth.timeAt(2, 0) / 1000) * 1000;
  const glitched = phone.fixes.map((fix) =>
    fix.tMs === glitchMs ? { ...fix, heading: (fix.heading + degrees) % 360 } : fix,
  );
  const { laps } = timeLaps(glitched, track);
  expect(verdicts(laps)).toEqual(Array(3).fill("valid"));
  expect(largest(lapErrors(laps, timeLaps(phone.fixes, track)))).toBeLessThan(100);
});

describe.each([1, 10])("speed and heading at %i Hz", (rateHz) => {
  const drive = generateDrive({ ...options, rateHz, receiver: "perfect" });
  test.each([
    ["of -1", () => ({ speedKph: -1, heading: -1 })],
    ["absent", () => ({ speedKph: undefined, heading: undefined, accuracyM: undefined })],
    ["stuck at 0", () => ({ speedKph: 0, heading: 0 })],
    ["with speed in m/s", (fix) => ({ speedKph: fix.speedKph / 3.6 })],
    ["with speed in mph", (fix) => ({ speedKph: fix.speedKph / 1.609 })],
    ["with heading in radians", (fix) => ({ heading: (fix.heading * Math.PI) / 180 })],
    ["with heading anticlockwise from east", (fix) => ({ heading: (450 - fix.heading) % 360 })],
    ["with heading reversed", (fix) => ({ heading: (fix.heading + 180) % 360 })],
    ["with heading from -180 to 180", (fix) => ({ heading: ((fix.heading + 180) % 360) - 180 })],
  ])("%s count as unknown, and timing goes on", (_, change) => {
    const input = drive.fixes.map((fix) => ({ ...fix, ...change(fix) }));
    const { laps, frames } = runTimer(input, { track });
    expect(verdicts(laps)).toEqual(Array(3).fill("valid"));
    expect(largest(lapErrors(laps, drive.truth))).toBeLessThan(50);
    expect(rms(deltaErrors(framesOf(frames, drive.truth.laps[2]), drive.truth))).toBeLessThan(60);
  });

  test("that lag half a second behind the positions do no harm", () => {
    const late = generateDrive({ ...options, rateHz, receiver: "perfect", firstFixMs: -500 }).fixes;
    const input = drive.fixes.map((fix, i) => ({
      ...fix,
      speedKph: late[i].speedKph,
      heading: late[i].heading,
    }));
    const { laps, frames } = runTimer(input, { track });
    expect(largest(lapErrors(laps, drive.truth))).toBeLessThan(50);
    expect(rms(deltaErrors(framesOf(frames, drive.truth.laps[2]), drive.truth))).toBeLessThan(60);
  });
});

describe("losing the signal", () => {
  test("after 3 s the frame says No GPS, and after 4 s the lap and its delta go on", () => {
    const lostMs = fixes.find(({ tMs }) => tMs > truth.timeAt(2, 0.4)).tMs;
    const { laps, frames } = runTimer(without(fixes, lostMs + 1, lostMs + 4100), { track });
    const at = (tMs) => frames.find((frame) => frame.tMs >= tMs);
    expect(at(lostMs + 2800)).toMatchObject({ hasFix: true, quality: "good", rateHz: 5 });
    expect(at(lostMs + 3200)).toMatchObject({
      hasFix: false,
      quality: "none",
      deltaMs: null,
      predictedMs: null,
    });
    expect(largest(deltaErrors([at(lostMs + 5000)], truth))).toBeLessThan(150);
    expect(verdicts(laps)).toEqual(["valid", "valid", "valid"]);
  });

  test("a 4 s outage over the line still times both laps", () => {
    const atMs = truth.timeAt(3, 0);
    const { laps } = timeLaps(without(fixes, atMs - 2000, atMs + 2000), track);
    expect(verdicts(laps)).toEqual(["valid", "valid", "valid"]);
    expect(largest(lapErrors(laps, truth))).toBeLessThan(120);
  });

  test("a 6 s outage anywhere in the first lap leaves later laps and their delta whole", () => {
    const phone = generateDrive({ ...options, rateHz: 1, receiver: "phone", laps: 4 });
    for (let share = 0.05; share < 0.85; share += 0.05) {
      const lostMs = phone.truth.timeAt(1, share);
      const { laps, frames } = runTimer(without(phone.fixes, lostMs, lostMs + 5000), { track });
      expect(verdicts(laps).slice(1)).toEqual(Array(3).fill("valid"));
      const errors = deltaErrors(framesOf(frames, phone.truth.laps[3]), phone.truth);
      expect(rms(errors)).toBeLessThan(200);
    }
  });

  test("a tunnel of 11 s on every lap costs no lap", () => {
    const car = generateDrive({ seed: 5, lengthM: 3300, receiver: "external" });
    const entries = [1, 2, 3].map((lap) => car.truth.timeAt(lap, 0.45));
    const input = entries.reduce((kept, tMs) => without(kept, tMs, tMs + 11_000), car.fixes);
    const { laps, frames } = runTimer(input, { track: car.track });
    expect(verdicts(laps)).toEqual(Array(3).fill("valid"));
    const after = frames.filter(({ tMs }) => Math.abs(tMs - entries[2] - 20_000) < 5000);
    expect(largest(deltaErrors(after, car.truth))).toBeLessThan(150);
  });

  test.each([
    ["within a lap", 0.2, 0.7, ["valid", "gap", "valid", "valid"]],
    ["over the line", 0.8, 1.3, ["valid", "gap", "gap", "valid"]],
  ])("a long gap %s flags only the laps that it touches", (_, from, to, expected) => {
    const drive = generateDrive({ ...options, laps: 4 });
    const [fromMs, toMs] = [from, to].map((share) => drive.truth.timeAt(2, share));
    const { laps, frames } = runTimer(without(drive.fixes, fromMs, toMs), { track });
    expect(verdicts(laps)).toEqual(expected);
    expect(Math.abs(lapErrors(laps, drive.truth)[3])).toBeLessThan(120);
    const resumed = frames.filter(({ tMs }) => tMs > toMs + 2000 && tMs < toMs + 6000);
    expect(largest(deltaErrors(resumed, drive.truth))).toBeLessThan(1000);
    expect(largest(deltaErrors(framesOf(frames, drive.truth.laps[3]), drive.truth))).toBeLessThan(
      200,
    );
  });
});

describe("a change of position source in mid-lap", () => {
  test.each([1, 2, 3, 4])("moves the delta by under 0.3 s at a time (drive %i)", (driverSeed) => {
    const shared = { ...options, driverSeed, laps: 4 };
    const fast = generateDrive({ ...shared, rateHz: 25 });
    // The phone sits some metres off the receiver, as two antennas with their own errors do.
    const slow = shifted(generateDrive({ ...shared, rateHz: 1, receiver: "phone" }).fixes, () => [
      4, -3,
    ]);
    const [dropMs, backMs] = [0.3, 0.7].map((share) => fast.truth.timeAt(3, share));
    const input = [
      ...fast.fixes.filter(({ tMs }) => tMs < dropMs),
      ...slow.filter(({ tMs }) => tMs > dropMs + 500 && tMs < backMs),
      ...fast.fixes.filter(({ tMs }) => tMs >= backMs),
    ];
    const { laps, frames } = runTimer(input, { track }, 100);
    const during = framesOf(frames, fast.truth.laps[2]);
    expect(largest(deltaSteps(during))).toBeLessThan(150);
    expect(largest(deltaErrors(during, fast.truth))).toBeLessThan(300);
    expect(verdicts(laps)).toEqual(Array(4).fill("valid"));
    expect(during.find(({ tMs }) => tMs > backMs - 500)).toMatchObject({
      rateHz: 1,
      quality: "fair",
    });
    expect(during.at(-1)).toMatchObject({ rateHz: 25, quality: "good" });
  });
});
