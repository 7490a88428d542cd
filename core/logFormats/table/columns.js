import { t } from "../../text/i18n.js";
import { labelKey } from "./cells.js";

const MAX_COLUMNS = 256;
const LONGEST_HEADING = 200;

/**
 * The columns that are not channels, and the keys that each goes by, best first. A key is a
 * pattern, and may have "gps" before it. A format replaces those that it names otherwise.
 */
export const USUAL_ROLES = {
  time: "tms (absolute|session)time time(stamp)?(s|secs?|seconds|ms|millis|us|ns)? (utc|unix|epoch|date|iso)(date)?(time)?(stamp)?(s|ms|millis|utc)? time(stamp)?utc (seconds|time)?elapsed(time)?(s|ms|seconds)? (pos|local|log|run)time ts? secs? seconds ms millis(econds)?",
  lat: "(pos|position|location)?lat(itude)?(deg|degrees|dd)?",
  lon: "(pos|position|location)?(lon|lng|longitude)(deg|degrees|dd)? long(deg)?",
  northSouth: "ns",
  eastWest: "ew",
  speed: "(ground)?(speed|velocity|spd)(gps)?(kmh|kph|mph|ms|mps|kts|knots)? kph kmh mph",
  heading: "(heading|bearing|course)(deg|degrees)? cog",
  accuracy: "(horizontal|pos)?accuracym? haccm?",
  /** 0 in a row whose position is not a new fix. */
  isFix: "gpsupdate",
  /** 0 in a row whose readings from the car are not new. */
  isCarReading: "obdupdate",
  lap: "lap(number|num|no|index|count)?",
  /** The time into the lap, which starts again at the line. */
  lapClock: "",
  /** Unix time or a day, to date a log whose own clock counts from its start or from midnight. */
  utc: "utc(time)? unixtime",
  date: "(utc|local)?date",
};

/** Keys for a format that has only the roles that it names. */
export const NO_ROLES = Object.fromEntries(Object.keys(USUAL_ROLES).map((role) => [role, ""]));

/**
 * A table's columns as `{index, label, key, unit, source}`. A heading may be "Speed (m/s) *obd",
 * "Speed [m/s]" or "Speed|m/s", or have its unit and source in rows of their own.
 */
export const describeColumns = (headings, units = [], sources = []) =>
  headings.map((heading, index) => {
    const [name, source = sources[index] ?? ""] = heading
      .slice(0, LONGEST_HEADING)
      .normalize("NFKC")
      .split("*");
    const [label, unit = units[index] ?? ""] = name.split(/[()[\]|]/);
    return { index, label: label.trim(), key: labelKey(label), unit: unit.trim(), source };
  });

export const isFromCar = ({ source }) => /obd|can/i.test(source);

const isFromReceiver = ({ key, source }) => /gps|gnss/i.test(key + source);

/** The columns that go by any of `keys`, best first. */
export const columnsNamed = (columns, keys) =>
  (keys.match(/\S+/g) ?? []).flatMap((key) => {
    const pattern = new RegExp(`^(gps|gnss)?(${key})$`);
    return columns.filter((column) => pattern.test(column.key) && !isFromCar(column));
  });

/** The column for each role that the table has, and the `others`. */
export const assignRoles = (columns, keysByRole, isTime) => {
  if (columns.length > MAX_COLUMNS) {
    throw new Error(t("logs:errors.tooManyColumns", { found: columns.length, limit: MAX_COLUMNS }));
  }
  const roles = {};
  for (const [role, keys] of Object.entries({ ...USUAL_ROLES, ...keysByRole })) {
    const named = columnsNamed(columns, keys);
    roles[role] = role === "time" ? named.find(isTime) : named.find(isFromReceiver);
    roles[role] ??= named[0];
  }
  for (const role of ["time", "lat", "lon"]) {
    const { label, unit, source } = roles[role] ?? {};
    if (!label) throw new Error(t(`logs:errors.noColumn.${role}`));
    const twins = columns.filter(
      (c) => c.label === label && c.unit === unit && c.source === source,
    );
    if (twins.length > 1) throw new Error(t("logs:errors.twoColumns", { field: label }));
  }
  const taken = Object.values(roles);
  return { roles, others: columns.filter((column) => !taken.includes(column)) };
};
