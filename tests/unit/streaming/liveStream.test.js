import { digestLaps } from "../../../core/live/lapDigests.js";
import { parseCarMessage } from "../../../server/streaming/messages.js";
import { LAP_MS, lapNumbered, streamSession } from "../../support/liveStream.js";

const MINUTE = 60_000;
const STEP_MS = 200;

/** A 5 Hz drive on a pretend clock, against a server that confirms every 5 s while `online`. */
const startDrive = (conditions, audience = { podium: true }) => {
  const world = { clock: 0, online: true, allowed: true, confirms: true, bytes: 0, ...conditions };
  const [attempts, received, laps] = [[], [], []];
  let link = null;

  // What a carrier would bill: framing, TLS, TCP/IP and the acknowledgement.
  const bill = (text) => (world.bytes += text.length + 134);
  const connect = (handlers) => {
    attempts.push(world.clock);
    if (world.online) world.bytes += 5600;
    const opened = (link = { ...handlers, count: 0, isNew: true });
    return {
      send: (text) => {
        bill(text);
        const message = JSON.parse(text);
        if (!world.online || message.type === "start") return;
        if (message.type === "lap") laps[message.number - 1] = message;
        received.push(message);
        opened.count++;
      },
      close: () => link === opened && (link = null),
    };
  };
  const traffic = { check: () => world, isMetered: () => Boolean(world.metered), record: () => {} };
  const network = { connect, traffic, isOnline: () => world.online, now: () => world.clock };
  const car = streamSession(network, { audience });

  const reply = (message) => {
    bill(JSON.stringify(message));
    link.onMessage(JSON.stringify(message));
  };
  const answer = () => {
    if (link?.isNew) {
      link.isNew = false;
      if (!world.online || world.refuses) return link.onClose(1006);
      const held = { lapCount: laps.length, lapDigests: digestLaps(laps), hasDetails: true };
      reply({ type: "ready" });
      reply({ type: "held", ...held });
      reply({ type: "reach", team: true });
    } else if (link && world.online && world.clock % 5000 === 0) {
      if (world.confirms) reply({ type: "ack", count: link.count });
      if (world.flaps) link.onClose(1006);
    }
  };

  const drive = (ms) => {
    for (const end = world.clock + ms; world.clock < end;) {
      const tMs = (world.clock += STEP_MS);
      if (tMs % LAP_MS === 0) car.laps.push(lapNumbered(tMs / LAP_MS));
      car.view.stintMs = tMs;
      if (world.channels) car.stream.addChannels({ tMs, channels: world.channels });
      car.stream.addFix(
        { tMs, lat: -37.8497123, lon: -144.9680456, speedKph: 187.63 },
        {
          lapNumber: car.laps.length + 1,
          lapElapsedMs: tMs % LAP_MS,
          predictedMs: 90_123.4,
          deltaMs: -123.4,
          distM: 3456.7,
        },
      );
      answer();
    }
  };

  const ofType = (type) => received.filter((message) => message.type === type);
  return { world, car, drive, attempts, received, laps, ofType, link: () => link };
};

const afterLongGap = (audience) => {
  const ride = startDrive({}, audience);
  ride.drive(MINUTE);
  ride.world.online = false;
  ride.drive(15 * MINUTE);
  ride.received.length = 0;
  ride.world.online = true;
  ride.drive(MINUTE);
  return ride;
};

test("after a long gap the current position comes first, then Podium's 10 minutes and every lap", () => {
  const { attempts, ofType } = afterLongGap({ podium: true });
  expect(new Set(attempts.slice(2).map((at, i) => at - attempts[i + 1]))).toEqual(new Set([5000]));
  const [current, oldest] = ofType("sample");
  expect(current.tMs).toBeGreaterThanOrEqual(16 * MINUTE);
  expect((current.tMs - oldest.tMs) / MINUTE).toBeCloseTo(10, 2);
  expect(ofType("lap")).toHaveLength(11);
});

