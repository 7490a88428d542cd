import { timeLaps } from "../../../core/timing/lapTimer.js";
import { recordingFixes, recordingJson } from "../../support/recordings.js";
import { sharedDataTest } from "../../support/sharedDataTest.js";
import { largest, runTimer, verdicts } from "./support.js";

const lapsOf = (name) => timeLaps(recordingFixes(name), recordingJson(name, "track.json")).laps;

for (const name of ["orlando-kart-dovex", "sskc-kart-mychron", "goodwood-car-trackaddict"]) {
  sharedDataTest(`every lap of ${name} is within 0.05 s of its logger`, () => {
    const [laps, { lapTimesMs }] = [lapsOf(name), recordingJson(name, "expected.json")];
    expect(laps).toHaveLength(lapTimesMs.length);
    expect(largest(laps.map((lap, i) => lap.timeMs - lapTimesMs[i]))).toBeLessThan(50);
  });
}

sharedDataTest("at 10 Hz and more, 95% of last predictions are within 0.05 s of the lap", () => {
  const names = [
    "orlando-kart-nmea-raw",
    "lignano-kart-racebox",
    "sskc-kart-mychron",
    "sonoma-car-racecapture",
  ];
  const misses = names.flatMap((name) => {
    const { laps, frames } = runTimer(
      recordingFixes(name),
      { track: recordingJson(name, "track.json") },
      100,
    );
    const lastFrame = (lap) => frames.findLast(({ tMs }) => tMs < lap.startMs + lap.timeMs);
    const predicted = laps.slice(1).filter((lap) => lap.valid);
    return predicted.map((lap) => Math.abs(lastFrame(lap).predictedMs - lap.timeMs));
  });
  expect(misses.length).toBeGreaterThan(30);
  expect(misses.filter((ms) => ms <= 50).length / misses.length).toBeGreaterThanOrEqual(0.95);
});

sharedDataTest("two pit stops beyond the gate's end give two in-laps and two out-laps", () => {
  const stint = (count) => Array(count).fill("valid");
  const expected = [...stint(4), "in", "out", ...stint(3), "in", "out", ...stint(3)];
  expect(verdicts(lapsOf("lignano-kart-racebox"))).toEqual(expected);
});

sharedDataTest("crossings that drift 26 m sideways over 86 minutes lose no lap", () => {
  const { linearCrossingLapTimesMs } = recordingJson("ridge-car-racecapture", "expected.json");
  const valid = lapsOf("ridge-car-racecapture").filter((lap) => lap.valid);
  expect(valid).toHaveLength(linearCrossingLapTimesMs.length);
  expect(largest(valid.map((lap, i) => lap.timeMs - linearCrossingLapTimesMs[i]))).toBeLessThan(50);
});

sharedDataTest("a very bad fix gives no false best lap", () => {
  // The logger's own quickest lap was 107.1 s, and its fixes wander by a second or two of travel.
  const laps = lapsOf("spreewaldring-car-trackaddict");
  expect(laps.length).toBeGreaterThan(0);
  expect(laps.filter((lap) => lap.valid && lap.timeMs < 105_000)).toEqual([]);
});
