import { cornerTimesOf } from "../../../core/model/lap.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { createLapTimer } from "../../../core/timing/lapTimer.js";
import {
  deltaErrors,
  framesOf,
  kart,
  lapWithFixes,
  largest,
  ofType,
  rms,
  runTimer,
} from "./support.js";

const drive = generateDrive({
  ...kart,
  laps: 4,
  sectors: 4,
  lapTimesMs: [45_000, 45_400, 45_200, 46_000],
});
const { track, fixes, truth } = drive;

test("against the previous lap, each lap is held to the one before", () => {
  const { laps, frames } = runTimer(fixes, { track, against: "previous" });
  for (const i of [1, 2, 3]) {
    const shown = framesOf(frames, truth.laps[i]);
    expect(new Set(shown.map(({ refStartMs }) => refStartMs))).toEqual(
      new Set([laps[i - 1].startMs]),
    );
    expect(rms(deltaErrors(shown, truth))).toBeLessThan(30);
  }
});

test("against the optimal lap, each corner is held to its best so far", () => {
  const { laps, frames, events } = runTimer(fixes, { track, against: "optimal" });
  const bestMs = [0, 1, 2, 3].map((corner) =>
    Math.min(...laps.slice(0, 3).map((lap) => cornerTimesOf(lap)[corner])),
  );
  const optimalMs = bestMs.reduce((sum, ms) => sum + ms);
  expect(optimalMs).toBeLessThan(44_950);
  expect(framesOf(frames, laps[3]).every(({ refLapMs }) => refLapMs === optimalMs)).toBe(true);
  const calls = ofType(events, "split")
    .filter(({ tMs }) => tMs > laps[3].startMs)
    .slice(0, 3);
  const offMs = calls.map(({ gainMs }, i) => gainMs - (cornerTimesOf(laps[3])[i] - bestMs[i]));
  expect(offMs).toHaveLength(3);
  expect(largest(offMs)).toBeLessThan(50);
});

test("the reference's trace and elapsed time lie at the car's place", () => {
  const { frames, timer } = runTimer(fixes, { track });
  const trace = timer.referenceTrace();
  expect(timer.referenceTrace()).toBe(trace);
  expect([trace.tMs[0], trace.tMs.at(-1)]).toEqual([0, frames.at(-1).refLapMs]);
  for (const frame of framesOf(frames, truth.laps[3], 6000).filter((_, i) => i % 20 === 0)) {
    expect(Math.abs(frame.lapElapsedMs - frame.refElapsedMs - frame.deltaMs)).toBeLessThan(40);
    const knot = trace.tMs.findIndex((tMs) => tMs >= frame.refElapsedMs);
    expect(Math.abs(trace.distM[knot] - frame.distM)).toBeLessThan(7);
    const then = fixes.find(({ tMs }) => tMs > frame.refStartMs + trace.tMs[knot] - 100);
    expect(Math.abs(trace.speedKph[knot] - then.speedKph)).toBeLessThan(4);
  }
});

test("an outside lap can be given and taken away in mid-lap", () => {
  const other = lapWithFixes(generateDrive({ ...kart, lapTimesMs: [48_000] }), 1);
  const timer = createLapTimer({ track });
  let next = 0;
  const frameAfter = (share) => {
    while (fixes[next].tMs < truth.timeAt(3, share)) timer.addFix(fixes[next++]);
    return timer.frameAt(fixes[next - 1].tMs);
  };
  const own = frameAfter(0.3).refLapMs;
  timer.setReference({ ...other, pinned: true });
  const against = frameAfter(0.5);
  expect(against.refLapMs).toBe(48_000);
  expect(Math.abs(against.deltaMs + 1400)).toBeLessThan(400);
  timer.setReference(null);
  expect(frameAfter(0.6)).toMatchObject({ refLapMs: own, deltaMs: expect.any(Number) });
});
