import { createTransport } from "nodemailer";
import { writeToMaildir } from "./maildir.js";

const NO_OUTSIDE_CONTENT = { disableFileAccess: true, disableUrlAccess: true };

export const smtpTransport = (url) => {
  const smtp = createTransport({
    url,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 120_000,
    ...NO_OUTSIDE_CONTENT,
  });
  return async (message) => {
    await smtp.sendMail(message);
    return "emailed";
  };
};

export const maildirTransport = (maildir, log) => {
  const composer = createTransport({
    streamTransport: true,
    buffer: true,
    newline: "unix",
    ...NO_OUTSIDE_CONTENT,
  });
  return async (message, { reference, id }) => {
    const { message: source } = await composer.sendMail(message);
    const kept = await writeToMaildir(maildir, reference, id, source);
    log.warn(`Ticket ${reference} was not emailed, because SMTP_URL is not set. See ${kept}`);
    return "notEmailed";
  };
};
