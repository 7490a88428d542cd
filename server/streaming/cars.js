// The streamed sessions, and who may watch each.
import { hashOf } from "../accounts/queries.js";

/** A car can be watched for this long after its session ends, or its phone goes silent. */
const LINGER_MS = 15 * 60_000;
// Longer than a session can be resumed for, so that a revoked link stays revoked.
const STORED_MS = 6 * 3_600_000;
const STORED_PER_USER = 5;

const isRecent = ({ seenAt }) => seenAt > Date.now() - LINGER_MS;

const teamsOf = (db, userId) =>
  db.selectFrom("teamMembers").select("teamId").where("userId", "=", userId);

/** `teamId` is null once the owner has left that team. */
const selectCars = (db) =>
  db
    .selectFrom("liveCars")
    .innerJoin("users", "users.id", "ownerId")
    .leftJoin("teamMembers as seat", (join) =>
      join.onRef("seat.teamId", "=", "liveCars.teamId").onRef("seat.userId", "=", "ownerId"),
    )
    .select(["liveCars.id", "ownerId", "handle", "seat.teamId", "linkHash", "revokedHash"])
    .select(["details", "latest", "seenAt", "endedAt"]);

const findByLinkHash = (db, hash) =>
  selectCars(db)
    .where((eb) => eb.or({ linkHash: hash, revokedHash: hash }))
    .executeTakeFirst();

export const listTeamIds = async (db, userId) =>
  (await teamsOf(db, userId).execute()).map(({ teamId }) => teamId);

export const findCar = (db, id) => selectCars(db).where("liveCars.id", "=", id).executeTakeFirst();

export const updateCars = (db, ids, changes) =>
  db.updateTable("liveCars").set(changes).where("id", "in", ids).execute();

export const deleteCar = (db, id) => db.deleteFrom("liveCars").where("id", "=", id).execute();

/** What a watcher is told of a car. */
export const describeCar = ({ id, handle, linkHash, endedAt, details }) => ({
  id,
  handle,
  hasLink: linkHash !== null,
  hasEnded: endedAt !== null,
  ...JSON.parse(details),
});

/** The latest session of the user, and of each driver who streams to one of the user's teams. */
export const listCarsFor = async (db, userId) => {
  const cars = await selectCars(db)
    .where((eb) => eb("ownerId", "=", userId).or("liveCars.teamId", "in", teamsOf(db, userId)))
    .orderBy("openedAt")
    .execute();
  const shown = cars.filter((car) => isRecent(car) && (car.teamId || car.ownerId === userId));
  return [...new Map(shown.map((car) => [car.ownerId, car])).values()];
};

/** `{car}` while the link shows one. Otherwise `hasEnded` says whether it ever can again. */
export const followLink = async (db, key) => {
  const hash = hashOf(key);
  const car = await findByLinkHash(db, hash);
  if (car?.linkHash !== hash) return { hasEnded: Boolean(car) };
  return isRecent(car) ? { car } : { hasEnded: car.endedAt !== null };
};

/** A key that is revoked, or another car's, gives no link. One that is given up is revoked. */
const linkColumns = async (db, known, key) => {
  const hash = key ? hashOf(key) : null;
  const isUsable = hash && (hash === known?.linkHash || !(await findByLinkHash(db, hash)));
  const givenUp = known?.linkHash === hash ? null : known?.linkHash;
  return { linkHash: isUsable ? hash : null, revokedHash: givenUp ?? known?.revokedHash ?? null };
};

/** Starts a session's stream or takes it up again, and ends the user's others. Gives the car. */
export const openCar = (db, ownerId, { sessionId, audience }) =>
  db.transaction().execute(async (trx) => {
    const id = hashOf(`${ownerId} ${sessionId}`).slice(0, 20);
    const now = Date.now();
    // First, so that a revocation waits for this or is seen by it.
    await updateCars(trx, [id], { seenAt: now });
    const isMember = (await listTeamIds(trx, ownerId)).includes(audience.teamId);
    const columns = {
      ...(await linkColumns(trx, await findCar(trx, id), audience.linkKey)),
      teamId: isMember ? audience.teamId : null,
      openedAt: now,
      endedAt: null,
    };
    await trx
      .insertInto("liveCars")
      .values({ id, ownerId, details: "{}", latest: "{}", seenAt: now, ...columns })
      .onConflict((conflict) => conflict.column("id").doUpdateSet(columns))
      .execute();

    const others = await trx
      .selectFrom("liveCars")
      .select(["id", "endedAt"])
      .where("ownerId", "=", ownerId)
      .where("id", "!=", id)
      .orderBy("openedAt", "desc")
      .execute();
    for (const other of others.splice(STORED_PER_USER - 1)) await deleteCar(trx, other.id);
    const endedIds = others.filter(({ endedAt }) => endedAt === null).map((other) => other.id);
    if (endedIds.length > 0) await updateCars(trx, endedIds, { endedAt: now });
    return { ...(await findCar(trx, id)), endedIds };
  });

export const revokeLink = (db, id) =>
  db
    .updateTable("liveCars")
    .set((eb) => ({ revokedHash: eb.ref("linkHash"), linkHash: null }))
    .where("id", "=", id)
    .where("linkHash", "is not", null)
    .execute();

export const listLaps = async (db, carId) => {
  const laps = db.selectFrom("liveLaps").select("lap").where("carId", "=", carId);
  return (await laps.orderBy("number").execute()).map(({ lap }) => JSON.parse(lap));
};

/** A lap replaces an earlier one with its number. */
export const storeLaps = (db, carId, laps) => {
  const rows = laps.map((lap) => ({ carId, number: lap.number, lap: JSON.stringify(lap) }));
  return db
    .insertInto("liveLaps")
    .values([...new Map(rows.map((row) => [row.number, row])).values()])
    .onConflict((conflict) =>
      conflict.columns(["carId", "number"]).doUpdateSet((eb) => ({ lap: eb.ref("excluded.lap") })),
    )
    .execute();
};

export const keepLaps = (db, carId, count) =>
  db.deleteFrom("liveLaps").where("carId", "=", carId).where("number", ">", count).execute();

/** Gives the ids of the cars that it deleted, with their laps and messages. */
export const deleteCarsOf = async (db, ownerId) => {
  const cars = db.deleteFrom("liveCars").where("ownerId", "=", ownerId);
  return (await cars.returning("id").execute()).map(({ id }) => id);
};

export const deleteOldCars = (db) =>
  db
    .deleteFrom("liveCars")
    .where("seenAt", "<", Date.now() - STORED_MS)
    .execute();
