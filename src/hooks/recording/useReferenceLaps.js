import { findAllTimeBest, listLaps } from "../../services/logbook/laps.js";
import { listReferenceSessions } from "../../services/logbook/references.js";
import { useLogbookQuery } from "../common/useLogbook.js";
import { useVehicles } from "../settings/useVehicles.js";

const TABLES = ["sessions", "laps"];

/** The driver's record on `track` in the vehicle of that name, or null. */
export const useAllTimeBest = (track, vehicleName) => {
  const typed = vehicleName.trim().toLowerCase();
  const vehicle = useVehicles().data?.find(({ name }) => name.toLowerCase() === typed);
  const isNewVehicle = typed !== "" && !vehicle;
  const [trackId, vehicleId] = [track?.id, vehicle?.id];
  const { data } = useLogbookQuery(
    TABLES,
    ["allTimeBest", trackId, vehicleId, isNewVehicle],
    (db) => (trackId && !isNewVehicle ? findAllTimeBest(db, { trackId, vehicleId }) : null),
  );
  return data ?? null;
};

export const useReferenceSessions = (track) =>
  useLogbookQuery(TABLES, ["referenceSessions", track.id], (db) =>
    listReferenceSessions(db, track),
  );

export const useValidLaps = (sessionId) =>
  useLogbookQuery(TABLES, ["validLaps", sessionId], async (db) =>
    (await listLaps(db, sessionId)).filter((lap) => lap.valid).sort((a, b) => a.timeMs - b.timeMs),
  );
