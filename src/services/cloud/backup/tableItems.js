import { sql } from "kysely";
import { newId } from "../../../utils/ids.js";
import { createPrintMemo, knownColumns, without } from "./rows.js";

/** The rows of one of the backed-up TABLES as items, with a part for each column. */
export const tableItems = (table, { key, title, where = "true" }) => {
  const print = createPrintMemo();
  const keyOf = sql`(${sql.raw(key)})`;
  // Unless the id is the key, each phone has chosen its own.
  const localParts = /\bid\b/.test(key) ? [] : ["id"];
  const rows = (db) => db.selectFrom(table).where(sql.raw(where));
  const read = async (db, itemKey) =>
    (await rows(db).selectAll().where(keyOf, "=", itemKey).executeTakeFirst()) ?? null;

  const insert = async (trx, row) => {
    const sameId = trx
      .selectFrom(table)
      .select("id")
      .where("id", "=", row.id ?? null);
    const isIdTaken = localParts.length > 0 && row.id && (await sameId.executeTakeFirst());
    await trx
      .insertInto(table)
      .values(isIdTaken ? { ...row, id: newId() } : row)
      .execute();
  };

  return {
    tables: [table],
    localParts,
    read,
    list: async (db) =>
      (await rows(db).selectAll().select(keyOf.as("itemKey")).execute()).map(
        ({ itemKey, ...row }) => ({ key: itemKey, print: print(itemKey, row) }),
      ),
    describe: (db, itemKey) =>
      rows(db).select(sql.raw(title).as("title")).where(keyOf, "=", itemKey).executeTakeFirst(),
    write: async (trx, { key: itemKey }, parts) => {
      const row = await knownColumns(trx, table, parts);
      if (!(await read(trx, itemKey))) return insert(trx, row);
      await trx
        .updateTable(table)
        .set(without(row, localParts))
        .where(keyOf, "=", itemKey)
        .execute();
    },
  };
};
