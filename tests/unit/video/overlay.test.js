import { exportRequestSchema, RESULT_HOLD_MS, TICK_MS } from "../../../core/api/exportRequest.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { overlaySubtitles } from "../../../server/exports/overlay.js";
import { createSampleWriter } from "../../../src/services/logbook/sampleWriter.js";
import { takesOf } from "../../../src/services/video/clipTimeline.js";
import { filmedLaps, planExport } from "../../../src/services/video/exportPlan.js";
import { backwards, inTurn, parked } from "../../support/drives.js";
import { clipRow, exportOf, openDrivenSession, openSessionOf } from "../../support/videoSession.js";

const mockChannelRows = [];
jest.mock("../../../core/timing/lapTimer.js", () => {
  const real = jest.requireActual("../../../core/timing/lapTimer.js");
  const createLapTimer = (options) => {
    const timer = real.createLapTimer(options);
    return { ...timer, addChannels: (row) => mockChannelRows.push(row) && timer.addChannels(row) };
  };
  return { ...real, createLapTimer };
});

let driven;
beforeAll(async () => (driven = await openDrivenSession([30_000, 31_200, 30_400])));

describe("planning an export", () => {
  const laps = [1, 2, 3].map((number) => ({
    number,
    startMs: number * 60_000,
    timeMs: 60_000 - number,
    valid: true,
  }));
  const plan = (clips, first, last = first, cameraId) =>
    planExport({
      takes: takesOf(clips),
      laps,
      firstLap: laps[first],
      lastLap: laps[last],
      cameraId,
    });
  const file = (name, offsetMs, endMs) =>
    clipRow("s", { takeId: name, name, offsetMs, durationMs: endMs - offsetMs });
  const namesIn = ({ clips }) => clips.map(({ name }) => name);

  test("a lap that crosses from one chapter into the next uses both", () => {
    const clips = [
      clipRow("s", { offsetMs: -10_000, durationMs: 100_000, cloudUrl: "/clips/1" }),
      clipRow("s", { offsetMs: 90_000, sizeBytes: 777 }),
    ];
    expect(plan(clips, 0)).toMatchObject({
      unfilmedMs: 0,
      uploadBytes: 777,
      footage: {
        startMs: 60_000,
        parts: [
          { fromMs: 70_000, durationMs: 30_000 },
          { fromMs: 0, durationMs: 31_999 },
        ],
      },
    });
  });

  test("a lap goes on in the next file, without the seconds that both hold", () => {
    const { footage, unfilmedMs } = plan([file("out", 0, 92_000), file("back", 90_000, 2e5)], 0);
    expect([unfilmedMs, footage.durationMs, footage.cuts]).toEqual([0, 61_999, []]);
    expect(footage.parts[1].fromMs).toBe(2000);
  });

  test("two cameras are offered apart, each with its own files", () => {
    const clips = [
      file("Phone 1", 0, 90_000),
      file("GX010007", 90_500, 3e5),
      file("Phone 2", 91_000, 3e5),
    ];
    const { angles, footage } = plan(clips, 0);
    expect(angles.map(namesIn)).toEqual([["Phone 1", "Phone 2"], ["GX010007"]]);
    expect(footage).toBe(angles[0]);
    const chosen = plan(clips, 0, 0, angles[1].cameraId);
    expect([namesIn(chosen.footage), chosen.unfilmedMs]).toEqual([["GX010007"], 30_500]);
  });

  test("takes the recording that shows most, and of equals the better one", () => {
    const small = clipRow("s", { takeId: "small", sizeBytes: 1e6 });
    const full = clipRow("s", { takeId: "full", sizeBytes: 1e9, durationMs: 150_000 });
    expect(plan([small, full], 0).footage.parts[0].clip).toBe(full);
    expect(plan([small, full], 1).footage.parts[0].clip).toBe(small);
    expect(plan([full], 1).unfilmedMs).toBe(29_998);
    expect(filmedLaps(takesOf([full]), laps)).toEqual(laps.slice(0, 2));
  });

  test("the delta is against the best lap, and the best lap's against the next best", () => {
    const references = [[0], [2], [1, 2]].map(
      (range) => plan([clipRow("s")], ...range).references[0].number,
    );
    expect(references).toEqual([3, 2, 3]);
  });
});

/** Gives a function that finds when the lap time gauge begins to show some words. */
const lapTimeCues = ({ footage, overlay }) => {
  const parts = footage.parts.map(({ clip, ...range }) => ({ clipId: clip.id, ...range }));
  const { lapTime } = exportRequestSchema.parse({ parts, overlay }).overlay;
  const size = { width: 1280, height: 720 };
  const cues = overlaySubtitles({ lapTime }, size, footage.durationMs).split("\n");
  return (words) => cues.filter((cue) => cue.endsWith(`}${words}`)).map((cue) => cue.split(",")[1]);
};

