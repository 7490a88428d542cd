import { accessTopic, EVENTS_MISSED } from "../bus/bus.js";
import { describeCar, findCar, listLaps } from "./cars.js";
import { CHECK_EVERY_MS, manageConnection } from "./connection.js";
import { listMessages } from "./crewMessages.js";
import { carTopic, driverTopic } from "./topics.js";

/** A watcher with more than this unsent is dropped. It can join again, and has lost nothing. */
const MAX_UNSENT_BYTES = 512 * 1024;
const CLOCK_EVERY_MS = 10_000;
// So that a receiver's jitter does not halve the rate.
const EARLY_SHARE = 0.9;

/**
 * Serves a watcher's WebSocket. `look(connection)` gives `{carIds, accessIds}`: the cars that it may
 * see, and the users and teams whose changes could alter that. Or it ends the connection.
 */
export const serveWatcher = (app, socket, { look, seesMessages, everyMs }) => {
  const { db, bus } = app;
  const connection = manageConnection(socket, app.log);
  /** By car or access id, the function that ends its subscription. */
  const [watched, followed] = [new Map(), new Map()];
  let [unsent, unsentBytes] = [[], 0];
  /** The watched cars whose laps so far have been sent. */
  const sentIds = new Set();
  let [isLooking, mustLook] = [false, false];

  const send = (event) => new Promise((resolve) => socket.send(JSON.stringify([event]), resolve));
  const sendClock = () => send({ type: "clock", now: Date.now() });

  // Nothing goes out while it is in doubt what this watcher may see.
  const flush = () => {
    if (isLooking) return;
    const events = unsent.filter(({ carId }) => watched.has(carId)).map(({ json }) => json);
    [unsent, unsentBytes] = [[], 0];
    if (events.length > 0) socket.send(`[${events.join()}]`);
  };

  const watch = (carId) => {
    let sampledAt = -Infinity;
    return bus.subscribe(carTopic(carId), ({ type, at }, json) => {
      if (type === "message" && !seesMessages) return;
      if (type === "sample") {
        if (Math.abs(at - sampledAt) < EARLY_SHARE * everyMs) return;
        sampledAt = at;
      }
      unsentBytes += json.length;
      // A car's laps so far are waited for, one car at a time, and may be larger than the limit.
      const queuedBytes = unsentBytes + (isLooking ? 0 : socket.bufferedAmount);
      if (queuedBytes > MAX_UNSENT_BYTES) socket.terminate();
      else if (unsent.push({ carId, json }) === 1) setImmediate(flush);
    });
  };

  const follow = (id) => bus.subscribe(accessTopic(id), refresh);

  /** Makes `subscriptions` those of `ids`, and gives the ids that are new. */
  const keepSubscribed = (subscriptions, ids, subscribe) => {
    for (const [id, stop] of subscriptions) {
      if (ids.includes(id)) continue;
      stop();
      subscriptions.delete(id);
    }
    const added = ids.filter((id) => !subscriptions.has(id));
    added.forEach((id) => subscriptions.set(id, subscribe(id)));
    return added;
  };

  // It is read after subscribing, so each lap is in it or comes after it.
  const sendCar = async (id) => {
    const car = await findCar(db, id);
    if (!car) return;
    const laps = await listLaps(db, id);
    const messages = seesMessages ? await listMessages(db, id) : [];
    bus.publish(driverTopic(car.ownerId), { type: "watcherJoined" });
    await send({ type: "car", ...describeCar(car), ...JSON.parse(car.latest), laps, messages });
  };

  const lookOnce = async () => {
    const view = await look(connection);
    if (!connection.isOpen()) return;
    const { carIds, accessIds } = view;
    // A change between that look and a new subscription would go unheard.
    if (keepSubscribed(followed, [...accessIds, ...carIds], follow).length > 0) mustLook = true;
    if (mustLook) return;
    keepSubscribed(watched, carIds, watch);
    sentIds.forEach((id) => watched.has(id) || sentIds.delete(id));
    sendClock();
    for (const id of carIds.filter((each) => !sentIds.has(each))) {
      sentIds.add(id);
      await sendCar(id);
      if (mustLook) return;
    }
    send({ type: "cars", ids: carIds });
  };

  async function refresh() {
    mustLook = true;
    if (isLooking) return;
    isLooking = true;
    while (mustLook && connection.isOpen()) {
      mustLook = false;
      await lookOnce().catch(connection.fail);
    }
    isLooking = false;
    flush();
  }

  connection.onClose(
    bus.subscribe(EVENTS_MISSED, () => {
      sentIds.clear();
      refresh();
    }),
  );
  connection.onClose(() => [watched, followed].forEach((each) => keepSubscribed(each, [])));
  connection.every(CLOCK_EVERY_MS, sendClock);
  // A stream's time running out is announced by nobody.
  connection.every(CHECK_EVERY_MS, refresh);
  socket.on("message", () => connection.refuse("malformed", "A watcher sends nothing"));
  refresh();
};
