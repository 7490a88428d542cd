import { getSession, updateSession } from "./sessions.js";
import { vehicleNamed } from "./vehicles.js";
import { atomically } from "./writes.js";

// A guest's car is none of the driver's vehicles.
const vehicleFields = async (db, { kind, options }, name) =>
  kind === "guest"
    ? { options: { ...options, vehicleName: name || null } }
    : { vehicleId: (await vehicleNamed(db, name))?.id ?? null };

/** Changes any of a session's `vehicleName`, `conditions` and `notes`. */
export const saveSessionDetails = (db, id, { vehicleName, ...details }) =>
  atomically(db, async (trx) => {
    const session = await getSession(trx, id);
    const vehicle = vehicleName === undefined ? {} : await vehicleFields(trx, session, vehicleName);
    await updateSession(trx, id, { ...details, ...vehicle });
  });
