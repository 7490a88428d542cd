// The phone's queue, policy and ledger against the real server, through a counting proxy.
import { randomBytes } from "node:crypto";
import { issueResetCode } from "../../server/accounts/resetCodes.js";
import { DEFAULT_POLICY } from "../../src/constants/dataUse.js";
import { sessionJobId } from "../../src/services/cloud/sessionSync.js";
import {
  MAX_CHUNK_BYTES as CHUNK,
  MAX_TIMED_RETRIES,
  retryDelayMs,
} from "../../src/services/cloud/transfers/pacing.js";
import { listClips } from "../../src/services/logbook/clips.js";
import { listLaps } from "../../src/services/logbook/laps.js";
import { readFixes, sampleExtent } from "../../src/services/logbook/samples.js";
import { deleteSession, getSession, listSessions } from "../../src/services/logbook/sessions.js";
import { seedUser } from "../support/api.js";
import { CELLULAR, OFFLINE, WIFI, saveDrive } from "../support/cloudPhone.js";
import { saveFilmedDrive, setUpCloudRig, uploaded } from "../support/cloudRig.js";
import { teamOf } from "../support/uploads.js";

const FILM = randomBytes(4_000_000);

const rig = setUpCloudRig();
const { newPhone } = rig;
let server, proxy, user, phones;
beforeEach(() => void ({ server, proxy, user, phones } = rig));

const withFilm = (phone, film = FILM) => saveFilmedDrive(phone, film);

const sendFilm = async (options, film) => {
  const phone = await newPhone(options);
  const sessionId = await withFilm(phone, film);
  return { phone, sessionId, id: await phone.uploadClip("film") };
};

const has = (status) => (job) => job.status === status;
const isUnderWay = (job) => job.offset > 1_000_000;
const uploadState = async ({ db }, id) => (await getSession(db, id)).uploadState;
const serverHasFilm = async (film = FILM) =>
  (await user.call("GET", "/clips/film")).body.equals(film);
const withoutWaiting = (...failure) => retryDelayMs(...failure) && 0;

/** A fetch that calls `before` as each chunk sets out, and may throw from it. */
const onEachChunk = (before) => async (url, init) => {
  if (init.method === "PUT") await before(init);
  return fetch(url, init);
};

test.each([
  ["Retry", (phone, id) => phone.transfers.resume(id)],
  ["regaining the network", (phone) => phone.network.set(CELLULAR)],
])("an offline upload fails, and %s completes it", async (_name, recover) => {
  const phone = await newPhone({ connection: OFFLINE });
  const sessionId = await saveDrive(phone.db);
  const id = sessionJobId(sessionId);
  proxy.isDown = true;
  await Promise.all([phone.uploadSession(sessionId), phone.uploadSession(sessionId)]);
  await phone.until(id, has("failed"));
  await phone.settled();
  expect([await uploadState(phone, sessionId), await phone.ledgerTotal()]).toEqual(["failed", 0]);

  proxy.isDown = false;
  await recover(phone, id);
  await phone.transfers.whenDone(id);
  expect(await uploadState(phone, sessionId)).toBe("uploaded");
  expect((await user.call("GET", "/sessions")).body).toHaveLength(1);
  expect(await phone.files.listFiles()).toEqual([]);
});

test("a 20-minute session at 25 Hz costs under 200 KB, and a teammate gets all of it", async () => {
  const mate = await seedUser(server);
  const phone = await newPhone({ connection: CELLULAR });
  const lapTimesMs = Array(13).fill(93_000);
  const sessionId = await saveDrive(phone.db, {
    laps: 13,
    lapTimesMs,
    lengthM: 3500,
    rateHz: 25,
    receiver: "external",
  });
  expect((await sampleExtent(phone.db, sessionId)).count).toBeGreaterThanOrEqual(30_000);
  await uploaded(phone, sessionId);
  const wireBytes = proxy.up + proxy.down;
  expect(wireBytes).toBeLessThan(200_000);
  expect(Math.abs(phone.ledger.mobileBytesUsed() / wireBytes - 1)).toBeLessThan(0.05);

  await uploaded(phone, sessionId);
  expect(proxy.up + proxy.down - wireBytes).toBeLessThan(2000);

  await user.call("PATCH", `/sessions/${sessionId}`, { teamId: (await teamOf(user, mate)).id });
  const other = await newPhone({}, mate);
  const [log] = await other.api.request("GET", "/shared");
  const copyId = await other.fetchLog(log);
  expect(await getSession(other.db, copyId)).toMatchObject({
    kind: "shared",
    options: { ownerHandle: user.handle },
  });
  const contents = async ({ db }, id) =>
    JSON.stringify([(await listLaps(db, id)).map((lap) => lap.timeMs), await readFixes(db, id)]);
  expect((await contents(other, copyId)) === (await contents(phone, sessionId))).toBe(true);
  expect(await listSessions(other.db)).toEqual([]);

  proxy.isDown = true;
  expect(await other.fetchLog(log)).toBe(copyId);
});

