export const up = async (db) => {
  await db.schema
    .createTable("clips")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("sessionId", "text", (column) =>
      column.notNull().references("sessions.id").onDelete("cascade"),
    )
    .addColumn("takeId", "text", (column) => column.notNull())
    .addColumn("source", "text", (column) => column.notNull())
    .addColumn("name", "text", (column) => column.notNull())
    .addColumn("fileUri", "text", (column) => column.notNull())
    .addColumn("sizeBytes", "integer", (column) => column.notNull())
    .addColumn("durationMs", "integer", (column) => column.notNull())
    .addColumn("offsetMs", "integer", (column) => column.notNull())
    .addColumn("cloudUrl", "text")
    .execute();
  await db.schema.createIndex("clipsBySession").on("clips").column("sessionId").execute();

  await db.schema
    .createTable("exports")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("clipId", "text", (column) =>
      column.notNull().references("clips.id").onDelete("cascade"),
    )
    .addColumn("lapId", "text")
    .addColumn("title", "text", (column) => column.notNull())
    .addColumn("template", "text", (column) => column.notNull())
    .addColumn("state", "text", (column) => column.notNull())
    .addColumn("error", "text")
    .addColumn("outputUri", "text")
    .addColumn("createdAt", "integer", (column) => column.notNull())
    .execute();
  await db.schema.createIndex("exportsByClip").on("exports").column("clipId").execute();

  // When an action camera began to record, which places its clips once they are downloaded.
  await db.schema
    .createTable("cameraStarts")
    .addColumn("sessionId", "text", (column) =>
      column.notNull().references("sessions.id").onDelete("cascade"),
    )
    .addColumn("deviceId", "text", (column) => column.notNull())
    .addColumn("offsetMs", "integer", (column) => column.notNull())
    .execute();
};
