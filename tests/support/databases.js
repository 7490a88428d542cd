import { openDatabase } from "../../server/database/openDatabase.js";
import { startPostgres } from "./postgres.js";
import { startServer } from "./server.js";

/**
 * Declares `suite` twice, against a real server on SQLite and on PostgreSQL. Once its tests run,
 * the suite's argument is what `startServer` returns, with `db` (the server's database) and
 * `settings` (to start a second instance with). `settings` may be a function, and async.
 */
export const describeOnBothDatabases = (title, suite, settings = {}) =>
  describe.each(["SQLite", "PostgreSQL"])(`${title} on %s`, (database) => {
    const server = { database };
    let postgres;

    beforeAll(async () => {
      postgres = database === "PostgreSQL" ? await startPostgres() : null;
      const env = {
        ...(typeof settings === "function" ? await settings() : settings),
        ...(postgres && { DATABASE_URL: postgres.url }),
      };
      Object.assign(server, await startServer(env));
      server.postgres = postgres;
      server.settings = { ...env, DATA_DIR: server.dataDir };
      server.db = await openDatabase({ databaseUrl: postgres?.url, dataDir: server.dataDir });
    });

    afterAll(async () => {
      await server.db?.destroy();
      await server.stop?.();
      await postgres?.stop();
    });

    suite(server);
  });
