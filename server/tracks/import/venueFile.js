import { existsSync } from "node:fs";
import { readFile, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { isLapVizList, lapVizList } from "./lapViz.js";
import { recogniseVenueList } from "./venueFormats.js";

const MAX_FILE_MB = 100;

/** What `read` makes of the JSON at `path`. An error names the file. */
const fromJsonFile = async (path, read) => {
  try {
    if ((await stat(path)).size > MAX_FILE_MB * 1e6)
      throw new Error(`it is over ${MAX_FILE_MB} MB`);
    const text = new TextDecoder("utf-8", { fatal: true }).decode(await readFile(path));
    if (!text.trim()) throw new Error("it is empty");
    return read(JSON.parse(text));
  } catch (error) {
    const cause = error.code === "ENOENT" ? "there is no such file" : error.message;
    throw new Error(`Cannot import ${path}: ${cause.replace(/\s+/g, " ")}`);
  }
};

/** The venue list in a file. LapViz's circuits take their outlines from the file beside them. */
export const readVenueFile = (path) =>
  fromJsonFile(path, (json) => {
    if (!isLapVizList(json)) return recogniseVenueList(json);
    const beside = join(dirname(path), "outlines.json");
    if (!existsSync(beside)) return lapVizList(json, []);
    return fromJsonFile(beside, (file) => lapVizList(json, file?.outlines));
  });
