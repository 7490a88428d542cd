import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { distanceM, lineCentre, wrapDegrees } from "../../../core/utils/geo.js";
import {
  FINISH,
  lineWidthM,
  nameLine,
  nextCornerOf,
  placeLine,
  relocate,
  removeLine,
  reshapeLine,
  reverseDirection,
  START,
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
    const { track: edited, address } = placeLine(start, nextCornerOf(start), atShare(0.35));
    expect(address.index).toBe(1);
    expect(removeLine(edited, address).sectorLines).toEqual(start.sectorLines);
  });

  test("reversing turns the start line round, and numbers old and new lines the other way", () => {
    const reversed = reverseDirection(start);
    expect(Math.abs(wrapDegrees(reversed.headingDeg - track.headingDeg))).toBeGreaterThan(175);
    expect(reversed.sectorLines.map(lineCentre)).toEqual(
      start.sectorLines.map(lineCentre).reverse(),
    );
    expect(placeLine(reversed, nextCornerOf(reversed), atShare(0.9)).address.index).toBe(0);
  });

  test("moving the start line renumbers the sector lines from it", () => {
    const [first, second, third] = start.sectorLines;
    expect(placeLine(start, START, atShare(0.6)).track.sectorLines).toEqual([third, first, second]);
  });
});

test("a line snaps to the outline, and faces the way the track is driven", () => {
  const beside = { ...atShare(0), lat: atShare(0).lat + 0.0001 };
  const { startLine, headingDeg } = placeLine(backwards, START, beside).track;
  expect(distanceM(lineCentre(startLine), beside)).toBeGreaterThan(1);
  expect(Math.abs(wrapDegrees(headingDeg - track.headingDeg))).toBeLessThan(5);
});

test("with no outline a line goes where it is put, and forgets its direction", () => {
  const { track: edited } = placeLine({ ...track, outline: null }, START, atShare(0.5));
  expect(distanceM(lineCentre(edited.startLine), atShare(0.5))).toBeLessThan(0.01);
  expect(edited.headingDeg).toBeNull();
});

test("a line turns and widens about its centre, within limits", () => {
  const turned = reshapeLine(track, START, { turnDeg: 15, widenM: 500 });
  expect(lineWidthM(turned.startLine)).toBeCloseTo(100, 1);
  expect(wrapDegrees(turned.headingDeg - track.headingDeg)).toBeCloseTo(15, 0);
  const { aLat, aLon } = reshapeLine(turned, START, { turnDeg: -15, widenM: -70 }).startLine;
  const original = { lat: track.startLine.aLat, lon: track.startLine.aLon };
  expect(distanceM({ lat: aLat, lon: aLon }, original)).toBeLessThan(0.05);
});

test("a corner keeps its name when its line is moved past another, and widened", () => {
  const first = { field: "sectorLines", index: 0 };
  const moved = placeLine(nameLine(track, first, "Carousel"), first, atShare(0.6));
  const { sectorLines } = reshapeLine(moved.track, moved.address, { widenM: 5 });
  expect(sectorLines.map(({ name }) => name)).toEqual([undefined, "Carousel", undefined]);
});

test("a finish line makes a course of unknown length, and reversing swaps its ends", () => {
  const course = placeLine(track, FINISH, atShare(0.9)).track;
  expect(course).toMatchObject({ lengthM: null, outline: null, guide: { points: track.outline } });
  const { startLine, finishLine } = reverseDirection(course);
  expect([finishLine, startLine].map(lineCentre)).toEqual(
    [course.startLine, course.finishLine].map(lineCentre),
  );
});

test("corrected coordinates take the lines along", () => {
  const location = { lat: -33.4, lon: 149.5 };
  const { startLine, sectorLines } = relocate({ ...track, outline: null }, location);
  expect(distanceM(lineCentre(startLine), location)).toBeLessThan(1);
  const awayM = distanceM(lineCentre(track.sectorLines[1]), track.location);
  expect(distanceM(lineCentre(sectorLines[1]), location)).toBeCloseTo(awayM, 0);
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
