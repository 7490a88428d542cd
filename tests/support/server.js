import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const launch = (env) =>
  new Promise((resolve, reject) => {
    const child = spawn(process.execPath, ["bin/laptimer.js", "serve"], { env });
    const running = { child, output: "" };
    const collect = (text) => {
      running.output += text;
      running.url ??= running.output.match(/serving (\S+)\n/)?.[1];
      if (running.url) resolve(running);
    };
    child.stdout.on("data", collect);
    child.stderr.on("data", collect);
    child.on("close", () => reject(new Error(`The server did not start: ${running.output}`)));
  });

/** The real `laptimer serve` on a free loopback port, with a data folder of its own. */
export const startServer = async (settings = {}) => {
  const dataDir = settings.DATA_DIR ?? mkdtempSync(join(tmpdir(), "laptimer-"));
  const env = { PATH: process.env.PATH, PORT: "0", DATA_DIR: dataDir, ...settings };
  let running = await launch(env);
  const { url } = running;

  const kill = async (signal = "SIGKILL") => {
    const { child } = running;
    if (child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    await once(child, "exit");
  };

  return {
    url,
    dataDir,
    output: () => running.output,
    pid: () => running.child.pid,
    kill,
    /** Kills it if it still runs, then starts it on the same port and data. */
    restart: async (changedSettings) => {
      await kill();
      running = await launch({ ...env, PORT: new URL(url).port, ...changedSettings });
    },
    stop: async () => {
      await kill();
      if (!settings.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    },
  };
};