test("with no Podium, a gap's samples are not paid for", () => {
  const { ofType } = afterLongGap({ teamId: "t" });
  expect(ofType("sample").filter(({ tMs }) => tMs < 16 * MINUTE)).toEqual([]);
  expect(ofType("lap")).toHaveLength(11);
});

test("a link that dies in silence is not called live, and what it swallowed is sent again", () => {
  const { world, car, drive, ofType } = startDrive();
  drive(12_000);
  expect(car.state).toBe("live");
  world.online = false;
  drive(8000);
  expect(car.state).toBe("offline");
  drive(22_000);
  world.online = true;
  drive(30_000);
  expect(car.state).toBe("live");
  expect(new Set(ofType("sample").map(({ tMs }) => tMs)).size).toBe(72_000 / STEP_MS);
});

const SIX_CHANNELS = {
  oilBar: 4.25,
  coolantC: 101.25,
  oilC: 121.25,
  batteryV: 13.85,
  rpm: 6543.25,
  throttlePct: 87.25,
};

test.each([
  ["a good link", {}, 3500],
  ["six channels", { channels: SIX_CHANNELS }, 3000],
  ["a link that drops every 5 s", { flaps: true }, 1],
])("a metered hour with %s costs under 1.5 MB", (_, conditions, leastSamples) => {
  const { world, drive, ofType, laps } = startDrive({ metered: true, ...conditions }, {});
  drive(60 * MINUTE);
  expect(world.bytes).toBeLessThan(1.5e6);
  expect(ofType("sample").length).toBeGreaterThan(leastSamples);
  drive(MINUTE);
  expect(Object.keys(laps)).toHaveLength(40);
});

test.each([
  ["refuses every handshake", { refuses: true }],
  ["never confirms", { confirms: false }],
])("a server that %s cannot run up the bill", (_, conditions) => {
  const { world, drive } = startDrive({ metered: true, ...conditions });
  drive(60 * MINUTE);
  expect(world.bytes).toBeLessThan(1.5e6);
});

test("on mobile data, Podium's backlog does not keep the crew from the present", () => {
  const { world, drive, ofType, laps } = startDrive({ metered: true, online: false });
  drive(10 * MINUTE);
  world.online = true;
  drive(10_000);
  expect(world.clock - ofType("sample").at(-1).tMs).toBeLessThanOrEqual(2000);
  expect(laps).toHaveLength(6);
});

test("nothing is sent while the data policy forbids it, and the state says why", () => {
  const { world, car, drive, attempts, ofType } = startDrive({
    allowed: false,
    reason: "mobileDataPaused",
  });
  drive(MINUTE);
  expect([attempts, car.state]).toEqual([[], "mobileDataPaused"]);
  world.allowed = true;
  drive(10_000);
  expect([ofType("sample")[1].tMs, car.state]).toEqual([STEP_MS, "live"]);
});

test("a refusal ends the stream, with no more tries", () => {
  const { car, drive, link, attempts } = startDrive();
  drive(1000);
  link().onClose(4409);
  drive(MINUTE);
  expect([attempts.length, car.state, car.stream.isOver()]).toEqual([1, "replaced", true]);
});

test("the largest track and the longest names fit the server's limits", () => {
  const { car, drive, received, ofType } = startDrive({ channels: SIX_CHANNELS });
  const outline = Array.from({ length: 5000 }, (_, i) => {
    const radius = 0.05 + 0.002 * Math.sin(i / 3) * Math.sin(i / 200);
    return { lat: 50 + radius * Math.sin(i / 796), lon: 7 + radius * Math.cos(i / 796) };
  });
  car.track = { name: "鈴".repeat(120), outline };
  car.view.driver = "鹿".repeat(200);
  car.stream.setVehicleName("車".repeat(200));
  drive(2000);
  expect(ofType("details")[0].outline.length).toBeGreaterThan(20);
  for (const text of received.map((message) => JSON.stringify(message))) {
    expect(Buffer.byteLength(text)).toBeLessThan(4096);
    expect(parseCarMessage(text).fault).toBeUndefined();
  }
});
