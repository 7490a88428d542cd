// The app's side of an export, with its real transfer queue and data policy, against a real server.
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { createSession } from "../../src/services/logbook/sessions.js";
import { pause } from "../../src/services/video/abortable.js";
import { createExporter } from "../../src/services/video/exporter.js";
import { addExport, listExports } from "../../src/services/video/exports.js";
import { signUp } from "../support/api.js";
import { CELLULAR, startPhone as startCloudPhone, WIFI } from "../support/cloudPhone.js";
import { createMemoryFiles } from "../support/memoryFiles.js";
import { startServer } from "../support/server.js";
import { makeTimecodeClip } from "../support/timecodeClip.js";
import { clipRow } from "../support/videoSession.js";

let server, user, clipBytes, phone;

beforeAll(async () => {
  server = await startServer();
  user = await signUp(server.url);
  clipBytes = readFileSync(makeTimecodeClip(join(server.dataDir, "clip.mp4"), { seconds: 2 }));
});
afterEach(() => phone.cloud.stop());
afterAll(() => server.stop());

const startPhone = async (fileOptions) => {
  const [files, send] = [createMemoryFiles(fileOptions), jest.fn(fetch)];
  const cloud = await startCloudPhone(server.url, user, { files, fetch: send });
  const { db, network } = cloud;
  const { id: sessionId } = await createSession(db, { startedAt: 1, state: "saved" });
  const clip = clipRow(sessionId, { sizeBytes: clipBytes.length });
  await db.insertInto("clips").values(clip).execute();
  await files.appendBytes(clip.fileUri, clipBytes);

  const saveToGallery = jest.fn(async () => {});
  const wait = (_, signal) => pause(30, signal);
  const exporter = createExporter({ ...cloud, cloud, saveToGallery, newId: randomUUID, wait });

  const footage = { parts: [{ clip, fromMs: 0, durationMs: 1000 }] };
  phone = {
    ...{ db, files, network, clip, send, exporter, saveToGallery, cloud },
    start: (options) =>
      exporter.start({ sessionId, footage, title: "Lap 1", overlay: {}, ...options }),
    cancel: () => exporter.cancel(sessionId),
    exports: () => listExports(db, sessionId),
    /** Calls `action` the first time that the progress matches. */
    when: (matches, action) =>
      new Promise((resolve) => {
        const stop = exporter.progress.subscribe((progress) => {
          if (!progress || !matches(progress)) return;
          stop();
          resolve(action?.());
        });
      }),
  };
  return phone;
};

const expectNothingLeft = async (state) => {
  await phone.cloud.settled();
  const [row] = await phone.exports();
  expect(row).toMatchObject({ state, outputUri: null });
  expect((await user.call("GET", `/exports/${row.id}`)).status).toBe(404);
  expect(await phone.files.listFiles()).toEqual([phone.clip.fileUri]);
  expect(phone.cloud.transfers.get()).toEqual([]);
  expect(phone.saveToGallery).not.toHaveBeenCalled();
};

test("on mobile data it waits with the clip unsent, and finishes on Wi-Fi", async () => {
  const { network, start, when, send, saveToGallery, files } = await startPhone();
  network.set(CELLULAR);
  const finished = start();
  await when((progress) => progress.stuckTransferId);
  expect(send.mock.calls.map(([, { method }]) => method)).toEqual(["GET"]);
  network.set(WIFI);
  const { state, outputUri } = await finished;
  expect(state).toBe("done");
  expect(saveToGallery).toHaveBeenCalledWith(outputUri, "Lap 1");
  expect((await files.readRange(outputUri, 4, 4)).toString()).toBe("ftyp");
});

test("the driver's approval carries it over mobile data, and a refused gallery loses nothing", async () => {
  const { network, start, saveToGallery, files, exports } = await startPhone();
  network.set(CELLULAR);
  saveToGallery.mockRejectedValue(new Error("Not allowed."));
  await start({ approved: true });
  const [row] = await exports();
  expect(row).toMatchObject({ state: "done", error: "Not allowed." });
  expect(await files.fileSize(row.outputUri)).toBeGreaterThan(0);
});

test.each(["upload", "queued", "download"])(
  "cancelled at the %s step, it leaves nothing",
  async (step) => {
    const { start, when, cancel } = await startPhone();
    const cancelling = when(
      (progress) => progress.step === step,
      () => Promise.resolve().then(cancel),
    );
    expect(await start()).toEqual({ state: "cancelled" });
    await cancelling;
    await expectNothingLeft("cancelled");
  },
);

test("cancelled with no signal, it leaves the server once the signal is back", async () => {
  const { start, when, cancel, send, network } = await startPhone();
  const loseSignalAndCancel = () => {
    send.mockRejectedValue(new Error());
    return Promise.resolve().then(cancel);
  };
  when((progress) => progress.step === "download", loseSignalAndCancel);
  expect(await start()).toEqual({ state: "cancelled" });
  expect((await user.call("GET", "/storage")).body.exports).toHaveLength(1);
  send.mockImplementation(fetch);
  network.set(WIFI);
  await expectNothingLeft("cancelled");
  expect((await user.call("GET", `/clips/${phone.clip.id}`)).status).toBe(404);
});

test("a lost signal while it renders is ridden out", async () => {
  const { start, when, send } = await startPhone();
  const loseSignal = () =>
    send.mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  when((progress) => progress.step === "queued", loseSignal);
  expect((await start()).state).toBe("done");
});

test("the server's reason for a failure reaches the driver", async () => {
  const { start, clip } = await startPhone();
  const { error } = await start({ footage: { parts: [{ clip, fromMs: 9000, durationMs: 1000 }] } });
  expect(error).toMatch("no picture");
  await expectNothingLeft("failed");
});

test("with no ffmpeg on the server, nothing is uploaded", async () => {
  const { start, send } = await startPhone();
  send.mockResolvedValueOnce(Response.json({ available: false }));
  expect((await start()).error).toMatch("ffmpeg is not installed");
  expect(send).toHaveBeenCalledTimes(1);
});

test("under 500 MB free it does not start", async () => {
  const { start, send, exports } = await startPhone({ freeBytes: 499e6 });
  await expect(start()).rejects.toThrow("Not enough storage");
  expect(send).not.toHaveBeenCalled();
  expect(await exports()).toEqual([]);
});

test("an export that the app was closed during is cleared at the next start", async () => {
  const { db, clip, files, exporter } = await startPhone();
  const id = randomUUID();
  await addExport(db, { id, clipId: clip.id, title: "Lap 1", template: "map" });
  await files.appendBytes(`video-${clip.sessionId}-export-${id}.mp4`, Buffer.alloc(9));
  await exporter.clearInterrupted();
  await expectNothingLeft("failed");
});
