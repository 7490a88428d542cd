import { strToU8 } from "fflate";
import { decodeChannels } from "../../../core/logFormats/blockCodec.js";
import { CHANNEL_STREAM, FIX_STREAM } from "../../../core/logFormats/blocks.js";
import { createCsvWriter, textOfLines } from "../../../core/logFormats/writeCsv.js";
import { createVboWriter } from "../../../core/logFormats/writeVbo.js";
import { t } from "../../../core/text/i18n.js";
import { createPacer } from "../../utils/pacer.js";
import { listLaps } from "./laps.js";
import { sampleExtent } from "./samples.js";
import { getSession } from "./sessions.js";
import { forEachBlock, forEachStoredRows } from "./storedRows.js";

const FORMATS = {
  csv: { createWriter: createCsvWriter, mimeType: "text/csv" },
  vbo: { createWriter: createVboWriter, mimeType: "application/octet-stream" },
};
export const EXPORT_FORMATS = Object.keys(FORMATS);
const CHARACTERS_A_WRITE = 500_000;
const NAMING_SHARE = 0.3;

/**
 * Writes a session of any length as a file, part after part, by awaiting `append(bytes)`. Gives
 * the file's `{name, mimeType}`. `onProgress` hears the share that is done.
 */
export const exportLog = async (db, sessionId, format, { append, signal, onProgress }) => {
  const pace = createPacer(signal);
  const session = await getSession(db, sessionId);
  const { count, firstMs: firstFixMs } = await sampleExtent(db, sessionId, FIX_STREAM);
  if (count === 0) throw new Error(t("logs:errors.nothingToExport"));

  // The header names every channel, and a device may have joined at any time.
  const names = new Set();
  await forEachBlock(db, sessionId, [CHANNEL_STREAM], ({ bytes }, _next, share) => {
    for (const name of decodeChannels(bytes).columns.keys()) names.add(name);
    onProgress?.(NAMING_SHARE * share);
    return pace();
  });

  const { createWriter, mimeType } = FORMATS[format];
  const laps = await listLaps(db, sessionId);
  const { head, lineOf } = createWriter({ ...session, laps, firstFixMs }, [...names]);
  let text = textOfLines(head);
  await forEachStoredRows(db, sessionId, [FIX_STREAM, CHANNEL_STREAM], async (rows, share) => {
    await pace();
    text += textOfLines(rows.map(lineOf).filter(Boolean));
    if (text.length >= CHARACTERS_A_WRITE || share === 1) {
      await append(strToU8(text));
      text = "";
    }
    onProgress?.(NAMING_SHARE + (1 - NAMING_SHARE) * share);
    await pace();
  });

  const started = new Date(session.startedAt).toISOString().slice(0, 16).replace(/[T:]/g, "-");
  return {
    name: `${session.track?.name?.slice(0, 40) ?? "Session"} ${started}.${format}`,
    mimeType,
  };
};
