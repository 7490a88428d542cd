import { sql } from "kysely";

const required = (column) => column.notNull();
const unique = (column) => column.notNull().unique();
const counter = (column) => column.notNull().defaultTo(0);
const ofTicket = (column) => column.notNull().references("tickets.reference").onDelete("cascade");

export const up = async ({ schema }) => {
  await schema
    .createTable("tickets")
    .addColumn("reference", "text", (column) => column.primaryKey())
    .addColumn("id", "text", unique)
    .addColumn("fingerprint", "text", required)
    .addColumn("secret", "text", required)
    .addColumn("supportToken", "text", unique)
    .addColumn("userToken", "text", unique)
    .addColumn("userId", "text", (column) => column.references("users.id").onDelete("cascade"))
    .addColumn("email", "text", required)
    .addColumn("topic", "text", required)
    .addColumn("subject", "text", required)
    .addColumn("diagnostics", "text")
    .addColumn("promisedFiles", "text", required)
    .addColumn("status", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema.createIndex("ticketsByUser").on("tickets").column("userId").execute();

  await schema
    .createTable("ticketMessages")
    .addColumn("reference", "text", ofTicket)
    .addColumn("id", "text", required)
    .addColumn("position", "integer", required)
    .addColumn("author", "text", required)
    .addColumn("body", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("ticketMessagesKey", ["reference", "id"])
    .execute();

  await schema
    .createTable("ticketChunks")
    .addColumn("reference", "text", ofTicket)
    .addColumn("kind", "text", required)
    .addColumn("start", "integer", required)
    .addColumn("end", "integer", required)
    .addColumn("fileBytes", "integer", required)
    .addColumn("bytes", sql`bytea`, required)
    .addPrimaryKeyConstraint("ticketChunksKey", ["reference", "kind", "start"])
    .execute();

  await schema
    .createTable("ticketMails")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("reference", "text", ofTicket)
    .addColumn("audience", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("about", "text")
    .addColumn("state", "text", required)
    .addColumn("attempts", "integer", counter)
    .addColumn("dueAt", "bigint", counter)
    .addColumn("leasedUntil", "bigint", counter)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema.createIndex("ticketMailsByTicket").on("ticketMails").column("reference").execute();
  await schema
    .createIndex("ticketMailsByState")
    .on("ticketMails")
    .columns(["state", "createdAt"])
    .execute();

  await schema
    .createTable("ticketQuotas")
    .addColumn("hour", "integer", required)
    .addColumn("key", "text", required)
    .addColumn("used", "integer", required)
    .addPrimaryKeyConstraint("ticketQuotasKey", ["hour", "key"])
    .execute();

  await schema
    .createTable("mailboxCursors")
    .addColumn("mailbox", "text", (column) => column.primaryKey())
    .addColumn("lastUid", "bigint", required)
    .execute();
};
