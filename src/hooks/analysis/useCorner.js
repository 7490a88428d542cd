import { keepPreviousData } from "@tanstack/react-query";
import { listRivals, openCorner, readCornerLines } from "../../services/logbook/cornerLaps.js";
import { useLogbookQuery } from "../common/useLogbook.js";

const TABLES = ["sessions", "laps", "teamLogs"];

export const useCorner = ({ sessionId, corner = 0, lapId, rivalId }) => {
  const choice = { sessionId, corner, lapId, rivalId };
  return useLogbookQuery(TABLES, ["corner", choice], (db) => openCorner(db, choice), {
    placeholderData: keepPreviousData,
    gcTime: 0,
    structuralSharing: false,
  });
};

export const useRivals = (session) =>
  useLogbookQuery(TABLES, ["cornerRivals", session.id], (db) => listRivals(db, session));

export const useCornerLines = (sessionId) =>
  useLogbookQuery(TABLES, ["cornerLines", sessionId], (db) => readCornerLines(db, sessionId));
