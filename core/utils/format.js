export const NO_VALUE = "—";
const KM_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;
const MOST_DECIMALS = 6;

const twoDigits = (number) => String(number).padStart(2, "0");

/** 55.604, 1:30.500 or 1:02:03.400, with as many decimals as asked. */
export const formatLapTime = (ms, decimals = 3) => {
  if (!Number.isFinite(ms)) return NO_VALUE;
  const perSecond = 10 ** decimals;
  const ticks = Math.round((Math.max(0, ms) * perSecond) / 1000);
  const seconds = Math.floor(ticks / perSecond);
  const fraction = decimals > 0 ? `.${String(ticks % perSecond).padStart(decimals, "0")}` : "";
  return `${seconds < 60 ? seconds : formatClock(seconds * 1000)}${fraction}`;
};

/** A running time: 0:42, 12:05 or 1:02:03. */
export const formatClock = (ms) => {
  if (!Number.isFinite(ms)) return NO_VALUE;
  const seconds = Math.floor(Math.max(0, ms) / 1000);
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
};

/** +0.50 or −0.21, in seconds. A value that rounds to zero has no sign. */
export const formatDelta = (ms, decimals = 2) => {
  if (!Number.isFinite(ms)) return NO_VALUE;
  const size = (Math.abs(ms) / 1000).toFixed(decimals);
  if (Number(size) === 0) return size;
  return `${ms < 0 ? "−" : "+"}${size}`;
};

/** With a true minus sign, and none on a value that rounds to zero. */
export const formatNumber = (value, decimals = 0) => {
  if (!Number.isFinite(value)) return NO_VALUE;
  if (decimals > MOST_DECIMALS && value === 0) return "0";
  const isPlain = Math.abs(value) < 1e6 && decimals <= MOST_DECIMALS;
  const text = isPlain ? value.toFixed(decimals) : value.toExponential(2);
  return text.replace(/-/g, Number(text) === 0 ? "" : "−");
};

export const speedIn = (units, kph) => (units === "imperial" ? kph / KM_PER_MILE : kph);

export const speedUnit = (units) => (units === "imperial" ? "mph" : "km/h");

export const formatSpeed = (kph, units) =>
  Number.isFinite(kph) ? `${Math.round(speedIn(units, kph))} ${speedUnit(units)}` : NO_VALUE;

export const lengthIn = (units, metres) =>
  units === "imperial" ? metres / METRES_PER_FOOT : metres;

export const lengthUnit = (units) => (units === "imperial" ? "ft" : "m");

/** A length within a lap, in metres or feet. */
export const formatLength = (metres, units) =>
  Number.isFinite(metres)
    ? `${Math.round(lengthIn(units, metres))} ${lengthUnit(units)}`
    : NO_VALUE;

export const formatDistance = (metres, units) => {
  if (!Number.isFinite(metres)) return NO_VALUE;
  const [length, unit] =
    units === "imperial" ? [metres / 1000 / KM_PER_MILE, "mi"] : [metres / 1000, "km"];
  return `${length.toFixed(length < 10 ? 2 : 0)} ${unit}`;
};

/** In decimal units, as carriers bill them. */
export const formatBytes = (bytes) => {
  if (bytes < 999_500) return `${Math.ceil(bytes / 1e3)} KB`;
  if (bytes < 999_500_000) return `${(bytes / 1e6).toFixed(bytes < 9_950_000 ? 1 : 0)} MB`;
  return `${(bytes / 1e9).toFixed(1)} GB`;
};

const DAY_AND_TIME = { day: "numeric", month: "short", hour: "numeric", minute: "2-digit" };

// The format is made on first use: it is slow to make, and the command line never needs it.
const dateFormatter = (fields) => {
  let format;
  return (time) => (format ??= new Intl.DateTimeFormat(undefined, fields)).format(new Date(time));
};

export const formatDateTime = dateFormatter({ ...DAY_AND_TIME, year: "numeric" });

export const formatDayTime = dateFormatter(DAY_AND_TIME);
