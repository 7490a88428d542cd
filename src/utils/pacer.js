import { t } from "../../core/text/i18n.js";

const SLICE_MS = 8;

/**
 * For long work on the app's one thread. `await pace()` between its steps lets the screen draw
 * about once a frame, and throws an error with the code "cancelled" once `signal` is aborted.
 */
export const createPacer = (signal) => {
  let dueAt = performance.now() + SLICE_MS;
  return async () => {
    if (performance.now() >= dueAt) {
      await new Promise((resolve) => setTimeout(resolve));
      dueAt = performance.now() + SLICE_MS;
    }
    if (signal?.aborted)
      throw Object.assign(new Error(t("common:errors.cancelled")), { code: "cancelled" });
  };
};
