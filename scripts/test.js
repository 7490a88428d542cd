import { run, runTogether } from "./run.js";

// The phone bundles catch imports that only the web accepts. Hermes ships no compiler for Arm Linux.
const bytecode = process.arch === "x64" ? "" : "--no-bytecode";
const bundlePhones = `expo export --platform ios --platform android --output-dir dist/native ${bytecode}`;

await runTogether("node scripts/installSystemPackages.js", "node scripts/installPackages.js");
await runTogether(
  "node scripts/buildSqlite.js",
  "npm run lint",
  `node scripts/buildWeb.js && ${bundlePhones}`,
);
run("jest --maxWorkers=100%");
run("playwright test");
