import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { framesOf, largest, ofType, runTimer } from "./support.js";

describe("with no set-up", () => {
  test("corner gates come from the first clean lap, once, and time that lap too", () => {
    const { track, fixes } = generateDrive({
      laps: 4,
      rateHz: 5,
      pitStops: [{ afterLap: 0, stopMs: 30_000 }],
    });
    const { events, laps, track: found } = runTimer(fixes, { track });
    expect(ofType(events, "cornersFound")).toHaveLength(1);
    expect(found.sectorLines.length).toBeGreaterThan(3);
    expect(laps[0].tag).toBe("out");
    const again = timeLaps(fixes, found).laps;
    for (const i of [1, 2, 3]) {
      expect(laps[i].sectorMs).toHaveLength(found.sectorLines.length + 1);
      expect(largest(laps[i].sectorMs.map((ms, s) => ms - again[i].sectorMs[s]))).toBeLessThan(40);
    }
    expect(ofType(events, "split")).toHaveLength(2 * found.sectorLines.length);
  });

  test.each([
    ["no track", () => null, "New track"],
    [
      "a venue with no line",
      (track) => ({ ...track, startLine: null, lengthM: 0 }),
      "Demo circuit",
    ],
  ])("with %s the circuit is learned, and the laps already driven are timed", (_, given, name) => {
    const drive = generateDrive({ laps: 5, rateHz: 10, variation: 0, receiver: "external" });
    const { events, laps, track, frames } = runTimer(drive.fixes, { track: given(drive.track) });
    const learned = ofType(events, "trackLearned");
    expect(learned).toHaveLength(1);
    expect(track.name).toBe(name);
    expect(Math.abs(track.lengthM / drive.track.lengthM - 1)).toBeLessThan(0.02);
    expect(laps[0].startMs).toBeLessThan(learned[0].atMs);
    expect(laps.map(({ timeMs }) => timeMs)).toEqual(
      timeLaps(drive.fixes, track).laps.map(({ timeMs }) => timeMs),
    );
    expect(
      largest(laps.slice(1).map(({ timeMs }) => timeMs - drive.truth.laps[1].timeMs)),
    ).toBeLessThan(100);
    expect(
      largest(framesOf(frames, laps[2]).map(({ deltaMs }) => deltaMs ?? Infinity)),
    ).toBeLessThan(400);
  });

  test("a drive that closes no loop gives no track and no laps", () => {
    const { fixes } = generateDrive({ laps: 1, rateHz: 5 });
    expect(timeLaps(fixes.slice(0, 250), null)).toEqual({ track: null, laps: [] });
    expect(timeLaps([], null)).toEqual({ track: null, laps: [] });
  });
});
