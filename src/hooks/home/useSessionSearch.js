import { useMemo, useState } from "react";
import { readSessionIndex, searchSessions } from "../../services/logbook/sessionSearch.js";
import { useLogbookQuery } from "../common/useLogbook.js";

/** `filter` is null until the search is opened. `ids` are the matches, once they are known. */
export const useSessionSearch = () => {
  const [filter, setFilter] = useState(null);
  const { data: index, error } = useLogbookQuery(
    ["sessions", "vehicles"],
    "sessionIndex",
    readSessionIndex,
    {
      enabled: filter !== null,
      structuralSharing: false,
    },
  );
  return {
    filter,
    error,
    tracks: index?.tracks ?? [],
    ids: useMemo(
      () => (filter && index ? searchSessions(index, filter) : undefined),
      [filter, index],
    ),
    begin: () => setFilter({ text: "" }),
    change: (changes) => setFilter({ ...filter, ...changes }),
    end: () => setFilter(null),
  };
};
