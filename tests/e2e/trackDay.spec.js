// One driver's day, from the first start to deleting everything. Its pictures are in test-results/.
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { SIMULATED_CIRCUIT } from "../../core/devices/simulators/simulatedDrive.js";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { openDatabase } from "../../server/database/openDatabase.js";
import { readChannels } from "../../src/services/logbook/samples.js";
import { listSessions } from "../../src/services/logbook/sessions.js";
import { PASSWORD, signUp } from "../support/api.js";
import { makeTimecodeClip, timeShownInFile } from "../support/timecodeClip.js";
import { withBrowserLogbook } from "./support/browserLogbook.js";
import { connectBy, createTeamWith, enterAccount } from "./support/cloud.js";
import { button, openTab, text } from "./support/controls.js";
import { addSimulator } from "./support/devices.js";
import { installFastClock } from "./support/fastClock.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";
import { addClip, storedFiles } from "./support/logs.js";
import { holdStop } from "./support/recording.js";

const [UPRIGHT, SIDEWAYS] = [
  { width: 375, height: 667 },
  { width: 667, height: 375 },
];
const LONG_WAIT = { timeout: 90_000 };

const back = (page) => button(page, "Back").click();

const countRows = (db, tables) =>
  Promise.all(tables.map(async (name) => (await db.selectFrom(name).selectAll().execute()).length));

const shareDriveWithTeam = async (mate) => {
  const { track, fixes, truth } = generateDrive({ ...SIMULATED_CIRCUIT, driverSeed: 9, laps: 2 });
  const session = { id: "drive", track: { ...track, name: "Club circuit" }, laps: truth.laps };
  await mate.call("POST", "/sessions", { ...session, samples: fixes });
  const [team] = (await mate.call("GET", "/teams")).body;
  await mate.call("PATCH", "/sessions/drive", { teamId: team.id });
};

test.use({
  viewport: UPRIGHT,
  permissions: ["geolocation"],
  geolocation: { latitude: 20, longitude: 20 },
});

