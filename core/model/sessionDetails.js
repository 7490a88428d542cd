import { z } from "zod";
import { notesSchema, vehicleNameSchema } from "./vehicle.js";

export const CONDITIONS = ["dry", "damp", "wet"];

/** What the driver can say of a session afterwards. */
export const sessionDetailsSchema = z.object({
  vehicleName: vehicleNameSchema,
  conditions: z.enum(CONDITIONS).nullable(),
  notes: notesSchema.trim(),
});
