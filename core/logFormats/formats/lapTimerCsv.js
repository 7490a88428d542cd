import { readSessionNotes } from "../sessionNotes.js";
import { NO_ROLES } from "../table/columns.js";
import { csvFormat } from "../table/csvTable.js";

export const lapTimerCsv = csvFormat({
  id: "csv",
  name: "Lap Timer CSV",
  keys: ["^tms", "^lat", "^lon"],
  roles: {
    ...NO_ROLES,
    time: "^tms",
    lat: "^lat",
    lon: "^lon",
    speed: "^speedkph",
    heading: "^heading",
    accuracy: "^accuracym",
  },
  keepsEveryColumn: true,
  describe: ({ preamble }) => ({ ...readSessionNotes(preamble), keepsClock: true }),
});
