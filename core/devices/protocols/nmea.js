import { makeFix } from "../../model/fix.js";
import { createUnwrapper } from "../../utils/unwrapper.js";

const DAY_MS = 86_400_000;
export const KPH_PER_KNOT = 1.852;
// A date further on than this is a receiver's week rollover, not a later day in the same log.
const LONGEST_PAUSE_MS = 366 * DAY_MS;
// GGA's other qualities are estimates: dead reckoning and manual input.
const GGA_FIX_TYPES = { 1: "3d", 2: "dgps", 3: "3d", 4: "dgps", 5: "dgps", 8: "3d" };

/** An empty field is unknown, not zero. */
const number = (field) => (field ? Number(field) : NaN);

const degrees = (field, hemisphere) => {
  const value = number(field);
  const whole = Math.floor(value / 100);
  const minutes = value - whole * 100;
  if (!(minutes < 60 && value >= 0)) return NaN;
  return (hemisphere === "S" || hemisphere === "W" ? -1 : 1) * (whole + minutes / 60);
};

const timeOfDayMs = (field) => {
  const value = number(field);
  if (!(value >= 0 && value < 240_000)) return NaN;
  const minutes = Math.floor(value / 10_000) * 60 + (Math.floor(value / 100) % 100);
  return minutes * 60_000 + Math.round((value % 100) * 1000);
};

const dateMs = (field) => {
  if (field?.length !== 6) return NaN;
  const value = Number(field);
  const year = value % 100;
  const month = Math.floor(value / 100) % 100;
  return Date.UTC(year + (year < 80 ? 2000 : 1900), month - 1, Math.floor(value / 10_000));
};

/**
 * Builds one sample from the sentences that share a time. It goes out with the RMC, so that the
 * delta does not wait for the next fix; a time with no RMC goes out when the next one begins.
 */
export const createNmeaReader = (onSample) => {
  const unwrap = createUnwrapper(DAY_MS);
  const info = { fixType: "3d", satellites: null };
  let epoch = { ms: NaN, sent: true };
  let altitudeM = NaN;
  let is2d = false;
  let skippedMs = 0;
  let utcOffsetMs = null;

  const flush = () => {
    if (epoch.sent) return;
    epoch.sent = true;
    const { ms, lat, lon, speedKph, heading } = epoch;
    const tMs = ms + skippedMs;
    const fix = makeFix(tMs, lat, lon, speedKph, heading, null);
    onSample({
      tMs,
      utcMs: utcOffsetMs === null ? null : tMs + utcOffsetMs,
      fix,
      channels: fix && Number.isFinite(altitudeM) ? { altitudeM } : null,
      info: { fixType: !fix ? "none" : is2d ? "2d" : info.fixType, satellites: info.satellites },
    });
    altitudeM = NaN;
  };

  const enter = (timeField) => {
    const dayMs = timeOfDayMs(timeField);
    if (Number.isNaN(dayMs)) {
      // A receiver that has just started has no time yet, but it is there.
      onSample({ fix: null, info: { fixType: "none", satellites: 0 } });
      return false;
    }
    const ms = unwrap(dayMs);
    if (ms !== epoch.ms) {
      flush();
      epoch = { ms, dayMs, sent: false, lat: NaN, lon: NaN, speedKph: NaN, heading: NaN };
    }
    return true;
  };

  const place = (fields, at) => {
    epoch.lat = degrees(fields[at], fields[at + 1]);
    epoch.lon = degrees(fields[at + 2], fields[at + 3]);
  };

  const takeDate = (field) => {
    const offsetMs = dateMs(field) + epoch.dayMs - epoch.ms - skippedMs;
    if (Number.isNaN(offsetMs)) return;
    utcOffsetMs ??= offsetMs;
    const pauseMs = offsetMs - utcOffsetMs;
    // Some receivers turn the date a sentence before or after the time.
    const nearMidnight = epoch.dayMs < 2000 || epoch.dayMs > DAY_MS - 2000;
    if (pauseMs > 0 && pauseMs < LONGEST_PAUSE_MS && !nearMidnight) skippedMs += pauseMs;
  };

  const readers = {
    RMC: (fields) => {
      if (!enter(fields[1])) return;
      if (fields[2] === "A" && !["N", "E", "M"].includes(fields[12])) {
        place(fields, 3);
        epoch.speedKph = number(fields[7]) * KPH_PER_KNOT;
        epoch.heading = number(fields[8]);
        takeDate(fields[9]);
      } else epoch.lat = NaN;
      flush();
    },
    GGA: (fields) => {
      if (!enter(fields[1])) return;
      const fixType = GGA_FIX_TYPES[Number(fields[6])];
      info.satellites = Number(fields[7]) || 0;
      if (!fixType) return;
      info.fixType = fixType;
      altitudeM = number(fields[9]);
      place(fields, 2);
    },
    VTG: (fields) => {
      epoch.heading = number(fields[1]);
      epoch.speedKph = number(fields[fields[2] === "T" || fields.length > 5 ? 7 : 4]);
    },
    GSA: (fields) => {
      is2d = fields[2] === "2";
    },
  };

  return {
    /** `sentence` is the text between `$` and `*`. */
    read: (sentence) => {
      if (sentence[0] !== "P") readers[sentence.slice(2, 5)]?.(sentence.split(","));
    },
    flush,
  };
};
