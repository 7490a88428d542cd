import { readFileSync } from "node:fs";
import { streamingKeySchema } from "../../../core/api/liveStream.js";
import { HttpError } from "../../http/errors.js";
import { driverTopic } from "../topics.js";
import { createKeyStore } from "./keyStore.js";
import { openPodiumLink, PlatformError } from "./podiumLink.js";
import { createPodiumRelays } from "./relay.js";

const KEY_TRIES_PER_MINUTE = 10;
const { version } = JSON.parse(readFileSync(new URL("../../../package.json", import.meta.url)));

const keyRefusal = (error) => {
  if (!(error instanceof PlatformError)) return error;
  return error.code === "unreachable"
    ? new HttpError(502, "platform_down", "Podium could not be reached. Try again later.")
    : new HttpError(422, "key_refused", "Podium did not accept that key.", { field: "key" });
};

/** Adds the routes for a user's streaming key. Gives the relays' `join`, and `forgetKey`. */
export const servePodium = (app) => {
  const { platformStreamUrl: url, platformAppName: appName, dataDir } = app.settings;
  const openLink = (options) => openPodiumLink({ url, appName, appVersion: version, ...options });
  const keys = createKeyStore(app.db, dataDir);
  const relays = createPodiumRelays({
    bus: app.bus,
    readKey: async (userId) => url && keys.read(userId),
    openLink,
    onError: (error) => app.log.error(error),
  });
  app.addHook("onClose", async () => relays.close());

  const forgetKey = async (userId) => {
    await keys.remove(userId);
    app.bus.publish(driverTopic(userId), { type: "keyRemoved" });
  };

  app.get("/streaming", {
    schema: { summary: "Whether streaming to the track platform is set up" },
    handler: async ({ user }) => ({
      hasPlatform: Boolean(url),
      hasKey: Boolean(user && (await keys.read(user.id))),
    }),
  });

  app.put("/me/streaming-key", {
    onRequest: app.requireUser,
    config: { rateLimit: { max: KEY_TRIES_PER_MINUTE } },
    schema: { summary: "Sign in to the track platform", body: streamingKeySchema },
    handler: async ({ user, body }, reply) => {
      if (!url)
        throw new HttpError(409, "no_platform", "This server has no track platform set up.");
      const link = await openLink({ key: body.key }).catch((error) =>
        Promise.reject(keyRefusal(error)),
      );
      link.close();
      await keys.write(user.id, body.key);
      return reply.code(204).send();
    },
  });

  app.delete("/me/streaming-key", {
    onRequest: app.requireUser,
    schema: { summary: "Sign out of the track platform" },
    handler: async ({ user }, reply) => {
      await forgetKey(user.id);
      return reply.code(204).send();
    },
  });

  return { join: relays.join, forgetKey };
};
