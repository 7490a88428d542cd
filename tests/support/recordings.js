import { existsSync, readFileSync } from "node:fs";
import { resolve } from "node:path";

/** A path in the reference material, which lies beside the checkout and is not part of it. */
export const sharedPath = (...parts) => resolve("../shared", ...parts);

export const hasSharedData = existsSync(sharedPath("recordings"));

export const recordingPath = (name, file) => sharedPath("recordings", name, file);

export const recordingJson = (name, file) =>
  JSON.parse(readFileSync(recordingPath(name, file), "utf8"));

/** A file of fixes, read with none of the product's code. */
const fixesIn = (path) =>
  readFileSync(path, "utf8")
    .trim()
    .split("\n")
    .slice(1)
    .map((row) => {
      const [tMs, lat, lon, speedKph, heading] = row
        .split(",")
        .map((cell) => (cell.trim() === "" ? null : Number(cell)));
      return { tMs, lat, lon, speedKph, heading, accuracyM: null };
    });

export const recordingFixes = (name) => fixesIn(recordingPath(name, "fixes.csv"));

export const faultFixes = (name) => fixesIn(sharedPath("faults", `${name}.csv`));
