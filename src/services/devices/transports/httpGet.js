import { Buffer } from "buffer";
import { deviceError } from "../deviceError.js";
import { toBytes } from "../protocols/bytes.js";
import { createResponseParser } from "../protocols/httpResponse.js";

const MAX_BODY_BYTES = 16 * 1024 * 1024;
const SILENCE_MS = 6000;

/**
 * One GET over the link's own socket, as `{status, headers, body}`. `fetch` would leave by mobile
 * data on Android, where a Wi-Fi network with no internet is never the default route.
 * With `onBody(bytes, head)` the body is streamed and not kept; a throw in it ends the request.
 */
export const httpGet = async (link, address, path, { headers = {}, onBody } = {}) => {
  const fields = Object.entries({ Host: address, Connection: "close", ...headers });
  const lines = [`GET ${path} HTTP/1.1`, ...fields.map(([name, value]) => `${name}: ${value}`)];
  if (/\s/.test(path) || lines.some((line) => /[\r\n]/.test(line))) {
    throw new Error("A request's path or headers hold white space that must be encoded");
  }

  const chunks = [];
  let head;
  let bodyBytes = 0;
  let heardAtMs;
  let finish;
  const outcome = new Promise((resolve) => (finish = resolve));
  const parser = createResponseParser({
    onHead: (received) => (head = received),
    onBody: (bytes) => {
      if (onBody) return onBody(bytes, head);
      if ((bodyBytes += bytes.length) > MAX_BODY_BYTES) throw new Error("The reply is too large");
      return chunks.push(Buffer.from(bytes));
    },
    onEnd: (error) => finish(error && deviceError("wrongDevice", error)),
  });
  const receive = (bytes) => {
    heardAtMs = link.clock.now();
    try {
      parser.push(bytes);
    } catch (error) {
      finish(error);
    }
  };

  const socket = await link.openTcp(address, receive, (error) => {
    if (!head) finish(error);
    parser.closed();
  });
  heardAtMs = link.clock.now();
  const withdraw = link.onClose(() => finish(deviceError("dropped")));
  const stopWatching = link.clock.every(1000, () => {
    if (link.clock.now() - heardAtMs >= SILENCE_MS) finish(deviceError("noAnswer"));
  });
  socket.write(toBytes(`${lines.join("\r\n")}\r\n\r\n`));

  const error = await outcome;
  stopWatching();
  withdraw();
  socket.close();
  if (error) throw error;
  return { ...head, body: Buffer.concat(chunks) };
};
