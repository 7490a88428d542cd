import { withTrackColumns } from "../../../../core/tracks/trackColumns.js";

export const up = async (db) => {
  // A catalogue venue that the driver has changed has a row of each origin, and "own" is shown.
  await withTrackColumns(db.schema.createTable("tracks"))
    .addColumn("origin", "text", (column) => column.notNull())
    .addColumn("serverUrl", "text")
    .addPrimaryKeyConstraint("tracksKey", ["id", "origin"])
    .execute();
  // Searching and sorting read this alone, and never the outlines.
  await db.schema
    .createIndex("tracksForSearch")
    .on("tracks")
    .columns(["searchText", "x", "y", "z", "id", "origin"])
    .execute();
  // Each start asks what is newest, and must not read the whole catalogue to learn it.
  await db.schema
    .createIndex("tracksForRefresh")
    .on("tracks")
    .columns(["serverUrl", "updatedAt"])
    .execute();
};
