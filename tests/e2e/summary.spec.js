import { generateDrive } from "../../core/timing/generatedDrive.js";
import { formatLapTime } from "../../core/utils/format.js";
import { replaceLaps } from "../../src/services/logbook/laps.js";
import { haltAt } from "../support/drives.js";
import { seedSession } from "../support/seedSession.js";
import { withBrowserLogbook } from "./support/browserLogbook.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";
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

test("the summary shows grid laps, each direction's best, corner names and the margin", async ({
  app,
}) => {
  const drive = {
    ...{ seed: 4, laps: 6, sectors: 3, rateHz: 1, receiver: "phone" },
    pitStops: [haltAt(1, -40, 25_000), haltAt(4, -900, 60_000)],
    pace: (lap) => (lap <= 1 ? 0.35 : 1),
  };
  const { track } = generateDrive(drive);
  track.sectorLines[0].name = "Carousel";
  const laps = await withBrowserLogbook(app, async (db) => {
    const { session, laps: timed } = await seedSession(db, drive, { track });
    Object.assign(timed[5], { reversed: true, timeMs: 60_000 });
    await replaceLaps(db, session.id, timed);
    return timed;
  });
  await app.getByTestId("session-row").click();
  await expect(app.getByTestId("summary-best")).toHaveText(
    formatLapTime(Math.min(laps[2].timeMs, laps[4].timeMs)),
  );
  await expect(app.getByTestId("summary-bestReversed")).toHaveText("1:00.000");
  await expect(app.getByText(/good to about ±0\.\d+ s/)).toBeVisible();
  const rows = app.getByTestId("lap-row");
  await expect(rows).toContainText([
    "Formation lap",
    "Standing start",
    "stopped on the track",
    "Reversed",
  ]);
  await rows.last().scrollIntoViewIfNeeded();
  await inspect(app, "summary-race");
  await expect(app.getByTestId("lap-columns")).toContainText("Carousel");
  await rows.nth(2).click();
  await expect(app.getByRole("dialog").getByText("Carousel")).toBeVisible();
});
