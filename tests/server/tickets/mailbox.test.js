import { simpleParser } from "mailparser";
import { describeOnBothDatabases } from "../../support/databases.js";
import { startDovecot } from "../../support/dovecot.js";
import {
  SUPPORT_EMAIL,
  writeDeliveryReport,
  writeMail,
  writeReply,
} from "../../support/mailClient.js";
import { startSmtp } from "../../support/smtp.js";
import {
  deliveryBecomes,
  eventually,
  mailAbout,
  mailsAbout,
  mailSettings,
  postTicket,
} from "../../support/tickets.js";

const COLLEAGUE = "engineer@laptimer.test";
const STAFF = "desk@laptimer.test";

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

  test("an answer with only HTML beside its picture arrives, and says what was left behind", async () => {
    const { ticket, mail } = await openTicket();
    const html =
      '<h2>Try this</h2><p>Move <a href="https://example.com/a">the line</a>.</p><img src="cid:a">';
    const attachments = [{ filename: "line.png", cid: "a", content: Buffer.alloc(50_000) }];
    await dovecot.deliver(await writeReply(mail, { text: undefined, html, attachments }));
    const { text } = await mailAbout(smtp, ticket, ticket.email, 1);
    expect(text).toContain(
      "Try this\n\nMove the line [https://example.com/a].\n\n[This mail had attach",
    );
  });

  test("what colleagues write to each other never reaches the driver", async () => {
    const { ticket, mail } = await openTicket();
    const reply = async (original, fields) => {
      const source = await writeReply(original, { answer: "Between us", ...fields });
      if (fields.to !== COLLEAGUE) await dovecot.deliver(source);
      return simpleParser(source);
    };
    const forward = (original) =>
      reply(original, { to: COLLEAGUE, subject: `Fwd: ${mail.subject}` });
    const receipt = await mailAbout(smtp, ticket, ticket.email);
    const driversMail = await reply(receipt, { from: "at.work@example.com", answer: "Any news?" });

    await reply(await forward(mail), { from: COLLEAGUE, subject: "Changed" });
    await reply(await forward(mail), { from: STAFF, subject: "Changed" });
    await reply(await forward(driversMail), { from: COLLEAGUE, subject: "Changed" });
    await reply(mail, { subject: `Fwd: ${mail.subject}` });
    await reply(mail, { from: COLLEAGUE });
    await reply(mail, { cc: COLLEAGUE });
    await reply(mail, { answer: "" });
    const answer = await reply(mail, { from: STAFF, answer: "Move the line." });
    await reply(answer, { cc: ticket.email, answer: "And save." });

    expect(await repliesUpTo(ticket, "And save.")).toEqual([
      ["user", "Any news?"],
      ["support", "Move the line."],
      ["support", "And save."],
    ]);
    expect(smtp.mails.filter(({ text }) => text.includes("Between us"))).toEqual([]);
    for (const reason of [
      "listed in SUPPORT_STAFF",
      "addressed to someone else",
      "no readable text",
    ]) {
      await eventually(() => mailsAbout(smtp, ticket).some(({ text }) => text.includes(reason)));
    }
    expect(server.output().split(`${ticket.reference} was not passed on`)).toHaveLength(7 + 1);
  });

  test("a report of failed delivery marks the address refused, and a warning of delay does not", async () => {
    const { ticket, mail } = await openTicket();
    const receipt = await mailAbout(smtp, ticket, ticket.email);
    await deliveryBecomes(ticket, "emailed");
    await dovecot.deliver(writeDeliveryReport(mail, "delayed", "4.4.1"));
    await dovecot.deliver(writeDeliveryReport(receipt, "failed", "5.1.1"));
    await eventually(async () => (await ticket.read()).addressRefused);
    expect((await ticket.read()).delivery).toBe("emailed");
  });
};

describeOnBothDatabases("support's mailbox", suite, () => ({
  ...mailSettings(smtp, dovecot),
  SUPPORT_STAFF: `other@laptimer.test, ${STAFF.toUpperCase()}`,
}));
