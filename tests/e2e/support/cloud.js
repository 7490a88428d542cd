import { expect } from "@playwright/test";
import { PASSWORD } from "../../support/api.js";

const button = (page, name) => page.getByRole("button", { name, exact: true });

export const openCloudTab = (page) => page.getByRole("tab", { name: /Cloud/ }).click();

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
  await openCloudTab(page);
  await button(page, "Sign in or create an account").click();
  await enterAccount(page, handle, options);
  await expect(page.getByRole("button", { name: /New team/ })).toBeVisible();
};
