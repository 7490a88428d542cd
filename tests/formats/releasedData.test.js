import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { openDatabase } from "../../server/database/openDatabase.js";
import { DurableSqliteDialect } from "../../server/database/sqliteDialect.js";
import { createLogbook, upgradeLogbook } from "../../src/services/logbook/createLogbook.js";
import { openTestLogbook } from "../support/logbook.js";
import { startServer } from "../support/server.js";
import { blockContents, FIXTURES, phoneContents, serverContents } from "./contents.js";

const schemaOf = async (db) => {
  const { rows } = await sql`select sql from sqlite_master order by name`.execute(db);
  await db.destroy();
  return rows;
};

/** Marks a database as migrated by a later version, and gives its bytes. */
const makeNewer = (file) => {
  new Database(file).exec("insert into kysely_migration values ('999_later', '2999')").close();
  return readFileSync(file);
};

describe.each(readdirSync(FIXTURES))("data stored by version %s", (version) => {
  const expected = JSON.parse(readFileSync(join(FIXTURES, version, "expected.json")));
  let folder, logbook, dataDir;
  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), "laptimer-"));
    [logbook, dataDir] = [join(folder, "logbook.sqlite"), join(folder, "server")];
    cpSync(join(FIXTURES, version), folder, { recursive: true });
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  test("its sample block reads the same", () => {
    expect(blockContents(folder)).toEqual(expected.block);
  });

  test("its phone database opens whole", async () => {
    const db = await openTestLogbook(logbook);
    expect(await phoneContents(db)).toMatchObject(expected.phone);
    await db.destroy();
  });

  test("its server's data folder opens whole", async () => {
    const server = await startServer({ DATA_DIR: dataDir });
    expect(await serverContents(server.url).finally(server.stop)).toMatchObject(expected.server);
  });

  test("once migrated, its databases have the tables of new ones", async () => {
    const [phone, newPhone] = [await openTestLogbook(logbook), await openTestLogbook()];
    expect(await schemaOf(phone)).toEqual(await schemaOf(newPhone));
    const newServer = await openDatabase({ dataDir: join(folder, "new") });
    expect(await schemaOf(await openDatabase({ dataDir }))).toEqual(await schemaOf(newServer));
  });

  test("a phone database that a newer version has migrated is refused untouched", async () => {
    const bytes = makeNewer(logbook);
    const db = createLogbook(new DurableSqliteDialect(logbook));
    await expect(upgradeLogbook(db)).rejects.toThrow("newer version");
    await db.destroy();
    expect(readFileSync(logbook).equals(bytes)).toBe(true);
  });

  test("a server database that a newer version has migrated is refused untouched", async () => {
    const file = join(dataDir, "laptimer.sqlite");
    const bytes = makeNewer(file);
    await expect(startServer({ DATA_DIR: dataDir })).rejects.toThrow("newer version");
    expect(readFileSync(file).equals(bytes)).toBe(true);
  });
});
