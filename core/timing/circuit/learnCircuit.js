import { t } from "../../text/i18n.js";
import { GATE_WIDTH_M, lineCentre } from "../../utils/geo.js";
import { clearanceM, corneringLevel, gateAt, measureLap } from "./lapShape.js";

const MOST_OUTLINE_POINTS = 400;
// The line goes this far before the braking point, where every lap is on the same course.
const STRAIGHT_AHEAD_S = 1.5;
const CANDIDATES = 12;
const ROOM_WANTED_M = GATE_WIDTH_M;

/** Speed over the next moments, marked down for any cornering in them or just before. */
const straightScores = (shape) => {
  const { speed, sideways, count, stepS } = shape;
  const level = corneringLevel(shape) || 1;
  const ahead = Math.ceil(STRAIGHT_AHEAD_S / stepS);
  const scores = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const [before, after] = [(index + count - 1) % count, (index + ahead) % count];
    const cornering =
      Math.abs(sideways[before]) + Math.abs(sideways[index]) + Math.abs(sideways[after]);
    scores[index] = (speed[index] + speed[after]) / (1 + cornering / (6 * level));
  }
  return scores;
};

/** The sample for the start line: fast, straight, and clear of other stretches if it can be. */
const findStart = (shape) => {
  const scores = straightScores(shape);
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

const outlineFrom = ({ plane, x, y, count }, start) => {
  const stride = Math.ceil(count / MOST_OUTLINE_POINTS);
  const outline = [];
  for (let step = 0; step < count; step += stride) {
    const index = (start + step) % count;
    const { lat, lon } = plane.toLatLon(x[index], y[index]);
    outline.push({ lat: roundDegrees(lat), lon: roundDegrees(lon) });
  }
  return outline;
};

/** What a closed loop `[{tMs, lat, lon}]` says of its track. The outline begins at the line. */
export const learnCircuit = (loop) => {
  const shape = measureLap(loop);
  if (!shape) throw new Error(t("tracks:faults.loopTooShort"));
  const start = findStart(shape);
  const startLine = gateAt(shape, start);
  return {
    startLine,
    headingDeg: startLine.headingDeg,
    lengthM: Math.round(shape.lengthM),
    outline: outlineFrom(shape, start),
    location: lineCentre(startLine),
  };
};
