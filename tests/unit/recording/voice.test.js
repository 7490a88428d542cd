import { t } from "../../../core/text/i18n.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { createAnnouncer } from "../../../src/services/recording/announcer.js";
import { splitFlash } from "../../../src/services/recording/flashes.js";
import { differencePhrase, lapPhrase } from "../../../src/services/recording/phrases.js";
import { openRig, withFakeClock } from "./support/rig.js";

withFakeClock();

test.each([
  [{ differenceMs: -210 }, "minus two tenths"],
  [{ differenceMs: 60 }, "plus one tenth"],
  [{ differenceMs: 960 }, "plus 1.0"],
  [{ differenceMs: -12_340 }, "minus 12.3"],
  [{ differenceMs: 80, even: true }, "even"],
])("%j is spoken as %s", (difference, phrase) => {
  expect(differencePhrase(t, difference)).toBe(phrase);
});

test.each([
  [{ timeMs: 55_604 }, "55.6"],
  [{ timeMs: 59_960 }, "59.9"],
  [{ timeMs: 65_020 }, "1, oh 5.0"],
  [{ timeMs: 83_470, isBest: true }, "best lap, 1, 23.4"],
])("%j is spoken as %s", (lap, phrase) => {
  expect(lapPhrase(t, lap)).toBe(phrase);
});

describe("the announcer", () => {
  const split = (differenceMs, even = false) => ({ kind: "split", differenceMs, even });
  const lap = { kind: "lap", timeMs: 50_000, differenceMs: 300, valid: true };
  /** `steps` are `[when, flash, ageMs]`. */
  const callsFor = (steps) => {
    const calls = [];
    let now = 0;
    const announce = createAnnouncer({ t, say: (call) => calls.push(call), wallClock: () => now });
    for (const [when, flash, ageMs = 0] of steps) {
      now = when;
      announce(flash, ageMs);
    }
    return calls.map(({ tone, text }) => `${tone}: ${text}`);
  };

  test("leads with a tone that rises for a gain and falls for a loss", () => {
    const calls = callsFor([
      [0, split(-200)],
      [5000, split(300)],
      [10_000, split(20, true)],
    ]);
    expect(calls).toEqual([
      "rising: minus two tenths",
      "falling: plus three tenths",
      "level: even",
    ]);
  });

  test("speaks a split at most once in 5 s", () => {
    const calls = callsFor([
      [0, split(100)],
      [4999, split(200)],
      [5000, split(300)],
    ]);
    expect(calls).toEqual(["falling: plus one tenth", "falling: plus three tenths"]);
  });

  test("drops a late call, which then holds no other back", () => {
    expect(
      callsFor([
        [0, split(100), 2600],
        [1000, split(200)],
      ]),
    ).toEqual(["falling: plus two tenths"]);
  });

  test("speaks a lap time right after a split, and lets no split cut it off", () => {
    const calls = callsFor([
      [0, split(100)],
      [2000, lap],
      [6000, split(200)],
    ]);
    expect(calls).toEqual(["falling: plus one tenth", "falling: 50.0"]);
  });

  test("is silent about a lap that does not count", () => {
    expect(callsFor([[0, { ...lap, valid: false }]])).toEqual([]);
  });
});

test("the mode picks the corner's figure or the lap's", () => {
  const event = { index: 2, tMs: 0, gainMs: 30, totalMs: -400, even: true };
  expect(splitFlash(event, "corner")).toMatchObject({ number: 3, differenceMs: 30, even: true });
  expect(splitFlash(event, "total")).toMatchObject({ differenceMs: -400, even: false });
});

describe("on track", () => {
  const circuit = { seed: 3, lengthM: 700, vehicle: "kart", rateHz: 5, sectors: 3, variation: 0 };
  const { track, fixes } = generateDrive({ ...circuit, laps: 2, lapTimesMs: [45_050, 44_450] });
  const driveWith = async (options, driving) => {
    const rig = await openRig();
    await rig.start(track, options);
    await rig.drive(fixes, driving);
    return rig;
  };
  const SPOKEN = ["45.0", "minus two tenths", "minus two tenths", "best lap, 44.4"];

  test("splits and laps are flashed and spoken", async () => {
    const rig = await driveWith({ voice: true });
    expect(rig.calls.map(({ text }) => text)).toEqual(SPOKEN);
    expect(rig.flashes("split")).toHaveLength(2);
    expect(rig.flashes("lap")).toHaveLength(2);
  });

  test("the voice needs no timers, so it goes on in the background", async () => {
    const rig = await driveWith({ voice: true }, { timers: false });
    expect(rig.calls.map(({ text }) => text)).toEqual(SPOKEN);
  });

  test("log-only flashes and speaks nothing, and still counts laps", async () => {
    const rig = await driveWith({ voice: true, logOnly: true });
    expect([...rig.calls, ...rig.flashes("split"), ...rig.flashes("lap")]).toEqual([]);
    expect(rig.display().lapCount).toBe(2);
  });
});
