import fc from "fast-check";
import { findCornerGates } from "../../../core/timing/circuit/cornerGates.js";
import { learnCircuit } from "../../../core/timing/circuit/learnCircuit.js";
import { createLoopFinder } from "../../../core/timing/circuit/loopFinder.js";
import { createTrail } from "../../../core/timing/circuit/trail.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { nearestOnOutline, orderAlongOutline } from "../../../core/tracks/outline.js";
import { distanceM, lineCentre, planeAround, wrapDegrees } from "../../../core/utils/geo.js";
import { recordingFixes, recordingJson } from "../../support/recordings.js";
import { sharedDataTest } from "../../support/sharedDataTest.js";

const firstLoop = (fixes) => {
  const finder = createLoopFinder();
  for (const fix of fixes) {
    const loop = finder.addFix(fix);
    if (loop) return loop;
  }
  return null;
};

const lapFixes = ({ fixes, truth }, number) => {
  const { startMs, timeMs } = truth.laps[number - 1];
  return fixes.filter(({ tMs }) => tMs >= startMs && tMs <= startMs + timeMs);
};

const fixNearest = (fixes, place) =>
  fixes.reduce((best, fix) => (distanceM(fix, place) < distanceM(best, place) ? fix : best));

const plane = planeAround({ lat: 47, lon: 15 });
const pathFixes = (seconds, placeAt) =>
  Array.from({ length: seconds }, (_, s) => ({ tMs: s * 1000, ...plane.toLatLon(...placeAt(s)) }));
const circling = (radiusM, mps) => (s) =>
  [Math.cos, Math.sin].map((part) => radiusM * part((s * mps) / radiusM));

const RECTANGLE = [
  { x: 0, y: 0, radiusM: 40 },
  { x: 900, y: 0, radiusM: 40 },
  { x: 900, y: 350, radiusM: 40 },
  { x: 0, y: 350, radiusM: 40 },
];

describe("learning a circuit", () => {
  test("finds the length and a fast line, for any vehicle and receiver, anywhere on Earth", () => {
    const drives = fc.record({
      seed: fc.integer({ min: 1, max: 1e6 }),
      place: fc.record({
        lat: fc.integer({ min: -70, max: 70 }),
        lon: fc.constantFrom(-180, 0, 97),
      }),
      kind: fc.constantFrom(
        { vehicle: "kart", lengthM: 900, rateHz: 1, receiver: "phone" },
        { vehicle: "car", lengthM: 4000, rateHz: 1, receiver: "phone" },
        { vehicle: "bike", lengthM: 2500, rateHz: 10, receiver: "external" },
      ),
    });
    fc.assert(
      fc.property(drives, ({ kind, ...options }) => {
        const drive = generateDrive({ ...options, ...kind, laps: 2 });
        const { fixes, track } = drive;
        const { lengthM, startLine, headingDeg } = learnCircuit(firstLoop(fixes));
        expect(Math.abs(lengthM / track.lengthM - 1)).toBeLessThan(0.05);
        const onTrack = nearestOnOutline(track.outline, lineCentre(startLine));
        expect(onTrack.awayM).toBeLessThan(12);
        expect(Math.abs(wrapDegrees(headingDeg - onTrack.headingDeg))).toBeLessThan(25);
        const topKph = Math.max(...fixes.map(({ speedKph }) => speedKph));
        expect(fixNearest(lapFixes(drive, 2), lineCentre(startLine)).speedKph).toBeGreaterThan(
          0.6 * topKph,
        );
      }),
      { seed: 5, numRuns: 30 },
    );
  });

  test("learns a 21 km circuit", () => {
    const { fixes, track } = generateDrive({ lengthM: 21_000, laps: 2, rateHz: 1 });
    expect(learnCircuit(firstLoop(fixes)).lengthM / track.lengthM).toBeCloseTo(1, 1);
  });

  test.each([
    ["parked", pathFixes(600, (s) => [6 * Math.sin(s * 2.1), 6 * Math.cos(s * 1.3)])],
    ["going round the paddock", pathFixes(900, circling(80, 4))],
    ["going round a roundabout", pathFixes(12, circling(20, 9))],
    ["driving out and back", pathFixes(400, (s) => [25 * Math.abs(s - 200), s > 200 ? 4 : 0])],
  ])("finds no circuit when %s", (_, fixes) => expect(firstLoop(fixes)).toBeNull());

  test.each([
    ["a pit stop", 20_000],
    ["a drive through the pit lane", 0],
  ])("leaves %s out of the circuit", (_, stopMs) => {
    const pitStops = [{ afterLap: 1, stopMs, laneOffsetM: 25, laneM: 500 }];
    const { fixes, track } = generateDrive({ corners: RECTANGLE, laps: 4, rateHz: 5, pitStops });
    const { outline } = learnCircuit(firstLoop(fixes));
    const strayM = outline.map((point) => nearestOnOutline(track.outline, point).awayM);
    expect(Math.max(...strayM)).toBeLessThan(8);
  });

  test("repeated and late fixes change nothing", () => {
    const { fixes } = generateDrive({ laps: 2, rateHz: 1 });
    const untidy = fixes.flatMap((fix, index) => [fix, fix, fixes[Math.max(0, index - 3)]]);
    expect(firstLoop(untidy)).toEqual(firstLoop(fixes));
  });

  test("the trail forgets its oldest crumbs", () => {
    const trail = createTrail(15);
    for (let step = 0; step < 20_000; step++) trail.add({ x: 8 * step, y: 0 });
    const visit = jest.fn();
    trail.forEachNear({ x: 80, y: 0 }, visit);
    expect(visit).not.toHaveBeenCalled();
    expect(trail.since(trail.back(4000)).map(({ index }) => index)).toEqual(
      Array.from({ length: 4001 }, (_, step) => 15_999 + step),
    );
  });

  sharedDataTest("learns real circuits to within 5% of their length", () => {
    for (const name of [
      "lignano-kart-racebox",
      "ridge-car-racecapture",
      "goodwood-car-trackaddict",
    ]) {
      const { lengthM } = learnCircuit(firstLoop(recordingFixes(name)));
      expect(lengthM / recordingJson(name, "track.json").lengthM).toBeCloseTo(1, 1);
    }
  });
});

