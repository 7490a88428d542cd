import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { listSessions } from "../../services/logbook/sessions.js";
import { useLogbookQuery } from "../common/useLogbook.js";

const PAGE_SIZE = 20;

/** The newest sessions. `showMore` reads further back. */
export const useRecentSessions = () => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLogbookQuery(
    ["sessions", "laps", "vehicles"],
    ["recentSessions", limit],
    (db) => listSessions(db, { limit }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const showMore = () => {
    if (query.data?.length === limit) setLimit(2 * limit);
  };
  return { query, showMore };
};

export const useDownloadedLogs = () =>
  useLogbookQuery(["sessions", "laps"], "downloadedLogs", (db) =>
    listSessions(db, { kinds: ["shared"] }),
  ).data ?? [];
