import { useMutation, useQuery } from "@tanstack/react-query";
import { db } from "../../services/logbook/database.js";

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
