import { useMutation, useQuery } from "@tanstack/react-query";
import { db, logbookEvents } from "../../services/logbook/database.js";
import { queryClient } from "../../services/queryClient.js";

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

logbookEvents.on("write", (table) => {
  if (writtenTables.size === 0) setTimeout(refreshReaders, REFRESH_DELAY_MS);
  writtenTables.add(table);
});

/**
 * Reads the logbook, and reads again whenever one of `tables` is written. Rows that go by cascade
 * are not heard of, so name the parent table too.
 */
export const useLogbookQuery = (tables, key, read, options) =>
  useQuery({
    queryKey: ["logbook", ...[key].flat()],
    queryFn: async () => (await read(db)) ?? null,
    meta: { tables },
    ...options,
  });

export const useLogbookMutation = (write, options) =>
  useMutation({ mutationFn: (input) => write(db, input), ...options });
