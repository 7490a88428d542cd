import { createCsvWriter, textOfLines } from "../../core/logFormats/writeCsv.js";

const DRIVE_STARTED_AT = Date.UTC(2025, 5, 1, 10);

/** A generated drive as a session, with an engine that follows the road speed. */
export const sessionOfDrive = ({ track, fixes }, startedAt = DRIVE_STARTED_AT) => ({
  startedAt,
  track,
  fixes,
  channels: {
    rpm: {
      tMs: fixes.map(({ tMs }) => tMs + 7),
      values: fixes.map(({ speedKph }) => Math.round(2000 + 25 * speedKph)),
    },
  },
});

export const csvOfDrive = (drive, startedAt) => {
  const { fixes, channels, ...session } = sessionOfDrive(drive, startedAt);
  const { head, lineOf } = createCsvWriter(session, ["rpm"]);
  const rows = fixes.flatMap((fix, i) => [
    { tMs: fix.tMs, fix },
    { tMs: channels.rpm.tMs[i], channels: { rpm: channels.rpm.values[i] } },
  ]);
  return Buffer.from(textOfLines(head.concat(rows.map(lineOf))));
};
