import { newId } from "../../utils/ids.js";

export const listVehicles = (db) => db.selectFrom("vehicles").selectAll().orderBy("name").execute();

/** The vehicle of that name in any letter case, if there is one. */
export const findVehicle = async (db, typedName) =>
  (await listVehicles(db)).find(
    ({ name }) => name.toLowerCase() === typedName.trim().toLowerCase(),
  );

/** The vehicle of that name, added if it is new. A blank name gives null. */
export const vehicleNamed = async (db, typedName) => {
  const name = typedName?.trim();
  if (!name) return null;
  const found = await findVehicle(db, name);
  if (found) return found;
  const vehicle = { id: newId(), name, notes: "" };
  await db.insertInto("vehicles").values(vehicle).execute();
  return vehicle;
};

export const updateVehicle = (db, { id, name, notes }) =>
  db.updateTable("vehicles").set({ name, notes }).where("id", "=", id).execute();
