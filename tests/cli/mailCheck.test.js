import { laptimer } from "../support/command.js";
import { writeReply } from "../support/mailClient.js";
import { startMailProvider } from "../support/mailProvider.js";
import { startServer } from "../support/server.js";
import { deliveryBecomes, mailAbout, mailSettings, postTicket } from "../support/tickets.js";

let provider;
const check = (changes) =>
  laptimer({ ...provider.settings, ...changes }, "mail", "check", "--wait", "0");

describe("with TLS and a password", () => {
  beforeAll(async () => {
    provider = await startMailProvider();
  });
  afterAll(() => provider.stop());

  const inBothUrls = (from, to) => ({
    SMTP_URL: provider.settings.SMTP_URL.replace(from, to),
    IMAP_URL: provider.settings.IMAP_URL.replace(from, to),
  });

  test("the check sends a message and reads it back", async () => {
    const { failed, output } = await check({ MAIL_FROM: "tickets@laptimer.test" });
    expect(output).toMatch(/from tickets@laptimer.test to support@.*Read it back from INBOX/s);
    expect(failed).toBe(false);
  });

  test("a wrong password is named for each server, and never printed", async () => {
    const { failed, output } = await check(inBothUrls("word", "mistyped"));
    expect(output).toMatch(/sign-in in SMTP_URL was refused.*sign-in in IMAP_URL was refused/s);
    expect(output).not.toContain("mistyped");
    expect(failed).toBe(true);
  });

  test("a certificate that is not trusted is named", async () => {
    const { output } = await check({ NODE_EXTRA_CA_CERTS: "" });
    expect(output).toMatch(/Sending.*certificate is not trusted.*\n.*Reading.*certificate is not/);
  });

  test("a missing sign-in and a missing folder are named", async () => {
    const { output } = await check({
      SMTP_URL: `smtps://127.0.0.1:${provider.smtp.port}`,
      IMAP_URL: `${provider.settings.IMAP_URL}/Tickets`,
    });
    expect(output).toMatch(/wants a user and password in SMTP_URL.*doesn't exist: Tickets/s);
  });

  test("a message that goes to another mailbox or folder is traced", async () => {
    expect((await check({ SUPPORT_EMAIL: "other@laptimer.test" })).output).toMatch(
      "did not reach INBOX",
    );
    provider.smtp.onMail = ({ source }) => provider.dovecot.deliver(source, "Junk");
    expect(await check()).toEqual({
      failed: true,
      output: expect.stringContaining("went to Junk"),
    });
  });
});

describe("with OAuth", () => {
  beforeAll(async () => {
    provider = await startMailProvider({ withOauth: true });
  });
  afterAll(() => provider.stop());

  test("the check signs in as the client, and names a wrong secret", async () => {
    expect(await check()).toEqual({
      failed: false,
      output: expect.stringContaining("Read it back"),
    });
    expect((await check({ MAIL_OAUTH_CLIENT_SECRET: "other" })).output).toMatch("invalid_client");
  });

  test("a ticket is answered by way of a refresh token, though access is revoked midway", async () => {
    const { smtp, dovecot, oauth, settings } = provider;
    const server = await startServer({
      ...mailSettings(smtp, dovecot),
      ...settings,
      MAIL_OAUTH_REFRESH_TOKEN: oauth.refreshToken,
    });
    try {
      const ticket = await postTicket(server.url);
      const mail = await mailAbout(smtp, ticket);
      await deliveryBecomes(ticket, "emailed");
      oauth.tokens.clear();
      await dovecot.deliver(await writeReply(mail, { answer: "Move the line." }));
      expect((await mailAbout(smtp, ticket, ticket.email, 1)).text).toContain("Move the line.");
      expect(server.output()).not.toContain("invalid_grant");
    } finally {
      await server.stop();
    }
  });
});

test.each([
  [{}, "SMTP_URL is not set"],
  [{ SMTP_URL: "smtp://127.0.0.1:1" }, "SUPPORT_EMAIL: is needed when SMTP_URL is set"],
  [
    { MAIL_OAUTH_URL: "https://127.0.0.1:1", MAIL_OAUTH_CLIENT_ID: "a" },
    "SECRET or MAIL_OAUTH_REFRESH",
  ],
])("what %j lacks is named", async (settings, words) => {
  expect(await laptimer(settings, "mail", "check")).toEqual({
    failed: true,
    output: expect.stringContaining(words),
  });
});
