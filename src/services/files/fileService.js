// A `file` is a stored file's name (a ref), or a loose file `{uri}` from the picker or the camera.
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { checkedRef, missingFileError, safeFileName } from "./fileRef.js";

export { pickFile } from "./filePicker.js";

const storeFolder = () => new Directory(Paths.document, "files");

const locate = (file) =>
  file?.uri ? new File(file.uri) : new File(storeFolder(), checkedRef(file));

const existing = (file) => {
  const found = locate(file);
  if (!found.exists) throw missingFileError();
  return found;
};

const withHandle = (found, mode, work) => {
  const handle = found.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
};

/** Keeps a loose file under `ref`. The picker and the camera leave theirs in the cache, so it moves. */
export const storeFile = async (looseFile, ref) => {
  storeFolder().create({ idempotent: true });
  await existing(looseFile).move(locate(ref), { overwrite: true });
  return ref;
};

/** Bytes, or null when there is no such file. */
export const fileSize = async (file) => {
  const found = locate(file);
  return found.exists ? found.size : null;
};

/** Up to `length` bytes from `offset`; fewer at the file's end. */
export const readRange = async (file, offset, length) =>
  withHandle(existing(file), FileMode.ReadOnly, (handle) => {
    const count = Math.min(length, handle.size - offset);
    if (count <= 0) return new Uint8Array(0);
    handle.offset = offset;
    return handle.readBytes(count);
  });

export const readBytes = async (file) => existing(file).bytes();

/** Adds to the end of a stored file, and creates it if need be. */
export const appendBytes = async (ref, bytes) => {
  const found = locate(ref);
  if (!found.exists) found.create({ intermediates: true });
  // Native modules tell typed arrays by their constructor's name, so a Buffer is made plain.
  withHandle(found, FileMode.Append, (handle) => handle.writeBytes(new Uint8Array(bytes)));
};

/** Does nothing when the file is already gone. */
export const deleteFile = async (file) => {
  const found = locate(file);
  if (found.exists) found.delete();
};

export const listFiles = async () =>
  storeFolder().exists
    ? storeFolder()
        .list()
        .map(({ name }) => name)
    : [];

/** An address for a video player or an image. Good for this run of the app only. */
export const playableUri = async (file) => existing(file).uri;

export const freeBytes = async () => Paths.availableDiskSpace;

/** Offers `content` (text or bytes), or the stored file `ref`, to other apps under `name`. */
export const shareFile = async ({ name, mimeType, content, ref }) => {
  // The other app may read the file after the sheet has closed, so it stays until the next share.
  const outbox = new Directory(Paths.cache, "shared");
  if (outbox.exists) outbox.delete();
  outbox.create();
  const copy = new File(outbox, safeFileName(name));
  if (ref) await existing(ref).copy(copy);
  else copy.write(content);
  await shareAsync(copy.uri, { mimeType, dialogTitle: name });
};
