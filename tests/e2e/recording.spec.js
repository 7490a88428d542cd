import { generateDrive } from "../../core/timing/generatedDrive.js";
import { hasSharedData, recordingPath } from "../support/recordings.js";
import { button } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { untilWritten } from "./support/logbookWrites.js";
import {
  holdStop,
  openSetupAtTrack,
  pickReplayFiles,
  speedUp,
  startReplay,
  textFile,
  waitForPlaybackToEnd,
} from "./support/recording.js";

const RED = "rgb(255, 59, 48)";
const CIRCUIT = {
  seed: 11,
  lengthM: 2400,
  sectors: 3,
  variation: 0,
  runUpM: 700,
  place: { lat: 20, lon: 20 },
};
// Lap 2 is evenly slower than lap 1, by as much as puts it 0.5 s behind at half distance.
const even = generateDrive({ ...CIRCUIT, laps: 2, lapTimesMs: [90_000] }).truth;
const halfwayShare = (even.timeAt(1, 0.5) - even.timeAt(1, 0)) / 90_000;
const LAP_TIMES_MS = [90_000, 90_000 + 500 / halfwayShare, 89_400];
const drive = generateDrive({ ...CIRCUIT, laps: 3, lapTimesMs: LAP_TIMES_MS });
const { timeAt } = drive.truth;

const toMs = (text) => 1000 * text.split(":").reduce((sum, part) => sum * 60 + Number(part), 0);

const expectSummaryLaps = async (page, timesMs) => {
  await expect(page.getByTestId("lap-time")).toHaveCount(timesMs.length);
  const shown = await page.getByTestId("lap-time").allTextContents();
  shown.forEach((text, i) => expect(Math.abs(toMs(text) - timesMs[i])).toBeLessThan(50));
};

test("acceptance 2: Lap count", async ({ app }) => {
  const gps = await openSetupAtTrack(app, drive);
  await button(app, "Go").click();
  await gps.driveTo(Infinity);
  await expect(app.getByTestId("laps")).toHaveText("3");

  await button(app, "Stop").click();
  await expect(app.getByText("Hold longer")).toBeVisible();
  await holdStop(app);
  await expectSummaryLaps(app, LAP_TIMES_MS);
});

test("acceptance 3: Live delta", async ({ app }) => {
  const gps = await openSetupAtTrack(app, drive);
  await button(app, "Go").click();
  await gps.driveTo(timeAt(1, 0.5));
  await expect(app.getByText(/Setting the reference lap/)).toBeVisible();
  await expect(app.getByTestId("delta")).toHaveText("—");

  await gps.driveTo(timeAt(2, 0.5));
  await expect(app.getByTestId("delta")).toHaveText("+0.50");
  await expect(app.getByTestId("delta")).toHaveCSS("color", RED);
  await expect(app.getByTestId("predicted")).toHaveText("1:30.50");
  await expect(app.getByTestId("best")).toHaveText("1:30.00");

  for (const [width, height] of [
    [568, 320],
    [667, 375],
    [932, 430],
  ]) {
    await app.setViewportSize({ width, height });
    const digitHeight = () =>
      app.getByTestId("delta").evaluate((text) => {
        const canvas = document.createElement("canvas").getContext("2d");
        const { fontSize, fontFamily } = getComputedStyle(text);
        canvas.font = `${fontSize} ${fontFamily}`;
        return canvas.measureText("0").actualBoundingBoxAscent;
      });
    await expect.poll(digitHeight).toBeGreaterThan(0.4 * height);
    for (const id of ["predicted", "last", "best", "laps"]) {
      // The figure's box has spare room on both sides, so its text is measured.
      const { left, right, bottom } = await app.getByTestId(id).evaluate((figure) => {
        const range = document.createRange();
        range.selectNodeContents(figure);
        return range.getBoundingClientRect().toJSON();
      });
      expect([left >= 0, right <= width, bottom <= height], id).toEqual([true, true, true]);
    }
  }
});

test("acceptance 4: Voice off", async ({ app }) => {
  const gps = await openSetupAtTrack(app, drive);
  await button(app, "Sound check").click();
  await expect.poll(gps.spoken).toEqual(["minus two tenths"]);
  await app.getByRole("switch", { name: "Voice" }).click();
  await app.evaluate(() => {
    HTMLMediaElement.prototype.play = async () => window.spoken.push("a tone");
  });
  await button(app, "Go").click();

  await gps.driveTo(timeAt(2, 1 / 3) + 500);
  await expect(app.getByTestId("split-flash")).toHaveText(/^Corner 1\+0\.3\d$/);
  await holdStop(app);
  expect(await gps.spoken()).toEqual(["minus two tenths"]);
});

