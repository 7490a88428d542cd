import { t } from "../../text/i18n.js";
import { startedOn } from "../dates.js";
import { csvFormat } from "../table/csvTable.js";

const NAMED_DATE = /(\d{4}-\d\d-\d\d)-(\d\d)_(\d\d)_(\d\d)/;
const RUN_UP_ROWS = 30;
const ROWS_MEASURED = 10;

/**
 * The clock stands at 0 until the car first crosses the line, so the way out cannot be timed. Its
 * last rows are kept, at the pace of those that follow, so that the crossing can be seen.
 */
const timeRunUp = (addRow, damage) => {
  let [runUp, timed] = [[], []];
  const release = () => {
    if (timed.length === 0) throw new Error(t("logs:errors.teslaUntimed"));
    const lineMs = timed[0].tMs;
    const stepMs = Math.round((timed.at(-1).tMs - lineMs) / (timed.length - 1)) || 0;
    runUp.forEach((row, i) => addRow({ ...row, tMs: lineMs - (runUp.length - i) * stepMs }));
    timed.forEach(addRow);
    runUp = timed = null;
  };
  return {
    add: (row) => {
      if (!timed) addRow(row);
      else if (row.tMs > 0 || timed.length > 0) timed.push(row);
      else if (runUp.push(row) > RUN_UP_ROWS) damage.dropRow("untimed", runUp.shift().line);
      if (timed?.length === ROWS_MEASURED) release();
    },
    end: () => runUp?.length + timed?.length > 0 && release(),
  };
};

export const tesla = csvFormat({
  id: "tesla",
  name: "Tesla Track Mode CSV",
  keys: ["lap", "elapsedtime", "powerlevel stateofcharge"],
  channels: [
    { key: /^tirepressure/, isReading: (bar) => bar > 0 },
    // These are fractions, though marked "%".
    { key: /temp|^tireslip/, unit: "%", scale: 100 },
  ],
  mend: timeRunUp,
  describe: (_table, { name }) => {
    const [, day = "", ...clock] = NAMED_DATE.exec(name) ?? [];
    return startedOn(`${day} ${clock.join(":")}`);
  },
});
