import { DeviceError } from "../deviceError.js";
import { toBytes } from "../protocols/bytes.js";
import { createElmFramer } from "../protocols/elm327.js";
import { createConversation, openByteStream } from "./byteStream.js";

const SETTINGS = ["ATE0", "ATL0", "ATS0", "ATH1", "ATAT1", "ATSP0"];
const REPLY_MS = 2000;
const RESET_MS = 3500;
const SETTLE_MS = 300;
const MAX_LATE_REPLIES = 10;

/** Commands to an ELM327. Each resolves to the text before the next prompt, or to null. */
export const openElmTerminal = async (link) => {
  const conversation = createConversation(link);
  const readReplies = createElmFramer(conversation.answer, () => link.count("badFrames")).push;
  let read = readReplies;
  let settings = {};
  let isAtPrompt = true;
  const stream = await openByteStream(link, (bytes) => read(bytes));

  const write = async (text, timeoutMs = REPLY_MS) => {
    const reply = await conversation.ask(() => text && stream.write(toBytes(text)), timeoutMs);
    isAtPrompt = reply !== null;
    return reply;
  };

  /** Sends something harmless, whole or not, and lets every late reply go by. */
  const regainPrompt = async () => {
    if ((await write("ATRV\r")) === null) return false;
    for (let count = 0; count < MAX_LATE_REPLIES; count++) {
      if ((await write("", SETTLE_MS)) === null) return true;
    }
    return false;
  };

  // A busy adapter spends a character on stopping and obeys the rest, so that the read 21101
  // would reach the car as 1101, which resets the ECU.
  const send = async (command, timeoutMs) =>
    isAtPrompt || (await regainPrompt()) ? write(`${command}\r`, timeoutMs) : null;

  return {
    write,
    send,
    // A clone's "OK" or "?" proves little, so only silence counts as failure.
    reset: async () => {
      // An adapter that was left listening spends the first command on stopping.
      if (!/ELM|v\d/i.test(await send("ATZ", RESET_MS))) {
        await link.wait(SETTLE_MS);
        if ((await send("ATZ", RESET_MS)) === null) throw new DeviceError("noAnswer");
      }
      settings = {};
      for (const setting of SETTINGS) await send(setting);
    },
    /** Takes `{setting: command}`, and sends the commands that change something. Tells if it took them all. */
    set: async (wanted) => {
      let isAllSet = true;
      for (const [name, command] of Object.entries(wanted)) {
        if (settings[name] === command) continue;
        const isSet = /OK/.test(await send(command));
        settings[name] = isSet ? command : null;
        isAllSet &&= isSet;
      }
      return isAllSet;
    },
    /** Reads the stream with `createParser(onPrompt)` until the returned function is called. */
    readWith: (createParser) => {
      read = createParser(conversation.answer);
      return () => (read = readReplies);
    },
  };
};
