import { differencePhrase, lapPhrase } from "../../../core/cockpit/phrases.js";
import { createRoadAhead } from "../../../core/cockpit/roadAhead.js";
import { createSpeechPlanner } from "../../../core/cockpit/speechPlanner.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { formatLapTime } from "../../../core/utils/format.js";
import { lineCentre } from "../../../core/utils/geo.js";
import { callsDuring, driveCockpit, driveWithBrakes } from "../../support/cockpitDrive.js";
import { sharedDataTest } from "../../support/sharedDataTest.js";

test.each([
  [{ differenceMs: -210 }, "minus two tenths"],
  [{ differenceMs: 60 }, "plus one tenth"],
  [{ differenceMs: 249 }, "plus three tenths"],
  [{ differenceMs: 249, decimals: 1 }, "plus two tenths"],
  [{ differenceMs: 960 }, "plus 1.0"],
  [{ differenceMs: -12_340 }, "minus 12.3"],
])("%j is spoken as %s", (difference, phrase) => {
  expect(differencePhrase(difference)).toBe(phrase);
});

test.each([
  [{ timeMs: 55_596 }, "55.6"],
  [{ timeMs: 59_996 }, "1, oh 0.0"],
  [{ timeMs: 83_470, best: "session" }, "best lap, 1, 23.4"],
  [{ timeMs: 31_270, best: "session", context: "run", decimals: 1 }, "best run, 31.3"],
])("%j is spoken as %s", (lap, phrase) => {
  expect(lapPhrase(lap)).toBe(phrase);
});

test("a spoken lap time is always the start of the one on the screen", () => {
  for (let timeMs = 55_500; timeMs < 55_700; timeMs++) {
    expect(formatLapTime(timeMs, 2).slice(0, -1)).toBe(lapPhrase({ timeMs }));
  }
});

describe("the planner, on a 60 s lap with braking from 20 to 24 s", () => {
  const tMs = Array.from({ length: 301 }, (_, i) => 200 * i);
  const speedAt = (ms) =>
    ms < 20_000 ? 200 : ms < 24_000 ? 200 - (ms - 20_000) / 40 : Math.min(200, ms / 100 - 140);
  const trace = { tMs, speedKph: tMs.map(speedAt) };
  const corner = (planner) => planner.offer({ tone: "falling", text: "plus two tenths" });
  const message = (untilMs) => (planner) =>
    planner.queue({ tone: "level", text: "box this lap", id: 7 }, untilMs);

  /** `script` says what is asked of the planner, by time into the lap. */
  const heard = (script) => {
    const road = createRoadAhead();
    const planner = createSpeechPlanner(road);
    return tMs.flatMap((ms) => {
      road.follow(ms, { refElapsedMs: ms, deltaMs: 0, speedKph: speedAt(ms) }, trace);
      script[ms]?.(planner);
      return planner.next(ms) ?? [];
    });
  };
  const words = (script) => heard(script).map(({ tone, text }) => text ?? tone);

  test.each([
    [10_000, "plus two tenths"],
    [19_000, "falling"],
    [22_000, "falling"],
    [26_000, "plus two tenths"],
    [56_000, "falling"],
  ])("a corner at %d ms gives %s", (atMs, expected) => {
    expect(words({ [atMs]: corner })).toEqual([expected]);
  });

  test("words are 5 s apart, and no tone cuts them off", () => {
    expect(words({ 0: corner, 600: corner, 4800: corner, 5200: corner })).toEqual([
      "plus two tenths",
      "falling",
      "plus two tenths",
    ]);
  });

  test("a queued message waits for the straight, unless it has run out by then", () => {
    const [call, ...others] = heard({ 19_000: message(40_000) });
    expect([call.id, others]).toEqual([7, []]);
    expect(call.tMs).toBeGreaterThan(24_000);
    expect(call.tMs).toBeLessThan(26_000);
    expect(heard({ 19_000: message(23_000) })).toEqual([]);
  });

  test("alarms cut in under braking, one after the other", () => {
    const alarms = (planner) =>
      ["oil", "water"].forEach((text) => planner.interrupt({ tone: "alarm", text }));
    const [oil, water] = heard({ 21_000: alarms });
    expect([oil.tMs, oil.text, water.text]).toEqual([21_000, "oil", "water"]);
    expect(water.tMs).toBeGreaterThanOrEqual(oil.tMs + oil.durationMs);
  });
});

