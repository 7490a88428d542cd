// The web app's SQLite file, moved between the browser's private storage and this process.
import { createReadStream, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import { openTestLogbook } from "../../support/logbook.js";

const PART_BYTES = 8e6;

/** Runs in the page. expo-sqlite keeps each file behind a header that starts with its name. */
const exchange = async () => {
  const HEADER_BYTES = 4096;
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  for await (const handle of folder.values()) {
    const file = await handle.getFile();
    const header = file.slice(0, HEADER_BYTES);
    if (!(await header.text()).includes("logbook.sqlite\0")) continue;
    if (!window.replacement)
      return new Uint8Array(await file.slice(HEADER_BYTES).arrayBuffer()).toBase64();
    const content = new Blob([await header.arrayBuffer(), ...window.replacement]);
    return content.stream().pipeTo(await handle.createWritable());
  }
  throw new Error("The browser holds no logbook.");
};

/** Closes the app, hands its logbook to `use`, and starts the app on what `use` left there. */
export const withBrowserLogbook = async (page, use) => {
  const { origin } = new URL(page.url());
  const folder = mkdtempSync(join(tmpdir(), "laptimer-logbook-"));
  const file = join(folder, "logbook.sqlite");
  await page.goto(`${origin}/health`);
  writeFileSync(file, await page.evaluate(exchange), "base64");

  const db = await openTestLogbook(file);
  const result = await use(db);
  await sql`pragma journal_mode = delete`.execute(db);
  await db.destroy();

  for await (const part of createReadStream(file, { highWaterMark: PART_BYTES })) {
    await page.evaluate(
      (base64) => (window.replacement ??= []).push(Uint8Array.fromBase64(base64)),
      part.toString("base64"),
    );
  }
  // The app's worker may hold the file a moment longer.
  for (let tries = 50; ; tries--) {
    try {
      await page.evaluate(exchange);
      break;
    } catch (error) {
      if (tries === 0) throw error;
      await page.waitForTimeout(100);
    }
  }
  rmSync(folder, { recursive: true });
  await page.goto(origin);
  return result;
};
