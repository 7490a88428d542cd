// Short sequences that once lost data, spent mobile data, or showed one person's things to another.
import { randomBytes } from "node:crypto";
import { renameSync, rmSync } from "node:fs";
import { join } from "node:path";
import { CHANNEL_STREAM, toBlocks } from "../../core/logFormats/blocks.js";
import { unpackLog } from "../../core/logFormats/logArchive.js";
import { DEFAULT_POLICY } from "../../src/constants/dataUse.js";
import { describeCopy } from "../../src/services/cloud/sessionCopy.js";
import { sessionItem, sessionJobId } from "../../src/services/cloud/sessionSync.js";
import { MAX_CHUNK_BYTES, retryDelayMs } from "../../src/services/cloud/transfers/pacing.js";
import { listClips } from "../../src/services/logbook/clips.js";
import { listLaps, overruleLap } from "../../src/services/logbook/laps.js";
import { insertBlocks } from "../../src/services/logbook/samples.js";
import { deleteSession, getSession } from "../../src/services/logbook/sessions.js";
import { seedUser } from "../support/api.js";
import { CELLULAR, saveDrive, WIFI } from "../support/cloudPhone.js";
import { saveFilmedDrive, setUpCloudRig, uploaded } from "../support/cloudRig.js";
import { teamOf } from "../support/uploads.js";

const FILM = randomBytes(1_500_000);
const UNMARKED_WIFI = { online: true, type: "wifi", id: "wifi:cafe", costKnown: false };

const rig = setUpCloudRig();
const { newPhone } = rig;

const listed = async (path, user = rig.user) => (await user.call("GET", path)).body;
const storedBytes = async () => (await listed("/storage")).bytesByKind;
const cardOf = async (phone, id) =>
  describeCopy(await getSession(phone.db, id), await phone.lookAtSession(id));
const validity = async ({ db }, id) => (await listLaps(db, id)).map(({ valid }) => valid);
const strikeLap = async ({ db }, id, index) =>
  overruleLap(db, (await listLaps(db, id))[index].id, false);
const openOwnLog = async (phone) => phone.fetchLog((await listed("/sessions"))[0]);

/** A fetch that calls `act` as the `nth` chunk sets out. */
const atChunk = (nth, act) => {
  let chunks = 0;
  return async (url, init) => {
    if (init.method === "PUT" && (chunks += 1) === nth) act();
    return fetch(url, init);
  };
};

const shareWithMate = async (sessionId) => {
  const mate = await seedUser(rig.server);
  const team = await teamOf(rig.user, mate);
  return [mate, (await rig.user.call("PATCH", `/sessions/${sessionId}`, { teamId: team.id })).body];
};

test("an update that is cut off leaves the team the earlier copy", async () => {
  const phone = await newPhone({ fetch: atChunk(2, () => (rig.proxy.isDown = true)) });
  const id = await uploaded(phone, await saveDrive(phone.db));
  const [mate, log] = await shareWithMate(id);
  const streams = async () =>
    new Set(
      unpackLog(await listed(`/shared/${log.id}/log`, mate)).blocks.map(({ stream }) => stream),
    ).size;

  await insertBlocks(phone.db, id, toBlocks(CHANNEL_STREAM, [{ tMs: 5, channels: { rpm: 6100 } }]));
  expect((await cardOf(phone, id)).state).toBe("edited");
  await uploaded(phone, id);
  expect([(await cardOf(phone, id)).state, await streams()]).toEqual(["failed", 1]);
  expect(await listed("/shared", mate)).toEqual([log]);

  rig.proxy.isDown = false;
  await uploaded(phone, id);
  expect([(await cardOf(phone, id)).state, await streams()]).toEqual(["uploaded", 2]);
});

test("a second phone opens the newest laps, and its Update keeps the first one's edit", async () => {
  const [first, second] = [await newPhone(), await newPhone()];
  const id = await uploaded(first, await saveDrive(first.db, { laps: 3, rateHz: 1, lengthM: 700 }));
  await openOwnLog(second);
  await strikeLap(first, id, 0);
  await uploaded(first, id);
  await openOwnLog(second);
  expect(await validity(second, id)).toEqual([false, true, true]);

  await strikeLap(first, id, 1);
  await uploaded(first, id);
  await strikeLap(second, id, 2);
  await uploaded(second, id);
  await openOwnLog(first);
  expect([await validity(first, id), await validity(second, id)].flat()).not.toContain(true);
  expect((await listed("/sessions"))[0].summary.bestLapMs).toBeNull();
});