test("a new phone gets its driver's session back, with its video", async () => {
  const old = await newPhone();
  const sessionId = await withFilm(old);
  await uploaded(old, sessionId);
  const phone = await newPhone({ connection: CELLULAR });
  expect(await phone.fetchLog((await user.call("GET", "/sessions")).body[0])).toBe(sessionId);
  expect((await phone.until("clip:film", has("waiting"))).reason).toBe("needsUnmetered");

  phone.network.set(WIFI);
  await phone.transfers.whenDone("clip:film");
  const [clip] = await listClips(phone.db, sessionId);
  expect(clip).toMatchObject({ offsetMs: -500, cloudUrl: "/clips/film" });
  expect((await phone.files.readBytes(clip.fileUri)).equals(FILM)).toBe(true);
});

test.each([
  ["drops to mobile data", CELLULAR],
  ["has no internet", { ...WIFI, lacksInternet: true }],
  ["gives way to a VPN", { online: true, type: "vpn", id: null }],
])("at most one chunk of video leaks when Wi-Fi %s", async (_name, worse) => {
  let chunks = 0;
  const fetch = onEachChunk(() => (chunks += 1) === 6 && phones[0].network.set(worse));
  const { phone, id } = await sendFilm({ fetch });
  await phone.until(id, has("waiting"));
  await phone.api.request("GET", "/health");
  expect(chunks).toBe(6);
  expect(phone.ledger.mobileBytesUsed()).toBeLessThan(CHUNK + 2000);

  phone.network.set(WIFI);
  await phone.transfers.whenDone(id);
  expect(await serverHasFilm()).toBe(true);
  expect(proxy.up).toBeLessThan(FILM.length + CHUNK + 20_000);
});

describe("an upload whose every chunk fails", () => {
  const broken = {
    fetch: onEachChunk(() => Promise.reject(new Error("reset"))),
    retryDelay: withoutWaiting,
  };

  test("stops by itself, having spent little", async () => {
    const { phone, id } = await sendFilm(broken);
    const job = await phone.until(
      id,
      ({ state, retryAt }) => state === "failed" && retryAt === null,
    );
    expect(job.failures).toBe(MAX_TIMED_RETRIES + 1);
    expect(await phone.ledgerTotal()).toBeLessThan(400_000);
  });

  test("counts its retries towards the cap, and stops there", async () => {
    const phone = await newPhone({ ...broken, connection: CELLULAR });
    phone.policy.set({ ...DEFAULT_POLICY, rules: { video: "capped" }, monthlyCapBytes: 200_000 });
    await withFilm(phone, FILM.subarray(0, 100_000));
    const job = await phone.until(
      await phone.uploadClip("film"),
      ({ reason }) => reason === "overCap",
    );
    expect(job.offset).toBe(0);
    expect(phone.ledger.mobileBytesUsed()).toBeGreaterThan(90_000);
    expect(phone.ledger.mobileBytesUsed()).toBeLessThan(200_000);
  });
});

test("Send now sends the file over mobile data, but spends little more than it said", async () => {
  let isFlaky = true;
  const fetch = onEachChunk(
    ({ body }) => isFlaky && body.length > 100_000 && Promise.reject(new Error("reset")),
  );
  const { phone, id } = await sendFilm({ fetch, connection: CELLULAR, retryDelay: withoutWaiting });
  expect(await phone.until(id, has("waiting"))).toMatchObject({ remainingBytes: FILM.length });
  expect(proxy.up).toBe(0);

  await phone.transfers.sendNow(id);
  await phone.until(id, ({ reason }) => reason === "needsUnmetered");
  expect(phone.ledger.mobileBytesUsed()).toBeLessThan(FILM.length * 1.05 + 2 * CHUNK);

  isFlaky = false;
  await phone.transfers.sendNow(id);
  await phone.transfers.whenDone(id);
  expect(await serverHasFilm()).toBe(true);
});

