// The operator restores Monday's backup on Tuesday. Each driver has done something in between.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openDatabase } from "../../server/database/openDatabase.js";
import { backUpServer, restoreServer } from "../../server/database/serverBackup.js";
import { addMessage } from "../../server/tickets/tickets.js";
import { reportOn } from "../../src/services/cloud/backup/backupReport.js";
import { describeCopy } from "../../src/services/cloud/sessionCopy.js";
import { sessionItem } from "../../src/services/cloud/sessionSync.js";
import { listLaps, overruleLap } from "../../src/services/logbook/laps.js";
import { getSession, updateSession } from "../../src/services/logbook/sessions.js";
import { seedUser } from "../support/api.js";
import { saveDrive, startPhone } from "../support/cloudPhone.js";
import { saveFilmedDrive, uploaded } from "../support/cloudRig.js";
import { startSupportOn } from "../support/phoneOutbox.js";
import { startServer } from "../support/server.js";

const DRIVE = { laps: 2, rateHz: 1, lengthM: 700 };
const stops = [];
let server, folder;

const newPhone = async (user) => {
  const phone = await startPhone(server.url, user);
  stops.push(phone.stop);
  return phone;
};
const catchUp = async (...phones) => {
  for (const phone of phones) await phone.checkCloud().then(phone.settled);
};
const strikeLap = async ({ db }, id, index) =>
  overruleLap(db, (await listLaps(db, id))[index].id, false);
const inCloud = async (user, kind, key) =>
  (await user.call("POST", "/backup/read", { kind, key })).body.parts;

// Each story yields for the backup, and again for the restore.
const STORIES = Object.entries({
  async *"backup sends every lost change again, with no question"(user) {
    const phone = await newPhone(user);
    const [id, deletedOnce] = [await saveDrive(phone.db, DRIVE), await saveDrive(phone.db, DRIVE)];
    await updateSession(phone.db, id, { notes: "Wrong session" });
    phone.settings.set("units", "metric");
    await phone.backup.setBackup({ isOn: true }).then(phone.settled);
    await phone.deleteFromCloud(sessionItem(deletedOnce)).then(phone.settled);
    yield;
    await updateSession(phone.db, id, { notes: "" });
    await strikeLap(phone, id, 0);
    phone.settings.set("units", "imperial");
    await saveDrive(phone.db, DRIVE);
    await uploaded(phone, deletedOnce);
    yield;
    await catchUp(phone);
    expect(await inCloud(user, "session", id)).toMatchObject({
      "private/notes": "",
      "laps/1": { valid: false },
    });
    expect(await inCloud(user, "setting", "units")).toEqual({ value: "imperial" });
    expect(reportOn(phone.backup.overview.get())).toMatchObject({
      ...{ heldSessionCount: 3, dueCount: 0, conflicts: [], leftOut: [] },
      absent: { count: 0 },
    });
  },

  async *"another phone's edit of the earlier copy does not undo a lost one"(user) {
    const [first, second] = [await newPhone(user), await newPhone(user)];
    const id = await uploaded(first, await saveDrive(first.db, DRIVE));
    await second.fetchLog((await user.call("GET", `/sessions/${id}`)).body);
    yield;
    await strikeLap(first, id, 0);
    await uploaded(first, id);
    yield;
    await strikeLap(second, id, 1);
    await uploaded(second, id);
    await catchUp(first, second);
    for (const { db } of [first, second]) {
      expect(await listLaps(db, id)).toMatchObject([{ valid: false }, { valid: false }]);
    }
  },

  async *"uploads by hand go again, and until then their cards say what the cloud lacks"(user) {
    const phone = await newPhone(user);
    const edited = await uploaded(phone, await saveDrive(phone.db, DRIVE));
    yield;
    await strikeLap(phone, edited, 0);
    await uploaded(phone, edited);
    const filmed = await uploaded(phone, await saveFilmedDrive(phone, Buffer.from("a film")));
    await saveDrive(phone.db, DRIVE);
    yield;
    const cardOf = async (id) =>
      describeCopy(await getSession(phone.db, id), await phone.lookAtSession(id));
    phone.sessionRunning.set(true);
    await catchUp(phone);
    expect([await cardOf(edited), await cardOf(filmed)]).toMatchObject([
      { state: "uploading", hasUnsentEdits: true },
      { state: "uploading", isInCloud: false },
    ]);
    phone.sessionRunning.set(false);
    await phone.settled();
    expect((await inCloud(user, "session", edited))["laps/1"].valid).toBe(false);
    expect((await user.call("GET", "/sessions")).body).toHaveLength(2);
    expect(String((await user.call("GET", "/clips/film")).body)).toBe("a film");
  },

  async *"a ticket keeps its answer, and its reply is sent again"(user) {
    const phone = await newPhone(user);
    stops.push(await startSupportOn(phone));
    const id = await phone.sendTicket();
    const ticket = await phone.ticketWhen(id, ({ reference }) => reference);
    yield;
    await addMessage(server.db, ticket, { author: "support", body: "Which track?" });
    await phone.outbox.reply(id, { body: "Spa" });
    await phone.outbox.refresh(id);
    yield;
    await phone.outbox.refresh(id);
    const bodiesOf = ({ messages }) => messages.slice(1).map(({ body }) => body);
    expect(bodiesOf(await phone.ticket(id))).toEqual(["Which track?", "Spa"]);
    const { body } = await user.call("GET", `/tickets/${ticket.reference}`);
    expect(bodiesOf(body)).toEqual(["Spa"]);
  },
});

const told = new Map();
const goOn = async () => {
  for (const story of told.values()) await story.next();
};

beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), "laptimer-backup-"));
  server = await startServer();
  server.db = await openDatabase(server);
  for (const [title, story] of STORIES) told.set(title, story(await seedUser(server)));
  await goOn();
  await backUpServer(server, folder);
  await goOn();
  await server.db.destroy();
  await server.kill();
  await restoreServer(server, folder);
  await server.restart();
});
afterAll(async () => {
  for (const stop of stops) await stop();
  await server.stop();
  rmSync(folder, { recursive: true });
});

test.each(STORIES.map(([title]) => title))("after a restore, %s", async (title) => {
  expect((await told.get(title).next()).done).toBe(true);
});
