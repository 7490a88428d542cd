import { csvLine, writeSessionNotes } from "./sessionNotes.js";

const FIX_COLUMNS = ["tMs", "lat", "lon", "speedKph", "heading", "accuracyM"];
const NO_FIX = {};

/**
 * Writes a session `{startedAt, track, laps}` as the app's own CSV. Gives its `head` lines, and
 * `lineOf({tMs, fix, channels})` for each time at which anything was measured.
 */
export const createCsvWriter = (session, channelNames) => {
  const names = channelNames.filter((name) => !FIX_COLUMNS.includes(name));
  return {
    head: [...writeSessionNotes(session), csvLine([...FIX_COLUMNS, ...names])],
    lineOf: ({ tMs, fix, channels }) => {
      const { lat, lon, speedKph, heading, accuracyM } = fix ?? NO_FIX;
      const cells = [tMs, lat, lon, speedKph, heading, accuracyM];
      for (let i = 0; i < names.length; i++) cells.push(channels?.[names[i]]);
      return cells.join(",");
    },
  };
};

export const textOfLines = (lines) => (lines.length > 0 ? `${lines.join("\r\n")}\r\n` : "");

/** A session's `fixes` as one text. */
export const writeCsv = ({ fixes, ...session }) => {
  const { head, lineOf } = createCsvWriter(session, []);
  return textOfLines(head.concat(fixes.map((fix) => lineOf({ tMs: fix.tMs, fix }))));
};
