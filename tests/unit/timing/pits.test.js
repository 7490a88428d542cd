import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import {
  VALID,
  deltaErrors,
  framesOf,
  kart,
  largest,
  ofType,
  runTimer,
  verdicts,
} from "./support.js";

describe("the pits", () => {
  const stops = [
    ["crosses the line, box after it", { laneOffsetM: 10, boxM: 25 }],
    ["crosses the line, box before it", { laneOffsetM: 10, boxM: -25 }],
    ["is close beside the racing line", { laneOffsetM: 4, boxM: 25 }],
    ["passes just beyond the gate", { laneOffsetM: 20, boxM: 25 }],
    ["misses the line by far", { laneOffsetM: 40, laneM: 260, boxM: -25 }],
  ];

  describe.each([
    ["external", 10, 9],
    ["phone", 1, 15],
  ])("with the %s receiver", (receiver, rateHz, nearestLaneM) => {
    const through = { laneOffsetM: nearestLaneM, laneM: 260, stopMs: 0 };
    test.each([...stops, ["is driven through with no stop", through]])(
      "a lane that %s keeps the count, and tags both laps",
      (_, stop) => {
        for (const afterLap of [1, 3]) {
          const pitStops = [{ afterLap, stopMs: 40_000, ...stop }];
          const { track, fixes } = generateDrive({ seed: 3, laps: 5, receiver, rateHz, pitStops });
          const expected = VALID(5);
          expected.splice(afterLap - 1, 2, "in", "out");
          expect(verdicts(timeLaps(fixes, track).laps)).toEqual(expected);
        }
      },
    );
  });

  test("the stint clock stops in the pits and starts afresh, and the delta is blank there", () => {
    const pitStops = [{ afterLap: 2, stopMs: 60_000 }];
    const { track, fixes, truth } = generateDrive({ laps: 4, rateHz: 5, pitStops });
    const { frames } = runTimer(fixes, { track });
    const at = (tMs) => frames.find((frame) => frame.tMs >= tMs);
    const [inMs, lastMs] = [truth.timeAt(3, 0), truth.timeAt(4, 0.5)];
    expect(at(inMs - 20_000).inPit).toBe(false);
    expect(Math.abs(at(inMs - 20_000).stintMs - (inMs - 20_000))).toBeLessThan(3000);
    expect(at(inMs + 40_000)).toMatchObject({ inPit: true, stintMs: null, deltaMs: null });
    expect(at(lastMs).inPit).toBe(false);
    expect(Math.abs(at(lastMs).stintMs - (lastMs - inMs - 70_000))).toBeLessThan(8000);
    expect(largest(deltaErrors(framesOf(frames, truth.laps[3]), truth))).toBeLessThan(60);
  });

  test("an in-lap that was the quickest gives up being best and reference once the car stops", () => {
    const pitStops = [{ afterLap: 2, stopMs: 40_000, laneOffsetM: 3, laneM: 90 }];
    const pace = (lap) => (lap === 2 ? 1 : 0.88);
    const { track, fixes } = generateDrive({ laps: 4, rateHz: 5, pitStops, pace });
    const { laps, frames, events } = runTimer(fixes, { track });
    expect(ofType(events, "lap").find(({ lap }) => lap.number === 2).lap.valid).toBe(true);
    expect(laps[1].timeMs).toBeLessThan(laps[0].timeMs);
    expect(verdicts(laps)).toEqual(["valid", "in", "out", "valid"]);
    expect(framesOf(frames, laps[3])[0]).toMatchObject({
      bestLapMs: laps[0].timeMs,
      refStartMs: laps[0].startMs,
    });
  });

  test("a spin is a slow lap and no pit stop", () => {
    const pace = (lap, share) => (lap === 2 && Math.abs(share - 0.5) < 0.002 ? 0.03 : 1);
    const { track, fixes, truth } = generateDrive({ ...kart, pace });
    const { laps, frames } = runTimer(fixes, { track });
    expect(laps[1].timeMs - laps[0].timeMs).toBeGreaterThan(5000);
    expect(verdicts(laps)).toEqual(VALID(3));
    expect(largest(deltaErrors(framesOf(frames, truth.laps[1]), truth))).toBeLessThan(1500);
  });
});
