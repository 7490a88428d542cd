import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { run } from "./run.js";

const succeeds = (command) => spawnSync(command, { shell: true }).status === 0;

// Debian's name for each program that the tests run, and how to tell that it is there.
const NEEDED = {
  chromium: () => process.env.CHROMIUM_PATH || succeeds("which chromium"),
  ffmpeg: () => succeeds("which ffmpeg"),
  postgresql: () => succeeds("which initdb || ls /usr/lib/postgresql/*/bin/initdb"),
  "dovecot-imapd": () => succeeds("which dovecot") || existsSync("/usr/lib/dovecot/imap"),
  openssl: () => succeeds("which openssl"),
  procps: () => succeeds("which pgrep"),
  "g++": () => succeeds("which c++"),
  make: () => succeeds("which make"),
  python3: () => succeeds("which python3"),
};

const missing = Object.keys(NEEDED)
  .filter((name) => !NEEDED[name]())
  .join(" ");

if (missing && !existsSync("/etc/debian_version")) {
  console.error(`The tests need these programs. Install them and run again: ${missing}`);
  process.exit(1);
}
if (missing) {
  const apt = `${process.getuid() === 0 ? "" : "sudo "}env DEBIAN_FRONTEND=noninteractive apt-get`;
  run(`${apt} update && ${apt} install -y --no-install-recommends ${missing}`);
}
