// A consistent copy of a database that is in use, and the way back, for each kind of database.
import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { copyFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import Database from "better-sqlite3";
import { SQLITE_FILE } from "./openDatabase.js";

const withSqlite = (file, work) => {
  const database = new Database(file, { fileMustExist: true });
  try {
    return work(database);
  } finally {
    database.close();
  }
};

// Leaving WAL mode needs the only connection. Any other failure is the damage being repaired.
const isInUse = (file) => {
  try {
    withSqlite(file, (database) => database.pragma("journal_mode = DELETE"));
    return false;
  } catch ({ code }) {
    return code === "SQLITE_BUSY";
  }
};

const sqliteSnapshots = (file) => ({
  fileName: SQLITE_FILE,
  take: (to) => {
    if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR`);
    withSqlite(file, (database) => database.prepare("VACUUM INTO ?").run(to));
  },
  checkTarget: () => {
    if (isInUse(file)) throw new Error("The database is in use. Stop the server first");
  },
  restore: async (from, newDataDir) => {
    const copy = join(newDataDir, SQLITE_FILE);
    await copyFile(from, copy);
    const verdict = withSqlite(copy, (database) =>
      database.pragma("quick_check", { simple: true }),
    );
    if (verdict !== "ok") throw new Error(`The backup's database is damaged: ${verdict}`);
  },
});

const postgresSnapshots = (databaseUrl) => {
  const url = new URL(databaseUrl);
  // Any user of the machine can read a command line.
  const password = url.password && { PGPASSWORD: decodeURIComponent(url.password) };
  url.password = "";
  const run = (program, ...args) =>
    promisify(execFile)(program, ["--no-password", `--dbname=${url}`, ...args], {
      env: { ...process.env, ...password },
    }).catch(({ code, stderr }) => {
      throw new Error(
        code === "ENOENT" ? `Install ${program}, a PostgreSQL client program` : stderr.trim(),
      );
    });
  return {
    fileName: "laptimer.pgdump",
    take: (to) => run("pg_dump", "--format=custom", `--file=${to}`),
    checkTarget: async () => {
      const query = "select 1 from pg_tables where schemaname = current_schema()";
      const { stdout } = await run("psql", "--no-psqlrc", "-At", "-c", query);
      if (stdout) throw new Error("The database has tables. Set DATABASE_URL to a new, empty one");
    },
    restore: (from) => run("pg_restore", "--single-transaction", "--no-owner", "--no-acl", from),
  };
};

export const snapshotsOf = ({ databaseUrl, dataDir }) =>
  databaseUrl ? postgresSnapshots(databaseUrl) : sqliteSnapshots(join(dataDir, SQLITE_FILE));
