import { sql } from "kysely";
import { unzipEntries } from "../../core/logFormats/logArchive.js";
import { openCar } from "../../server/streaming/cars.js";
import { reportOn } from "../../src/services/cloud/backup/backupReport.js";
import { sessionItem } from "../../src/services/cloud/sessionSync.js";
import { noteCameraStart, shiftTake } from "../../src/services/logbook/clips.js";
import { listLaps, overruleLap } from "../../src/services/logbook/laps.js";
import { listMathChannels, saveMathChannel } from "../../src/services/logbook/mathChannels.js";
import { deleteSession, getSession, updateSession } from "../../src/services/logbook/sessions.js";
import { listVehicles, updateVehicle } from "../../src/services/logbook/vehicles.js";
import { seedUser } from "../support/api.js";
import { CELLULAR, saveDrive, WIFI } from "../support/cloudPhone.js";
import { setUpCloudRig, uploaded } from "../support/cloudRig.js";
import { BACKED_UP, contentsOf, fillLogbook, HALF } from "../support/fullLogbook.js";
import { teamOf } from "../support/uploads.js";

const rig = setUpCloudRig();
const { newPhone } = rig;

const reportOf = (phone) => reportOn(phone.backup.overview.get());
const catchUp = async (...phones) => {
  for (const phone of phones) await phone.checkCloud().then(phone.settled);
};
const backUp = (phone, choices) =>
  phone.backup.setBackup({ isOn: true, ...choices }).then(phone.settled);
const restore = async (phone) => {
  await phone.checkCloud();
  await phone.backup.restore({ withVideo: true });
  await phone.settled();
};

const twoPhonesInStep = async () => {
  const [first, second] = [await newPhone(), await newPhone()];
  const id = await fillLogbook(first);
  await backUp(first, { withVideo: true });
  await restore(second);
  await backUp(second);
  return { first, second, id };
};

test("every table of the logbook is backed up, or is known to belong to the phone", async () => {
  const phonesOwn =
    /^(sqlite_|kysely_|ticket)|^(devices|exports|dataUsage|transfers|cloudItems|teamLogs|backupPlans|sessionPrints|unfiledSessions)$/;
  const { rows } = await sql`select name from sqlite_master where type = 'table'`.execute(
    (await newPhone()).db,
  );
  const tables = rows.map(({ name }) => name).filter((name) => !phonesOwn.test(name));
  expect(tables.sort()).toEqual([...BACKED_UP].sort());
});

test("a new phone gets everything back, under the data policy and through a restart", async () => {
  const old = await newPhone();
  const id = await fillLogbook(old);
  await backUp(old, { withVideo: true });
  const stopped = await newPhone({ connection: CELLULAR });
  stopped.settings.set("units", "metric");
  await restore(stopped);
  const { restoring, absent } = reportOf(stopped);
  expect([restoring.count - restoring.done, absent.video.count]).toEqual([1, 1]);
  await stopped.stop();

  const phone = await newPhone({ kept: stopped.kept, connection: WIFI });
  await phone.settled();
  const contents = await contentsOf(phone);
  expect(contents).toEqual(await contentsOf(old));
  expect(BACKED_UP.filter((table) => contents[table].length === 0)).toEqual([]);
  expect((await getSession(phone.db, id)).track).toEqual((await getSession(old.db, id)).track);
  expect(phone.settings.get()).toEqual({ units: "imperial", dataPolicy: { monthlyCapBytes: 5e8 } });
  expect(reportOf(phone)).toMatchObject({ restoring: undefined, absent: { count: 0 } });
  expect(await rig.bytesFor(() => backUp(phone, { withVideo: true }))).toBe(0);
});

