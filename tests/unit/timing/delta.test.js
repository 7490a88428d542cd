import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { createLapTimer } from "../../../core/timing/lapTimer.js";
import {
  bump,
  deltaErrors,
  deltaSteps,
  framesOf,
  kart,
  lapWithFixes,
  largest,
  layout,
  ofType,
  rms,
  runTimer,
  shifted,
} from "./support.js";

describe("the live delta", () => {
  test("a timer with no fix yet shows nothing", () => {
    for (const track of [null, generateDrive({ ...kart, laps: 1 }).track]) {
      const frame = createLapTimer({ track }).frameAt(1000);
      expect(frame).toMatchObject({
        deltaMs: null,
        lapCount: 0,
        lapElapsedMs: null,
        hasFix: false,
      });
    }
  });

  test("half a second down on a 90 s lap shows +0.50 and predicts 90.50, and nothing before", () => {
    const { track, fixes, truth } = generateDrive({
      laps: 2,
      variation: 0,
      lapTimesMs: [90_000, 91_000],
      runUpM: 700,
    });
    const { frames } = runTimer(fixes, { track }, 100);
    expect(framesOf(frames, truth.laps[0]).filter(({ deltaMs }) => deltaMs !== null)).toEqual([]);
    const frame = frames.find(({ tMs }) => tMs >= truth.laps[1].startMs + 45_500);
    expect(Math.abs(frame.deltaMs - 500)).toBeLessThan(5);
    expect(frame.predictedMs).toBe(frame.bestLapMs + frame.deltaMs);
    expect(Math.abs(frame.bestLapMs - 90_000)).toBeLessThan(3);
    expect(frame).toMatchObject({ lapNumber: 2, lapCount: 1, lastLapMs: frame.bestLapMs });
  });

  test("it moves smoothly between 1 Hz fixes, and the trend says which way", () => {
    const pace = (lap, share) => (lap === 2 ? (share < 0.5 ? 0.92 : 1.08) : 1);
    const { track, fixes, truth } = generateDrive({ laps: 2, rateHz: 1, variation: 0, pace });
    const { frames } = runTimer(fixes, { track }, 100);
    const lap = framesOf(frames, truth.laps[1]);
    const steps = deltaSteps(lap);
    expect(largest(steps)).toBeLessThan(60);
    expect(steps.filter((step) => step !== 0).length / steps.length).toBeGreaterThan(0.8);
    const shareOf = (trend, part) =>
      part.filter((frame) => frame.trend === trend).length / part.length;
    const turnMs = truth.timeAt(2, 0.5);
    expect(
      shareOf(
        "losing",
        lap.filter(({ tMs }) => tMs < turnMs),
      ),
    ).toBeGreaterThan(0.8);
    expect(
      shareOf(
        "gaining",
        lap.filter(({ tMs }) => tMs > turnMs),
      ),
    ).toBeGreaterThan(0.7);
  });

  const tangled = {
    "hairpins with straights 12 m apart": layout(
      [250, 0],
      [250, 150],
      [0, 150],
      [0, 112, 6],
      [190, 112, 6],
      [190, 100, 6],
      [-250, 100],
      [-250, 0],
    ),
    "straights 12 m apart that run the same way": layout(
      [260, 0],
      [260, 200],
      [-120, 200],
      [-120, 108],
      [120, 108],
      [120, 50],
      [-180, 50],
      [-180, 96],
      [180, 96],
      [180, 160],
      [-260, 160],
      [-260, 0],
    ),
    "a crossover": layout([150, 0], [150, 100], [-150, 260], [150, 260], [-150, 100], [-150, 0]),
  };
  describe.each(Object.keys(tangled))("at %s", (name) => {
    test.each([1, 10])("7 m of drift at %i Hz makes no jump", (rateHz) => {
      for (const way of [1, -1]) {
        const { track, fixes, truth } = generateDrive({
          corners: tangled[name],
          vehicle: "kart",
          rateHz,
          receiver: "external",
        });
        const drifted = shifted(fixes, (tMs) => [
          0,
          way * 7 * Math.min(1, Math.max(0, (tMs - truth.timeAt(2, 0)) / 15_000)),
        ]);
        const { frames } = runTimer(drifted, { track }, 100);
        for (const lap of truth.laps.slice(1)) {
          expect(largest(deltaSteps(framesOf(frames, lap)))).toBeLessThan(300);
          expect(largest(deltaErrors(framesOf(frames, lap), truth))).toBeLessThan(1200);
        }
      }
    });
  });

  test("it is blank while the car is off the line, and comes back with it", () => {
    const offsetM = (lap, share) => (lap === 2 ? 35 * bump(share, 0.5, 0.06) : 0);
    const corners = layout([300, 0], [300, 150], [-300, 150], [-300, 0]);
    const { track, fixes, truth } = generateDrive({ corners, rateHz: 5, laps: 2, offsetM });
    const { frames } = runTimer(fixes, { track });
    const at = (share) => frames.find(({ tMs }) => tMs > truth.timeAt(2, share));
    expect(at(0.5)).toMatchObject({ deltaMs: null, predictedMs: null, trend: null, hasFix: true });
    expect(largest(deltaErrors([at(0.4), at(0.7)], truth))).toBeLessThan(150);
  });

  test.each([
    ["a kart lap", { ...kart, laps: 12, rateHz: 10 }],
    ["a bike lap", { vehicle: "bike", laps: 6, rateHz: 25 }],
    ["a ten-minute lap", { seed: 4, lengthM: 20_000, laps: 3, rateHz: 10 }],
  ])("the last prediction of %s is within 0.05 s of its time", (_, options) => {
    const { track, fixes, truth } = generateDrive({ ...options, receiver: "external" });
    const { laps, frames } = runTimer(fixes, { track }, 100);
    const misses = laps
      .slice(1)
      .map(
        (lap) =>
          frames.findLast(({ tMs }) => tMs < lap.startMs + lap.timeMs).predictedMs - lap.timeMs,
      );
    expect(misses).toHaveLength(options.laps - 1);
    expect(largest(misses)).toBeLessThan(50);
    expect(rms(deltaErrors(framesOf(frames, truth.laps.at(-1)), truth))).toBeLessThan(55);
  });

  test("on a phone, a ten-minute best lap is the reference within seconds of the line", () => {
    const lapTimesMs = [610_000, 600_000, 605_000];
    const { track, fixes, truth } = generateDrive({
      seed: 4,
      lengthM: 20_000,
      rateHz: 1,
      receiver: "phone",
      lapTimesMs,
    });
    const { frames, laps } = runTimer(fixes, { track }, 500);
    for (const i of [1, 2]) {
      const shown = framesOf(frames, truth.laps[i], 5000);
      expect(shown.every(({ refStartMs }) => refStartMs === laps[i - 1].startMs)).toBe(true);
      expect(rms(deltaErrors(shown, truth))).toBeLessThan(110);
    }
  });
});

