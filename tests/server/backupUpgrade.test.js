// The queue and upload states of version 0.1.0, with the server data that it left.
import { cpSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Database from "better-sqlite3";
import { listClips } from "../../src/services/logbook/clips.js";
import { getSession, listSessions } from "../../src/services/logbook/sessions.js";
import { caller, PASSWORD } from "../support/api.js";
import { CELLULAR, createPhoneStorage, startPhone, WIFI } from "../support/cloudPhone.js";
import { startServer } from "../support/server.js";

const FIXTURE = "tests/fixtures/0.1.0";
const FILM = Buffer.from("a clip's bytes");
const {
  phone: stored,
  server: { log },
} = JSON.parse(readFileSync(join(FIXTURE, "expected.json")));
const { sessionId, ownerId: userId } = log;

// The upgrade marks such a line in the session's track, which is no edit of the driver's.
const LEARNED_LINE = `update sessions set options = '{"trackLearned":true}'`;

let folder, server, user, phone;

beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), "laptimer-"));
  cpSync(join(FIXTURE, "server"), folder, { recursive: true });
  server = await startServer({ DATA_DIR: folder });
  const credentials = { handle: "driver", password: PASSWORD };
  const { token } = (await caller(server.url)("POST", "/auth/signin", credentials)).body;
  user = { id: userId, token, call: caller(server.url, token) };
});
afterEach(() => phone.stop().then(() => phone.db.destroy()));
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

/** Starts on the released logbook, after `statements`, with `jobs` in the form that it stored. */
const upgradePhone = async ({ statements = "", jobs = [], files = {}, ...options }) => {
  const file = join(mkdtempSync(join(folder, "phone-")), "logbook.sqlite");
  cpSync(join(FIXTURE, "logbook.sqlite"), file);
  const released = new Database(file).exec(LEARNED_LINE).exec(statements);
  for (const job of jobs) {
    const queued = { state: "queued", error: null, retryAt: null, failures: 0, createdAt: 1 };
    const json = JSON.stringify({
      ...queued,
      offset: 0,
      furthestOffset: 0,
      allowanceBytes: 0,
      userId,
      ...job,
    });
    released.prepare("insert into transfers values (?, 1, ?)").run(job.id, json);
  }
  released.close();
  const kept = await createPhoneStorage(file);
  for (const [ref, bytes] of Object.entries(files)) await kept.files.appendBytes(ref, bytes);
  phone = await startPhone(server.url, user, { kept, ...options });
  await phone.settled();
};

const standings = async () => {
  await phone.checkCloud();
  await phone.settled();
  const looked = await phone.lookAtSession(sessionId);
  return [looked.log.standing, looked.clips[0].standing];
};

test("an uploaded session stays so before the server is asked, and after", async () => {
  await upgradePhone({});
  expect((await getSession(phone.db, sessionId)).uploadState).toBe("uploaded");
  expect(await standings()).toEqual(["same", "same"]);
});

test("downloads that were under way are finished, the video with its timing", async () => {
  const [{ checksum }] = (await user.call("GET", "/clips")).body;
  const [zip, film] = [`download-${log.id}.zip`, `video-${sessionId}-film.mp4`];
  await upgradePhone({
    statements: "delete from clips",
    files: { [film]: FILM.subarray(0, 5), [zip]: Buffer.from("PK") },
    jobs: [
      {
        ...{
          id: "clip:film",
          type: "clipDownload",
          kind: "video",
          totalBytes: FILM.length,
          sessionId,
        },
        payload: { ref: film, path: "/clips/film", checksum, clip: stored.clips[0] },
      },
      {
        ...{
          id: `download:${log.id}`,
          type: "logDownload",
          kind: "log",
          totalBytes: log.sizeBytes,
        },
        payload: { ref: zip, checksum: log.checksum, cloudLog: { ...log, ownerId: "a teammate" } },
      },
    ],
  });
  expect(await listClips(phone.db, sessionId)).toMatchObject([
    { ...stored.clips[0], fileUri: film },
  ]);
  expect(await listSessions(phone.db, { kinds: ["shared"] })).toMatchObject([{ lapCount: 2 }]);
  expect([await phone.files.listFiles(), await phone.files.readBytes(film)]).toEqual([
    [film],
    FILM,
  ]);
});

test("a session that was edited after its upload overwrites nothing, and asks", async () => {
  await upgradePhone({ statements: "update laps set overruledValid = 0 where number = 1" });
  expect(await standings()).toEqual(["conflict", "same"]);
});

test("a downloaded team log belongs to whoever was signed in", async () => {
  await upgradePhone({ statements: "update sessions set kind = 'shared'" });
  expect(await getSession(phone.db, sessionId)).not.toBeNull();
  await phone.account.forget();
  await phone.settled();
  expect(await getSession(phone.db, sessionId)).toBeNull();
});

test("waiting uploads go, but a Send now from before the upgrade is asked again", async () => {
  await user.call("DELETE", `/sessions/${sessionId}`);
  const zip = `upload-${sessionId}.zip`;
  await upgradePhone({
    connection: CELLULAR,
    statements: "update sessions set uploadState = 'uploading'; update clips set cloudUrl = null",
    files: { "film.mp4": FILM, [zip]: Buffer.from("PK") },
    jobs: [
      {
        ...{ id: `upload:${sessionId}`, type: "logUpload", kind: "log", totalBytes: 2, sessionId },
        payload: { ref: zip, wasUploaded: false, beginPath: "/sessions" },
      },
      {
        ...{
          id: "clip:film",
          type: "clipUpload",
          kind: "video",
          totalBytes: FILM.length,
          sessionId,
        },
        payload: { clipId: "film", ref: "film.mp4" },
        allowanceBytes: 400_000,
      },
    ],
  });
  expect(phone.transfers.get()).toMatchObject([{ id: "clip:film", reason: "needsUnmetered" }]);
  phone.network.set(WIFI);
  expect([await standings(), await phone.files.listFiles()]).toEqual([
    ["same", "same"],
    ["film.mp4"],
  ]);
});
