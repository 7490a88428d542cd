import { generateDrive } from "../../core/timing/generatedDrive.js";
import { csvOfDrive } from "../support/driveLog.js";
import { makeTimecodeClip, shownTimeMs } from "../support/timecodeClip.js";
import { button, openTab } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";
import { analyseWithClip, importIntoAnalysis } from "./support/logs.js";

const lapTimesMs = [40_000, 42_000, 43_000, 44_000, 45_000];
const drive = generateDrive({ laps: 5, lengthM: 900, variation: 0, lapTimesMs });
const LOG = { name: "drive.csv", buffer: csvOfDrive(drive) };

const valuesIn = (page, graph) => page.getByTestId(`graph-${graph}`).getByTestId("cursor-value");
const numberOf = async (text) => Number((await text.first().innerText()).replace("−", "-"));
const apart = (a, b) =>
  Math.hypot(a.x - b.x + (a.width - b.width) / 2, a.y - b.y + (a.height - b.height) / 2);

const dragTo = async (page, share) => {
  const graph = page.getByRole("slider", { name: "Delta graph" });
  await graph.hover({ position: { x: 2, y: 40 } });
  const { x, y, width } = await graph.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + share * width, y + 40, { steps: 8 });
  await page.mouse.up();
};

test("acceptance 7: Analysis overlay", async ({ app }, testInfo) => {
  await importIntoAnalysis(app, LOG);
  await expect(app.getByTestId("lap-chip")).toHaveText([/Lap 1.*40\.0/, /Lap 2.*4[12]\./]);
  await analyseWithClip(app, makeTimecodeClip(testInfo.outputPath("clip.mp4"), { seconds: 60 }));

  const dots = app.getByTestId(/^map-dot-/);
  const placesOfDots = async () => Promise.all((await dots.all()).map((dot) => dot.boundingBox()));
  await expect(dots).toHaveCount(2);
  let before = await placesOfDots();
  for (const share of [0.3, 0.8, 0.55]) {
    await dragTo(app, share);
    const trueMs = drive.truth.timeAt(1, share);
    await expect
      .poll(async () => Math.abs((await shownTimeMs(app.locator("video"))) - trueMs))
      .toBeLessThan(250);
    const trueDeltaMs = drive.truth.deltaAt(drive.truth.timeAt(2, share), 1);
    expect(await numberOf(valuesIn(app, "Delta"))).toBeCloseTo(trueDeltaMs / 1000, 1);

    const after = await placesOfDots();
    expect(apart(after[0], before[0])).toBeGreaterThan(10);
    expect(apart(after[1], before[1])).toBeGreaterThan(10);
    expect(apart(after[0], after[1])).toBeLessThan(2);
    before = after;
  }

  await button(app, "Layout").click();
  await app.getByRole("radio", { name: "Time" }).click();
  await button(app, "Close").click();
  await dragTo(app, 0.9);
  expect(apart(...(await placesOfDots()))).toBeGreaterThan(4);
});

test("acceptance 8: Invalid maths channel", async ({ app }) => {
  await importIntoAnalysis(app, LOG);
  await expect(app.getByTestId("lap-chip")).toHaveCount(2);
  await button(app, "Maths channels").click();
  await button(app, "Add maths channel").click();
  await app.getByLabel("Name").fill("half");
  await app.getByLabel("Expression").fill("speedKph / foo");
  await button(app, "Save").click();
  await expect(app.getByText('Unknown channel "foo".')).toBeVisible();

  await app.getByLabel("Expression").fill("speedKph ÷ 2");
  await button(app, "Save").click();
  await expect(button(app, "Delete half")).toBeVisible();
  await button(app, "Back").click();
  await dragTo(app, 0.5);
  const speed = await numberOf(valuesIn(app, "Speed"));
  expect(speed).toBeGreaterThan(20);
  expect(await numberOf(valuesIn(app, "half"))).toBeCloseTo(speed / 2, 1);
});

test("up to four laps are chosen, and a saved layout outlasts a restart", async ({ app }) => {
  await importIntoAnalysis(app, LOG);
  await expect(app.getByTestId("lap-chip")).toHaveCount(2);
  await button(app, "Choose laps").click();
  for (const name of [/Lap 3/, /Lap 4/]) await app.getByRole("checkbox", { name }).click();
  await expect(app.getByRole("checkbox", { name: /Lap 5/ })).toBeDisabled();
  await button(app, "Done").click();
  await expect(valuesIn(app, "Speed")).toHaveCount(4);
  await app.getByTestId("lap-chip").nth(1).click();
  await expect(app.getByText("seconds behind lap 2")).toBeVisible();
  await expect(app.getByTestId("lap-chip").last()).toBeInViewport({ ratio: 1 });

  await test.step("zoomed, in landscape", async () => {
    const upright = app.viewportSize();
    await app.setViewportSize({ width: upright.height, height: upright.width });
    await expect(app.getByTestId("graph-Delta")).toBeInViewport({ ratio: 1 });
    await dragTo(app, 0.5);
    await button(app, "Zoom in").dblclick();
    await dragTo(app, 1);
    await expect(app.getByTestId("cursor-position")).toHaveText(/^56\d m/);
    await inspect(app, "analysis-landscape");
    await app.setViewportSize(upright);
  });

  await button(app, "Layout").click();
  await app.getByRole("checkbox", { name: "Engine speed" }).click();
  await app.getByRole("checkbox", { name: "Map" }).click();
  await app.getByLabel("Layout name").fill("Engine only");
  await button(app, "Save layout").click();
  await expect(button(app, "Delete Engine only")).toBeVisible();
  await app.getByRole("checkbox", { name: "Engine speed" }).click();
  await app.getByLabel("Layout name").fill("engine only");
  await button(app, "Save layout").click();
  await expect(app.getByText("Replace Engine only?")).toBeVisible();
  await button(app, "Cancel").click();

  await app.reload();
  await openTab(app, "Analysis");
  await expect(valuesIn(app, "Speed")).toHaveCount(2);
  await expect(valuesIn(app, "Engine speed")).toHaveCount(0);
  await button(app, "Layout").click();
  await app.getByRole("button", { name: /^Engine only/ }).click();
  await expect(valuesIn(app, "Engine speed")).toHaveCount(2);
  await expect(app.getByTestId("track-map")).toHaveCount(0);
});
