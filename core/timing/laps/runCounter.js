import { clamp } from "../numbers.js";
import { crossingOf, GRACE_M, offsetOnGateM, pastGateM, wayOfHeading } from "./gate.js";
import { createPassWatch } from "./passes.js";

// Every figure here is assumed.
const AT_REST_MPS = 1;
// The launch is traced back from the time that it takes to gain this much speed.
const LAUNCH_GAIN_MPS = 3;
// It is found to this share of the time between two samples.
const LAUNCH_ERROR_SHARE = 0.25;
// A car waits on the line if it is within its own length of it. Drift may put it further beyond the
// line, and as far before a line that was itself placed where the car once waited.
const ON_LINE = { metres: 3, sigmas: 2, driftM: 15 };
const RUN_UP_M = 150;
const STRAY_SIGMAS = 3;
const ABANDONED_MS = 20_000;
const SHORTEST_RUN_M = 50;
// A pass beyond the finish line's ends counts only after this share of the course.
const DUE_SHARE = 0.8;
// A slower run may have been a drive to the paddock, and says nothing of the course's direction.
const SLOWEST_RUN_MPS = 7;

const reachM = ({ strayM }) => GRACE_M + STRAY_SIGMAS * strayM;

/** Whether a course leads through its finish before its end, as a sprint of a lap and a half does. */
const passesFinishEarly = ({ outline }, plane, finishGate) => {
  const early = (outline ?? [])
    .slice(0, DUE_SHARE * outline?.length)
    .map(({ lat, lon }) => plane.toXY(lat, lon));
  return early.some((place, i) => i > 0 && crossingOf(finishGate, early[i - 1], place, 0));
};

/**
 * Times runs from a start line to a finish line. `timer` hears `beginLap(pass)`, and then
 * `addLap(start, end)` if the run is finished, and `leaveLap()` however it ends.
 */
export const createRunCounter = ({ plane, gate, finishGate, headingDeg, track, trace, timer }) => {
  const isLapped = passesFinishEarly(track, plane, finishGate);
  let startWay = wayOfHeading(gate, headingDeg);
  let finishWay = wayOfHeading(finishGate, track.finishLine.headingDeg);
  let start = null;
  // The last point at rest, and the first after it while the launch is still to be traced.
  let [rest, firstMove] = [null, null];
  let movedMs = 0;

  const begin = (pass) => {
    pass.isFromRest = rest !== null && pass.travelM - rest.travelM < RUN_UP_M;
    timer.beginLap((start = timer.stamp(pass)));
  };

  const leave = () => {
    if (start) timer.leaveLap();
    start = null;
  };

  const passStart = (pass) => {
    if (pass.beyondM > reachM(pass)) return;
    const isUnderWay = start !== null && !(rest?.tMs > start.tMs + 1000);
    if (pass.way === -startWay) {
      if (!isUnderWay) leave();
      if (pass.beyondM <= 0) timer.reject("wrongWay");
      return;
    }
    // An autocross course may lead through its own start.
    const isOnCourse =
      isUnderWay &&
      (start.isFromRest ||
        (isLapped && pass.travelM - start.travelM < timer.lapLengthM()) ||
        pass.beyondM > 0 ||
        (pass.way !== start.way && pass.speed < start.speed));
    if (!isOnCourse) begin(pass);
  };

  const passFinish = (pass) => {
    if (!start || pass.way === -finishWay) return;
    const drivenM = pass.travelM - start.travelM;
    const isEarly = drivenM < DUE_SHARE * timer.lapLengthM();
    if (drivenM < SHORTEST_RUN_M || pass.beyondM > reachM(pass)) return;
    if (isEarly && (isLapped || pass.beyondM > 0)) return;
    if (1000 * drivenM > SLOWEST_RUN_MPS * (pass.tMs - start.tMs)) {
      [startWay, finishWay] = [start.way, pass.way];
    }
    timer.addLap(start, timer.stamp(pass));
    leave();
  };

  const launch = (point) => {
    const way = pastGateM(gate, point) > pastGateM(gate, rest) ? 1 : -1;
    const pastM = (startWay ?? way) * pastGateM(gate, rest);
    const beforeM = track.isLineLearned
      ? ON_LINE.driftM
      : ON_LINE.metres + ON_LINE.sigmas * rest.strayM;
    const beyondM = Math.abs(offsetOnGateM(gate, rest)) - gate.halfWidthM;
    if (way === -startWay || pastM < -beforeM || pastM > ON_LINE.driftM || beyondM > GRACE_M)
      return;
    const { tMs, speed } = firstMove;
    const launchMs = tMs - (speed * (point.tMs - tMs)) / (point.speed - speed);
    const { travelM, strayM } = rest;
    begin({
      tMs: clamp(launchMs, rest.tMs - 500, tMs),
      way,
      speed: 0,
      errorMs: LAUNCH_ERROR_SHARE * (tMs - rest.tMs),
      travelM,
      strayM,
      slipM: 0,
      sample: point.sample,
    });
  };

  const watches = [
    createPassWatch(finishGate, trace, passFinish),
    createPassWatch(gate, trace, passStart),
  ];

  const add = (from, to) => {
    if (from.speed < AT_REST_MPS) [rest, firstMove] = [from, to];
    else movedMs = from.tMs;
    for (const watch of watches) watch.add(from, to, null);
    if (from.tMs - movedMs > ABANDONED_MS) leave();
    if (!firstMove || to.speed < firstMove.speed + LAUNCH_GAIN_MPS) return;
    launch(to);
    firstMove = null;
  };

  return { add, follow: (...step) => watches.forEach((watch) => watch.follow(...step)) };
};
