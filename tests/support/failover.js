import { EventEmitter } from "eventemitter3";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { createLapTimer } from "../../core/timing/lapTimer.js";
import { createSessionFeed } from "../../src/services/devices/feed/sessionFeed.js";

const START_MS = Date.UTC(2026, 5, 13, 12);

/** A device whose samples and status the caller supplies. */
export const scriptedDevice = (type) => {
  const events = new EventEmitter();
  const listen = (event) => (listener) => {
    events.on(event, listener);
    return () => events.off(event, listener);
  };
  let status = "connected";
  return {
    id: type,
    type,
    status: () => status,
    subscribe: listen("sample"),
    onStatus: listen("status"),
    send: (sample) => events.emit("sample", sample),
    setStatus: (next) => events.emit("status", (status = next)),
  };
};

/**
 * Drives four laps with a 25 Hz receiver and a 1 Hz phone whose fixes come 400 ms late. The receiver
 * is silent for `outageMs` from `share` of the way round lap 3. `stepsMs` holds, for each change of
 * source, the largest move of the displayed delta between frames 100 ms apart.
 */
export const driveThroughDropout = ({ seed, share, outageMs, phoneClockMs = 0 }) => {
  const plan = { seed, laps: 4, lengthM: 1800 };
  const { track, truth, fixes } = generateDrive({ ...plan, rateHz: 25, receiver: "external" });
  const phoneFixes = generateDrive({ ...plan, rateHz: 1, receiver: "phone" }).fixes;
  const silentFromMs = truth.laps[2].startMs + share * truth.laps[2].timeMs;
  const [receiver, phone] = ["gnss", "phone"].map(scriptedDevice);

  const timer = createLapTimer({ track });
  const laps = new Map();
  const switches = [];
  const frames = [];
  let nowMs = 0;
  const feed = createSessionFeed({
    clock: { now: () => START_MS + nowMs },
    onFix: (fix) => {
      for (const event of timer.addFix({ ...fix, tMs: fix.tMs - START_MS })) {
        if (event.type === "lap") laps.set(event.lap.number, event.lap);
      }
    },
    onStatus: ({ positionSourceId: id }) => id && switches.push({ id, atMs: nowMs }),
  });
  [receiver, phone].forEach(feed.add);

  const deliveries = (device, list, lateMs, clockMs) =>
    list.map((fix) => [
      fix.tMs + lateMs,
      () => device.send({ fix: { ...fix, tMs: clockMs + fix.tMs } }),
    ]);
  const heard = fixes.filter(({ tMs }) => tMs < silentFromMs || tMs > silentFromMs + outageMs);
  const draw = () => frames.push({ atMs: nowMs, ...timer.frameAt(feed.now() - START_MS) });
  const script = [
    // The receiver counts from the start of its week, and the phone from 1970.
    ...deliveries(receiver, heard, 40, 300_000_000),
    ...deliveries(phone, phoneFixes, 400, START_MS + phoneClockMs),
    ...Array.from({ length: fixes.at(-1).tMs / 100 }, (_, index) => [index * 100, draw]),
  ];
  for (const [atMs, action] of script.sort((a, b) => a[0] - b[0])) {
    nowMs = atMs;
    action();
  }

  const later = switches.filter(({ atMs }) => atMs > silentFromMs);
  const stepsMs = later.map(({ atMs }) => {
    const around = frames.filter(
      (frame) => Math.abs(frame.atMs - atMs) < 3000 && frame.deltaMs !== null,
    );
    // The delta starts again from zero at the line, whatever the source.
    const step = (frame, index) =>
      frame.lapNumber === around[index].lapNumber
        ? Math.abs(frame.deltaMs - around[index].deltaMs)
        : 0;
    return Math.max(...around.slice(1).map(step));
  });
  const lostFrames = frames.filter(({ atMs, hasFix }) => atMs > silentFromMs && !hasFix).length;
  return {
    truth,
    laps: [...laps.values()],
    sources: later.map(({ id }) => id),
    stepsMs,
    lostFrames,
  };
};
