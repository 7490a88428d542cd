import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export const smtpError = (responseCode, message) =>
  Object.assign(new Error(message), { responseCode });

/**
 * A real SMTP server on loopback. `mails` holds what it received, parsed. Set `refuse(address)` or
 * `refuseContent(mail)` to give an error, and `onMail(mail)` to act before the sender hears
 * "accepted". `options` are smtp-server's.
 */
export const startSmtp = async (options) => {
  let server;
  let port = 0;
  const smtp = { mails: [], refuse: () => null, refuseContent: () => null, onMail: () => {} };

  const receive = async (stream, { envelope }) => {
    const source = Buffer.concat(await stream.toArray());
    const recipients = envelope.rcptTo.map(({ address }) => address);
    const mail = { ...(await simpleParser(source)), source, recipients };
    const refusal = smtp.refuseContent(mail);
    if (refusal) throw refusal;
    smtp.mails.push(mail);
    await smtp.onMail(mail);
  };

  smtp.start = async () => {
    server = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _, done) => done(smtp.refuse(address)),
      onData: (stream, session, done) => receive(stream, session).then(() => done(), done),
      ...options,
    });
    // Tests kill senders in mid-delivery.
    server.on("error", () => {});
    await once(server.listen(port, "127.0.0.1"), "listening");
    port = server.server.address().port;
    smtp.port = port;
    smtp.url = `smtp://127.0.0.1:${port}`;
  };
  smtp.stop = () => new Promise((resolve) => server.close(resolve));
  smtp.mailsTo = (address) => smtp.mails.filter((mail) => mail.recipients.includes(address));

  await smtp.start();
  return smtp;
};
