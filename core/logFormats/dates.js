import { t } from "../text/i18n.js";

export const DAY_MS = 86_400_000;
const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const DAY_FORMS = [
  [/(\d{4})[-/.](\d\d?)[-/.](\d\d?)/, "ymd"],
  [/\b(\d\d?)[-/. ]+([a-z]{3})[a-z]*[-/., ]+(\d{4}|\d\d)/i, "dmy"],
  [/\b([a-z]{3})[a-z]*\.? (\d\d?)(?:[a-z]{2})?,? (\d{4})/i, "mdy"],
  [/\b(\d\d?)\.(\d\d?)\.(\d{4}|\d\d)/, "dmy"],
];
const EITHER_ORDER = /\b(\d\d?)[-/](\d\d?)[-/](\d{4}|\d\d)/;
const CLOCK = /(\d\d?):(\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:([ap])\.?m)?/i;
const ZONE = /:[\d.,]+\s*(?:Z|UTC|GMT|(?:UTC|GMT)?([+-])(\d\d):?(\d\d)?)\s*$/i;

/** Whether a time is a date in this century, rather than a count from the start of a log. */
export const isEpochMs = (ms) => ms >= Date.UTC(2000, 0, 1) && ms < Date.UTC(2100, 0, 1);

/** A receiver's time of day, such as 143025.5, in ms from midnight. */
export const hhmmssToMs = (hhmmss) => {
  const minutes = Math.floor(hhmmss / 1e4) * 60 + (Math.floor(hhmmss / 100) % 100);
  return Math.round((minutes * 60 + (hhmmss % 100)) * 1000);
};

/** "2:03.2" or "00:02:03.202" in ms, or NaN. */
export const durationToMs = (text) => {
  const parts = /^\s*(?:(\d+):)?(\d+):(\d\d(?:[.,]\d+)?)\s*$/.exec(text);
  if (!parts) return NaN;
  const [, hours = 0, minutes, seconds] = parts;
  return Math.round((hours * 3600 + minutes * 60 + Number(seconds.replace(",", "."))) * 1000);
};

/** The time of day in a text, such as "3:42 PM", in ms from midnight, or NaN. */
export const clockToMs = (text) => {
  const [, hours, minutes, seconds = "00", half] = CLOCK.exec(text) ?? [];
  const fullHours = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : hours;
  return durationToMs(`${fullHours}:${minutes}:${seconds}`);
};

/**
 * The calendar day in a text as `{year, month, day, isGuess}`, or null. `order` is how to take
 * one such as 01/11/07, whose numbers do not show which is the month.
 */
export const dayIn = (text, order = "mdy") => {
  const forms = [...DAY_FORMS, [EITHER_ORDER, order]];
  const [pattern, fields] = forms.find(([form]) => form.test(text)) ?? [];
  if (!pattern) return null;
  const parts = pattern.exec(text);
  const [y, m, d] = [..."ymd"].map((field) => parts[fields.indexOf(field) + 1].toLowerCase());
  const [month, day] = m > 12 ? [+d, +m] : [+m || MONTHS.indexOf(m) + 1, +d];
  if (!(month >= 1 && month <= 12 && day >= 1 && day <= 31)) return null;
  const isGuess = pattern === EITHER_ORDER && day <= 12 && day !== month;
  return { year: y.length === 2 ? 2000 + +y : +y, month, day, isGuess };
};

/** How far the zone at the end of a time is ahead of UTC, or null if it names none. */
export const zoneAheadMs = (text) => {
  const [zone, sign, hours = 0, minutes = 0] = ZONE.exec(text) ?? [];
  return zone ? (sign === "-" ? -1 : 1) * (hours * 60 + +minutes) * 60_000 : null;
};

/** A date and time as epoch ms, or NaN. One that names no zone is in this device's. */
export const dateToMs = (text) => {
  const { year, month, day } = dayIn(text) ?? {};
  const ofDayMs = clockToMs(text) || 0;
  const aheadMs = zoneAheadMs(text);
  if (aheadMs === null) return new Date(year, month - 1, day, 0, 0, 0, ofDayMs).getTime();
  return Date.UTC(year, month - 1, day) + ofDayMs - aheadMs;
};

/** What a format says of a log that began at the date in `text`: `{startedAt, notes}`. */
export const startedOn = (text = "") => ({
  startedAt: dateToMs(text) || null,
  notes: dayIn(text)?.isGuess
    ? [t("logs:notes.dateOrder", { date: EITHER_ORDER.exec(text)[0] })]
    : [],
});
