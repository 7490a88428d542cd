// zod reports every fault, which takes minutes on a million of them. These stop at the first.
import { z } from "zod";

export const MAX_LAPS = 10_000;
// The largest thing in a log is a track: an outline of 5,000 points, and its lines.
const MAX_VALUES = 20_000;
const MAX_LIST_LENGTH = 5000;

const isSmall = (root) => {
  const pending = [root];
  for (let seen = 0; pending.length > 0; seen += 1) {
    const value = pending.pop();
    if (typeof value !== "object" || value === null) continue;
    const inner = Object.values(value);
    if (inner.length > MAX_LIST_LENGTH || seen + pending.length > MAX_VALUES) return false;
    pending.push(...inner);
  }
  return true;
};

/** `schema`, for a value that is small enough to check. */
export const smallValue = (schema) =>
  z.unknown().refine(isSmall, `Holds over ${MAX_LIST_LENGTH} values.`).pipe(schema);

/** A list of up to `max` small items, which is refused at its first faulty one. */
export const longList = (itemSchema, max) => {
  const schema = smallValue(itemSchema);
  return z
    .unknown()
    .refine(Array.isArray, { error: "Give a list.", abort: true })
    .refine((items) => items.length <= max, `Holds over ${max} items.`)
    .transform((items, context) => {
      const parsed = [];
      for (const item of items) {
        const { data, error } = schema.safeParse(item);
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
