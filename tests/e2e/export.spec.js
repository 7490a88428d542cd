import { readdirSync } from "node:fs";
import { join } from "node:path";
import { ffmpegsOf, makeLongClip } from "../support/renders.js";
import { seedSession } from "../support/seedSession.js";
import { withBrowserLogbook } from "./support/browserLogbook.js";
import { enterAccount } from "./support/cloud.js";
import { button, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { addClip, storedFiles } from "./support/logs.js";

test("acceptance 11: Export cancel", async ({ app, server }, testInfo) => {
  const downloads = [];
  app.on("download", (download) => downloads.push(download));
  await withBrowserLogbook(app, (db) => seedSession(db, { laps: 1, lengthM: 20_000, rateHz: 1 }));
  await app.getByTestId("session-row").click();
  await addClip(app, makeLongClip(testInfo.outputPath("long.mp4")));
  const filesBefore = await storedFiles(app);
  await button(app, "Export video").click();
  await button(app, "Sign in to export").click();
  await enterAccount(app, "driver", { isNew: true });
  await button(app, "Export now on this network").click();
  await expect.poll(() => ffmpegsOf(server)).toHaveLength(1);
  await expect(app.getByRole("progressbar", { name: "Drawing the overlay" })).toBeVisible();

  await button(app, "Cancel export").dblclick({ delay: 150 });
  await expect(text(app, /^Cancelled$/)).toBeVisible();
  expect(ffmpegsOf(server)).toEqual([]);
  expect(readdirSync(join(server.dataDir, "media", "exports"))).toEqual([]);
  expect([await storedFiles(app), downloads]).toEqual([filesBefore, []]);
  expect(
    await withBrowserLogbook(app, (db) => db.selectFrom("exports").selectAll().execute()),
  ).toMatchObject([{ state: "cancelled", outputUri: null }]);
});
