import { firstById, isNamed, survivorOf } from "../../../core/model/vehicle.js";
import { t } from "../../../core/text/i18n.js";
import { newId } from "../../utils/ids.js";
import { atomically } from "./writes.js";

const readRows = (db) =>
  db
    .selectFrom("vehicles")
    .selectAll()
    .orderBy("name", (order) => order.collate("nocase"))
    .execute();

const change = (db, id, fields) =>
  db.updateTable("vehicles").set(fields).where("id", "=", id).execute();

/** The vehicles in use. Each has the `ids` that mean it: its own, then those merged into it. */
export const listVehicles = async (db) => {
  const rows = await readRows(db);
  const survivors = rows.map(({ id }) => survivorOf(id, rows));
  const mergedInto = (vehicle) =>
    rows.filter((row, i) => row !== vehicle && survivors[i] === vehicle);
  return rows
    .filter((row, i) => survivors[i] === row)
    .map((row) => ({ ...row, ids: [row, ...mergedInto(row)].map(({ id }) => id) }));
};

/** The vehicle that `id` means now, if it has not been deleted. */
export const getVehicle = async (db, id) =>
  (await listVehicles(db)).find(({ ids }) => ids.includes(id));

/** The vehicle of that name in any letter case, if there is one. */
export const findVehicle = async (db, typedName) =>
  (await listVehicles(db)).find((vehicle) => isNamed(vehicle, typedName));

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

/** The vehicle of a session from the cloud. One that version 0.1.0 uploaded has only a name. */
export const restoreVehicle = async (db, { id, name }) => {
  if (!id || !name) return vehicleNamed(db, name);
  await db
    .insertInto("vehicles")
    .values({ id, name })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getVehicle(db, id);
};

export const countSessionsOf = async (db, id) => {
  const { count } = await db
    .selectFrom("sessions")
    .select(({ fn }) => fn.countAll().as("count"))
    .where("vehicleId", "=", id)
    .where("state", "=", "saved")
    .executeTakeFirst();
  return count;
};

/** Rejects with the code "nameTaken" if another vehicle has the name. */
export const updateVehicle = async (db, { id, name, notes }) => {
  const namesake = await findVehicle(db, name);
  if (namesake && !namesake.ids.includes(id)) {
    throw Object.assign(new Error(t("season:vehicle.nameTaken")), { code: "nameTaken" });
  }
  await change(db, id, { name, notes });
};

/** Moves sessions off vehicles that are merged or deleted. It writes nothing if there are none. */
const refileSessions = async (db) => {
  const rows = await readRows(db);
  const driven = db.selectFrom("sessions").select("vehicleId").distinct();
  for (const { vehicleId: old } of await driven.execute()) {
    const vehicleId = survivorOf(old, rows)?.id ?? null;
    if (vehicleId === old) continue;
    await db.updateTable("sessions").set({ vehicleId }).where("vehicleId", "=", old).execute();
  }
};

/** The vehicle `intoId` takes over the sessions and notes of `id`. */
export const mergeVehicle = (db, { id, intoId }) =>
  atomically(db, async (trx) => {
    const [merged, kept] = [await getVehicle(trx, id), await getVehicle(trx, intoId)];
    if (!merged || !kept || merged.id === kept.id) return;
    const notes = [...new Set([kept.notes, merged.notes])].filter(Boolean).join("\n\n");
    await change(trx, kept.id, { notes });
    await change(trx, merged.id, { mergedInto: kept.id });
    await refileSessions(trx);
  });

/** Its sessions stay, with no vehicle. */
export const deleteVehicle = (db, id) =>
  atomically(db, async (trx) => {
    const { ids = [] } = (await getVehicle(trx, id)) ?? {};
    for (const each of ids) await change(trx, each, { isDeleted: 1, notes: "" });
    await refileSessions(trx);
  });

/** Completes what came from another phone: its merges and deletes, and a vehicle that both had made. */
export const settleVehicles = async (db) => {
  const vehicles = (await listVehicles(db)).filter(({ mergedInto }) => !mergedInto);
  for (const { id, name } of vehicles) {
    const intoId = firstById(vehicles.filter((other) => isNamed(other, name))).id;
    if (intoId !== id) await mergeVehicle(db, { id, intoId });
  }
  await refileSessions(db);
};
