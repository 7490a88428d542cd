import { startedOn } from "../dates.js";
import { csvFormat } from "../table/csvTable.js";

// Race Studio 2 lists the markers in one cell, and 3 in a cell each. The last is the log's end.
const marksIn = (cells) =>
  cells
    .flatMap((cell) => cell.match(cell.includes(".") ? /[\d.]+/g : /\d+(,\d+)?/g) ?? [])
    .slice(0, -1)
    .map((seconds) => ({ tMs: 1000 * seconds.replace(",", "."), opens: true, closes: true }))
    .filter(({ tMs }) => tMs >= 0);

export const aim = csvFormat({
  id: "aim",
  name: "AiM Race Studio 2 and 3 CSV",
  signature: /AiM CSV File/i,
  // With no satellites, the position is where the logger was last switched off.
  roles: { time: "time", isFix: "nsat" },
  // Race Studio 2 labels its metres "cm".
  channels: [{ key: /^gpselevation$/, inUnit: "cm", name: "altitudeM", unit: "m" }],
  describe: ({ noted }) => ({
    ...startedOn([...noted("date"), ...noted("time")].join(" ")),
    venue: noted("venue")[0] ?? noted("session")[0],
    marks: marksIn(noted("beaconmarkers")),
  }),
});