test("nothing private reaches a teammate, and nothing of the phone's own reaches the server", async () => {
  const [phone, mate] = [await newPhone(), await seedUser(rig.server)];
  const id = await fillLogbook(phone);
  await backUp(phone, { withVideo: true });
  await overruleLap(phone.db, (await listLaps(phone.db, id))[1].id, false);
  await updateSession(phone.db, id, { options: { referenceLapId: "another secret" } });
  await phone.settled();
  await rig.user.call("PATCH", `/sessions/${id}`, { teamId: (await teamOf(rig.user, mate)).id });

  const [log] = (await mate.call("GET", "/shared")).body;
  const { header } = unzipEntries((await mate.call("GET", `/shared/${log.id}/log`)).body);
  expect(header.laps.map(({ valid }) => valid)).toEqual([false, false]);
  expect(JSON.stringify([log, header])).not.toContain("secret");
  expect((await mate.call("GET", "/backup")).body.items).toEqual([]);
  expect((await mate.call("POST", "/backup/read", { kind: "session", key: id })).status).toBe(404);
  const stored = await rig.server.db.selectFrom("backupItems").selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain("phone-only");
});

test("any change to a session, by any code, counts as an edit", async () => {
  const phone = await newPhone();
  const { db } = phone;
  const id = await uploaded(phone, await fillLogbook(phone));
  const [session, [vehicle]] = [await getSession(db, id), await listVehicles(db)];
  const edited = async () => {
    await phone.settled();
    return phone.backup.overview.get().items.filter(({ standing }) => standing === "edited").length;
  };
  for (const change of [
    () => sql`update laps set errorMs = 12`.execute(db),
    () => sql`delete from gaps`.execute(db),
    () => updateSession(db, id, { track: { ...session.track, name: "Renamed" } }),
    () => updateSession(db, id, { options: {} }),
    () => updateVehicle(db, { ...vehicle, name: "Coupé" }),
    () => noteCameraStart(db, { sessionId: id, deviceId: "camera", offsetMs: 1 }),
    () => shiftTake(db, { sessionId: id, takeId: "film", byMs: 40 }),
  ]) {
    await change();
    const before = await edited();
    await uploaded(phone, id);
    expect([String(change), before, await edited()]).toEqual([String(change), 1, 0]);
  }
});

test("marking one lap of 200 invalid costs under 5 KB on each phone", async () => {
  const [first, second] = [await newPhone(), await newPhone()];
  const id = await saveDrive(first.db, {
    laps: 200,
    lapTimesMs: Array(200).fill(40_000),
    rateHz: 1,
    lengthM: 700,
  });
  await uploaded(first, id);
  await restore(second);
  await overruleLap(first.db, (await listLaps(first.db, id))[70].id, false);
  expect(await rig.bytesFor(() => uploaded(first, id))).toBeLessThan(5000);
  expect(await rig.bytesFor(() => catchUp(second))).toBeLessThan(5000);
  expect((await listLaps(second.db, id))[70].valid).toBe(false);
});

test("checking 1,000 unchanged sessions costs under 2 KB", async () => {
  const phone = await newPhone();
  await uploaded(phone, await saveDrive(phone.db));
  await sql`with recursive copies (n) as (select 1 union all select n + 1 from copies where n < 999)
    insert into backupItems (ownerId, kind, key, revision, firstRevision, version, wasDeleted, partsBytes, about)
    select ownerId, kind, key || n, revision + n, revision + n, version, 0, 0, about
    from backupItems, copies where ownerId = ${rig.user.id}`.execute(rig.server.db);
  await catchUp(phone);
  expect(reportOf(phone).heldSessionCount).toBe(1000);
  expect(await rig.bytesFor(() => catchUp(phone))).toBeLessThan(2000);
});

