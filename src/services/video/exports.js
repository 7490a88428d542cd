export const listExports = (db, sessionId) =>
  db
    .selectFrom("exports")
    .innerJoin("clips", "clips.id", "exports.clipId")
    .selectAll("exports")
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
  db.selectFrom("exports").select("id").where("state", "in", ["queued", "rendering"]).execute();
