import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { openDatabase } from "../../../server/database/openDatabase.js";
import { addMessage } from "../../../server/tickets/tickets.js";
import { createSampleWriter } from "../../../src/services/logbook/sampleWriter.js";
import { createSession, deleteSession } from "../../../src/services/logbook/sessions.js";
import { CELLULAR, WIFI } from "../../support/cloudPhone.js";
import { loseAnswer, noSignal, startPhone } from "../../support/phoneOutbox.js";
import { startServer } from "../../support/server.js";
import { smtpError, startSmtp } from "../../support/smtp.js";
import { eventually, mailAbout, mailsAbout, mailSettings, picture } from "../../support/tickets.js";

let smtp;
let server;
let phone;
beforeAll(async () => {
  smtp = await startSmtp();
  server = await startServer(mailSettings(smtp));
});
beforeEach(async () => {
  phone = await startPhone(server.url);
});
afterEach(() => phone.stop());
afterAll(() => Promise.all([server.stop(), smtp.stop()]));

const whenStanding = (id, standing) =>
  phone.ticketWhen(id, (ticket) => ticket.standing === standing);
const refreshUntil = (id, isSo) =>
  eventually(async () => {
    await phone.outbox.refresh(id);
    return isSo(await phone.ticket(id));
  });

test("a ticket, a reply and a close made with no signal outlive the app and go once, in order", async () => {
  phone.link = noSignal;
  const id = await phone.sendTicket();
  expect(await whenStanding(id, "waiting")).toMatchObject({ state: "failed", reference: null });
  await phone.outbox.reply(id, { body: "One more thing" });
  await phone.outbox.close(id);

  let calls = 0;
  phone.link = (...args) => (calls++ % 2 === 0 ? loseAnswer(...args) : fetch(...args));
  await phone.relaunch();
  await eventually(
    async () => (await phone.db.selectFrom("ticketActions").select("id").execute()).length === 0,
  );

  const ticket = await phone.ticket(id);
  expect(ticket).toMatchObject({ state: "sent", standing: "closed" });
  expect(ticket.messages.map(({ body }) => body)).toEqual([
    "It counted no laps.",
    "One more thing",
  ]);
  await mailAbout(smtp, ticket, undefined, 1);
  expect(mailsAbout(smtp, ticket)).toHaveLength(2);
});

test("a late draft save cannot change a submitted ticket", async () => {
  const id = await phone.sendTicket({ body: "As submitted" });
  await phone.drafts.save(id, { topic: "other", subject: "", body: "Late", email: "" });
  expect((await phone.ticket(id)).body).toBe("As submitted");
});

test("a form that is sent twice makes one ticket, and with other words a second", async () => {
  const form = { topic: "other", subject: "No laps", body: "None", email: "twice@example.com" };
  const ids = await Promise.all([1, 2].map(() => phone.outbox.submit("form", form)));
  expect(ids).toEqual(["form", "form"]);
  await phone.outbox.submit("form", { ...form, body: "Another matter" });
  expect((await phone.tickets()).map(({ body }) => body).sort()).toEqual([
    "Another matter",
    "None",
  ]);
});

test("a reply that is tapped twice goes once", async () => {
  const id = await phone.sendTicket();
  const tap = () => phone.outbox.reply(id, { id: "reply", body: "Again" });
  await Promise.all([tap(), tap()]);
  await refreshUntil(id, ({ standing }) => standing === "emailed");
  await tap();
  expect((await phone.ticket(id)).messages).toHaveLength(2);
});

test("an answer to a closed ticket shows as new", async () => {
  const id = await phone.sendTicket();
  await phone.outbox.close(id);
  await phone.outbox.refresh("account");
  const db = await openDatabase(server);
  await addMessage(db, await whenStanding(id, "closed"), { author: "support", body: "One more" });
  await db.destroy();
  await phone.outbox.refresh("phone");
  expect(await phone.ticket(id)).toMatchObject({ standing: "answered", hasUnread: true });
  expect(phone.answered).toEqual([id]);
});

test("a Wi-Fi sign-in page is not taken for the server's answer", async () => {
  phone.link = async () => new Response("<html>Welcome to the paddock</html>");
  const id = await phone.sendTicket();
  expect((await whenStanding(id, "waiting")).problem).toMatch("sign in");
  phone.link = fetch;
  await phone.outbox.retry();
  await phone.ticketWhen(id, ({ reference }) => reference);
});

test("a ticket that the mail server refused is failed until it is resent", async () => {
  smtp.refuse = () => smtpError(550, "No such mailbox");
  const id = await phone.sendTicket();
  await refreshUntil(id, ({ state }) => state === "failed");
  smtp.refuse = () => null;
  await phone.outbox.resend(id);
  await refreshUntil(id, ({ state, delivery }) => state === "sent" && delivery === "emailed");
});

