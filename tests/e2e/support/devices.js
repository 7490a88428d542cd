import { expect } from "@playwright/test";
import { button } from "./controls.js";

export const startAdding = async (page, type) => {
  await button(page, /Add device/).click();
  await button(page, new RegExp(type)).click();
};

/** Adds a simulated device, and ends on its page. */
export const addSimulator = async (page, type, name) => {
  await startAdding(page, type);
  await button(page, new RegExp(`Simulated ${name}`))
    .last()
    .click();
  await expect(button(page, "Edit device")).toBeVisible();
};
