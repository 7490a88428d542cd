import { test as base, expect } from "@playwright/test";
import { startServer } from "../../support/server.js";
import { watchLogbookWrites } from "./logbookWrites.js";

/** Opens the app as on a first start, and puts the welcome sheet away. */
export const openApp = async (page, url) => {
  await page.goto(url);
  await page.getByRole("button", { name: "Get started" }).click();
  await expect(page.getByRole("button", { name: "Get started" })).toBeHidden();
};

export const test = base.extend({
  serverSettings: [{}, { option: true }],
  server: async ({ serverSettings }, use) => {
    const server = await startServer(serverSettings);
    await use(server);
    await server.stop();
  },
  /** An uncaught error in the page fails the test. */
  page: async ({ page }, use) => {
    await watchLogbookWrites(page);
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack || error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
  /** The page on Home, with a new server and an empty logbook. */
  app: async ({ page, server }, use) => {
    await openApp(page, server.url);
    await use(page);
  },
});

export { expect };
