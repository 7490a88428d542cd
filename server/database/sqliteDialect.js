import Database from "better-sqlite3";
import { SqliteDialect } from "kysely";
import { AtomicSqliteAdapter } from "../../core/utils/migrations.js";

/** A SQLite file whose commits are on disk before they return. */
export class DurableSqliteDialect extends SqliteDialect {
  constructor(file) {
    const database = new Database(file);
    database.exec("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
    // Deleted rows are overwritten, so that deleting one's data leaves nothing in the file.
    database.exec("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
    super({ database });
  }

  createAdapter() {
    return new AtomicSqliteAdapter();
  }
}
