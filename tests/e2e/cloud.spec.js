import { getSession } from "../../src/services/logbook/sessions.js";
import { signUp } from "../support/api.js";
import { seedSession } from "../support/seedSession.js";
import { withBrowserLogbook } from "./support/browserLogbook.js";
import { createTeamWith, enterAccount, signInFromTabs } from "./support/cloud.js";
import { button, openTab, text } from "./support/controls.js";
import { expect, openApp, test } from "./support/fixtures.js";

/** Gives the app a saved session and a signed-in driver, and ends on the Cloud tab. */
const startWithSession = async (page, server) => {
  const driver = await signUp(server.url);
  const { session } = await withBrowserLogbook(page, (db) => seedSession(db, { laps: 3 }));
  await signInFromTabs(page, driver.handle);
  return { driver, session };
};

const openSummary = async (page) => {
  await openTab(page, "Home");
  await page.getByTestId("session-row").click();
};

test("acceptance 9: Offline upload", async ({ app, server, context }) => {
  const { driver, session } = await startWithSession(app, server);
  const uploadState = () =>
    withBrowserLogbook(app, async (db) => (await getSession(db, session.id)).uploadState);
  // The app hears of no change of network here, so only Retry can send it in time.
  await context.route("**/sessions", (route) => route.abort("internetdisconnected"));
  await openSummary(app);
  await button(app, "Upload").click();
  await expect(text(app, "Upload failed")).toBeVisible();
  await button(app, "Back").click();
  await expect(app.getByTestId("session-row")).toContainText("Upload failed");

  await openSummary(app);
  await expect(button(app, "Retry")).toBeVisible();
  await context.unrouteAll();
  await button(app, "Retry").click();
  await expect(text(app, /^Uploaded$/)).toBeVisible();
  expect(await uploadState()).toBe("uploaded");
  expect((await driver.call("GET", "/sessions")).body).toHaveLength(1);
});

test("acceptance 10: Team sharing", async ({ app, server, browser }) => {
  const { driver } = await startWithSession(app, server);
  const mate = await browser.newPage();
  await openApp(mate, server.url);
  await signInFromTabs(mate, "Teammate", { isNew: true });

  await createTeamWith(app, "Red team", "TEAMMATE");
  await button(app, "Back").click();
  await openSummary(app);
  await button(app, "Upload").click();
  await button(app, "Share").click();
  await button(mate, "Refresh").click();
  await button(mate, /Red team/).click();
  await expect(text(mate, "No shared logs yet")).toBeVisible();

  await app.getByRole("radio", { name: "Red team" }).click();
  await expect(text(app, "Shared with Red team")).toBeVisible();
  await button(mate, "Back").click();
  await expect(mate.getByTestId("cloud-log")).toContainText(driver.handle);
  await button(mate, "Add to Analysis").click();
  await expect(mate.getByTestId("lap-chip")).toHaveCount(2);
  await expect(mate.getByRole("slider", { name: "Delta graph" })).toBeVisible();
  await mate.close();
});

test("a refused sign-in says why, and the app stays local", async ({ app }) => {
  await openTab(app, "Cloud");
  await button(app, "Sign in or create an account").click();
  await enterAccount(app, "nobody");
  await expect(text(app, "The handle or password is wrong.")).toBeVisible();
  await button(app, "Back").click();
  await expect(button(app, "Sign in or create an account")).toBeVisible();
});

test("with mobile data paused an upload says why it waits, until Send now", async ({
  app,
  server,
}) => {
  await startWithSession(app, server);
  await button(app, /Data use/).click();
  await app.getByRole("switch", { name: "Pause mobile data" }).click();
  await button(app, "Back").click();
  await openSummary(app);
  await button(app, "Upload").click();
  await expect(text(app, "Waiting: mobile data is paused.")).toBeVisible();
  await button(app, /^Send now \(\d+ KB\)$/).click();
  await expect(text(app, /^Uploaded$/)).toBeVisible();
});
