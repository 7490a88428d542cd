import { proposeCourse } from "../../../core/timing/circuit/proposeCourse.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { distanceM, lineCentre } from "../../../core/utils/geo.js";
import { backwards, circling, during, inTurn, parked } from "../../support/drives.js";
import { VALID, framesOf, largest, ofType, runTimer, shifted, verdicts } from "./support.js";

/** Three fifths of a circuit from rest, `runUpM` before its line, and then the way back. */
const climb = (options) => {
  const pace = (lap, share) => (lap === 1 && share > 0.66 ? 0.02 : 1);
  const { track, fixes, truth } = generateDrive({
    seed: 2,
    laps: 1,
    sectors: 5,
    runUpM: 20,
    pace,
    ...options,
  });
  const [first, second, finishLine] = track.sectorLines;
  const upTo = (share) => during(fixes, 0, truth.timeAt(1, share));
  const andBack = (up) => inTurn(parked(up[0], 30), up, parked(up.at(-1), 8), backwards(up, 0.4));
  return {
    track: { ...track, finishLine, sectorLines: [first, second], lengthM: null },
    fixes: andBack(upTo(0.661)),
    cutShort: andBack(
      inTurn(upTo(0.05), during(fixes, truth.timeAt(1, 0.56), truth.timeAt(1, 0.661))),
    ),
    abandoned: andBack(upTo(0.3)),
    sinceLaunchMs: truth.timeAt(1, 0.6),
    timeMs: truth.timeAt(1, 0.6) - truth.timeAt(1, 0),
  };
};

describe.each([
  ["external", 10, 200],
  ["phone", 1, 500],
])("point to point with the %s receiver", (receiver, rateHz, withinMs) => {
  const climbs = (options) =>
    [1, 2, 3].map((driverSeed) => climb({ receiver, rateHz, driverSeed, ...options }));
  const dayOf = (runs) => inTurn(...runs.map(({ fixes }) => fixes));
  const expectTimes = (laps, runs) => {
    expect(verdicts(laps)).toEqual(VALID(runs.length));
    expect(largest(laps.map((lap, i) => lap.timeMs - runs[i].timeMs))).toBeLessThan(withinMs);
  };
  const runs = climbs();
  const { track } = runs[0];

  test("each run has its splits, and a delta from the second on; the way back is none", () => {
    const { laps, frames, events } = runTimer(
      dayOf(runs),
      { track: { ...track, headingDeg: null } },
      500,
    );
    expectTimes(laps, runs);
    expect(laps.map(({ sectorMs }) => sectorMs.reduce((a, b) => a + b))).toEqual(
      laps.map(({ timeMs }) => timeMs),
    );
    expect(ofType(events, "split").map(({ index }) => index)).toEqual([0, 1, 0, 1]);
    const second = framesOf(frames, laps[1]);
    expect(second.filter(({ deltaMs }) => deltaMs === null)).toEqual([]);
    expect(Math.abs(second.at(-1).predictedMs - laps[1].timeMs)).toBeLessThan(withinMs);
    const wayBack = frames.find(({ tMs }) => tMs > laps[1].startMs + 2 * laps[1].timeMs);
    expect(wayBack).toMatchObject({ deltaMs: null, lapElapsedMs: null, lastLapMs: laps[1].timeMs });
  });

  test("a car that waits on the line is timed from its launch, also if drift puts it beyond", () => {
    const onLine = climbs({ runUpM: 1 }).map((run) => ({ ...run, timeMs: run.sinceLaunchMs }));
    const ahead = [Math.sin, Math.cos].map((part) => 6 * part((track.headingDeg * Math.PI) / 180));
    expectTimes(timeLaps(dayOf(onLine), track).laps, onLine);
    expect(
      verdicts(
        timeLaps(
          shifted(dayOf(onLine), () => ahead),
          track,
        ).laps,
      ),
    ).toEqual(VALID(3));
  });

  test("an abandoned run is not listed, and the timer arms itself again", () => {
    const day = inTurn(runs[0].abandoned, runs[1].fixes, runs[0].abandoned, runs[2].fixes);
    expectTimes(timeLaps(day, { ...track, headingDeg: null }).laps, runs.slice(1));
  });

  test("a first run that gave up and cut across to the finish is struck out by the second", () => {
    const { laps } = timeLaps(inTurn(runs[0].cutShort, runs[1].fixes), track);
    expect(laps.map(({ valid }) => valid)).toEqual([false, true]);
  });

  test("a sprint of a lap and a half ends at its second pass of the finish", () => {
    const { fixes, truth } = generateDrive({ seed: 2, laps: 2, runUpM: 20, receiver, rateHz });
    const sprint = during(fixes, 0, truth.timeAt(2, 0.5));
    const { laps } = timeLaps(sprint, proposeCourse(sprint));
    expect(verdicts(laps)).toEqual(["valid"]);
    expect(laps[0].timeMs).toBeGreaterThan(1.3 * truth.laps[0].timeMs);
  });

  test("a course proposed from the drive times every run", () => {
    const course = proposeCourse(dayOf(runs));
    expect(distanceM(lineCentre(course.startLine), runs[0].fixes[0])).toBeLessThan(15);
    expect(distanceM(lineCentre(course.finishLine), lineCentre(track.finishLine))).toBeLessThan(
      200,
    );
    expect(verdicts(timeLaps(dayOf(runs), course).laps)).toEqual(VALID(3));
  });
});

test("no course is proposed from gentle driving, or from none", () => {
  const place = { lat: 47, lon: 15 };
  for (const fixes of [circling(place, 200, 12, 2), parked(place, 60), []]) {
    expect(proposeCourse(fixes)).toBeNull();
  }
});
