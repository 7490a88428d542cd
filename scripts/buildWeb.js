import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { ROOT, run } from "./run.js";
import { whenChanged } from "./whenChanged.js";

const inputs = ["src", "core", "index.js", "app.json", "package.json", "metro.config.js"];

whenChanged({ inputs, stamp: "dist/web/.built" }, () => {
  run("expo export --platform web --output-dir dist/web");
  // The server sends these copies, which cut a first visit to a third.
  const built = readdirSync(join(ROOT, "dist/web"), { recursive: true });
  for (const name of built.filter((each) => /\.(js|ttf|wasm)$/.test(each))) {
    const path = join(ROOT, "dist/web", name);
    writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
  }
});
