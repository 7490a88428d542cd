import { createCockpit } from "../../../core/cockpit/cockpit.js";
import { blankFrame } from "../../../core/model/frame.js";
import { createCrewFeed } from "../../../src/services/cloud/live/crewFeed.js";

// The server's clock is nowhere near the watcher's.
const SERVER_NOW = 1.8e12;

const watchCar = (status) => {
  const world = { clock: 0, allowed: true, metered: false, bytes: 0, queries: [], link: null };
  const { look } = createCrewFeed({
    now: () => world.clock,
    isOnline: () => true,
    traffic: {
      check: () => world,
      isMetered: () => world.metered,
      record: ({ bytes }) => (world.bytes += bytes),
    },
    connect: (handlers, query) => {
      world.queries.push(query);
      world.link = handlers;
      return { close: () => (world.link = null) };
    },
  });
  look();
  const car = {
    id: "a",
    laps: [],
    messages: [],
    sample: { at: SERVER_NOW - 1000, lat: 52, lon: -1, deltaMs: 500 },
    status: { at: SERVER_NOW - 2000, ...status },
  };
  const events = [
    { type: "clock", now: SERVER_NOW },
    { type: "car", ...car },
    { type: "cars", ids: ["a"] },
  ];
  world.link.onMessage(JSON.stringify(events));
  return { world, look };
};

test("the stint runs on between reports, and a silent car shows its age and no delta", () => {
  const { world, look } = watchCar({ stintMs: 60_000 });
  world.clock = 3000;
  expect(look().cars).toMatchObject([
    { standing: "live", ageMs: 4000, stintMs: 65_000, pitMs: null, deltaMs: 500 },
  ]);
  world.clock = 40_000;
  expect(look()).toMatchObject({
    state: "offline",
    cars: [{ standing: "late", ageMs: 41_000, stintMs: 61_000, deltaMs: null }],
  });
});

test("in the pits it is the pit time that runs", () => {
  const { look } = watchCar({ inPit: true, pitMs: 10_000 });
  expect(look().cars).toMatchObject([{ pitMs: 12_000, stintMs: null }]);
});

test("watching is counted, slows on mobile data, and stops when the policy says so", () => {
  const { world, look } = watchCar();
  expect(world.bytes).toBeGreaterThan(800);
  world.metered = true;
  look();
  expect(world.queries).toEqual(["?everyMs=300", "?everyMs=1000"]);
  Object.assign(world, { allowed: false, reason: "overCap" });
  expect([look().state, world.link]).toEqual(["overCap", null]);
});

describe("a message in the cockpit", () => {
  // A 60 s lap that brakes for its first 10 s, and then has one long straight.
  const speedAt = (ms) => (ms < 10_000 ? 200 - ms / 70 : 57 + (ms - 10_000) / 350);
  const tMs = Array.from({ length: 301 }, (_, i) => 200 * i);
  const trace = { tMs, distM: tMs.map((ms) => ms / 30), speedKph: tMs.map(speedAt) };

  const driveWith = (texts, options, isMuted = false) => {
    const cockpit = createCockpit({ track: () => null, referenceTrace: () => trace }, options);
    cockpit.setMuted(isMuted);
    return tMs.map((ms) => {
      if (ms === 2000) texts.forEach((text) => cockpit.addCrewMessage({ id: text, text }));
      const frame = { ...blankFrame(), deltaMs: 0, refElapsedMs: ms, speedKph: speedAt(ms) };
      return { ms, said: cockpit.advance(ms, frame)?.text, shown: cockpit.view().crewMessage };
    });
  };

  test("is shown at once, spoken after the corner, and followed by the next", () => {
    const moments = driveWith(["Box this lap", "Stay out"]);
    const [first, second] = moments.filter(({ said }) => said);
    expect(moments.find(({ shown }) => shown).ms).toBe(2000);
    expect(first.ms).toBeGreaterThanOrEqual(10_000);
    expect([first, second]).toMatchObject([
      { said: "Box this lap", shown: { text: "Box this lap", isSpoken: true } },
      { said: "Stay out", shown: { text: "Stay out", isSpoken: true } },
    ]);
    expect(moments.at(-1).shown).toBeNull();
  });

  test.each([
    ["off", { voice: false }, false],
    ["muted", {}, true],
  ])("is shown and never called spoken with the voice %s", (_, options, isMuted) => {
    const moments = driveWith(["Push"], options, isMuted);
    expect(moments.filter(({ said, shown }) => said || shown?.isSpoken)).toEqual([]);
    expect(moments.findLast(({ shown }) => shown).ms).toBe(12_000);
  });
});
