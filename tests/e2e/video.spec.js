import { button, openTab, text } from "./support/controls.js";
import { addSimulator } from "./support/devices.js";
import { expect, test } from "./support/fixtures.js";
import { untilWritten } from "./support/logbookWrites.js";
import { holdStop } from "./support/recording.js";

/** Runs in the page. */
const watchFilming = () => {
  const { start } = MediaRecorder.prototype;
  window.filmedChunks = 0;
  MediaRecorder.prototype.start = function (...inputs) {
    this.addEventListener("dataavailable", () => window.filmedChunks++);
    start.apply(this, inputs);
  };
};

test.use({ permissions: ["geolocation"], geolocation: { latitude: 20, longitude: 20 } });

const goWithCamera = async (page) => {
  await button(page, "New session").click();
  await page.getByRole("radio", { name: "Back" }).click();
  await button(page, "Go").click();
};

const expectPlayableClip = async (page) => {
  const width = () => page.locator("video").evaluate((video) => video.videoWidth);
  await expect.poll(width).toBeGreaterThan(0);
};

test("the phone's camera films a session", async ({ app, context }) => {
  await context.grantPermissions(["camera", "microphone"]);
  await app.evaluate(watchFilming);
  await goWithCamera(app);
  await app.waitForFunction(() => window.filmedChunks >= 2);
  await holdStop(app);
  await button(app, "Video").click();
  await expectPlayableClip(app);
});

test("with the camera denied, the session goes on without video", async ({ app }) => {
  await goWithCamera(app);
  await expect(text(app, /No video, but timing goes on/)).toBeVisible();
  await expect(app.getByTestId("laps")).toHaveText("0");
});

test("a GoPro records with the session, and its clip is copied", async ({ app }) => {
  await openTab(app, "Devices");
  await addSimulator(app, "Action camera", "GoPro");
  await button(app, "Back").click();
  await openTab(app, "Home");
  await button(app, "New session").click();
  await app.getByRole("checkbox", { name: "GoPro" }).check();
  await button(app, "Go").click();
  await untilWritten(app, "cameraStarts");
  await holdStop(app);

  await button(app, "Video").click();
  await button(app, /Copy from Simulated/).click();
  await button(app, /\.MP4/).first().click();
  await expectPlayableClip(app);
});
