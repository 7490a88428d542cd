// Writes this version's stored data into tests/fixtures/. Run it once for each release.
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { sql } from "kysely";
import { encodeFixes } from "../../core/logFormats/blockCodec.js";
import { CHANNEL_STREAM, toBlocks } from "../../core/logFormats/blocks.js";
import { openDatabase } from "../../server/database/openDatabase.js";
import { simulatedRecord } from "../../src/services/devices/deviceRecords.js";
import { createDeviceStore } from "../../src/services/devices/deviceStore.js";
import { DEFAULT_LAYOUT, saveLayout } from "../../src/services/logbook/analysisLayouts.js";
import { markGap } from "../../src/services/logbook/gaps.js";
import { saveMathChannel } from "../../src/services/logbook/mathChannels.js";
import { insertBlocks } from "../../src/services/logbook/samples.js";
import { saveTrack } from "../../src/services/logbook/tracks.js";
import { vehicleNamed } from "../../src/services/logbook/vehicles.js";
import { createDrafts } from "../../src/services/support/drafts.js";
import { signUp } from "../support/api.js";
import { addClipRow, startPhone } from "../support/cloudPhone.js";
import { openTestLogbook } from "../support/logbook.js";
import { seedSession } from "../support/seedSession.js";
import { startServer } from "../support/server.js";
import { teamOf } from "../support/uploads.js";
import { blockContents, FIXTURES, NO_SECRETS, phoneContents, serverContents } from "./contents.js";

const TICKET = { topic: "other", subject: "鈴鹿 🏁", body: "No fix", email: "driver@example.com" };

const folder = resolve(FIXTURES, JSON.parse(readFileSync("package.json")).version);
if (existsSync(folder)) throw new Error(`${folder} exists, and a release's data never changes.`);
mkdirSync(folder, { recursive: true });

const compact = async (database) => {
  await sql`vacuum`.execute(database);
  await database.destroy();
};

const db = await openTestLogbook(join(folder, "logbook.sqlite"));
const drive = { laps: 2, rateHz: 1, lengthM: 700, receiver: "phone" };
const vehicle = await vehicleNamed(db, "Roadster");
const { session, fixes } = await seedSession(db, drive, { vehicleId: vehicle.id });
const rows = fixes.map(({ tMs }, i) => ({ tMs, channels: { rpm: 3000 + i, brakeBar: i / 8 } }));
await insertBlocks(db, session.id, toBlocks(CHANNEL_STREAM, rows));
await markGap(db, session.id, { deviceId: "obd", startMs: 5000, endMs: 9000 });
await saveTrack(db, session.track);
await saveLayout(db, { ...DEFAULT_LAYOUT, name: "Speed" });
await saveMathChannel(db, { id: "half", name: "half", expression: "speedKph / 2", unit: "km/h" });
await createDrafts({ db, account: { get: () => null } }).save("draft", TICKET);
const status = { id: "obd", type: "obd", lastStatus: "connected", rateHz: 15, addedAt: 1 };
await createDeviceStore({ db, secrets: NO_SECRETS }).save({
  ...simulatedRecord("elm327"),
  ...status,
});
writeFileSync(join(folder, "fixes.block"), encodeFixes(fixes));

const server = await startServer({ DATA_DIR: join(folder, "server") });
const driver = await signUp(server.url, "driver");
const phone = await startPhone(server.url, driver, { db });
await phone.files.appendBytes("film.mp4", Buffer.from("a clip's bytes"));
await addClipRow(phone, session.id, "film.mp4");
await phone.uploadSession(session.id);
for (const { id } of phone.transfers.get()) await phone.transfers.whenDone(id);
await phone.stop();
const team = await teamOf(driver, await signUp(server.url, "teammate"));
await driver.call("PATCH", `/sessions/${session.id}`, { teamId: team.id });
await driver.call("POST", "/tickets", TICKET);

const expected = {
  block: blockContents(folder),
  phone: await phoneContents(db),
  server: await serverContents(server.url),
};
writeFileSync(join(folder, "expected.json"), JSON.stringify(expected));
await server.stop();
await compact(db);

// The server adds its built-in circuits again at each start.
const serverDb = await openDatabase(server);
await serverDb.deleteFrom("tracks").execute();
await compact(serverDb);
for (const name of ["Maildir", "streaming.secret"]) {
  rmSync(join(server.dataDir, name), { recursive: true, force: true });
}
