import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { during, inTurn } from "../../support/drives.js";
import { VALID, framesOf, kart, largest, layout, runTimer, verdicts } from "./support.js";

describe("validity", () => {
  // The short way round leaves out a spur on the back straight, and so a tenth of the lap.
  const ends = [
    [
      [200, 0],
      [200, 150],
    ],
    [
      [-200, 150],
      [-200, 0],
    ],
  ];
  const full = layout(
    ...ends[0],
    [30, 150, 15],
    [30, 220, 15],
    [-30, 220, 15],
    [-30, 150, 15],
    ...ends[1],
  );
  const short = layout(...ends.flat());

  /** Laps of the given layouts, joined at the start line. */
  const joined = (layouts) => {
    const fixes = [];
    let clockMs = 0;
    layouts.forEach((corners, i) => {
      const drive = generateDrive({
        corners,
        vehicle: "kart",
        laps: 1,
        rateHz: 5,
        driverSeed: i,
        variation: 0.3,
      });
      const { startMs, timeMs } = drive.truth.laps[0];
      const own = drive.fixes.filter(
        ({ tMs }) =>
          (i === 0 || tMs >= startMs) && (i === layouts.length - 1 || tMs < startMs + timeMs),
      );
      fixes.push(...own.map((fix) => ({ ...fix, tMs: Math.round(fix.tMs + clockMs) })));
      clockMs += timeMs;
    });
    return fixes;
  };
  const trackOf = (corners) => generateDrive({ corners, laps: 1, rateHz: 1 }).track;

  test.each([0, 1, 2])(
    "a lap that skips a tenth of the track is never best or reference (lap index %i)",
    (cut) => {
      const track = trackOf(full);
      expect(trackOf(short).lengthM / track.lengthM).toBeGreaterThan(0.9);
      const fixes = joined([0, 1, 2, 3].map((i) => (i === cut ? short : full)));
      const { laps, frames } = runTimer(fixes, { track });
      expect(verdicts(laps)).toEqual(VALID(4).fill("cut", cut, cut + 1));
      expect(frames.filter((frame) => frame.refStartMs === laps[cut].startMs)).toEqual([]);
      expect(frames.filter((frame) => frame.bestLapMs === laps[cut].timeMs)).toEqual([]);
      expect(
        largest(framesOf(frames, laps[3]).map((frame) => frame.deltaMs ?? Infinity)),
      ).toBeLessThan(500);
    },
  );

  const long = (corners) =>
    corners.map((corner) => ({ ...corner, x: corner.x * (Math.abs(corner.x) > 100 ? 5 : 1) }));

  test("a detour on the first lap does not make every later lap a cut", () => {
    const fixes = joined([full, short, short, short].map(long));
    const { laps, frames } = runTimer(fixes, { track: trackOf(long(short)) });
    expect(verdicts(laps)).toEqual(VALID(4));
    expect(framesOf(frames, laps[3], 5000).every((frame) => frame.deltaMs !== null)).toBe(true);
  });

  test("a small cut on a long circuit is caught by place, where the length hides it", () => {
    const { laps } = timeLaps(joined([full, short, full].map(long)), trackOf(long(full)));
    expect(verdicts(laps)).toEqual(["valid", "cut", "valid"]);
  });

  test.each([1, 5])("a cut that turns too sharply to follow is caught at %i Hz", (rateHz) => {
    const { track, fixes, truth } = generateDrive({ corners: long(full), rateHz });
    const [from, to] = [0.44, 0.56].map((share) => truth.timeAt(2, share));
    const day = inTurn(during(fixes, 0, from), during(fixes, to, Infinity));
    expect(verdicts(timeLaps(day, track).laps)).toEqual(["valid", "cut", "valid"]);
  });

  test("with no listed length, a first lap that was cut is struck out once two full laps agree", () => {
    const { laps, frames } = runTimer(joined([short, full, full, full]), {
      track: { ...trackOf(full), lengthM: 0 },
    });
    expect(verdicts(laps)).toEqual(["cut", ...VALID(3)]);
    expect(
      largest(framesOf(frames, laps[3]).map((frame) => frame.deltaMs ?? Infinity)),
    ).toBeLessThan(500);
  });

  test("a shorter layout than the listed one is accepted once two laps agree", () => {
    const { laps, frames } = runTimer(joined([short, short, short]), { track: trackOf(full) });
    expect(verdicts(laps)).toEqual(VALID(3));
    expect(framesOf(frames, laps[2]).every((frame) => frame.deltaMs !== null)).toBe(true);
  });

  test("a lap under half the track's length is invalid", () => {
    const { laps } = timeLaps(joined([long(short), short, long(short)]), trackOf(long(short)));
    expect(verdicts(laps)).toEqual(["valid", "tooShort", "valid"]);
  });

  test.each([0.3, 0.8, 1.2, 2.2])(
    "a listed length of %d laps condemns none that agree",
    (share) => {
      const { track, fixes } = generateDrive(kart);
      const { laps } = timeLaps(fixes, { ...track, lengthM: share * track.lengthM });
      expect(verdicts(laps)).toEqual(VALID(3));
    },
  );

  test.each([0, 2])("a lap over three times the best is invalid (lap index %i)", (slow) => {
    const lapTimesMs = [45_000, 45_000, 45_000, 130_000].fill(140_000, slow, slow + 1);
    const { track, fixes } = generateDrive({ ...kart, laps: 4, lapTimesMs, runUpM: 300 });
    const { laps } = timeLaps(fixes, track);
    expect(laps.map((lap) => lap.valid)).toEqual(
      [true, true, true, true].fill(false, slow, slow + 1),
    );
    expect(laps[slow].invalidReason).toBe("tooSlow");
  });
});
