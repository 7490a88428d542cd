import { getSession, updateSession } from "./sessions.js";
import { vehicleNamed } from "./vehicles.js";
import { atomically } from "./writes.js";

export const saveSessionDetails = (db, id, { vehicleName, ...details }) =>
  atomically(db, async (trx) => {
    const { kind, options } = await getSession(trx, id);
    // A guest's car is none of the driver's vehicles.
    const vehicle =
      kind === "guest"
        ? { options: { ...options, vehicleName: vehicleName || null } }
        : { vehicleId: (await vehicleNamed(trx, vehicleName))?.id ?? null };
    await updateSession(trx, id, { ...details, ...vehicle });
  });
