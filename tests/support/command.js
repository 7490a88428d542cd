import { execFile } from "node:child_process";

/** Runs `laptimer` with only `settings` in its environment. Gives `{failed, output}`. */
export const laptimer = (settings, ...args) =>
  new Promise((resolve) => {
    const env = { PATH: process.env.PATH, ...settings };
    execFile(process.execPath, ["bin/laptimer.js", ...args], { env }, (error, stdout, stderr) =>
      resolve({ failed: Boolean(error), output: stdout + stderr }),
    );
  });
