import fc from "fast-check";
import { openDatabase } from "../../../server/database/openDatabase.js";
import { SUPPORT_EMAIL } from "../../support/mailClient.js";
import { loseAnswer, noSignal, startPhone } from "../../support/phoneOutbox.js";
import { startServer } from "../../support/server.js";
import { startSmtp } from "../../support/smtp.js";
import { eventually, mailSettings } from "../../support/tickets.js";

const COUNT = 200;
const KILL_AT_MAILS = [20, 90, 160];
const OUTAGES = { 40: "stop", 70: "start", 130: "stop", 150: "start" };

test("200 tickets come through lost answers, mail outages and kills with none missing or doubled", async () => {
  const smtp = await startSmtp();
  const server = await startServer(mailSettings(smtp));
  const phone = await startPhone(server.url);
  const db = await openDatabase({ dataDir: server.dataDir });
  const stored = () => db.selectFrom("tickets").select("reference").execute();
  try {
    const fates = fc.sample(fc.constantFrom(fetch, fetch, fetch, loseAnswer, noSignal), {
      seed: 6,
      numRuns: 97,
    });
    let calls = 0;
    phone.link = (...args) => fates[calls++ % fates.length](...args);

    // The mail server has the whole mail, and the sender dies before it hears so.
    const killsDue = [...KILL_AT_MAILS];
    const interrupted = [];
    let restarting = null;
    smtp.onMail = async (mail) => {
      const isDue = smtp.mailsTo(SUPPORT_EMAIL).length >= killsDue[0];
      if (!isDue || restarting || !mail.recipients.includes(SUPPORT_EMAIL)) return;
      killsDue.shift();
      interrupted.push(mail);
      restarting = server.restart().finally(() => (restarting = null));
      await restarting;
    };

    for (let index = 0; index < COUNT; index += 1) {
      await phone.sendTicket({ subject: `Ticket ${index}` });
      if (index % 10 > 0) continue;
      await eventually(async () => (await phone.outbox.retry(), (await stored()).length > index));
      if (index % 50 === 0) await phone.relaunch();
      await smtp[OUTAGES[index]]?.();
    }
    const onPhone = await eventually(async () => {
      await phone.outbox.retry();
      const tickets = await phone.tickets();
      return tickets.every(({ reference }) => reference) && tickets;
    });
    const unsent = db.selectFrom("ticketMails").select("id").where("state", "!=", "emailed");
    await eventually(async () => !(await unsent.limit(1).executeTakeFirst()), 120_000);

    const references = (tickets) => tickets.map(({ reference }) => reference).sort();
    expect(onPhone).toHaveLength(COUNT);
    expect(references(await stored())).toEqual(references(onPhone));

    const mails = smtp.mailsTo(SUPPORT_EMAIL);
    const distinct = (field) => new Set(mails.map((mail) => mail[field])).size;
    expect([distinct("subject"), distinct("messageId")]).toEqual([COUNT, COUNT]);
    expect(interrupted).toHaveLength(KILL_AT_MAILS.length);
    for (const { messageId } of interrupted) {
      expect(mails.filter((mail) => mail.messageId === messageId).length).toBeGreaterThan(1);
    }
  } finally {
    await Promise.all([phone.stop(), db.destroy()]);
    await Promise.all([server.stop(), smtp.stop()]);
  }
}, 300_000);
