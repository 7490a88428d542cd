import { BEND, cornerDrive } from "../support/cornerDrive.js";
import { csvOfDrive } from "../support/driveLog.js";
import { button } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";
import { importFile } from "./support/logs.js";

test("the debrief opens a costly corner, which says why it was slow", async ({ app }) => {
  const drive = cornerDrive({ fromM: 0, toM: 50, kph: BEND.kph - 20 });
  await importFile(app, { name: "drive.csv", buffer: csvOfDrive(drive) });
  await app.getByRole("radio", { name: "Debrief" }).click();
  await button(app.getByTestId("costly-map"), /^Corner 2 costs/).click();

  const verdict = app.getByTestId("corner-verdict");
  await expect(verdict).toHaveText(/^You brake 1\d m earlier and carry 20 km\/h less\.$/);
  await expect(app.getByTestId("corner-minimum")).toHaveText(/7[23] km\/h9[23] km\/h/);
  await inspect(app, "corner");

  await button(app, /^Lap to look at/).click();
  await app.getByRole("radio", { name: /Lap 1/ }).click();
  await expect(verdict).toHaveText(/later and carry 20 km\/h more/);
  await button(app, "Previous corner").click();
  await expect(app.getByRole("heading", { name: "Corner 1" })).toBeVisible();
  await expect(verdict).toHaveText(/^No difference/);
});
