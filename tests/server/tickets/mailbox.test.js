import { simpleParser } from "mailparser";
import { describeOnBothDatabases } from "../../support/databases.js";
import { startDovecot } from "../../support/dovecot.js";
import { SUPPORT_EMAIL, writeMail, writeReply } from "../../support/mailClient.js";
import { startSmtp } from "../../support/smtp.js";
import { eventually, mailAbout, mailSettings, postTicket } from "../../support/tickets.js";

let smtp;
let dovecot;
beforeAll(async () => {
  [smtp, dovecot] = await Promise.all([startSmtp(), startDovecot()]);
});
afterAll(() => Promise.all([smtp.stop(), dovecot.stop()]));

/** The conversation after the first message, once `lastBody` is in it. */
const repliesUpTo = (ticket, lastBody) =>
  eventually(async () => {
    const replies = (await ticket.read()).messages.slice(1);
    return (
      replies.some(({ body }) => body === lastBody) &&
      replies.map(({ author, body }) => [author, body])
    );
  });

const suite = (server) => {
  const openTicket = async (fields) => {
    const ticket = await postTicket(server.url, fields);
    return { ticket, mail: await mailAbout(smtp, ticket) };
  };

  test("an answer reaches the driver, whose email reply joins the thread", async () => {
    const { ticket, mail } = await openTicket({ body: "My own words" });
    const answer = "スタートラインを動かしてください 🏁\nПотом проверьте.";
    await dovecot.deliver(await writeReply(mail, { answer, subject: "Changed entirely" }));

    const passedOn = await mailAbout(smtp, ticket, ticket.email, 1);
    expect(passedOn.text).toContain(answer);
    expect(passedOn.text).not.toContain("My own words");
    expect((await ticket.read()).status).toBe("answered");

    await dovecot.deliver(
      await writeReply(passedOn, { answer: "That fixed it.", from: ticket.email }),
    );
    expect(await repliesUpTo(ticket, "That fixed it.")).toEqual([
      ["support", answer],
      ["user", "That fixed it."],
    ]);
    const forwarded = await mailAbout(smtp, ticket, SUPPORT_EMAIL, 1);
    expect(forwarded.references).toBe(mail.references);
  });

  test("machines' mail, a matching subject and a second copy add nothing", async () => {
    const { ticket, mail } = await openTicket();
    const receipt = await mailAbout(smtp, ticket, ticket.email);
    const first = await writeReply(mail, { answer: "First" });
    const unreadBefore = await dovecot.unreadCount();
    const sources = [
      mail.source,
      first,
      first,
      await writeMail({ from: SUPPORT_EMAIL, subject: `Re: ${mail.subject}`, text: "By subject" }),
      await writeReply(mail, { answer: "Away", headers: { "Auto-Submitted": "auto-replied" } }),
      await writeReply(mail, { answer: "Away", headers: { Precedence: "bulk" } }),
      await writeReply(mail, { answer: "Bounce", from: "MAILER-DAEMON@example.com" }),
      await writeReply(mail, { answer: "Bounce", headers: { "Return-Path": "<>" } }),
      await writeReply(receipt, { answer: "The driver's token under support's address" }),
      Buffer.from("not a mail at all\r\n"),
      await writeReply(mail, { answer: "Last", headers: { "Auto-Submitted": "no" } }),
    ];
    for (const source of sources) await dovecot.deliver(source);

    expect(await repliesUpTo(ticket, "Last")).toEqual([
      ["support", "First"],
      ["support", "Last"],
    ]);
    expect(await dovecot.unreadCount()).toBe(unreadBefore + sources.length);
  });

  test("an HTML-only answer matches even when a provider replaced our Message-ID", async () => {
    const { ticket, mail } = await openTicket();
    const relayed = { ...(await simpleParser(mail.source)), messageId: "<new@provider.test>" };
    const html = "<p>Fixed &amp; done</p><blockquote><p>It counted no laps.</p></blockquote>";
    await dovecot.deliver(await writeReply(relayed, { text: undefined, html }));
    expect(await repliesUpTo(ticket, "Fixed & done")).toEqual([["support", "Fixed & done"]]);
  });
};

describeOnBothDatabases("support's mailbox", suite, () => mailSettings(smtp, dovecot));
