import { RECEIVERS } from "../../../core/timing/generated/receiver.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { VALID, bump, framesOf, layout, runTimer, shifted, verdicts, without } from "./support.js";

// The start straight runs east. Two more stretches cross its line, 60 m north and, eastwards, 120 m.
const SNAKE = layout(
  [300, 0],
  [300, 60],
  [-200, 60],
  [-200, 120],
  [300, 120],
  [300, 260],
  [-300, 260],
  [-300, 0],
);

describe.each([
  ["external", 5],
  ["phone", 1],
])("a fault of the %s receiver", (receiver, rateHz) => {
  const lapTimesMs = [95_400, 95_600, 95_000, 95_300, 95_500];
  const drive = generateDrive({ corners: SNAKE, laps: 5, lapTimesMs, receiver, rateHz });
  const { fixes, truth } = drive;
  // As a logger's file gives it.
  const track = { ...drive.track, lengthM: null, headingDeg: null };
  const verdictsOf = (faulty) => verdicts(timeLaps(faulty, track).laps);
  const excursion = (afterLap, east, north) =>
    shifted(fixes, (tMs) => {
      const share = bump(tMs, truth.timeAt(afterLap + 1, 0), 8000);
      return [east * share, north * share];
    });

  test.each([1, 3])("an excursion 70 m beside the line after lap %i spoils no lap", (lap) => {
    expect(verdictsOf(excursion(lap, 0, -70))).toEqual(VALID(5));
  });

  test.each([1, 3])("one that hides the line after lap %i merges no laps", (lap) => {
    expect(verdictsOf(excursion(lap, 0, -400))).toEqual(VALID(5).fill("gap", lap - 1, lap + 1));
  });

  test("one that ends a lap early gives no false best", () => {
    const valid = timeLaps(excursion(4, 50, 0), track).laps.filter((lap) => lap.valid);
    expect(valid.length).toBeGreaterThanOrEqual(4);
    expect(Math.min(...valid.map(({ timeMs }) => timeMs))).toBeGreaterThan(94_500);
  });

  test("a gap over the line after the first lap is not joined to another stretch", () => {
    const atMs = truth.timeAt(2, 0);
    expect(verdictsOf(without(fixes, atMs - 4500, atMs + 4500))).toEqual([
      "gap",
      "gap",
      ...VALID(3),
    ]);
  });

  test("a lap with a 25 s gap in it is valid and may be the best, but is not the reference", () => {
    const fromMs = truth.timeAt(3, 0.3);
    const { laps, frames } = runTimer(without(fixes, fromMs, fromMs + 25_000), { track }, 5000);
    expect(verdicts(laps)).toEqual(VALID(5));
    expect(framesOf(frames, laps[3])[2]).toMatchObject({
      bestLapMs: laps[2].timeMs,
      refStartMs: laps[0].startMs,
    });
  });

  test.each([0, 0.5])("a speed of 0 while the car moves, at %d of a lap, is no stop", (share) => {
    const isLost = ({ tMs }) => Math.abs(tMs - truth.timeAt(3, share)) < 13_000;
    const zeroed = fixes.map((fix) => (isLost(fix) ? { ...fix, speedKph: 0, heading: 0 } : fix));
    expect(verdictsOf(zeroed)).toEqual(VALID(5));
  });
});

test("a phone that strays as far as a kart track's stretches lie apart counts only the line's", () => {
  const turns = [
    [120, 0],
    [120, 130],
    [60, 130],
    [60, 90],
    [-60, 90],
    [-60, 55],
    [40, 55],
    [40, 27],
    [-60, 27],
    [-60, 0],
  ];
  const corners = layout(...turns.map((turn) => [...turn, 12]));
  const receiver = { ...RECEIVERS.smoothing, smoothingS: 2 };
  for (const seed of [4, 5, 6]) {
    const { track, fixes } = generateDrive({
      seed,
      corners,
      vehicle: "kart",
      laps: 8,
      rateHz: 1,
      receiver,
    });
    expect(verdicts(timeLaps(fixes, { ...track, headingDeg: null }).laps)).toEqual(VALID(8));
  }
});
