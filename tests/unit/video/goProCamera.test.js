import { randomBytes, randomUUID } from "node:crypto";
import { EventEmitter } from "eventemitter3";
import { createClock } from "../../../core/devices/clock.js";
import { createGoProSimulator } from "../../../core/devices/gopro/goProSimulator.js";
import { PROTOCOLS } from "../../../core/devices/protocolTable.js";
import { createSimulatedDevice } from "../../../core/devices/simulators/simulatedDevice.js";
import { createSupervisedDevice } from "../../../src/services/devices/supervisedDevice.js";
import { listCameraStarts, listClips } from "../../../src/services/logbook/clips.js";
import { createSession } from "../../../src/services/logbook/sessions.js";
import { filmWithActionCameras } from "../../../src/services/video/actionCameraFilming.js";
import { importRecording, startOffsetMs } from "../../../src/services/video/cameraImport.js";
import { createCameraVisit } from "../../../src/services/video/cameraVisit.js";
import { createClipLibrary } from "../../../src/services/video/clipLibrary.js";
import { openTestLogbook } from "../../support/logbook.js";
import { createMemoryFiles } from "../../support/memoryFiles.js";

const CLIP = randomBytes(5000);
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** The result of `promise`, with simulated time passing until it has one. */
const settled = async (promise) => {
  let isPending = true;
  const end = () => (isPending = false);
  promise.then(end, end);
  while (isPending) await pass(100);
  return promise;
};

const setUp = async (simulatorOptions) => {
  const db = await openTestLogbook();
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  const clock = createClock();
  const simulator = createGoProSimulator({ clock, clip: CLIP, ...simulatorOptions });
  const simulation = createSimulatedDevice({ simulator, clock });
  const wifi = {
    ...simulation.transports.wifi,
    join: jest.fn(async () => {}),
    leave: jest.fn(async () => {}),
  };
  const record = { id: "cam", type: "actioncam", options: { httpAddress: "127.0.0.1:8080" } };
  const transports = { ...simulation.transports, wifi };
  const device = createSupervisedDevice({
    record,
    protocol: PROTOCOLS.gopro,
    transports,
    clock,
    log: () => {},
  });
  const release = jest.fn();
  const hold = () => {
    device.connect();
    return { device, release };
  };
  const deviceHub = { load: async () => {}, records: () => [record], hold };

  const sessionEvents = new EventEmitter();
  const onProblem = jest.fn();
  filmWithActionCameras({ db, deviceHub, sessionEvents, onProblem });
  const session = await createSession(db, { startedAt: Date.now(), deviceIds: ["cam"] });
  const files = createMemoryFiles();
  const library = createClipLibrary({
    db,
    files,
    measureClip: async () => 60_000,
    newId: randomUUID,
  });

  return {
    ...{ db, files, session, device, simulator, simulation, wifi, release, onProblem, deviceHub },
    start: () => sessionEvents.emit("started", { session }),
    stop: () => sessionEvents.emit("stopped", { sessionId: session.id }),
    isRecording: () => simulator.statuses().recording === 1,
    copyNewest: (visit, options) =>
      settled(
        visit.use(async (media) => {
          const [recording] = await media.listRecordings();
          const choice = {
            session,
            deviceId: "cam",
            recording,
            quality: "full",
            onProgress: () => {},
          };
          return importRecording({ db, files, library, media }, { ...choice, ...options });
        }),
      ),
  };
};

const film = async (rig, ms) => {
  rig.start();
  await pass(ms);
  rig.stop();
  await pass(2000);
};

afterEach(() => jest.useRealTimers());

