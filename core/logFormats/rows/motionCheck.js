import { KPH_PER_KNOT } from "../../devices/protocols/nmea.js";
import { t } from "../../text/i18n.js";
import { distanceM, headingBetween, wrapDegrees } from "../../utils/geo.js";
import { checkForces, forcesBetween } from "./forceCheck.js";
import { quantile } from "./quantile.js";

const KPH_PER_UNIT = { "km/h": 1, mph: 1.609344, knots: KPH_PER_KNOT, "m/s": 3.6 };
const UNIT_SPELLINGS = { "km/h": /k[mp]h$/, mph: /mph$/, knots: /(kts?|knots)$/, "m/s": /mp?s$/ };

// All assumed. A stride is about a second of steady driving.
const STRIDE_MS = { least: 900, most: 3000 };
const LEAST_STRIDE_M = 5;
const STRIDES = { least: 10, enough: 200 };
/** As logarithms of a ratio. The unit that a file states has the benefit of the doubt. */
const SPEED_MISS = { stated: 0.3, other: 0.15 };
const HEADING_MISS_DEG = 50;

/** The name of a speed's unit, from a lower-case key that ends in it, or null. */
export const speedUnitIn = (key) =>
  Object.keys(UNIT_SPELLINGS).find((unit) => UNIT_SPELLINGS[unit].test(key)) ?? null;

const strideOf = (rows) => {
  const [from, middle, to] = [rows[0], rows[rows.length >> 1], rows.at(-1)];
  const [lengthM, timeMs] = [distanceM(from, to), to.tMs - from.tMs];
  return {
    speed: middle.speed,
    heading: middle.heading,
    lengthM,
    timeMs,
    pathKph: (3600 * lengthM) / timeMs,
    pathDeg: headingBetween(from, to),
  };
};

// A parked receiver wanders too, but not twice in a row at one speed in one direction.
const isSteady = (stride, before) =>
  stride.timeMs <= STRIDE_MS.most &&
  stride.lengthM >= LEAST_STRIDE_M &&
  Math.abs(stride.pathKph / before.pathKph - 1) < 0.3 &&
  Math.abs(wrapDegrees(stride.pathDeg - before.pathDeg)) < 25;

const findSpeedUnit = (strides, stated) => {
  const ratios = strides
    .filter(({ speed }) => speed !== null && speed >= 0)
    .map((s) => s.pathKph / s.speed);
  if (ratios.length < (stated ? STRIDES.least : 1)) return stated ?? "km/h";
  const miss = (unit) => Math.abs(Math.log(quantile(ratios, 0.5) / KPH_PER_UNIT[unit]));
  const [nearest] = Object.keys(KPH_PER_UNIT).sort((a, b) => miss(a) - miss(b));
  if (miss(stated) <= SPEED_MISS.stated) return stated;
  return miss(nearest) <= SPEED_MISS.other ? nearest : null;
};

// Each point of the compass is judged alone, as a heading that lost its sign is right half the time.
const headingsFit = (strides, sign) => {
  const points = [0, 1, 2, 3].map(() => ({ right: 0, wrong: 0 }));
  for (const { heading, pathDeg } of strides) {
    if (heading === null) continue;
    const isRight = Math.abs(wrapDegrees(heading - sign * pathDeg)) <= HEADING_MISS_DEG;
    points[Math.round(pathDeg / 90) % 4][isRight ? "right" : "wrong"] += 1;
  }
  return points.every(({ right, wrong }) => wrong < STRIDES.least || wrong <= 2 * right);
};

/** Holds what a log says of its speed, heading and forces against the path that it drove. */
export const createMotionCheck = () => {
  const strides = [];
  let [rows, before] = [[], null];
  let [repeatsInStride, stridesWithRepeats] = [0, 0];
  // The latest readings in this stride and in the one before. They may come in rows of their own.
  let [readings, channels] = [{}, {}];

  const isDone = () => strides.length >= STRIDES.enough;

  const add = (row) => {
    if (isDone()) return;
    const last = rows[rows.length - 1];
    if (row.lat === last?.lat && row.lon === last.lon) return void (repeatsInStride += 1);
    rows.push(row);
    if (row.tMs - rows[0].tMs < STRIDE_MS.least) return;
    const stride = strideOf(rows);
    if (before && isSteady(stride, before)) {
      strides.push({ ...stride, channels, ...forcesBetween(before, stride) });
      if (repeatsInStride > 0) stridesWithRepeats += 1;
    }
    [rows, before, repeatsInStride] = [[row], stride, 0];
    [channels, readings] = [readings, {}];
  };

  const addReadings = (row) => Object.assign(readings, row.channels);

  const findings = (statedUnit) => {
    const unit = findSpeedUnit(strides, statedUnit);
    const hasHeading = headingsFit(strides, 1);
    const { mendChannels, notes } = checkForces(strides);
    const isMislabelled = unit && statedUnit && unit !== statedUnit;
    return {
      kphPerUnit: KPH_PER_UNIT[unit] ?? null,
      hasHeading,
      isMirrored: !hasHeading && headingsFit(strides, -1),
      repeatsPositions: stridesWithRepeats > 0,
      mendChannels,
      notes: [
        !unit && t("logs:notes.speedDropped"),
        isMislabelled && t("logs:notes.speedUnit", { statedUnit, unit }),
        !hasHeading && t("logs:notes.headingDropped"),
        ...notes,
      ].filter(Boolean),
    };
  };

  return { add, addReadings, findings, isDone };
};
