import { z } from "zod";

// The app's forms and the server's routes both check input with these.

export const MAX_TEAM_MEMBERS = 50;

/** One line of a user's text. PostgreSQL cannot store a NUL, and no name needs a control code. */
const lineOfText = (max) =>
  z
    .string("Enter some text.")
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .regex(/^\P{Cc}*$/u, "Use one line of plain text.");

const handle = z
  .string("Enter a handle.")
  .trim()
  .min(2, "Use at least 2 characters.")
  .max(32, "Use at most 32 characters.")
  .regex(/^[A-Za-z0-9._-]*$/, "Use only A to Z, digits, dots, dashes and underscores.");

const knownHandle = lineOfText(64).min(1, "Enter a handle.");

const anyPassword = z.string("Enter a password.").max(256, "Use at most 256 characters.");
const newPassword = anyPassword.min(8, "Use at least 8 characters.");
const knownPassword = anyPassword.min(1, "Enter your password.");

const email = lineOfText(254).pipe(z.email("Enter an email address, such as name@example.com."));

export const signUpSchema = z.object({ handle, email, password: newPassword });
export const signInSchema = z.object({ handle: knownHandle, password: knownPassword });
export const changePasswordSchema = z.object({ password: knownPassword, newPassword });
export const deleteAccountSchema = z.object({ password: knownPassword });
export const teamSchema = z.object({ name: lineOfText(60).min(1, "Enter a team name.") });
export const inviteSchema = z.object({ handle: knownHandle });
