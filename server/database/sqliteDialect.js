import Database from "better-sqlite3";
import { CompiledQuery, SqliteDialect, SqliteDriver } from "kysely";
import { AtomicSqliteAdapter } from "../../core/utils/migrations.js";

// A transaction that has only read cannot wait for another process's write: it fails at once.
class WaitingDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

/** A SQLite file whose commits are on disk before they return. */
export class DurableSqliteDialect extends SqliteDialect {
  constructor(file) {
    const database = new Database(file);
    database.exec("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
    // Deleted rows are overwritten, so that deleting one's data leaves nothing in the file.
    database.exec("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
    super({ database });
    this.database = database;
  }

  createDriver() {
    return new WaitingDriver({ database: this.database });
  }

  createAdapter() {
    return new AtomicSqliteAdapter();
  }
}
