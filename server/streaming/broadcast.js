import { LIVE_LIMITS, MESSAGE_LIFE_MS } from "../../core/api/liveStream.js";
import { digestLaps } from "../../core/live/lapDigests.js";
import { accessTopic, EVENTS_MISSED } from "../bus/bus.js";
import { findCar, keepLaps, listLaps, openCar, storeLaps, updateCars } from "./cars.js";
import { listMessages, noteReceipt } from "./crewMessages.js";
import { carTopic, driverTopic } from "./topics.js";

// Watchers who join together share one repeat of the car's latest data.
const GREETING_MS = 100;
/** How much slower than the server's a phone's clock may run. */
const CLOCK_DRIFT = 0.001;

/** Dates a session's times on the server's clock, by the message that was quickest to arrive. */
const createDating = () => {
  let quickest = { zeroAt: Infinity, heardAt: 0 };
  return (tMs) => {
    const now = Date.now();
    const zeroAt = quickest.zeroAt + CLOCK_DRIFT * (now - quickest.heardAt);
    if (zeroAt + tMs < now) return Math.round(zeroAt + tMs);
    quickest = { zeroAt: now - tMs, heardAt: now };
    return now;
  };
};

const summaryOf = ({ details }, laps) => ({
  lapCount: laps.length,
  lapDigests: digestLaps(laps),
  hasDetails: details !== "{}",
});

/**
 * Carries one session to its watchers, and their messages back. What a late joiner needs is stored
 * before it is published. `onReach({team, link})` hears which of the two the stream has.
 */
export const openBroadcast = async (app, { userId, start, reply, onReach, onError }) => {
  const { db, bus } = app;
  const car = await openCar(db, userId, start);
  const { id } = car;
  const topic = carTopic(id);
  const held = summaryOf(car, await listLaps(db, id));
  const latest = JSON.parse(car.latest);
  const newestMs = { sample: -Infinity, status: -Infinity };
  const dateOf = createDating();
  let passedOn = new Set();
  let greeting = null;
  let hasEnded = false;

  const publish = (event, carId = id) => bus.publish(carTopic(carId), { ...event, car: carId });
  const reportReach = (now) =>
    onReach({ team: Boolean(now?.teamId), link: Boolean(now?.linkHash) });
  const checkReach = () => findCar(db, id).then(reportReach).catch(onError);

  const passOnMessages = async () => {
    const due = (await listMessages(db, id)).filter(
      ({ state, sentAt }) => state === "sent" && Date.now() - sentAt < MESSAGE_LIFE_MS,
    );
    for (const { state, sentAt, ...message } of due) {
      if (!passedOn.has(message.id)) reply({ type: "message", ...message });
    }
    passedOn = new Set(due.map((message) => message.id));
  };

  const greet = () => {
    greeting = null;
    Object.values(latest).forEach((event) => publish(event));
  };

  if (Number.isFinite(start.tMs)) dateOf(start.tMs);
  reply({ type: "held", car: id, ...held });
  reportReach(car);
  car.endedIds.forEach((endedId) => publish({ type: "details", hasEnded: true }, endedId));
  publish({ type: "details", hasLink: car.linkHash !== null, hasEnded });
  bus.accessChanged(id, userId, car.teamId);

  const stops = [
    ...[id, car.teamId].map((subject) => bus.subscribe(accessTopic(subject), checkReach)),
    bus.subscribe(EVENTS_MISSED, () => checkReach().then(passOnMessages).catch(onError)),
    bus.subscribe(driverTopic(userId), ({ type }) => {
      if (type === "messageSent") passOnMessages().catch(onError);
      if (type === "watcherJoined") greeting ??= setTimeout(greet, GREETING_MS);
    }),
  ];
  passOnMessages().catch(onError);

  const writers = {
    lap: async (...messages) => {
      const laps = messages
        .filter(({ number }) => number <= LIVE_LIMITS.laps)
        .map(({ type, sessionId, ...lap }) => lap);
      if (laps.length > 0) await storeLaps(db, id, laps);
      laps.forEach((lap) => publish({ type: "lap", ...lap }));
    },
    lapsWithdrawn: async (message) => {
      await keepLaps(db, id, message.keep);
      publish(message);
    },
    details: async ({ type, ...details }) => {
      await updateCars(db, [id], { details: JSON.stringify(details) });
      publish({ type, ...details });
    },
    receipt: (message) => noteReceipt(app, id, message),
    end: async () => {
      hasEnded = true;
      await updateCars(db, [id], { endedAt: Date.now(), seenAt: Date.now() });
      publish({ type: "details", hasEnded });
    },
  };

  return {
    id,
    hasEnded: () => hasEnded,
    /** A sample or a status. One from a backlog is of no use to a watcher. */
    show: ({ sessionId, tMs, ...event }) => {
      if (tMs < newestMs[event.type]) return;
      newestMs[event.type] = tMs;
      latest[event.type] = Object.assign(event, { at: dateOf(tMs), car: id });
      bus.publish(topic, event, true);
    },
    /** Any other message, or several laps. */
    store: (messages) => writers[messages[0].type](...messages),
    close: () => {
      stops.forEach((stop) => stop());
      clearTimeout(greeting);
      // The last place of a car that has gone is worth a try, and fails as the server stops.
      return updateCars(db, [id], { latest: JSON.stringify(latest) }).catch(() => {});
    },
  };
};
