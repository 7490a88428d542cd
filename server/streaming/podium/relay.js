import { createOutbox } from "../../../core/live/outbox.js";
import { driverTopic } from "../topics.js";
import { PlatformError } from "./podiumLink.js";
import { createTranslator } from "./translator.js";

const RETRY_MS = 5000;
// The platform confirms every 5 s.
const SILENT_TURNS = 3;
/** How long what is unsent is kept after the car has gone: a minute. */
const LAST_TURNS = 12;
/** Beyond the first size, an outage keeps one sample a second. Beyond the second, nothing. */
const THINNED_FROM = 600;
const MOST_KEPT = 12_000;

/** Takes one user's messages to Podium, and keeps each until Podium has confirmed it. */
const startRelay = ({ readKey, openLink, onError, onEnd }) => {
  const [outbox, translate] = [createOutbox(), createTranslator()];
  let [link, listener] = [null, null];
  let [isConnecting, isOver] = [false, false];
  let [silentTurns, lonelyTurns, keptMs] = [0, 0, -Infinity];
  let state = "connecting";

  const become = (next) => {
    state = next;
    listener?.(state);
  };

  const end = (last) => {
    if (isOver) return;
    isOver = true;
    clearInterval(timer);
    link?.close();
    become(last);
    onEnd();
  };

  const sendWaiting = () => {
    for (let message; link && (message = outbox.next());) {
      outbox.markSent(message);
      link.send(message.values);
    }
  };

  const onTaken = (count) => {
    if (outbox.confirm(count).length > 0) silentTurns = 0;
    if (!listener && outbox.size() === 0) end();
  };

  const onClose = () => {
    link = null;
    if (!isOver) become("down");
  };

  const connect = async () => {
    isConnecting = true;
    try {
      const key = await readKey();
      if (!key) return end("noKey");
      link = await openLink({ key, onTaken, onClose });
      if (isOver) return link.close();
      silentTurns = 0;
      if (state === "down") outbox.rewind();
      become("live");
      sendWaiting();
    } catch (error) {
      if (!(error instanceof PlatformError)) onError(error);
      if (error.code === "refused") end("keyRefused");
      onClose();
    } finally {
      isConnecting = false;
    }
  };

  const timer = setInterval(() => {
    silentTurns = link && outbox.isAwaitingConfirmation() ? silentTurns + 1 : 0;
    lonelyTurns = listener ? 0 : lonelyTurns + 1;
    if (lonelyTurns > (outbox.size() > 0 ? LAST_TURNS : 0)) end();
    else if (silentTurns > SILENT_TURNS) link.close();
    else if (!link && !isConnecting) connect();
  }, RETRY_MS);
  connect();

  const add = (message) => {
    const values = !isOver && translate(message);
    if (!values || outbox.size() >= MOST_KEPT) return;
    const isThinned = message.type === "sample" && state === "down" && outbox.size() > THINNED_FROM;
    if (isThinned && Math.abs(values.Utc - keptMs) < 1000) return;
    keptMs = values.Utc;
    outbox.add({ type: message.type, tMs: values.Utc, values });
    sendWaiting();
  };

  return {
    end,
    join: (onState) => {
      listener = onState;
      onState(state);
      return { add, leave: () => listener === onState && (listener = null) };
    },
  };
};

/**
 * Podium as a subscriber. `join(userId, onState)` gives `{add(message), leave()}`, neither of which
 * waits. The state is "connecting", "live", "down", "keyRefused" or "noKey". A user's relay outlasts
 * the car's connection, since Podium takes one sender for a key.
 */
export const createPodiumRelays = ({ bus, readKey, openLink, onError }) => {
  const relays = new Map();

  const start = (userId) => {
    const unsubscribe = bus.subscribe(driverTopic(userId), ({ type }) => {
      if (type === "keyRemoved") relay.end("noKey");
    });
    const onEnd = () => {
      unsubscribe();
      relays.delete(userId);
    };
    const relay = startRelay({ readKey: () => readKey(userId), openLink, onError, onEnd });
    relays.set(userId, relay);
    return relay;
  };

  return {
    join: (userId, onState) => (relays.get(userId) ?? start(userId)).join(onState),
    close: () => relays.forEach((relay) => relay.end("down")),
  };
};
