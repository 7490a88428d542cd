import { t } from "../../text/i18n.js";
import { GATE_WIDTH_M, lineCentre } from "../../utils/geo.js";
import { placeOn } from "../laps/route.js";
import { lengthOf, square } from "../numbers.js";
import { clearanceM, corneringLevel, gateAt, measureLap } from "./lapShape.js";

const MOST_OUTLINE_POINTS = 400;
// Assumed: the line goes this long before the braking point, where every lap is on the same course,
// and this long after a corner, by when a phone that ran wide has come back.
const STRAIGHT_S = 2.5;
// Fitted: a real start line lies this far before the place where a car from the pits is up to speed,
// with this share of that as its standard deviation.
const BEFORE_EXIT = { metres: 220, lapShare: 0.2, sigmaShare: 0.7 };
// Fitted: a line that the car did not pass on its way out costs a lap, and is worth this share.
const UNPASSED_SHARE = 0.7;
// Assumed: one of this many best places has room for a gate.
const CANDIDATES = 12;

/** Speed over the next moments, marked down for any cornering in them or just before. */
const straightScores = (shape) => {
  const { speed, sideways, count, stepS } = shape;
  const level = corneringLevel(shape) || 1;
  const reach = Math.ceil(STRAIGHT_S / stepS);
  return speed.map((own, index) => {
    const before = (index + count - reach) % count;
    const after = (index + reach) % count;
    const cornering =
      Math.abs(sideways[before]) + Math.abs(sideways[index]) + Math.abs(sideways[after]);
    return (own + speed[after]) / (1 + cornering / (3 * level));
  });
};

/**
 * For each sample, how likely a real start line is there. A log that begins on the track was most
 * likely cut just before its line, and a line there leaves the most whole laps.
 */
const entryWeights = ({ x, y, east, north, speed, stepS }, entry) => {
  const awayM = x.map((_, i) =>
    east[i] * entry.east + north[i] * entry.north > 0
      ? lengthOf(x[i] - entry.x, y[i] - entry.y)
      : Infinity,
  );
  let lapM = 0;
  const alongM = speed.map((mps) => (lapM += mps * stepS));
  const beforeM = Math.min(BEFORE_EXIT.metres, BEFORE_EXIT.lapShare * lapM);
  const entryM = alongM[awayM.indexOf(Math.min(...awayM))];
  const likelihood = (offM) => Math.exp(-square(offM / (BEFORE_EXIT.sigmaShare * beforeM)) / 2);
  return alongM.map((metres, i) => {
    const afterM = (metres - entryM + lapM) % lapM || lapM;
    if (!entry.isFromPits) return likelihood(afterM);
    const heading = { x: east[i], y: north[i] };
    const isPassed =
      placeOn(entry.lane, { x: x[i], y: y[i] }, GATE_WIDTH_M / 2, heading)?.share > 0;
    const laneShare = isPassed ? 1 : UNPASSED_SHARE;
    return likelihood(afterM + beforeM) + laneShare * likelihood(afterM + beforeM - lapM);
  });
};

/** The sample for the start line: fast, straight, by the pit lane, and clear of other stretches. */
const findStart = (shape, entry) => {
  const weights = entry && entryWeights(shape, entry);
  const scores = straightScores(shape).map((score, i) => score * (weights?.[i] ?? 1));
  const lowest = scores.slice().sort().at(-CANDIDATES);
  let best = { index: 0, score: 0 };
  for (let index = 0; index < shape.count; index++) {
    if (scores[index] < lowest || scores[index] <= best.score) continue;
    const room = clearanceM(shape, index, GATE_WIDTH_M) / GATE_WIDTH_M;
    const score = scores[index] * (3 + room) * 0.25;
    if (score > best.score) best = { index, score };
  }
  return best.index;
};

const roundDegrees = (degrees) => Math.round(degrees * 1e6) / 1e6;

/** A Track's outline of `count` places. */
export const outlineOf = (count, placeAt) => {
  const stride = Math.ceil(count / MOST_OUTLINE_POINTS);
  return Array.from({ length: Math.ceil(count / stride) }, (_, i) => {
    const { lat, lon } = placeAt(i * stride);
    return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
  });
};

/** What a closed loop `[{tMs, lat, lon}]` says of its track. The outline begins at the line. */
export const learnCircuit = (loop, entry = null) => {
  const shape = measureLap(loop);
  if (!shape) throw new Error(t("tracks:faults.loopTooShort"));
  const { plane, x, y, count } = shape;
  const start = findStart(shape, entry);
  const startLine = gateAt(shape, start);
  return {
    startLine,
    isLineLearned: true,
    headingDeg: startLine.headingDeg,
    lengthM: Math.round(shape.lengthM),
    outline: outlineOf(count, (i) =>
      plane.toLatLon(x[(start + i) % count], y[(start + i) % count]),
    ),
    location: lineCentre(startLine),
  };
};
