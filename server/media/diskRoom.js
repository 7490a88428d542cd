// Even a delete writes to the database, so some room on the disk is always kept for it.
import { randomBytes } from "node:crypto";
import { mkdir, rm, statfs, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { storedBytes } from "./mediaFiles.js";

const RESERVE_BYTES = 2 * 1024 * 1024;

const reservePath = ({ dataDir }) => join(dataDir, "reserve");

const freeBytes = async (folder) => {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
};

/** Refuses `bytes` that would leave the database no room. */
export const requireRoom = async ({ mediaDir }, bytes) => {
  await mkdir(mediaDir, { recursive: true, mode: 0o700 });
  if ((await freeBytes(mediaDir)) - bytes >= RESERVE_BYTES) return;
  throw Object.assign(new Error(`The disk of ${mediaDir} is full.`), { code: "ENOSPC" });
};

/** Holds room in a file, against the day that something else fills the disk. */
export const holdReserve = async (settings) => {
  const isHeld = (await storedBytes(reservePath(settings))) === RESERVE_BYTES;
  if (isHeld || (await freeBytes(settings.dataDir)) < 2 * RESERVE_BYTES) return;
  // Zeros would take no room on a disk that compresses.
  await writeFile(reservePath(settings), randomBytes(RESERVE_BYTES));
};

export const releaseReserveIfFull = async (settings) => {
  if ((await freeBytes(settings.dataDir)) > RESERVE_BYTES / 2) return;
  await rm(reservePath(settings), { force: true });
};
