import { signUp } from "../support/api.js";
import { laptimer } from "../support/command.js";
import { button, openTab, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";

test("with no mail, the operator's code resets a password and signs in", async ({
  app,
  server,
}) => {
  const { handle, email } = await signUp(server.url, "forgetful");
  const nameField = app.getByRole("textbox", { name: "Handle or email" }).last();
  await openTab(app, "Cloud");
  await button(app, "Sign in or create an account").click();
  await button(app, "Forgot password?").click();
  await nameField.fill(email);
  await button(app, "Email me a code").click();
  await expect(text(app, "This server sends no email")).toBeVisible();

  const { output } = await laptimer({ DATA_DIR: server.dataDir }, "reset-password", handle);
  await button(app, "I have a code").click();
  await app.getByRole("textbox", { name: "Code" }).fill(output.match(/: (\S+)/)[1]);
  await nameField.fill(email);
  await app.getByLabel("New password").fill("a later apex");
  await inspect(app, "password-reset");
  await button(app, "Set password and sign in").click();
  await expect(button(app, /^forgetful/)).toBeVisible();
});