test.each([
  ["mine", "speedKph / 4"],
  ["theirs", "speedKph / 3"],
])(
  "where two phones change one thing, neither wins until the driver keeps %s",
  async (side, kept) => {
    const { first, second } = await twoPhonesInStep();
    await saveMathChannel(first.db, { ...HALF, expression: "speedKph / 3" });
    await saveMathChannel(second.db, { ...HALF, expression: "speedKph / 4", unit: "km/h" });
    await catchUp(first, second, first);
    const both = async () => [
      ...(await listMathChannels(first.db)),
      ...(await listMathChannels(second.db)),
    ];
    expect(await both()).toMatchObject([
      { expression: "speedKph / 3" },
      { expression: "speedKph / 4" },
    ]);
    expect(reportOf(second).conflicts).toMatchObject([
      { key: "half", clash: { names: ["expression"] } },
    ]);

    await second.settleConflict(reportOf(second).conflicts[0], side);
    await catchUp(second, first);
    expect(await both()).toMatchObject(Array(2).fill({ expression: kept, unit: "km/h" }));
    expect(reportOf(second)).toMatchObject({ conflicts: [], dueCount: 0 });
  },
);

test("a choice about one lap leaves the other phone's ruling on another", async () => {
  const { first, second, id } = await twoPhonesInStep();
  await sql`update laps set errorMs = 10 * number`.execute(first.db);
  await sql`update laps set errorMs = 99 where number = 1`.execute(second.db);
  await catchUp(first, second);
  await second.settleConflict(reportOf(second).conflicts[0], "mine");
  await catchUp(second, first);
  expect(await listLaps(first.db, id)).toMatchObject([{ errorMs: 99 }, { errorMs: 20 }]);
});

test("another phone's settings come only with Restore", async () => {
  const { first, second } = await twoPhonesInStep();
  first.settings.set("dataPolicy", { monthlyCapBytes: 5e9 });
  await catchUp(first, second);
  expect(second.settings.get().dataPolicy).toEqual({ monthlyCapBytes: 5e8 });
  await restore(second);
  expect(second.settings.get().dataPolicy).toEqual({ monthlyCapBytes: 5e9 });
});

test("car channels come back with Restore, beside those that the new phone has set up", async () => {
  const [old, phone] = [await newPhone(), await newPhone()];
  const adapter = (name) => ({ name, setup: { channels: [{ name: "oilC" }], skipped: ["rpm"] } });
  old.settings.set("carSetups", { "ble:1": adapter("Roadster") });
  phone.settings.set("carSetups", { "ble:2": adapter("Kart") });
  await backUp(old);
  await restore(phone);
  expect(phone.settings.get().carSetups).toEqual({
    "ble:1": adapter("Roadster"),
    "ble:2": adapter("Kart"),
  });
});

test("no delete reaches into another phone, and what was deleted from the cloud stays out", async () => {
  const { first, second, id } = await twoPhonesInStep();
  await deleteSession(first.db, id);
  await first.db.deleteFrom("mathChannels").execute();
  await first.settled();
  expect(reportOf(first).absent).toMatchObject({ count: 1, sessionCount: 1 });

  await first.deleteFromCloud(sessionItem(id));
  await catchUp(first, second);
  const { leftOut, heldSessionCount } = reportOf(second);
  expect([leftOut.map(({ key }) => key), heldSessionCount]).toEqual([["half", id], 0]);
  await second.sendItems(leftOut);
  await second.settled();
  expect(reportOf(second)).toMatchObject({ leftOut: [], heldSessionCount: 1 });
});

test("a live stream is listed for its driver alone, and can be deleted from that list", async () => {
  const [phone, other] = [await newPhone(), await seedUser(rig.server)];
  const streamsOf = async (user) => (await user.call("GET", "/storage")).body.streams;
  const { id } = await openCar(rig.server.db, rig.user.id, { sessionId: "race", audience: {} });
  expect([await streamsOf(rig.user), await streamsOf(other)]).toMatchObject([[{ id }], []]);
  await phone.deleteFromCloud({ path: `/live/cars/${id}` }).then(phone.settled);
  expect(await streamsOf(rig.user)).toEqual([]);
});

test("Delete my cloud data switches backup off on every phone", async () => {
  const { first, second } = await twoPhonesInStep();
  await first.deleteCloudData();
  await catchUp(first, second, first);
  for (const phone of [first, second]) {
    expect(reportOf(phone)).toMatchObject({ held: [], plan: { isOn: false, wasErased: true } });
  }
});
