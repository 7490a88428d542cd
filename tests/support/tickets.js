import { randomBytes, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { SECRET_HEADER } from "../../core/api/tickets.js";
import { caller } from "./api.js";
import { SUPPORT_EMAIL } from "./mailClient.js";

/** Server settings that use these mail servers, with short waits. */
export const mailSettings = (smtp, dovecot) => ({
  SMTP_URL: smtp.url,
  SUPPORT_EMAIL,
  MAIL_RETRY_SECONDS: "0.1",
  TICKETS_PER_CLIENT: "1000",
  ...(dovecot && { IMAP_URL: dovecot.url, IMAP_POLL_SECONDS: "0.3" }),
});

/** The first truthy result of `look`. */
export const eventually = async (look, timeoutMs = 45_000) => {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const found = await look();
    if (found) return found;
    await sleep(100);
  }
  throw new Error(`This never came true: ${look}`);
};

export const newTicket = (fields) => {
  const id = randomUUID();
  return {
    id,
    subject: "No laps",
    body: "It counted no laps.",
    email: `${id}@example.com`,
    ...fields,
  };
};

/** A picked JPEG of `size` bytes. */
export const picture = (size) => {
  const bytes = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(size - 3)]);
  return { name: "../dash.jpg", size, bytes };
};

/** Posts a ticket, and gives it with `call(method, subpath, body)` and `read()` as its sender. */
export const postTicket = async (url, fields, post = caller(url)) => {
  const ticket = newTicket(fields);
  const { status, body } = await post("POST", "/tickets", ticket);
  if (status !== 201) throw new Error(`The ticket was refused: ${body.message}`);
  const call = (method, subpath = "", payload) =>
    caller(url)(method, `/tickets/${body.reference}${subpath}`, payload, {
      [SECRET_HEADER]: body.secret,
    });
  return { ...ticket, ...body, call, read: async () => (await call("GET")).body };
};

export const mailsAbout = (smtp, { reference }, address = SUPPORT_EMAIL) =>
  smtp.mailsTo(address).filter((mail) => mail.subject.includes(reference));

/** Waits for a ticket's mail number `index` to an address. */
export const mailAbout = (smtp, ticket, address, index = 0) =>
  eventually(() => mailsAbout(smtp, ticket, address)[index]);

export const deliveryBecomes = (ticket, delivery) =>
  eventually(async () => (await ticket.read()).delivery === delivery);
