import { useMemo, useState } from "react";
import {
  markNewDrivers,
  splitByDriver,
  stintsWithDrivers,
} from "../../../core/analysis/drivers.js";
import { updateSession } from "../../services/logbook/sessions.js";
import { useLogbookMutation } from "../common/useLogbook.js";

const splitUp = ({ laps, session: { lineup } }) => ({
  allLaps: markNewDrivers(laps, lineup),
  shares: splitByDriver(laps, lineup),
  allStints: stintsWithDrivers(laps, lineup),
});

/** A summary with the `laps`, `figures` and `stints` of the chosen `driver`, or of the whole car. */
export const useDriverSplit = (summary) => {
  const [chosen, setDriver] = useState(null);
  const { allLaps, shares, allStints } = useMemo(() => splitUp(summary), [summary]);
  const share = shares.find(({ driver }) => driver === chosen);
  const stints = allStints.filter(({ driver }) => !share || driver === chosen);
  return { ...summary, driver: null, laps: allLaps, ...share, stints, allLaps, shares, setDriver };
};

export const useLineupChange = (sessionId) =>
  useLogbookMutation((db, lineup) => updateSession(db, sessionId, { lineup })).mutate;
