import { createTextFramer } from "./bytes.js";

const PROMPT = 0x3e;
const REFUSED = 0x7f;
const MAX_REPLY_BYTES = 4096;
const NOISE = /^(SEARCHING\.*|BUSINIT:?\.*(OK)?)/;
// Compared with spaces removed, and before anything is read as hex: several begin with hex digits.
const ERRORS = [
  ["reset", /LVRESET|^ERR\d\d|ELM327/],
  ["noCar", /UNABLETOCONNECT|(CAN|BUS|FB|^|\.)ERROR$|BUSBUSY/],
  ["corrupt", /DATAERROR|RXERROR|BUFFERFULL/],
  ["noData", /NODATA|STOPPED|ALERT/],
  ["unknown", /^\?$/],
];
// How the sender shows on a line: 11-bit CAN, 29-bit CAN, or the three bytes of an older bus.
const CAN_LINE = /^(7[0-9A-F]{2}|18DA[0-9A-F]{4})((?:[0-9A-F]{2})+)$/;
const OLD_BUS_LINE = /^(?:4[18]6B|[89AB][0-9A-F]F1)([0-9A-F]{2})((?:[0-9A-F]{2})+)[0-9A-F]{2}$/;
const BARE_LINE = /^([0-9A-F]:)?((?:[0-9A-F]{2})+)$/;

const hexToNumbers = (hex) => {
  const numbers = [];
  for (let at = 0; at < hex.length; at += 2) numbers.push(parseInt(hex.slice(at, at + 2), 16));
  return numbers;
};

/** Cuts the adapter's output into replies, each ended by its prompt. */
export const createElmFramer = (onReply, onOverflow) =>
  createTextFramer({ end: PROMPT, maxBytes: MAX_REPLY_BYTES, onText: onReply, onOverflow });

const addCanFrame = (messages, ecu, [control, ...data]) => {
  const message = messages.get(ecu);
  if (control < 0x10) messages.set(ecu, { length: control, bytes: data });
  else if (control < 0x20) {
    messages.set(ecu, { length: (control & 0xf) * 256 + data[0], bytes: data.slice(1), next: 1 });
  } else if (message?.next === (control & 0xf)) {
    message.bytes.push(...data);
    message.next = (message.next + 1) & 0xf;
  }
};

const addLine = (messages, line) => {
  let match;
  if ((match = CAN_LINE.exec(line))) addCanFrame(messages, match[1], hexToNumbers(match[2]));
  else if ((match = OLD_BUS_LINE.exec(line))) {
    messages.set(match[1], { bytes: hexToNumbers(match[2]) });
  } else if (/^[0-9A-F]{3}$/.test(line))
    messages.set("", { length: parseInt(line, 16), bytes: [] });
  else if ((match = BARE_LINE.exec(line))) {
    if (match[1]) messages.get("")?.bytes.push(...hexToNumbers(match[2]));
    else if (!messages.has("")) messages.set("", { bytes: hexToNumbers(match[2]) });
  } else return false;
  return true;
};

/**
 * One reply to an OBD request, with or without echo, spaces and headers. `answers` maps each ECU
 * ("" with headers off) to the bytes after its mode, such as `41`. `refusal` is the code of any
 * negative answer, and `lines` counts the frames that came.
 */
export const parseElmReply = (text, command = "01") => {
  const messages = new Map();
  let error = null;
  let lines = 0;
  for (const rawLine of text.toUpperCase().split(/[\r\n]+/)) {
    const line = rawLine.replace(/[ \0]/g, "").replace(NOISE, "");
    if (line === "" || line === command) continue;
    if (addLine(messages, line)) lines++;
    else error = ERRORS.find(([, pattern]) => pattern.test(line))?.[0] ?? "corrupt";
  }
  const answers = new Map();
  const answerMode = parseInt(command.slice(0, 2), 16) + 0x40;
  let refusal;
  for (const [ecu, { bytes, length = bytes.length }] of messages) {
    if (bytes.length < length) error ??= "corrupt";
    else if (bytes[0] === answerMode) answers.set(ecu, bytes.slice(1, length));
    else if (bytes[0] === REFUSED) refusal = bytes[2];
  }
  return { answers, error, lines, refusal };
};
