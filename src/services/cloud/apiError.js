/**
 * A call that failed. `status` is absent when no reply came: then `code` is "offline", "timeout",
 * "cancelled", "noServer", or "blocked" with the data policy's `reason`.
 */
export class ApiError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    Object.assign(this, { name: "ApiError", code, ...details });
  }
}

const BLOCKED = {
  mobileDataPaused: "Mobile data is paused. Join Wi-Fi, or resume it under Data use.",
  needsUnmetered: "This waits for an unmetered network. You can change that under Data use.",
  overCap: "This would pass your monthly mobile data cap. You can raise it under Data use.",
  askNetwork: "Say whether this network is metered, under Data use.",
  sessionRunning: "This waits until the session ends.",
};

export const blockedError = (reason) => new ApiError("blocked", BLOCKED[reason], { reason });

/** Whether the same call may work later with nothing changed by the user. */
export const isTemporary = ({ code, status }) =>
  ["offline", "timeout", "bad_reply"].includes(code) ||
  [408, 429].includes(status) ||
  status >= 500;