describe("on a generated circuit", () => {
  const drive = generateDrive({ seed: 11, lengthM: 3000, laps: 3, rateHz: 5, variation: 2 });
  const parked = drive.fixes.at(-1);
  for (let ms = 200; ms < 4000; ms += 200)
    drive.fixes.push({ ...parked, tMs: parked.tMs + ms, speedKph: 0 });
  const usual = driveCockpit(drive);
  const isCorner = ({ text }) => /^(plus|minus)/.test(text);

  test("every lap time and some corners are spoken, never under braking, 5 s apart", () => {
    const { spoken } = usual;
    const braking = drive.fixes.filter((fix, i) => drive.fixes[i - 1]?.speedKph - fix.speedKph > 2);
    expect(spoken.filter((call) => !isCorner(call))).toHaveLength(3);
    expect(spoken.filter(isCorner).length).toBeGreaterThan(2);
    expect(
      callsDuring(
        spoken,
        braking.map(({ tMs }) => tMs),
      ),
    ).toEqual([]);
    spoken
      .slice(1)
      .forEach(({ tMs }, i) => expect(tMs - spoken[i].tMs).toBeGreaterThanOrEqual(5000));
  });

  test("a difference that is not worth saying keeps its tone", () => {
    const { calls, spoken } = driveCockpit(drive, { leastSpokenMs: 60_000 });
    expect(spoken.filter(isCorner)).toEqual([]);
    expect(calls.length).toBeGreaterThanOrEqual(usual.calls.length);
  });

  test("with lap times only, a corner makes no sound", () => {
    const { calls, spoken } = driveCockpit(drive, { voiceCalls: "laps" });
    expect(spoken.map(isCorner)).toEqual([false, false, false]);
    expect(calls.length).toBeLessThanOrEqual(2 * spoken.length);
  });

  test("practice speaks only its corner, with the minimum speed against the reference", () => {
    const slower = generateDrive({
      seed: 11,
      lengthM: 3000,
      laps: 2,
      rateHz: 5,
      variation: 0,
      pace: (lap) => (lap === 2 ? 0.9 : 1),
    });
    const { track } = usual;
    const practiceAt = lineCentre(track.sectorLines[1]);
    const { calls, spoken, flashes } = driveCockpit(
      { ...slower, track },
      { practiceAt, units: "imperial" },
    );
    const [{ name, tMs, slowest }] = flashes.filter(({ isPractised }) => isPractised);
    const before = flashes.find(({ name }) => name === "Corner 1");
    const lastKph = slower.fixes
      .filter((fix) => fix.tMs > before.tMs + 3000 && fix.tMs <= tMs)
      .map(({ speedKph }) => speedKph);
    expect(name).toBe("Corner 2");
    expect(Math.abs(slowest.speed - Math.min(...lastKph) / 1.609)).toBeLessThan(1.5);
    expect(Math.abs(slowest.gain + slowest.speed / 9)).toBeLessThan(1.5);
    expect(spoken.map(({ text }) => text)).toEqual([
      expect.stringMatching(new RegExp(`^plus .+, ${slowest.speed}, ${-slowest.gain} slower$`)),
    ]);
    expect(calls.every((call) => call.tMs >= tMs && call.tMs <= spoken[0].tMs)).toBe(true);
  });
});

sharedDataTest("at most 5% of calls overlap real brake pressure", () => {
  const { spoken, overlapping } = driveWithBrakes("ridge-car-racecapture");
  expect(spoken.length).toBeGreaterThan(100);
  expect(overlapping.length / spoken.length).toBeLessThanOrEqual(0.05);
});
