import { dateToMs } from "../dates.js";
import { blankRow, compassDegrees, placeRow } from "../rows/row.js";
import { readRecords } from "../source.js";
import { parseNumber, shownCell } from "../table/cells.js";

// A track point is flat, so it is matched in place: an XML parser would hold the whole document.
const attribute = (name) => new RegExp(`\\s${name}\\s*=\\s*["']([^"']*)`);
const element = (names) => new RegExp(`<(?:\\w+:)?(?:${names})>([^<]*)<`);
const [LAT, LON] = ["lat", "lon"].map(attribute);
const [TIME, ELEVATION, SPEED, COURSE] = ["time", "ele", "speed", "course|bearing"].map(element);
const GATE_NAME = /<name>\s*(?:<!\[CDATA\[)?(start|finish|split|sector)/i;

const numberIn = (text, pattern) => {
  const value = parseNumber(pattern.exec(text)?.[1]);
  return Number.isNaN(value) ? null : value;
};

// GPX times are UTC, even where the writer leaves out the Z.
const timeToMs = (text) =>
  text.endsWith("Z") ? Date.parse(text) : dateToMs(/T[\d:.]+$/.test(text) ? `${text}Z` : text);

const gatesIn = (text) =>
  text
    .split("<wpt")
    .slice(1)
    .map((rest) => rest.split("</wpt>", 1)[0])
    .flatMap((point) => {
      const kind = GATE_NAME.exec(point)?.[1].toLowerCase().replace("sector", "split");
      return kind ? { kind, place: { lat: numberIn(point, LAT), lon: numberIn(point, LON) } } : [];
    });

export const gpx = {
  id: "gpx",
  name: "GPX",
  matches: ({ text }) => text.includes("<gpx"),
  *open(file) {
    function* readRows({ addRow, damage, wants }) {
      const wantsAltitude = wants("altitudeM");
      let count = 0;
      yield* readRecords(file, "<trkpt", (record) => {
        if (count++ === 0) return;
        const [point] = record.split("</trkpt>", 1);
        const time = TIME.exec(point)?.[1].trim() ?? "";
        const row = blankRow(timeToMs(time));
        if (!row.tMs) return damage.dropRow("noTime", null, { shown: shownCell(time) });
        if (!placeRow(row, numberIn(point, LAT) ?? NaN, numberIn(point, LON) ?? NaN, damage))
          return;
        row.speed = numberIn(point, SPEED);
        row.heading = compassDegrees(numberIn(point, COURSE));
        const altitudeM = wantsAltitude ? numberIn(point, ELEVATION) : null;
        if (altitudeM !== null) row.channels = { altitudeM };
        addRow(row);
      });
    }
    return { readRows, speedUnit: "m/s", gates: gatesIn(file.text) };
  },
};
