export const up = async (db) => {
  const tracks = db.schema.alterTable("tracks");
  await tracks.addColumn("lengthM", "integer", (column) => column.notNull().defaultTo(0)).execute();
  // The bundled catalogue that a row is an exact copy from, which a phone that has it is not sent.
  await tracks.addColumn("edition", "text", (column) => column.notNull().defaultTo("")).execute();
};
