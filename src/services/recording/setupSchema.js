import { z } from "zod";
import { driverChoicesSchema } from "../../../core/model/session.js";

export const setupSchema = driverChoicesSchema.extend({
  vehicleName: z.string().trim().max(60, { error: "recording:setup.vehicleTooLong" }),
  deviceIds: z.array(z.string()),
  liveStream: z.boolean(),
});
