import { sql } from "kysely";
import { MAX_EDITED_ARCHIVE_BYTES, printOf, printsOf } from "../../../../core/api/backupParts.js";
import {
  fieldsUnder,
  isPrivatePart,
  logFromParts,
  logToParts,
  prefixed,
  PRIVATE,
  privatePartsOf,
} from "../../../../core/api/logParts.js";
import { summariseLog } from "../../../../core/api/logSummary.js";
import { packLog, sharedLog } from "../../../../core/logFormats/logArchive.js";
import { OWN_KINDS } from "../../../../core/model/session.js";
import { listGaps } from "../../logbook/gaps.js";
import { listLaps, replaceLaps } from "../../logbook/laps.js";
import { insertBlocks, readBlocks } from "../../logbook/samples.js";
import { createSession, getSession, updateSession } from "../../logbook/sessions.js";
import { vehicleNamed } from "../../logbook/vehicles.js";
import { insertRows } from "../../logbook/writes.js";
import { downloadLog } from "../logDownload.js";
import { PRIVATE_SESSION_TABLES } from "./backedUp.js";
import { knownColumns, without } from "./rows.js";

const PHONE_COLUMNS = ["id", "vehicleId", "state", "uploadState"];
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

const read = async (db, id) => {
  const row = await ownSessions(db).selectAll().where("id", "=", id).executeTakeFirst();
  if (!row) return null;
  const log = sharedLog({
    session: await getSession(db, id),
    laps: await listLaps(db, id),
    gaps: await listGaps(db, id),
  });
  const unshared = without(row, [...PHONE_COLUMNS, ...Object.keys(log.session)]);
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
  const fields = { ...shared, vehicleId: (await vehicleNamed(trx, vehicleName))?.id ?? null };
  if (await getSession(trx, id)) await updateSession(trx, id, fields);
  else await createSession(trx, { ...fields, id, state: "saved" });

  const unshared = without(fieldsUnder(PRIVATE, parts), PHONE_COLUMNS);
  const columns = { ...(await knownColumns(trx, "sessions", unshared)), state: "saved" };
  await trx.updateTable("sessions").set(columns).where("id", "=", id).execute();
  for (const table of PRIVATE_SESSION_TABLES) await replaceRows(trx, table, id, unshared[table]);

  const lapIds = new Map((await listLaps(trx, id)).map((lap) => [lap.number, lap.id]));
  const keepingId = (lap) => ({ ...lap, id: lapIds.get(lap.number) });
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
  read,
  write,
  // Laps were timed on one set of lines, so a clash in any of them is settled for all.
  groupOf: (name) => (/^(laps\/|session\/track$|samples$|gaps$)/.test(name) ? "timing" : name),

  list: () =>
    ownSessions(db)
      .leftJoin("sessionPrints", "sessionPrints.sessionId", "sessions.id")
      .select(["id as key", "id as sessionId", "print"])
      .orderBy("startedAt", "desc")
      .execute(),

  /** For a session that `list` gave without a print. */
  takePrint: (sessionId) =>
    db.transaction().execute(async (trx) => {
      const print = printOf(printsOf(await read(trx, sessionId)));
      await trx.replaceInto("sessionPrints").values({ sessionId, print }).execute();
      return print;
    }),

  describe: async (trx, id) => {
    const session = await getSession(trx, id);
    const [, , sizeBytes] = await samplesOf(trx, id);
    return session && { title: session.track?.name, sizeBytes, sessionId: id };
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

  download: (tools, { key, revision, about }) =>
    downloadLog(files, tools, {
      ...about,
      id: `${key}-${revision}`,
      path: `/sessions/${key}/log`,
      isOwn: true,
    }),
});
