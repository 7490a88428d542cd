// The web app's SQLite file, moved between the browser's private storage and this process.
import { createReadStream, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect } from "@playwright/test";
import { sql } from "kysely";
import { openTestLogbook } from "../../support/logbook.js";

const LOGBOOK = "logbook.sqlite";
const PART_BYTES = 8e6;

/** Runs in the page. expo-sqlite keeps each file behind a header that starts with its path. */
const findStoredFiles = async () => {
  const HEADER_BYTES = 4096;
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  window.stored = {};
  for await (const handle of folder.values()) {
    // This throws for as long as the app's worker holds the file, and so may write to it.
    await (await handle.createWritable()).abort();
    const file = await handle.getFile();
    const header = await file.slice(0, HEADER_BYTES).arrayBuffer();
    const name = new TextDecoder().decode(header).split("\0")[0].split("/").at(-1);
    if (name) window.stored[name] = { handle, body: file.slice(HEADER_BYTES), newParts: [header] };
  }
};

/** Brings the journal too, which undoes a write that closing the app cut short. */
const copyFromBrowser = async (page, folder) => {
  await expect(() => page.evaluate(findStoredFiles)).toPass({ intervals: [100], timeout: 15_000 });
  for (const name of await page.evaluate(() => Object.keys(window.stored))) {
    const base64 = await page.evaluate(
      async (each) => (await window.stored[each].body.bytes()).toBase64(),
      name,
    );
    writeFileSync(join(folder, name), base64, "base64");
  }
};

const copyToBrowser = async (page, file) => {
  for await (const part of createReadStream(file, { highWaterMark: PART_BYTES })) {
    await page.evaluate(
      ([name, base64]) => window.stored[name].newParts.push(Uint8Array.fromBase64(base64)),
      [LOGBOOK, part.toString("base64")],
    );
  }
  await page.evaluate(async () => {
    for (const { handle, newParts } of Object.values(window.stored)) {
      await new Blob(newParts).stream().pipeTo(await handle.createWritable());
    }
  });
};

/** Closes the app, hands its logbook to `use`, and starts the app on what `use` left there. */
export const withBrowserLogbook = async (page, use) => {
  const { origin } = new URL(page.url());
  const folder = mkdtempSync(join(tmpdir(), "laptimer-logbook-"));
  const file = join(folder, LOGBOOK);
  await page.goto(`${origin}/health`);
  await copyFromBrowser(page, folder);

  const db = await openTestLogbook(file);
  const result = await use(db);
  await sql`pragma journal_mode = delete`.execute(db);
  await db.destroy();

  await copyToBrowser(page, file);
  rmSync(folder, { recursive: true });
  await page.goto(origin);
  return result;
};
