import { planeAround } from "../../../../core/utils/geo.js";

const COMPARE_EVERY_MS = 900;
const MAX_APART_M = 30;
const MIN_SPEED_M_PER_MS = 0.004;
const MAX_MATCHES = 120;
const SMOOTHING = 0.5;
// A phone's position error drifts, so what was measured before a dropout fades.
const FADE_MS = 120_000;

/** The closest point of `path` to `fix`: its time, its velocity, and where it lies from the fix. */
const closestOn = (path, fix) => {
  const plane = planeAround(fix);
  let best = null;
  let from = plane.toXY(path[0].lat, path[0].lon);
  for (let index = 1; index < path.length; index++) {
    const to = plane.toXY(path[index].lat, path[index].lon);
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const share = Math.max(0, Math.min(1, -(from.x * dx + from.y * dy) / (dx * dx + dy * dy)));
    const x = from.x + share * dx;
    const y = from.y + share * dy;
    if (x * x + y * y < (best?.squareM ?? MAX_APART_M ** 2)) {
      const stepMs = path[index].tMs - path[index - 1].tMs;
      const tMs = path[index - 1].tMs + share * stepMs;
      best = { tMs, x, y, vx: dx / stepMs, vy: dy / stepMs, squareM: x * x + y * y };
    }
    from = to;
  }
  return best;
};

/**
 * Learns how a standby source differs from the one in use, in clock and in position, so that the
 * car does not jump when it takes over. 5 m of error is a third of a second in a slow corner.
 */
export const createStandbyAligner = () => {
  const matches = [];
  let comparedAtMs = -Infinity;
  let shift = { tMs: 0, x: 0, y: 0 };

  // A clock error shows in every direction of travel; a position error cancels round a lap.
  const clockErrorMs = () => {
    const weight = matches.reduce((sum, match) => sum + match.speed, 0);
    return matches.reduce((sum, match) => sum + match.speed * match.aheadMs, 0) / weight;
  };

  return {
    compare: (fix, path) => {
      if (path.length < 2 || fix.tMs - comparedAtMs < COMPARE_EVERY_MS) return;
      const match = closestOn(path, fix);
      const speed = match && Math.hypot(match.vx, match.vy);
      const isInside = match && match.tMs > path[0].tMs && match.tMs < path[path.length - 1].tMs;
      if (!isInside || speed < MIN_SPEED_M_PER_MS) return;
      comparedAtMs = fix.tMs;
      matches.push({ ...match, speed, aheadMs: match.tMs - fix.tMs });
      if (matches.length > MAX_MATCHES) matches.shift();

      shift = { tMs: clockErrorMs(), x: 0, y: 0 };
      matches.slice(-4).forEach(({ x, y, vx, vy, aheadMs }, index) => {
        const weight = index === 0 ? 1 : SMOOTHING;
        shift.x += weight * (x + vx * (shift.tMs - aheadMs) - shift.x);
        shift.y += weight * (y + vy * (shift.tMs - aheadMs) - shift.y);
      });
    },
    align: (fix) => {
      if (matches.length === 0) return fix;
      const fade = Math.exp(-Math.max(0, fix.tMs - comparedAtMs) / FADE_MS);
      const place = planeAround(fix).toLatLon(shift.x * fade, shift.y * fade);
      return { ...fix, ...place, tMs: Math.round(fix.tMs + shift.tMs) };
    },
  };
};
