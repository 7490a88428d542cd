import { createFramer, INCOMPLETE, toText } from "./bytes.js";

const MAX_LINE_BYTES = 4096;
const MAX_HEADERS = 64;

/** Reads one HTTP/1.x response, plain or chunked. Calls `onEnd(error)` once it is whole or broken. */
export const createResponseParser = ({ onHead, onBody, onEnd }) => {
  const head = { status: 0, headers: {} };
  let headerCount = 0;
  let bodyBytesLeft = 0;
  let isChunked = false;
  let isDone = false;

  const finish = (fault) => {
    if (!isDone) onEnd(fault && new Error(`The device's HTTP reply ${fault}`));
    isDone = true;
  };

  const readChunkSize = (line) => {
    if (line === "") return;
    bodyBytesLeft = parseInt(line, 16);
    if (!(bodyBytesLeft > 0)) finish(bodyBytesLeft === 0 ? null : "has a bad chunk size");
  };

  const readHeader = (line) => {
    if (line !== "") {
      const [name, ...value] = line.split(":");
      head.headers[name.toLowerCase()] = value.join(":").trim();
      if (++headerCount > MAX_HEADERS) finish("has too many headers");
      return;
    }
    onHead(head);
    isChunked = /chunked/i.test(head.headers["transfer-encoding"]);
    readLine = readChunkSize;
    if (isChunked) return;
    bodyBytesLeft = Number(head.headers["content-length"] ?? Infinity);
    if (!(bodyBytesLeft > 0)) finish(bodyBytesLeft === 0 ? null : "has a bad length");
  };

  let readLine = (line) => {
    head.status = Number(/^HTTP\/1\.\d (\d{3})/.exec(line)?.[1]);
    readLine = readHeader;
    if (!head.status) finish("is not HTTP");
  };

  const framer = createFramer((bytes, at) => {
    if (isDone) return bytes.length - at;
    if (bodyBytesLeft > 0) {
      const used = Math.ceil(Math.min(bodyBytesLeft, bytes.length - at));
      bodyBytesLeft -= used;
      onBody(bytes.subarray(at, at + used));
      if (bodyBytesLeft <= 0 && !isChunked) finish(null);
      return used;
    }
    const stop = bytes.indexOf(0x0a, at);
    if ((stop < 0 ? bytes.length : stop) - at > MAX_LINE_BYTES) finish("has too long a line");
    else if (stop < 0) return INCOMPLETE;
    else readLine(toText(bytes.subarray(at, stop)).trim());
    return (stop < 0 ? bytes.length : stop + 1) - at;
  });

  return { ...framer, closed: () => finish(bodyBytesLeft === Infinity ? null : "was cut short") };
};
