import { lapRange, samplesIn } from "../model/lap.js";
import { t } from "../text/i18n.js";
import { recutLap } from "../timing/delta/outsideLap.js";
import { runNow } from "../timing/jobs.js";
import { gateOn } from "../timing/laps/gate.js";
import { distanceM, lineCentre, planeAround } from "../utils/geo.js";

const SAME_LINE_M = 0.05;

/**
 * A lap as if it had been timed at `line`: `{fixes, startMs, timeMs}` for matching, and
 * `sessionMsAt(lapMs)`. A lap is a closed loop, so the part before the line moves to its end.
 */
export const cutAtLine = ({ lap: { startMs, timeMs }, session, fixes }, line) => {
  const ownLine = session.track?.startLine;
  if (!line || (ownLine && distanceM(lineCentre(ownLine), lineCentre(line)) < SAME_LINE_M)) {
    return { fixes, startMs, timeMs, sessionMsAt: (lapMs) => startMs + lapMs };
  }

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
