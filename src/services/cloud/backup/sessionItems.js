import { sql } from "kysely";
import { MAX_EDITED_ARCHIVE_BYTES } from "../../../../core/api/backupParts.js";
import {
  fieldsUnder,
  isPrivatePart,
  logFromParts,
  logToParts,
  prefixed,
  PRIVATE,
  privatePartsOf,
  samplesPart,
} from "../../../../core/api/logParts.js";
import { summariseLog } from "../../../../core/api/logSummary.js";
import { packLog, sharedLog } from "../../../../core/logFormats/logArchive.js";
import { OWN_KINDS } from "../../../../core/model/session.js";
import { listGaps } from "../../logbook/gaps.js";
import { listLaps, replaceLaps } from "../../logbook/laps.js";
import { insertBlocks, readBlocks } from "../../logbook/samples.js";
import { createSession, getSession, updateSession } from "../../logbook/sessions.js";
import { restoreVehicle } from "../../logbook/vehicles.js";
import { insertRows } from "../../logbook/writes.js";
import { downloadLog } from "../logDownload.js";
import { PRIVATE_SESSION_TABLES } from "./backedUp.js";
import { knownColumns, without } from "./rows.js";

const PHONE_COLUMNS = ["id", "state", "uploadState"];
const TIMED_ON = ["session/track", "samples"];
const CHILD_TABLES = ["laps", "gaps", "sampleBlocks", ...PRIVATE_SESSION_TABLES];

const ownSessions = (db) =>
  db.selectFrom("sessions").where("state", "=", "saved").where("kind", "in", OWN_KINDS);
const rowsOf = (db, table, sessionId) => db.selectFrom(table).where("sessionId", "=", sessionId);

const samplesOf = async (db, id) => {
  const { blocks, rows, bytes } = await rowsOf(db, "sampleBlocks", id)
    .select([sql`count(*)`.as("blocks"), sql`total(count)`.as("rows")])
    .select(sql`total(length(bytes))`.as("bytes"))
    .executeTakeFirst();
  return [blocks, rows, bytes];
};

// Settings name a chosen reference lap by its id.
const lapIdsOf = (laps) => Object.fromEntries(laps.map(({ number, id }) => [number, id]));

const read = async (db, id) => {
  const row = await ownSessions(db).selectAll().where("id", "=", id).executeTakeFirst();
  if (!row) return null;
  const laps = await listLaps(db, id);
  const log = sharedLog({
    session: await getSession(db, id),
    laps,
    gaps: await listGaps(db, id),
  });
  const unshared = without(row, [...PHONE_COLUMNS, ...Object.keys(log.session)]);
  unshared.lapIds = lapIdsOf(laps);
  for (const table of PRIVATE_SESSION_TABLES) {
    const rows = await rowsOf(db, table, id).selectAll().orderBy("rowid").execute();
    unshared[table] = rows.map((each) => without(each, ["sessionId"]));
  }
  const samples = await samplesOf(db, id);
  return { ...logToParts({ ...log, samples }), ...prefixed(PRIVATE, unshared) };
};

const replaceRows = async (trx, table, sessionId, rows = []) => {
  await trx.deleteFrom(table).where("sessionId", "=", sessionId).execute();
  const known = [];
  for (const row of rows) known.push(await knownColumns(trx, table, { ...row, sessionId }));
  await insertRows(trx, table, known);
};

const write = async (trx, { key: id }, parts, downloaded) => {
  const { session, laps, gaps } = sharedLog(logFromParts(parts));
  const { vehicleName, ...shared } = session;
  const fields = { ...shared, vehicleId: null };
  const isNew = !(await getSession(trx, id));
  if (isNew) await createSession(trx, { ...fields, id, state: "saved" });
  else await updateSession(trx, id, fields);

  const { vehicleId, ...unshared } = without(fieldsUnder(PRIVATE, parts), PHONE_COLUMNS);
  const columns = { ...(await knownColumns(trx, "sessions", unshared)), state: "saved" };
  await trx.updateTable("sessions").set(columns).where("id", "=", id).execute();
  for (const table of PRIVATE_SESSION_TABLES) await replaceRows(trx, table, id, unshared[table]);
  // A guest's car is named in the session's options, and is none of the driver's vehicles.
  if ((await getSession(trx, id)).vehicleName !== vehicleName) {
    const vehicle = await restoreVehicle(trx, { id: vehicleId, name: vehicleName });
    await updateSession(trx, id, { vehicleId: vehicle?.id ?? null });
  }

  const lapIds = isNew ? { ...unshared.lapIds } : lapIdsOf(await listLaps(trx, id));
  const keepingId = (lap) => ({ ...lap, id: lapIds[lap.number] });
  await replaceLaps(trx, id, laps.map(keepingId));
  await replaceRows(trx, "gaps", id, gaps);
  if (!downloaded) return;
  await replaceRows(trx, "sampleBlocks", id);
  await insertBlocks(trx, id, downloaded.blocks);
};

