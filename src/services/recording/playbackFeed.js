import { clamp } from "../../../core/timing/numbers.js";

const STEP_MS = 20;
/** A throttled tab or a busy phone slows the playback down instead of skipping ahead. */
const LONGEST_STEP_MS = 250;

const firstAfter = (samples, tMs) => {
  const index = samples.findIndex((sample) => sample.tMs > tMs);
  return index < 0 ? samples.length : index;
};

/**
 * Plays a log to the recorder as if devices were sending it: the same callbacks and the same
 * epoch clock as a live feed. The log's time 0 is `startedAt`; playing starts after `afterMs`.
 */
export const openPlaybackFeed = (
  { fixes, channelRows = [], startedAt, speed, afterMs = -1 },
  { onFix, onChannels, onEnd },
) => {
  let nextFix = firstAfter(fixes, afterMs);
  let nextRow = firstAfter(channelRows, afterMs);
  let playedMs = Math.max(0, afterMs);
  let steppedAt = Date.now();
  let rate = speed;

  const play = (sample, send) => {
    playedMs = Math.max(playedMs, sample.tMs);
    send({ ...sample, tMs: startedAt + sample.tMs });
  };
  const playRowsUpTo = (tMs) => {
    while (channelRows[nextRow]?.tMs <= tMs) play(channelRows[nextRow++], onChannels);
  };

  const step = () => {
    const targetMs = playedMs + clamp(Date.now() - steppedAt, 0, LONGEST_STEP_MS) * rate;
    steppedAt = Date.now();
    while (fixes[nextFix]?.tMs <= targetMs) {
      playRowsUpTo(fixes[nextFix].tMs);
      play(fixes[nextFix++], onFix);
    }
    playRowsUpTo(targetMs);
    playedMs = targetMs;
    if (nextFix === fixes.length) {
      clearInterval(timer);
      onEnd();
    }
  };
  const timer = setInterval(step, STEP_MS);

  return {
    now: () => startedAt + playedMs,
    close: () => clearInterval(timer),
    setSpeed: (next) => {
      rate = next;
    },
  };
};
