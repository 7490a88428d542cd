import { randomUUID } from "node:crypto";
import { LOGS_PER_PAGE } from "../../core/api/logSummary.js";

// A log exists for readers only once its file has arrived whole.
const wholeLogs = (db) =>
  db
    .selectFrom("sharedLogs as log")
    .innerJoin("uploads", (join) =>
      join
        .onRef("uploads.ownerId", "=", "log.ownerId")
        .on("uploads.kind", "=", "log")
        .onRef("uploads.itemId", "=", "log.sessionId"),
    )
    .innerJoin("users", "users.id", "log.ownerId")
    .leftJoin("teams", "teams.id", "log.teamId")
    .select(["log.id", "log.sessionId", "log.ownerId", "log.teamId", "log.summary"])
    .select(["users.handle as ownerHandle", "teams.name as teamName", "sizeBytes", "checksum"])
    .where("completedAt", "is not", null);

const inTeamOf = (userId) => (eb) =>
  eb(
    "log.teamId",
    "in",
    eb.selectFrom("teamMembers").select("teamId").where("userId", "=", userId),
  );

const toLog = (row) => row && { ...row, summary: JSON.parse(row.summary) };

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
export const saveLog = (db, { ownerId, sessionId, summary }) => {
  const content = { startedAt: summary.startedAt, summary: JSON.stringify(summary) };
  return db
    .insertInto("sharedLogs")
    .values({ id: randomUUID(), ownerId, sessionId, ...content })
    .onConflict((conflict) => conflict.columns(["ownerId", "sessionId"]).doUpdateSet(content))
    .execute();
};

export const setLogTeam = (db, id, teamId) =>
  db.updateTable("sharedLogs").set({ teamId }).where("id", "=", id).execute();

export const deleteLogs = (db, match) =>
  db
    .deleteFrom("sharedLogs")
    .where((eb) => eb.and(match))
    .execute();
