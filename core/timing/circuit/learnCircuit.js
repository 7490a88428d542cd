import { t } from "../../text/i18n.js";
import { GATE_WIDTH_M, lineCentre } from "../../utils/geo.js";
import { clearanceM, corneringLevel, gateAt, measureLap } from "./lapShape.js";

const MOST_OUTLINE_POINTS = 400;
// Assumed: the line goes this far before the braking point, where every lap is on the same course,
// and this far after a corner, by when a phone that ran wide has come back.
const STRAIGHT_S = { ahead: 1.5, behind: 2.5 };
// Assumed: start lines lie this far from the middle of the pit lane, as a standard deviation. A lane
// lies no further from its straight.
const FROM_LANE_M = 150;
const CANDIDATES = 12;
const ROOM_WANTED_M = GATE_WIDTH_M;

/** Speed over the next moments, marked down for any cornering in them or just before. */
const straightScores = (shape) => {
  const { speed, sideways, count, stepS } = shape;
  const level = corneringLevel(shape) || 1;
  const [ahead, behind] = [STRAIGHT_S.ahead, STRAIGHT_S.behind].map((s) => Math.ceil(s / stepS));
  return speed.map((own, index) => {
    const before = (index + count - behind) % count;
    const after = (index + ahead) % count;
    const cornering =
      Math.abs(sideways[before]) + Math.abs(sideways[index]) + Math.abs(sideways[after]);
    return (own + speed[after]) / (1 + cornering / (3 * level));
  });
};

/** For each sample, how likely a real start line is there; null if the lane is not by this loop. */
const laneWeights = ({ plane, x, y, east, north }, pitLane) => {
  const [middle, exit] = [pitLane.middle, pitLane.exit].map(({ lat, lon }) => plane.toXY(lat, lon));
  const weights = x.map((_, i) => {
    const isSameWay = east[i] * (exit.x - middle.x) + north[i] * (exit.y - middle.y) > 0;
    const sigmasSquared = ((x[i] - middle.x) ** 2 + (y[i] - middle.y) ** 2) / FROM_LANE_M ** 2;
    return Math.exp(-sigmasSquared / 2) * (isSameWay ? 1 : 0.7);
  });
  return weights.some((weight) => weight > Math.exp(-1 / 2)) ? weights : null;
};

/** The sample for the start line: fast, straight, by the pit lane, and clear of other stretches. */
const findStart = (shape, pitLane) => {
  const weights = pitLane && laneWeights(shape, pitLane);
  const scores = straightScores(shape).map((score, i) => score * (weights?.[i] ?? 1));
  const lowest = scores.slice().sort().at(-CANDIDATES);
  let best = { index: 0, score: 0 };
  for (let index = 0; index < shape.count; index++) {
    if (scores[index] < lowest || scores[index] <= best.score) continue;
    const room = clearanceM(shape, index, ROOM_WANTED_M) / ROOM_WANTED_M;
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
export const learnCircuit = (loop, pitLane = null) => {
  const shape = measureLap(loop);
  if (!shape) throw new Error(t("tracks:faults.loopTooShort"));
  const { plane, x, y, count } = shape;
  const start = findStart(shape, pitLane);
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
