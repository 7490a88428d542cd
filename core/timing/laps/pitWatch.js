import { lengthOf } from "../numbers.js";
import { placeOfCar, placeOn, valueAt } from "./route.js";
import { TRACK_SIDE_M } from "./usualCrossing.js";

// Every figure here is assumed.
const STOPPED_MPS = 1.5;
const SHORTEST_STOP_MS = 3000;
// How long a stop must last to be a pit stop: with neither, one or both of being near the line and
// beside the track. A spin stops a car for a few seconds, and a red flag for some minutes.
const PIT_STOP_MS = [600_000, 20_000, 10_000];
const NEAR_LINE = { metres: 400, lapShare: 0.15 };
const RACING = { share: 0.65, slowestMps: 10 };
const REJOIN = { racingMs: 1500, onRouteMs: 20_000, unmappedM: 400 };
// A start from the grid gains speed without a pause, until it is past any pit lane's limit.
const LAUNCH = { overMs: 900, mps2: 0.5, mps: 24, topSpeedShare: 0.7 };
// A long wait on the grid passes for a pit stop at first. The car then rolls no further than this.
const GRID_CREEP_M = 30;
// A car rolls up to the grid for this long. A spin, or a race pit stop, is more sudden.
const GRID_APPROACH_MS = 10_000;
const LOOK_EVERY_MS = 900;
const MOST_STOPS = 100;

/**
 * Notes the car's stops, and tells the pits from the track with no map of them. A stop is
 * `{fromMs, toMs, x, y, travelM, isLaunch}`. `onChange` is called when one turns out otherwise.
 */
export const createPitWatch = (gate, usualRoute, onChange) => {
  // `trackM` is the distance driven outside the pits.
  const state = { inPit: false, enteredMs: -Infinity, stintStartMs: null, trackM: 0, stops: [] };
  let [stop, launch, rejoin] = [null, null, null];
  let [seenTopSpeed, lookedMs, fastMs, inPitM] = [0, -Infinity, -Infinity, 0];

  const topSpeed = () => usualRoute()?.topSpeed ?? seenTopSpeed;

  const isPitStop = (halt) => {
    const route = usualRoute();
    const nearM = Math.min(NEAR_LINE.metres, NEAR_LINE.lapShare * (route?.lengthM ?? Infinity));
    const isNearLine = lengthOf(halt.x - gate.x, halt.y - gate.y) < nearM;
    if (route) halt.isAside ??= !placeOn(route, halt, TRACK_SIDE_M + halt.strayM);
    return halt.toMs - halt.fromMs > PIT_STOP_MS[route ? isNearLine + halt.isAside : 1];
  };

  const enter = ({ tMs, travelM }) => {
    [state.inPit, state.enteredMs, state.stintStartMs] = [true, tMs, null];
    rejoin = { slowMs: tMs, offRouteMs: tMs, travelM };
  };

  const hasRejoined = (point) => {
    const { tMs, speed } = point;
    const route = usualRoute();
    const place = route && placeOfCar(route, point, TRACK_SIDE_M + point.strayM);
    const usualSpeed = place ? valueAt(route, place, "speed") : topSpeed();
    if (speed < Math.max(RACING.slowestMps, RACING.share * usualSpeed)) rejoin.slowMs = tMs;
    if (!place) rejoin.offRouteMs = tMs;
    return (
      tMs - rejoin.slowMs > REJOIN.racingMs ||
      tMs - rejoin.offRouteMs > REJOIN.onRouteMs ||
      (!route && point.travelM - rejoin.travelM > REJOIN.unmappedM)
    );
  };

  const followLaunch = ({ tMs, speed }) => {
    if (speed > Math.min(LAUNCH.mps, LAUNCH.topSpeedShare * launch.topSpeed)) launch = null;
    else if (tMs - launch.tMs < LAUNCH.overMs) return;
    else if (1000 * (speed - launch.speed) > LAUNCH.mps2 * (tMs - launch.tMs)) {
      Object.assign(launch, { tMs, speed });
    } else {
      launch.stop.isLaunch = false;
      launch = null;
      onChange();
    }
  };

  const stand = (from, point) => {
    const { tMs, x, y, travelM, strayM } = point;
    stop ??= { fromMs: from.tMs, toMs: tMs, x, y, travelM, strayM, isLaunch: false };
    stop.toMs = tMs;
    if (tMs - stop.fromMs < SHORTEST_STOP_MS) return;
    if (state.stops.at(-1) !== stop) state.stops = [...state.stops, stop].slice(-MOST_STOPS);
    if (stop.isKnown || !isPitStop(stop)) return;
    stop.isKnown = true;
    enter(point);
    onChange();
  };

  const pullAway = (point) => {
    if (state.inPit) enter(point);
    const mayBeGrid = inPitM < GRID_CREEP_M && stop.fromMs - fastMs > GRID_APPROACH_MS;
    if (state.stops.at(-1) === stop && mayBeGrid) {
      stop.isLaunch = true;
      // Before the car has raced, its top speed says nothing.
      const known = topSpeed() > RACING.slowestMps ? topSpeed() : Infinity;
      launch = { stop, tMs: point.tMs, speed: point.speed, topSpeed: known };
    }
    stop = null;
  };

  /** Takes the step between two trace points. */
  const add = (from, point) => {
    const { tMs, speed } = point;
    const stepM = point.travelM - from.travelM;
    if (!state.inPit) state.trackM += stepM;
    inPitM = state.inPit ? inPitM + stepM : 0;
    if (launch) followLaunch(point);
    // Some loggers pause while the car stands.
    const hasPaused =
      point.path.length === 0 &&
      from.speed < RACING.slowestMps &&
      1000 * stepM < STOPPED_MPS * (tMs - from.tMs);
    if (speed < STOPPED_MPS || hasPaused) return stand(from, point);
    if (stop) pullAway(point);
    if (speed > LAUNCH.mps) fastMs = tMs;
    if (speed > seenTopSpeed) seenTopSpeed = Math.max(seenTopSpeed, Math.min(speed, from.speed));
    if (state.inPit && tMs - lookedMs > LOOK_EVERY_MS) {
      lookedMs = tMs;
      state.inPit = !hasRejoined(point);
    }
    if (!state.inPit) state.stintStartMs ??= tMs;
  };

  return { add, enter, isPitStop, gate, state };
};
