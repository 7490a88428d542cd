import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { accessTopic } from "../bus/bus.js";
import { openBroadcast } from "./broadcast.js";
import { CHECK_EVERY_MS, manageConnection } from "./connection.js";
import { parseCarMessage } from "./messages.js";
import { driverTopic } from "./topics.js";

const ACK_EVERY_MS = 5000;
// Ten minutes of buffered samples may come at once, on top of the live ones.
const MOST_MESSAGES_PER_CHECK = 10_000;
// So that no car can keep the disk, and with it the other cars, waiting.
const WRITE_SPACING_MS = 50;

/**
 * Serves a car's WebSocket. Its messages go in order to the watchers, once a `start` has named an
 * audience, and to Podium unless that audience leaves it out. `broadcasts` holds the open ones.
 */
export const serveCar = (app, socket, { userId, isSignedIn, podium, broadcasts }) => {
  const connection = manageConnection(socket, app.log);
  const reply = (message) => socket.send(JSON.stringify(message));
  const connectionId = randomUUID();
  const inbox = [];
  let [broadcast, relay] = [null, null];
  let [receivedCount, carriedCount, ackedCount] = [0, 0, 0];
  let [isWriting, wroteAt] = [false, -Infinity];
  /** Whom the stream reaches. Null until a `start` names an audience. */
  let reach = null;
  let sessionId;

  const acknowledge = () => {
    if (carriedCount > ackedCount) reply({ type: "ack", count: (ackedCount = carriedCount) });
  };

  const reportReach = (change) => {
    if (Object.keys(change).every((name) => change[name] === reach[name])) return;
    reach = { ...reach, ...change };
    reply({ type: "reach", ...reach });
  };

  const onPodium = (state) => {
    if (reach) reportReach({ podium: state });
    else if (state === "keyRefused") connection.refuse("keyRefused");
  };

  const leave = () => {
    const left = broadcast;
    relay?.leave();
    broadcasts.delete(left);
    [broadcast, relay, reach] = [null, null, null];
    return left?.close();
  };

  const start = async (message) => {
    await leave();
    if (!message.audience) return;
    reach = {};
    const handlers = { reply, onReach: reportReach, onError: connection.fail };
    broadcast = await openBroadcast(app, { userId, start: message, ...handlers });
    broadcasts.add(broadcast);
    if (!connection.isOpen()) await leave();
    else if (message.audience.podium) relay = podium.join(userId, onPodium);
  };

  const noteCarried = (message) => {
    if (message.type !== "start") carriedCount += 1;
    if (!broadcast) relay ??= podium.join(userId, onPodium);
    relay?.add(message);
  };

  const write = async (message) => {
    const waitMs = wroteAt + WRITE_SPACING_MS - performance.now();
    if (waitMs > 0) await sleep(waitMs);
    if (!connection.isOpen()) return;
    const messages = [message];
    // A resumed session sends all of its laps at once.
    while (message.type === "lap" && inbox[0]?.type === "lap") messages.push(inbox.shift());
    await (message.type === "start" ? start(message) : broadcast.store(messages));
    wroteAt = performance.now();
    if (!connection.isOpen()) return;
    messages.forEach(noteCarried);
    acknowledge();
  };

  const drain = () => {
    while (!isWriting && inbox.length > 0 && connection.isOpen()) {
      const message = inbox.shift();
      const isFleeting = message.type === "sample" || message.type === "status";
      if (message.type !== "start" && (isFleeting || !broadcast)) {
        broadcast?.show(message);
        noteCarried(message);
        continue;
      }
      isWriting = true;
      socket.pause();
      write(message).then(() => {
        isWriting = false;
        socket.resume();
        drain();
      }, connection.fail);
    }
  };

  socket.on("message", (bytes) => {
    if (!connection.isOpen()) return;
    if (++receivedCount > MOST_MESSAGES_PER_CHECK) return connection.putOff("tooManyMessages");
    const { message, fault } = parseCarMessage(bytes);
    if (fault) return connection.refuse("malformed", fault);
    if (sessionId === undefined && message.sessionId !== undefined) {
      ({ sessionId } = message);
      app.bus.publish(driverTopic(userId), { type: "streaming", sessionId, connectionId });
    }
    inbox.push(message);
    drain();
  });

  const checkSignIn = async () => {
    if (!(await isSignedIn())) connection.refuse("signedOut");
  };
  // A phone's own abandoned try can arrive late, and must not end its stream for good.
  const newsHandlers = {
    connected: () => reach || connection.refuse("replaced"),
    streaming: (other) => {
      if (other.connectionId === connectionId || sessionId === undefined) return;
      if (other.sessionId === sessionId) connection.putOff("reconnected");
      else connection.refuse("replaced");
    },
    keyRemoved: () => reach || connection.refuse("noKey"),
    erased: () => connection.refuse("erased"),
  };
  const onNews = (news) => newsHandlers[news.type]?.(news);

  app.bus.publish(driverTopic(userId), { type: "connected" });
  connection.onClose(app.bus.subscribe(driverTopic(userId), onNews));
  connection.onClose(
    app.bus.subscribe(accessTopic(userId), () => checkSignIn().catch(connection.fail)),
  );
  connection.onClose(leave);
  connection.every(ACK_EVERY_MS, acknowledge);
  connection.every(CHECK_EVERY_MS, () => {
    receivedCount = 0;
    return checkSignIn();
  });
  reply({ type: "ready" });
};
