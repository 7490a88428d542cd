import { LIVE_REFUSALS } from "../../../../core/api/liveStream.js";
import { createLiveOutbox } from "./liveOutbox.js";
import { createMeteredAllowance } from "./meteredAllowance.js";

const RECONNECT_MS = 5000;
// The platform confirms every 5 s. A link that stays silent this long is dead, whatever it says.
const SILENCE_MS = 15_000;
const LAST_DELIVERY_MS = 60_000;
// A backlog goes out in slices, so that it never holds up the timer.
const MESSAGES_PER_TURN = 100;
const HANDSHAKE_BYTES = 600;
const FRAME_BYTES = 8;
// TLS, TCP and IP around a message, and its acknowledgement. The carrier bills these too.
const PACKET_BYTES = 130;
const TLS_HANDSHAKE_BYTES = 5000;

const rounded = (value, scale = 1) =>
  Number.isFinite(value) ? Math.round(value * scale) / scale : undefined;

/**
 * Streams one session. Nothing here waits or keeps time: `turn()` does what is due, and runs on
 * each fix. `connect({onMessage, onClose})` gives `{send, close}`, or null while signed out.
 * `onState` hears "live", "waiting", or the name of a refusal that ended the stream.
 */
export const createLiveStream = ({ session, connect, traffic, now, onState }) => {
  const sessionId = session.id;
  const outbox = createLiveOutbox();
  const allowance = createMeteredAllowance(now);
  let link = null;
  let isReady = false;
  let triedAt = -Infinity;
  let heardAt = 0;
  let stoppedAt = Infinity;
  let lastLapNumber = 0;
  let isOver = false;

  const count = (bytes, packetBytes) => {
    traffic.record({ kind: "live", bytes });
    if (traffic.isMetered()) allowance.spend(bytes + packetBytes);
  };

  const send = (message, packetBytes = PACKET_BYTES) => {
    const text = JSON.stringify(message);
    link.send(text);
    count(text.length + FRAME_BYTES, packetBytes);
  };

  const drop = (state) => {
    link?.close();
    [link, isReady] = [null, false];
    if (state) onState(state);
  };

  const end = (state) => {
    isOver = true;
    drop(state);
  };

  const onMessage = (text) => {
    count(text.length + 2, PACKET_BYTES);
    const message = JSON.parse(text);
    if (message.type === "ack" && outbox.confirm(message.count)) heardAt = now();
    if (message.type === "ready") {
      [isReady, heardAt] = [true, now()];
      count(HANDSHAKE_BYTES, TLS_HANDSHAKE_BYTES);
      const { startedAt } = session;
      send({ type: "start", sessionId, startedAt, lastLap: outbox.lastConfirmedLap() });
      outbox.rewind();
      onState("live");
    }
    turn();
  };

  const onClose = (code, wasOpen) => {
    if (wasOpen && !isReady) count(HANDSHAKE_BYTES, TLS_HANDSHAKE_BYTES);
    // A try that never opened may still have cost its handshake.
    if (!wasOpen) traffic.record({ kind: "live", bytes: HANDSHAKE_BYTES });
    const refusal = Object.keys(LIVE_REFUSALS).find((name) => LIVE_REFUSALS[name] === code);
    if (refusal) end(refusal);
    else drop("waiting");
  };

  const sendWaiting = (isMetered) => {
    if (!outbox.isAwaitingConfirmation()) heardAt = now();
    let sent = 0;
    for (let message; sent < MESSAGES_PER_TURN && (message = outbox.next());) {
      if (isMetered && message.type === "sample" && !allowance.admits(message)) continue;
      outbox.markSent(message);
      // Messages that go together share their packets.
      send(message, sent++ === 0 ? PACKET_BYTES : PACKET_BYTES / 4);
    }
  };

  function turn() {
    if (isOver) return;
    const isDone = now() >= stoppedAt && (outbox.isEmpty() || now() > stoppedAt + LAST_DELIVERY_MS);
    if (isDone) return end();
    const { allowed, metered } = traffic.check({ kind: "live" });
    if (isReady && allowed) sendWaiting(metered);
    if (link && (!allowed || now() - heardAt > SILENCE_MS)) drop("waiting");
    if (!link && allowed && now() - triedAt >= RECONNECT_MS) {
      triedAt = heardAt = now();
      link = connect({ onMessage, onClose });
    }
  }

  const addFix = ({ tMs, lat, lon, speedKph }, frame) => {
    if (isOver || !outbox.wantsSampleAt(tMs)) return;
    outbox.add({
      type: "sample",
      sessionId,
      tMs: Math.round(tMs),
      lat: rounded(lat, 1e6),
      lon: rounded(lon, 1e6),
      speedKph: rounded(speedKph, 10) ?? null,
      distM: rounded(frame.distM) ?? null,
      lap: frame.lapNumber,
      lapMs: rounded(frame.lapElapsedMs),
      predMs: rounded(frame.predictedMs),
    });
    turn();
  };

  const addLap = ({ number, startMs, timeMs }) => {
    // The timer announces a lap again when it revises its validity; its time stands.
    if (number <= lastLapNumber) return;
    lastLapNumber = number;
    outbox.add({ type: "lap", sessionId, number, startMs, timeMs });
    turn();
  };

  /** What is still in the buffer gets another minute to go out. */
  const stop = () => {
    stoppedAt = now();
    turn();
  };

  return { addFix, addLap, turn, stop, abort: () => end(), isOver: () => isOver };
};
