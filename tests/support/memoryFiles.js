import { checkedRef, missingFileError } from "../../src/services/files/fileRef.js";

/** The file service, in memory. A loose file is `{name, size, bytes}`. */
export const createMemoryFiles = ({ freeBytes = 64e9 } = {}) => {
  const stored = new Map();
  const bytesOf = (file) => {
    const bytes = file.bytes ?? stored.get(file);
    if (!bytes) throw missingFileError();
    return bytes;
  };
  return {
    storeFile: async (looseFile, ref) => {
      stored.set(checkedRef(ref), looseFile.bytes);
      return ref;
    },
    appendBytes: async (ref, bytes) => {
      stored.set(checkedRef(ref), Buffer.concat([stored.get(ref) ?? Buffer.alloc(0), bytes]));
    },
    fileSize: async (file) => (file.bytes ?? stored.get(file))?.length ?? null,
    readRange: async (file, offset, length) => bytesOf(file).subarray(offset, offset + length),
    readBytes: async (file) => bytesOf(file),
    deleteFile: async (file) => void stored.delete(file),
    listFiles: async () => [...stored.keys()],
    playableUri: async (ref) => ref,
    freeBytes: async () => freeBytes,
  };
};