/** A session's print is kept until anything in it is written, whoever writes it. */
export const watchSessions = async (db) => {
  const forget = (name, event, which) =>
    sql
      .raw(
        `create trigger if not exists ${name}ForgetsPrint after ${event}
         begin delete from sessionPrints where sessionId in (${which}); end`,
      )
      .execute(db);
  const ofVehicle = "select id from sessions where vehicleId = new.id";
  await forget("vehicle", "update on vehicles when old.name != new.name", ofVehicle);
  await forget("session", "update on sessions when old.uploadState = new.uploadState", "new.id");
  for (const table of CHILD_TABLES) {
    await forget(`${table}Insert`, `insert on ${table}`, "new.sessionId");
    await forget(`${table}Update`, `update on ${table}`, "old.sessionId, new.sessionId");
    await forget(`${table}Delete`, `delete on ${table}`, "old.sessionId");
  }
};

/** Sessions as items: a log archive, with a part for each lap and each field. */
export const sessionItems = ({ db, files }) => ({
  tables: ["sessions", "vehicles", ...CHILD_TABLES],
  trafficKind: "log",
  unfinishedPath: (key) => `/sessions/${key}/unfinished`,
  localParts: [`${PRIVATE}lapIds`],
  derivedParts: ["session/vehicleName"],
  read,
  write,
  // Laps that were timed on different lines or samples cannot be mixed, so one choice settles all.
  groupOf: (name, differing) => {
    const isRetimed = TIMED_ON.some((part) => differing.includes(part));
    return isRetimed && (name.startsWith("laps/") || TIMED_ON.includes(name)) ? "timing" : name;
  },

  list: () =>
    ownSessions(db)
      .leftJoin("sessionPrints", "sessionPrints.sessionId", "sessions.id")
      .select(["id as key", "id as sessionId", "print"])
      .orderBy("startedAt", "desc")
      .execute(),

  /** Saves a print for `list`, which gives none for a session that has changed since. */
  keepPrint: (trx, sessionId, print) =>
    trx
      .insertInto("sessionPrints")
      .values({ sessionId, print })
      .onConflict((conflict) => conflict.doUpdateSet({ print }).where("print", "!=", print))
      .execute(),

  describe: async (trx, id) => {
    const title = sql`track ->> 'name'`.as("title");
    const session = await ownSessions(trx).select(title).where("id", "=", id).executeTakeFirst();
    const [, , sizeBytes] = await samplesOf(trx, id);
    return session && { ...session, sizeBytes, sessionId: id };
  },

  /** Whether a change to the parts `names` moves the whole archive. */
  needsDownload: (names) => names.includes("samples"),
  needsUpload: (names, { about }) =>
    names.includes("samples") ||
    (about.sizeBytes > MAX_EDITED_ARCHIVE_BYTES && !names.every(isPrivatePart)),

  upload: async (tools, { key: id, version: base, parts }) => {
    const log = logFromParts(parts);
    await tools.upload({
      bytes: packLog({ ...log, blocks: await readBlocks(db, id) }),
      beginPath: "/sessions",
      beginBody: { id, base, summary: summariseLog(log), privateParts: privatePartsOf(parts) },
      chunkPath: `/sessions/${id}/log`,
    });
  },

  partsIn: ({ blocks, ...log }) =>
    logToParts({
      ...log,
      samples: samplesPart(blocks.map(({ count, bytes }) => [count, bytes.length])),
    }),
  download: (tools, { key, revision, about }) =>
    downloadLog(files, tools, {
      ...about,
      id: `${key}-${revision}`,
      path: `/sessions/${key}/log`,
      isOwn: true,
    }),
});
