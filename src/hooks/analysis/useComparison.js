import { useIsFocused } from "@react-navigation/native";
import { MAX_LAPS, recordedNamesOf } from "../../../core/analysis/comparison.js";
import { t } from "../../../core/text/i18n.js";
import {
  findChosenLaps,
  listSessionsWithLaps,
  openComparison,
} from "../../services/logbook/chosenLaps.js";
import { listLaps } from "../../services/logbook/laps.js";
import { freeRecordedNames } from "../../services/logbook/mathChannels.js";
import { showNotice } from "../../services/noticeService.js";
import { useLogbookQuery } from "../common/useLogbook.js";

export { MAX_LAPS };
const TABLES = ["sessions", "laps"];

const compare = async (db, chosen) => {
  const comparison = await openComparison(db, chosen);
  for (const rename of await freeRecordedNames(db, recordedNamesOf(comparison.traces))) {
    showNotice(t("analysis:maths.renamed", rename), "info");
  }
  return comparison;
};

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
  const cuts = chosen.data?.map(({ lap, session }) => [lap, { ...session.track, outline: null }]);
  const comparison = useLogbookQuery(
    [],
    ["comparison", { cuts }],
    (db) => compare(db, chosen.data),
    { enabled: enabled && !!cuts, staleTime: Infinity, gcTime: 0, structuralSharing: false },
  );
  return { chosen: chosen.data ?? [], query: chosen.data ? comparison : chosen };
};

export const useSessionsWithLaps = () =>
  useLogbookQuery(TABLES, "sessionsWithLaps", listSessionsWithLaps);

export const useLapsToChoose = (sessionId) =>
  useLogbookQuery(TABLES, ["lapsToChoose", sessionId], (db) => listLaps(db, sessionId));
