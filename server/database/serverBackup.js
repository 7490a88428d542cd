// The operator's backup: a folder with a snapshot of the database and the rest of DATA_DIR.
import { constants, existsSync } from "node:fs";
import { chmod, copyFile, mkdir, mkdtemp, open, readdir, rename, rm, stat } from "node:fs/promises";
import { join, sep } from "node:path";
import { snapshotsOf } from "./snapshots.js";

// Databases, journals, spare room and what a restore leaves. A journal beside another copy of its
// database corrupts that copy.
const NOT_COPIED = /^(laptimer\.(sqlite|pgdump)|reserve$|replaced-|restoring$|lost\+found$)/;
const NOT_REPLACED = /^(replaced-|restoring$|lost\+found$)/;

const makePrivateFolder = (path) => mkdir(path, { recursive: true, mode: 0o700 });

const flush = async (path) => {
  const file = await open(path);
  await file.sync().finally(() => file.close());
};

/** Each call of the result copies what is new or changed since the last. */
const createCopier = (fromRoot, toRoot) => {
  const versions = new Map();
  const copy = async (path) => {
    const [from, to] = [join(fromRoot, path), join(toRoot, path)];
    try {
      const entry = await stat(from);
      const version = `${entry.size} ${entry.mtimeMs}`;
      if (entry.isDirectory()) {
        await makePrivateFolder(to);
        for (const name of await readdir(from)) await copy(join(path, name));
      } else if (versions.get(path) !== version) {
        await copyFile(from, to, constants.COPYFILE_FICLONE);
        await flush(to);
        versions.set(path, version);
      }
    } catch (error) {
      // The running server may delete a file at any moment.
      if (existsSync(from)) throw error;
    }
  };
  return async () => {
    for (const name of await readdir(fromRoot)) if (!NOT_COPIED.test(name)) await copy(name);
  };
};

const checkApart = (folder, dataDir) => {
  if ((folder + sep).startsWith(dataDir + sep)) throw new Error("Keep the backup outside DATA_DIR");
};

export const backUpServer = async (settings, folder) => {
  checkApart(folder, settings.dataDir);
  if (!existsSync(settings.dataDir)) throw new Error(`DATA_DIR ${settings.dataDir} does not exist`);
  await makePrivateFolder(folder);
  if ((await readdir(folder)).length > 0)
    throw new Error(`${folder} is not empty. Name a new folder`);
  // The operator may have made the folder, and the snapshot holds password hashes and secrets.
  await chmod(folder, 0o700);

  const snapshots = snapshotsOf(settings);
  const snapshot = join(folder, snapshots.fileName);
  const copyFiles = createCopier(settings.dataDir, folder);
  // Before, for files that are deleted after the snapshot; after, for those added before it.
  await copyFiles();
  await snapshots.take(`${snapshot}.partial`);
  await copyFiles();
  // The snapshot gets its name last, so a backup that was cut short cannot be restored.
  await flush(`${snapshot}.partial`);
  await rename(`${snapshot}.partial`, snapshot);
  await flush(folder);
};

/** Gives the folder that now holds what DATA_DIR held, or null if that was empty. */
export const restoreServer = async (settings, folder) => {
  const { dataDir } = settings;
  const snapshots = snapshotsOf(settings);
  const snapshot = join(folder, snapshots.fileName);
  checkApart(folder, dataDir);
  if (!existsSync(snapshot)) {
    throw new Error(
      `${folder} has no ${snapshots.fileName}: it is not a whole backup of this kind of database`,
    );
  }
  await snapshots.checkTarget();

  const staged = join(dataDir, "restoring");
  await rm(staged, { recursive: true, force: true });
  await makePrivateFolder(staged);
  try {
    await createCopier(folder, staged)();
    await snapshots.restore(snapshot, staged);
    const old = (await readdir(dataDir)).filter((name) => !NOT_REPLACED.test(name));
    const aside = old.length > 0 ? await mkdtemp(join(dataDir, "replaced-")) : null;
    for (const name of old) await rename(join(dataDir, name), join(aside, name));
    for (const name of await readdir(staged)) await rename(join(staged, name), join(dataDir, name));
    return aside;
  } finally {
    await rm(staged, { recursive: true });
  }
};
