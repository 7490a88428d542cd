import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { csvOfDrive } from "../support/driveLog.js";
import { platformEntry, runImport } from "../support/venues.js";
import { button, openTab } from "./support/controls.js";
import { expect, openApp, test } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";
import { importFile } from "./support/logs.js";

const rows = (page) => page.getByTestId("track-row");
const search = (page, text) => page.getByLabel("Search tracks").fill(text);

// Unlike a bare mouse click, this waits until the map has been measured and drawn.
const tapMap = (page, position) => page.getByTestId("track-map").locator("svg").click({ position });

const centreOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

test("acceptance 1: Empty start", async ({ page, server }) => {
  await page.route(
    ({ pathname }) => pathname === "/tracks",
    (route) => route.abort(),
  );
  await openApp(page, server.url);
  await expect(page.getByText("No sessions yet – start one on track")).toBeVisible();
  await openTab(page, "Tracks");
  await expect(rows(page).first()).toBeVisible();
  await expect(page.getByText("The list could not be refreshed")).toBeVisible();

  await search(page, "spa");
  await expect(rows(page).first()).toHaveText(/Spa-Francorchamps.*Belgium · 6\.99 km/);
  await rows(page).first().click();
  await expect(page.getByText("A start line and 2 sector lines.")).toBeVisible();
  await expect(page.getByTestId("track-map")).toContainText("© OpenStreetMap contributors");
  await button(page, "Edit").click();
  await button(page, "Save").click();
  await expect(button(page, "Drive here")).toBeVisible();
  await expect(button(page, "Restore the catalogue's track")).toBeHidden();
});

test.describe("at Zandvoort", () => {
  test.use({ geolocation: { latitude: 52.388, longitude: 4.541 }, permissions: ["geolocation"] });

  test("Nearby sorts by distance, and an own track is added, edited and deleted", async ({
    app,
  }) => {
    await openTab(app, "Tracks");
    await app.getByRole("radio", { name: "Nearby" }).click();
    await expect(rows(app).first()).toContainText(/Circuit Zandvoort.*0\.\d+ km away/);

    await button(app, "Add a track").click();
    await button(app, "Next: place the lines").click();
    await expect(app.getByText("Enter a name.")).toBeVisible();
    await app.getByLabel("Track name").fill("Paddock <b>slalom</b>");
    await button(app, "Use my position").click();
    await expect(app.getByLabel("Latitude and longitude")).toHaveValue("52.388000, 4.541000");
    await button(app, "Next: place the lines").click();

    await expect(app.getByText("Place the start line")).toBeVisible();
    await tapMap(app, { x: 195, y: 310 });
    await button(app, "Widen the line").click();
    await expect(app.getByText("Start line, 35 m wide")).toBeVisible();
    await button(app, "Add sector").click();
    await app.mouse.click(100, 200);
    await expect(app.getByText("Sector line 1, 30 m wide")).toBeVisible();
    await button(app, "Back").click();
    await button(app, "Keep editing").click();
    await button(app, "Save").click();
    await expect(app.getByText("A start line and 1 sector line.")).toBeVisible();

    await app.reload();
    await openTab(app, "Tracks");
    await app.getByRole("radio", { name: "Mine" }).click();
    await expect(rows(app)).toHaveText([/Paddock <b>slalom<\/b>/]);
    await rows(app).click();
    await button(app, "Edit").click();
    await button(app, "Sector line 1").click();
    await button(app, "Delete the line").click();
    await button(app, "Save").click();
    await expect(app.getByText("Corner exits are found on your first clean lap.")).toBeVisible();

    await button(app, "Delete track").click();
    await button(app, "Delete").click();
    await expect(app.getByText("No tracks of your own yet")).toBeVisible();
  });
});

test("a line dragged on a catalogue venue survives a refresh, and can be dropped", async ({
  app,
  server,
}) => {
  const publish = async (entry) => {
    const file = join(server.dataDir, "venues.json");
    writeFileSync(file, JSON.stringify({ venues: [entry] }));
    await runImport({ DATA_DIR: server.dataDir }, file);
    await button(app, "Refresh the track list").click();
    await expect(app.getByText("1 track updated")).toBeVisible();
  };
  await openTab(app, "Tracks");
  await expect(rows(app).first()).toBeVisible();
  await publish(platformEntry(7));
  await search(app, "venue 7");
  await expect(rows(app)).toHaveCount(1);
  await rows(app).click();

  await button(app, "Edit").click();
  await button(app, "Start line").hover();
  const from = await centreOf(button(app, "Start line"));
  await app.mouse.down();
  await app.mouse.move(from.x + 120, from.y + 10, { steps: 12 });
  await app.mouse.up();
  await expect
    .poll(async () => (await centreOf(button(app, "Start line"))).y)
    .toBeCloseTo(from.y, 0);
  expect((await centreOf(button(app, "Start line"))).x).toBeGreaterThan(from.x + 90);
  await button(app, "Save").click();
  await expect(button(app, "Edit")).toBeVisible();
  await button(app, "Back").click();

  await expect(app.getByText("1 track updated")).not.toBeInViewport();
  await publish(platformEntry(7, { sector_points: [] }));
  await rows(app).filter({ hasText: "Your lines" }).click();
  await expect(app.getByText("A start line and 2 sector lines.")).toBeVisible();
  await button(app, "Restore the catalogue's track").click();
  await button(app, "Drop my lines").click();
  await expect(app.getByText("Corner exits are found on your first clean lap.")).toBeVisible();
});

test("a learned line is called unofficial until it is moved, and a corner is named", async ({
  app,
}) => {
  const { fixes } = generateDrive({ laps: 4, rateHz: 2 });
  await importFile(app, { name: "drive.csv", mimeType: "text/csv", buffer: csvOfDrive({ fixes }) });
  const mark = app.getByText("This start line is a best guess");
  await expect(mark).toBeVisible();
  await button(app, "Move the line").click();
  const place = await centreOf(button(app, "Sector line 2"));
  await app.mouse.click(place.x, place.y + 24);
  await button(app, "Sector line 3").click();
  await button(app, "Name the corner").click();
  await app.getByLabel("Corner name").fill("Carousel");
  await button(app, "Done").click();
  await expect(app.getByText(/Carousel, \d+ m wide/)).toBeVisible();
  await inspect(app, "track-editor");
  await button(app, "Save").click();
  await expect(app.getByText("1 session re-timed")).toBeVisible();
  await button(app, "Back").click();
  await expect(button(app, /Change track/)).toBeVisible();
  await expect(mark).toBeHidden();
});

test("allowing location in Session setup brings the suggestion", async ({ app, context }) => {
  await button(app, "New session").click();
  await expect(app.getByTestId("track-picker")).toContainText("No set-up needed");
  await context.setGeolocation({ latitude: 38.161, longitude: -122.455 });
  await context.grantPermissions(["geolocation"]);
  await expect(app.getByTestId("track-picker")).toContainText(/Sonoma Raceway.*4\.06 km/);
});
