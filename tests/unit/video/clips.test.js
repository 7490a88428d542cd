import { randomUUID } from "node:crypto";
import { EventEmitter } from "eventemitter3";
import { checkedRef, safeFileName } from "../../../src/services/files/fileRef.js";
import {
  deleteOrphanedFiles,
  deleteSessionFiles,
  mediaRef,
} from "../../../src/services/files/mediaFiles.js";
import { listClips, shiftTake } from "../../../src/services/logbook/clips.js";
import { createSession, deleteSession } from "../../../src/services/logbook/sessions.js";
import { createClipLibrary } from "../../../src/services/video/clipLibrary.js";
import { clipAt, takesOf } from "../../../src/services/video/clipTimeline.js";
import { addExport, listExports } from "../../../src/services/video/exports.js";
import { filmSession } from "../../../src/services/video/phoneFilming.js";
import { openTestLogbook } from "../../support/logbook.js";
import { createMemoryFiles } from "../../support/memoryFiles.js";

// These videos last a second for each byte.
const video = (name, seconds) => ({ name, size: seconds, bytes: Buffer.alloc(seconds) });

const setUp = async (fileOptions) => {
  const db = await openTestLogbook();
  const files = createMemoryFiles(fileOptions);
  const measureClip = async (ref) => (await files.fileSize(ref)) * 1000 || null;
  const library = createClipLibrary({ db, files, measureClip, newId: randomUUID });
  const session = await createSession(db, { startedAt: Date.now() });
  const placed = async () =>
    (await listClips(db, session.id)).map(({ name, offsetMs }) => [name, offsetMs]);
  return { db, files, library, session, placed };
};

describe("a session's clips", () => {
  test("a GoPro's chapters join up in whatever order they are added, and move together", async () => {
    const { db, library, session, placed } = await setUp();
    await library.addPicked(session.id, video("GX030078.MP4", 5));
    await library.addPicked(session.id, video("gx010078.mp4", 30));
    const { takeId } = await library.addPicked(session.id, video("GX020078.MP4", 20));
    await library.addPicked(session.id, video("helmet.mov", 9));
    await shiftTake(db, { sessionId: session.id, takeId, byMs: 31_500 });
    expect(await placed()).toEqual([
      ["helmet.mov", 0],
      ["gx010078.mp4", 1500],
      ["GX020078.MP4", 31_500],
      ["GX030078.MP4", 51_500],
    ]);
  });

  test.each([
    ["that cannot be played", {}, video("notes.mp4", 0), "is not a video"],
    ["when storage is low", { freeBytes: 499e6 }, video("lap.mp4", 5), "499 MB is free"],
  ])("a file is refused %s, and nothing is left", async (_, fileOptions, picked, message) => {
    const { files, library, session, placed } = await setUp(fileOptions);
    await expect(library.addPicked(session.id, picked)).rejects.toThrow(message);
    expect(await placed()).toEqual([]);
    expect(await files.listFiles()).toEqual([]);
  });

  test("the same file is not added twice", async () => {
    const { files, library, session } = await setUp();
    await library.addPicked(session.id, video("lap.mp4", 5));
    await expect(library.addPicked(session.id, video("lap.mp4", 5))).rejects.toThrow("already");
    expect(await files.listFiles()).toHaveLength(1);
  });

  test("where clips overlap, the one on screen stays", () => {
    const clips = [
      { id: "a", offsetMs: 0, durationMs: 100 },
      { id: "b", offsetMs: 50, durationMs: 100 },
    ];
    const shown = [[-1], [0], [60], [60, "b"], [100, "a"], [150, "b"]].map(
      (at) => clipAt(clips, ...at)?.id,
    );
    expect(shown).toEqual([undefined, "a", "a", "b", "b", undefined]);
  });

  test("removing a take removes its exports, and no other take", async () => {
    const { db, files, library, session } = await setUp();
    const clip = await library.addPicked(session.id, video("one.mp4", 5));
    const kept = await library.addPicked(session.id, video("two.mp4", 6));
    const outputUri = await files.storeFile(video("", 1), mediaRef(session.id, "export.mp4"));
    await addExport(db, { id: "x", clipId: clip.id, title: "Lap 1", template: "map", outputUri });
    await library.removeTake(takesOf([clip])[0]);
    expect(await files.listFiles()).toEqual([kept.fileUri]);
    expect(await listExports(db, session.id)).toEqual([]);
  });

  test("a session's files go with it, or at the next start, and no others do", async () => {
    const { db, files, library, session } = await setUp();
    const [second, third] = [
      await createSession(db, { startedAt: 1 }),
      await createSession(db, { startedAt: 2 }),
    ];
    const clips = [];
    for (const { id } of [session, second, third])
      clips.push(await library.addPicked(id, video("a.mp4", 5)));
    await files.appendBytes(mediaRef(session.id, "unfinished.mp4"), Buffer.alloc(1));
    await files.appendBytes("picture.png", Buffer.alloc(1));

    await deleteSessionFiles(files, session.id);
    await deleteSession(db, second.id);
    await deleteOrphanedFiles(db, files);
    expect(await files.listFiles()).toEqual([clips[2].fileUri, "picture.png"]);
  });

  test("a name can never lead out of the app's folder", () => {
    for (const ref of ["../logbook.sqlite", "a/b", ".", "", null])
      expect(() => checkedRef(ref)).toThrow("not the name");
    expect(safeFileName("../Nürburgring: GP/Sprint.csv")).toBe("Nürburgring  GP Sprint.csv");
  });
});

