import { createClock } from "../../../core/devices/clock.js";
import { connectSimulated, STRAIGHT, withFakeTime } from "../../support/devices.js";

const pass = withFakeTime();

/** Notes the time of each attempt, and takes `delayMs` to connect. */
const watchingAttempts =
  (attempts, delayMs = 0) =>
  ({ transports: { ble }, openConnections }) => ({
    ble: {
      connect: async (...args) => {
        attempts.push({ atMs: Date.now(), alreadyOpen: openConnections() });
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        return ble.connect(...args);
      },
    },
  });

test("100 drops and reconnects, with one attempt and one subscription at a time", async () => {
  const attempts = [];
  const { device, simulation, samples } = connectSimulated("racebox", {
    transports: watchingAttempts(attempts),
  });
  for (let drop = 0; drop < 100; drop++) {
    await pass(400);
    expect(device.status()).toBe("connected");
    simulation.setFault("powerOff", true);
    simulation.setFault("powerOff", false);
    await pass(5000);
  }
  expect(attempts.map(({ alreadyOpen }) => alreadyOpen)).toEqual(Array(101).fill(0));
  expect(new Set(samples.map(({ tMs }) => tMs)).size).toBe(samples.length);
  expect(device.snapshot().counts.drops).toBe(100);
  device.disconnect();
  await pass(100);
  expect([simulation.openConnections(), jest.getTimerCount()]).toEqual([0, 0]);
});

test("a device that is off is retried every 5 s, and logged once", async () => {
  const attempts = [];
  const { device, logged } = connectSimulated("racebox", {
    faults: ["powerOff"],
    transports: watchingAttempts(attempts, 1000),
  });
  await pass(3_600_000);
  const steps = attempts.slice(1).map(({ atMs }, index) => atMs - attempts[index].atMs);
  expect(steps).toEqual(Array(720).fill(5000));
  expect(device.snapshot()).toMatchObject({ status: "disconnected", problem: "outOfRange" });
  expect(logged.map(({ event }) => event)).toEqual(["connecting", "disconnected"]);
});

test("a connection that opens after it was given up is closed before the next begins", async () => {
  const attempts = [];
  const { device, simulation } = connectSimulated("racebox", {
    transports: watchingAttempts(attempts, 2000),
  });
  await pass(500);
  device.disconnect();
  device.connect();
  await pass(5000);
  expect(attempts[1].atMs - attempts[0].atMs).toBe(2000);
  expect([device.status(), simulation.openConnections()]).toEqual(["connected", 1]);
});

test("the measured rate follows a sag from 25 Hz to 5, and silence becomes no data", async () => {
  const fixes = STRAIGHT.filter(({ tMs }) => tMs < 5000 || tMs % 200 === 0);
  const { device, simulation } = connectSimulated("racebox", { fixes });
  await pass(4000);
  expect(device.rateHz()).toBe(25);
  await pass(6000);
  expect(device.rateHz()).toBe(5);
  simulation.setFault("stall", true);
  await pass(3600);
  expect(device.snapshot()).toMatchObject({ status: "nodata", problem: "noData", rateHz: 0 });
});

test("a receiver with no fix yet is connected, and says so", async () => {
  const { device } = connectSimulated("nmea");
  await pass(100);
  expect(device.snapshot()).toMatchObject({ status: "connected", problem: "noFix" });
});

test("bad checksums are counted, and logged with the rate", async () => {
  const { logged } = connectSimulated("nmea", { faults: ["corrupt"] });
  await pass(30_100);
  const entry = logged.find(({ event }) => event === "rate");
  expect(entry.badFrames).toBeGreaterThan(60);
  expect(entry.hz).toBeGreaterThan(20);
});

test("timers that the system has stopped run when a sample arrives", async () => {
  const clock = createClock();
  const [due, later] = [jest.fn(), jest.fn()];
  clock.after(5000, due);
  clock.after(9000, later);
  jest.spyOn(performance, "now").mockReturnValueOnce(6000);
  clock.catchUp();
  expect([due.mock.calls.length, later.mock.calls.length]).toEqual([1, 0]);
  await pass(10_000);
  expect([due.mock.calls.length, later.mock.calls.length]).toEqual([1, 1]);
});
