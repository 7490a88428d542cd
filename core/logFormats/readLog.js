import { MAX_TRACK_NAME_LENGTH } from "../model/track.js";
import { t } from "../text/i18n.js";
import { FORMAT_NAMES, LOG_FORMATS } from "./formats/index.js";
import { checkLogSize } from "./limits.js";
import { createDamageReport } from "./rows/damage.js";
import { isHeldToPath } from "./rows/forceCheck.js";
import { createSampler } from "./rows/sampler.js";
import { steadyClock } from "./rows/steadyClock.js";
import { createSurvey } from "./rows/survey.js";
import { onOneLine } from "./sessionNotes.js";
import { fileOfBytes, readUntil, runReader } from "./source.js";
import { findCsvTable } from "./table/csvTable.js";

const HEAD_BYTES = 131_072;
// The app's own export was checked when it came in, and must read back as it was.
const AS_WRITTEN = {
  kphPerUnit: 1,
  hasHeading: true,
  isMirrored: false,
  repeatsPositions: false,
  mendChannels: null,
  notes: [],
};

function* survey(reader, venue) {
  const damage = createDamageReport();
  const { addRow, addMark, isDone, hasPosition, findings } = createSurvey(reader);
  const clock = steadyClock(addRow, damage);
  yield* readUntil(
    isDone,
    reader.readRows({ addRow: clock.add, addMark, damage, wants: isHeldToPath }),
  );
  clock.end();
  if (!hasPosition()) {
    throw new Error([t("logs:errors.noPositions"), damage.first.rows].filter(Boolean).join(" "));
  }
  return { ...findings(venue), ...(reader.isOwnExport && AS_WRITTEN) };
}

/**
 * A reader (see source.js) of the file `{size, name}`, whose format is told from its content. It
 * gives `{format, track, venue, startedAt, firstMs, rulings, readSamples}`, or throws an Error that
 * names the cause. `readSamples({addFix, addChannels, wantsChannel})` is a reader of the samples,
 * which gives `{rowsLeftOut, notes}`.
 */
export function* openLog({ size, name = "" }) {
  checkLogSize(size);
  const bytes = yield { offset: 0, length: Math.min(size, HEAD_BYTES) };
  const text = new TextDecoder().decode(bytes);
  if (size <= HEAD_BYTES && text.trim() === "") throw new Error(t("logs:errors.empty"));
  const newline = text.includes("\n") ? "\n" : "\r";
  const lines = text.split(newline);
  const file = { size, name, bytes, text, newline, lines, csv: findCsvTable(lines) };
  const format = LOG_FORMATS.find(({ matches }) => matches(file));
  if (!format) throw new Error(t("logs:errors.unknownFormat", { formats: FORMAT_NAMES }));

  let reader = yield* format.open(file);
  const venue = onOneLine(reader.venue ?? "").slice(0, MAX_TRACK_NAME_LENGTH) || null;
  let findings = yield* survey(reader, venue);
  if (findings.isMirrored && reader.mirrored) {
    reader = reader.mirrored();
    findings = yield* survey(reader, venue);
  }

  function* readSamples({ wantsChannel: wants = () => true, ...sink }) {
    const damage = createDamageReport();
    const clock = steadyClock(createSampler(findings, sink, damage), damage);
    yield* reader.readRows({ addRow: clock.add, addMark: () => {}, damage, wants });
    clock.end();
    const notes = [...damage.notes(), ...findings.notes, ...(reader.notes ?? [])];
    return { rowsLeftOut: damage.counts.rows, notes };
  }

  const { track, startedAt, firstMs } = findings;
  // A file's rulings count from the date that it states, or else are on its own clock.
  const shiftMs = reader.startedAt && startedAt ? startedAt - reader.startedAt : findings.zeroMs;
  const rulings = (reader.rulings ?? []).map((lap) => ({ ...lap, startMs: lap.startMs - shiftMs }));
  return { format: format.id, track, venue, startedAt, firstMs, rulings, readSamples };
}

/** A whole log at once: what `openLog` and `readSamples` give, with `fixes` and `channelRows`. */
export function* gatherLog(file) {
  const [fixes, channelRows] = [[], []];
  const { readSamples, ...log } = yield* openLog(file);
  const report = yield* readSamples({
    addFix: (fix) => fixes.push(fix),
    addChannels: (row) => channelRows.push(row),
  });
  return { ...log, ...report, fixes, channelRows };
}

/** `gatherLog` for a file that is in memory. Some loggers put the date only in its `name`. */
export const readLog = (bytes, { name } = {}) => {
  const file = fileOfBytes(bytes, name);
  return runReader(gatherLog(file), file.readRange);
};
