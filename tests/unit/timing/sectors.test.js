import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { kart, lapWithFixes, largest, ofType, runTimer, without } from "./support.js";

describe("sectors", () => {
  const drive = generateDrive({ ...kart, sectors: 4 });
  const trueSectors = (lap) =>
    [1, 2, 3, 4].map((i) => drive.truth.timeAt(lap, i / 4) - drive.truth.timeAt(lap, (i - 1) / 4));
  const expectSectors = (lap, blanks = []) =>
    trueSectors(lap.number).forEach((trueMs, i) => {
      if (blanks.includes(i)) expect(lap.sectorMs[i]).toBeNull();
      else expect(Math.abs(lap.sectorMs[i] - trueMs)).toBeLessThan(60);
    });

  test("they add up to the lap, in whatever order their lines are listed", () => {
    const sectorLines = [2, 0, 1].map((i) => drive.track.sectorLines[i]);
    const { laps } = timeLaps(drive.fixes, { ...drive.track, sectorLines });
    expect(laps).toHaveLength(3);
    for (const lap of laps) {
      expectSectors(lap);
      expect(lap.sectorMs.reduce((sum, ms) => sum + ms)).toBe(lap.timeMs);
    }
  });

  test("a line that is off the track is left out, and listed last", () => {
    const [first, ...others] = drive.track.sectorLines;
    const stray = { ...first, aLat: first.aLat + 0.01, bLat: first.bLat + 0.01 };
    const sectorLines = [stray, ...others, first];
    const { track, laps } = timeLaps(drive.fixes, { ...drive.track, sectorLines });
    expect(track.sectorLines).toEqual([first, ...others, stray]);
    expect(laps.map(({ sectorMs }) => sectorMs.length)).toEqual([4, 4, 4]);
    laps.forEach((lap) => expectSectors(lap));
  });

  test("a catalogue's sectors keep their times, and the calls come at the corner exits", () => {
    const { track, laps, events } = runTimer(drive.fixes, {
      track: { ...drive.track, source: "platform" },
    });
    expect(track.sectorLines).toEqual(drive.track.sectorLines);
    expect(track.cornerLines.length).toBeGreaterThan(3);
    expect(ofType(events, "split")).toHaveLength(2 * track.cornerLines.length);
    for (const lap of laps) {
      expectSectors(lap);
      expect(lap.cornerMs.reduce((sum, ms) => sum + ms)).toBe(lap.timeMs);
    }
    expect(timeLaps(drive.fixes, drive.track).track.cornerLines).toBeUndefined();
  });

  test("a missed split leaves the sectors beside it blank, and the others in place", () => {
    const atMs = drive.truth.timeAt(2, 0.5);
    const { laps } = timeLaps(without(drive.fixes, atMs - 4500, atMs + 4500), drive.track);
    expectSectors(laps[1], [1, 2]);
    expectSectors(laps[2]);
  });
});

describe("splits", () => {
  const pace = (lap, share) => (lap === 3 && share > 0.3 && share < 0.42 ? 0.85 : 1);
  const splitsOf = (options) => {
    const drive = generateDrive({ ...kart, sectors: 4, variation: 0, laps: 3, ...options });
    const splits = ofType(runTimer(drive.fixes, { track: drive.track }).events, "split");
    return { ...drive, splits };
  };

  test("each gate says what its own stretch gained or lost, and the lap's total", () => {
    const { splits, truth } = splitsOf({ pace });
    expect(splits.map(({ index }) => index)).toEqual([0, 1, 2, 0, 1, 2]);
    const lostMs = truth.laps[2].timeMs - truth.laps[0].timeMs;
    expect(lostMs).toBeGreaterThan(400);
    const third = splits.slice(3);
    expect(third.map(({ even }) => even)).toEqual([true, false, true]);
    expect(
      largest([third[1].gainMs - lostMs, third[2].totalMs - lostMs, third[2].gainMs]),
    ).toBeLessThan(30);
    expect(largest(third.map(({ tMs }, i) => tMs - truth.timeAt(3, (i + 1) / 4)))).toBeLessThan(60);
    expect(largest(third.map(({ tMs, atMs }) => atMs - tMs))).toBeLessThan(250);
  });

  test("a reference from another day gets calls from the first lap on", () => {
    const drive = generateDrive({ ...kart, sectors: 4, laps: 1 });
    const { events } = runTimer(drive.fixes, {
      track: drive.track,
      reference: lapWithFixes(drive, 1),
    });
    expect(ofType(events, "split").map(({ index }) => index)).toEqual([0, 1, 2]);
  });

  test("on identical laps a phone's noise is called even, and a real loss is not", () => {
    const { splits } = splitsOf({ laps: 12, rateHz: 1, receiver: "phone", pace });
    const [real] = splits.splice(4, 1);
    expect(real.even).toBe(false);
    expect(largest(splits.map(({ gainMs }) => gainMs))).toBeGreaterThan(70);
    expect(splits.filter(({ even }) => even).length / splits.length).toBeGreaterThan(0.85);
  });
});
