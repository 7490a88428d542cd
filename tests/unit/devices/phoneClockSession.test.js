import EventEmitter from "eventemitter3";
import { createClock } from "../../../core/devices/clock.js";
import { PROTOCOLS } from "../../../core/devices/protocolTable.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { createSessionFeed } from "../../../src/services/devices/feed/sessionFeed.js";
import { createSupervisedDevice } from "../../../src/services/devices/supervisedDevice.js";
import { listGaps } from "../../../src/services/logbook/gaps.js";
import { listLaps } from "../../../src/services/logbook/laps.js";
import { readFixes } from "../../../src/services/logbook/samples.js";
import { createSessionControl } from "../../../src/services/recording/sessionControl.js";
import { NO_SESSION } from "../../../src/services/runningSession.js";
import { createObservable } from "../../../src/utils/observable.js";
import { openTestLogbook } from "../../support/logbook.js";
import { settle, withFakeClock } from "../recording/support/rig.js";

withFakeClock();

const LATE_MS = 400;
const HOUR_MS = 3_600_000;
const drive = generateDrive({ seed: 5, laps: 3, lengthM: 1800, rateHz: 1, receiver: "phone" });
const nothing = async () => {};

/** The phone's adapter, the feed and the recorder, on SQLite. `sensors` gets what the system calls. */
const openSession = async (sensors, wallNow) => {
  const db = await openTestLogbook();
  const clock = { ...createClock(), wallNow };
  const watch = (name) => (listener) => (sensors[name] = listener) && nothing;
  const phone = {
    locationPermission: async () => ({ state: "granted" }),
    watchLocation: watch("onLocation"),
    watchMotion: watch("motion"),
  };
  const device = createSupervisedDevice({
    record: { id: "phone" },
    protocol: PROTOCOLS.phone,
    transports: { phone },
    clock,
    log: nothing,
  });
  const state = createObservable(NO_SESSION);
  const control = createSessionControl({
    db,
    state,
    events: new EventEmitter(),
    wallClock: wallNow,
    voice: { prepare: nothing, say: nothing, hush: nothing },
    openLiveFeed: (listeners) => {
      const feed = createSessionFeed({ clock, wallClock: wallNow, ...listeners });
      feed.add(device);
      return feed;
    },
  });
  device.connect();
  await control.startLive({ track: drive.track, options: {} });
  await settle();
  return { db, control, sessionId: state.get().current.id };
};

/** Drives with the phone's clock, which stamps the fixes, set by `stepMs` at `stepAtMs`. */
const record = async ({ stepMs = 0, stepAtMs = 100_700, isHeldBack = false }) => {
  const startMs = Date.now();
  const wallAt = (tMs) => startMs + tMs + (tMs >= stepAtMs ? stepMs : 0);
  const arrivalOf = (tMs) => (isHeldBack && tMs > 70_000 ? Math.max(tMs, 130_000) : tMs) + LATE_MS;
  const sensors = {};
  const { db, control, sessionId } = await openSession(sensors, () => wallAt(Date.now() - startMs));
  for (const { tMs, lat, lon, speedKph, heading, accuracyM } of drive.fixes) {
    while (Date.now() - startMs < arrivalOf(tMs)) {
      jest.advanceTimersByTime(50);
      sensors.motion.addForce(Date.now() - startMs, 0, 0, 1);
    }
    const coords = { latitude: lat, longitude: lon, speed: speedKph / 3.6, heading };
    sensors.onLocation({ timestamp: wallAt(tMs), coords: { ...coords, accuracy: accuracyM } });
    await settle();
  }
  await control.stop();
  const fixes = await readFixes(db, sessionId);
  return {
    fixTimes: fixes.map(({ tMs }) => tMs - fixes[0].tMs),
    laps: (await listLaps(db, sessionId)).map(({ timeMs, valid }) => ({ timeMs, valid })),
    gaps: await listGaps(db, sessionId),
  };
};

let calm = null;

test.each([
  ["a clock set back an hour", { stepMs: -HOUR_MS }],
  ["a clock set forward 15 s", { stepMs: 15_000 }],
  ["a minute of fixes in one burst", { isHeldBack: true }],
  ["a clock set back 15 s inside a burst", { isHeldBack: true, stepMs: -15_000 }],
])("the stored session is unchanged by %s", async (_title, trouble) => {
  calm ??= await record({});
  expect(calm.fixTimes).toHaveLength(drive.fixes.length);
  expect(calm.laps.filter(({ valid }) => valid)).toHaveLength(3);
  expect(await record(trouble)).toEqual(calm);
});
