const required = (column) => column.notNull();
const key = (column) => column.primaryKey();
const partOf = (parent) => (column) => column.notNull().references(parent).onDelete("cascade");

const indexBy = (db, table, column) =>
  db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();

export const up = async (db) => {
  await db.schema
    .createTable("teams")
    .addColumn("id", "text", key)
    .addColumn("name", "text", required)
    .addColumn("ownerId", "text", partOf("users.id"))
    .execute();
  await indexBy(db, "teams", "ownerId");

  await db.schema
    .createTable("teamMembers")
    .addColumn("teamId", "text", partOf("teams.id"))
    .addColumn("userId", "text", partOf("users.id"))
    .addColumn("joinedAt", "bigint", required)
    .addPrimaryKeyConstraint("teamMembers_key", ["teamId", "userId"])
    .execute();
  await indexBy(db, "teamMembers", "userId");

  // A file in the media folder, whole or still arriving. Its owner's app chose `itemId`.
  await db.schema
    .createTable("uploads")
    .addColumn("id", "text", key)
    .addColumn("ownerId", "text", partOf("users.id"))
    .addColumn("kind", "text", required)
    .addColumn("itemId", "text", required)
    .addColumn("sessionId", "text")
    .addColumn("sizeBytes", "bigint", required)
    .addColumn("checksum", "text", required)
    .addColumn("receivedBytes", "bigint", required)
    .addColumn("touchedAt", "bigint", required)
    .addColumn("completedAt", "bigint")
    .addUniqueConstraint("uploads_item", ["ownerId", "kind", "itemId"])
    .execute();

  await db.schema
    .createTable("sharedLogs")
    .addColumn("id", "text", key)
    .addColumn("ownerId", "text", partOf("users.id"))
    .addColumn("sessionId", "text", required)
    .addColumn("teamId", "text", (column) => column.references("teams.id").onDelete("set null"))
    .addColumn("startedAt", "bigint", required)
    .addColumn("summary", "text", required)
    .addUniqueConstraint("sharedLogs_session", ["ownerId", "sessionId"])
    .execute();
  await indexBy(db, "sharedLogs", "teamId");
};