describe("the overlay", () => {
  test("follows the drive's true delta and speed, and holds the result after the line", async () => {
    const { footage, overlay } = await exportOf(driven, 1, 1);
    for (const tick of [20, 100, 200, 300]) {
      const tMs = footage.startMs + tick * TICK_MS;
      expect(
        Math.abs(overlay.delta.valuesMs[tick] - driven.drive.truth.deltaAt(tMs, 1)),
      ).toBeLessThan(50);
      const fix = driven.drive.fixes.find((each) => each.tMs >= tMs);
      expect(Math.abs(overlay.speed.values[tick] - fix.speedKph)).toBeLessThan(5);
    }
    expect(overlay.delta.valuesMs.at(-1)).toBe(driven.laps[1].timeMs - driven.laps[0].timeMs);

    const imperial = (await exportOf(driven, 1, 1, { units: "imperial" })).overlay.speed;
    expect(imperial.unit).toBe("mph");
    expect(imperial.values[100] / overlay.speed.values[100]).toBeCloseTo(0.62, 1);
  });

  test("the map has north at the top, and the dot ends where it began", async () => {
    const { footage, overlay } = await exportOf(driven, 0, 0);
    const { places } = overlay.map;
    const onLap = driven.drive.fixes.filter(
      ({ tMs }) => tMs > footage.startMs && tMs < footage.startMs + 30_000,
    );
    const placeOfMost = (field) =>
      places[
        Math.round(
          (onLap.reduce((a, b) => (b[field] > a[field] ? b : a)).tMs - footage.startMs) / TICK_MS,
        )
      ];
    expect(placeOfMost("lat")[1] - Math.min(...places.map(([, y]) => y))).toBeLessThan(5);
    expect(Math.max(...places.map(([x]) => x)) - placeOfMost("lon")[0]).toBeLessThan(5);
    expect(Math.hypot(places[300][0] - places[0][0], places[300][1] - places[0][1])).toBeLessThan(
      10,
    );
  });

  test("a range passes the server's check, and shows each lap's number and time in turn", async () => {
    const shownFrom = lapTimeCues(await exportOf(driven, 0, 1));
    expect(shownFrom("LAP 1")).toEqual(["0:00:00.00"]);
    expect(shownFrom("LAP 2")[0]).toMatch(/^0:00:32\.[01]0$/);
    expect(shownFrom("12.0")).toEqual(["0:00:12.00", expect.stringMatching(/^0:00:42\.[01]0$/)]);
    expect(shownFrom((driven.laps[1].timeMs / 1000).toFixed(3))).toHaveLength(1);
  });

  test("every figure skips what was not filmed between two files", async () => {
    const breakMs = driven.laps[1].startMs + 10_000;
    const clips = [
      clipRow("s", { takeId: "a", durationMs: breakMs }),
      clipRow("s", { takeId: "b", offsetMs: breakMs + 1500 }),
    ];
    const [whole, cut] = [await exportOf(driven, 1, 1), await exportOf(driven, 1, 1, { clips })];
    expect(cut.overlay.speed.values).toEqual(whole.overlay.speed.values.toSpliced(100, 15));
    expect(cut.overlay.delta.valuesMs).toEqual(whole.overlay.delta.valuesMs.toSpliced(100, 15));
    expect(lapTimeCues(cut)("11.5")).toEqual(["0:00:10.00"]);
  });

  test("runs follow each other without the way back, and an unofficial line is marked", async () => {
    const { track, fixes } = generateDrive({ seed: 2, laps: 2, sectors: 3, lengthM: 1500 });
    const course = { finishLine: track.sectorLines[1], sectorLines: [], lengthM: null };
    const runs = await openSessionOf({
      track: { ...track, ...course, isLineLearned: true },
      fixes,
    });
    const exported = await exportOf(runs, 0, 1);
    const [first, second] = runs.laps.map(({ timeMs }) => timeMs);
    expect(exported.footage.durationMs).toBe(first + second + 2 * RESULT_HOLD_MS);
    const shownFrom = lapTimeCues(exported);
    for (const words of ["RUN 1", "RUN 2", "UNOFFICIAL LINE"]) {
      expect(shownFrom(words)).toHaveLength(1);
    }
    const nearFinishMs = exported.overlay.delta.valuesMs.at(-RESULT_HOLD_MS / TICK_MS - 3);
    expect(Math.abs((nearFinishMs ?? NaN) - Math.max(0, second - first))).toBeLessThan(60);
  });

  test("the timer gets the phone's motion, from before the lap on", async () => {
    const own = await openSessionOf(driven.drive);
    const times = [own.laps[0].startMs, own.laps[1].startMs + 50];
    const writer = createSampleWriter(own.db, own.session.id);
    for (const tMs of times)
      writer.addChannels({ tMs, deviceId: "phone", channels: { phoneZG: 1 } });
    await writer.close();
    await exportOf(own, 1, 1);
    expect(mockChannelRows).toMatchObject(times.map((tMs) => ({ tMs, channels: { phoneZG: 1 } })));
  });

  test("a reversed lap is compared only with laps that ran its way", async () => {
    const { track, fixes } = driven.drive;
    const both = await openSessionOf({
      track,
      fixes: inTurn(fixes, parked(fixes.at(-1), 60), backwards(fixes, 0.9)),
    });
    expect(both.laps.map(({ reversed }) => Number(reversed))).toEqual([0, 0, 0, 1, 1, 1]);
    const exported = await exportOf(both, 2, 4);
    expect(exported.references.map(({ number }) => number)).toEqual([1, 6]);
    const nearLineMs = exported.overlay.delta.valuesMs.at(-RESULT_HOLD_MS / TICK_MS - 3);
    expect(Math.abs(nearLineMs - 1200 / 0.9)).toBeLessThan(60);
    expect(lapTimeCues(exported)("LAP 5 REVERSED")).toHaveLength(1);
  });
});
