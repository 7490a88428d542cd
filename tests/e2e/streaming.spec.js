import { generateDrive } from "../../core/timing/generatedDrive.js";
import { signUp } from "../support/api.js";
import { lapNumbered, openRawSocket } from "../support/liveStream.js";
import { startPodium } from "../support/podium.js";
import { connectBy, signInFromTabs } from "./support/cloud.js";
import { button, openTab, text } from "./support/controls.js";
import { test as base, expect, openApp } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";
import { holdStop, openSetupAtTrack } from "./support/recording.js";

const LAPTOP = { width: 1280, height: 900 };
const drive = generateDrive({ seed: 11, lengthM: 2400, laps: 5, place: { lat: 20, lon: 20 } });

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  podium: async ({}, use) => {
    const podium = await startPodium();
    await use(podium);
    podium.stop();
  },
  serverSettings: ({ podium }, use) => use({ PLATFORM_STREAM_URL: podium.url }),
});

/** A second car, which stands in the pits with an alarm. */
const parkCar = async (server, user, teamId) => {
  const { send, socket } = await openRawSocket(server.url, "/live", user);
  const sessionId = "parked";
  const pit = { inPit: true, pitMs: 42_000, channels: { coolantC: 121 }, alarms: ["coolantC"] };
  send({ type: "start", sessionId, startedAt: Date.now(), audience: { teamId } });
  send({ type: "lap", sessionId, ...lapNumbered(1, { valid: false, invalidReason: "cut" }) });
  send({ type: "sample", sessionId, tMs: 0, lat: 52, lon: -1 });
  send({ type: "status", tMs: 0, driver: "Maximiliane von Oberhausen", ...pit });
  return socket;
};

test("a team, a link and Podium watch a session, and the crew calls it in", async ({
  app,
  browser,
  server,
  podium,
}) => {
  const [chief] = await Promise.all(["chief", "driver"].map((name) => signUp(server.url, name)));
  const team = (await chief.call("POST", "/teams", { name: "Night shift" })).body;
  await chief.call("POST", `/teams/${team.id}/invites`, { handle: "driver" });
  await signInFromTabs(app, "driver");
  await openTab(app, "Home");
  const gps = await openSetupAtTrack(app, drive);
  await app.getByRole("switch", { name: "Live streaming", checked: false }).click();
  await expect(app.getByRole("checkbox", { name: /Night shift/ })).toBeChecked();
  await app.getByRole("checkbox", { name: /Anyone with the link/ }).check();
  await button(app, /sign in to Podium/).click();
  await app.getByLabel("Streaming key").fill("good-key");
  await button(app, "Sign in to Podium").click();
  await expect(app.getByRole("checkbox", { name: /Podium/ })).toBeChecked();
  await inspect(app, "setup");

  // In the same browser as the app, whose logbook allows one tab.
  const tab = await app.context().newPage();
  await tab.goto(await app.getByTestId("stream-link").textContent());
  await expect(text(tab, "Nothing is live on this link")).toBeVisible();
  await button(app, "Go").click();
  await expect(button(app, "Stream: Live")).toBeVisible();

  // The page's clock runs only while it drives, and the server must get a word in.
  let drivenMs = drive.truth.timeAt(2, 0.2);
  await gps.driveTo(drivenMs);
  const whileDriving = (read) =>
    expect.poll(() => gps.driveTo((drivenMs += 1000)).then(read), {
      intervals: [200],
      timeout: 40_000,
    });
  await whileDriving(() => tab.getByTestId("crew-delta").allTextContents()).toEqual([
    expect.stringMatching(/\d\.\d\d/),
  ]);
  await expect(tab.getByTestId("live-lap")).toHaveCount(1);
  await expect(tab.getByTestId("crew-best")).toHaveText(await app.getByTestId("best").innerText());
  expect(podium.samples.at(-1).Latitude).toBeCloseTo(drive.fixes[0].lat, 1);

  const crew = await (await browser.newContext({ viewport: LAPTOP })).newPage();
  await openApp(crew, server.url);
  await signInFromTabs(crew, "chief");
  await openTab(crew, "Home");
  await button(crew, /Live now/).click();
  const parked = await parkCar(server, chief, team.id);
  await expect(text(crew, "Coolant hot")).toBeVisible();
  await button(crew, "Box this lap").first().click();
  await expect(app.getByTestId("crew-message")).toContainText("Box this lap");
  await whileDriving(() => crew.getByTestId("sent-message").innerText()).toMatch(/spoken/);
  await inspect(crew, "pit-wall");
  parked.close();

  await button(app, /^Stream:/).click();
  await button(app, "Revoke link").click();
  await expect(text(tab, "This link has ended")).toBeVisible();
  await button(app, "Close").last().click();
  await holdStop(app);
  await expect(text(crew, "Session ended")).toBeVisible();
  await crew.context().close();
});

test("with mobile data paused, setup and the timer say that nothing is live", async ({ app }) => {
  await app.context().grantPermissions(["geolocation"]);
  await signInFromTabs(app, "driver", { isNew: true });
  await connectBy(app, "cellular");
  await button(app, /Data use/).click();
  await app.getByRole("switch", { name: "Pause mobile data" }).click();
  await button(app, "Back").click();
  await openTab(app, "Home");
  await button(app, "New session").click();
  await app.getByRole("switch", { name: "Live streaming" }).click();
  await expect(text(app, /Nothing is sent while mobile data is paused/)).toBeVisible();
  await button(app, "Go").click();
  await expect(button(app, "Stream: Not live: mobile data paused")).toBeVisible();
});
