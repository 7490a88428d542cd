// Builds core/tracks/catalogue/ from the open data sets: node scripts/buildCatalogue.js FOLDER
import { createHash } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { DATA_SETS } from "../core/tracks/dataSets.js";
import { packTrack } from "../core/tracks/trackRows.js";
import { buildTracks } from "./catalogue/buildTracks.js";

const write = (name, text) =>
  writeFile(new URL(`../core/tracks/catalogue/${name}`, import.meta.url), text);

const { tracks, skipped } = await buildTracks(process.argv[2] ?? join("..", "shared", "tracks"));
for (const { file, number, reason } of skipped)
  console.error(`${file}, entry ${number}: ${reason}`);

// Whatever is derived from OpenStreetMap stays under its licence, in a file of its own.
const [circuits, outlines] = [[], []];
for (const track of tracks.map(packTrack)) {
  const { outlineSteps, lengthM, ...rest } = track;
  const isApart = track.credits?.outline === "openStreetMap";
  circuits.push(JSON.stringify(isApart ? rest : track));
  if (isApart) outlines.push(`"${track.id}":${JSON.stringify({ lengthM, outlineSteps })}`);
}

const { openStreetMap, ...others } = DATA_SETS;
const header = (sources) => `{"modifiedFrom":${JSON.stringify(sources)},\n`;
const circuitsText = `${header(Object.values(others))}"tracks":[\n${circuits.join(",\n")}\n]}\n`;
const outlinesText = `${header([openStreetMap])}"outlines":{\n${outlines.join(",\n")}\n}}\n`;
const hash = createHash("sha256").update(circuitsText).update(outlinesText).digest("hex");
await write("circuits.json", circuitsText);
await write("outlines.json", outlinesText);
await write("edition.js", `export const CATALOGUE_EDITION = "${hash.slice(0, 12)}";\n`);

const count = (test) => tracks.filter(test).length;
console.table({
  layouts: tracks.length,
  "with a real start line": count(({ startLine, isLineLearned }) => startLine && !isLineLearned),
  "with an unofficial one": count(({ isLineLearned }) => isLineLearned),
  "with sector lines": count(({ sectorLines }) => sectorLines.length > 0),
  "with an outline": count(({ outline }) => outline),
});
