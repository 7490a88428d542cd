import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { distanceM, lineCentre, wrapDegrees } from "../../../core/utils/geo.js";
import {
  hasSameLines,
  lineWidthM,
  placeLine,
  removeLine,
  reshapeLine,
} from "../../../src/services/tracks/lineEditing.js";
import { parseCoordinates } from "../../../src/services/tracks/trackForm.js";

const { track } = generateDrive({ laps: 1, rateHz: 1, sectors: 4 });
const atShare = (share) => track.outline[Math.floor(share * track.outline.length)];
const backwards = { ...track, outline: track.outline.toReversed() };

describe.each([
  ["runs with the driving", track],
  ["runs against the driving", backwards],
  ["runs backwards, and the heading is unknown", { ...backwards, headingDeg: null }],
])("where the outline %s", (_, start) => {
  test("a new sector line takes its place in driving order", () => {
    const { track: edited, number } = placeLine(start, 4, atShare(0.35));
    expect(number).toBe(2);
    expect(removeLine(edited, 2).sectorLines).toEqual(start.sectorLines);
  });

  test("moving the start line renumbers the sector lines from it", () => {
    const [first, second, third] = start.sectorLines;
    expect(placeLine(start, 0, atShare(0.6)).track.sectorLines).toEqual([third, first, second]);
  });
});

test("a line snaps to the outline, and faces the way the track is driven", () => {
  const beside = { ...atShare(0), lat: atShare(0).lat + 0.0001 };
  const { startLine, headingDeg } = placeLine(backwards, 0, beside).track;
  expect(distanceM(lineCentre(startLine), beside)).toBeGreaterThan(1);
  expect(Math.abs(wrapDegrees(headingDeg - track.headingDeg))).toBeLessThan(5);
});

test("with no outline a line goes where it is put, and forgets its direction", () => {
  const { track: edited } = placeLine({ ...track, outline: null }, 0, atShare(0.5));
  expect(distanceM(lineCentre(edited.startLine), atShare(0.5))).toBeLessThan(0.01);
  expect(edited.headingDeg).toBeNull();
});

test("a line turns and widens about its centre, within limits", () => {
  const turned = reshapeLine(track, 0, { turnDeg: 15, widenM: 500 });
  expect(lineWidthM(turned.startLine)).toBeCloseTo(100, 1);
  expect(wrapDegrees(turned.headingDeg - track.headingDeg)).toBeCloseTo(15, 0);
  expect(hasSameLines(turned, track)).toBe(false);
  const { aLat, aLon } = reshapeLine(turned, 0, { turnDeg: -15, widenM: -70 }).startLine;
  const original = { lat: track.startLine.aLat, lon: track.startLine.aLon };
  expect(distanceM({ lat: aLat, lon: aLon }, original)).toBeLessThan(0.05);
});

test.each([
  ["52.07, -1.01", { lat: 52.07, lon: -1.01 }],
  ["52.07,-1.01", { lat: 52.07, lon: -1.01 }],
  [" (52,07; −1,01) ", { lat: 52.07, lon: -1.01 }],
  ["33.45° S, 149.55° E", { lat: -33.45, lon: 149.55 }],
  ["52,07", null],
  ["95, 10", null],
  ["Monza", null],
])("coordinates typed as %s", (text, point) => expect(parseCoordinates(text)).toEqual(point));
