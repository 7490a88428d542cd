import { t } from "../../text/i18n.js";
import { csvFormat } from "../table/csvTable.js";
import { aim } from "./aim.js";
import { gnssCapture } from "./gnssCapture.js";
import { gpx } from "./gpx.js";
import { lapTimerCsv } from "./lapTimerCsv.js";
import { porscheCsv, porscheVbo } from "./porsche.js";
import { raceBox } from "./raceBox.js";
import { raceCapture } from "./raceCapture.js";
import { raceChronoArchive } from "./raceChronoArchive.js";
import { raceChronoCsv } from "./raceChronoCsv.js";
import { tesla } from "./tesla.js";
import { trackAddict } from "./trackAddict.js";
import { vbo } from "./vbo.js";

/** Every format that is read. A file is of the first that it matches. */
export const LOG_FORMATS = [
  raceChronoArchive,
  porscheVbo,
  vbo,
  gpx,
  lapTimerCsv,
  trackAddict,
  raceChronoCsv,
  aim,
  raceBox,
  raceCapture,
  tesla,
  porscheCsv,
  gnssCapture,
  csvFormat({ id: "table", name: t("logs:anyCsv"), keys: [] }),
];

/** For every message and page that lists the formats. */
export const FORMAT_NAMES = LOG_FORMATS.map(({ name }) => name).join("; ");