describe("references", () => {
  test("the session's best is the reference, from the lap after it", () => {
    const { track, fixes, truth } = generateDrive({
      ...kart,
      laps: 5,
      lapTimesMs: [46_000, 45_000, 45_500, 44_500, 47_000],
    });
    const { laps, frames } = runTimer(fixes, { track });
    const used = truth.laps.map((lap) => [
      ...new Set(framesOf(frames, lap).map((frame) => frame.refStartMs)),
    ]);
    expect(used).toEqual([[null], ...[0, 1, 1, 3].map((i) => [laps[i].startMs])]);
  });

  describe("a lap from another session", () => {
    const earlier = generateDrive({ ...kart, variation: 0, lapTimesMs: [45_000, 45_000, 45_000] });
    const today = generateDrive({ ...kart, variation: 0, lapTimesMs: [46_000, 44_000, 45_500] });
    const reference = lapWithFixes(earlier, 2);
    const halfway = (frames, lap) => frames.find(({ tMs }) => tMs >= lap.startMs + lap.timeMs / 2);
    const halfwayDeltas = (given) => {
      const { frames } = runTimer(today.fixes, { track: today.track, reference: given }, 100);
      return today.truth.laps.map((lap) => Math.round(halfway(frames, lap).deltaMs / 50) * 50);
    };

    test("gives a delta on the first lap, and yields to a faster session lap", () => {
      expect(halfwayDeltas(reference)).toEqual([500, -500, 750]);
    });

    test("stays when it is pinned", () => {
      expect(halfwayDeltas({ ...reference, pinned: true })).toEqual([500, -500, 250]);
    });

    test("is cut again at our line when it was timed on another", () => {
      const startMs = Math.round(earlier.truth.timeAt(1, 0.4));
      const fixes = earlier.fixes.filter(({ tMs }) => tMs >= startMs && tMs <= startMs + 45_000);
      expect(halfwayDeltas({ fixes, startMs, timeMs: 45_000, pinned: true })).toEqual([
        500, -500, 250,
      ]);
    });

    test("may lie metres off today's fixes", () => {
      const moved = { ...reference, fixes: shifted(reference.fixes, () => [3, -3]), pinned: true };
      expect(Math.abs(halfwayDeltas(moved)[2] - 250)).toBeLessThanOrEqual(50);
    });

    test.each([
      ["is from another place", shifted(reference.fixes, () => [5000, 0])],
      ["has no fixes", []],
    ])("that %s is refused, and the session's best is used", (_, fixes) => {
      const { events, frames, laps } = runTimer(today.fixes, {
        track: today.track,
        reference: { ...reference, fixes },
      });
      expect(ofType(events, "referenceRejected")).toHaveLength(1);
      expect(halfway(frames, today.truth.laps[1]).refStartMs).toBe(laps[0].startMs);
    });

    test("is taken up once the track has been learned", () => {
      const { frames } = runTimer(today.fixes, {
        track: null,
        reference: { ...reference, pinned: true },
      });
      expect(halfway(frames, today.truth.laps[2])).toMatchObject({
        refLapMs: 45_000,
        deltaMs: expect.any(Number),
      });
    });
  });
});
