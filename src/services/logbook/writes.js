const ROWS_PER_INSERT = 200;

/** Inserts any number of rows, in statements that stay under SQLite's limit on parameters. */
export const insertRows = async (db, table, rows) => {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .execute();
  }
};

/** Runs `work` in a transaction, or in the caller's if `db` is one. */
export const atomically = (db, work) =>
  db.isTransaction ? work(db) : db.transaction().execute(work);
