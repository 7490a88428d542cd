import { CAR_PROFILES } from "../../../core/devices/car/profiles.js";
import * as simulatedCar from "../../../core/devices/simulators/simulatedCar.js";
import {
  carChannelSchema,
  DEFAULT_CAR_SETUP,
  loggedNameOf,
  withChannels,
} from "../../../core/model/carSetup.js";
import { connectOverheard, connectSimulated, withFakeTime } from "../../support/devices.js";

const pass = withFakeTime();
const CAR = {
  rpm: 6000,
  pedalPct: 40,
  throttlePct: 40,
  brakeBar: 45,
  brakePct: 50,
  steeringDeg: 90,
  oilC: 112,
  coolantC: 94,
};
const playback = { channels: () => CAR, follow: () => {} };

const setupOf = (channels, more) => ({ ...withChannels(DEFAULT_CAR_SETUP, channels), ...more });
const connectElm = (car, options) => {
  const record = { options: { car } };
  return { record, ...connectOverheard("elm327", { playback, record, ...options }) };
};
const asked = (name, header, request, equation = "A") =>
  carChannelSchema.parse({ source: "request", name, header, request, equation, isFast: true });
const hzOf = async (samples, name) => {
  samples.length = 0;
  await pass(4000);
  return samples.filter(({ channels }) => name in (channels ?? {})).length / 4;
};

describe.each(Object.entries(CAR_PROFILES))("the profile %s", (_id, channels) => {
  const values = Object.fromEntries(
    channels.map(loggedNameOf).map((name) => [name, expect.closeTo(CAR[name], 0)]),
  );
  const ways = [
    ["an ELM327", "elm327", {}],
    ["an OBDLink", "elm327", { isStn: true }],
  ];
  if (channels[0].source === "can") ways.push(["RaceChrono DIY", "racechrono", { hasGps: false }]);

  test.each(ways)("gives the car's values through %s", async (_title, protocol, options) => {
    const record = {
      options: { car: setupOf(channels.map((each) => carChannelSchema.parse(each))) },
    };
    const { device } = connectSimulated(protocol, {
      playback,
      record,
      faults: ["split"],
      ...options,
    });
    await pass(4000);
    expect(device.snapshot()).toMatchObject({ status: "connected", problem: null, values });
  });
});

test.each([
  [true, 24],
  [false, 4],
])(
  "with isStn %s, steering is heard %i times a second, and nothing is asked",
  async (isStn, leastHz) => {
    const { samples, sent } = connectElm(setupOf(CAR_PROFILES.brzFirstHeard), { isStn });
    await pass(4000);
    expect(await hzOf(samples, "steeringDeg")).toBeGreaterThanOrEqual(leastHz);
    expect(sent.map(String).filter((command) => !/^(AT|ST| $)/.test(command))).toEqual([]);
  },
);

test("an edit turns the adapter from asking to listening and back, on one connection", async () => {
  const { device, record, samples } = connectElm(DEFAULT_CAR_SETUP, { isStn: true });
  for (const isListening of [false, true, false]) {
    record.options.car = setupOf(CAR_PROFILES.brzFirstHeard, { isListening });
    await pass(2000);
    expect((await hzOf(samples, "steeringDeg")) > 0).toBe(isListening);
    expect((await hzOf(samples, "throttlePct")) > 0).toBe(!isListening);
  }
  expect(device.snapshot().counts).toMatchObject({ connections: 1, drops: 0 });
});

test("a quiet bus is explained, and heard again when the car starts", async () => {
  const car = { ignition: false };
  const { device } = connectElm(setupOf(CAR_PROFILES.mx5NdHeard), { car, isStn: true });
  await pass(15_000);
  expect(device.snapshot()).toMatchObject({ status: "nodata", problem: "noCanFrames" });
  car.ignition = true;
  await pass(1000);
  expect(device.snapshot()).toMatchObject({
    status: "connected",
    problem: null,
    counts: { drops: 0 },
  });
});

test("unticked channels are not asked for, and temperatures alone keep the car connected", async () => {
  const skipped = ["rpm", "pedalPct", "throttlePct", "wheelSpeedKph", "manifoldKpa"];
  const { device, sent } = connectElm(setupOf([], { skipped }));
  await pass(15_000);
  expect(device.snapshot()).toMatchObject({
    status: "connected",
    info: { supported: expect.arrayContaining(skipped) },
  });
  expect(sent.map(String).filter((command) => /^(ATZ|01(0C|49|11|0D|0B))/.test(command))).toEqual([
    "ATZ\r",
  ]);
});

test("requests that the car ignores or refuses hardly slow the rest", async () => {
  const { samples } = connectElm(setupOf([asked("a", "7E0", "22ABCD"), asked("b", "731", "2102")]));
  await pass(5000);
  expect(await hzOf(samples, "rpm")).toBeGreaterThan(15);
});

test("a stored request that would write to the car is never sent", async () => {
  const channels = [
    { ...asked("a", "", "0105"), request: "04" },
    { ...asked("b", "", "0105"), header: "0D0" },
  ];
  const { sent } = connectElm(setupOf(channels));
  await pass(3000);
  expect(sent.map(String).filter((command) => /^(04|ATSH)/.test(command))).toEqual([]);
});

test("a channel is worked out from another, and converted to the app's unit", async () => {
  const oil = asked("Raw", "7E0", "221310", "A*256+B");
  const inFahrenheit = {
    ...asked("Gearbox temperature", "", "", "(val{raw}/100-40)*1.8+32"),
    unit: "°F",
  };
  const { device } = connectElm(setupOf([inFahrenheit, oil]));
  await pass(3000);
  expect(device.snapshot().values.gearboxC).toBe(112);
});

test.each([
  [
    { request: "221310", equation: "(A*256+B)/100-40" },
    { bytes: [0x3b, 0x60], value: 112 },
  ],
  [
    { request: "221310", equation: "(A*" },
    { bytes: [0x3b, 0x60], value: null },
  ],
  [{ request: "22FFFF" }, { problem: "refused" }],
  [{ request: "221310", header: "731" }, { problem: "unanswered" }],
  [{ source: "can", canId: "360", equation: "C-40" }, { value: 112 }],
])("the draft %j previews as %j, and is not logged", async (fields, reading) => {
  const { device } = connectElm(DEFAULT_CAR_SETUP);
  await pass(1000);
  const draft = { ...asked("Draft", "7E0", "0105"), ...fields };
  device.controls().preview(draft);
  await pass(1500);
  expect(device.controls().preview(draft)).toMatchObject(reading);
  expect(device.snapshot().values).not.toHaveProperty("Draft");
});

test("a request never interrupts the adapter, which would send the car the rest of it", async () => {
  const askModules = jest.spyOn(simulatedCar, "askModules");
  const car = { ignition: true };
  const { device } = connectElm(setupOf([asked("Oil", "7E0", "2101")]), { car });
  for (const answerMs of [2100, 3000, 5000]) {
    await pass(4000);
    car.answerMs = answerMs;
    await pass(200);
    car.answerMs = undefined;
  }
  await pass(6000);
  const modes = askModules.mock.calls.map(([, request]) => request.slice(0, 2));
  askModules.mockRestore();
  expect(new Set(modes)).toEqual(new Set(["01", "21"]));
  expect(device.snapshot()).toMatchObject({ status: "connected", counts: { drops: 0 } });
});
