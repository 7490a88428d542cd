import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { createLapMatcher } from "../../../core/timing/matchLap.js";
import { lapWithFixes, rms, shifted } from "./support.js";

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

  test("so does the same place on two runs from point to point", () => {
    const [first, second] = [1, 2].map((lap) => {
      const [startMs, endMs] = [0.1, 0.7].map((share) => drive.truth.timeAt(lap, share));
      const fixes = drive.fixes.filter(({ tMs }) => tMs > startMs - 2000 && tMs < endMs + 2000);
      return { fixes, startMs, timeMs: endMs - startMs };
    });
    const { lengthM, distanceOn } = createLapMatcher(first);
    const [onFirst, onSecond] = [distanceOn(first), distanceOn(second)];
    expect(Math.abs(lengthM / drive.track.lengthM - 0.6)).toBeLessThan(0.01);
    const apart = [0.11, 0.25, 0.4, 0.55, 0.69].map(
      (share) => onSecond(drive.truth.timeAt(2, share)) - onFirst(drive.truth.timeAt(1, share)),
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
