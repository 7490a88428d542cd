// zod reports every fault, which takes minutes on a million of them. These stop at the first.
import { z } from "zod";

export const MAX_LAPS = 10_000;
// The largest thing in a log is a track: an outline of 5,000 points, and its lines.
const MAX_VALUES = 20_000;
const MAX_LIST_LENGTH = 5000;

const isContainer = (value) => typeof value === "object" && value !== null;

const isSmall = (root) => {
  const containers = [root].filter(isContainer);
  let count = 0;
  for (const container of containers) {
    const values = Object.values(container);
    if (values.length > MAX_LIST_LENGTH || (count += values.length) > MAX_VALUES) return false;
    for (const value of values) if (isContainer(value)) containers.push(value);
  }
  return true;
};

/** `schema`, for a value that is small enough to check. */
export const smallValue = (schema) =>
  z.unknown().refine(isSmall, `Holds over ${MAX_LIST_LENGTH} values.`).pipe(schema);

/** A list of up to `max` small items, which is refused at its first faulty one. */
export const longList = (itemSchema, max) => {
  const guarded = smallValue(itemSchema);
  return z
    .unknown()
    .refine(Array.isArray, { error: "Give a list.", abort: true })
    .refine((items) => items.length <= max, `Holds over ${max} items.`)
    .transform((items, context) => {
      const parsed = [];
      for (const item of items) {
        const { data, error } = (isSmall(item) ? itemSchema : guarded).safeParse(item);
        if (error) {
          const [{ path, message }] = error.issues;
          context.addIssue({ code: "custom", message, path: [parsed.length, ...path] });
          return z.NEVER;
        }
        parsed.push(data);
      }
      return parsed;
    });
};