describe("a GoPro in a session", () => {
  test("wakes, names itself, and stays connected on keep-alives alone", async () => {
    const { device } = await setUp();
    device.connect();
    await pass(60_000);
    expect(device.snapshot()).toMatchObject({
      status: "connected",
      info: { model: "HERO12 Black", batteryPct: 85, recording: false },
      counts: { connections: 1, drops: 0 },
    });
  });

  test("starts from photo mode with the session, notes when, and stops with it", async () => {
    const rig = await setUp();
    rig.start();
    await pass(5000);
    expect(rig.isRecording()).toBe(true);
    const [{ offsetMs }, ...others] = await listCameraStarts(rig.db, rig.session.id, "cam");
    expect(others).toEqual([]);
    // The simulator takes 500 ms to wake, 300 to change mode and 300 to start.
    expect(offsetMs).toBeGreaterThanOrEqual(1100);
    expect(offsetMs).toBeLessThan(1200);

    rig.stop();
    await pass(2000);
    expect(rig.isRecording()).toBe(false);
    expect(rig.release).toHaveBeenCalledTimes(1);
    expect(rig.onProblem).not.toHaveBeenCalled();
  });

  test("a MISSION camera, with its two-byte status ids, starts and stops", async () => {
    const rig = await setUp({ idBytes: 2 });
    rig.start();
    await pass(5000);
    expect(rig.device.snapshot().info).toMatchObject({ recording: true, batteryPct: 85 });
    rig.stop();
    await pass(2000);
    expect([rig.isRecording(), rig.onProblem.mock.calls]).toEqual([false, []]);
  });

  test("is started when it comes into reach, and not started twice after a dropout", async () => {
    const rig = await setUp();
    for (let round = 0; round < 2; round += 1) {
      rig.simulation.setFault("powerOff", true);
      if (round === 0) rig.start();
      await pass(7000);
      rig.simulation.setFault("powerOff", false);
      await pass(8000);
      expect(rig.isRecording()).toBe(true);
    }
    expect(await listCameraStarts(rig.db, rig.session.id, "cam")).toHaveLength(1);
    expect(rig.simulation.openConnections()).toBe(1);
  });

  test("out of reach at Stop, it is stopped on its return, or else the driver is told", async () => {
    const rig = await setUp();
    const stopWhileAway = async (awayMs) => {
      rig.start();
      await pass(8000);
      rig.simulation.setFault("powerOff", true);
      rig.stop();
      await pass(awayMs);
      rig.simulation.setFault("powerOff", false);
      await pass(8000);
    };
    await stopWhileAway(6000);
    expect(rig.isRecording()).toBe(false);
    await stopWhileAway(30_000);
    expect(rig.onProblem.mock.calls.map(([step]) => step)).toEqual(["stop"]);
  });

  test.each([
    [{ card: 1 }, "cameraCardFull"],
    [{ card: 2 }, "cameraCardMissing"],
    [{ overheating: 1 }, "cameraHot"],
  ])("with %j it says %s and does not record", async (initial, problem) => {
    const rig = await setUp({ initial });
    rig.start();
    await pass(5000);
    expect(rig.device.snapshot().problem).toBe(problem);
    expect(rig.onProblem.mock.calls[0][1].code).toBe(problem);
    expect(rig.isRecording()).toBe(false);
  });
});

describe("copying from a GoPro", () => {
  test("chapters follow each other from the moment the camera started", async () => {
    const rig = await setUp();
    await film(rig, 130_000);
    const visit = createCameraVisit(rig.deviceHub, "cam");
    await rig.copyNewest(visit);

    const [{ offsetMs }] = await listCameraStarts(rig.db, rig.session.id, "cam");
    const clips = await listClips(rig.db, rig.session.id);
    expect(clips.map((clip) => [clip.name, clip.offsetMs - offsetMs])).toEqual([
      ["GX010001.MP4", 0],
      ["GX020001.MP4", 60_000],
      ["GX030001.MP4", 120_000],
    ]);
    expect(await rig.files.readBytes(clips[2].fileUri)).toEqual(CLIP);
    await expect(rig.copyNewest(visit)).rejects.toThrow("already in this session");

    await settled(visit.close());
    await pass(1000);
    expect(rig.wifi.join).toHaveBeenCalledWith({ ssid: "GP00000001", password: "simulated" });
    expect(rig.wifi.leave).toHaveBeenCalledWith("GP00000001");
    expect(rig.simulator.statuses().wifiUp).toBe(0);
  });

  test.each([true, false])(
    "resumes a part-copied file (camera honours Range: %s)",
    async (honoursRange) => {
      const rig = await setUp({ honoursRange });
      await film(rig, 5000);
      const ref = `video-${rig.session.id}-GX010001.MP4-${CLIP.length}.mp4`;
      await rig.files.appendBytes(ref, CLIP.subarray(0, 1234));
      await rig.copyNewest(createCameraVisit(rig.deviceHub, "cam"));
      expect(await rig.files.listFiles()).toEqual([ref]);
      expect(await rig.files.readBytes(ref)).toEqual(CLIP);
    },
  );

  test("a cancelled copy leaves nothing, and Wi-Fi that refuses once is restarted", async () => {
    const rig = await setUp();
    await film(rig, 5000);
    rig.wifi.join.mockRejectedValueOnce(new Error("refused"));
    await rig.copyNewest(createCameraVisit(rig.deviceHub, "cam"), { signal: AbortSignal.abort() });
    expect(rig.wifi.join).toHaveBeenCalledTimes(2);
    expect(await rig.files.listFiles()).toEqual([]);
    expect(await listClips(rig.db, rig.session.id)).toEqual([]);
  });

  test("a recording is matched to its start whatever the camera's time zone", () => {
    const starts = [{ offsetMs: 2000 }, { offsetMs: 400_000 }];
    const recording = { cameraTime: 1e12 + 5.5 * 3_600_000 + 420_000 };
    expect(startOffsetMs(starts, { startedAt: 1e12 }, recording)).toBe(400_000);
  });
});
