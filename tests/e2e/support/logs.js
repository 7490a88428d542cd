import { expect } from "@playwright/test";
import { button, openTab, pickWith } from "./controls.js";

/** Imports one log. From Home, it ends on the session's summary. */
export const importFile = async (page, file) => {
  await pickWith(button(page, /Import a log/), file);
  await button(page, "Import 1 file").click();
  // The Import screen stays only if it has something to say about the file.
  const outcome = button(page, /Imported( \d+ lap|, but)|already in your sessions/);
  await expect(async () => {
    if (await outcome.isVisible()) await outcome.click({ timeout: 1000 });
    expect(await page.getByText("Import", { exact: true }).isVisible()).toBe(false);
  }).toPass({ intervals: [100] });
};

/** Imports a log from the empty Analysis tab, which then shows its two best laps. */
export const importIntoAnalysis = async (page, file) => {
  await openTab(page, "Analysis");
  await importFile(page, file);
};

/** From Session summary, adds a clip and ends on the Video screen. */
export const addClip = async (page, clipPath) => {
  await button(page, "Video").click();
  await pickWith(button(page, "Add a video file"), clipPath);
  await page.getByText("Clips", { exact: true }).waitFor();
};

/** From any tab, adds a clip to the imported session, and opens that session in Analysis. */
export const analyseWithClip = async (page, clipPath) => {
  await openTab(page, "Home");
  await button(page, /Imported/).click();
  await addClip(page, clipPath);
  await button(page, "Back").click();
  await button(page, "Analyse").click();
};

/** The names of the clips, exports and other files that the app holds. */
export const storedFiles = (page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle("files", { create: true })).keys());
  });
