import { readFileSync } from "node:fs";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { csvOfDrive } from "../support/driveLog.js";
import { button, pickWith } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";

const LOG = csvOfDrive(generateDrive({ laps: 3, lengthM: 900 }));
const fileOf = (name, buffer) => ({ name, buffer, mimeType: "text/plain" });

test("many files import at once, each with its outcome, and an export is known again", async ({
  app,
}) => {
  await pickWith(button(app, /Import a log/), [
    fileOf(
      "Log-20250601-100000 Saturday morning, second session - 0.44.879.csv",
      LOG.subarray(0, -8),
    ),
    fileOf("copy.csv", LOG),
    fileOf("corners.csv", Buffer.from("name,lat,lon\nHairpin,47.5,14.25\n")),
  ]);
  await app.getByLabel("Vehicle").fill("Cayman");
  await app.getByRole("switch", { name: "Someone else's laps" }).click();
  await app.getByLabel(/^Driver/).fill("Sam");
  await inspect(app, "import-choices");
  await button(app, "Import 3 files").click();
  await expect(app.getByText("1 imported · 1 already there · 1 failed")).toBeVisible();
  await expect(app.getByText(/^1 row was left out/)).toBeVisible();
  await expect(app.getByText(/no time column/)).toBeVisible();
  await inspect(app, "import-results");

  await button(app, /Imported 3 laps/).click();
  await button(app, "Export log").click();
  const download = app.waitForEvent("download");
  await button(app, /VBO/).click();
  expect((await download).suggestedFilename()).toMatch(/Demo.circuit.2025-06-01.*\.vbo$/);
  const exported = readFileSync(await (await download).path());
  await button(app, "Back").click();
  await button(app, "Done").click();
  await pickWith(button(app, /Import a log/), fileOf("again.vbo", exported));
  await button(app, "Import 1 file").click();
  await expect(app.getByText("This drive is already in your sessions")).toBeVisible();
  await button(app, "Done").click();
  await expect(button(app, /3 laps · Sam · Cayman/)).toHaveCount(1);
});

test("a long import goes on behind Home, and leaves nothing when cancelled", async ({ app }) => {
  await app.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    const diskAnswers = new Promise((resolve) => (globalThis.letDiskAnswer = resolve));
    Blob.prototype.arrayBuffer = function () {
      return diskAnswers.then(() => arrayBuffer.call(this));
    };
  });
  await pickWith(button(app, /Import a log/), fileOf("day.csv", LOG));
  await button(app, "Import 1 file").click();
  await button(app, "Back").click();
  await button(app, /Importing…/).click();
  await expect(app.getByRole("progressbar")).toBeVisible();
  await button(app, "Cancel").click();
  await app.evaluate(() => globalThis.letDiskAnswer());
  await expect(app.getByText("1 cancelled")).toBeVisible();
  await button(app, "Back").click();
  await expect(app.getByText("No sessions yet – start one on track")).toBeVisible();
});
