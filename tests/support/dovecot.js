import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chmodSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir, userInfo } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { ImapFlow } from "imapflow";

const AUTH = { user: "support", pass: "p@ss/word" };
const env = { PATH: `${process.env.PATH}:/usr/sbin` };
const output = (program, ...args) => execFileSync(program, args, { env, encoding: "utf8" }).trim();

const freePort = async () => {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
};

const configuration = (folder, port) => {
  // Dovecot will not serve mail as root. Any other user runs all of its parts as themselves.
  const isRoot = process.getuid() === 0;
  const user = isRoot ? "dovecot" : userInfo().username;
  const group = output("id", "-gn", user);
  const isVersion23 = output("dovecot", "--version").startsWith("2.3");
  const accounts = isVersion23
    ? `mail_location = maildir:${folder}/mail/box
passdb {
  driver = static
  args = password=${AUTH.pass}
}`
    : `dovecot_config_version = 2.4.0
dovecot_storage_version = 2.4.0
mail_driver = maildir
mail_path = ${folder}/mail/box
passdb static {
  password = ${AUTH.pass}
}`;
  return `${accounts}
base_dir = ${folder}/run
state_dir = ${folder}/state
log_path = ${folder}/log
protocols = imap
listen = 127.0.0.1
ssl = no
default_internal_user = ${user}
default_internal_group = ${group}
default_login_user = ${isRoot ? "dovenull" : user}
mail_uid = ${user}
mail_gid = ${group}
first_valid_uid = 1
service anvil {
  chroot =
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
  inet_listener imaps {
    port = 0
  }
}
`;
};

/** Debian's Dovecot with one empty mailbox, on a free loopback port and in a folder of its own. */
export const startDovecot = async () => {
  const folder = mkdtempSync(join(tmpdir(), "dovecot-"));
  mkdirSync(join(folder, "mail"));
  chmodSync(folder, 0o755);
  chmodSync(join(folder, "mail"), 0o777);
  const port = await freePort();
  writeFileSync(join(folder, "dovecot.conf"), configuration(folder, port));
  writeFileSync(join(folder, "log"), "");
  const child = spawn("dovecot", ["-F", "-c", join(folder, "dovecot.conf")], {
    env,
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exited = once(child, "exit");

  const withClient = async (work) => {
    const client = new ImapFlow({
      host: "127.0.0.1",
      port,
      secure: false,
      auth: AUTH,
      logger: false,
    });
    client.on("error", () => {});
    try {
      await client.connect();
      return await work(client);
    } finally {
      client.close();
    }
  };
  const stop = async () => {
    child.kill();
    await exited;
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  };

  const deadline = Date.now() + 30_000;
  while (!(await withClient(() => true).catch(() => false))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      const log = readFileSync(join(folder, "log"), "utf8");
      await stop();
      throw new Error(`Dovecot did not start: ${log}`);
    }
    await sleep(100);
  }

  return {
    url: `imap://${AUTH.user}:${encodeURIComponent(AUTH.pass)}@127.0.0.1:${port}`,
    deliver: (source) => withClient((client) => client.append("INBOX", source)),
    unreadCount: () =>
      withClient(async (client) => (await client.status("INBOX", { unseen: true })).unseen),
    stop,
  };
};
