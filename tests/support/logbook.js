import { DurableSqliteDialect } from "../../server/database/sqliteDialect.js";
import { createLogbook, upgradeLogbook } from "../../src/services/logbook/createLogbook.js";

/** The phone's logbook on real SQLite, in memory unless a file is named. */
export const openTestLogbook = async (file = ":memory:") => {
  const db = createLogbook(new DurableSqliteDialect(file));
  await upgradeLogbook(db);
  return db;
};
