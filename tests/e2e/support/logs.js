export const openTab = (page, name) => page.getByRole("tab", { name }).click();

/** Presses a button that opens the file picker, and picks `file`: a path, or `{name, buffer}`. */
export const pickWith = async (button, file) => {
  const chooser = button.page().waitForEvent("filechooser");
  await button.click();
  await (await chooser).setFiles(file.buffer ? { mimeType: "text/plain", ...file } : file);
};

/** Imports a log from the empty Analysis tab, which then shows its two best laps. */
export const importIntoAnalysis = async (page, file) => {
  await openTab(page, "Analysis");
  await pickWith(page.getByRole("button", { name: "Import a log" }), file);
};

/** From any tab, adds a clip to the newest session, and opens that session in Analysis. */
export const analyseWithClip = async (page, clipPath) => {
  await openTab(page, "Home");
  await page.getByRole("button", { name: /Imported/ }).click();
  await page.getByRole("button", { name: "Video", exact: true }).click();
  await pickWith(page.getByRole("button", { name: "Add a video file" }), clipPath);
  await page.getByText("Clips", { exact: true }).waitFor();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Analyse", exact: true }).click();
};
