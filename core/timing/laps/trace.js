import { floorIndex, lengthOf, mix } from "../numbers.js";
import { LONGEST_BRIDGE_MS } from "../signal/motionFilter.js";
import { OUTAGE_MS } from "../signal/prediction.js";

// Assumed: half an hour of driving. A longer lap is timed, but cannot become the reference.
const MOST_POINTS = 9000;
// Fitted: a receiver's swings are twice its measured error. Its slow drift cannot be measured from
// one fix to the next, and is taken as half of the accuracy that it claims, within reason.
const STRAY = { errors: 2, accuracyShare: 0.5, mostDriftM: 5 };
// Assumed: a position that slips from its speed and heading by more each second than its usual error
// and this share of the speed is on an excursion, which lasts about this long.
const EXCURSION = { speedShare: 0.04, memoryMs: 25_000 };
// Assumed: between its first and last, points this far apart are enough of a car that stands.
const PARKED = { mps: 1, intervalMs: 12_000 };

const isOnExcursion = ({ slipX, slipY, bearing, errorM, speed, gapMs }) => {
  const usualM = ((errorM + EXCURSION.speedShare * speed) * gapMs) / 1000;
  return bearing !== null && slipX * slipX + slipY * slipY > usualM * usualM;
};

const placeBetween = (from, to, travelM) => {
  const share = (travelM - from.travelM) / (to.travelM - from.travelM);
  const at = (name) => mix(from[name], to[name], share);
  return { tMs: at("tMs"), x: at("x"), y: at("y"), travelM };
};

/**
 * The recent drive, as points `{tMs, x, y, speed, strayM, slipX, slipY, travelM, path, sample}`.
 * `strayM` is how far the place may be off, as a standard deviation, and the slip is how far an
 * excursion has lately moved it. `travelM` sums the speed, so a stray position adds nothing to it.
 * `path` is the timed path since the sample before, which is empty after a gap too long to time.
 */
export const createTrace = () => {
  const points = [];
  let last = null;

  const stepM = (sample) => {
    const bySpeedM = ((last.speed + sample.speed) * sample.gapMs) / 2000;
    if (sample.gapMs <= OUTAGE_MS) return bySpeedM;
    const chordM = lengthOf(sample.x - last.x, sample.y - last.y);
    return sample.gapMs > LONGEST_BRIDGE_MS ? chordM : Math.max(chordM, bySpeedM);
  };

  /** Whether the latest point lies between two others at rest, and so adds nothing. */
  const isStillParked = (tMs) =>
    tMs - points.at(-2)?.tMs < PARKED.intervalMs &&
    Math.max(points.at(-2).speed, points.at(-1).speed) < PARKED.mps;

  const add = (sample, path) => {
    const { tMs, x, y, speed, errorM, accuracyM } = sample;
    const driftM = Math.min(STRAY.mostDriftM, STRAY.accuracyShare * accuracyM);
    const travelM = last ? last.travelM + stepM(sample) : 0;
    const kept = EXCURSION.memoryMs / (EXCURSION.memoryMs + sample.gapMs);
    const isSlipping = isOnExcursion(sample);
    const slipX = last ? kept * last.slipX + (isSlipping ? sample.slipX : 0) : 0;
    const slipY = last ? kept * last.slipY + (isSlipping ? sample.slipY : 0) : 0;
    const strayM = lengthOf(STRAY.errors * errorM, driftM);
    last = { tMs, x, y, speed, strayM, slipX, slipY, travelM, path, sample };
    if (speed < PARKED.mps && isStillParked(tMs)) points.pop();
    if (points.push(last) > 1.1 * MOST_POINTS) points.splice(0, points.length - MOST_POINTS);
    return last;
  };

  const indexAt = (tMs) => floorIndex(points.length, (i) => points[i].tMs, tMs);

  /** Where the car was every `strideM` before `travelM`, nearest first, back to the last long gap. */
  const placesBefore = (travelM, strideM, count) => {
    const places = [];
    for (let i = points.length - 1; i > 0 && places.length < count;) {
      const from = points[i - 1];
      const to = points[i];
      if (to.tMs - from.tMs > LONGEST_BRIDGE_MS) break;
      const wantedM = travelM - strideM * (places.length + 1);
      if (from.travelM >= wantedM) i--;
      else places.push(placeBetween(from, to, wantedM));
    }
    return places;
  };

  return {
    add,
    placesBefore,
    /** From the point before `fromMs` to the one after `toMs`, as far as they are held. */
    between: (fromMs, toMs = Infinity) => points.slice(indexAt(fromMs), indexAt(toMs) + 2),
    forgetBefore: (tMs) => points.splice(0, indexAt(tMs)),
  };
};
