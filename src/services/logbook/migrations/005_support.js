const required = (column) => column.notNull();
const text = (column) => column.notNull().defaultTo("");
const zero = (column) => column.notNull().defaultTo(0);
const ofTicket = (column) => column.notNull().references("tickets.id").onDelete("cascade");

export const up = async ({ schema }) => {
  await schema
    .createTable("tickets")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("state", "text", required)
    .addColumn("topic", "text", required)
    .addColumn("subject", "text", text)
    .addColumn("body", "text", text)
    .addColumn("email", "text", text)
    .addColumn("diagnostics", "text")
    .addColumn("problem", "text")
    .addColumn("willRetry", "integer", zero)
    .addColumn("createdAt", "integer", required)
    .addColumn("sentAt", "integer")
    .addColumn("server", "text")
    .addColumn("reference", "text")
    .addColumn("secret", "text")
    .addColumn("fetchedForUser", "text")
    .addColumn("serverView", "text")
    .addColumn("answersRead", "integer", zero)
    .addColumn("replyDraft", "text", text)
    .execute();

  // Replies, closes and resends that the server has yet to confirm, in the order made.
  await schema
    .createTable("ticketActions")
    .addColumn("position", "integer", (column) => column.primaryKey().autoIncrement())
    .addColumn("id", "text", required)
    .addColumn("ticketId", "text", ofTicket)
    .addColumn("type", "text", required)
    .addColumn("body", "text")
    .addColumn("refusal", "text")
    .addColumn("createdAt", "integer", required)
    .execute();

  await schema
    .createTable("ticketFiles")
    .addColumn("ticketId", "text", ofTicket)
    .addColumn("kind", "text", required)
    .addColumn("label", "text", required)
    .addColumn("ref", "text", required)
    .addColumn("size", "integer", required)
    .addColumn("sentBytes", "integer", zero)
    .addColumn("state", "text", required)
    .addColumn("problem", "text")
    .addPrimaryKeyConstraint("ticketFilesKey", ["ticketId", "kind"])
    .execute();
};
