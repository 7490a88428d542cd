import { imapOptions, smtpOptions } from "../../../server/mail/connections.js";
import { providerWarnings } from "../../../server/mail/providerWarnings.js";

// Nothing here opens a connection.
test("a sign-in leaves the machine only under TLS", () => {
  expect(smtpOptions(new URL("smtp://me:pass@mail.test"), {}).requireTLS).toBe(true);
  expect(smtpOptions(new URL("smtp://relay.test"), {}).requireTLS).toBe(false);
  expect(imapOptions(new URL("imap://me:pass@mail.test"), {}).doSTARTTLS).toBe(true);
});

test.each([
  ["imaps://me:pass@outlook.office365.com", "a@x.test", ["no passwords over IMAP"]],
  ["imaps://me@outlook.office365.com", "a@x.test", []],
  ["imaps://me:pass@imap.gmail.com", "a@x.test", ["Set MAIL_FROM"]],
  ["imaps://me:pass@imap.gmail.com", "b@x.test", []],
])("the limits of %s are named when sending from %s", (imapUrl, from, words) => {
  expect(providerWarnings({ imapUrl, from, supportEmail: "A@x.test" })).toEqual(
    words.map((text) => expect.stringContaining(text)),
  );
});