test("acceptance 5: GPS loss", async ({ app }) => {
  const gps = await openSetupAtTrack(app, drive);
  await button(app, "Go").click();
  await gps.driveTo(40_000);
  await gps.loseUntil(43_950);
  await expect(app.getByText("No GPS")).toBeVisible();

  await gps.driveTo(timeAt(2, 0.1));
  await expect(app.getByText("No GPS")).toBeHidden();
  await holdStop(app);
  await expect(app.getByText("1 gap in the data")).toBeVisible();
  await expect(app.getByText(/4(\.0)? s at 0:40/)).toBeVisible();
  await expectSummaryLaps(app, [90_000]);
});

test("a reload in mid-lap at 1 Hz loses no lap, and the voice goes on", async ({ app }) => {
  const gps = await openSetupAtTrack(app, {
    ...drive,
    fixes: drive.fixes.filter(({ tMs }) => tMs % 1000 === 0),
  });
  await button(app, "Go").click();
  await gps.driveTo(timeAt(2, 0.4));
  await expect(app.getByText("Low GPS rate – delta less accurate")).toBeVisible();
  await untilWritten(app, "laps");
  await app.reload();

  await expect(app.getByText("Its 1 lap is safe")).toBeVisible();
  await button(app, "Resume session").click();
  await gps.driveTo(timeAt(2, 2 / 3) + 1500);
  await expect(app.getByTestId("delta")).toHaveText(/\+0\.[67]\d/);
  await gps.driveTo(timeAt(3, 0.2));
  await expect.poll(gps.spoken).toEqual([expect.stringMatching(/^1, 3[01]\.\d$/)]);
  await gps.driveTo(Infinity);
  await holdStop(app);
  await expectSummaryLaps(app, LAP_TIMES_MS);
});

test("log-only shows no time", async ({ app }) => {
  const gps = await openSetupAtTrack(app, drive);
  await app.getByRole("switch", { name: "Log only" }).click();
  await button(app, "Go").click();
  await gps.driveTo(timeAt(2, 1 / 3) + 500);
  await expect(app.getByTestId("laps")).toHaveText("1");
  await expect(app.getByText(/^[^A-Za-z]*\d[:.]\d|Stint/).filter({ visible: true })).toHaveCount(0);
});

test("denied location is explained and blocks Go, until it is allowed", async ({ app }) => {
  await app.context().grantPermissions([]);
  await button(app, "New session").click();
  await expect(app.getByText("Location is not allowed")).toBeVisible();
  await expect(button(app, "Go")).toBeDisabled();
  await app.context().grantPermissions(["geolocation"]);
  await expect(button(app, "Go")).toBeEnabled();
});

test("an interrupted demo can be closed, with its laps", async ({ app }) => {
  await app.getByRole("button", { name: /Demo drive/ }).click();
  await expect(app.getByText("Demo · not a real drive")).toBeVisible();
  await speedUp(app, 16);
  await expect(app.getByTestId("laps")).toHaveText("2");
  await app.reload();
  await button(app, "Close and save").click();
  await expect(app.getByTestId("lap-row").first()).toBeVisible();
  await button(app, "Back").click();
  await expect(app.getByTestId("session-row")).toHaveCount(1);
  await expect(button(app, "Resume session")).toBeHidden();
});

test("a file that is no log or no track is named, and blocks the replay", async ({ app }) => {
  await pickReplayFiles(app, {
    log: textFile("notes.txt", "tyres"),
    track: textFile("t.json", "{"),
  });
  await expect(app.getByText("notes.txt could not be read")).toBeVisible();
  await expect(app.getByText(/not valid JSON/)).toBeVisible();
  await expect(button(app, "Start replay")).toBeDisabled();
});

test("the Orlando recording replays with a moving delta to 13 laps", async ({ app }) => {
  test.skip(!hasSharedData, "../shared is missing");
  const path = (file) => recordingPath("orlando-kart-dovex", file);
  await pickReplayFiles(app, { log: path("fixes.csv"), track: path("track.json") });
  await startReplay(app);
  const deltas = new Set();
  const countDeltas = async () => deltas.add(await app.getByTestId("delta").textContent()).size;
  await expect.poll(countDeltas, { intervals: [100], timeout: 60_000 }).toBeGreaterThan(5);

  await waitForPlaybackToEnd(app);
  await expect(app.getByTestId("lap-row")).toHaveCount(13);
  expect(Math.abs(toMs(await app.getByTestId("summary-best").textContent()) - 55_604)).toBeLessThan(
    50,
  );
});
