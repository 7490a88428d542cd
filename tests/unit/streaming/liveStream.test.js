import { createLiveStream } from "../../../src/services/cloud/live/liveStream.js";

const MINUTE = 60_000;
const LAP_MS = 90_000;

/** A 25 Hz drive on a pretend clock, against a server that confirms every 5 s while `online`. */
const startDrive = (network) => {
  const world = { clock: 0, online: true, allowed: true, confirms: true, bytes: 0, ...network };
  const [attempts, received, states] = [[], [], []];
  let link = null;

  const stream = createLiveStream({
    session: { id: "0b0e7a52-3a52-4c0e-9d55-0c6a1f6f7e11", startedAt: 1.8e12 },
    connect: (handlers) => {
      attempts.push(world.clock);
      const opened = (link = { ...handlers, count: 0, isNew: true });
      return {
        send: (text) => {
          // What a carrier would bill: framing, TLS, TCP/IP and the acknowledgement.
          world.bytes += text.length + 134;
          const message = JSON.parse(text);
          if (!world.online || message.type === "start") return;
          received.push(message);
          opened.count++;
        },
        close: () => link === opened && (link = null),
      };
    },
    traffic: { check: () => world, isMetered: () => Boolean(world.metered), record: () => {} },
    now: () => world.clock,
    onState: (state) => states.push(state),
  });

  const answer = () => {
    if (link?.isNew) {
      link.isNew = false;
      if (world.online) link.onMessage('{"type":"ready"}');
      else link.onClose(1006, false);
    } else if (link && world.online && world.confirms && world.clock % 5000 === 0) {
      world.bytes += 160;
      link.onMessage(JSON.stringify({ type: "ack", count: link.count }));
    }
  };

  const drive = (ms) => {
    for (const end = world.clock + ms; world.clock < end;) {
      const tMs = (world.clock += 40);
      const lapNumber = Math.floor(tMs / LAP_MS) + 1;
      if (tMs % LAP_MS === 0)
        stream.addLap({ number: lapNumber - 1, startMs: tMs - LAP_MS, timeMs: LAP_MS });
      stream.addFix(
        { tMs, lat: -37.8497123, lon: -144.9680456, speedKph: 187.63 },
        { lapNumber, lapElapsedMs: tMs % LAP_MS, predictedMs: 90_123.4, distM: 3456.7 },
      );
      answer();
    }
  };

  const ofType = (type) => received.filter((message) => message.type === type);
  const lapNumbers = () => new Set(ofType("lap").map(({ number }) => number));
  return { world, stream, drive, attempts, received, states, ofType, lapNumbers, link: () => link };
};

test("after a long gap the current position comes first, then the last 10 minutes and every lap", () => {
  const { world, drive, received, attempts, ofType, lapNumbers } = startDrive();
  drive(MINUTE);
  world.online = false;
  drive(15 * MINUTE);
  const pauses = attempts.slice(2).map((at, i) => at - attempts[i + 1]);
  expect(Math.min(...pauses)).toBeGreaterThanOrEqual(5000);
  expect(Math.max(...pauses)).toBeLessThan(5200);

  received.length = 0;
  world.online = true;
  drive(MINUTE);
  const [current, oldest] = ofType("sample");
  expect(received[0]).toBe(current);
  expect(current.tMs).toBeGreaterThanOrEqual(16 * MINUTE);
  expect((current.tMs - oldest.tMs) / MINUTE).toBeCloseTo(10, 2);
  expect(lapNumbers().size).toBe(11);
});

test("samples sent into a link that had silently died are sent again", () => {
  const { world, drive, ofType } = startDrive();
  drive(12_000);
  world.online = false;
  drive(30_000);
  world.online = true;
  drive(30_000);
  const times = [...new Set(ofType("sample").map(({ tMs }) => tMs))].sort((a, b) => a - b);
  expect(Math.max(...times.slice(1).map((tMs, i) => tMs - times[i]))).toBe(120);
});

test("an hour on a metered network costs under 1.5 MB and keeps every lap", () => {
  const { world, drive, ofType, lapNumbers } = startDrive({ metered: true });
  drive(60 * MINUTE);
  expect(world.bytes).toBeLessThan(1.5e6);
  expect(ofType("sample").length).toBeGreaterThan(3500);
  expect(lapNumbers().size).toBe(40);
});

test("a platform that never confirms cannot run up the bill", () => {
  const { world, drive } = startDrive({ metered: true, confirms: false });
  drive(60 * MINUTE);
  expect(world.bytes).toBeLessThan(1.5e6);
});

test("nothing is sent while the data policy forbids it, and it follows afterwards", () => {
  const { world, drive, attempts, ofType } = startDrive({ allowed: false });
  drive(MINUTE);
  expect(attempts).toEqual([]);
  world.allowed = true;
  drive(10_000);
  expect(ofType("sample")[1].tMs).toBe(40);
});

test("a refused key ends the stream, with no more tries", () => {
  const { drive, link, attempts, states, stream } = startDrive();
  drive(1000);
  link().onClose(4403, true);
  drive(MINUTE);
  expect([attempts.length, states.at(-1), stream.isOver()]).toEqual([1, "keyRefused", true]);
});
