import { generateDrive } from "../../../src/services/timing/generatedDrive.js";
import { createLapTimer, timeLaps } from "../../../src/services/timing/lapTimer.js";
import { createLapMatcher } from "../../../src/services/timing/matchLap.js";
import {
  bump,
  deltaErrors,
  deltaSteps,
  framesOf,
  largest,
  layout,
  ofType,
  rms,
  runTimer,
  shifted,
} from "./support.js";

const kart = { vehicle: "kart", lengthM: 900, rateHz: 5 };
const lapWithFixes = ({ fixes, truth }, number) => {
  const { startMs, timeMs } = truth.laps[number - 1];
  const own = fixes.filter(({ tMs }) => tMs > startMs - 2000 && tMs < startMs + timeMs + 2000);
  return { fixes: own, startMs: Math.round(startMs), timeMs: Math.round(timeMs) };
};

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

describe("splits", () => {
  const pace = (lap, share) => (lap === 3 && share > 0.3 && share < 0.42 ? 0.85 : 1);
  const splitsOf = (options) => {
    const drive = generateDrive({ ...kart, sectors: 4, variation: 0, laps: 3, ...options });
    const splits = ofType(runTimer(drive.fixes, { track: drive.track }).events, "split");
    return { ...drive, splits };
  };

  test("each gate says what its own stretch gained or lost, and the lap's total", () => {
    const { splits, truth } = splitsOf({ pace });
    expect(splits.map(({ index }) => index)).toEqual([0, 1, 2, 0, 1, 2]);
    const lostMs = truth.laps[2].timeMs - truth.laps[0].timeMs;
    expect(lostMs).toBeGreaterThan(400);
    const third = splits.slice(3);
    expect(third.map(({ even }) => even)).toEqual([true, false, true]);
    expect(
      largest([third[1].gainMs - lostMs, third[2].totalMs - lostMs, third[2].gainMs]),
    ).toBeLessThan(30);
    expect(largest(third.map(({ tMs }, i) => tMs - truth.timeAt(3, (i + 1) / 4)))).toBeLessThan(60);
    expect(largest(third.map(({ tMs, atMs }) => atMs - tMs))).toBeLessThan(250);
  });

  test("on identical laps a phone's noise is called even, and a real loss is not", () => {
    const { splits } = splitsOf({ laps: 12, rateHz: 1, receiver: "phone", pace });
    const [real] = splits.splice(4, 1);
    expect(real.even).toBe(false);
    expect(largest(splits.map(({ gainMs }) => gainMs))).toBeGreaterThan(70);
    expect(splits.filter(({ even }) => even).length / splits.length).toBeGreaterThan(0.85);
  });
});

describe("with no set-up", () => {
  test("corner gates come from the first clean lap, once, and time that lap too", () => {
    const { track, fixes } = generateDrive({
      laps: 4,
      rateHz: 5,
      pitStops: [{ afterLap: 0, stopMs: 30_000 }],
    });
    const { events, laps, track: found } = runTimer(fixes, { track });
    expect(ofType(events, "cornersFound")).toHaveLength(1);
    expect(found.sectorLines.length).toBeGreaterThan(3);
    expect(laps[0]).toMatchObject({ tag: "out", sectorMs: [] });
    const again = timeLaps(fixes, found).laps;
    for (const i of [1, 2, 3]) {
      expect(laps[i].sectorMs).toHaveLength(found.sectorLines.length + 1);
      expect(largest(laps[i].sectorMs.map((ms, s) => ms - again[i].sectorMs[s]))).toBeLessThan(40);
    }
    expect(ofType(events, "split")).toHaveLength(2 * found.sectorLines.length);
  });

  test.each([
    ["no track", () => null, "New track"],
    [
      "a venue with no line",
      (track) => ({ ...track, startLine: null, lengthM: 0 }),
      "Demo circuit",
    ],
  ])("with %s the circuit is learned, and the laps already driven are timed", (_, given, name) => {
    const drive = generateDrive({ laps: 5, rateHz: 10, variation: 0, receiver: "external" });
    const { events, laps, track, frames } = runTimer(drive.fixes, { track: given(drive.track) });
    const learned = ofType(events, "trackLearned");
    expect(learned).toHaveLength(1);
    expect(track.name).toBe(name);
    expect(Math.abs(track.lengthM / drive.track.lengthM - 1)).toBeLessThan(0.02);
    expect(laps[0].startMs).toBeLessThan(learned[0].atMs);
    expect(laps.map(({ timeMs }) => timeMs)).toEqual(
      timeLaps(drive.fixes, track).laps.map(({ timeMs }) => timeMs),
    );
    expect(
      largest(laps.slice(1).map(({ timeMs }) => timeMs - drive.truth.laps[1].timeMs)),
    ).toBeLessThan(100);
    expect(
      largest(framesOf(frames, laps[2]).map(({ deltaMs }) => deltaMs ?? Infinity)),
    ).toBeLessThan(400);
  });

  test("a drive that closes no loop gives no track and no laps", () => {
    const { fixes } = generateDrive({ laps: 1, rateHz: 5 });
    expect(timeLaps(fixes.slice(0, 250), null)).toEqual({ track: null, laps: [] });
    expect(timeLaps([], null)).toEqual({ track: null, laps: [] });
  });
});

describe("matching finished laps", () => {
  const drive = generateDrive({
    receiver: "phone",
    rateHz: 1,
    lapTimesMs: [80_000, 82_000, 81_000],
  });
  const [reference, other] = [lapWithFixes(drive, 1), lapWithFixes(drive, 2)];

  test("the same place gets the same distance on both laps", () => {
    const { lengthM, distanceOn } = createLapMatcher(reference);
    const [onReference, onOther] = [distanceOn(reference), distanceOn(other)];
    expect(Math.abs(lengthM / drive.track.lengthM - 1)).toBeLessThan(0.01);
    expect([onOther(other.startMs), onOther(other.startMs + other.timeMs)]).toEqual([0, lengthM]);
    const shares = Array.from({ length: 49 }, (_, i) => (i + 1) / 50);
    const apart = shares.map(
      (share) => onOther(drive.truth.timeAt(2, share)) - onReference(drive.truth.timeAt(1, share)),
    );
    expect(rms(apart)).toBeLessThan(2);
  });

  test("a lap of another circuit, or of too few fixes, is refused by name", () => {
    const { distanceOn } = createLapMatcher(reference);
    expect(() => distanceOn({ ...other, fixes: shifted(other.fixes, () => [9000, 0]) })).toThrow(
      "not on the same circuit",
    );
    expect(() => distanceOn({ ...other, fixes: other.fixes.slice(0, 3) })).toThrow(
      "too few GPS fixes",
    );
    expect(() => createLapMatcher({ ...reference, fixes: [] })).toThrow("too few GPS fixes");
  });
});
