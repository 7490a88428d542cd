import { cancelledError } from "../cloud/apiError.js";

export const rejectOnAbort = (signal) =>
  new Promise((_, reject) => {
    if (signal.aborted) reject(cancelledError());
    else signal.addEventListener("abort", () => reject(cancelledError()));
  });

export const pause = (ms, signal) =>
  new Promise((resolve, reject) => {
    const abort = () => {
      clearTimeout(timer);
      reject(cancelledError());
    };
    const timer = setTimeout(() => {
      signal.removeEventListener("abort", abort);
      resolve();
    }, ms);
    if (signal.aborted) abort();
    else signal.addEventListener("abort", abort);
  });
