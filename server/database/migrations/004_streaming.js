export const up = (db) =>
  db.schema
    .createTable("streamingKeys")
    .addColumn("userId", "text", (column) =>
      column.primaryKey().references("users.id").onDelete("cascade"),
    )
    .addColumn("sealedKey", "text", (column) => column.notNull())
    .execute();
