import { concatBytes } from "@noble/hashes/utils.js";
import { Inflate } from "fflate";
import { t } from "../text/i18n.js";

// Deflate swells by 1,000 at most, so each step is quick.
const STEP_BYTES = 1024;

export const tooLargeError = () =>
  Object.assign(new Error(t("cloud:errors.logTooLarge")), { code: "logTooLarge" });

/** For another's data: `inflateSync` works through the whole stream, whatever size it was promised. */
export const inflateWithin = (bytes, maxBytes) => {
  const parts = [];
  let size = 0;
  const stream = new Inflate((part) => {
    if ((size += part.length) > maxBytes) throw tooLargeError();
    parts.push(part);
  });
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    stream.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  }
  return concatBytes(...parts);
};
