import { debrief } from "../../../core/analysis/debrief.js";
import { listGaps } from "../../services/logbook/gaps.js";
import { listLaps, overruleLap } from "../../services/logbook/laps.js";
import { getSession } from "../../services/logbook/sessions.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";

const readSummary = async (db, sessionId) => {
  const session = await getSession(db, sessionId);
  if (!session) return null;
  const laps = await listLaps(db, sessionId);
  return { session, laps, gaps: await listGaps(db, sessionId), figures: debrief(laps) };
};

export const useSessionSummary = (sessionId) =>
  useLogbookQuery(["sessions", "laps", "gaps", "vehicles"], ["summary", sessionId], (db) =>
    readSummary(db, sessionId),
  );

export const useLapRuling = () =>
  useLogbookMutation((db, { lapId, valid }) => overruleLap(db, lapId, valid));
