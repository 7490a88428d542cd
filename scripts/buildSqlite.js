import { run } from "./run.js";
import { whenChanged } from "./whenChanged.js";

// Where no prebuilt binary can be fetched, this compiles for minutes on one core.
whenChanged({ inputs: ["package-lock.json"], stamp: "node_modules/.sqlite-built" }, () =>
  run("npm rebuild better-sqlite3"),
);
