import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { caller, signUp } from "../../support/api.js";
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

const keptMail = ({ reference }) => {
  const folder = join(server.dataDir, "Maildir/new");
  return readdirSync(folder).flatMap((name) =>
    name.startsWith(reference) ? join(folder, name) : [],
  );
};

const whenKept = (ticket) =>
  eventually(() => server.output().split(`new/${ticket.reference}`).length > 2);

test("with no SMTP, mail is kept in a Maildir, and the server and the ticket say so", async () => {
  const ticket = await postTicket(server.url);
  expect(ticket.delivery).toBe("notEmailed");
  await whenKept(ticket);
  expect(keptMail(ticket)).toHaveLength(2);
  expect(server.output()).toContain("not emailed");
  expect((await ticket.read()).delivery).toBe("notEmailed");

  await ticket.call("DELETE");
  expect(keptMail(ticket)).toEqual([]);
});

test("deleting cloud data takes diagnostics out of the Maildir too, and leaves the words", async () => {
  const user = await signUp(server.url);
  const ticket = await postTicket(server.url, { diagnostics: "gpsHz=1" }, user.call);
  const keptText = () =>
    keptMail(ticket)
      .map((path) => readFileSync(path, "utf8"))
      .join();
  await whenKept(ticket);
  expect(keptText()).toContain("diagnostics.txt");
  await user.call("DELETE", "/me/data");
  await eventually(() => keptText().includes(ticket.body));
  expect(keptText()).not.toContain("diagnostics.txt");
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
    await whenKept(ticket);
    await server.restart(mailSettings(smtp));
    await ticket.call("POST", "/resend");
    await deliveryBecomes(ticket, "emailed");
    expect(mailsAbout(smtp, ticket)).toHaveLength(1);
  } finally {
    await smtp.stop();
  }
});

test("tickets with no account share a cap and expire, and an account's do neither", async () => {
  await server.restart({ TICKETS_PER_CLIENT: "100", ANONYMOUS_TICKETS_MB: "1" });
  const user = await signUp(server.url);
  const large = () => newTicket({ diagnostics: "x".repeat(30_000) });
  const anonymous = await postTicket(server.url);
  const beginLog = (size) =>
    anonymous.call("PUT", `/attachments/log?offset=0&size=${size}`, Buffer.from("x"));
  expect([(await beginLog(1e6)).status, (await beginLog(800_000)).status]).toEqual([413, 200]);
  const statuses = [];
  for (let count = 0; count < 4; count += 1)
    statuses.push((await caller(server.url)("POST", "/tickets", large())).status);
  expect([statuses[0], statuses.at(-1)]).toEqual([201, 507]);
  const owned = await postTicket(server.url, large(), user.call);
  await whenKept(anonymous);

  await server.restart({ ANONYMOUS_TICKET_DAYS: "0.00001" });
  await eventually(async () => (await anonymous.call("GET")).status === 404);
  expect(keptMail(anonymous)).toEqual([]);
  expect(readdirSync(join(server.dataDir, "media/uploads/no-account"))).toEqual([]);
  expect((await owned.call("GET")).status).toBe(200);
});
