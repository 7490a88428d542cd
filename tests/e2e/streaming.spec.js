import { startPodium } from "../support/podium.js";
import { signInFromTabs } from "./support/cloud.js";
import { button, openTab } from "./support/controls.js";
import { addSimulator } from "./support/devices.js";
import { test as base, expect } from "./support/fixtures.js";

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  podium: async ({}, use) => {
    const podium = await startPodium();
    await use(podium);
    podium.stop();
  },
  serverSettings: ({ podium }, use) => use({ PLATFORM_STREAM_URL: podium.url }),
});

test("a session streams to the platform once its key is entered", async ({ app, podium }) => {
  await app.context().grantPermissions(["geolocation"]);
  await signInFromTabs(app, "driver", { isNew: true });
  await openTab(app, "Home");
  await button(app, "New session").click();
  await addSimulator(app, "GNSS receiver", "RaceBox");
  await button(app, "Back").click();
  await app.getByRole("checkbox", { name: "RaceBox" }).check();
  await button(app, /sign in to Podium/).click();
  await app.getByLabel("Streaming key").fill("good-key");
  await button(app, "Sign in to Podium").click();
  await expect(app.getByRole("switch", { name: "Live streaming" })).toBeChecked();
  await button(app, "Go").click();

  await expect.poll(() => podium.samples.length).toBeGreaterThan(2);
  expect(podium.samples.at(-1).Latitude).toBeCloseTo(47.2, 1);
});
