import { findSerialPipe, uuid16 } from "../../../core/devices/protocols/gatt.js";
import { connectOverheard, connectSimulated, withFakeTime } from "../../support/devices.js";

const pass = withFakeTime();
const near = (value) => expect.closeTo(value, -1);
const POSITION = { speedKph: near(108) };
const ENGINE = { rpm: near(5982), wheelSpeedKph: expect.closeTo(108) };

// Protocol, transport, least rate in Hz, and values that must show.
const DEVICES = [
  ["racebox", "ble", 25, { ...POSITION, verticalG: 1 }],
  ["nmea", "ble", 25, POSITION],
  ["nmea", "wifi", 25, POSITION],
  ["ubx", "ble", 25, POSITION],
  ["ubx", "wifi", 25, POSITION],
  ["racechrono", "ble", 25, POSITION],
  ["racecapture", "wifi", 25, { ...POSITION, rpm: 5982, coolantC: near(94) }],
  ["elm327", "ble", 15, { ...ENGINE, oilC: 112 }],
  ["elm327", "wifi", 15, ENGINE],
  ["wican", "wifi", 0.9, ENGINE],
  ["hsfz", "wifi", 12, ENGINE],
  ["exlap", "wifi", 9, { ...ENGINE, pedalPct: 30, gear: 3, oilC: near(112) }],
];

describe.each(DEVICES)("%s over %s", (protocol, transport, leastHz, values) => {
  const connect = (faults) => connectSimulated(protocol, { record: { transport }, faults });

  test("delivers its channels over midnight, through bytes cut into pieces", async () => {
    const { device, samples } = connect(["split"]);
    await pass(12_000);
    expect(device.snapshot()).toMatchObject({ status: "connected", problem: null, values });
    expect(device.snapshot().counts).toEqual({ connections: 1, drops: 0, badFrames: 0 });
    expect(device.rateHz()).toBeGreaterThanOrEqual(leastHz);
    const times = samples.flatMap(({ fix }) => fix?.tMs ?? []);
    expect(times.slice(1).filter((tMs, index) => tMs - times[index] !== 40)).toEqual([]);
  });

  test("goes on through late and damaged bytes", async () => {
    const { device, simulation, samples } = connect([]);
    await pass(2000);
    ["delay", "corrupt"].forEach((fault) => simulation.setFault(fault, true));
    await pass(6000);
    samples.length = 0;
    await pass(4000);
    expect(samples.length).toBeGreaterThan(0);
    expect(device.snapshot().counts.drops).toBe(0);
  });

  test.each(["stall", "powerOff"])("shows %s within 10 s, and comes back", async (fault) => {
    const { device, simulation } = connect([]);
    await pass(2000);
    simulation.setFault(fault, true);
    await pass(9900);
    expect([device.status(), device.rateHz()]).toEqual(["disconnected", 0]);
    simulation.setFault(fault, false);
    await pass(7000);
    expect(device.status()).toBe("connected");
    device.disconnect();
    await pass(0);
    expect([simulation.openConnections(), jest.getTimerCount()]).toEqual([0, 0]);
  });
});

test.each([
  ["elm327", "latin1", /^(AT(Z|[ELSH][01]|AT1|SP0|DPN|RV)|01[0-9A-F]+)\r$/],
  ["hsfz", "hex", /^0000000.(0001f412(01|22f4)..|001200f4)$/],
  ["exlap", "utf8", /^<Req id="\d+"><(Protocol|Dir|Interface|Subscribe|Alive)\b[^<]*<\/Req>$/],
  ["racecapture", "utf8", /^\{"(getMeta|setTelemetry)":.*\}\r\n$/],
])("%s sends nothing but read requests", async (protocol, encoding, allowed) => {
  const { sent } = connectOverheard(protocol);
  await pass(5000);
  expect(sent.length).toBeGreaterThan(1);
  expect(
    sent.map((bytes) => bytes.toString(encoding)).filter((text) => !allowed.test(text)),
  ).toEqual([]);
});

test.each(["elm327", "hsfz", "wican"])(
  "%s says that the ignition is off, and waits for it",
  async (protocol) => {
    const car = { ignition: false };
    const { device } = connectSimulated(protocol, { car });
    for (const ignition of [false, true, false, true]) {
      car.ignition = ignition;
      await pass(12_000);
      expect(device.snapshot()).toMatchObject(
        ignition
          ? { status: "connected", problem: null }
          : { status: "nodata", problem: "ignitionOff" },
      );
    }
    expect(device.snapshot().counts.drops).toBe(0);
  },
);

test("an ELM327 is asked for engine speed far more often than for temperatures", async () => {
  const { samples } = connectSimulated("elm327");
  await pass(10_000);
  const count = (name) => samples.filter(({ channels }) => name in channels).length;
  expect(count("coolantC")).toBeGreaterThanOrEqual(3);
  expect(count("rpm")).toBeGreaterThan(30 * count("coolantC"));
});

test.each([
  ["an ELM327 clone that takes no batches or line counts", "elm327", { isClone: true }, ENGINE],
  ["a BMW that answers only UDS", "hsfz", { udsOnly: true }, ENGINE],
  ["an EXLAP car that restarts", "exlap", { restartEveryMs: 5000 }, ENGINE],
])("%s is read", async (_title, protocol, options, values) => {
  const { device, samples } = connectSimulated(protocol, options);
  await pass(8000);
  samples.length = 0;
  await pass(1500);
  expect(device.snapshot().values).toMatchObject(values);
  expect(samples.some(({ channels }) => channels?.rpm)).toBe(true);
});

test.each([
  [{ user: "owner", password: "right" }, "connected", null],
  [{ user: "owner", password: "wrong" }, "disconnected", "signInRefused"],
  [{}, "disconnected", "signInNeeded"],
])("EXLAP sign-in with %j", async (options, status, problem) => {
  const account = { user: "owner", password: "right" };
  const { device } = connectSimulated("exlap", { account, record: { options } });
  await pass(1000);
  expect(device.snapshot()).toMatchObject({ status, problem });
});

test("a RaceBox Micro's supply voltage is not read as a battery", async () => {
  const { device } = connectSimulated("racebox", { isMicro: true });
  await pass(1000);
  expect(device.snapshot().info.supplyV).toBe(13.8);
  expect(device.snapshot().info.batteryPct).toBeUndefined();
});

test("an unknown serial service is used, and a standard service is not", () => {
  const both = (service, uuid) => ({ service, uuid, canNotify: true, canWrite: true });
  const standard = both(uuid16("1801"), uuid16("2a05"));
  expect(findSerialPipe([standard])).toBeNull();
  expect(findSerialPipe([standard, both("abcd", "ef01")])).toMatchObject({
    notify: "ef01",
    write: "ef01",
  });
});

test("a WiCAN is polled over one connection, and again after the adapter closes it", async () => {
  const connects = jest.fn();
  const transports = ({ transports: { tcp } }) => ({
    tcp: { connect: connects.mockImplementation(tcp.connect) },
  });
  const { device, simulation } = connectSimulated("wican", { transports });
  await pass(5100);
  [true, false].forEach((isOn) => simulation.setFault("powerOff", isOn));
  await pass(5000);
  expect(connects).toHaveBeenCalledTimes(2);
  expect(device.snapshot()).toMatchObject({ status: "connected", counts: { drops: 0 } });
});
