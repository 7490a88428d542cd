import { exportRequestSchema, TICK_MS } from "../../../core/api/exportRequest.js";
import { overlaySubtitles } from "../../../server/exports/overlay.js";
import { takesOf } from "../../../src/services/video/clipTimeline.js";
import { filmedLaps, planExport } from "../../../src/services/video/exportPlan.js";
import { clipRow, exportOf, openDrivenSession } from "../../support/videoSession.js";

let driven;
beforeAll(async () => (driven = await openDrivenSession([30_000, 31_200, 30_400])));

describe("planning an export", () => {
  const laps = [1, 2, 3].map((number) => ({
    number,
    startMs: number * 60_000,
    timeMs: 60_000 - number,
    valid: true,
  }));
  const plan = (clips, first, last = first) =>
    planExport({ takes: takesOf(clips), laps, firstLap: laps[first], lastLap: laps[last] });

  test("a lap that crosses from one chapter into the next uses both", () => {
    const clips = [
      clipRow("s", { offsetMs: -10_000, durationMs: 100_000, cloudUrl: "/clips/1" }),
      clipRow("s", { offsetMs: 90_000, sizeBytes: 777 }),
    ];
    expect(plan(clips, 0)).toMatchObject({
      isPartial: false,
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

  test("takes the recording that shows most, and of equals the better one", () => {
    const small = clipRow("s", { takeId: "small", sizeBytes: 1e6 });
    const full = clipRow("s", { takeId: "full", sizeBytes: 1e9, durationMs: 150_000 });
    expect(plan([small, full], 0).footage.parts[0].clip).toBe(full);
    expect(plan([small, full], 1).footage.parts[0].clip).toBe(small);
    expect(plan([full], 1).isPartial).toBe(true);
    expect(filmedLaps(takesOf([full]), laps)).toEqual(laps.slice(0, 2));
  });

  test("the delta is against the best lap, and the best lap's against the next best", () => {
    const references = [[0], [2], [1, 2]].map(
      (range) => plan([clipRow("s")], ...range).reference.number,
    );
    expect(references).toEqual([3, 2, 3]);
  });
});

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
    const { footage, overlay } = await exportOf(driven, 0, 1);
    const parts = footage.parts.map(({ clip, ...range }) => ({ clipId: clip.id, ...range }));
    const { lapTime } = exportRequestSchema.parse({ parts, overlay }).overlay;
    const cues = overlaySubtitles(
      { lapTime },
      { width: 1280, height: 720 },
      footage.durationMs,
    ).split("\n");
    const shownFrom = (words) =>
      cues.filter((cue) => cue.endsWith(`}${words}`)).map((cue) => cue.split(",")[1]);
    expect(shownFrom("LAP 1")).toEqual(["0:00:00.00"]);
    expect(shownFrom("LAP 2")[0]).toMatch(/^0:00:32\.[01]0$/);
    expect(shownFrom("12.0")).toEqual(["0:00:12.00", expect.stringMatching(/^0:00:42\.[01]0$/)]);
    expect(shownFrom((driven.laps[1].timeMs / 1000).toFixed(3))).toHaveLength(1);
  });
});
