import { createHash } from "node:crypto";
import { constants } from "node:fs";
import { mkdir, open, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { blockChecksum, checksumOfBytes } from "../../core/api/checksum.js";

export const sha256 = (bytes) => createHash("sha256").update(bytes).digest();

export const uploadsFolder = (settings, userId) =>
  join(settings.mediaDir, "uploads", userId ?? "no-account");

/** Both parts of the path are ids that the server made. */
export const uploadPath = (settings, { ownerId, id }) => join(uploadsFolder(settings, ownerId), id);

/** A file's size, and 0 for one that is not there. */
export const storedBytes = async (path) => {
  try {
    return (await stat(path)).size;
  } catch (error) {
    if (error.code === "ENOENT") return 0;
    throw error;
  }
};

export const bytesChecksum = (bytes) => checksumOfBytes(bytes, sha256);

const withFile = async (path, flags, work) => {
  const file = await open(path, flags, 0o600);
  try {
    return await work(file);
  } finally {
    await file.close();
  }
};

/** The bytes are on disk when this resolves, so an offset that was promised survives a crash. */
export const writeDurably = async (path, offset, bytes) => {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await withFile(path, constants.O_WRONLY | constants.O_CREAT, async (file) => {
    for (let done = 0; done < bytes.length;) {
      done += (await file.write(bytes, done, bytes.length - done, offset + done)).bytesWritten;
    }
    await file.datasync();
  });
  if (offset === 0) await withFile(dirname(path), "r", (folder) => folder.sync());
};

export const fileChecksum = (path) =>
  withFile(path, "r", async (file) =>
    blockChecksum({
      sizeBytes: (await file.stat()).size,
      sha256,
      read: async (offset, length) =>
        (await file.read(Buffer.alloc(length), 0, length, offset)).buffer,
    }),
  );
