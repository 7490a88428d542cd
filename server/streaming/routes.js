import { readFileSync } from "node:fs";
import fastifyWebsocket from "@fastify/websocket";
import {
  BEARER_PROTOCOL,
  LIVE_PATH,
  LIVE_REFUSALS,
  streamingKeySchema,
} from "../../core/api/liveStream.js";
import { bearerToken } from "../accounts/identity.js";
import { HttpError } from "../http/errors.js";
import { createKeyStore } from "./keyStore.js";
import { openPodiumLink, PlatformError } from "./podiumLink.js";
import { relay } from "./relay.js";

const MAX_MESSAGE_BYTES = 1024;
const KEY_TRIES_PER_MINUTE = 10;
const { version } = JSON.parse(readFileSync(new URL("../../package.json", import.meta.url)));

const streamToken = (request) => {
  const [protocol, token] = request.headers["sec-websocket-protocol"]?.split(/, */) ?? [];
  return bearerToken(request) ?? (protocol === BEARER_PROTOCOL ? token : undefined);
};

const keyRefusal = (error) => {
  if (!(error instanceof PlatformError)) return error;
  return error.code === "unreachable"
    ? new HttpError(502, "platform_down", "Podium could not be reached. Try again later.")
    : new HttpError(422, "key_refused", "Podium did not accept that key.", { field: "key" });
};

export const streamingRoutes = async (app) => {
  const { platformStreamUrl: url, platformAppName: appName, dataDir } = app.settings;
  const openLink = (options) => openPodiumLink({ url, appName, appVersion: version, ...options });
  const keys = createKeyStore(app.db, dataDir);
  // The platform takes one sender for a key.
  const streamsByUser = new Map();

  const endStream = (userId, refusal) =>
    streamsByUser.get(userId)?.close(LIVE_REFUSALS[refusal], refusal);
  const forgetKey = async ({ userId }) => {
    await keys.remove(userId);
    endStream(userId, "noKey");
  };
  app.onEraseUserData(forgetKey);
  await app.register(fastifyWebsocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });

  app.get(
    "/streaming",
    { schema: { summary: "Whether live streaming is set up" } },
    async ({ user }) => ({
      hasPlatform: Boolean(url),
      hasKey: Boolean(user && (await keys.read(user.id))),
    }),
  );

  app.put(
    "/me/streaming-key",
    {
      onRequest: app.requireUser,
      config: { rateLimit: { max: KEY_TRIES_PER_MINUTE } },
      schema: { summary: "Sign in to the track platform", body: streamingKeySchema },
    },
    async ({ user, body }, reply) => {
      if (!url)
        throw new HttpError(409, "no_platform", "This server has no track platform set up.");
      const link = await openLink({ key: body.key }).catch((error) =>
        Promise.reject(keyRefusal(error)),
      );
      link.close();
      await keys.write(user.id, body.key);
      return reply.code(204).send();
    },
  );

  app.delete(
    "/me/streaming-key",
    { onRequest: app.requireUser, schema: { summary: "Sign out of the track platform" } },
    async ({ user }, reply) => {
      await forgetKey({ userId: user.id });
      return reply.code(204).send();
    },
  );

  const identify = async (request) => {
    const token = streamToken(request);
    request.user ??= token ? await app.findUserByToken(token) : null;
  };

  app.get(
    LIVE_PATH,
    {
      websocket: true,
      onRequest: [identify, app.requireUser],
      schema: { summary: "The live stream, a WebSocket" },
    },
    (socket, request) => {
      if (!url) return socket.close(LIVE_REFUSALS.noPlatform, "noPlatform");
      const userId = request.user.id;
      endStream(userId, "replaced");
      streamsByUser.set(userId, socket);
      socket.on(
        "close",
        () => streamsByUser.get(userId) === socket && streamsByUser.delete(userId),
      );
      return relay(socket, {
        readKey: () => keys.read(userId),
        isSignedIn: () => app.findUserByToken(streamToken(request)),
        openLink,
        onError: (error) => request.log.error(error),
      });
    },
  );
};
