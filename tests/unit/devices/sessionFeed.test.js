import { createSessionFeed } from "../../../src/services/devices/feed/sessionFeed.js";
import { STRAIGHT } from "../../support/devices.js";
import { driveThroughDropout, scriptedDevice } from "../../support/failover.js";

test.each([
  ["mid-lap", { seed: 11, share: 0.3, outageMs: 15_000 }],
  ["over the line", { seed: 12, share: 0.9, outageMs: 20_000 }],
  ["with the phone's clock 4 s out", { seed: 13, share: 0.5, outageMs: 6000, phoneClockMs: 4000 }],
])("the phone stands in for a receiver that drops %s", (_title, plan) => {
  const { truth, laps, sources, stepsMs, lostFrames } = driveThroughDropout(plan);
  expect(sources).toEqual(["phone", "gnss"]);
  expect(laps.map(({ valid }) => valid)).toEqual(truth.laps.map(() => true));
  laps.forEach((lap, index) =>
    expect(Math.abs(lap.timeMs - truth.laps[index].timeMs)).toBeLessThan(300),
  );
  stepsMs.forEach((stepMs) => {
    expect(stepMs).toBeGreaterThan(0);
    expect(stepMs).toBeLessThan(300);
  });
  expect(lostFrames).toBe(0);
});

const START_MS = 1_800_000_000_000;

const open = (...types) => {
  const seen = { fixes: [], rows: [], gaps: [], sources: new Set() };
  let nowMs = START_MS;
  const feed = createSessionFeed({
    clock: { now: () => nowMs },
    onFix: (fix) => seen.fixes.push(fix.tMs - START_MS),
    onChannels: ({ tMs, channels }) => seen.rows.push([tMs - START_MS, channels]),
    onGap: ({ deviceId, fromMs, toMs }) =>
      seen.gaps.push([deviceId, fromMs - START_MS, toMs - START_MS]),
    onStatus: ({ positionSourceId }) => positionSourceId && seen.sources.add(positionSourceId),
  });
  const devices = types.map(scriptedDevice);
  devices.forEach(feed.add);
  const at = (ms, device, sample) => {
    nowMs = START_MS + ms;
    device.send(sample);
  };
  return { feed, devices, seen, at };
};

const fixAt = (tMs) => ({ fix: { ...STRAIGHT[0], tMs } });

test("fixes keep the receiver's intervals however late they arrive, and channels join its clock", () => {
  const {
    devices: [gnss, obd],
    seen,
    at,
  } = open("gnss", "obd");
  at(0, gnss, fixAt(5000));
  at(300, gnss, fixAt(5040));
  at(300, gnss, fixAt(5080));
  at(301, gnss, fixAt(5080));
  at(350, obd, { channels: { rpm: 6000 } });
  expect(seen).toMatchObject({ fixes: [0, 40, 80], rows: [[350, { rpm: 6000 }]] });
});

test("one wild time is dropped, and a receiver whose clock restarts carries on", () => {
  const {
    devices: [logger],
    seen,
    at,
  } = open("logger");
  at(0, logger, fixAt(900_000));
  at(1000, logger, fixAt(9e12));
  at(2000, logger, fixAt(902_000));
  [3000, 4000, 5000, 6000].forEach((ms) => at(ms, logger, fixAt(ms)));
  expect(seen.fixes).toEqual([0, 2000, 5000, 6000]);
});

test("a phone whose clock is ahead does not displace a working receiver", () => {
  const {
    devices: [gnss, phone],
    seen,
    at,
  } = open("gnss", "phone");
  for (let ms = 0; ms < 5000; ms += 100) {
    at(ms, gnss, fixAt(START_MS + ms));
    if (ms % 1000 === 0) at(ms, phone, fixAt(START_MS + ms + 1400));
  }
  expect([[...seen.sources], seen.fixes.length]).toEqual([["gnss"], 50]);
});

test("a dropout is marked, with the data on both sides kept", () => {
  const {
    feed,
    devices: [obd],
    seen,
    at,
  } = open("obd");
  at(1000, obd, { channels: { rpm: 1 } });
  obd.setStatus("nodata");
  obd.setStatus("disconnected");
  at(14_000, obd, { channels: { rpm: 2 } });
  obd.setStatus("disconnected");
  at(20_000, scriptedDevice("other"), {});
  feed.close();
  at(21_000, obd, { channels: { rpm: 3 } });
  expect(seen.rows.map(([, { rpm }]) => rpm)).toEqual([1, 2]);
  expect(seen.gaps).toEqual([
    ["obd", 1000, 14_000],
    ["obd", 14_000, 20_000],
  ]);
});

test("a channel that two devices give comes from one at a time", () => {
  const {
    devices: [obd, logger],
    seen,
    at,
  } = open("obd", "logger");
  at(0, logger, { channels: { rpm: 1 } });
  at(10, obd, { channels: { rpm: 2, oilC: 90 } });
  at(4000, obd, { channels: { rpm: 3 } });
  expect(seen.rows.map(([, channels]) => channels)).toEqual([{ rpm: 1 }, { oilC: 90 }, { rpm: 3 }]);
});
