const required = (column) => column.notNull();

export const up = (db) =>
  db.schema
    .createTable("devices")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("type", "text", required)
    .addColumn("protocol", "text", required)
    .addColumn("name", "text", required)
    .addColumn("transport", "text", required)
    .addColumn("address", "text", required)
    .addColumn("optionsJson", "text", required)
    .addColumn("lastStatus", "text", required)
    .addColumn("rateHz", "real", required)
    .addColumn("addedAt", "integer", required)
    .execute();
