import { readSeason } from "../../services/logbook/season.js";
import { listSessions } from "../../services/logbook/sessions.js";
import { useLogbookQuery } from "../common/useLogbook.js";

export const useSeason = (trackId) =>
  useLogbookQuery(["sessions", "laps", "vehicles"], ["season", trackId], (db) =>
    readSeason(db, trackId),
  );

export const useHasSessionsAt = (trackId) =>
  useLogbookQuery(
    ["sessions"],
    ["hasSessionsAt", trackId],
    async (db) => (await listSessions(db, { trackId, limit: 1 })).length > 0,
    { enabled: Boolean(trackId) },
  ).data;
