#!/usr/bin/env node
import { program } from "commander";

// Each command loads its own code, so that `replay` does not wait for the server's libraries.
const load =
  (name) =>
  async (...args) =>
    (await import(`./commands/${name}.js`))[name](...args);

const logFormats = async () =>
  process.argv.includes("replay")
    ? (await import("../core/logFormats/formats/index.js")).FORMAT_NAMES
    : "";

program.name("laptimer").description("Predictive lap timer: server and tools");

program
  .command("serve")
  .description("serve the API and the web app (settings come from the environment)")
  .action(load("serve"));

program
  .command("replay")
  .description("run a log through the app's timing code and print its laps")
  .argument("<log>", `a log: ${await logFormats()}`)
  .option("--track <file>", "a Track as JSON (default: the log's own line, or a learned one)")
  .option("--json", "print laps and display frames as JSON lines")
  .action(load("replay"));

program
  .command("simulate")
  .description("serve a simulated Wi-Fi device on loopback")
  .argument("<device>", "the protocol to speak; an unknown name lists them")
  .option("--log <file>", "the recording to replay (default: a generated drive)")
  .option("--port <port>", "the port to listen on (default: any free one)")
  .option("--fault <fault...>", "split, delay, corrupt, stall, powerOff or dropOut")
  .action(load("simulate"));

program
  .command("tracks")
  .description("manage the server's track catalogue")
  .command("import")
  .description("import circuits from a file, or from the track platform")
  .argument("[file]", "a GeoJSON or JSON list of circuits")
  .action(load("importTracks"));

program
  .command("backup")
  .description("copy the server's database and files; the server can keep running")
  .argument("<folder>", "a new or empty folder")
  .action(load("backup"));

program
  .command("restore")
  .description("put a backup in place of a stopped server's data")
  .argument("<folder>", "a folder that `backup` wrote")
  .action(load("restore"));

program
  .command("reset-password")
  .description("print a code with which a user can choose a new password")
  .argument("<user>", "a handle or an email address")
  .action(load("resetPassword"));

program
  .command("mail")
  .description("check the mail settings")
  .command("check")
  .description("send a message to the support address, read it back, and name what is wrong")
  .option("--wait <seconds>", "how long to wait for the message", "60")
  .action(load("checkMail"));

// A reader such as `head` may close the pipe before the output ends.
process.stdout.on("error", () => process.exit());

try {
  await program.parseAsync();
} catch (error) {
  console.error(`laptimer: ${error.message}`);
  process.exitCode = 1;
}
