const required = (column) => column.notNull();
const partOf = (parent) => (column) => column.notNull().references(parent).onDelete("cascade");

const indexBy = (db, table, column) =>
  db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();

export const up = async (db) => {
  // One streamed session. `details` and `latest` are JSON.
  await db.schema
    .createTable("liveCars")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("ownerId", "text", partOf("users.id"))
    .addColumn("teamId", "text", (column) => column.references("teams.id").onDelete("set null"))
    .addColumn("linkHash", "text", (column) => column.unique())
    .addColumn("revokedHash", "text")
    .addColumn("details", "text", required)
    .addColumn("latest", "text", required)
    .addColumn("openedAt", "bigint", required)
    .addColumn("seenAt", "bigint", required)
    .addColumn("endedAt", "bigint")
    .execute();
  for (const column of ["ownerId", "teamId", "revokedHash"]) await indexBy(db, "liveCars", column);

  await db.schema
    .createTable("liveLaps")
    .addColumn("carId", "text", partOf("liveCars.id"))
    .addColumn("number", "integer", required)
    .addColumn("lap", "text", required)
    .addPrimaryKeyConstraint("liveLaps_key", ["carId", "number"])
    .execute();

  await db.schema
    .createTable("liveMessages")
    .addColumn("carId", "text", partOf("liveCars.id"))
    .addColumn("id", "text", required)
    .addColumn("authorId", "text", partOf("users.id"))
    .addColumn("text", "text", required)
    .addColumn("sentAt", "bigint", required)
    .addColumn("state", "text", required)
    .addPrimaryKeyConstraint("liveMessages_key", ["carId", "id"])
    .execute();
  await indexBy(db, "liveMessages", "authorId");
};
