import { withTrackColumns } from "../../../core/tracks/trackColumns.js";

export const up = async (db) => {
  await withTrackColumns(db.schema.createTable("tracks"))
    .addPrimaryKeyConstraint("tracksKey", ["id"])
    .execute();
  await db.schema.createIndex("tracksByUpdate").on("tracks").column("updatedAt").execute();
};
