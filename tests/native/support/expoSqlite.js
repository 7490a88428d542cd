// expo-sqlite's async calls on real SQLite, in memory.
import Database from "better-sqlite3";

// better-sqlite3's errors come from outside Jest's sandbox, where they fail `instanceof Error`.
const asAsync =
  (call) =>
  async (...args) => {
    try {
      return call(...args);
    } catch (error) {
      throw new Error(error.message);
    }
  };

export const openDatabaseAsync = async () => {
  const database = new Database(":memory:");
  return {
    execAsync: asAsync((sql) => database.exec(sql)),
    getAllAsync: asAsync((sql, parameters) => database.prepare(sql).all(parameters)),
    isInTransactionAsync: async () => database.inTransaction,
    runAsync: asAsync((sql, parameters) => {
      const { changes, lastInsertRowid } = database.prepare(sql).run(parameters);
      return { changes, lastInsertRowId: lastInsertRowid };
    }),
  };
};
