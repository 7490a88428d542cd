import { writeCsv } from "../../core/logFormats/writeCsv.js";

const DRIVE_STARTED_AT = Date.UTC(2025, 5, 1, 10);

/** A generated drive as a session to export, with an engine that follows the road speed. */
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

export const csvOfDrive = (drive, startedAt) =>
  Buffer.from(writeCsv(sessionOfDrive(drive, startedAt)));
