import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { distanceM, lineCentre, planeAround } from "../../../core/utils/geo.js";
import { circling, during, inTurn, parked } from "../../support/drives.js";
import { framesOf, largest, layout, ofType, runTimer } from "./support.js";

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

  test("the line is learned beside the pit lane, though another straight is faster", () => {
    const corners = layout([250, 0], [250, 400], [700, 600], [-700, 600], [-250, 400], [-250, 0]);
    const pitStops = [{ afterLap: 0, stopMs: 30_000, laneOffsetM: 25, laneM: 300, boxM: -60 }];
    const drive = generateDrive({ corners, pitStops, rateHz: 1, receiver: "phone" });
    const { track } = timeLaps(drive.fixes, null);
    expect(track.isLineLearned).toBe(true);
    expect(distanceM(lineCentre(track.startLine), drive.track.location)).toBeLessThan(200);
  });

  test("a wait at the pit exit leaves the line back along the lane", () => {
    const corners = layout([700, 0], [700, 300], [-700, 300], [-700, 0]);
    const pitStops = [{ afterLap: 0, stopMs: 30_000, laneOffsetM: 20, laneM: 700, boxM: 280 }];
    const drive = generateDrive({ corners, pitStops, rateHz: 1, receiver: "phone", runUpM: 400 });
    const { track } = timeLaps(drive.fixes, null);
    expect(distanceM(lineCentre(track.startLine), drive.track.location)).toBeLessThan(200);
  });

  test("a log that was cut just outside its laps keeps them all", () => {
    const corners = layout([250, 0], [250, 400], [700, 600], [-700, 600], [-250, 400], [-250, 0]);
    const { fixes, truth } = generateDrive({ corners, laps: 2, rateHz: 1, receiver: "phone" });
    const cut = during(fixes, truth.timeAt(1, 0) - 4000, truth.timeAt(3, 0) + 4000);
    expect(timeLaps(cut, null).laps).toHaveLength(2);
  });

  test.each([
    ["the paddock", 80, 7.5, 0],
    ["a ring road", 250, 20, 1],
  ])("loops of %s, before and after, give way to the circuit", (_, radiusM, mps, withdrawals) => {
    const drive = generateDrive({ laps: 5, rateHz: 1, receiver: "phone" });
    const loops = circling(planeAround(drive.fixes[0]).toLatLon(900, 0), radiusM, mps, 3);
    const day = inTurn(loops, parked(drive.fixes[0], 30), drive.fixes, loops);
    const { track, laps, events } = runTimer(day, {}, 10_000);
    expect(track.lengthM / drive.track.lengthM).toBeCloseTo(1, 1);
    expect(ofType(events, "lapsWithdrawn")).toHaveLength(withdrawals);
    const times = laps.filter(({ valid }) => valid).map(({ timeMs }) => timeMs);
    expect(times.length).toBeGreaterThanOrEqual(4);
    expect(largest(times.map((ms) => ms - drive.truth.laps[1].timeMs))).toBeLessThan(3000);
  });

  test("a drive that closes no loop gives no track and no laps", () => {
    const { fixes } = generateDrive({ laps: 1, rateHz: 5 });
    expect(timeLaps(fixes.slice(0, 250), null)).toEqual({ track: null, laps: [] });
    expect(timeLaps([], null)).toEqual({ track: null, laps: [] });
  });
});