describe("corner exits", () => {
  test("each corner gets one line, after its apex and in driving order", () => {
    const drive = generateDrive({ corners: RECTANGLE, laps: 2 });
    const lap = lapFixes(drive, 2);
    const gates = findCornerGates(lap);
    expect(gates).toHaveLength(4);
    expect(orderAlongOutline(drive.track.outline, drive.track.startLine, gates)).toEqual(gates);
    const slowestKph = Math.min(...lap.map(({ speedKph }) => speedKph));
    for (const gate of gates) {
      const index = lap.indexOf(fixNearest(lap, lineCentre(gate)));
      expect(lap[index].speedKph).toBeLessThan(1.5 * slowestKph);
      expect(lap[index + 10].speedKph).toBeGreaterThan(lap[index - 10].speedKph);
    }
  });

  test.each([
    ["kart", 1000],
    ["car", 4000],
    ["car", 21_000],
  ])("a phone at 1 Hz finds the same exits on another lap: %s, %i m", (vehicle, lengthM) => {
    const matches = [1, 2, 3, 4].flatMap((seed) => {
      const circuit = { seed, vehicle, lengthM, laps: 2 };
      const exact = findCornerGates(lapFixes(generateDrive({ ...circuit, rateHz: 5 }), 1));
      const phone = generateDrive({ ...circuit, rateHz: 1, receiver: "phone" });
      const noisy = findCornerGates(lapFixes(phone, 2)).map(lineCentre);
      return exact.map((gate) => noisy.some((other) => distanceM(lineCentre(gate), other) < 30));
    });
    expect(matches.length).toBeGreaterThan(10);
    expect(matches.filter(Boolean).length / matches.length).toBeGreaterThan(0.8);
  });

  sharedDataTest("real laps agree on their exits, also at one fix a second", () => {
    const toleranceM = {
      "orlando-kart-dovex": 12,
      "sskc-kart-mychron": 12,
      "rustavi-car-dragy": 30,
      "sonoma-car-racecapture": 30,
    };
    for (const [name, withinM] of Object.entries(toleranceM)) {
      const all = recordingFixes(name);
      const fixes = all.filter(
        (fix, index) => Math.floor(fix.tMs / 1000) > Math.floor(all[index - 1]?.tMs / 1000),
      );
      const laps = timeLaps(fixes, recordingJson(name, "track.json")).laps.filter(
        ({ valid }) => valid,
      );
      const exitsOf = (from, index) =>
        findCornerGates(lapFixes({ fixes: from, truth: { laps } }, index + 1)).map(lineCentre);
      const first = exitsOf(all, 0);
      const matches = laps.slice(1).flatMap((_, index) => {
        const later = exitsOf(fixes, index + 1);
        return first.map((exit) => later.some((other) => distanceM(exit, other) < withinM));
      });
      expect(first.length).toBeGreaterThan(5);
      expect(matches.filter(Boolean).length / matches.length).toBeGreaterThan(0.85);
    }
  });

  test("a lap with no corners, or next to no fixes, has no lines", () => {
    expect(findCornerGates(pathFixes(60, (s) => [30 * s, 0]))).toEqual([]);
    expect(findCornerGates(pathFixes(2, circling(50, 20)))).toEqual([]);
    expect(findCornerGates([])).toEqual([]);
  });
});
