import { t } from "../../../core/text/i18n.js";

/**
 * A call that failed. `status` is absent when no reply came: then `code` is "offline", "timeout",
 * "cancelled", "noServer", or "blocked" by the data policy.
 */
export class ApiError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    Object.assign(this, { name: "ApiError", code, ...details });
  }
}

export const blockedError = (reason) => new ApiError("blocked", t(`cloud:blocked.${reason}`));
export const cancelledError = () => new ApiError("cancelled", t("common:errors.cancelled"));
export const signedOutError = () => new ApiError("signed_out", t("cloud:errors.signedOut"));

/** Whether the same call may work later with nothing changed by the user. */
export const isTemporary = ({ code, status }) =>
  ["offline", "timeout", "bad_reply"].includes(code) ||
  [408, 429].includes(status) ||
  status >= 500;
