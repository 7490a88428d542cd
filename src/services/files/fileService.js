// A `file` is a stored file's name (a ref), or a loose file `{uri}` from the picker or the camera.
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { checkedRef, missingFileError, safeFileName } from "./fileRef.js";

export { pickFile, pickFiles } from "./filePicker.js";

const storeFolder = () => new Directory(Paths.document, "files");

const locate = (file) =>
  file?.uri ? new File(file.uri) : new File(storeFolder(), checkedRef(file));

const present = (found) => {
  if (!found.exists) throw missingFileError();
  return found;
};

const discard = (found) => found.exists && found.delete();

// iOS's picker hands over a copy. Android's hands over the user's own document, which may be a
// stream that cannot seek, so the app copies it on first use and touches only the copy.
const isUsersOriginal = (file) => Boolean(file?.uri) && !file.uri.startsWith("file:");
const copyUris = new WeakMap();
let copyCount = 0;

const copyToCache = async (original) => {
  const copy = new File(Paths.cache, `picked-${++copyCount}`);
  try {
    await present(locate(original)).copy(copy, { overwrite: true });
    return copy.uri;
  } catch (error) {
    copyUris.delete(original);
    discard(copy);
    throw error;
  }
};

const existing = async (file) => {
  if (!isUsersOriginal(file)) return present(locate(file));
  if (!copyUris.has(file)) copyUris.set(file, copyToCache(file));
  return present(new File(await copyUris.get(file)));
};

const withHandle = (found, mode, work) => {
  const handle = found.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
};

/** Keeps a loose file under `ref`. It is no longer readable as a loose file. */
export const storeFile = async (looseFile, ref) => {
  storeFolder().create({ idempotent: true });
  await (await existing(looseFile)).move(locate(ref), { overwrite: true });
  return ref;
};

/** Bytes, or null when there is no such file. */
export const fileSize = async (file) => {
  const found = locate(file);
  return found.exists ? found.size : null;
};

/** Up to `length` bytes from `offset`; fewer at the file's end. */
export const readRange = async (file, offset, length) =>
  withHandle(await existing(file), FileMode.ReadOnly, (handle) => {
    const count = Math.min(length, handle.size - offset);
    if (count <= 0) return new Uint8Array(0);
    handle.offset = offset;
    return handle.readBytes(count);
  });

export const readBytes = async (file) => (await existing(file)).bytes();

/** Adds to the end of a stored file, and creates it if need be. */
export const appendBytes = async (ref, bytes) => {
  const found = locate(ref);
  if (!found.exists) found.create({ intermediates: true });
  // Native modules tell typed arrays by their constructor's name, so a Buffer is made plain.
  withHandle(found, FileMode.Append, (handle) => handle.writeBytes(new Uint8Array(bytes)));
};

/** Does nothing when the file is already gone. Of a picked file, only the app's copy goes. */
export const deleteFile = async (file) => {
  if (!isUsersOriginal(file)) return void discard(locate(file));
  const uri = await copyUris.get(file)?.catch(() => null);
  copyUris.delete(file);
  if (uri) discard(new File(uri));
};

export const listFiles = async () =>
  storeFolder().exists
    ? storeFolder()
        .list()
        .map(({ name }) => name)
    : [];

/** An address for a video player or an image. Good for this run of the app only. */
export const playableUri = async (file) => (await existing(file)).uri;

export const freeBytes = async () => Paths.availableDiskSpace;

/**
 * Offers `content` (text or bytes), or the stored file `ref`, to other apps under `name`.
 * A stored file that `isTemporary` was made only to be shared, and is removed.
 */
export const shareFile = async ({ name, mimeType, content, ref, isTemporary = false }) => {
  // The other app may read the file after the sheet has closed, so it stays until the next share.
  const outbox = new Directory(Paths.cache, "shared");
  if (outbox.exists) outbox.delete();
  outbox.create();
  const copy = new File(outbox, safeFileName(name));
  if (ref) await (await existing(ref))[isTemporary ? "move" : "copy"](copy);
  else copy.write(content);
  await shareAsync(copy.uri, { mimeType, dialogTitle: name });
};
