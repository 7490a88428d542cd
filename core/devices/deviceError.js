import { t } from "../text/i18n.js";

/** Its `code` is a key under "problems" in the devices text, which says what to do. */
export class DeviceError extends Error {
  constructor(code, cause) {
    super(t(`devices:problems.${code}`));
    Object.assign(this, { name: "DeviceError", code, cause });
  }
}

/** What a device's status shows for `error`. A library's own codes mean nothing to the driver. */
export const problemOf = (error, otherwise = "failed") =>
  error instanceof DeviceError ? error.code : otherwise;
