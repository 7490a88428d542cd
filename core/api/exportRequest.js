// What the app sends to have a video rendered. The server checks it against the same schema.
import { z } from "zod";
import { t } from "../text/i18n.js";

export const GAUGES = ["speed", "delta", "lapTime", "map"];
/** The overlay's figures change this often. */
export const TICK_MS = 100;
/** A lap's time stays on screen this long after the line. */
export const RESULT_HOLD_MS = 2000;
export const MAX_EXPORT_MS = 30 * 60_000;
export const MAX_PARTS = 8;
/** Map points lie on a square of this side, y down. No coordinates leave the phone. */
export const MAP_SIDE = 1000;
export const MAX_OUTLINE_POINTS = 400;

/** The result is at most 1080p, at no more than this rate. */
export const MAX_VIDEO_KBPS = 8000;
export const AUDIO_KBPS = 128;
export const mostExportBytes = (durationMs) =>
  Math.ceil((durationMs * (MAX_VIDEO_KBPS + AUDIO_KBPS)) / 8);

export const totalDurationMs = (parts) => parts.reduce((sum, part) => sum + part.durationMs, 0);

/** The time since the first frame on the drive's clock, which runs on through the video's `cuts`. */
export const drivenMsAt = (tick, cuts = []) =>
  cuts.reduce((ms, cut) => (cut.atMs <= tick * TICK_MS ? ms + cut.skippedMs : ms), tick * TICK_MS);

const DAY_MS = 86_400_000;
const series = (value) => z.array(value.nullable()).max(MAX_EXPORT_MS / TICK_MS + 1);
const mapPoint = z.tuple([z.int().min(0).max(MAP_SIDE), z.int().min(0).max(MAP_SIDE)]);

export const exportRequestSchema = z.object({
  parts: z
    .array(
      z.object({
        clipId: z.uuid(),
        fromMs: z.int().min(0).max(DAY_MS),
        durationMs: z.int().min(TICK_MS),
      }),
    )
    .min(1)
    .max(MAX_PARTS)
    .refine((parts) => totalDurationMs(parts) <= MAX_EXPORT_MS, {
      error: t("video:errors.tooLong", { limit: MAX_EXPORT_MS / 60_000 }),
    }),
  /** Each gauge that is present is drawn. A series has one value a tick, null where unknown. */
  overlay: z.object({
    speed: z
      .object({ unit: z.enum(["km/h", "mph"]), values: series(z.int().min(0).max(9999)) })
      .optional(),
    delta: z.object({ valuesMs: series(z.int().min(-DAY_MS).max(DAY_MS)) }).optional(),
    lapTime: z
      .object({
        laps: z
          .array(
            z.object({
              number: z.int().min(0).max(99_999),
              startMs: z.int().min(-DAY_MS).max(DAY_MS),
              timeMs: z.int().min(1).max(DAY_MS),
              reversed: z.boolean().optional(),
            }),
          )
          .max(500),
        /** Where the video skips some of the drive, as between two files or two runs. */
        cuts: z
          .array(z.object({ atMs: z.int().min(0), skippedMs: z.int().min(0).max(DAY_MS) }))
          .max(MAX_PARTS)
          .optional(),
        areRuns: z.boolean().optional(),
        /** The laps were timed at a start line that was learned from the driving. */
        isUnofficial: z.boolean().optional(),
      })
      .optional(),
    map: z
      .object({ outline: z.array(mapPoint).max(MAX_OUTLINE_POINTS), places: series(mapPoint) })
      .optional(),
  }),
});
