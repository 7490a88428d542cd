import { cornerLinesOf } from "../model/track.js";
import { speedIn } from "../utils/format.js";
import { createSlowestPoint, slowestOf } from "./cornerSpeed.js";
import { lapFlash, splitFlash } from "./flashes.js";
import { cornerAt } from "./practice.js";
import { splitAgainstTarget } from "./target.js";

/** Follows the car from line to line, and makes the flash for each. */
export const createLineWatch = (timing, { splitMode, practiceAt, targetMs, units }) => {
  // The reference's time at each corner line, in the order of passing, as last seen.
  const linesMs = [];
  let slowest = createSlowestPoint();
  let nextOrder = 0;

  const beginStretch = (order) => ([slowest, nextOrder] = [createSlowestPoint(), order]);

  const slowestAgainstReference = ({ fromMs, toMs }) => {
    const { tMs, speedKph } = timing.referenceTrace();
    const referenceKph = slowestOf(speedKph.filter((_, i) => tMs[i] >= fromMs && tMs[i] <= toMs));
    if (referenceKph === null || slowest.kph() === null) return null;
    const shown = (kph) => Math.round(speedIn(units, kph)) + 0;
    return {
      speed: shown(slowest.kph()),
      gain: shown(slowest.kph() - referenceKph),
    };
  };

  const cornerFlash = (timed, order, tMs, frame) => {
    const toMs = (linesMs[order] = frame.refElapsedMs - (tMs - timed.tMs));
    const stretch = { fromMs: order === 0 ? 0 : (linesMs[order - 1] ?? toMs), toMs };
    const split = targetMs ? splitAgainstTarget(timed, stretch, frame, targetMs) : timed;
    const about = { track: timing.track(), deltaErrorMs: frame.deltaErrorMs };
    if (timed.index !== cornerAt(about.track, practiceAt))
      return splitFlash(split, { ...about, splitMode });
    return {
      ...splitFlash(split, about),
      isPractised: true,
      slowest: order === nextOrder ? slowestAgainstReference(stretch) : null,
    };
  };

  return {
    addSpeed: (speedKph) => slowest.add(speedKph),
    /** `frame` is the engine's at `tMs`, just after the line. Null if the car has lost its place. */
    split: (split, tMs, frame) => {
      const { index } = split;
      const order = frame.reversed ? cornerLinesOf(timing.track()).length - 1 - index : index;
      const flash = frame.deltaMs === null ? null : cornerFlash(split, order, tMs, frame);
      beginStretch(order + 1);
      return flash;
    },
    /** `before` is the frame shown last before the line. */
    lap: (lap, before) => {
      beginStretch(0);
      return lapFlash(lap, before, timing.track());
    },
  };
};
