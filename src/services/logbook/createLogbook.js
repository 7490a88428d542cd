import { Kysely } from "kysely";
import { migrate } from "../../../core/utils/migrations.js";
import { migrations } from "./migrations/index.js";

const WRITTEN_TABLE = /^(?:insert(?: or \w+)? into|replace into|update|delete from) "(\w+)"/;

/** The logbook on any SQLite dialect. `onWrite` hears the name of each table that is written. */
export const createLogbook = (dialect, onWrite) =>
  new Kysely({
    dialect,
    log: ({ level, query }) => {
      const table = level === "query" && WRITTEN_TABLE.exec(query.sql)?.[1];
      if (table) onWrite?.(table);
    },
  });

export const upgradeLogbook = (db) => migrate(db, migrations);
