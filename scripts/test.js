import { run } from "./run.js";

run("node scripts/installSystemPackages.js");
run("node scripts/installPackages.js");
run("npm run lint");
run("node scripts/buildWeb.js");
// The phone bundles catch imports that only the web accepts. Hermes ships no compiler for Arm Linux.
const bytecode = process.arch === "x64" ? "" : "--no-bytecode";
run(`expo export --platform ios --platform android --output-dir dist/native ${bytecode}`);
run("jest --maxWorkers=100%");
run("playwright test");
