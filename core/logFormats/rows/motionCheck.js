import { KPH_PER_KNOT } from "../../devices/protocols/nmea.js";
import { describeChannel } from "../../model/channels.js";
import { t } from "../../text/i18n.js";
import { distanceM, headingBetween, wrapDegrees } from "../../utils/geo.js";
import { quantile } from "./quantile.js";

const KPH_PER_UNIT = { "km/h": 1, mph: 1.609344, knots: KPH_PER_KNOT, "m/s": 3.6 };
const UNIT_SPELLINGS = { "km/h": /k[mp]h$/, mph: /mph$/, knots: /(kts?|knots)$/, "m/s": /mp?s$/ };
export const STANDARD_GRAVITY = 9.80665;

// All assumed. A stride is about a second of steady driving.
const STRIDE_MS = { least: 900, most: 3000 };
const LEAST_STRIDE_M = 5;
const STRIDES = { least: 10, enough: 200 };
/** As logarithms of a ratio. The unit that a file states has the benefit of the doubt. */
const SPEED_MISS = { stated: 0.3, other: 0.15 };
const HEADING_MISS_DEG = 50;
/** No tyre holds this many g for a tenth of a drive, so such a channel is in m/s². */
const MOST_G = 3.5;

/** The name of a speed's unit, from a lower-case key that ends in it, or null. */
export const speedUnitIn = (key) =>
  Object.keys(UNIT_SPELLINGS).find((unit) => UNIT_SPELLINGS[unit].test(key)) ?? null;

export const isForce = (name) => describeChannel(name).unit === "g";

const strideOf = (rows) => {
  const [from, middle, to] = [rows[0], rows[rows.length >> 1], rows.at(-1)];
  return {
    ...middle,
    lengthM: distanceM(from, to),
    pathKph: (3600 * distanceM(from, to)) / (to.tMs - from.tMs),
    pathDeg: headingBetween(from, to),
    isUnbroken: to.tMs - from.tMs <= STRIDE_MS.most,
  };
};

// A parked receiver wanders too, but not twice in a row at one speed in one direction.
const isSteady = (stride, before) =>
  stride.isUnbroken &&
  stride.lengthM >= LEAST_STRIDE_M &&
  Math.abs(stride.pathKph / before.pathKph - 1) < 0.3 &&
  Math.abs(wrapDegrees(stride.pathDeg - before.pathDeg)) < 25;

const findSpeedUnit = (strides, stated) => {
  const ratios = strides
    .filter(({ speed }) => speed !== null && speed >= 0)
    .map((s) => s.pathKph / s.speed);
  if (ratios.length < STRIDES.least) return stated ?? "km/h";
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

const findForceScales = (strides) => {
  const names = new Set(strides.flatMap(({ channels }) => Object.keys(channels ?? {})));
  const peakOf = (name) =>
    quantile(
      strides.map((s) => Math.abs(s.channels?.[name] ?? 0)),
      0.9,
    );
  return [...names]
    .filter((name) => peakOf(name) > MOST_G)
    .map((name) => [name, 1 / STANDARD_GRAVITY]);
};

/** Holds what a log says of its speed, heading and forces against the path that it drove. */
export const createMotionCheck = () => {
  const strides = [];
  let [rows, before] = [[], null];
  let [repeatsInStride, stridesWithRepeats] = [0, 0];

  const add = (row) => {
    const last = rows[rows.length - 1];
    if (row.lat === last?.lat && row.lon === last.lon) return void (repeatsInStride += 1);
    rows.push(row);
    if (row.tMs - rows[0].tMs < STRIDE_MS.least) return;
    const stride = strideOf(rows);
    if (before && isSteady(stride, before) && strides.length < STRIDES.enough) {
      strides.push(stride);
      if (repeatsInStride > 0) stridesWithRepeats += 1;
    }
    [rows, before, repeatsInStride] = [[row], stride, 0];
  };

  const findings = (statedUnit) => {
    const unit = findSpeedUnit(strides, statedUnit);
    const hasHeading = headingsFit(strides, 1);
    return {
      kphPerUnit: KPH_PER_UNIT[unit] ?? null,
      hasHeading,
      isMirrored: !hasHeading && headingsFit(strides, -1),
      repeatsPositions: stridesWithRepeats > 0,
      channelScales: strides.length < STRIDES.least ? [] : findForceScales(strides),
      notes: [
        !unit && t("logs:notes.speedDropped"),
        unit &&
          statedUnit &&
          unit !== statedUnit &&
          t("logs:notes.speedUnit", { statedUnit, unit }),
        !hasHeading && t("logs:notes.headingDropped"),
      ].filter(Boolean),
    };
  };

  return { add, findings, isDone: () => strides.length >= STRIDES.enough };
};
