import { generateDrive } from "../../core/timing/generatedDrive.js";
import { button } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";
import { holdStop, openSetupAtTrack } from "./support/recording.js";

const drive = generateDrive({
  seed: 3,
  sectors: 3,
  rateHz: 1,
  laps: 7,
  pace: (lap) => (lap <= 3 ? 0.95 : 1),
  pitStops: [{ afterLap: 3, stopMs: 100_000, laneM: 300 }],
  place: { lat: 20, lon: 20 },
});
const { timeAt } = drive.truth;

const radio = (page, name) => page.getByRole("radio", { name, exact: true });

test("a team changes driver at a timed stop, and corrects a stint afterwards", async ({ app }) => {
  const gps = await openSetupAtTrack(app, drive);
  await button(app, /Drivers/).click();
  await app.getByLabel("Your name").fill("Ana");
  await button(app, "Add driver").click();
  await app.getByLabel("Another driver").fill("Ben");
  await button(app, "Done").click();
  await button(app, /Stint and stop rules/).click();
  await app.getByLabel("Stint limit, in minutes").fill("6");
  await app.getByLabel("Minimum stop, in seconds").fill("90");
  await button(app, "Done").click();
  await button(app, "Go").click();

  await app.setViewportSize({ width: 568, height: 320 });
  await gps.driveTo(timeAt(3, 0.5));
  await expect(app.getByTestId("stint")).toHaveText(/\d:\d\dStint left$/);
  await gps.driveTo(timeAt(4, 0) + 40_000);
  await expect(app.getByTestId("pit-timer")).toHaveText(/^WaitIn the pits 0:[45]\d0:[34]\d$/);
  await radio(app, "Ben").click();
  await expect(radio(app, "Ben")).toBeChecked();
  await inspect(app, "pit-timer");
  await gps.driveTo(timeAt(4, 0) + 85_000);
  await expect(app.getByTestId("pit-timer")).toHaveText(/^Time served1:3\d$/);
  await gps.driveTo(timeAt(7, 0.5));
  await expect(app.getByTestId("reference")).toHaveText(/^vs Ben/);

  await gps.driveTo(Infinity);
  await holdStop(app);
  await app.setViewportSize({ width: 390, height: 844 });
  await radio(app, "Ana").click();
  await expect(app.getByTestId("lap-row")).toHaveCount(3);
  await radio(app, "All drivers").click();
  await radio(app, "Debrief").click();
  await expect(app.getByTestId("driver-row")).toHaveText([/Ana3 laps/, /Ben4 laps/]);
  await button(app, "Ben").click();
  await app.getByLabel("Another driver").fill("Eve");
  await button(app, "Done").click();
  await expect(app.getByTestId("driver-row")).toHaveText([/Ana3 laps/, /Eve4 laps/]);
});