test("video can be fetched by a phone that took, and updated, the log before it was up", async () => {
  const [first, second] = [await newPhone({ connection: CELLULAR }), await newPhone()];
  const id = await uploaded(first, await saveFilmedDrive(first, FILM));
  expect(await cardOf(first, id)).toMatchObject({
    state: "noVideo",
    unsentVideoBytes: FILM.length,
  });
  await openOwnLog(second);
  await strikeLap(second, id, 0);
  await uploaded(second, id);

  first.network.set(WIFI);
  await first.settled();
  await second.checkCloud();
  expect(await cardOf(second, id)).toMatchObject({ cloudOnlyVideoBytes: FILM.length });
  await second.fetchVideo(id);
  await second.settled();
  const [clip] = await listClips(second.db, id);
  expect([clip.offsetMs, FILM.equals(await second.files.readBytes(clip.fileUri))]).toEqual([
    -500,
    true,
  ]);
});

test.each([
  ["the phone leaves for mobile data", (phone) => phone.network.set(CELLULAR)],
  [
    "mobile data is paused",
    (phone) => phone.policy.set({ ...DEFAULT_POLICY, mobileDataPaused: true }),
  ],
  ["the transfer is paused", (phone) => phone.transfers.pause("clip:film")],
])("Send now on an unmarked Wi-Fi ends when %s", async (_name, act) => {
  const phone = await newPhone({ connection: UNMARKED_WIFI, fetch: atChunk(2, () => act(phone)) });
  await saveFilmedDrive(phone, FILM);
  await phone.transfers.sendNow(await phone.uploadClip("film"));
  await phone.settled();
  await phone.transfers.resume("clip:film");
  await phone.settled();
  expect(phone.transfers.get()).toMatchObject([{ status: "waiting" }]);
  expect(rig.proxy.up).toBeLessThan(MAX_CHUNK_BYTES);
});

test.each([
  ["its log's upload is cancelled", (phone, id) => phone.transfers.cancel(sessionJobId(id))],
  ["its session is deleted", (phone, id) => deleteSession(phone.db, id)],
])("a clip with no log leaves the server when %s, with no signal too", async (_name, act) => {
  const phone = await newPhone();
  const id = await saveFilmedDrive(phone, FILM);
  await phone.transfers.whenDone(await phone.uploadClip("film"));
  rig.proxy.isDown = true;
  await act(phone, await uploaded(phone, id));
  await phone.settled();
  await phone.stop();
  expect(await storedBytes()).toEqual({ clip: FILM.length });

  rig.proxy.isDown = false;
  await (await newPhone({ kept: phone.kept })).settled();
  expect(await storedBytes()).toEqual({});
});

test("the next person to sign in sees nothing of the first one's, and cannot change it", async () => {
  const [source, phone] = [await newPhone(), await newPhone({ connection: CELLULAR })];
  const [mate, log] = await shareWithMate(await uploaded(source, await saveDrive(source.db)));
  const signIn = (user) => phone.account.keep({ token: user.token, user }).then(phone.settled);
  await signIn(mate);
  const [teamLogId, id] = [await phone.fetchLog(log), await saveFilmedDrive(phone, FILM)];
  await uploaded(phone, id);
  const shown = async () => [
    phone.transfers.get().length,
    (await getSession(phone.db, id)).uploadState,
    (await getSession(phone.db, teamLogId))?.kind,
  ];

  await signIn(await seedUser(rig.server));
  expect(await shown()).toEqual([0, "local", undefined]);
  await phone.transfers.whenDone(await phone.deleteCloudData());
  await signIn(mate);
  expect(await shown()).toEqual([1, "uploaded", "shared"]);

  // The same account id on another server is another account.
  phone.serverUrl.set(rig.server.url);
  await signIn(mate);
  expect([phone.transfers.get(), await getSession(phone.db, teamLogId)]).toEqual([[], null]);
});

