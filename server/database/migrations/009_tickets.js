import { sql } from "kysely";

const counter = (column) => column.notNull().defaultTo(0);

export const up = async (db) => {
  const addColumn = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  await addColumn("ticketMails", "problem", "text");
  await addColumn("tickets", "activeAt", "bigint", counter);
  await addColumn("tickets", "textBytes", "integer", counter);
  await addColumn("tickets", "extrasErased", "integer", counter);

  // Expiry is new, so its time starts now for the tickets that are already here.
  await sql`
    update tickets set
      "activeAt" = ${Date.now()},
      "textBytes" = coalesce(length(diagnostics), 0) + (
        select sum(length(body)) from "ticketMessages" where reference = tickets.reference
      )`.execute(db);
};
