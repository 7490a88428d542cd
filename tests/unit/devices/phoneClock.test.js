import { createMotionRows } from "../../../core/devices/protocols/motionRows.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { createSessionFeed } from "../../../src/services/devices/feed/sessionFeed.js";
import { scriptedDevice } from "../../support/failover.js";

const START_MS = Date.UTC(2026, 5, 13, 12);
const LATE_MS = 400;
const { fixes } = generateDrive({ seed: 5, laps: 3, lengthM: 1800, rateHz: 1, receiver: "phone" });
const sinceFirst = (list) => list.map(({ tMs }) => Math.round(tMs - list[0].tMs));

/**
 * Feeds a drive. Each function takes a true time: `wallAt` and `steadyAt` are the phone's two
 * clocks, `stampAt` stamps a fix, and `arrivalOf` delivers it, or loses it with null.
 */
const drive = ({ type = "phone", sent = fixes, ...plan }) => {
  const same = (ms) => ms;
  const { wallAt = same, steadyAt = same, stampAt = same, arrivalOf = (ms) => ms + LATE_MS } = plan;
  let trueMs = 0;
  const kept = [];
  const feed = createSessionFeed({
    clock: { now: () => steadyAt(trueMs) },
    wallClock: () => START_MS + wallAt(trueMs),
    onFix: (fix) => kept.push(fix),
  });
  const device = scriptedDevice(type);
  feed.add(device);
  const heard = sent.filter(({ tMs }) => arrivalOf(tMs) !== null);
  const times = heard.map((fix) => {
    trueMs = arrivalOf(fix.tMs);
    device.send({ fix: { ...fix, tMs: START_MS + stampAt(fix.tMs) } });
    return feed.now();
  });
  return { kept, heard, times };
};

const expectUnharmed = (plan) => {
  const { kept, heard, times } = drive(plan);
  expect(sinceFirst(kept)).toEqual(sinceFirst(heard));
  expect(times).toEqual([...times].sort((a, b) => a - b));
  expect(times.at(-1) - kept.at(-1).tMs).toBeLessThan(500);
};

describe.each([-3_600_000, -15_000, -2000, 2000, 15_000, 3_600_000])(
  "the wall clock set by %i ms changes no interval",
  (stepMs) => {
    // Some steps fall while a fix is on its way.
    const steps = [20_200, 47_700, 90_100, 131_900].map(
      (atMs) => (ms) => (ms >= atMs ? ms + stepMs : ms),
    );
    test("of fixes that are stamped from it", () =>
      steps.forEach((wallAt) => expectUnharmed({ wallAt, stampAt: wallAt })));
    test("of such fixes with no speed", () => {
      const sent = fixes.map((fix) => ({ ...fix, speedKph: null }));
      steps.forEach((wallAt) => expectUnharmed({ wallAt, stampAt: wallAt, sent }));
    });
    test("of such fixes from a parked car", () => {
      const sent = fixes.map(({ tMs }) => ({ ...fixes[0], tMs, speedKph: 0 }));
      steps.forEach((wallAt) => expectUnharmed({ wallAt, stampAt: wallAt, sent }));
    });
    test.each(["phone", "gnss"])("of a %s that stamps GPS time", (type) =>
      steps.forEach((wallAt) => expectUnharmed({ wallAt, type })),
    );
  },
);

describe.each(["phone", "gnss"])("a %s", (type) => {
  const isAway = (ms) => ms > 30_000 && ms < 90_000;
  const asleep = (ms) => (ms > 89_000 ? ms - 58_000 : ms);
  const inOneBurst = (ms) => (isAway(ms) ? 90_000 : ms) + LATE_MS;

  test("keeps a minute of fixes that arrive in one burst", () =>
    expectUnharmed({ type, arrivalOf: inOneBurst }));
  test("keeps them when the phone slept meanwhile", () =>
    expectUnharmed({ type, arrivalOf: inOneBurst, steadyAt: asleep }));
  test("keeps fixes that only ever arrive in bursts", () =>
    expectUnharmed({ type, arrivalOf: (ms) => Math.ceil(ms / 30_000) * 30_000 + LATE_MS }));
  test("counts the time that the phone slept through", () =>
    expectUnharmed({
      type,
      steadyAt: asleep,
      arrivalOf: (ms) => (isAway(ms) ? null : ms + LATE_MS),
    }));
});

test("the session's clock falls in with a receiver that corrects its leap seconds", () => {
  const { kept, times } = drive({
    type: "gnss",
    sent: fixes.slice(0, 70),
    stampAt: (ms) => (ms > 30_000 ? ms - 3000 : ms),
  });
  expect(times.at(-1) - kept.at(-1).tMs).toBeLessThan(500);
});

test("motion is averaged, and stamped when it was measured, on the clock of the fixes", () => {
  let nowMs = START_MS;
  const clock = { now: () => nowMs };
  const [rows, kept] = [[], []];
  const feed = createSessionFeed({
    clock,
    onFix: (fix) => kept.push(fix),
    onChannels: (row) => rows.push(row),
  });
  const phone = scriptedDevice("phone");
  feed.add(phone);
  const motion = createMotionRows(clock, phone.send);
  for (let ms = 0; ms <= 1000; ms += 10) {
    // The app is busy from 500 ms to 700 ms.
    nowMs = START_MS + (ms > 500 && ms < 700 ? 700 : ms);
    motion.addForce(7000 + ms, ms / 1000, 0, 1);
    motion.addRotation(0, 0, ms);
    if (ms === 920) phone.send({ fix: { ...fixes[0], tMs: START_MS + 520 }, ageMs: LATE_MS });
  }
  expect(rows).toHaveLength(20);
  expect(rows.find(({ tMs }) => tMs === kept[0].tMs).channels).toMatchObject({
    phoneXG: expect.closeTo(0.52),
    phoneZDps: 520,
  });
});
