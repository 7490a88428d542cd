export const up = async (db) => {
  await db.schema
    .createTable("exports")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("state", "text", (column) => column.notNull())
    .addColumn("progress", "real", (column) => column.notNull())
    .addColumn("error", "text")
    .addColumn("sizeBytes", "bigint")
    .addColumn("checksum", "text")
    // When the rendering instance last reported, and when the app last asked.
    .addColumn("reportedAt", "bigint", (column) => column.notNull())
    .addColumn("askedAt", "bigint", (column) => column.notNull())
    .execute();
  await db.schema.createIndex("exportsByUser").on("exports").column("userId").execute();
};
