import { z } from "zod";
import { t } from "../text/i18n.js";

// The app's forms and the server's routes both check input with these.

export const MAX_TEAM_MEMBERS = 50;
export const RESET_CODE_MINUTES = 30;

/** One line of a user's text. PostgreSQL cannot store a NUL, and no name needs a control code. */
const lineOfText = (max) =>
  z
    .string(t("account:rules.text"))
    .trim()
    .max(max, t("account:rules.tooLong", { max }))
    .regex(/^\P{Cc}*$/u, t("account:rules.oneLine"));

const handle = z
  .string(t("account:rules.handle"))
  .trim()
  .min(2, t("account:rules.handleShort"))
  .max(32, t("account:rules.handleLong"))
  .regex(/^[A-Za-z0-9._-]*$/, t("account:rules.handleCharacters"));

const knownHandle = lineOfText(64).min(1, t("account:rules.handle"));

const handleOrEmail = lineOfText(254).min(1, t("account:rules.handleOrEmail"));

const anyPassword = z.string(t("account:rules.password")).max(256, t("account:rules.passwordLong"));
const newPassword = anyPassword.min(8, t("account:rules.passwordShort"));
const knownPassword = anyPassword.min(1, t("account:rules.yourPassword"));

const email = lineOfText(254).pipe(z.email(t("account:rules.email")));

export const signUpSchema = z.object({ handle, email, password: newPassword });
export const forgotPasswordSchema = z.object({ handle: handleOrEmail });
export const signInSchema = forgotPasswordSchema.extend({ password: knownPassword });
export const resetPasswordSchema = forgotPasswordSchema.extend({
  code: lineOfText(40).min(1, t("account:rules.code")),
  newPassword,
});
export const changePasswordSchema = z.object({ password: knownPassword, newPassword });
export const deleteAccountSchema = z.object({ password: knownPassword });
export const teamSchema = z.object({ name: lineOfText(60).min(1, t("account:rules.teamName")) });
export const inviteSchema = z.object({ handle: knownHandle });
