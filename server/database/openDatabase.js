import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { migrate } from "../../core/utils/migrations.js";
import { migrations } from "./migrations/index.js";
import { DurableSqliteDialect } from "./sqliteDialect.js";

// Times and sizes are 64-bit columns, and all of them fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const postgresDialect = (connectionString) => {
  const pool = new pg.Pool({ connectionString });
  // The pool replaces a dropped idle connection; with no listener the error would end the process.
  pool.on("error", (error) => console.error(`PostgreSQL: ${error.message}`));
  return new PostgresDialect({ pool });
};

export const openDatabase = async ({ databaseUrl, dataDir }) => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl
    ? postgresDialect(databaseUrl)
    : new DurableSqliteDialect(join(dataDir, "laptimer.sqlite"));
  const db = new Kysely({ dialect });
  try {
    await migrate(db, migrations);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
