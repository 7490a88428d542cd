import { randomUUID } from "node:crypto";
import { createSignIn, smtpOptions } from "./connections.js";
import { writeToMaildir } from "./maildir.js";

const NO_OUTSIDE_CONTENT = { disableFileAccess: true, disableUrlAccess: true };
const INTO_A_BUFFER = { streamTransport: true, buffer: true, newline: "unix" };
const WRITTEN_BY_A_MACHINE = {
  "Auto-Submitted": "auto-generated",
  "X-Auto-Response-Suppress": "OOF, AutoReply",
};

/** The one way out for mail. `settings` is the `mail` part of the server's. */
export const createMailer = ({ smtpUrl, oauth, from, maildir }, log) => {
  const signedIn = smtpUrl && createSignIn(smtpUrl, oauth);

  const handOver = async (options, { fromName = "Lap Timer", headers, ...message }) => {
    // Loaded on first use, so that it adds nothing to the server's start.
    const { createTransport } = await import("nodemailer");
    const transport = createTransport({ ...options, ...NO_OUTSIDE_CONTENT });
    return transport
      .sendMail({
        ...message,
        from: { name: fromName, address: from },
        headers: { ...WRITTEN_BY_A_MACHINE, ...headers },
      })
      .finally(() => transport.close());
  };

  /**
   * Makes one try at a nodemailer message, such as `{to, subject, text}`, and throws if the mail
   * server does not take it. Gives "emailed", or "notEmailed" when no mail server is set up and the
   * message was kept in the Maildir as `fileName`.
   */
  const send = async (message, fileName = randomUUID()) => {
    if (signedIn) {
      await signedIn((url, credentials) => handOver(smtpOptions(url, credentials), message));
      return "emailed";
    }
    const { message: source } = await handOver(INTO_A_BUFFER, message);
    const kept = await writeToMaildir(maildir, fileName, source);
    log.warn(`A message was not emailed, because SMTP_URL is not set. See ${kept}`);
    return "notEmailed";
  };

  return { isSetUp: Boolean(smtpUrl), send };
};
