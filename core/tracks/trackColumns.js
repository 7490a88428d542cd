const required = (column) => column.notNull();

/** The first version of a table of tracks. Migrations depend on it, so it must never change. */
export const withTrackColumns = (table) =>
  table
    .addColumn("id", "text", required)
    .addColumn("searchText", "text", required)
    .addColumn("x", "double precision", required)
    .addColumn("y", "double precision", required)
    .addColumn("z", "double precision", required)
    .addColumn("updatedAt", "text", required)
    .addColumn("packed", "text", required);
