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

const tlsSection = ({ certFile, keyFile }, isVersion23) =>
  isVersion23
    ? `ssl_cert = <${certFile}\nssl_key = <${keyFile}`
    : `ssl_server_cert_file = ${certFile}\nssl_server_key_file = ${keyFile}`;

// As Microsoft 365 does, it takes XOAUTH2 and no password.
const oauthSection = (folder, tokenInfoUrl, isVersion23) => {
  const settings = `tokeninfo_url = ${tokenInfoUrl}\nusername_attribute = user\n`;
  writeFileSync(join(folder, "oauth2.conf"), settings);
  const passdb = `passdb {\ndriver = oauth2\nargs = ${folder}/oauth2.conf\n}`;
  return `auth_mechanisms = xoauth2\n${isVersion23 ? passdb : `oauth2 {\n${settings}}`}`;
};

const passwordSection = (isVersion23) =>
  isVersion23
    ? `passdb {\ndriver = static\nargs = password=${AUTH.pass}\n}`
    : `passdb static {\npassword = ${AUTH.pass}\n}`;

const configuration = (folder, port, { certificate, oauth }) => {
  // Dovecot will not serve mail as root. Any other user runs all of its parts as themselves.
  const isRoot = process.getuid() === 0;
  const user = isRoot ? "dovecot" : userInfo().username;
  const group = output("id", "-gn", user);
  const isVersion23 = output("dovecot", "--version").startsWith("2.3");
  const storage = isVersion23
    ? `mail_location = maildir:${folder}/mail/box`
    : `dovecot_config_version = 2.4.0
dovecot_storage_version = 2.4.0
mail_driver = maildir
mail_path = ${folder}/mail/box`;
  return `${storage}
${oauth ? oauthSection(folder, oauth.tokenInfoUrl, isVersion23) : passwordSection(isVersion23)}
auth_failure_delay = 0
base_dir = ${folder}/run
state_dir = ${folder}/state
log_path = ${folder}/log
protocols = imap
listen = 127.0.0.1
${certificate ? tlsSection(certificate, isVersion23) : "ssl = no"}
default_internal_user = ${user}
default_internal_group = ${group}
default_login_user = ${isRoot ? "dovenull" : user}
mail_uid = ${user}
mail_gid = ${group}
first_valid_uid = 1
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${certificate ? 0 : port}
  }
  inet_listener imaps {
    port = ${certificate ? port : 0}
  }
}
`;
};

/**
 * Debian's Dovecot with one empty mailbox, on a free loopback port and in a folder of its own. With
 * a `certificate` it speaks TLS, and with an `oauth` server it takes that server's tokens.
 */
export const startDovecot = async ({ certificate, oauth } = {}) => {
  const folder = mkdtempSync(join(tmpdir(), "dovecot-"));
  mkdirSync(join(folder, "mail"));
  chmodSync(folder, 0o755);
  chmodSync(join(folder, "mail"), 0o777);
  const port = await freePort();
  writeFileSync(join(folder, "dovecot.conf"), configuration(folder, port, { certificate, oauth }));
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
      secure: Boolean(certificate),
      tls: { ca: certificate?.cert },
      auth: oauth ? { user: AUTH.user, accessToken: oauth.issue() } : AUTH,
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
    port,
    url: `${certificate ? "imaps" : "imap"}://${AUTH.user}:${encodeURIComponent(AUTH.pass)}@127.0.0.1:${port}`,
    deliver: (source, mailbox = "INBOX") =>
      withClient(async (client) => {
        if (mailbox !== "INBOX") await client.mailboxCreate(mailbox);
        await client.append(mailbox, source);
      }),
    unreadCount: () =>
      withClient(async (client) => (await client.status("INBOX", { unseen: true })).unseen),
    stop,
  };
};
