import { sql } from "kysely";
import { partsWhere, printOf, printsOf } from "../../../../core/api/backupParts.js";

export const without = (row, names) => partsWhere(row, (name) => !names.includes(name));

/** A newer version of the app may have backed up columns that this one lacks. */
export const knownColumns = async (db, table, row) => {
  const { rows } = await sql`select name from pragma_table_info(${table})`.execute(db);
  return partsWhere(row, (name) => rows.some((column) => column.name === name));
};

/** Gives `print(key, parts)`, which hashes again only what has changed. */
export const createPrintMemo = () => {
  const memo = new Map();
  return (key, parts) => {
    const json = JSON.stringify(parts);
    if (memo.get(key)?.json !== json) memo.set(key, { json, print: printOf(printsOf(parts)) });
    return memo.get(key).print;
  };
};
