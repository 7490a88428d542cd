const exportsWithSession = (db) =>
  db
    .selectFrom("exports")
    .innerJoin("clips", "clips.id", "exports.clipId")
    .selectAll("exports")
    .select("clips.sessionId");

export const listExports = (db, sessionId) =>
  exportsWithSession(db)
    .where("clips.sessionId", "=", sessionId)
    .orderBy("exports.createdAt", "desc")
    .execute();

export const addExport = (db, values) =>
  db
    .insertInto("exports")
    .values({ ...values, state: "queued", createdAt: Date.now() })
    .execute();

export const updateExport = (db, id, changes) =>
  db.updateTable("exports").set(changes).where("id", "=", id).execute();

export const deleteExport = (db, id) => db.deleteFrom("exports").where("id", "=", id).execute();

export const listUnfinishedExports = (db) =>
  exportsWithSession(db).where("exports.state", "in", ["queued", "rendering"]).execute();
