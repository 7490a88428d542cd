import { expect } from "@playwright/test";
import { PASSWORD } from "../../support/api.js";
import { button, openTab } from "./controls.js";

/** On the Account screen, signs in. With `isNew` it creates the account. */
export const enterAccount = async (page, handle, { isNew, password = PASSWORD } = {}) => {
  if (isNew) {
    await page.getByRole("radio", { name: "New account" }).click();
    await page.getByLabel("Email").fill(`${handle}@example.com`);
  }
  await page.getByLabel("Handle").fill(handle);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, isNew ? "Create account" : "Sign in").click();
};

/** From any tab, signs in and ends on the Cloud tab. */
export const signInFromTabs = async (page, handle, options) => {
  await openTab(page, "Cloud");
  await button(page, "Sign in or create an account").click();
  await enterAccount(page, handle, options);
  await expect(button(page, /New team/)).toBeVisible();
};

/** From the Cloud tab, creates a team with one more member, and ends on its page. */
export const createTeamWith = async (page, name, handle) => {
  await button(page, /New team/).click();
  await page.getByLabel("Team name").fill(name);
  await button(page, "Create team").click();
  await button(page, /Invite a member/).click();
  await page.getByLabel("Handle").fill(handle);
  await button(page, "Invite").click();
  await expect(page.getByText("Members (2 of 50)")).toBeVisible();
};

/** Makes the browser report a "cellular" or a "wifi" connection. */
export const connectBy = (page, type) =>
  page.evaluate((value) => {
    Object.defineProperty(navigator.connection, "type", { value, configurable: true });
    navigator.connection.dispatchEvent(new Event("change"));
  }, type);
