import { t } from "../../../core/text/i18n.js";
import { ApiError } from "../cloud/apiError.js";

export const cancelled = () => new ApiError("cancelled", t("common:errors.cancelled"));

export const rejectOnAbort = (signal) =>
  new Promise((_, reject) => {
    if (signal.aborted) reject(cancelled());
    else signal.addEventListener("abort", () => reject(cancelled()));
  });

export const pause = (ms, signal) =>
  new Promise((resolve, reject) => {
    const abort = () => {
      clearTimeout(timer);
      reject(cancelled());
    };
    const timer = setTimeout(() => {
      signal.removeEventListener("abort", abort);
      resolve();
    }, ms);
    if (signal.aborted) abort();
    else signal.addEventListener("abort", abort);
  });
