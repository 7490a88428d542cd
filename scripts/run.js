import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

const FROM_ROOT = {
  cwd: ROOT,
  shell: true,
  stdio: "inherit",
  env: {
    ...process.env,
    PATH: [join(ROOT, "node_modules", ".bin"), process.env.PATH].join(delimiter),
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
  },
};

const endIfFailed = (command, status) => {
  if (status === 0) return;
  console.error(`Failed: ${command}`);
  process.exit(status ?? 1);
};

/** Runs a command from the project's root, and ends this process if it fails. */
export const run = (command) => endIfFailed(command, spawnSync(command, FROM_ROOT).status);

/** As `run`, for several commands at the same time. */
export const runTogether = async (...commands) => {
  const ends = await Promise.all(
    commands.map((command) => once(spawn(command, FROM_ROOT), "exit")),
  );
  ends.forEach(([status], index) => endIfFailed(commands[index], status));
};