test("text goes on mobile data, and a picture waits for Wi-Fi through a restart", async () => {
  const file = picture(600_000);
  phone.network.set(CELLULAR);
  const id = await phone.sendTicket({}, (draftId) => phone.drafts.attachPicture(draftId, file));
  await refreshUntil(id, ({ standing }) => standing === "emailed");
  const ticket = await phone.ticket(id);
  expect(ticket.files).toMatchObject([{ standing: "waiting" }]);
  expect(phone.transfers.get()).toMatchObject([
    { kind: "attachment", status: "waiting", offset: 0 },
  ]);
  expect((await mailAbout(smtp, ticket)).text).toContain("a picture");

  await phone.relaunch();
  phone.network.set(WIFI);
  const [attachment] = (await mailAbout(smtp, ticket, undefined, 1)).attachments;
  expect(attachment.filename).toBe(`${ticket.reference}-picture.jpg`);
  expect(attachment.content.equals(file.bytes)).toBe(true);
  await refreshUntil(id, ({ files }) => files[0].standing === "emailed");
  expect(await phone.files.listFiles()).toEqual([]);
});

test("Send now lets a picture go on mobile data, until mobile data is paused", async () => {
  phone.network.set(CELLULAR);
  await phone.sendTicket({}, (draftId) => phone.drafts.attachPicture(draftId, picture(14e6)));
  const { id } = await eventually(() => phone.transfers.get()[0]);
  const chunks = [];
  phone.link = (url, init) => {
    if (init.method === "PUT" && chunks.push(init.body.length) === 2)
      phone.policy.set({ ...phone.policy.get(), mobileDataPaused: true });
    return fetch(url, init);
  };
  await phone.transfers.sendNow(id);
  await phone.settled();
  expect(chunks).toHaveLength(2);
  expect(phone.transfers.get()).toMatchObject([{ status: "waiting" }]);
});

test("a refused picture has failed while its ticket is emailed, and goes when it is resent", async () => {
  smtp.refuseContent = ({ attachments }) => attachments[0] && smtpError(552, "5.3.4 Too big");
  const id = await phone.sendTicket({}, (draftId) =>
    phone.drafts.attachPicture(draftId, picture(100)),
  );
  await refreshUntil(
    id,
    ({ standing, files }) => standing === "emailed" && files[0].standing === "failed",
  );
  smtp.refuseContent = () => null;
  await phone.outbox.resend(id);
  await refreshUntil(id, ({ files }) => files[0].standing === "emailed");
});

test("a file that is too large or no picture is refused, and the earlier one stays", async () => {
  await phone.drafts.save("draft", { topic: "other", subject: "", body: "", email: "" });
  await phone.drafts.attachPicture("draft", picture(100));
  const attach = (fields) => phone.drafts.attachPicture("draft", { ...picture(100), ...fields });
  await expect(attach({ size: 16e6 })).rejects.toThrow("15 MB at most");
  await expect(attach({ ...picture(16e6), size: null })).rejects.toThrow("15 MB at most");
  await expect(attach({ bytes: Buffer.from("%PDF-1.7 ....") })).rejects.toThrow("JPEG");
  expect(await phone.files.listFiles()).toHaveLength(1);
  await phone.drafts.discard("draft");
  expect(await phone.files.listFiles()).toHaveLength(0);
});

test("support replays an attached log to the driver's laps, even after the session is deleted", async () => {
  const { track, fixes } = generateDrive({ seed: 6, laps: 2, rateHz: 5 });
  const session = await createSession(phone.db, { track, startedAt: Date.now() });
  const writer = createSampleWriter(phone.db, session.id);
  fixes.forEach((fix) => writer.addFix(fix));
  await writer.close();
  const id = await phone.sendTicket({}, async (draftId) => {
    await phone.drafts.attachLog(draftId, session);
    await deleteSession(phone.db, session.id);
  });

  const ticket = await phone.ticketWhen(id, ({ reference }) => reference);
  const { content, filename } = await eventually(
    () => mailsAbout(smtp, ticket).flatMap((mail) => mail.attachments)[0],
  );
  const path = join(server.dataDir, filename);
  writeFileSync(path, content);
  const table = execFileSync(process.execPath, ["bin/laptimer.js", "replay", path], {
    encoding: "utf8",
  });
  const replayedMs = Array.from(
    table.matchAll(/^\s*\d+\s+(?:(\d+):)?(\d+\.\d{3})/gm),
    ([, minutes = 0, seconds]) => minutes * 60_000 + seconds * 1000,
  );
  const drivenMs = timeLaps(fixes, track).laps.map((lap) => expect.closeTo(lap.timeMs, -1));
  expect(drivenMs.length).toBeGreaterThanOrEqual(2);
  expect(replayedMs).toEqual(drivenMs);
});
