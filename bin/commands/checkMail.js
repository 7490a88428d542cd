import { randomBytes } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { createMailbox, folderOf } from "../../server/mail/mailbox.js";
import { createMailer } from "../../server/mail/mailer.js";
import { explainMailError } from "../../server/mail/mailErrors.js";
import { providerWarnings } from "../../server/mail/providerWarnings.js";
import { readSettings } from "../../server/settings.js";

const LOOK_EVERY_MS = 500;

const pass = (text) => console.log(`ok       ${text}`);
const warn = (text) => console.log(`warning  ${text}`);
const fail = (text) => {
  console.log(`FAILED   ${text}`);
  process.exitCode = 1;
};

const checkSending = async (settings, subject) => {
  const { smtpUrl, from, supportEmail } = settings;
  if (!smtpUrl) return fail("Sending: SMTP_URL is not set, so tickets are stored and not emailed.");
  const text = "This tests the Lap Timer server's mail settings. You can delete it.";
  try {
    await createMailer(settings).send({ to: supportEmail, subject, text });
  } catch (error) {
    return fail(`Sending to ${supportEmail}: ${explainMailError(error, "SMTP_URL")}`);
  }
  pass(`Sent a message from ${from} to ${supportEmail}.`);
  return true;
};

// Opening the folder again makes the server show what has arrived since.
const holds = async (client, folder, subject) => {
  await client.mailboxOpen(folder, { readOnly: true });
  return (await client.search({ subject })).length > 0;
};

const readBack = async (client, folder, subject, waitSeconds) => {
  const deadline = Date.now() + waitSeconds * 1000;
  do {
    if (await holds(client, folder, subject)) return pass(`Read it back from ${folder}.`);
    await sleep(LOOK_EVERY_MS);
  } while (Date.now() < deadline);

  for (const { path, flags } of await client.list()) {
    if (path !== folder && !flags.has("\\Noselect") && (await holds(client, path, subject)))
      return fail(`Reading: it went to ${path}, not ${folder}. Check the mailbox's filters.`);
  }
  fail(
    `Reading: it did not reach ${folder} in ${waitSeconds} s. IMAP_URL must be the mailbox of SUPPORT_EMAIL.`,
  );
};

export const checkMail = async ({ wait }) => {
  if (!(Number(wait) >= 0)) throw new Error("--wait takes a number of seconds.");
  const settings = readSettings(process.env).mail;
  providerWarnings(settings).forEach(warn);

  const subject = `Lap Timer mail check ${randomBytes(6).toString("hex")}`;
  const isSent = await checkSending(settings, subject);
  if (!settings.imapUrl)
    return warn(
      "IMAP_URL is not set, so nothing was read back and answers will not show in the app.",
    );

  const visit = createMailbox(settings);
  await visit(async (client, url) => {
    pass(`Signed in to the mailbox and opened ${folderOf(url)}.`);
    if (isSent) await readBack(client, folderOf(url), subject, Number(wait));
  }).catch((error) => fail(`Reading: ${explainMailError(error, "IMAP_URL")}`));
};
