import { readPracticeResult } from "../../services/recording/practiceResult.js";
import { listRecentChannels } from "../../services/recording/recentChannels.js";
import { useLogbookQuery } from "../common/useLogbook.js";

export const usePracticeResult = (sessionId) =>
  useLogbookQuery(["sessions", "laps"], ["practice", sessionId], (db) =>
    readPracticeResult(db, sessionId),
  ).data;

export const useRecentChannels = () =>
  useLogbookQuery(["sessions"], "recentChannels", listRecentChannels).data ?? [];
