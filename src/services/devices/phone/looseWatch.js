import { isPhoneLoose, STEADINESS_WINDOW_MS } from "../../../../core/timing/motion/steadiness.js";

const JUDGE_EVERY_MS = 1000;

/** Tells `onVerdict` each second whether `phone` seems loose, until the returned function is called. */
export const watchLooseness = (phone, onVerdict) => {
  const rows = [];
  let judgedAtMs = -Infinity;
  return phone.subscribe(({ channels, ageMs }) => {
    if (!channels) return;
    const tMs = Math.round(performance.now() - ageMs);
    rows.push({ tMs, channels });
    while (tMs - rows[0].tMs > STEADINESS_WINDOW_MS) rows.shift();
    if (tMs - judgedAtMs < JUDGE_EVERY_MS) return;
    judgedAtMs = tMs;
    onVerdict(isPhoneLoose(rows));
  });
};
