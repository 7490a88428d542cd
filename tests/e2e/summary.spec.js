import { formatLapTime } from "../../core/utils/format.js";
import { seedSession } from "../support/seedSession.js";
import { withBrowserLogbook } from "./support/browserLogbook.js";
import { expect, test } from "./support/fixtures.js";
import { recordDemoSession } from "./support/recording.js";

const countRows = (db) =>
  Promise.all(
    ["sessions", "laps", "sampleBlocks"].map(
      async (table) => (await db.selectFrom(table).select("id").execute()).length,
    ),
  );

test("acceptance 12: Session delete", async ({ app }) => {
  await recordDemoSession(app);
  await expect(app.getByTestId("lap-row")).toHaveCount(4);
  expect(await withBrowserLogbook(app, countRows)).not.toContain(0);

  await app.getByTestId("session-row").click();
  await app.getByRole("button", { name: "Delete session" }).click();
  await app.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(app.getByText("No sessions yet – start one on track")).toBeVisible();
  expect(await withBrowserLogbook(app, countRows)).toEqual([0, 0, 0]);
});

test("the debrief shows stints and costly corners, and a ruling moves the best lap", async ({
  app,
}) => {
  const drive = { seed: 11, laps: 8, pitStops: [{ afterLap: 4, stopMs: 40_000 }] };
  const { laps } = await withBrowserLogbook(app, (db) => seedSession(db, drive));
  const [best, second] = laps.filter((lap) => lap.valid).sort((a, b) => a.timeMs - b.timeMs);
  await app.getByTestId("session-row").click();
  await expect(app.getByTestId("summary-best")).toHaveText(formatLapTime(best.timeMs));
  await expect(app.getByText("In-lap")).toBeVisible();

  await app
    .getByTestId("lap-row")
    .nth(best.number - 1)
    .click();
  await app.getByRole("switch", { name: "Count as a valid lap" }).click();
  await app.getByRole("button", { name: "Close" }).click();
  await expect(app.getByTestId("summary-best")).toHaveText(formatLapTime(second.timeMs));

  await app.getByRole("radio", { name: "Debrief" }).click();
  await expect(app.getByTestId("stint-row")).toHaveCount(2);
  await expect(app.getByTestId("costly-corner")).toHaveCount(3);
  await app.getByRole("button", { name: "Back" }).click();
  await expect(app.getByTestId("session-row")).toContainText(formatLapTime(second.timeMs));
});

test("a log-only session keeps its times hidden until they are asked for", async ({ app }) => {
  await withBrowserLogbook(app, (db) =>
    seedSession(db, { laps: 2 }, { options: { logOnly: true } }),
  );
  await app.getByTestId("session-row").click();
  await expect(app.getByText("Times are hidden")).toBeVisible();
  await expect(app.getByText(/\d\.\d{3}/)).toHaveCount(0);
  await app.getByRole("button", { name: "Show times" }).click();
  await expect(app.getByTestId("lap-row")).toHaveCount(2);
});
