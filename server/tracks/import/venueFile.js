import { readFile, stat } from "node:fs/promises";
import { recogniseVenueList } from "./venueFormats.js";

const MAX_FILE_MB = 100;

export const readVenueFile = async (path) => {
  try {
    if ((await stat(path)).size > MAX_FILE_MB * 1e6)
      throw new Error(`it is over ${MAX_FILE_MB} MB`);
    const text = new TextDecoder("utf-8", { fatal: true }).decode(await readFile(path));
    if (!text.trim()) throw new Error("it is empty");
    return recogniseVenueList(JSON.parse(text));
  } catch (error) {
    const cause = error.code === "ENOENT" ? "there is no such file" : error.message;
    throw new Error(`Cannot import ${path}: ${cause.replace(/\s+/g, " ")}`);
  }
};
