import { createHash } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";

const counter = (column) => column.notNull().defaultTo(0);

const moveFileToUploads = async (db, dataDir, { reference, kind, fileBytes, userId }) => {
  const chunks = await db
    .selectFrom("ticketChunks")
    .select("bytes")
    .where((eb) => eb.and({ reference, kind }))
    .orderBy("start")
    .execute();
  const bytes = Buffer.concat(chunks.map((chunk) => chunk.bytes));
  const itemId = `${reference}/${kind}`;
  // An upgrade that was cut short writes the same files again, and leaves no others.
  const id = createHash("sha256").update(itemId).digest("hex");
  const folder = join(dataDir, "media", "uploads", userId ?? "no-account");
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(join(folder, id), bytes, { mode: 0o600, flush: true });
  await db
    .insertInto("uploads")
    .values({
      ...{ id, itemId, ownerId: userId, kind: "attachment", touchedAt: Date.now() },
      ...{ sizeBytes: fileBytes, receivedBytes: bytes.length },
      completedAt: bytes.length === fileBytes ? Date.now() : null,
    })
    .execute();
};

export const up = async (db, { dataDir }) => {
  const files = await db
    .selectFrom("ticketChunks")
    .innerJoin("tickets", "tickets.reference", "ticketChunks.reference")
    .select(["tickets.reference", "kind", "fileBytes", "userId"])
    .where("start", "=", 0)
    .execute();
  for (const file of files) await moveFileToUploads(db, dataDir, file);
  await db.schema.dropTable("ticketChunks").execute();

  const addColumn = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  await addColumn("ticketMails", "problem", "text");
  await addColumn("tickets", "activeAt", "bigint", counter);
  await addColumn("tickets", "textBytes", "integer", counter);
  await addColumn("tickets", "extrasErased", "integer", counter);

  await db.schema
    .createTable("deletedTickets")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("deletedAt", "bigint", (column) => column.notNull())
    .execute();

  // Expiry is new, so its time starts now for the tickets that are already here.
  await sql`
    update tickets set
      "activeAt" = ${Date.now()},
      "textBytes" = coalesce(length(diagnostics), 0) + (
        select sum(length(body)) from "ticketMessages" where reference = tickets.reference
      )`.execute(db);
};
