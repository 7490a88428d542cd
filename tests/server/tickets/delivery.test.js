import { openDatabase } from "../../../server/database/openDatabase.js";
import { SUPPORT_EMAIL } from "../../support/mailClient.js";
import { startServer } from "../../support/server.js";
import { smtpError, startSmtp } from "../../support/smtp.js";
import {
  deliveryBecomes,
  eventually,
  mailAbout,
  mailsAbout,
  mailSettings,
  postTicket,
} from "../../support/tickets.js";

const SENDER = "tickets@laptimer.test";
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

let smtp;
let server;
beforeAll(async () => {
  smtp = await startSmtp();
  server = await startServer({ ...mailSettings(smtp), MAIL_FROM: SENDER });
});
afterEach(() => {
  Object.assign(smtp, { refuse: () => null, refuseContent: () => null, onMail: () => {} });
});
afterAll(() => Promise.all([server.stop(), smtp.stop()]));

const viewWhen = (ticket, isSo) =>
  eventually(async () => {
    const view = await ticket.read();
    return isSo(view) && view;
  });

test("mail comes from the sender's address, and replies go to support's", async () => {
  const ticket = await postTicket(server.url);
  const { from, replyTo } = await mailAbout(smtp, ticket, ticket.email);
  expect([from.value[0].address, replyTo.text]).toEqual([SENDER, SUPPORT_EMAIL]);
});

test("a refused ticket has failed until it is resent", async () => {
  smtp.refuse = () => smtpError(550, "5.1.1 No such mailbox");
  const ticket = await postTicket(server.url);
  await deliveryBecomes(ticket, "failed");
  expect((await ticket.read()).messages).toMatchObject([
    { delivery: "failed", problem: "refused" },
  ]);
  smtp.refuse = () => null;
  await ticket.call("POST", "/resend");
  await deliveryBecomes(ticket, "emailed");
  await ticket.call("POST", "/resend");
  expect((await ticket.read()).delivery).toBe("emailed");
  expect(mailsAbout(smtp, ticket)).toHaveLength(1);
});

test.each([
  [451, "4.3.0 Try later"],
  [550, "5.4.5 Daily user sending limit exceeded"],
  [530, "5.7.0 Authentication Required"],
  [554, "5.7.1 Relay access denied"],
])("after %i %s a ticket shows as failed, and goes by itself later", async (code, words) => {
  smtp.refuse = () => smtpError(code, words);
  const ticket = await postTicket(server.url);
  expect(await viewWhen(ticket, ({ problem }) => problem)).toMatchObject({
    delivery: "failed",
    problem: "delayed",
    addressRefused: false,
  });
  smtp.refuse = () => null;
  await deliveryBecomes(ticket, "emailed");
});

test("a refused picture or driver's address fails alone", async () => {
  smtp.refuse = (address) => (address === SUPPORT_EMAIL ? null : smtpError(550, "5.1.1 Unknown"));
  smtp.refuseContent = ({ attachments }) => attachments[0] && smtpError(552, "5.3.4 Too big");
  const ticket = await postTicket(server.url, { attachments: ["picture"] });
  await ticket.call("PUT", `/attachments/picture?offset=0&size=${JPEG.length}`, JPEG);
  await deliveryBecomes(ticket, "emailed");
  const view = await viewWhen(
    ticket,
    ({ files, addressRefused }) => files[0].problem && addressRefused,
  );
  expect(view).toMatchObject({
    delivery: "emailed",
    files: [{ kind: "picture", delivery: "failed", problem: "tooLarge" }],
  });
});

test("mail that hangs holds up no other, shows as failed, and can be resent", async () => {
  smtp.onMail = ({ subject }) => subject.includes("Hangs") && new Promise(() => {});
  const hung = await Promise.all(
    [1, 2, 3, 4, 5].map(() => postTicket(server.url, { subject: "Hangs" })),
  );
  await deliveryBecomes(await postTicket(server.url), "emailed");

  const db = await openDatabase(server);
  const tenSecondsOn = (eb) => ({ dueAt: eb("dueAt", "-", 10_000) });
  await db.updateTable("ticketMails").set(tenSecondsOn).execute();
  await db.destroy();
  await viewWhen(hung[0], ({ problem }) => problem === "delayed");
  smtp.onMail = () => {};
  await hung[0].call("POST", "/resend");
  await deliveryBecomes(hung[0], "emailed");
});
