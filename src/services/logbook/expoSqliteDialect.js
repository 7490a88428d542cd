import { openDatabaseAsync } from "expo-sqlite";
import { SqliteDialect, SqliteDriver } from "kysely";
import { AtomicSqliteAdapter } from "../../../core/utils/migrations.js";

// Durable commits, so that a flat battery loses no more than a killed app does.
const SETUP = "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON";
// The default of 2 MB holds less than a season's sessions, so each list would go to the disk.
const CACHE = "PRAGMA cache_size = -16000";
const RETURNS_ROWS = /^\s*(select|with|pragma)\b|\breturning\b/i;

const connectionTo = (database) => ({
  executeQuery: async ({ sql, parameters }) => {
    if (RETURNS_ROWS.test(sql)) return { rows: await database.getAllAsync(sql, parameters) };
    // SQLite rolls back by itself on a full disk; a second rollback would hide that cause.
    if (sql === "rollback" && !(await database.isInTransactionAsync())) return { rows: [] };
    const { changes, lastInsertRowId } = await database.runAsync(sql, parameters);
    return { rows: [], numAffectedRows: BigInt(changes), insertId: BigInt(lastInsertRowId) };
  },
});

/** Keeps SqliteDriver's lock, which stops other queries from slipping into a transaction. */
class ExpoSqliteDriver extends SqliteDriver {
  constructor(name) {
    super({});
    this.name = name;
  }

  async init() {
    const database = await openDatabaseAsync(this.name);
    await database.execAsync(`${SETUP}; ${CACHE}`);
    this.connection = connectionTo(database);
  }

  async acquireConnection() {
    await super.acquireConnection();
    return this.connection;
  }
}

export class ExpoSqliteDialect extends SqliteDialect {
  constructor(name) {
    super({});
    this.name = name;
  }

  createDriver() {
    return new ExpoSqliteDriver(this.name);
  }

  createAdapter() {
    return new AtomicSqliteAdapter();
  }
}
