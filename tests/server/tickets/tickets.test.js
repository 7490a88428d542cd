import { randomBytes } from "node:crypto";
import { ticketFingerprint } from "../../../core/api/ticketFingerprint.js";
import { SECRET_HEADER, TICKET_LIMITS } from "../../../core/api/tickets.js";
import { caller, PASSWORD, seedUser, signUp } from "../../support/api.js";
import { describeOnBothDatabases } from "../../support/databases.js";
import { startServer } from "../../support/server.js";
import { startSmtp } from "../../support/smtp.js";
import {
  deliveryBecomes,
  eventually,
  mailAbout,
  mailsAbout,
  mailSettings,
  newTicket,
  postTicket,
} from "../../support/tickets.js";

let smtp;
beforeAll(async () => {
  smtp = await startSmtp();
});
afterAll(() => smtp.stop());

const suite = (server) => {
  const post = (ticket) => caller(server.url)("POST", "/tickets", ticket);
  const rowsOf = (table, { reference }) =>
    server.db.selectFrom(table).selectAll().where("reference", "=", reference).execute();
  const putLog = (ticket) =>
    ticket.call("PUT", "/attachments/log?offset=0&size=1", Buffer.from("x"));
  const uploadsOf = ({ reference }) =>
    server.db.selectFrom("uploads").select("id").where("itemId", "like", `${reference}%`).execute();

  test("non-Latin text and emoji reach support intact, and the receipt holds none of it", async () => {
    const subject = "鈴鹿でラップが出ない 🏁 Прогноз";
    const body = "مرحبا 👩🏽‍🔧\n.\nΓειά <b>&amp;</b>";
    const ticket = await postTicket(server.url, { subject, body, diagnostics: "版 0.1 ✅" });

    const mail = await mailAbout(smtp, ticket);
    expect(mail.subject).toBe(`[${ticket.reference}] ${subject}`);
    expect(mail.text).toContain(body);
    expect(mail.html).toBe(false);
    expect(mail.attachments[0].content.toString()).toBe("版 0.1 ✅");
    expect((await ticket.read()).messages).toMatchObject([{ author: "user", body }]);

    const receipt = await mailAbout(smtp, ticket, ticket.email);
    expect(receipt.subject + receipt.text).toMatch(/^[\n -~]+$/);
    expect(receipt.source.toString()).not.toContain(ticket.secret);
  });

  test("the same id gives the same reference and one mail, even all at once", async () => {
    const ticket = newTicket();
    const answers = await Promise.all(Array.from({ length: 12 }, () => post(ticket)));
    expect(new Set(answers.map(({ status, body }) => `${status} ${body.secret}`)).size).toBe(1);
    await mailAbout(smtp, answers[0].body);
    expect(await rowsOf("ticketMails", answers[0].body)).toHaveLength(2);

    const other = await post({ ...ticket, body: "Something else" });
    expect(other).toMatchObject({ status: 409, body: { code: "id_taken" } });
  });

  test("a bare subject and body need an account, whose address is used", async () => {
    const bare = { subject: "Hello", body: "A question" };
    expect((await post(bare)).body.field).toBe("email");
    const user = await seedUser(server);
    const { body } = await user.call("POST", "/tickets", bare);
    await mailAbout(smtp, body, user.email);
    expect((await user.call("GET", "/tickets")).body).toMatchObject([
      { reference: body.reference },
    ]);
    expect((await user.call("GET", `/tickets/${body.reference}`)).status).toBe(200);
  });

  test("only its sender can read or change a ticket", async () => {
    const [ticket, another] = [await postTicket(server.url), await postTicket(server.url)];
    const stranger = await seedUser(server);
    const path = `/tickets/${ticket.reference}`;
    for (const [method, subpath, body] of [
      ["GET", ""],
      ["DELETE", ""],
      ["POST", "/close"],
      ["POST", "/resend"],
      ["POST", "/messages", { body: "Hello" }],
      ["POST", "/files/log", { sizeBytes: 1, checksum: "0".repeat(64) }],
      ["PUT", "/attachments/log?offset=0&size=1", Buffer.from("x")],
    ]) {
      const headers = { [SECRET_HEADER]: another.secret };
      expect((await stranger.call(method, path + subpath, body, headers)).status).toBe(404);
      expect((await caller(server.url)(method, path + subpath, body)).status).toBe(404);
    }
  });

  test.each([
    ["subject", "Hi\r\nBcc: other@example.com"],
    ["subject", "x".repeat(151)],
    ["email", "a@example.com\nBcc: other@example.com"],
    ["email", "a@example.com, b@example.com"],
    ["body", "  "],
    ["body", "a\0b"],
    ["body", "x".repeat(10_001)],
  ])("a bad %s is refused by name (%#)", async (field, value) => {
    expect(await post(newTicket({ [field]: value }))).toMatchObject({
      status: 400,
      body: { field },
    });
  });

  test("a reply is added once and reopens a closed ticket", async () => {
    const ticket = await postTicket(server.url);
    expect((await ticket.call("POST", "/close")).body.status).toBe("closed");
    const reply = { id: "reply-1", body: "It happened again." };
    await Promise.all([1, 2, 3].map(() => ticket.call("POST", "/messages", reply)));
    await deliveryBecomes(ticket, "emailed");

    const { status, messages, version } = await ticket.read();
    expect([status, messages.length]).toEqual(["open", 2]);
    expect(mailsAbout(smtp, ticket)).toHaveLength(2);
    expect((await ticket.call("GET", `?known=${version}`)).status).toBe(204);
  });

  test("a ticket is filed under the account that wrote it, or under none", async () => {
    const [writer, next] = [await seedUser(server), await seedUser(server)];
    const waiting = newTicket({ accountId: writer.id });
    expect((await next.call("POST", "/tickets", waiting)).status).toBe(403);
    expect((await post(waiting)).body.code).toBe("signed_out");
    await postTicket(server.url, { accountId: null }, next.call);
    expect((await next.call("GET", "/tickets")).body).toEqual([]);
  });

  test("a ticket's id and fingerprint delete it, and open nothing else", async () => {
    const ticket = await postTicket(server.url, { subject: "鈴鹿 🏁" });
    const call = async (method, name, proof) =>
      (await caller(server.url)(method, `/tickets/${name}`, undefined, { [SECRET_HEADER]: proof }))
        .status;
    await putLog(ticket);
    expect(await uploadsOf(ticket)).toHaveLength(1);
    const fingerprint = ticketFingerprint(ticket);
    expect(await call("GET", ticket.reference, fingerprint)).toBe(404);
    expect(await call("DELETE", ticket.id, "a guess")).toBe(404);
    expect(await call("DELETE", ticket.id, fingerprint)).toBe(204);
    expect([await rowsOf("tickets", ticket), await uploadsOf(ticket)]).toEqual([[], []]);
  });

  test("a file survives repeated and early chunks, and is mailed once", async () => {
    const ticket = await postTicket(server.url, { attachments: ["log"] });
    const { attachmentBytes } = TICKET_LIMITS;
    const chunkBytes = 256 * 1024;
    const file = randomBytes(chunkBytes + 10);
    const put = async (offset, { kind = "log", size = file.length } = {}) => {
      const chunk = file.subarray(offset, offset + chunkBytes);
      return (await ticket.call("PUT", `/attachments/${kind}?offset=${offset}&size=${size}`, chunk))
        .body;
    };
    const received = [];
    for (const offset of [chunkBytes, 0, 0, chunkBytes, chunkBytes])
      received.push((await put(offset)).received);
    expect(received).toEqual([0, chunkBytes, chunkBytes, file.length, file.length]);
    expect((await put(0, { size: attachmentBytes + 1 })).message).toMatch("15 MB");
    expect((await put(0, { kind: "picture", size: chunkBytes })).code).toBe("not_a_picture");

    await deliveryBecomes(ticket, "emailed");
    const files = mailsAbout(smtp, ticket).flatMap((mail) => mail.attachments);
    expect(files.map(({ content }) => content.equals(file))).toEqual([true]);
  });

  test("deleting cloud data removes files, and deleting the account removes its tickets", async () => {
    const user = await signUp(server.url);
    const ticket = await postTicket(server.url, {}, user.call);
    await putLog(ticket);
    await user.call("DELETE", "/me/data");
    expect((await ticket.read()).files).toEqual([]);
    expect((await putLog(ticket)).status).toBe(410);
    expect(await uploadsOf(ticket)).toEqual([]);

    await user.call("DELETE", "/me", { password: PASSWORD });
    for (const table of ["tickets", "ticketMessages", "ticketMails"]) {
      expect(await rowsOf(table, ticket)).toEqual([]);
    }
  });

  test("two instances send each mail once", async () => {
    const second = await startServer(server.settings);
    try {
      const urls = Array.from({ length: 16 }, (_, index) => [server, second][index % 2].url);
      const tickets = await Promise.all(urls.map((url) => postTicket(url)));
      for (const ticket of tickets) {
        await eventually(async () =>
          (await rowsOf("ticketMails", ticket)).every(({ state }) => state === "emailed"),
        );
        expect([mailsAbout(smtp, ticket).length, smtp.mailsTo(ticket.email).length]).toEqual([
          1, 1,
        ]);
      }
    } finally {
      await second.stop();
    }
  });
};

describeOnBothDatabases("tickets", suite, () => mailSettings(smtp));
