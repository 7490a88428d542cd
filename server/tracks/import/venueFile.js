import { isUtf8 } from "node:buffer";
import { readFile, stat } from "node:fs/promises";
import { recogniseVenueList } from "./venueFormats.js";

const MAX_FILE_MB = 100;

const encodingOf = (bytes) => {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return "utf-16le";
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return "utf-16be";
  return isUtf8(bytes) ? "utf-8" : "windows-1252";
};

export const readVenueFile = async (path) => {
  try {
    if ((await stat(path)).size > MAX_FILE_MB * 1e6)
      throw new Error(`it is over ${MAX_FILE_MB} MB`);
    const bytes = await readFile(path);
    const text = new TextDecoder(encodingOf(bytes)).decode(bytes);
    if (!text.trim()) throw new Error("it is empty");
    return recogniseVenueList(JSON.parse(text));
  } catch (error) {
    const cause = error.code === "ENOENT" ? "there is no such file" : error.message;
    throw new Error(`Cannot import ${path}: ${cause.replace(/\s+/g, " ")}`);
  }
};
