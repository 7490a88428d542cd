// What the app and the server agree on for the live stream. docs/streaming.md has the messages.
import { z } from "zod";
import { t } from "../text/i18n.js";

export const LIVE_PATH = "/live";
export const WATCH_PATH = "/live/watch";
/** A link is this page with its key as the fragment, which no server or proxy logs. */
export const WATCH_PAGE = "/watch";
/** A browser cannot set a handshake's headers, so it offers one of these and then its secret. */
export const BEARER_PROTOCOL = "bearer";
export const LINK_PROTOCOL = "link";
export const LINK_KEY = /^[0-9a-f]{32}$/;

export const LIVE_LIMITS = { laps: 3000, channels: 6, name: 60, outlinePoints: 200, message: 60 };
/** A car that was not reached by then is not told: "Box this lap" would be about another lap. */
export const MESSAGE_LIFE_MS = 60_000;

/** Close codes after which trying again cannot help. */
export const LIVE_REFUSALS = {
  malformed: 4400,
  signedOut: 4401,
  keyRefused: 4403,
  noKey: 4404,
  replaced: 4409,
  erased: 4410,
  linkEnded: 4411,
};
export const TRY_AGAIN_LATER = 1013;
/** The reason that comes with TRY_AGAIN_LATER while no car streams to a link. */
export const NOT_LIVE = "notLive";

export const streamingKeySchema = z.object({
  key: z
    .string()
    .trim()
    .regex(/^[\x21-\x7e]{1,35}$/, t("streaming:errors.keyForm")),
});

export const crewMessageSchema = z.object({
  /** With the sender's own id, a repeated request sends nothing twice. */
  id: z.uuid().optional(),
  text: z
    .string()
    .overwrite((text) => text.replace(/[\s\0-\x1f\x7f]+/g, " ").trim())
    .min(1, t("streaming:errors.noMessage"))
    .max(LIVE_LIMITS.message, t("streaming:errors.longMessage", { max: LIVE_LIMITS.message })),
});
