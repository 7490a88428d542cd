import { existsSync } from "node:fs";
import { mkdir, readdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

const FOLDERS = ["tmp", "new", "cur"];

/** The name comes from the mail, so writing it again after a kill leaves one copy. */
export const writeToMaildir = async (maildir, reference, mailId, source) => {
  for (const folder of FOLDERS)
    await mkdir(join(maildir, folder), { recursive: true, mode: 0o700 });
  const [draft, kept] = FOLDERS.map((folder) => join(maildir, folder, `${reference}.${mailId}`));
  await writeFile(draft, source, { flush: true });
  await rename(draft, kept);
  return kept;
};

/** Removes the mail of the tickets, and the single mails, that `keys` names by reference or id. */
export const removeFromMaildir = async (maildir, keys) => {
  const doomed = new Set(keys);
  for (const folder of FOLDERS.map((name) => join(maildir, name)).filter(existsSync)) {
    for (const name of await readdir(folder)) {
      // A mail client adds flags after a colon.
      if (name.split(/[.:]/).some((key) => doomed.has(key)))
        await rm(join(folder, name), { force: true });
    }
  }
};
