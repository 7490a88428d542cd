const required = (column) => column.notNull();

export const up = async (db) => {
  await db.schema
    .createTable("users")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("handle", "text", required)
    .addColumn("handleKey", "text", (column) => column.notNull().unique())
    .addColumn("email", "text", required)
    .addColumn("passwordHash", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();

  await db.schema
    .createTable("tokens")
    .addColumn("hash", "text", (column) => column.primaryKey())
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("usedAt", "bigint", required)
    .execute();
  await db.schema.createIndex("tokensByUser").on("tokens").column("userId").execute();
};
