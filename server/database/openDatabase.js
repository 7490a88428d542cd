import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { migrate } from "../../core/utils/migrations.js";
import { migrations } from "./migrations/index.js";
import { DurableSqliteDialect } from "./sqliteDialect.js";

// Times and sizes are 64-bit columns, and all of them fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const SQLITE_FILE = "laptimer.sqlite";
const CONNECT_TIMEOUT_MS = 15_000;

const postgresDialect = (connectionString) => {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // With no listener, a dropped connection ends the process. The pool hears only its idle ones.
  pool.on("connect", (client) =>
    client.on("error", ({ message }) => console.error(`PostgreSQL: ${message}`)),
  );
  pool.on("error", () => {});
  return new PostgresDialect({ pool });
};

export const openDatabase = async ({ databaseUrl, dataDir }) => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl
    ? postgresDialect(databaseUrl)
    : new DurableSqliteDialect(join(dataDir, SQLITE_FILE));
  const db = new Kysely({ dialect });
  try {
    await migrate(db, migrations, { dataDir });
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
