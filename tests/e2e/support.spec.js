import { startDovecot } from "../support/dovecot.js";
import { SUPPORT_EMAIL, writeReply } from "../support/mailClient.js";
import { smtpError, startSmtp } from "../support/smtp.js";
import { eventually, mailSettings } from "../support/tickets.js";
import { connectBy, signInFromTabs } from "./support/cloud.js";
import { button, pickWith, text } from "./support/controls.js";
import { test as base, expect } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";

const SUBJECT = "GPS rate is low 鈴鹿 🏁";
const BODY = "Мой приёмник shows 1 Hz.";
const EMAIL = "driver@example.com";
const PNG = Buffer.from("89504e470d0a1a0a0000000d49484452", "hex");
// News comes with the next look at the server.
const POLL = { timeout: 30_000 };

const withMail = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  mail: async ({}, use) => {
    const [smtp, dovecot] = await Promise.all([startSmtp(), startDovecot()]);
    await use({ smtp, dovecot });
    await Promise.all([smtp.stop(), dovecot.stop()]);
  },
  serverSettings: ({ mail }, use) => use(mailSettings(mail.smtp, mail.dovecot)),
});

const field = (page, name) => page.getByRole("textbox", { name });

const openHelp = async (page) => {
  await button(page, "Help").click();
  await button(page, /All help pages/).click();
};

const fillTicket = async (page) => {
  await field(page, "Subject").fill(SUBJECT);
  await field(page, "Message").fill(BODY);
  await field(page, "Your email").fill(EMAIL);
};

const attachPicture = async (page, buffer) => {
  await pickWith(button(page, /Attach a picture/), {
    name: "dash.png",
    mimeType: "image/png",
    buffer,
  });
  await expect(text(page, "dash.png")).toBeVisible();
};

withMail(
  "a ticket written offline survives a reload, goes once, and gets its answer",
  async ({ app, context, mail }) => {
    const { smtp, dovecot } = mail;
    await context.setOffline(true);
    await openHelp(app);
    await button(app, /Ask support/).click();
    await fillTicket(app);
    await button(app, /See what is sent/).click();
    const previewed = await app.getByTestId("diagnostics-text").textContent();
    await button(app, "Include these").click();
    await attachPicture(app, PNG);
    await button(app, "Send ticket").click();
    await expect(text(app, "Sending failed, and nothing is lost")).toBeVisible();

    // A phone has the app installed. A browser must fetch it, so for the reload only tickets are cut off.
    await context.route("**/tickets", (route) => route.abort());
    await context.setOffline(false);
    await app.reload();
    await openHelp(app);
    await button(app, /My tickets/).click();
    await context.setOffline(true);
    await context.unrouteAll();
    await button(app, new RegExp(SUBJECT)).click();
    await expect(text(app, "Not sent yet")).toBeVisible();
    expect(smtp.mails).toEqual([]);

    await context.setOffline(false);
    const sent = await eventually(() =>
      smtp.mailsTo(SUPPORT_EMAIL).find((each) => each.text.includes(BODY)),
    );
    expect(sent.subject).toContain(SUBJECT);
    expect(sent.attachments[0].content.toString().replaceAll("\r", "")).toBe(previewed);
    await expect(text(app, sent.subject.match(/LT-[\w-]+/)[0])).toBeVisible();
    await eventually(() =>
      smtp.mails.some(({ attachments }) => attachments[0]?.content.equals(PNG)),
    );

    await dovecot.deliver(await writeReply(sent, { answer: "Set it to 10 Hz ✅" }));
    await expect(text(app, "Set it to 10 Hz ✅")).toHaveText("Set it to 10 Hz ✅", POLL);
    await field(app, "Your reply").fill("That worked.");
    await button(app, "Send reply").dblclick();
    await eventually(() => smtp.mails.some((each) => each.text.includes("That worked.")));
    await button(app, "Close ticket").click();
    await expect(text(app, /^Closed$/)).toBeVisible();
    for (const words of [BODY, "That worked."])
      expect(smtp.mails.filter((each) => each.text.includes(words))).toHaveLength(1);
  },
);

withMail(
  "each thing that fails says so, and stays with its account",
  async ({ app, mail: { smtp } }) => {
    await signInFromTabs(app, "driver", { isNew: true });
    await connectBy(app, "cellular");
    smtp.refuse = (address) => smtpError(address === SUPPORT_EMAIL ? 451 : 550, "No");
    smtp.refuseContent = ({ attachments }) => attachments[0] && smtpError(552, "5.3.4 Too big");
    let finishUpload;
    const uploadMayEnd = new Promise((resolve) => (finishUpload = resolve));
    await app.route(/files\/picture\?offset=[1-9]/, (route) =>
      uploadMayEnd.then(() => route.continue()),
    );

    await openHelp(app);
    await button(app, /Ask support/).click();
    await fillTicket(app);
    await attachPicture(app, Buffer.concat([PNG], 1e6));
    await button(app, "Send ticket").click();
    await expect(text(app, "Stored, but the email failed")).toBeVisible(POLL);
    await expect(text(app, "Email to you is refused")).toBeVisible(POLL);
    await expect(app.getByRole("progressbar", { name: /dash.png/ })).toBeVisible();
    await inspect(app, "ticket-failed");

    smtp.refuse = () => null;
    finishUpload();
    await expect(text(app, "too large for support's mail server")).toBeVisible(POLL);
    await expect(text(app, /^Emailed$/)).toBeVisible(POLL);
    await inspect(app, "picture-refused");

    for (let screens = 3; screens > 0; screens -= 1) await button(app, "Back").click();
    await button(app, /Account/).click();
    await button(app, /Sign out/).click();
    await openHelp(app);
    await expect(text(app, "None yet")).toBeVisible();
  },
);

base(
  "a draft is kept as typed, is checked, and says when the server cannot email it",
  async ({ app }) => {
    await openHelp(app);
    await button(app, /Ask support/).click();
    await button(app, "Send ticket").click();
    await expect(text(app, "Write a subject.")).toBeVisible();
    await fillTicket(app);
    await expect(text(app, "These may answer it now")).toBeVisible();
    await button(app, "Help").click();
    await button(app, "Ask support").click();
    await expect(field(app, "Message")).toHaveValue(BODY);
    await expect(app.getByLabel("Message", { exact: true })).toHaveCount(1);
    await button(app, "Back").click();
    await expect(text(app, "1 ticket")).toBeVisible();

    await app.reload();
    await openHelp(app);
    await button(app, /Ask support/).click();
    await expect(field(app, "Message")).toHaveValue(BODY);
    await button(app, "Send ticket").click();
    await expect(text(app, "Stored, but not emailed")).toBeVisible();

    await button(app, "Delete ticket").click();
    await app.getByRole("button", { name: "Delete", exact: true }).click();
    await expect(text(app, "None yet")).toBeVisible();
  },
);

base(
  "help is searched offline, and the guide has the same page",
  async ({ app, context, server }) => {
    await context.setOffline(true);
    await openHelp(app);
    await app.getByLabel("Search help").fill("windscren");
    await button(app, /Mounting the phone/).click();
    const advice = await text(app, "low and forward in your view").textContent();

    await context.setOffline(false);
    await app.goto(`${server.url}/guide`);
    await app.getByRole("link", { name: "Mounting the phone" }).click();
    await expect(app.getByText(advice)).toBeVisible();
  },
);
