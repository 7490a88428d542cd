import { randomUUID } from "node:crypto";
import { SESSION } from "../../core/api/backupParts.js";
import { LOGS_PER_PAGE } from "../../core/api/logSummary.js";

// A log exists for readers only while the server holds its whole file.
const wholeLogs = (db) =>
  db
    .selectFrom("sharedLogs as log")
    .innerJoin("backupItems as item", (join) =>
      join
        .onRef("item.ownerId", "=", "log.ownerId")
        .on("item.kind", "=", SESSION)
        .onRef("item.key", "=", "log.sessionId"),
    )
    .innerJoin("users", "users.id", "log.ownerId")
    .leftJoin("teams", "teams.id", "log.teamId")
    .select(["log.id", "log.sessionId", "log.ownerId", "log.teamId", "log.summary"])
    .select(["users.handle as ownerHandle", "teams.name as teamName", "about"])
    .where("version", "is not", null);

const inTeamOf = (userId) => (eb) =>
  eb(
    "log.teamId",
    "in",
    eb.selectFrom("teamMembers").select("teamId").where("userId", "=", userId),
  );

const toLog = (row) => {
  if (!row) return null;
  const { about, summary, ...log } = row;
  const { sizeBytes, checksum } = JSON.parse(about);
  return { ...log, summary: JSON.parse(summary), sizeBytes, checksum };
};

const page = async (query, skip) => {
  const newestFirst = query.orderBy("startedAt", "desc").orderBy("log.id");
  return (await newestFirst.limit(LOGS_PER_PAGE).offset(skip).execute()).map(toLog);
};

export const listOwnLogs = (db, userId, { skip }) =>
  page(wholeLogs(db).where("log.ownerId", "=", userId), skip);

export const listTeamLogs = (db, userId, { teamId, skip }) =>
  page(
    wholeLogs(db)
      .where(inTeamOf(userId))
      .$if(teamId !== undefined, (query) => query.where("log.teamId", "=", teamId)),
    skip,
  );

export const findOwnLog = async (db, userId, sessionId) =>
  toLog(
    await wholeLogs(db)
      .where("log.ownerId", "=", userId)
      .where("log.sessionId", "=", sessionId)
      .executeTakeFirst(),
  );

/** The log, if it is the user's or is shared with a team of theirs. */
export const findReadableLog = async (db, userId, id) =>
  toLog(
    await wholeLogs(db)
      .where("log.id", "=", id)
      .where((eb) => eb.or([eb("log.ownerId", "=", userId), inTeamOf(userId)(eb)]))
      .executeTakeFirst(),
  );

/** A session has one log however often it is uploaded, and keeps its team. */
export const saveLog = (db, { ownerId, sessionId }, summary) => {
  const content = { startedAt: summary.startedAt, summary: JSON.stringify(summary) };
  return db
    .insertInto("sharedLogs")
    .values({ id: randomUUID(), ownerId, sessionId, ...content })
    .onConflict((conflict) => conflict.columns(["ownerId", "sessionId"]).doUpdateSet(content))
    .execute();
};

export const findSummary = async (db, match) => {
  const log = await db
    .selectFrom("sharedLogs")
    .select("summary")
    .where((eb) => eb.and(match))
    .executeTakeFirst();
  return log && JSON.parse(log.summary);
};

export const setLogTeam = (db, id, teamId) =>
  db.updateTable("sharedLogs").set({ teamId }).where("id", "=", id).execute();

export const deleteLogs = (db, match) =>
  db
    .deleteFrom("sharedLogs")
    .where((eb) => eb.and(match))
    .execute();
