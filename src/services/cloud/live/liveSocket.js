import { BEARER_PROTOCOL, LIVE_PATH } from "../../../../core/api/liveStream.js";

/** A WebSocket to the server's live stream. Once closed from this side it reports nothing more. */
export const openLiveSocket = ({
  WebSocket,
  canSetHeaders,
  serverUrl,
  token,
  onMessage,
  onClose,
}) => {
  const url = serverUrl.replace(/^http/i, "ws") + LIVE_PATH;
  const socket = canSetHeaders
    ? new WebSocket(url, [], { headers: { authorization: `Bearer ${token}` } })
    : new WebSocket(url, [BEARER_PROTOCOL, token]);
  let wasOpen = false;
  socket.onopen = () => (wasOpen = true);
  // "close" follows every error.
  socket.onerror = () => {};
  socket.onmessage = ({ data }) => onMessage(data);
  socket.onclose = ({ code }) => onClose(code, wasOpen);
  return {
    send: (text) => socket.send(text),
    close: () => {
      socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
};
