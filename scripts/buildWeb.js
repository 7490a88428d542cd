import { run } from "./run.js";
import { whenChanged } from "./whenChanged.js";

const inputs = ["src", "index.js", "app.json", "package.json", "metro.config.js"];

whenChanged({ inputs, stamp: "dist/web/.built" }, () =>
  run("expo export --platform web --output-dir dist/web"),
);
