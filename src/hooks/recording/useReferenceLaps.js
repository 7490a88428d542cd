import { keepPreviousData } from "@tanstack/react-query";
import { fastestFirst } from "../../../core/model/lap.js";
import { listLaps } from "../../services/logbook/laps.js";
import {
  findRecord,
  listReferenceSessions,
  startOfDay,
} from "../../services/logbook/references.js";
import { useLogbookQuery } from "../common/useLogbook.js";

const TABLES = ["sessions", "laps"];

/** The driver's `todayBest` and `allTimeBest` on a track in the vehicle of that name, if any. */
export const useRecords = (trackId = null, vehicleName) =>
  useLogbookQuery(
    [...TABLES, "vehicles"],
    ["records", trackId, vehicleName],
    async (db) => ({
      todayBest: await findRecord(db, { trackId, vehicleName, since: startOfDay(Date.now()) }),
      allTimeBest: await findRecord(db, { trackId, vehicleName }),
    }),
    { gcTime: 0, placeholderData: keepPreviousData },
  ).data;

export const useReferenceSessions = (track) =>
  useLogbookQuery(TABLES, ["referenceSessions", track.id], (db) =>
    listReferenceSessions(db, track),
  );

export const useValidLaps = (sessionId) =>
  useLogbookQuery(TABLES, ["validLaps", sessionId], async (db) =>
    (await listLaps(db, sessionId)).filter((lap) => lap.valid).sort(fastestFirst),
  );
