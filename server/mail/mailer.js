import { randomUUID } from "node:crypto";
import { smtpOptions } from "./connections.js";
import { writeToMaildir } from "./maildir.js";

const NO_OUTSIDE_CONTENT = { disableFileAccess: true, disableUrlAccess: true };
const INTO_A_BUFFER = { streamTransport: true, buffer: true, newline: "unix" };
const WRITTEN_BY_A_MACHINE = {
  "Auto-Submitted": "auto-generated",
  "X-Auto-Response-Suppress": "OOF, AutoReply",
};

/** The one way out for mail. `settings` is the `mail` part of the server's. */
export const createMailer = (settings, log) => {
  const isSetUp = Boolean(settings.smtpUrl);

  /**
   * Makes one try at a nodemailer message, such as `{to, subject, text}`, and throws if the mail
   * server does not take it. Gives "emailed", or "notEmailed" when no mail server is set up and the
   * message was kept in the Maildir as `fileName`.
   */
  const send = async ({ fromName = "Lap Timer", headers, ...message }, fileName = randomUUID()) => {
    // Loaded on first use, so that it adds nothing to the server's start.
    const { createTransport } = await import("nodemailer");
    const options = isSetUp ? await smtpOptions(settings) : INTO_A_BUFFER;
    const sent = await createTransport({ ...options, ...NO_OUTSIDE_CONTENT }).sendMail({
      ...message,
      from: { name: fromName, address: settings.from },
      headers: { ...WRITTEN_BY_A_MACHINE, ...headers },
    });
    if (isSetUp) return "emailed";
    const kept = await writeToMaildir(settings.maildir, fileName, sent.message);
    log.warn(`A message was not emailed, because SMTP_URL is not set. See ${kept}`);
    return "notEmailed";
  };

  return { isSetUp, send };
};
