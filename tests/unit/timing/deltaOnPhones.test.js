import { readFileSync } from "node:fs";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { createMotionFilter } from "../../../core/timing/signal/motionFilter.js";
import { planeAround } from "../../../core/utils/geo.js";
import {
  faultFixes,
  hasSharedData,
  recordingFixes,
  recordingJson,
  sharedPath,
} from "../../support/recordings.js";
import {
  bump,
  deltaErrors,
  framesOf,
  lapErrors,
  largest,
  ofType,
  rms,
  runTimer,
  shifted,
  VALID,
  verdicts,
} from "./support.js";

const options = { seed: 3, lengthM: 1500, laps: 6, rateHz: 1 };
const phone = generateDrive({ ...options, receiver: "phone" });
const poor = generateDrive({ ...options, receiver: "smoothing" });
const { track, truth } = phone;

const errorIn = (frames, lap, own = truth) =>
  rms(deltaErrors(framesOf(frames, own.laps[lap - 1]), own));

describe("measuring the receiver", () => {
  const noiseOf = (fixes) =>
    fixes.flatMap(createMotionFilter(planeAround(fixes[0])).add).at(-1).noise;

  test("finds how late its speed and heading are, and its scatter", () => {
    const lateBy = (lagMs) => generateDrive({ ...options, firstFixMs: -lagMs }).fixes;
    const [speeds, headings] = [lateBy(600), lateBy(250)];
    const noise = noiseOf(
      phone.fixes.map((fix, i) => ({
        ...fix,
        speedKph: speeds[i].speedKph,
        heading: headings[i].heading,
      })),
    );
    expect(Math.abs(noise.speedLagS - 0.6)).toBeLessThan(0.08);
    expect(Math.abs(noise.bearingLagS - 0.25)).toBeLessThan(0.08);
    expect(Math.abs(Math.sqrt(noise.scatter) - 0.8)).toBeLessThan(0.25);
  });

  test("tells a phone that runs wide from one with a burst of error or a heading 3° off", () => {
    const burst = shifted(phone.fixes, (tMs) => [12 * bump(tMs, truth.timeAt(6, 0.5), 5000), 0]);
    expect(
      noiseOf(burst.map((fix) => ({ ...fix, heading: (fix.heading + 3) % 360 }))).errorM,
    ).toBeLessThan(2.5);
    expect(noiseOf(poor.fixes).errorM).toBeGreaterThan(4);
  });

  test("leaves no part to the accuracy that it claims", () => {
    const [modest, boastful] = [8, 2].map((accuracyM) =>
      runTimer(
        phone.fixes.map((fix) => ({ ...fix, accuracyM })),
        { track },
        1000,
      ),
    );
    expect(lapErrors(boastful.laps, truth)).toEqual(lapErrors(modest.laps, truth));
    expect(boastful.frames).toEqual(modest.frames);
  });
});

test.each([
  ["a fair phone", phone, 110],
  ["a phone that runs wide", poor, 300],
])(
  "on %s the stated errors are near the real ones, and calls go the right way",
  (_, drive, mostMs) => {
    const { laps, frames, events } = runTimer(drive.fixes, { track }, 500);
    expect(verdicts(laps)).toEqual(VALID(6));
    const shown = truth.laps.slice(1).flatMap((lap) => framesOf(frames, lap));
    const [realMs, statedMs] = [
      deltaErrors(shown, truth),
      shown.map((frame) => frame.deltaErrorMs),
    ].map(rms);
    expect(realMs).toBeLessThan(mostMs);
    expect(Math.abs(Math.log2(statedMs / realMs))).toBeLessThan(1);
    expect(largest(lapErrors(laps, truth).map((ms, i) => ms / laps[i].errorMs))).toBeLessThan(3);

    const trueTotalMs = ({ tMs }) =>
      -deltaErrors([{ ...frames.findLast((frame) => frame.tMs < tMs), tMs, deltaMs: 0 }], truth)[0];
    const calls = ofType(events, "split");
    const isWrongWay = (call, i) =>
      !call.even &&
      call.gainMs * (trueTotalMs(call) - (call.index && trueTotalMs(calls[i - 1]))) < 0;
    expect(calls.length).toBeGreaterThan(15);
    expect(calls.filter(isWrongWay).length).toBeLessThanOrEqual(1);
  },
);

describe("the course heals", () => {
  test.each([1, 3])(
    "after a 70 m excursion of the fixes in lap %i, which blanks nothing",
    (lap) => {
      const off = (tMs) => 50 * bump(tMs, truth.timeAt(lap, 0.5), 6000);
      const { frames } = runTimer(
        shifted(phone.fixes, (tMs) => [off(tMs), off(tMs)]),
        { track },
        500,
      );
      expect(errorIn(frames, lap + 1)).toBeLessThan(400);
      expect(errorIn(frames, 6)).toBeLessThan(150);
    },
  );

  test.each([1, 3])("after the car itself runs 45 m wide in lap %i", (wide) => {
    const offsetM = (lap, share) => (lap === wide ? 45 * bump(share, 0.5, 0.08) : 0);
    const pace = (lap, share) => 1 - offsetM(lap, share) / 200;
    const drive = generateDrive({ ...options, receiver: "phone", offsetM, pace });
    expect(errorIn(runTimer(drive.fixes, { track }, 500).frames, 4, drive.truth)).toBeLessThan(150);
  });
});

test("a long stop beside the track is not taken for drift", () => {
  const pitStops = [{ afterLap: 3, stopMs: 600_000, laneOffsetM: 20 }];
  const drive = generateDrive({ ...options, receiver: "phone", pitStops });
  const { laps, frames } = runTimer(drive.fixes, { track }, 1000);
  expect(errorIn(frames, 5, drive.truth)).toBeLessThan(150);
  expect(largest(lapErrors(laps, drive.truth).slice(4))).toBeLessThan(150);
});

(hasSharedData ? describe : describe.skip)("on real phones' fixes (needs ../shared)", () => {
  test.each([
    ["eustache-car-phone", (name) => [recordingFixes(name), recordingJson(name, "track.json")]],
    [
      "early-excursion",
      (name) => [
        faultFixes(name),
        JSON.parse(readFileSync(sharedPath("faults", `${name}.json`), "utf8")),
      ],
    ],
  ])("%s has a delta all through its valid laps, with no leap", (name, load) => {
    const [fixes, own] = load(name);
    const { laps, frames } = runTimer(fixes, { track: own }, 1000);
    const deltas = laps
      .filter(({ valid }) => valid)
      .slice(1)
      .map((lap) => framesOf(frames, lap, 3000).map(({ deltaMs }) => deltaMs ?? NaN));
    const steps = deltas.flatMap((lap) => lap.slice(1).map((deltaMs, i) => deltaMs - lap[i]));
    expect(steps.filter(Number.isNaN).length / steps.length).toBeLessThan(0.01);
    expect(largest(steps.filter(Number.isFinite))).toBeLessThan(2000);
  });
});
