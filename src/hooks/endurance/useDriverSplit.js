import { useMemo, useState } from "react";
import { splitByDriver, stintsWithDrivers } from "../../../core/analysis/drivers.js";
import { updateSession } from "../../services/logbook/sessions.js";
import { useLogbookMutation } from "../common/useLogbook.js";

/** A summary's `laps` and `figures` for the chosen `driver`, or for the whole car; and its `stints`. */
export const useDriverSplit = (summary) => {
  const { session, laps: allLaps } = summary;
  const [chosen, setDriver] = useState(null);
  const [shares, stints] = useMemo(
    () => [splitByDriver(allLaps, session.lineup), stintsWithDrivers(allLaps, session.lineup)],
    [allLaps, session.lineup],
  );
  const { driver = null, laps, figures } = shares.find((one) => one.driver === chosen) ?? summary;
  return { session, allLaps, shares, stints, driver, setDriver, laps, figures };
};

export const useLineupChange = (sessionId) =>
  useLogbookMutation((db, lineup) => updateSession(db, sessionId, { lineup })).mutate;