test.each([
  ["is done in the end", "resume", []],
  ["can be called off, and the uploads go on", "cancel", ["clip", "log"]],
])("Delete my cloud data with no signal %s", async (_name, action, kinds) => {
  const phone = await newPhone({ connection: CELLULAR });
  await uploaded(phone, await saveFilmedDrive(phone, FILM));
  rig.proxy.isDown = true;
  const id = await phone.deleteCloudData();
  expect(await phone.transfers.isDoneAtOnce(id)).toBe(false);
  expect(phone.transfers.get()).toMatchObject([{ reason: "deleting" }, { status: "failed" }]);

  rig.proxy.isDown = false;
  await phone.transfers[action](id);
  phone.network.set(WIFI);
  await phone.settled();
  expect([Object.keys(await storedBytes()).sort(), phone.transfers.get()]).toEqual([kinds, []]);
});

test("a delete whose reply was lost does not take what another phone has uploaded since", async () => {
  const [first, second] = [await newPhone(), await newPhone()];
  const id = await uploaded(first, await saveDrive(first.db));
  await openOwnLog(second);
  rig.proxy.dropsReplies = true;
  const removal = await first.deleteFromCloud(sessionItem(id));
  await first.settled();
  expect(await listed("/sessions")).toEqual([]);

  rig.proxy.dropsReplies = false;
  await uploaded(second, id);
  await first.transfers.resume(removal);
  await first.settled();
  expect([(await listed("/sessions")).length, (await cardOf(first, id)).state]).toEqual([
    1,
    "uploaded",
  ]);
});

test("refused connections cost nothing, and are tried until the server is back", async () => {
  let refusals = 40;
  const refusing = (url, init) =>
    refusals-- > 0 ? Promise.reject(new Error("refused")) : fetch(url, init);
  const retryDelay = (...failure) => retryDelayMs(...failure) && 0;
  const phone = await newPhone({ connection: CELLULAR, fetch: refusing, retryDelay });
  const id = await saveDrive(phone.db);
  await phone.uploadSession(id);
  await phone.transfers.whenDone(sessionJobId(id));
  expect(phone.ledger.mobileBytesUsed()).toBeLessThan(1.1 * (rig.proxy.up + rig.proxy.down));
});

test("a new month lifts the cap, with no other event", async () => {
  let nowMs = new Date(2027, 0, 31, 23, 59).getTime();
  const phone = await newPhone({ connection: CELLULAR, now: () => nowMs });
  phone.ledger.record({ kind: "log", bytes: DEFAULT_POLICY.monthlyCapBytes, metered: true });
  const id = await uploaded(phone, await saveDrive(phone.db));
  expect(phone.transfers.get()).toMatchObject([{ reason: "overCap" }]);

  const timers = jest.spyOn(globalThis, "setTimeout");
  phone.transfers.refresh();
  const [wake, afterMs] = timers.mock.lastCall;
  timers.mockRestore();
  nowMs += afterMs;
  wake();
  await phone.transfers.whenDone(sessionJobId(id));
  expect(await listed("/sessions")).toHaveLength(1);
});

test("a log and a clip whose files the server has lost are sent again", async () => {
  const phone = await newPhone();
  const id = await uploaded(phone, await saveFilmedDrive(phone, FILM));
  const [mate, log] = await shareWithMate(id);
  rmSync(join(rig.server.dataDir, "media", "uploads", rig.user.id), { recursive: true });
  await uploaded(phone, id);
  expect(unpackLog(await listed(`/shared/${log.id}/log`, mate)).laps).toHaveLength(2);
  expect(FILM.equals(await listed("/clips/film"))).toBe(true);
});

test("a server whose disk is away for a while is not made to delete the only copy", async () => {
  const phone = await newPhone();
  const id = await uploaded(phone, await saveFilmedDrive(phone, FILM.subarray(0, 9)));
  await deleteSession(phone.db, id);
  const fetchBoth = async () => [
    (await rig.user.call("GET", `/sessions/${id}/log`)).status,
    (await rig.user.call("GET", "/clips/film")).status,
  ];
  const folder = join(rig.server.dataDir, "media", "uploads", rig.user.id);
  renameSync(folder, `${folder}-away`);
  expect(await fetchBoth()).toEqual([404, 404]);
  await phone.checkCloud().then(phone.settled);
  renameSync(`${folder}-away`, folder);
  expect(await fetchBoth()).toEqual([200, 200]);
});