test("a whole track day", async ({ page, context, server }, testInfo) => {
  test.setTimeout(400_000);
  const setClockRate = await installFastClock(page);
  const mate = await signUp(server.url, "teammate");

  await test.step("first start", async () => {
    await page.goto(server.url);
    await expect(text(page, "Mount the phone low and forward")).toBeVisible();
    await inspect(page, "welcome");
    await button(page, "Get started").click();
    await inspect(page, "home-empty");
    await openTab(page, "Tracks");
    await expect(page.getByTestId("track-row").first()).toBeVisible();
    await inspect(page, "tracks");
    await context.setOffline(true);
  });

  await test.step("add a receiver and an OBD adapter, and check them", async () => {
    await openTab(page, "Devices");
    await addSimulator(page, "GNSS receiver", "RaceBox");
    await inspect(page, "device");
    await back(page);
    await addSimulator(page, "OBD adapter", "ELM327");
    await back(page);
    await button(page, "Check all").click();
    await expect(text(page, /of 3 devices ready/)).toBeVisible();
    await expect(page.getByTestId("device-racebox")).toContainText(/Connected.*\d Hz/);
    await expect(page.getByTestId("device-elm327")).toContainText(/Connected.*\d Hz/);
    await inspect(page, "devices");
    await page.getByTestId("device-elm327").click();
    await page.getByRole("switch", { name: "Drop out now and then" }).click();
    await back(page);
  });

  await test.step("drive, with a dropout and no network", async () => {
    await openTab(page, "Home");
    await button(page, "New session").click();
    await page.getByLabel("Vehicle").fill("Roadster");
    for (const name of ["RaceBox", "ELM327"]) await page.getByRole("checkbox", { name }).check();
    await inspect(page, "setup");
    await button(page, "Go").click();
    await page.setViewportSize(SIDEWAYS);
    await setClockRate(8);
    await expect(page.getByLabel("A device is not connected")).toBeVisible(LONG_WAIT);
    await expect(page.getByTestId("laps")).toHaveText(/[3-9]/, LONG_WAIT);
    await setClockRate(1);
    await expect(page.getByTestId("split-flash")).toBeVisible(LONG_WAIT);
    await expect(page.getByTestId("delta")).toHaveText(/\d\.\d\d/);
    await inspect(page, "live-timer");
    await holdStop(page);
    await page.setViewportSize(UPRIGHT);
  });

  await test.step("debrief", async () => {
    await expect(text(page, /gaps? in the data/)).toBeVisible();
    await inspect(page, "summary-new-track");
    await page.getByLabel("Track name").fill("Club circuit");
    await button(page, "Save name").click();
    await expect(page.getByRole("heading", { name: "Club circuit" })).toBeVisible();
    await page.getByRole("radio", { name: "Debrief" }).click();
    await page.getByTestId("costly-corner").first().scrollIntoViewIfNeeded();
    await inspect(page, "debrief");

    await context.setOffline(false);
    const channels = await withBrowserLogbook(page, async (db) =>
      readChannels(db, (await listSessions(db))[0].id),
    );
    expect(Math.max(...channels.rpm.values)).toBeGreaterThan(3000);
    await expect(page.getByTestId("session-row")).toContainText(/Club circuit.*Roadster/);
    await inspect(page, "home");
    await page.getByTestId("session-row").click();
    await inspect(page, "summary");
    await addClip(page, makeTimecodeClip(testInfo.outputPath("clip.mp4"), { seconds: 240 }));
    await inspect(page, "video");
    await back(page);
  });

  await test.step("upload on mobile data, where the video waits", async () => {
    await connectBy(page, "cellular");
    await button(page, "Sign in to upload").click();
    await inspect(page, "account");
    await enterAccount(page, "driver", { isNew: true });
    await button(page, "Upload").click();
    await expect(text(page, "The video is only on this phone.")).toBeVisible();
    await text(page, "Waiting for an unmetered network.").scrollIntoViewIfNeeded();
    await inspect(page, "upload");
    await back(page);
    await openTab(page, "Cloud");
    await button(page, /Data use/).click();
    await inspect(page, "data-use");
    await back(page);
  });

  await test.step("share, and compare with a teammate's lap", async () => {
    await createTeamWith(page, "Pit wall", mate.handle);
    await inspect(page, "team");
    await back(page);
    await button(page, "Share").click();
    await page.getByRole("radio", { name: "Pit wall" }).click();
    await expect(text(page, "Shared with Pit wall")).toBeVisible();
    expect((await mate.call("GET", "/shared")).body).toMatchObject([{ ownerHandle: "driver" }]);
    await shareDriveWithTeam(mate);
    await button(page, "Refresh").click();
    const theirs = page.getByTestId("cloud-log").filter({ hasText: mate.handle });
    await theirs.scrollIntoViewIfNeeded();
    await inspect(page, "cloud");
    await button(theirs, "Add to Analysis").click();
    await expect(page.getByTestId("lap-chip")).toHaveCount(2);
    await expect(page.getByTestId("lap-chip").filter({ hasText: mate.handle })).toHaveCount(1);
    await page.getByRole("slider", { name: "Delta graph" }).click();
    await inspect(page, "analysis");
  });

  await test.step("export, back on Wi-Fi", async () => {
    await openTab(page, "Home");
    await button(page, /Club circuit/).click();
    await button(page, "Export video").click();
    await inspect(page, "export");
    await connectBy(page, "wifi");
    await page.getByRole("radio", { name: "Unmetered" }).click();
    const download = page.waitForEvent("download", LONG_WAIT);
    await button(page, "Export").click();
    const film = testInfo.outputPath("export.mp4");
    await (await download).saveAs(film);
    expect(timeShownInFile(film, 20_000) - timeShownInFile(film, 5000)).toBe(15_000);
    await back(page);
    await back(page);
  });

  await test.step("report a problem", async () => {
    await button(page, "Help & support").click();
    await inspect(page, "help");
    await button(page, /Ask support/).click();
    await page.getByRole("textbox", { name: "Subject" }).fill("The OBD adapter drops out");
    await page.getByRole("textbox", { name: "Message" }).fill("It went quiet on every lap.");
    await inspect(page, "ticket-form");
    await button(page, "Send ticket").click();
    await expect(text(page, /LT-\w+/)).toBeVisible();
    await inspect(page, "ticket");
    await page.reload();
  });

  await test.step("delete everything", async () => {
    await openTab(page, "Cloud");
    await button(page, /Delete my cloud data/).click();
    await inspect(page, "delete");
    await button(page, "Delete").click();
    await button(page, /^driver/).click();
    await button(page, /Delete my account/).click();
    await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
    await button(page, "Delete for good").click();
    await expect(text(page, "Your account was deleted")).toBeVisible();
    await page.reload();
    await button(page, /Club circuit/).click();
    await button(page, "Delete session").click();
    await button(page, "Delete").click();
    await expect(text(page, "No sessions yet – start one on track")).toBeVisible();

    await expect.poll(() => storedFiles(page)).toEqual([]);
    const onPhone = ["sessions", "laps", "sampleBlocks", "clips", "exports"];
    expect(await withBrowserLogbook(page, (db) => countRows(db, onPhone))).toEqual([0, 0, 0, 0, 0]);
    await mate.call("DELETE", "/me", { password: PASSWORD });
    const db = await openDatabase(server);
    expect(await countRows(db, ["users", "sharedLogs", "uploads", "tickets"])).toEqual([
      0, 0, 0, 0,
    ]);
    await db.destroy();
    expect(readdirSync(join(server.dataDir, "media", "uploads"))).toEqual([]);
  });
});
