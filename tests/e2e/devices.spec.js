import { button, openTab, text } from "./support/controls.js";
import { addSimulator, startAdding } from "./support/devices.js";
import { expect, test } from "./support/fixtures.js";

test("acceptance 6: Device check", async ({ app }) => {
  await openTab(app, "Devices");
  await addSimulator(app, "GNSS receiver", "RaceBox");
  await button(app, "Back").click();

  const row = app.getByTestId("device-racebox");
  await button(app, "Check all").click();
  await expect(text(app, /of 2 devices ready/)).toBeVisible();
  await expect(row).toContainText(/Connected.*25 Hz.*3D fix.*80%/);

  await row.click();
  await app.getByRole("switch", { name: "Power off" }).click();
  await button(app, "Back").click();
  await expect(row).toContainText("Disconnected", { timeout: 10_000 });
  await expect(row).not.toContainText("Hz");
});

test("a device shows live values and a log, and can be renamed and forgotten", async ({ app }) => {
  await openTab(app, "Devices");
  await addSimulator(app, "Data logger", "RaceCapture");
  await expect(app.getByTestId("value-rpm")).toContainText(/\d{3,4} rpm/);
  await app.getByRole("switch", { name: "Corrupt some bytes" }).click();
  await button(app, /Bad frames [1-9]/).click();
  await expect(text(app, "Connecting")).toBeVisible();
  await button(app, "Close").last().click();

  await button(app, "Edit device").click();
  await app.getByLabel("Name").fill("<b>Boot</b> logger");
  await button(app, "Save").click();
  await expect(app.getByRole("heading", { name: "<b>Boot</b> logger" })).toBeVisible();

  await app.reload();
  await openTab(app, "Devices");
  await button(app, /<b>Boot<\/b> logger/).click();
  await button(app, "Forget device").click();
  await button(app, /^Forget$/).click();
  await expect(text(app, "No devices paired")).toBeVisible();
});

test("a typed address is checked, and a failure can be reported", async ({ app }) => {
  await openTab(app, "Devices");
  await startAdding(app, "OBD adapter");
  await button(app, /ELM327 over Wi-Fi/).click();
  await app.getByLabel("Address").fill("http://127.0.0.1");
  await button(app, "Save").click();
  await expect(text(app, /with no http:\/\/ and no port/)).toBeVisible();
  await app.getByLabel("Address").fill("127.0.0.1");
  await button(app, "Save").click();
  await expect(text(app, /A browser cannot reach this device/)).toBeVisible();
  await expect(button(app, "Report this")).toBeVisible();
});

test("Session setup shows which devices are ready, and explains a Wi-Fi clash", async ({ app }) => {
  await button(app, "New session").click();
  for (const [type, name] of [
    ["OBD adapter", "WiCAN"],
    ["Data logger", "RaceCapture"],
  ]) {
    await addSimulator(app, type, name);
    await button(app, "Back").click();
    const choice = app.getByRole("checkbox", { name });
    await expect(choice).toBeChecked();
    await expect(choice).toContainText("Connected");
  }
  await expect(
    text(app, /WiCAN and Simulated RaceCapture are on different networks/),
  ).toBeVisible();
  await app.getByRole("checkbox", { name: "WiCAN" }).uncheck();
  await expect(text(app, "Two Wi-Fi networks")).toBeHidden();
});

test("Session setup says when the phone is waved about, until it is still", async ({
  app,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await button(app, "New session").click();
  await app.evaluate(() => {
    window.swingDps = 60;
    setInterval(() => {
      const rotationRate = {
        alpha: window.swingDps * Math.sin(performance.now() / 250),
        beta: 0,
        gamma: 0,
      };
      const accelerationIncludingGravity = { x: 0, y: 0, z: 9.81 };
      window.dispatchEvent(
        new DeviceMotionEvent("devicemotion", { accelerationIncludingGravity, rotationRate }),
      );
    }, 20);
  });
  await expect(text(app, "The phone seems loose")).toBeVisible();
  await app.evaluate(() => (window.swingDps = 0));
  await expect(text(app, "The phone seems loose")).toBeHidden();
});
