import { writeCsv } from "../../../core/logFormats/writeCsv.js";
import { writeVbo } from "../../../core/logFormats/writeVbo.js";
import { t } from "../../../core/text/i18n.js";
import { readChannels, readFixes } from "./samples.js";
import { getSession } from "./sessions.js";

const FORMATS = {
  csv: { write: writeCsv, mimeType: "text/csv" },
  vbo: { write: writeVbo, mimeType: "application/octet-stream" },
};
export const EXPORT_FORMATS = Object.keys(FORMATS);

/** A session as a file to share: `{name, mimeType, content}`. */
export const exportLog = async (db, sessionId, format) => {
  const session = await getSession(db, sessionId);
  const fixes = await readFixes(db, sessionId);
  if (fixes.length === 0) throw new Error(t("logs:errors.nothingToExport"));
  const channels = await readChannels(db, sessionId);
  const { write, mimeType } = FORMATS[format];
  const started = new Date(session.startedAt).toISOString().slice(0, 16).replace(/[T:]/g, "-");
  return {
    name: `${session.track?.name?.slice(0, 40) ?? "Session"} ${started}.${format}`,
    mimeType,
    content: write({ ...session, fixes, channels }),
  };
};
