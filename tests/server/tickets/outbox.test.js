import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { TICKET_LIMITS } from "../../../core/api/tickets.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { createSampleWriter } from "../../../src/services/logbook/sampleWriter.js";
import { createSession, deleteSession } from "../../../src/services/logbook/sessions.js";
import { getTicket, listTickets } from "../../../src/services/support/ticketStore.js";
import { signUp } from "../../support/api.js";
import { CELLULAR, loseAnswer, noSignal, startPhone, WIFI } from "../../support/phoneOutbox.js";
import { startServer } from "../../support/server.js";
import { smtpError, startSmtp } from "../../support/smtp.js";
import {
  eventually,
  mailAbout,
  mailsAbout,
  mailSettings,
  postTicket,
} from "../../support/tickets.js";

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
    return isSo(await getTicket(phone.db, id));
  });

const picture = (size) => {
  const bytes = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(size - 3)]);
  return { name: "../dash.jpg", size, bytes };
};

test("a ticket, a reply and a close made with no signal outlive the app and go once, in order", async () => {
  phone.fetch = noSignal;
  const id = await phone.send();
  expect(await whenStanding(id, "waiting")).toMatchObject({ state: "failed", reference: null });
  await phone.outbox.reply(id, { body: "One more thing" });
  await phone.outbox.close(id);

  let calls = 0;
  phone.fetch = (...args) => (calls++ % 2 === 0 ? loseAnswer(...args) : fetch(...args));
  await phone.relaunch();
  await eventually(
    async () => (await phone.db.selectFrom("ticketActions").select("id").execute()).length === 0,
  );

  const ticket = await getTicket(phone.db, id);
  expect(ticket).toMatchObject({ state: "sent", standing: "closed" });
  expect(ticket.messages.map(({ body }) => body)).toEqual([
    "It counted no laps.",
    "One more thing",
  ]);
  await mailAbout(smtp, ticket, undefined, 1);
  expect(mailsAbout(smtp, ticket)).toHaveLength(2);
});

test("a late draft save cannot change a submitted ticket", async () => {
  const id = await phone.send({ body: "As submitted" });
  await phone.drafts.save(id, { topic: "other", subject: "", body: "Late", email: "" });
  expect((await getTicket(phone.db, id)).body).toBe("As submitted");
});

test("a Wi-Fi sign-in page is not taken for the server's answer", async () => {
  phone.fetch = async () => new Response("<html>Welcome to the paddock</html>");
  const id = await phone.send();
  expect((await whenStanding(id, "waiting")).problem).toMatch("sign in");
  phone.fetch = fetch;
  await phone.outbox.retry();
  await whenStanding(id, "sent");
});

test("a ticket that the mail server refused is failed until it is resent", async () => {
  smtp.refuse = () => smtpError(550, "No such mailbox");
  const id = await phone.send();
  await refreshUntil(id, ({ state }) => state === "failed");
  smtp.refuse = () => null;
  await phone.outbox.resend(id);
  await refreshUntil(id, ({ state, delivery }) => state === "sent" && delivery === "emailed");
});

test("text goes on mobile data; a picture waits for Wi-Fi, stops with it and resumes", async () => {
  const file = picture(TICKET_LIMITS.chunkBytes * 3);
  const chunkNetworks = [];
  phone.fetch = (url, init) => {
    if (init.method === "PUT" && chunkNetworks.push(phone.network.get().type) === 1)
      phone.network.set(CELLULAR);
    return fetch(url, init);
  };
  phone.network.set(CELLULAR);
  const id = await phone.send({}, (draftId) => phone.drafts.attachPicture(draftId, file));
  const ticket = await phone.ticketWhen(id, ({ files }) => files[0].problem);
  expect((await mailAbout(smtp, ticket)).text).toContain("a picture");

  for (const sentBytes of [TICKET_LIMITS.chunkBytes, file.size]) {
    phone.network.set(WIFI);
    await phone.outbox.retry();
    expect((await getTicket(phone.db, id)).files[0].sentBytes).toBe(sentBytes);
  }
  expect(chunkNetworks).toEqual(["wifi", "wifi", "wifi"]);
  const [attachment] = (await mailAbout(smtp, ticket, undefined, 1)).attachments;
  expect(attachment.filename).toBe(`${ticket.reference}-picture.jpg`);
  expect(attachment.content.equals(file.bytes)).toBe(true);
  expect(phone.files.stored.size).toBe(0);
});

test("Send now overrides the data policy for one file", async () => {
  phone.network.set(CELLULAR);
  const id = await phone.send({}, (draftId) => phone.drafts.attachPicture(draftId, picture(100)));
  const ticket = await phone.ticketWhen(id, ({ files }) => files[0].problem);
  await phone.outbox.sendFileNow(ticket.files[0]);
  expect((await mailAbout(smtp, ticket, undefined, 1)).attachments[0].size).toBe(100);
});

test("a file that is too large or no picture is refused, and the earlier one stays", async () => {
  await phone.drafts.save("draft", { topic: "other", subject: "", body: "", email: "" });
  await phone.drafts.attachPicture("draft", picture(100));
  const attach = (fields) => phone.drafts.attachPicture("draft", { ...picture(100), ...fields });
  await expect(attach({ size: 16e6 })).rejects.toThrow("15 MB at most");
  await expect(attach({ bytes: Buffer.from("%PDF-1.7 ....") })).rejects.toThrow("JPEG");
  expect(phone.files.stored.size).toBe(1);
  await phone.drafts.discard("draft");
  expect(phone.files.stored.size).toBe(0);
});

test("support replays an attached log to the driver's laps, even after the session is deleted", async () => {
  const { track, fixes } = generateDrive({ seed: 6, laps: 2, rateHz: 5 });
  const session = await createSession(phone.db, { track, startedAt: Date.now() });
  const writer = createSampleWriter(phone.db, session.id);
  fixes.forEach((fix) => writer.addFix(fix));
  await writer.close();
  const id = await phone.send({}, async (draftId) => {
    await phone.drafts.attachLog(draftId, session);
    await deleteSession(phone.db, session.id);
  });

  const ticket = await whenStanding(id, "sent");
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

test("a ticket's secret is never shown to another server", async () => {
  const id = await phone.send();
  await whenStanding(id, "sent");
  phone.serverUrl.set(`${server.url}/other`);
  await phone.outbox.retry();
  phone.fetch = jest.fn(noSignal);
  await phone.outbox.reply(id, { body: "Hello" });
  await phone.outbox.refresh("live");
  expect(phone.fetch).not.toHaveBeenCalled();
});

test("an account's tickets follow it to another phone, and can be deleted there", async () => {
  const user = await signUp(server.url);
  const sent = await postTicket(server.url, {}, user.call);
  phone.account.set({ token: user.token, user });
  await phone.outbox.refresh("account");
  expect(await listTickets(phone.db, user.id)).toMatchObject([
    { reference: sent.reference, messages: [{ body: sent.body }] },
  ]);
  expect(await listTickets(phone.db)).toEqual([]);

  await phone.outbox.remove(sent.id);
  expect((await sent.call("GET")).status).toBe(404);
});
