import { blankRow, compassDegrees, placeRow } from "../rows/row.js";
import { parseNumber, shownCell } from "./cells.js";
import { createTimeReader, unixToMs } from "./timeColumn.js";

const METRES_PER_UNIT = new Map(Object.entries({ mm: 0.001, cm: 0.01, ft: 0.3048 }));
const IN_DEGREES = { lat: 1, lon: 1 };

/** Reads the cells of a table's rows, for one pass through the file. */
export const createRowReader = ({ roles, channels, decimalMark, format, damage }) => {
  const { time, lat, lon, northSouth, eastWest, speed, heading, accuracy } = roles;
  const { isFix, isCarReading, lap, lapClock, utc, aid } = roles;
  const { perDegree = IN_DEGREES, blankLap = null } = format;
  const accuracyScale = METRES_PER_UNIT.get(accuracy?.unit) ?? 1;
  let [lapCount, lastLapClock, isDated] = [0, 0, false];
  let cells, line;

  const badCell = ({ index, label }) => ({ shown: shownCell(cells[index]), column: label });

  const valueIn = (column) => {
    const value = parseNumber(cells[column.index], decimalMark);
    if (value === null || value - value === 0) return value;
    damage.dropValue("notANumber", line, badCell(column));
    return null;
  };

  const readPosition = (row) => {
    let north = parseNumber(cells[lat.index], decimalMark);
    let east = parseNumber(cells[lon.index], decimalMark);
    if (north === null || east === null) return true;
    if (Number.isNaN(north + east)) {
      damage.dropRow("notANumber", line, badCell(Number.isNaN(north) ? lat : lon));
      return false;
    }
    if (northSouth && /s/i.test(cells[northSouth.index])) north = -Math.abs(north);
    if (eastWest && /w/i.test(cells[eastWest.index])) east = -Math.abs(east);
    if (speed) row.speed = valueIn(speed);
    if (heading) row.heading = compassDegrees(valueIn(heading));
    if (accuracy) row.accuracyM = valueIn(accuracy);
    if (row.accuracyM !== null) row.accuracyM *= accuracyScale;
    return placeRow(row, north / perDegree.lat, east / perDegree.lon, damage);
  };

  const readChannels = () => {
    const isCarStale = isCarReading && valueIn(isCarReading) === 0;
    let values = null;
    for (let i = 0; i < channels.length; i++) {
      const column = channels[i];
      const value = isCarStale && column.isFromCar ? null : valueIn(column);
      if (value === null || column.isReading?.(value) === false) continue;
      (values ??= {})[column.name] = column.convert(value);
    }
    return values;
  };

  const countLaps = (clock) => {
    if (clock === null) return null;
    if (clock > 0 && (clock < lastLapClock / 2 || lastLapClock === 0)) lapCount += 1;
    lastLapClock = clock;
    return lapCount;
  };

  /** A row as rows/row.js has it, or null if it is damaged. */
  const readRow = (tMs, rowCells, rowLine) => {
    cells = rowCells;
    line = rowLine;
    const row = blankRow(tMs, line);
    if (!(isFix && valueIn(isFix) === 0) && !readPosition(row)) return null;
    if (lap) row.lap = valueIn(lap) ?? blankLap;
    if (lapClock) row.lap = countLaps(valueIn(lapClock));
    if (utc && !isDated && row.lat !== null) {
      row.utcMs = unixToMs(parseNumber(cells[utc.index], decimalMark));
      isDated = row.utcMs !== null;
    }
    if (aid) row.aid = valueIn(aid);
    if (channels.length > 0) row.channels = readChannels();
    return row;
  };

  return { readTime: createTimeReader(time, time.sample, decimalMark), readRow };
};
