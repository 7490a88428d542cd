import { z } from "zod";
import { bestLap } from "../model/lap.js";

export const MAX_ARCHIVE_BYTES = 200_000_000;
export const LOGS_PER_PAGE = 50;

const MAX_NAME_LENGTH = 200;
const LAST_DATE_MS = 8.64e15;

const name = z.string().max(MAX_NAME_LENGTH).nullable();

/** What a list shows of a log without downloading it. */
export const logSummarySchema = z.object({
  trackName: name,
  vehicleName: name,
  startedAt: z.int().min(0).max(LAST_DATE_MS),
  lapCount: z.int().min(0),
  bestLapMs: z.number().positive().nullable(),
  isLineLearned: z.boolean().optional(),
});

export const summariseLog = ({ session: { track, vehicleName, startedAt }, laps }) => ({
  trackName: track?.name?.slice(0, MAX_NAME_LENGTH) ?? null,
  vehicleName: vehicleName?.slice(0, MAX_NAME_LENGTH) ?? null,
  startedAt: Math.round(startedAt),
  lapCount: laps.length,
  bestLapMs: bestLap(laps)?.timeMs ?? null,
  ...(track?.isLineLearned && { isLineLearned: true }),
});
