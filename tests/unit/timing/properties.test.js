import fc from "fast-check";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { createLapTimer, timeLaps } from "../../../core/timing/lapTimer.js";
import { deltaErrors, framesOf, lapErrors, largest, rms, runTimer, verdicts } from "./support.js";

const RUNS = Number(process.env.PROPERTY_RUNS ?? 25);
const check = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 2024, numRuns: RUNS, endOnFailure: true });

const between = (min, max) => fc.integer({ min, max });
const places = fc.record({
  lat: between(-780, 780).map((tenths) => tenths / 10 + 0.01),
  lon: fc.oneof(
    fc.constantFrom(180, -179.999, 0),
    between(-1799, 1799).map((tenths) => tenths / 10),
  ),
});
const circuits = fc.oneof(
  fc.record({ vehicle: fc.constant("kart"), lengthM: between(500, 1400) }),
  fc.record({ vehicle: fc.constantFrom("car", "bike"), lengthM: between(1500, 4000) }),
);
const drives = (rates) =>
  fc
    .tuple(
      circuits,
      fc.record({
        seed: between(1, 1e6),
        place: places,
        rateHz: fc.constantFrom(...rates),
        firstFixMs: between(0, 999),
      }),
    )
    .map(([circuit, rest]) => ({ ...circuit, ...rest }));

describe("on any generated circuit, anywhere on Earth", () => {
  test("clean fixes give every lap to 0.05 s, and the delta to 0.04 s RMS", () => {
    check(drives([1, 5, 10]), (options) => {
      const { track, fixes, truth } = generateDrive(options);
      const { laps, frames } = runTimer(fixes, { track }, 500);
      expect(verdicts(laps)).toEqual(["valid", "valid", "valid"]);
      expect(largest(lapErrors(laps, truth))).toBeLessThan(50);
      const shown = truth.laps.slice(1).flatMap((lap) => framesOf(frames, lap));
      expect(rms(deltaErrors(shown, truth))).toBeLessThan(40);
    });
  });

  test("a phone, with or without heading, gives every lap and a delta that is never blank", () => {
    check(drives([1]), fc.boolean(), (options, hasHeading) => {
      const { track, fixes, truth } = generateDrive({ ...options, laps: 6, receiver: "phone" });
      const input = hasHeading ? fixes : fixes.map((fix) => ({ ...fix, heading: null }));
      const { laps, frames } = runTimer(input, { track }, 500);
      expect(verdicts(laps)).toEqual(Array(6).fill("valid"));
      expect(largest(lapErrors(laps, truth))).toBeLessThan(600);
      const shown = truth.laps.slice(1).flatMap((lap) => framesOf(frames, lap));
      expect(rms(deltaErrors(shown, truth))).toBeLessThan(200);
    });
  });

  test("moving the drive in place and time changes no lap", () => {
    check(drives([1]), places, between(0, 2e12), (options, place, laterMs) => {
      const [here, there] = [generateDrive(options), generateDrive({ ...options, place })];
      const moved = there.fixes.map((fix) => ({ ...fix, tMs: fix.tMs + laterMs }));
      const [before, after] = [timeLaps(here.fixes, here.track), timeLaps(moved, there.track)];
      expect(verdicts(after.laps)).toEqual(verdicts(before.laps));
      expect(largest(lapErrors(after.laps, before))).toBeLessThanOrEqual(1);
    });
  });

  test("whatever is done to the fixes, laps stay in order and frames stay numbers", () => {
    const damage = fc.record({
      at: between(0, 999),
      length: between(1, 60),
      kind: fc.constantFrom("drop", "freeze", "jump", "teleport", "reverse", "stall"),
    });
    check(
      drives([1, 5]),
      fc.array(damage, { maxLength: 8 }),
      fc.boolean(),
      (options, damages, hasTrack) => {
        const { track, fixes } = generateDrive({ ...options, laps: 4, receiver: "phone" });
        for (const { at, length, kind } of damages) {
          const from = Math.floor((at / 1000) * fixes.length);
          const part = fixes.slice(from, from + length);
          const changed = part.map((fix, i) => {
            const place = ({ lat, lon }) => ({ ...fix, lat, lon });
            if (kind === "freeze") return place(part[0]);
            if (kind === "reverse") return place(part.at(-1 - i));
            if (kind === "stall") return { ...fix, tMs: part[0].tMs + i };
            return { ...fix, lat: kind === "jump" ? fix.lat + 0.0004 : -fix.lat };
          });
          fixes.splice(from, length, ...(kind === "drop" ? [] : changed));
        }
        const timer = createLapTimer({ track: hasTrack ? track : null });
        const laps = [];
        const numbers = [];
        for (const fix of fixes) {
          for (const { type, lap, ...rest } of timer.addFix(fix)) {
            if (type === "lap") laps[lap.number - 1] = lap;
            if (type === "split") numbers.push(rest.gainMs, rest.totalMs, rest.tMs);
          }
          numbers.push(
            ...Object.values(timer.frameAt(fix.tMs + 100)).filter(
              (value) => typeof value === "number",
            ),
          );
        }
        expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
        laps.forEach((lap, i) => {
          expect(lap.timeMs).toBeGreaterThan(0);
          expect(lap.sectorMs.filter((ms) => ms !== null && !(ms > 0))).toEqual([]);
          if (i > 0)
            expect(lap.startMs).toBeGreaterThanOrEqual(laps[i - 1].startMs + laps[i - 1].timeMs);
        });
      },
    );
  });
});
