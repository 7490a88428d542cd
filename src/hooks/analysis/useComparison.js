import { useIsFocused } from "@react-navigation/native";
import { MAX_LAPS } from "../../../core/analysis/comparison.js";
import {
  findChosenLaps,
  listSessionsWithLaps,
  openComparison,
} from "../../services/logbook/chosenLaps.js";
import { listLaps } from "../../services/logbook/laps.js";
import { useLogbookQuery } from "../common/useLogbook.js";

export { MAX_LAPS };
const TABLES = ["sessions", "laps"];

/** The laps that the route asks for, and the query that compares them. */
export const useComparison = ({ sessionId, lapIds }) => {
  // The tab stays mounted behind the Live timer, which must not wait for a comparison.
  const enabled = useIsFocused();
  const chosen = useLogbookQuery(
    TABLES,
    ["chosenLaps", { sessionId, lapIds }],
    (db) => findChosenLaps(db, { sessionId, lapIds }),
    { enabled },
  );
  const cuts = chosen.data?.map(({ lap, session }) => [lap, session.track?.startLine]);
  const comparison = useLogbookQuery(
    [],
    ["comparison", { cuts }],
    (db) => openComparison(db, chosen.data),
    { enabled: enabled && !!cuts, staleTime: Infinity, gcTime: 0, structuralSharing: false },
  );
  return { chosen: chosen.data ?? [], query: chosen.data ? comparison : chosen };
};

export const useSessionsWithLaps = () =>
  useLogbookQuery(TABLES, "sessionsWithLaps", listSessionsWithLaps);

export const useLapsToChoose = (sessionId) =>
  useLogbookQuery(TABLES, ["lapsToChoose", sessionId], (db) => listLaps(db, sessionId));
