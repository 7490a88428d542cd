// A target time is driven as the reference lap, run evenly faster or slower.
import { z } from "zod";

const TARGET_MS = { least: 10_000, most: 1_800_000 };
// A number pad has no colon, so with two points the first one ends the minutes.
const TYPED_TIME = /^(?:(\d+)(?:[:'’ ]|[.,](?=\d+[.,]))([0-5]?\d)|(\d+))(?:[.,:](\d*))?$/;

/** "1:54.5", "114,5" or "1.54.5" in ms, or NaN. */
const parseLapTime = (typed) => {
  const [, minutes = 0, seconds, secondsAlone, fraction = ""] = TYPED_TIME.exec(typed.trim()) ?? [];
  return Math.round(1000 * (60 * minutes + Number(`${seconds ?? secondsAlone}.${fraction}`)));
};

export const typedTargetSchema = z.object({
  targetMs: z
    .string()
    .transform(parseLapTime)
    .refine((ms) => ms >= TARGET_MS.least && ms <= TARGET_MS.most, {
      error: "recording:reference.badTarget",
    }),
});

const owedMs = (refLapMs, targetMs, overMs) => Math.round(overMs * (1 - targetMs / refLapMs));

/** The frame as it would be with the target as its reference. */
export const frameAgainstTarget = (frame, targetMs) => {
  const { refLapMs, refElapsedMs } = frame;
  if (refLapMs === null) return frame;
  if (frame.deltaMs === null) return { ...frame, refLapMs: targetMs };
  const deltaMs = frame.deltaMs + owedMs(refLapMs, targetMs, refElapsedMs);
  return { ...frame, refLapMs: targetMs, deltaMs, predictedMs: targetMs + deltaMs };
};

/** What a split gained against the target. Its stretch is `fromMs` to `toMs` on the reference. */
export const splitAgainstTarget = (split, { fromMs, toMs }, { refLapMs }, targetMs) => ({
  index: split.index,
  tMs: split.tMs,
  gainMs: split.gainMs + owedMs(refLapMs, targetMs, toMs - fromMs),
  totalMs: split.totalMs + owedMs(refLapMs, targetMs, toMs),
});
