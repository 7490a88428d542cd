import { strToU8 } from "fflate";
import { LIVE_REFUSALS, NOT_LIVE } from "../../../../core/api/liveStream.js";

const RECONNECT_MS = 5000;
// The server answers every 5 or 10 s. A link that stays silent this long is dead, whatever it says.
const SILENCE_MS = 15_000;
const HANDSHAKE_BYTES = 600;
const FRAME_BYTES = 8;
// TLS, TCP and IP around a message, and its acknowledgement. The carrier bills these too.
const PACKET_BYTES = 130;
const TLS_HANDSHAKE_BYTES = 5000;

/**
 * Keeps a WebSocket open while the data policy allows, and counts what it carries. Nothing here
 * waits or keeps time: `turn()` does what is due. `connect({onMessage, onClose})` gives
 * `{send, close}`. `onBilled` hears an estimate of what each use costs on a metered network.
 */
export const createLiveLink = ({ connect, traffic, isOnline, now, onMessage, onBilled }) => {
  let socket = null;
  let state = "connecting";
  let [triedAt, heardAt] = [-Infinity, 0];

  const count = (bytes, unseenBytes) => {
    traffic.record({ kind: "live", bytes });
    if (traffic.isMetered()) onBilled?.(bytes + unseenBytes);
  };
  const countText = (text) => count(strToU8(text).length + FRAME_BYTES, PACKET_BYTES);

  const drop = (next) => {
    socket?.close();
    [socket, state] = [null, next];
  };

  const handlers = {
    onMessage: (text) => {
      const isFirst = state !== "open";
      [state, heardAt] = ["open", now()];
      countText(text);
      onMessage(JSON.parse(text), isFirst);
    },
    onClose: (code, reason) => {
      const refusal = Object.keys(LIVE_REFUSALS).find((name) => LIVE_REFUSALS[name] === code);
      drop(refusal ?? (reason === NOT_LIVE ? reason : "offline"));
    },
  };

  return {
    /**
     * "connecting", "open", "offline", NOT_LIVE, the data policy's reason, or the name of a
     * refusal, which is final.
     */
    state: () => state,
    isRefused: () => state in LIVE_REFUSALS,
    silentMs: () => now() - heardAt,
    /** For while the server owes no answer. */
    excuseSilence: () => (heardAt = now()),
    close: drop,
    /** The next turn connects afresh. */
    renew: () => {
      drop("connecting");
      triedAt = -Infinity;
    },

    send: (message) => {
      const text = JSON.stringify(message);
      socket.send(text);
      countText(text);
    },

    turn: (mayConnect = true) => {
      if (state in LIVE_REFUSALS) return;
      const { allowed, reason } = traffic.check({ kind: "live" });
      if (!allowed) return drop(reason);
      if (socket && now() - heardAt > SILENCE_MS) drop("offline");
      if (socket || !mayConnect || now() - triedAt < RECONNECT_MS) return;
      if (state !== "offline" && state !== NOT_LIVE) state = "connecting";
      triedAt = heardAt = now();
      // A try that fails may still have cost its handshake.
      if (isOnline()) count(HANDSHAKE_BYTES, TLS_HANDSHAKE_BYTES);
      socket = connect(handlers);
    },
  };
};
