const { execFileSync } = require("node:child_process");
const { defineConfig } = require("@playwright/test");

const chromium =
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

module.exports = defineConfig({
  testDir: "tests/e2e",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: "75%",
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-IE",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: chromium,
      args: [
        "--disable-quic",
        "--disable-background-networking",
        "--use-fake-device-for-media-stream",
      ],
    },
  },
});
