import { generateDrive } from "../../core/timing/generatedDrive.js";
import { button } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";
import {
  holdStop,
  openSetupAtTrack,
  pickReplayFiles,
  startReplay,
  textFile,
} from "./support/recording.js";

const SMALL = { width: 568, height: 320 };
const drive = generateDrive({
  seed: 11,
  lengthM: 2400,
  sectors: 3,
  variation: 0,
  rateHz: 2,
  laps: 3,
  lapTimesMs: [92_000, 90_000, 90_500],
  place: { lat: 20, lon: 20 },
});
drive.track.sectorLines[1].name = "Carousel";
const { timeAt } = drive.truth;

const choose = (page, role, name) => page.getByRole(role, { name, exact: true }).click();

test("a driver sets up the cockpit, practises a corner, and finds it all again", async ({
  app,
}) => {
  const gps = await openSetupAtTrack(app, drive);
  await choose(app, "radio", "Target time");
  await app.getByLabel("Lap time").fill("1.26");
  await button(app, "Set the target").click();
  await expect(app.getByText(/between 10 seconds and 30 minutes/)).toBeVisible();
  await app.getByLabel("Lap time").fill("1:26");
  await button(app, "Set the target").click();
  await button(app, /Practise one corner/).click();
  await choose(app, "radio", "Carousel");
  await button(app, "Done").click();
  await button(app, /Extra figures/).click();
  await choose(app, "checkbox", "Speed");
  await choose(app, "checkbox", "Last corner's minimum speed");
  await button(app, "Done").click();
  await button(app, "Go").dblclick();

  await app.setViewportSize(SMALL);
  await gps.driveTo(timeAt(2, 2 / 3) + 1000);
  await expect(app.getByText(/already running/)).toBeHidden();
  await expect(app.getByTestId("reference")).toHaveText("vs target 1:26.00");
  await expect(app.getByTestId("split-flash")).toHaveText(/^Min \d+ \(\+\d\)\+1\.\d\d$/);
  await expect(app.getByTestId("field-speedKph")).toHaveText(/^\d+$/);
  await expect(app.getByText("Best lap pace")).toBeVisible();
  await expect(app.getByRole("img", { name: "Losing time" })).toHaveCount(2);
  await button(app, "Mute").click();
  await expect(button(app, "Unmute")).toBeVisible();

  await gps.driveTo(Infinity);
  await holdStop(app);
  await app.setViewportSize({ width: 390, height: 844 });
  await expect(app.getByTestId("practice-result")).toContainText(/Carousel0\.\d\d s faster/);
  await inspect(app, "practice-result");
  await choose(app, "radio", "Debrief");
  await button(app, "Practise Corner 1").click();
  await expect(button(app, /Practise one corner/)).toContainText("Corner 1");
  await expect(app.getByRole("radio", { name: "Target time" })).toBeChecked();
  await expect(app.getByText(/^1:26\.00, spread/)).toBeVisible();
});

test("an alarm covers the delta until it is tapped", async ({ app }) => {
  const rows = drive.fixes.map(({ tMs, lat, lon }) => [tMs, lat, lon, 118].join());
  await pickReplayFiles(app, {
    log: textFile("hot.csv", ["tMs,lat,lon,coolantC", ...rows].join("\n")),
  });
  await startReplay(app, 4);
  await app.setViewportSize(SMALL);
  await expect(app.getByTestId("alarm")).toContainText(/Coolant hot118\s°C/);
  await app.getByTestId("alarm").click();
  await expect(app.getByTestId("alarm")).toBeHidden();
  await expect(app.getByText(/Coolant hot · 118/)).toBeVisible();
});
