import Papa from "papaparse";
import { FIX_COLUMNS, LINE_FIELDS } from "./readCsv.js";

const lineRow = (label, line) => [label, ...LINE_FIELDS.map((field) => line[field])];

const preambleOf = ({ startedAt, track }) => [
  ["# startedAt", new Date(startedAt).toISOString()],
  ...(track?.startLine
    ? [
        ["# track", track.name],
        ["# lengthM", track.lengthM],
        ["# headingDeg", track.headingDeg],
        lineRow("# startLine", track.startLine),
        ...track.sectorLines.map((line) => lineRow("# sectorLine", line)),
      ]
    : []),
];

/**
 * A session as the app's own CSV: one row for each time at which anything was measured.
 * `channels` is `{name: {tMs, values}}`.
 */
export const writeCsv = ({ startedAt, track, fixes, channels }) => {
  const names = Object.keys(channels).filter((name) => !FIX_COLUMNS.includes(name));
  const header = [...FIX_COLUMNS, ...names];
  const rows = new Map(fixes.map((fix) => [fix.tMs, header.map((field) => fix[field])]));
  names.forEach((name, offset) => {
    channels[name].tMs.forEach((tMs, index) => {
      if (!rows.has(tMs))
        rows.set(
          tMs,
          header.map((_, column) => (column === 0 ? tMs : null)),
        );
      rows.get(tMs)[FIX_COLUMNS.length + offset] = channels[name].values[index];
    });
  });
  const top = Papa.unparse([...preambleOf({ startedAt, track }), header], { escapeFormulae: true });
  const body = [...rows.values()].sort((a, b) => a[0] - b[0]).map((cells) => cells.join(","));
  return [top, ...body, ""].join("\r\n");
};