describe("filming with the phone", () => {
  const startFilming = async (fileOptions) => {
    const rig = await setUp(fileOptions);
    jest.useFakeTimers({ now: rig.session.startedAt, doNotFake: ["nextTick", "setImmediate"] });
    const camera = {
      record: jest.fn(() => new Promise((resolve) => (camera.end = resolve))),
      stop: jest.fn(),
    };
    const sessionEvents = new EventEmitter();
    return {
      ...rig,
      camera,
      sessionEvents,
      filming: filmSession({ ...rig, camera, sessionEvents }),
    };
  };
  afterEach(() => jest.useRealTimers());

  test("the clip is placed on the receiver's clock, whatever the camera's delay in starting", async () => {
    const { camera, filming, session, sessionEvents, placed } = await startFilming();
    await jest.advanceTimersByTimeAsync(60_000);
    // The receiver's clock is 3 s ahead of the phone's, and the camera missed the first second.
    sessionEvents.emit("fix", { sessionId: session.id, fix: { tMs: 63_000 } });
    filming.stop();
    await jest.advanceTimersByTimeAsync(700);
    camera.end(video("x.mov", 59));
    await filming.finished;
    expect(await placed()).toEqual([["Phone camera", 4000]]);
    expect(sessionEvents.listenerCount("fix")).toBe(0);
  });

  test("a full file is followed by the next, and a camera that keeps stopping is given up", async () => {
    const { camera, filming, placed } = await startFilming();
    await jest.advanceTimersByTimeAsync(20_000);
    camera.end(video("x.mp4", 20));
    await jest.advanceTimersByTimeAsync(2000);
    camera.end(video("y.mp4", 2));
    await expect(filming.finished).rejects.toThrow("The camera stopped");
    expect((await placed()).map(([, offsetMs]) => offsetMs)).toEqual([0, 20_000]);
  });

  test("video leaves the last 500 MB to the lap log", async () => {
    const { camera } = await startFilming({ freeBytes: 800e6 });
    await jest.advanceTimersByTimeAsync(1);
    expect(camera.record).toHaveBeenCalledWith(300e6);
    jest.useRealTimers();
    const { filming } = await startFilming({ freeBytes: 400e6 });
    await expect(filming.finished).rejects.toThrow("Not enough storage");
  });
});
