import { createCockpit } from "../../../core/cockpit/cockpit.js";
import { createPitStops } from "../../../core/cockpit/pitStops.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { createLapTimer } from "../../../core/timing/lapTimer.js";

const LANE = { afterLap: 3, stopMs: 60_000, laneM: 400, laneOffsetM: 18 };
/** The generated lane's speed limit begins this far before the line. */
const LIMIT_M = LANE.laneM / 2 - 17.5;

/** A muted driver's view and words at each fix. */
const race = (drive, rules, isHeard = () => true) => {
  const { track, fixes, truth } = generateDrive({ seed: 3, laps: 4, rateHz: 2, ...drive });
  const timer = createLapTimer({ track });
  const pits = createPitStops({ enteredMs: timer.pitEntryMs, onChange: () => {} });
  const cockpit = createCockpit({ ...timer, track: () => track }, rules);
  cockpit.setMuted(true);
  const views = fixes.map((fix) => {
    const { tMs } = fix;
    if (isHeard(tMs - truth.timeAt(4, 0))) timer.addFix(fix).forEach(cockpit.addEvent);
    const call = cockpit.advance(tMs, pits.countInto(timer.frameAt(tMs), tMs));
    return { ...cockpit.view(), tMs, text: call?.text };
  });
  const entryMs = truth.timeAt(3, 1 - LIMIT_M / track.lengthM);
  return { ...truth, views, entryMs, spoken: views.filter(({ text }) => text) };
};

describe.each([
  ["external", 5],
  ["phone", 1],
])(
  "a minimum stop, with the %s receiver, is served soon after its time and never before",
  (receiver, rateHz) => {
    const behindSafetyCar = (lap, share) => (lap === 3 && share > 0.4 ? 0.2 : 1);
    const underRoof = (sinceLineMs) => sinceLineMs < 6000 || sinceLineMs > 58_000;
    test.each([
      ["with the box before the line", { boxM: -60 }],
      ["with the box after it", { boxM: 120 }],
      ["after a lap at the lane's speed", {}, behindSafetyCar],
      ["in a garage with no GPS", {}, undefined, underRoof],
    ])("%s", (...[, stop, pace, isHeard]) => {
      const drive = { receiver, rateHz, pace, pitStops: [{ ...LANE, ...stop }] };
      const { views, spoken, entryMs } = race(drive, { minStopMs: 50_000 }, isHeard);
      const served = views.find(({ stopLeftMs }) => stopLeftMs === 0);
      expect(served.tMs - entryMs).toBeGreaterThanOrEqual(50_000);
      expect(served.tMs - entryMs).toBeLessThan(54_000);
      expect(spoken).toMatchObject([{ text: "stop time served", tMs: served.tMs }]);
    });
  },
);

test.each([
  ["a drive through the lane", { pitStops: [{ ...LANE, stopMs: 0 }] }],
  ["a spin", { pace: (lap, share) => (lap === 3 && Math.abs(share - 0.5) < 0.001 ? 0.01 : 1) }],
])("%s does not restart the stint", (_, drive) => {
  const { views, timeAt } = race(drive, {});
  const { tMs, stintMs } = views.find((view) => view.tMs > timeAt(4, 0.8));
  expect(views.some(({ pitMs }) => pitMs > 0)).toBe(true);
  expect(tMs - stintMs).toBeLessThan(2000);
});

test.each([400_000, 420_000, 440_000])(
  "a limit of %d ms calls the car in on its last lap, and again if it stays out",
  (limitMs) => {
    const { laps, spoken } = race({ laps: 9, rateHz: 1 }, { stintLimitMs: limitMs, voice: false });
    expect([...new Set(spoken.map(({ text }) => text))]).toEqual([
      "3 minutes left in the stint",
      "stint limit, box this lap",
      "stint over, box now",
    ]);
    const { startMs, timeMs } = laps.findLast((lap) => lap.startMs < spoken[1].tMs);
    expect(startMs + timeMs - spoken[1].tMs).toBeGreaterThan(20_000);
    expect(startMs + timeMs).toBeLessThan(limitMs);
    expect(spoken.filter(({ text }) => text === spoken[1].text)).toHaveLength(
      laps.filter((lap) => lap.startMs >= startMs && lap.startMs < limitMs).length,
    );
    expect(startMs + 2.3 * timeMs).toBeGreaterThan(limitMs);
  },
);
