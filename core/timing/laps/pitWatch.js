import { lengthOf } from "../numbers.js";

const STOPPED_MPS = 1.5;
// A spin stops a car for a few seconds, on or beside the track.
const PIT_STOP_MS = { offLine: 10_000, anywhere: 20_000 };
const OFF_LINE_M = 7;
const RACING_SHARE = 0.65;
const SLOWEST_RACING_MPS = 10;
export const FASTEST_LANE_MPS = 25;
const DRIVE_THROUGH = { ms: 5000, metres: 50, changeShare: 0.3 };
const REJOIN = { racingMs: 1500, onLineMs: 20_000, unseenM: 400 };

// A pit lane is driven straight and at a steady limit, which a slow corner is not.
const holdsCourse = (from, to) =>
  lengthOf(to.vx - from.vx, to.vy - from.vy) < DRIVE_THROUGH.changeShare * from.speed;

/**
 * Tells the pit lane from the track with no map of it: a long stop, or a long slow run away from
 * the racing line. `place` is the tracker's view, or null while there is no line to compare with.
 */
export const createPitWatch = () => {
  const state = { inPit: false, stintStartMs: null, racedAtMs: -Infinity, stoppedAtM: -Infinity };
  let topSpeed = 0;
  let movedAtMs = null;
  let laneFrom = null;
  let slowAtMs = 0;
  let offLineAtMs = 0;
  let slowAtM = 0;

  const enter = (sample) => {
    [state.inPit, state.stintStartMs] = [true, null];
    [slowAtMs, offLineAtMs, slowAtM] = [sample.tMs, sample.tMs, sample.odometerM];
  };

  /** True at the moment that a visit to the pits becomes clear. */
  const add = (sample, place) => {
    const { tMs, speed, odometerM } = sample;
    topSpeed = Math.max(topSpeed, sample.hasJumped ? 0 : speed);
    const isOnLine = place !== null && place.isLocked && Math.abs(place.sideM) < OFF_LINE_M;
    const isOffLine = place !== null && !isOnLine;
    const isRacing = isOnLine
      ? speed > RACING_SHARE * place.usualSpeed
      : speed > Math.max(SLOWEST_RACING_MPS, RACING_SHARE * topSpeed);
    const isStopped = speed < STOPPED_MPS;

    if (!isStopped || movedAtMs === null) movedAtMs = tMs;
    if (isStopped) state.stoppedAtM = slowAtM = odometerM;
    if (isRacing) state.racedAtMs = tMs;
    else slowAtMs = tMs;
    if (!isOnLine || isStopped) offLineAtMs = tMs;

    if (state.inPit) {
      state.inPit =
        tMs - slowAtMs < REJOIN.racingMs &&
        tMs - offLineAtMs < REJOIN.onLineMs &&
        (place !== null || odometerM - slowAtM < REJOIN.unseenM);
      if (!state.inPit) [state.stintStartMs, laneFrom] = [tMs, null];
      return false;
    }
    if (!isStopped) state.stintStartMs ??= tMs;
    const isLaneLike = isOffLine && !isRacing && speed < Math.min(FASTEST_LANE_MPS, topSpeed / 2);
    laneFrom = !isLaneLike ? null : laneFrom && holdsCourse(laneFrom, sample) ? laneFrom : sample;
    const isDriveThrough =
      laneFrom !== null &&
      tMs - laneFrom.tMs > DRIVE_THROUGH.ms &&
      odometerM - laneFrom.odometerM > DRIVE_THROUGH.metres;
    // The tracker may take a slow move into the lane for drift.
    const isAside = isOffLine || Math.abs(place?.asideM) > OFF_LINE_M + sample.accuracyM;
    const isPitStop = tMs - movedAtMs > PIT_STOP_MS[isAside ? "offLine" : "anywhere"];
    if (isDriveThrough || isPitStop) enter(sample);
    return state.inPit;
  };

  return { add, enter, state };
};
