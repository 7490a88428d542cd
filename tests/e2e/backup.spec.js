import { PASSWORD, signUp } from "../support/api.js";
import { seedSession } from "../support/seedSession.js";
import { withBrowserLogbook } from "./support/browserLogbook.js";
import { signInFromTabs } from "./support/cloud.js";
import { button, openTab, text } from "./support/controls.js";
import { expect, openApp, test } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";

test("one switch backs up, a new phone restores, and a delete with no signal is done later", async ({
  app,
  server,
  browser,
}) => {
  const driver = await signUp(server.url);
  await withBrowserLogbook(app, (db) => seedSession(db, { laps: 3, rateHz: 1 }));
  await signInFromTabs(app, driver.handle);
  await button(app, /^Backup/).click();
  await app.getByRole("switch", { name: "Back up everything" }).click();
  await expect(text(app, "Everything but video is backed up")).toBeVisible();

  const phone = await browser.newPage();
  await openApp(phone, server.url);
  await signInFromTabs(phone, driver.handle);
  await button(phone, /1 session to restore/).click();
  await inspect(phone, "backup");
  const download = new Promise((resolve) => phone.route("**/log?*", resolve, { times: 1 }));
  await button(phone, "Restore").click();
  await expect(phone.getByRole("progressbar", { name: "Restore" })).toBeVisible();
  await (await download).continue();
  await expect(text(phone, "Everything is restored")).toBeVisible();

  await button(phone, /Stored in the cloud/).click();
  await expect(phone.getByTestId("stored-row")).toHaveCount(1);
  await inspect(phone, "cloud-storage");
  await phone.route("**/me/data", (route) => route.abort("internetdisconnected"));
  await button(phone, /Delete my cloud data/).click();
  await button(phone, "Delete").click();
  await expect(text(phone, /^Not deleted yet/)).toBeVisible();
  await phone.unrouteAll();
  await phone.reload();
  await expect.poll(async () => (await driver.call("GET", "/sessions")).body).toEqual([]);
  await expect(phone.getByTestId("session-row")).toHaveCount(1);
  await phone.close();

  await button(app, "Back").click();
  await expect(button(app, /^Backup Off/)).toBeVisible();
  await driver.call("PUT", "/me/password", { password: PASSWORD, newPassword: PASSWORD });
  await openTab(app, "Home");
  await openTab(app, "Cloud");
  await expect(text(app, /^The server ended the sign-in/)).toBeVisible();
});
