import { keepPreviousData, useMutation } from "@tanstack/react-query";
import { pickFile } from "../../services/files/fileService";
import { listClips, shiftTake } from "../../services/logbook/clips.js";
import { listLaps } from "../../services/logbook/laps.js";
import { readFixes } from "../../services/logbook/samples.js";
import { getSession } from "../../services/logbook/sessions.js";
import { takesOf } from "../../services/video/clipTimeline.js";
import { deleteTake } from "../../services/video/sessionMedia.js";
import { clipLibrary } from "../../services/video/videoService.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";

const WINDOW_MS = 10_000;
const STALE_FIX_MS = 1500;

/** `{session, laps, takes}`. */
export const useSessionVideo = (sessionId) =>
  useLogbookQuery(["sessions", "laps", "clips"], ["sessionVideo", sessionId], async (db) => ({
    session: await getSession(db, sessionId),
    laps: await listLaps(db, sessionId),
    takes: takesOf(await listClips(db, sessionId)),
  }));

export const useAddVideoFile = (sessionId) =>
  useMutation({
    mutationFn: async () => {
      const picked = await pickFile({ types: ["video/*"] });
      return picked && clipLibrary.addPicked(sessionId, picked);
    },
    meta: { showsOwnError: true },
  });

export const useShiftTake = (take) =>
  useLogbookMutation((db, byMs) =>
    shiftTake(db, { sessionId: take.clips[0].sessionId, takeId: take.id, byMs }),
  );

export const useRemoveTake = () => useMutation({ mutationFn: deleteTake });

/** The logged speed at session time `tMs`, or null. */
export const useSpeedAt = (sessionId, tMs) => {
  const fromMs = Math.floor(tMs / WINDOW_MS) * WINDOW_MS;
  const { data: fixes = [] } = useLogbookQuery(
    [],
    ["videoFixes", sessionId, fromMs],
    (db) => readFixes(db, sessionId, { fromMs: fromMs - STALE_FIX_MS, toMs: fromMs + WINDOW_MS }),
    { placeholderData: keepPreviousData, gcTime: WINDOW_MS },
  );
  return fixes.findLast((fix) => fix.tMs <= tMs && tMs - fix.tMs < STALE_FIX_MS)?.speedKph ?? null;
};
