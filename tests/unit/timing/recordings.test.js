import { timeLaps } from "../../../core/timing/lapTimer.js";
import { distanceM, lineCentre } from "../../../core/utils/geo.js";
import { faultFixes, recordingFixes, recordingJson } from "../../support/recordings.js";
import { sharedDataTest } from "../../support/sharedDataTest.js";
import { VALID, framesOf, largest, runTimer, verdicts } from "./support.js";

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

sharedDataTest("a very bad fix keeps valid laps, and gives no false best", () => {
  // The logger's own quickest lap was 107.1 s, and its fixes wander by a second or two of travel.
  const laps = lapsOf("spreewaldring-car-trackaddict");
  expect(laps.filter((lap) => lap.valid).length).toBeGreaterThanOrEqual(3);
  expect(laps.filter((lap) => lap.valid && lap.timeMs < 106_000)).toEqual([]);
});

const bothWays = (name) =>
  [recordingJson(name, "track.json"), null].map((track) =>
    runTimer(recordingFixes(name), { track }, 5000),
  );

sharedDataTest("a phone that runs 50 m wide keeps its laps, and has no false best", () => {
  for (const { laps } of bothWays("eustache-car-phone")) {
    const times = laps.filter(({ valid }) => valid).map(({ timeMs }) => timeMs);
    expect(times.length).toBeGreaterThanOrEqual(14);
    expect(Math.abs(Math.min(...times) - 66_879)).toBeLessThan(400);
  }
});

sharedDataTest("a seven-hour track day on a phone has only valid laps and pit laps", () => {
  for (const { laps } of bothWays("grange-car-phone")) {
    expect(new Set(laps.map((lap) => lap.invalidReason))).toEqual(new Set([null, "pit"]));
  }
});

sharedDataTest("a real race has its formation lap, its standing start and six flying laps", () => {
  expect(verdicts(lapsOf("slovakia-moto-race"))).toEqual(["formation", "standing", ...VALID(6)]);
});

sharedDataTest("a lap from the pit exit is an out-lap, and the next lap has a delta", () => {
  const [given, learned] = bothWays("ridge-car-trackaddict");
  for (const { laps, frames } of [given, learned]) {
    expect(verdicts(laps)).toEqual(["out", ...VALID(9)]);
    const next = framesOf(frames, laps[1]);
    expect(next.filter(({ deltaMs }) => deltaMs !== null).length / next.length).toBeGreaterThan(
      0.8,
    );
  }
  const [real, unofficial] = [given, learned].map(({ track }) => lineCentre(track.startLine));
  expect(distanceM(real, unofficial)).toBeLessThan(250);
});

for (const name of ["shelsley-hillclimb", "spielberg-autocross"]) {
  sharedDataTest(`every run of ${name} is timed`, () => {
    const [laps, times] = [
      lapsOf(name),
      recordingJson(name, "expected.json").linearCrossingLapTimesMs,
    ];
    expect(verdicts(laps)).toEqual(VALID(times.length));
    expect(largest(laps.map((lap, i) => lap.timeMs - times[i]))).toBeLessThan(50);
  });
}

for (const [name, ways] of [
  ["paddock-loop", "00000"],
  ["five-late-stamps", "00000"],
  ["second-stint-reversed", "0000011111"],
  ["early-excursion", "00000000000"],
]) {
  sharedDataTest(`${name}.csv gives all of its laps, and no others`, () => {
    const { laps } = timeLaps(faultFixes(name), null);
    expect(laps.map((lap) => lap.invalidReason ?? Number(lap.reversed)).join("")).toBe(ways);
  });
}

sharedDataTest("the first lap after a loop of the paddock holds none of the slow way out", () => {
  const [first] = timeLaps(faultFixes("paddock-loop"), null).laps;
  expect(Math.abs(first.timeMs - 58_790)).toBeLessThan(200);
});
