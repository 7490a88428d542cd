// Screens below the top one stay in the page, so only what is visible counts.
export const button = (page, name) =>
  page.getByRole("button", { name, exact: true }).filter({ visible: true });

export const text = (page, words) => page.getByText(words).filter({ visible: true });

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

/** Presses a button that opens the file picker, and picks `file`: a path, or `{name, buffer}`. */
export const pickWith = async (opener, file) => {
  const chooser = opener.page().waitForEvent("filechooser");
  await opener.click();
  await (await chooser).setFiles(file.buffer ? { mimeType: "text/plain", ...file } : file);
};
