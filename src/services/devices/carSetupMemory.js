import { defineSetting } from "../settingsService.js";

const SETUPS_KEPT = 20;

/**
 * Each adapter's `{name, setup}` by device id, the last changed last. A pairing belongs to one
 * phone, but this is backed up, and outlasts the device.
 */
export const savedCarSetups = defineSetting("carSetups", {});

export const rememberCarSetup = ({ id, name, options }) => {
  const others = Object.entries(savedCarSetups.get()).filter(([key]) => key !== id);
  const entries = [...others, [id, { name, setup: options.car }]];
  return savedCarSetups.set(Object.fromEntries(entries.slice(-SETUPS_KEPT)));
};
