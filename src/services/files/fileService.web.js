// In the browser a stored file is a folder of numbered parts in the origin's private file system.
// Appending to one file there would copy all of it each time, so every append is a new part.
import { checkedRef, missingFileError, safeFileName } from "./fileRef.js";

export { pickFile, pickFiles } from "./filePicker.js";

const DOWNLOAD_START_MS = 60_000;

/** ref -> promise of `{parts, blob, uri}`. A Blob here points at the disk and holds no bytes. */
const opened = new Map();

const storeFolder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle("files", { create: true });

const unlessMissing = (error) => {
  if (error.name !== "NotFoundError") throw error;
  return null;
};

const readParts = async (ref) => {
  const folder = await (await storeFolder()).getDirectoryHandle(ref).catch(unlessMissing);
  const parts = [];
  for await (const [name, handle] of folder?.entries() ?? []) {
    // The browser's own swap file for an unfinished write has a suffix.
    if (/^\d+$/.test(name)) parts[Number(name)] = await handle.getFile();
  }
  return { parts };
};

const open = (ref) => {
  if (!opened.has(checkedRef(ref))) opened.set(ref, readParts(ref));
  return opened.get(ref);
};

const findBlob = async (file) => {
  if (file?.blob) return file.blob;
  const entry = await open(file);
  return entry.parts.length ? (entry.blob ??= new Blob(entry.parts)) : null;
};

const existing = async (file) => {
  const blob = await findBlob(file);
  if (!blob) throw missingFileError();
  return blob;
};

const forgetContent = (entry) => {
  if (entry.uri) URL.revokeObjectURL(entry.uri);
  entry.blob = entry.uri = undefined;
};

/** Takes a Blob as well as bytes. Wait for one append before starting the next. */
export const appendBytes = async (ref, bytes) => {
  const entry = await open(ref);
  const folder = await (await storeFolder()).getDirectoryHandle(ref, { create: true });
  const handle = await folder.getFileHandle(String(entry.parts.length), { create: true });
  const writable = await handle.createWritable();
  await writable.write(bytes);
  await writable.close();
  entry.parts.push(await handle.getFile());
  forgetContent(entry);
};

export const deleteFile = async (file) => {
  if (file?.blob) return URL.revokeObjectURL(file.uri);
  forgetContent(await open(file));
  await (await storeFolder()).removeEntry(file, { recursive: true }).catch(unlessMissing);
  opened.delete(file);
};

export const storeFile = async (looseFile, ref) => {
  await deleteFile(ref);
  await appendBytes(ref, looseFile.blob);
  return ref;
};

export const fileSize = async (file) => (await findBlob(file))?.size ?? null;

export const readRange = async (file, offset, length) =>
  new Uint8Array(await (await existing(file)).slice(offset, offset + length).arrayBuffer());

export const readBytes = async (file) => new Uint8Array(await (await existing(file)).arrayBuffer());

export const listFiles = async () => {
  const names = [];
  for await (const name of (await storeFolder()).keys()) names.push(name);
  return names;
};

export const playableUri = async (file) => {
  if (file?.blob) return file.uri;
  const blob = await existing(file);
  return ((await open(file)).uri ??= URL.createObjectURL(blob));
};

export const freeBytes = async () => {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
};

/** A download, which is the browser's share sheet. */
export const shareFile = async ({ name, mimeType, content, ref, isTemporary = false }) => {
  const blob = new Blob([ref ? await existing(ref) : content], { type: mimeType });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => {
    URL.revokeObjectURL(link.href);
    if (isTemporary) deleteFile(ref);
  }, DOWNLOAD_START_MS);
};
