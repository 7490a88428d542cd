import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { listSessions } from "../../services/logbook/sessions.js";
import { useLogbookQuery } from "../common/useLogbook.js";

const PAGE_SIZE = 20;

/** The newest sessions, of one track or among `ids` if given. `showMore` reads further back. */
export const useRecentSessions = ({ trackId, ids } = {}) => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const wanted = { trackId, ids: ids?.slice(0, limit), limit };
  const query = useLogbookQuery(
    ["sessions", "laps", "vehicles"],
    ["recentSessions", wanted],
    (db) => listSessions(db, wanted),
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
