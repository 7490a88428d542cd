import { execFile } from "node:child_process";

/** A venue as the platform lists it: a 2.3 km rectangle, driven anticlockwise. */
export const platformEntry = (id, fields) => ({
  id,
  name: `Venue ${id}`,
  configuration: "Full",
  country_code: "gb",
  length: 1.4,
  start_finish: [55.00005, -3.998],
  sector_points: [
    [55.002, -3.99],
    [55.004, -3.995],
  ],
  track_map_array: [
    [55, -4],
    [55, -3.99],
    [55.004, -3.99],
    [55.004, -4],
    [55.0001, -4],
  ],
  ...fields,
});

/** Runs `laptimer tracks import` with `settings` as its whole environment. */
export const runImport = (settings, ...file) =>
  new Promise((resolve) => {
    const command = ["bin/laptimer.js", "tracks", "import", ...file];
    execFile(process.execPath, command, { env: settings }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
