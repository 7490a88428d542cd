import { startedOn } from "../dates.js";
import { csvFormat } from "../table/csvTable.js";

export const raceBox = csvFormat({
  id: "racebox",
  name: "RaceBox CSV",
  signature: /RaceBox CSV/i,
  keys: ["record", "gforcex"],
  channels: [
    { key: /^gforcex$/, name: "longitudinalG" },
    { key: /^gforcey$/, name: "lateralG" },
    { key: /^gforcez$/, name: "verticalG" },
    { key: /^gyrox$/, name: "rollRateDps" },
    { key: /^gyroy$/, name: "pitchRateDps" },
    { key: /^gyroz$/, name: "yawRateDps" },
  ],
  describe: ({ noted }) => ({ ...startedOn(noted("dateutc")[0]), venue: noted("track")[0] }),
});
