import { fastestFirst } from "../../../core/model/lap.js";
import { listLaps } from "../../services/logbook/laps.js";
import { findRecord, listReferenceSessions } from "../../services/logbook/references.js";
import { useLogbookQuery } from "../common/useLogbook.js";

const TABLES = ["sessions", "laps"];

/** The driver's record on `track` in the vehicle of that name, or null. */
export const useAllTimeBest = (track, vehicleName) =>
  useLogbookQuery([...TABLES, "vehicles"], ["allTimeBest", track?.id, vehicleName], (db) =>
    track?.id ? findRecord(db, track.id, vehicleName) : null,
  ).data ?? null;

export const useReferenceSessions = (track) =>
  useLogbookQuery(TABLES, ["referenceSessions", track.id], (db) =>
    listReferenceSessions(db, track),
  );

export const useValidLaps = (sessionId) =>
  useLogbookQuery(TABLES, ["validLaps", sessionId], async (db) =>
    (await listLaps(db, sessionId)).filter((lap) => lap.valid).sort(fastestFirst),
  );
