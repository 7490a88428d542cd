import { existsSync } from "node:fs";
import { mkdir, readdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

const FOLDERS = ["tmp", "new", "cur"];

/** Writing under the same name again, as after a kill, leaves one copy. */
export const writeToMaildir = async (maildir, name, source) => {
  for (const folder of FOLDERS)
    await mkdir(join(maildir, folder), { recursive: true, mode: 0o700 });
  const [draft, kept] = FOLDERS.map((folder) => join(maildir, folder, name));
  await writeFile(draft, source, { flush: true });
  await rename(draft, kept);
  return kept;
};

/** Removes each mail that has one of `keys` among the dot-separated parts of its name. */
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
