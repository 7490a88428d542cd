import { t } from "../../text/i18n.js";

/** Counts what one pass through a file had to leave out or mend, and remembers the first of each. */
export const createDamageReport = () => {
  const counts = { rows: 0, values: 0, restarts: 0 };
  const first = {};
  const counter = (kind) => (cause, line, details) => {
    if (counts[kind]++ > 0 || !cause) return;
    const reason = t(`logs:damage.${cause}`, details);
    first[kind] = t(line ? "logs:damage.atLine" : "logs:damage.inRow", { line, reason });
  };
  return {
    counts,
    first,
    /** Each takes a key of `logs:damage`, the line if there is one, and that text's values. */
    dropRow: counter("rows"),
    dropValue: counter("values"),
    restartClock: counter("restarts"),
    notes: () =>
      Object.entries(counts)
        .filter(([, count]) => count > 0)
        .map(([kind, count]) => t(`logs:notes.${kind}`, { count, first: first[kind] })),
  };
};
