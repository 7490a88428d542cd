import fastifyWebsocket from "@fastify/websocket";
import { z } from "zod";
import {
  BEARER_PROTOCOL,
  crewMessageSchema,
  LINK_PROTOCOL,
  LIVE_PATH,
  NOT_LIVE,
  TRY_AGAIN_LATER,
  WATCH_PATH,
} from "../../core/api/liveStream.js";
import { startRepeatingJob } from "../../core/utils/repeatingJob.js";
import { bearerToken } from "../accounts/identity.js";
import { HttpError, notFound } from "../http/errors.js";
import {
  deleteCar,
  deleteCarsOf,
  deleteOldCars,
  describeCar,
  findCar,
  followLink,
  listCarsFor,
  listTeamIds,
  revokeLink,
  updateCars,
} from "./cars.js";
import { serveCar } from "./carSocket.js";
import { deleteMessagesOf, sendMessage } from "./crewMessages.js";
import { servePodium } from "./podium/routes.js";
import { carTopic, driverTopic } from "./topics.js";
import { serveWatcher } from "./watcherSocket.js";

const MAX_MESSAGE_BYTES = 4096;
const CREW_MESSAGES_PER_MINUTE = 12;
// Everyone on a circuit's Wi-Fi has one address, and they all come back together after a restart.
const JOINS_PER_MINUTE = 3000;
// Of one link or account. Each may hold half a megabyte.
const MOST_WATCHERS = 2000;
const UPKEEP_EVERY_MS = 60_000;

const params = z.object({ id: z.string().regex(/^\w{1,64}$/) });
const watchQuery = z.object({ everyMs: z.coerce.number().min(0).max(60_000).default(0) });

const offeredAfter = (name, { headers }) => {
  const [protocol, secret] = headers["sec-websocket-protocol"]?.split(/, */) ?? [];
  return protocol === name ? secret : undefined;
};
const tokenOf = (request) => bearerToken(request) ?? offeredAfter(BEARER_PROTOCOL, request);
const linkKeyOf = (request) => offeredAfter(LINK_PROTOCOL, request);

export const streamingRoutes = async (app) => {
  const { db, bus } = app;
  const onRequest = app.requireUser;
  await app.register(fastifyWebsocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  const podium = servePodium(app);
  const broadcasts = new Set();
  /** By open socket, the link or account that it watches with. */
  const viewers = new Map();

  const upkeep = startRepeatingJob({
    job: async () => {
      const ids = [...broadcasts].filter((each) => !each.hasEnded()).map(({ id }) => id);
      if (ids.length > 0) await updateCars(db, ids, { seenAt: Date.now() });
      await deleteOldCars(db);
    },
    waitMs: () => UPKEEP_EVERY_MS,
    onError: (error) => app.log.error(error),
  });
  app.addHook("onClose", upkeep.stop);

  app.onEraseUserData(async ({ userId }) => {
    await podium.forgetKey(userId);
    bus.publish(driverTopic(userId), { type: "erased" });
    await deleteMessagesOf(db, userId);
    bus.accessChanged(...(await deleteCarsOf(db, userId)));
  });

  const isSignedIn = (request) => app.findUserByToken(tokenOf(request));
  const identify = async (request) => {
    if (tokenOf(request)) request.user ??= await isSignedIn(request);
  };

  app.get(LIVE_PATH, {
    websocket: true,
    onRequest: [identify, onRequest],
    schema: { summary: "A car's live stream, a WebSocket" },
    handler: (socket, request) =>
      serveCar(app, socket, {
        userId: request.user.id,
        isSignedIn: () => isSignedIn(request),
        podium,
        broadcasts,
      }),
  });

  const requireUserOrLink = async (request) => {
    if (!linkKeyOf(request)) await app.requireUser(request);
  };

  const lookByLink = (key) => async (connection) => {
    const { car, hasEnded } = await followLink(db, key);
    if (car) return { carIds: [car.id], accessIds: [] };
    return hasEnded ? connection.refuse("linkEnded") : connection.putOff(NOT_LIVE);
  };

  const lookAsUser = (request) => async (connection) => {
    if (!(await isSignedIn(request))) return connection.refuse("signedOut");
    const userId = request.user.id;
    const accessIds = [userId, ...(await listTeamIds(db, userId))];
    return { carIds: (await listCarsFor(db, userId)).map(({ id }) => id), accessIds };
  };

  app.get(WATCH_PATH, {
    websocket: true,
    onRequest: [identify, requireUserOrLink],
    config: { rateLimit: { max: JOINS_PER_MINUTE } },
    schema: { summary: "Watch your teams' cars or a link's, a WebSocket", querystring: watchQuery },
    handler: (socket, request) => {
      const key = linkKeyOf(request);
      const viewer = key ?? request.user.id;
      if ([...viewers.values()].filter((other) => other === viewer).length >= MOST_WATCHERS) {
        return socket.close(TRY_AGAIN_LATER, "tooManyWatchers");
      }
      viewers.set(socket, viewer);
      socket.on("close", () => viewers.delete(socket));
      const look = key ? lookByLink(key) : lookAsUser(request);
      serveWatcher(app, socket, { look, seesMessages: !key, ...request.query });
    },
  });

  app.get("/live/cars", {
    onRequest,
    schema: { summary: "The cars that you can watch now" },
    handler: async ({ user }) =>
      (await listCarsFor(db, user.id)).map(describeCar).map(({ outline, ...car }) => car),
  });

  app.post("/live/cars/:id/messages", {
    onRequest,
    config: { rateLimit: { max: CREW_MESSAGES_PER_MINUTE } },
    schema: {
      summary: "Send a short message to a teammate's car",
      params,
      body: crewMessageSchema,
    },
    handler: async ({ user, params: { id }, body }, reply) => {
      const car = (await listCarsFor(db, user.id)).find((each) => each.id === id);
      if (!car) throw notFound("The car");
      if (car.endedAt) throw new HttpError(409, "session_ended", "That session has ended.");
      return reply.code(201).send(await sendMessage(app, car, { ...body, authorId: user.id }));
    },
  });

  app.delete("/live/cars/:id", {
    onRequest,
    schema: { summary: "End your own stream, and delete what it stored", params },
    handler: async ({ user, params: { id } }, reply) => {
      const car = await findCar(db, id);
      if (car?.ownerId !== user.id) throw notFound("The car");
      if (!car.endedAt) bus.publish(driverTopic(user.id), { type: "erased" });
      await deleteCar(db, id);
      bus.accessChanged(id);
      return reply.code(204).send();
    },
  });

  app.delete("/live/cars/:id/link", {
    onRequest,
    schema: { summary: "Revoke the link to your own car", params },
    handler: async ({ user, params: { id } }, reply) => {
      if ((await findCar(db, id))?.ownerId !== user.id) throw notFound("The car");
      await revokeLink(db, id);
      bus.accessChanged(id);
      bus.publish(carTopic(id), { type: "details", car: id, hasLink: false });
      return reply.code(204).send();
    },
  });
};
