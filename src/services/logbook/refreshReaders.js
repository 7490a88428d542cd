import { queryClient } from "../queryClient.js";
import { logbookEvents } from "./database.js";

// A burst of writes, such as an import, refreshes each list once.
const REFRESH_DELAY_MS = 20;
const writtenTables = new Set();
const waiting = new Set();

// A read under way finishes first. Cancelled at each write, it might never finish.
const readAgain = async (query) => {
  if (waiting.has(query)) return;
  waiting.add(query);
  await Promise.allSettled([query.promise]);
  waiting.delete(query);
  queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
};

const refreshReaders = () => {
  const written = [...writtenTables];
  writtenTables.clear();
  const predicate = ({ meta }) => written.some((table) => meta?.tables?.includes(table));
  queryClient.getQueryCache().findAll({ predicate }).forEach(readAgain);
};

/** Reads a query again whenever one of its `meta.tables` is written. */
export const keepReadersFresh = () =>
  logbookEvents.on("write", (table) => {
    if (writtenTables.size === 0) setTimeout(refreshReaders, REFRESH_DELAY_MS);
    writtenTables.add(table);
  });
