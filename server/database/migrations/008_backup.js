import { sql } from "kysely";

const required = (column) => column.notNull();
const ofUser = (column) => column.references("users.id").onDelete("cascade");
const ownedByUser = (column) => ofUser(column).notNull();

// An item may now have a whole file and one that is arriving, and need not have an account.
const widenUploads = async (db) => {
  await db.schema
    .createTable("widerUploads")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("ownerId", "text", ofUser)
    .addColumn("kind", "text", required)
    .addColumn("itemId", "text", required)
    .addColumn("sessionId", "text")
    .addColumn("sizeBytes", "bigint", required)
    .addColumn("checksum", "text")
    .addColumn("receivedBytes", "bigint", required)
    .addColumn("touchedAt", "bigint", required)
    .addColumn("completedAt", "bigint")
    .addColumn("details", "text")
    .execute();
  await sql`insert into "widerUploads" select *, null from uploads`.execute(db);
  await db.schema.dropTable("uploads").execute();
  await db.schema.alterTable("widerUploads").renameTo("uploads").execute();
  await db.schema.createIndex("uploadsByOwner").on("uploads").column("ownerId").execute();
  await sql`create unique index "uploadsByItem"
    on uploads (kind, "itemId", (coalesce("ownerId", '')), ("completedAt" is null))`.execute(db);
};

export const up = async (db) => {
  await widenUploads(db);

  // The server lists the uploads of earlier versions here as it starts.
  await db.schema
    .createTable("backupItems")
    .addColumn("ownerId", "text", ownedByUser)
    .addColumn("kind", "text", required)
    .addColumn("key", "text", required)
    .addColumn("revision", "bigint", required)
    .addColumn("firstRevision", "bigint", required)
    .addColumn("version", "text")
    .addColumn("wasDeleted", "integer", required)
    .addColumn("sessionId", "text")
    .addColumn("partsBytes", "integer", required)
    .addColumn("about", "text")
    .addColumn("edits", "text")
    .addColumn("parts", "text")
    .addPrimaryKeyConstraint("backupItemsKey", ["ownerId", "kind", "key"])
    .execute();
  await db.schema
    .createIndex("backupItemsByRevision")
    .on("backupItems")
    .columns(["ownerId", "revision", "partsBytes"])
    .execute();

  await db.schema
    .createTable("doneDeletes")
    .addColumn("ownerId", "text", ownedByUser)
    .addColumn("key", "text", required)
    .addColumn("doneAt", "bigint", required)
    .addPrimaryKeyConstraint("doneDeletesKey", ["ownerId", "key"])
    .execute();
};
