import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const DEBIAN_HOME = "/usr/lib/postgresql";

// Debian keeps the server's programs off the PATH.
const program = (name) =>
  existsSync(DEBIAN_HOME)
    ? join(DEBIAN_HOME, String(Math.max(...readdirSync(DEBIAN_HOME).map(Number))), "bin", name)
    : name;

// PostgreSQL refuses to run as root.
const unprivileged = () => {
  if (process.getuid() !== 0) return {};
  const id = (flag) => Number(execFileSync("id", [flag, "nobody"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
};

/** A throw-away PostgreSQL that listens only on a socket in its own folder. */
export const startPostgres = async () => {
  const dir = mkdtempSync(join(tmpdir(), "laptimer-pg-"));
  const owner = unprivileged();
  if (owner.uid) chownSync(dir, owner.uid, owner.gid);
  const options = { ...owner, cwd: dir, env: { PATH: process.env.PATH, LC_ALL: "C" } };
  const data = join(dir, "data");
  execFileSync(
    program("initdb"),
    ["-D", data, "-U", "laptimer", "-A", "trust", "-E", "UTF8", "--no-sync"],
    options,
  );

  let child;
  const start = async () => {
    child = spawn(program("postgres"), ["-D", data, "-k", dir, "-h", "", "-F"], options);
    await new Promise((resolve, reject) => {
      let output = "";
      child.stderr.on("data", (text) => {
        output += text;
        if (output.includes("ready to accept connections")) resolve();
      });
      child.on("close", () => reject(new Error(`PostgreSQL did not start: ${output}`)));
    });
  };
  // An immediate shutdown, which cuts every connection as a crash would.
  const kill = async () => {
    child.kill("SIGQUIT");
    await once(child, "exit");
  };
  await start();

  return {
    url: `postgres://laptimer@localhost/postgres?host=${encodeURIComponent(dir)}`,
    restart: () => kill().then(start),
    stop: async () => {
      await kill();
      rmSync(dir, { recursive: true, force: true });
    },
  };
};