test("a clip arrives intact through cut connections, a killed server and a restarted app", async () => {
  const film = randomBytes(40_000_000);
  proxy.cutsAt = [3e6, 9e6, 30e6];
  const retryDelay = () => 20;
  const { phone, id, sessionId } = await sendFilm({ retryDelay }, film);
  await phone.until(id, ({ offset }) => offset > 15e6);
  await server.kill();
  await phone.until(id, has("failed"));
  await phone.stop();
  await server.restart();

  const restarted = await newPhone({ retryDelay, kept: phone.kept });
  await restarted.transfers.whenDone(id);
  expect([await serverHasFilm(film), proxy.cuts]).toEqual([true, 3]);
  expect(proxy.up).toBeLessThan(film.length * 1.05);
  expect(Math.abs((await restarted.ledgerTotal()) / (proxy.up + proxy.down) - 1)).toBeLessThan(
    0.05,
  );
  expect((await listClips(phone.db, sessionId))[0].cloudUrl).toBe("/clips/film");
});

test("a chunk whose reply was lost is not sent twice", async () => {
  let chunks = 0;
  const fetch = onEachChunk(() => (proxy.dropsReplies = (chunks += 1) === 6));
  const retryDelay = () => Number((proxy.dropsReplies = false));
  const { phone, id } = await sendFilm({ fetch, retryDelay });
  await phone.transfers.whenDone(id);
  expect([await serverHasFilm(), phone.failures.length]).toEqual([true, 1]);
  expect(proxy.up).toBeLessThan(FILM.length + 20_000);
});

test("a transfer waits for a running session, a pause, and its own account", async () => {
  const { phone, id } = await sendFilm();
  const job = () => phone.transfers.get()[0];
  await phone.until(id, isUnderWay);
  phone.sessionRunning.set(true);
  expect(job().reason).toBe("sessionRunning");
  await phone.transfers.pause(id);
  phone.sessionRunning.set(false);
  expect(job().status).toBe("paused");

  const stranger = await seedUser(server);
  await phone.account.keep({ token: stranger.token, user: stranger });
  await phone.transfers.cancel(id);
  expect(phone.transfers.get()).toEqual([]);
  await phone.account.keep({ token: user.token, user });
  await phone.transfers.resume(id);
  await phone.transfers.whenDone(id);
  expect([await serverHasFilm(), phone.failures]).toEqual([true, []]);
});

test("deleting cloud data stops what is on its way, so nothing comes back", async () => {
  const phone = await newPhone();
  const sessionId = await withFilm(phone);
  await phone.uploadSession(sessionId);
  await phone.until("clip:film", isUnderWay);
  await phone.transfers.whenDone(await phone.deleteCloudData());
  expect([phone.transfers.get(), await uploadState(phone, sessionId)]).toEqual([[], "local"]);
  expect(
    await server.db.selectFrom("uploads").selectAll().where("ownerId", "=", user.id).execute(),
  ).toEqual([]);
});

test("deleting a session cancels its transfers and their files", async () => {
  const phone = await newPhone();
  const sessionId = await withFilm(phone);
  phone.sessionRunning.set(true);
  await phone.uploadSession(sessionId);
  const ending = phone.transfers.whenDone("clip:film").catch(({ code }) => code);
  await deleteSession(phone.db, sessionId);
  await phone.settled();
  expect([await ending, phone.transfers.get(), proxy.up]).toEqual(["cancelled", [], 0]);
  expect(await phone.files.listFiles()).toEqual(["film.mp4"]);
});

test("a token that the server ended signs the phone out", async () => {
  const phone = await newPhone();
  await user.call("POST", "/auth/signout");
  await expect(phone.api.request("GET", "/teams")).rejects.toMatchObject({ status: 401 });
  expect(phone.account.get()).toBeNull();
});

test("a password reset whose reply was lost signs in at the second try", async () => {
  const phone = await newPhone({}, null);
  const code = await issueResetCode(server.db, user.id);
  const form = { handle: user.handle, code, newPassword: "trail braking" };
  await user.call("POST", "/auth/reset", form);
  await expect(phone.resetPassword({ ...form, newPassword: "another one" })).rejects.toMatchObject({
    code: "wrong_code",
  });
  await phone.resetPassword(form);
  expect(phone.account.owner().userId).toBe(user.id);
});
