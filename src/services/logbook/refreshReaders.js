import { queryClient } from "../queryClient.js";
import { logbookEvents } from "./database.js";

// A burst of writes, such as an import, refreshes each list once.
const REFRESH_DELAY_MS = 20;
const writtenTables = new Set();

const refreshReaders = () => {
  const written = [...writtenTables];
  writtenTables.clear();
  const predicate = ({ meta }) => written.some((table) => meta?.tables?.includes(table));
  // A first read that is still under way would not be started again by invalidating alone.
  queryClient.cancelQueries({ predicate }).then(() => queryClient.invalidateQueries({ predicate }));
};

/** Reads a query again whenever one of its `meta.tables` is written. */
export const keepReadersFresh = () =>
  logbookEvents.on("write", (table) => {
    if (writtenTables.size === 0) setTimeout(refreshReaders, REFRESH_DELAY_MS);
    writtenTables.add(table);
  });
