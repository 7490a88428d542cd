import { caller, seedUser } from "../support/api.js";
import { laptimer } from "../support/command.js";
import { describeOnBothDatabases } from "../support/databases.js";
import { startSmtp } from "../support/smtp.js";

const NEW_PASSWORD = "a later apex";
const codeIn = (text) => text.match(/[A-Z\d]{4}-[A-Z\d]{4}-[A-Z\d]{4}/)[0];

let smtp;
beforeAll(async () => (smtp = await startSmtp()));
afterAll(() => smtp.stop());

describeOnBothDatabases(
  "a forgotten password",
  (server) => {
    const post = (action, body) => caller(server.url)("POST", `/auth/${action}`, body);
    const reset = async (handle, code) =>
      (await post("reset", { handle, code, newPassword: NEW_PASSWORD })).status;
    const mailedCode = async (handle) => {
      const mail = new Promise((resolve) => (smtp.onMail = resolve));
      expect((await post("forgot", { handle })).status).toBe(202);
      return codeIn((await mail).text);
    };

    test("an emailed code works once, for its own account, and ends tokens and other codes", async () => {
      const [user, other] = [await seedUser(server), await seedUser(server)];
      expect((await post("forgot", { handle: "nobody@example.com" })).status).toBe(202);
      const [code, later] = [
        await mailedCode(user.email.toUpperCase()),
        await mailedCode(user.handle),
      ];
      expect(smtp.mailsTo("nobody@example.com")).toEqual([]);

      expect(await reset(other.handle, code)).toBe(403);
      const typed = code.toLowerCase().replaceAll("-", " ");
      expect(
        (await Promise.all([reset(user.handle, typed), reset(user.email, typed)])).sort(),
      ).toEqual([204, 403]);
      expect(await reset(user.handle, later)).toBe(403);
      expect((await user.call("GET", "/me")).status).toBe(401);
      const { body } = await post("signin", { handle: user.email, password: NEW_PASSWORD });
      expect(body.user.id).toBe(user.id);
    });

    test("the operator can issue a code, which expires", async () => {
      const user = await seedUser(server);
      const code = codeIn((await laptimer(server.settings, "reset-password", user.handle)).output);
      const age = (byMs) =>
        server.db
          .updateTable("resetCodes")
          .set((eb) => ({ expiresAt: eb("expiresAt", "-", byMs) }))
          .execute();
      await age(31 * 60_000);
      expect(await reset(user.handle, code)).toBe(403);
      await age(-5 * 60_000);
      expect(await reset(user.handle, code)).toBe(204);
    });
  },
  () => ({ SMTP_URL: smtp.url, SUPPORT_EMAIL: "support@example.com" }),
);
