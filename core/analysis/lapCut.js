import { lapEndMs, lapRange, samplesIn } from "../model/lap.js";
import { t } from "../text/i18n.js";
import { recutLap } from "../timing/delta/outsideLap.js";
import { runNow } from "../timing/jobs.js";
import { crossingOf, gateOn, GRACE_M } from "../timing/laps/gate.js";
import { lengthOf } from "../timing/numbers.js";
import { distanceM, headingBetween, lineCentre, planeAround } from "../utils/geo.js";

const SAME_LINE_M = 0.05;
// Far enough from the line to show which way the car left it, whatever the receiver's scatter.
const UNDER_WAY_M = 15;
// Fixes are passed over for as long as it would take to reach the line at this speed.
const OUTRUNS_ALL_MPS = 200;

const isSamePlace = (line, other) =>
  Boolean(other) && distanceM(lineCentre(line), lineCentre(other)) < SAME_LINE_M;

/** The times at which `fixes` pass through `line`, either way. */
export const crossingTimes = (fixes, line) => {
  const plane = planeAround(lineCentre(line));
  const gate = gateOn(plane, line);
  const times = [];
  let [from, soonestMs] = [null, -Infinity];
  for (const { tMs, lat, lon } of fixes) {
    if (tMs < soonestMs) continue;
    const { x, y } = plane.toXY(lat, lon);
    const to = { tMs, x, y };
    const crossing = from && crossingOf(gate, from, to, GRACE_M);
    if (crossing) times.push(crossing.tMs);
    from = to;
    soonestMs = tMs + (1000 * (lengthOf(x, y) - gate.halfWidthM - GRACE_M)) / OUTRUNS_ALL_MPS;
  }
  return times;
};

const between = (fixes, startMs, endMs) => ({
  fixes,
  startMs,
  timeMs: endMs - startMs,
  sessionMsAt: (lapMs) => startMs + lapMs,
});

/** A lap is a closed loop, so the part before the line moves to its end. */
const cutLoop = ({ lap: { startMs, timeMs }, fixes }, line) => {
  const plane = planeAround(lineCentre(line));
  const cut = runNow(recutLap({ fixes, startMs, timeMs }, plane, gateOn(plane, line)));
  if (!cut) throw new Error(t("analysis:errors.missesLine"));
  const endMs = startMs + timeMs;
  const loop = fixes.filter(({ tMs }) => tMs >= startMs && tMs < endMs);
  const thrice = [-timeMs, 0, timeMs].flatMap((byMs) =>
    loop.map((fix) => ({ ...fix, tMs: fix.tMs + byMs })),
  );
  const cutMs = cut.startMs;
  return {
    fixes: samplesIn(thrice, lapRange({ startMs: cutMs, timeMs })),
    startMs: cutMs,
    timeMs,
    sessionMsAt: (lapMs) => cutMs + lapMs - (cutMs + lapMs > endMs ? timeMs : 0),
  };
};

const cutRun = ({ lap, session, fixes }, track) => {
  const timeAt = (field, ownMs) => {
    if (isSamePlace(track[field], session.track?.[field])) return ownMs;
    const [nearestMs] = crossingTimes(fixes, track[field]).sort(
      (a, b) => Math.abs(a - ownMs) - Math.abs(b - ownMs),
    );
    // A car that launches from the line never crosses it.
    const own = fixes.find(({ tMs }) => tMs >= ownMs);
    return nearestMs ?? (own && distanceM(own, lineCentre(track[field])) < GRACE_M ? ownMs : NaN);
  };
  const [startMs, endMs] = [timeAt("startLine", lap.startMs), timeAt("finishLine", lapEndMs(lap))];
  if (!(startMs < endMs)) throw new Error(t("analysis:errors.missesCourse"));
  return between(fixes, startMs, endMs);
};

/**
 * A lap or run as if it had been timed at the lines of `track`: `{fixes, startMs, timeMs}` for
 * matching, and `sessionMsAt(lapMs)`.
 */
export const cutAtLines = (recorded, track) => {
  const { lap, session, fixes } = recorded;
  if (track?.finishLine) return cutRun(recorded, track);
  if (session.track?.finishLine) throw new Error(t("analysis:errors.runAmongLaps"));
  return !track?.startLine || isSamePlace(track.startLine, session.track?.startLine)
    ? between(fixes, lap.startMs, lapEndMs(lap))
    : cutLoop(recorded, track.startLine);
};

/** The heading on which a cut lap leaves its line. Two copies of a track may differ on `reversed`. */
export const leavingHeadingOf = ({ fixes, startMs }) => {
  const start = fixes.findLast(({ tMs }) => tMs <= startMs) ?? fixes[0];
  const away = fixes.find((fix) => fix.tMs > startMs && distanceM(start, fix) > UNDER_WAY_M);
  return away ? headingBetween(start, away) : NaN;
};
