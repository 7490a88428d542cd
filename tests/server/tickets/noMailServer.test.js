import { readdirSync } from "node:fs";
import { join } from "node:path";
import { caller } from "../../support/api.js";
import { startServer } from "../../support/server.js";
import { startSmtp } from "../../support/smtp.js";
import {
  deliveryBecomes,
  eventually,
  mailsAbout,
  mailSettings,
  newTicket,
  postTicket,
} from "../../support/tickets.js";

let server;
beforeAll(async () => {
  server = await startServer({ TICKETS_PER_ADDRESS: "2", TICKETS_PER_CLIENT: "6" });
});
afterAll(() => server.stop());

test("with no SMTP, mail is kept in a Maildir, and the server and the ticket say so", async () => {
  const ticket = await postTicket(server.url);
  const kept = () =>
    readdirSync(join(server.dataDir, "Maildir/new")).filter((name) =>
      name.startsWith(ticket.reference),
    );
  expect(ticket.delivery).toBe("notEmailed");
  await deliveryBecomes(ticket, "notEmailed");
  await eventually(() => kept().length === 2);
  await eventually(() => server.output().match(`not emailed.*${ticket.reference}`));

  await ticket.call("DELETE");
  expect(kept()).toEqual([]);
});

test("rates are limited by address, however it is spelled, and by client", async () => {
  const post = async (fields) =>
    (await caller(server.url)("POST", "/tickets", newTicket(fields))).body;
  // Limits start afresh on the hour, so each loop allows for one fresh start.
  const firstRefusal = async (tries, fields) => {
    for (let index = 0; index < tries; index += 1) {
      const { message } = await post(fields(index));
      if (message) return message;
    }
  };
  const spellings = ["ab", "A.B", "ab+1", "ab+2", "a.b+3"];
  expect(await firstRefusal(5, (index) => ({ email: `${spellings[index]}@example.com` }))).toMatch(
    "from this address: the limit is 2 an hour",
  );
  expect(await firstRefusal(13, () => ({}))).toMatch(
    "from this connection: the limit is 6 an hour",
  );
});

test("a kept ticket can be resent once SMTP is set", async () => {
  const smtp = await startSmtp();
  try {
    await server.restart({ TICKETS_PER_CLIENT: "100" });
    const ticket = await postTicket(server.url);
    await deliveryBecomes(ticket, "notEmailed");
    await server.restart(mailSettings(smtp));
    await ticket.call("POST", "/resend");
    await deliveryBecomes(ticket, "emailed");
    expect(mailsAbout(smtp, ticket)).toHaveLength(1);
  } finally {
    await smtp.stop();
  }
});

test("SMTP with no support address stops the start, naming the setting", async () => {
  await expect(server.restart({ SMTP_URL: "smtp://127.0.0.1:2525" })).rejects.toThrow(
    "SUPPORT_EMAIL",
  );
});
