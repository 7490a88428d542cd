import { sql } from "kysely";

export const up = async ({ schema }) => {
  await schema
    .createTable("resetCodes")
    .addColumn("hash", "text", (column) => column.primaryKey())
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("expiresAt", "bigint", (column) => column.notNull())
    .execute();
  await schema
    .createIndex("usersByEmail")
    .on("users")
    .expression(sql`lower(email)`)
    .execute();
};
