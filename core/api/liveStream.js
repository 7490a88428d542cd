// What the app and the server agree on for the live stream. docs/streaming.md has the messages.
import { z } from "zod";
import { t } from "../text/i18n.js";

export const LIVE_PATH = "/live";
/** A browser cannot set a handshake's headers, so it offers this protocol and then its token. */
export const BEARER_PROTOCOL = "bearer";

/** Close codes after which trying again cannot help. */
export const LIVE_REFUSALS = {
  malformed: 4400,
  signedOut: 4401,
  keyRefused: 4403,
  noKey: 4404,
  replaced: 4409,
  noPlatform: 4503,
};

export const streamingKeySchema = z.object({
  key: z
    .string()
    .trim()
    .regex(/^[\x21-\x7e]{1,35}$/, t("streaming:errors.keyForm")),
});
