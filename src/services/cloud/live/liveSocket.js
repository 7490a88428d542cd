import { BEARER_PROTOCOL, LINK_PROTOCOL } from "../../../../core/api/liveStream.js";

/**
 * A WebSocket to `url`, by an account's `token` or a `linkKey`. Once closed from this side it
 * reports nothing more.
 */
export const openLiveSocket = (options) => {
  const { WebSocket, canSetHeaders, token, linkKey, onMessage, onClose } = options;
  const url = options.url.replace(/^http/i, "ws");
  const socket =
    token && canSetHeaders
      ? new WebSocket(url, [], { headers: { authorization: `Bearer ${token}` } })
      : new WebSocket(url, token ? [BEARER_PROTOCOL, token] : [LINK_PROTOCOL, linkKey]);
  // "close" follows every error.
  socket.onerror = () => {};
  socket.onmessage = ({ data }) => onMessage(data);
  socket.onclose = ({ code, reason }) => onClose(code, reason);
  return {
    send: (text) => socket.send(text),
    close: () => {
      socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
};
