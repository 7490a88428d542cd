import { z } from "zod";
import { driverChoicesSchema } from "../../../core/model/session.js";
import { vehicleNameSchema } from "../../../core/model/vehicle.js";

export const setupSchema = driverChoicesSchema.extend({
  vehicleName: vehicleNameSchema,
  deviceIds: z.array(z.string()),
  liveStream: z.boolean(),
});
