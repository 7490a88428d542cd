import { parseTrackJson } from "../../../core/model/track.js";

const startLine = { aLat: 52, aLon: -1, bLat: 52.0001, bLon: -1.0002 };
const file = (fields) => JSON.stringify({ name: "Example", startLine, ...fields }, null, 2);

test("reads a file with a byte-order mark, Windows line ends and fields of its own", () => {
  const text = `\ufeff${file({ notes: "wet" }).replaceAll("\n", "\r\n")}\r\n`;
  expect(parseTrackJson(text)).toEqual({ name: "Example", startLine, sectorLines: [] });
});

test("a venue needs only a location", () => {
  expect(parseTrackJson('{"location":{"lat":1,"lon":2}}').startLine).toBeNull();
});

test.each([
  [" \n", "The track file is empty"],
  ["{\n name", "The track file is not valid JSON"],
  ["[]", "The track must be a JSON object"],
  ["null", "The track must be a JSON object"],
  ["{}", "The track has no startLine and no location"],
  [
    file({ startLine: { ...startLine, aLat: 91 } }),
    "startLine.aLat must be a number from -90 to 90",
  ],
  [file({ startLine: { ...startLine, bLat: 52, bLon: -1 } }), "startLine must be 1 to 1000 m wide"],
  [file({ sectorLines: [startLine, { aLat: 1 }] }), "sectorLines[1].aLon must be a number"],
  [file({ lengthM: "long" }), "lengthM must be a number"],
  [" ".repeat(1_000_001), "over 1 MB"],
])("names the fault, in one line (%#)", (text, message) => {
  expect(() => parseTrackJson(text)).toThrow(message);
  expect(() => parseTrackJson(text)).not.toThrow("\n");
});
