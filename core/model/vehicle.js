import { z } from "zod";

/**
 * @typedef {object} Vehicle Its id is the same on all of a driver's phones. The row of one that is
 * merged or deleted stays, so that whatever still has its id can find what became of it.
 * @property {string} id
 * @property {string} name No two vehicles in use share one, in any letter case.
 * @property {string} notes
 * @property {string|null} mergedInto
 * @property {1|null} isDeleted
 */

export const vehicleNameSchema = z.string().trim().max(60, "recording:setup.vehicleTooLong");
export const notesSchema = z.string().max(10_000, "season:notesTooLong");

export const vehicleSchema = z.object({
  id: z.string(),
  name: vehicleNameSchema.min(1, "season:vehicle.nameNeeded"),
  notes: notesSchema,
});

export const isNamed = (vehicle, name) => vehicle.name.toLowerCase() === name.trim().toLowerCase();

/** Where either of two vehicles could be kept, every phone keeps the same one. */
export const firstById = (vehicles) => vehicles.reduce((a, b) => (b.id < a.id ? b : a));

/** What the vehicle `id` has become among all `rows`, or null. A merge waits for its other half. */
export const survivorOf = (id, rows) => {
  const rowOf = (wanted) => rows.find((row) => row.id === wanted);
  const path = [];
  let next = rowOf(id);
  for (; next && !path.includes(next); next = rowOf(next.mergedInto)) path.push(next);
  // Two phones can each merge a pair the other way round.
  const last = next ? firstById(path.slice(path.indexOf(next))) : path.at(-1);
  return last && !last.isDeleted ? last : null;
};
