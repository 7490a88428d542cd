import { hasSharedData } from "./recordings.js";

/** Jest's `test`, skipped by name in a checkout with no reference material beside it. */
export const sharedDataTest = hasSharedData
  ? test
  : (name, body) => {
      process.stderr.write(`Skipped, ../shared is missing: ${name}\n`);
      test.skip(name, body);
    };
