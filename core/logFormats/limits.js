import { t } from "../text/i18n.js";

export const MAX_IMPORT_BYTES = 2_000_000_000;

/** Refuses a file, or the content of a zip, that is too large to import. */
export const checkLogSize = (byteCount, message = "logs:errors.tooLarge") => {
  if (byteCount <= MAX_IMPORT_BYTES) return;
  throw new Error(t(message, { size: Math.ceil(byteCount / 1e6), limit: MAX_IMPORT_BYTES / 1e6 }));
};
