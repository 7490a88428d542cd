import { hexByte, toBytes } from "../protocols/bytes.js";
import { idText } from "../protocols/canLines.js";
import { parseElmReply } from "../protocols/elm327.js";

const MAX_HINT_FAILURES = 3;
const STILL_WORKING = 0x78;
const BROADCAST = { 6: "7DF", 7: "DB33F1", 8: "7DF", 9: "DB33F1" };

// The adapter itself knows how the emissions modules, and all with 29-bit ids, answer.
const isOtherModule = (header) => header.length === 3 && !/^7E[0-7]$/.test(header);

/** Requests to a car on the adapter's `protocol` number, whose engine answers as `engineEcu`. */
export const createElmRequests = (link, elm, { engineEcu, protocol }) => {
  const broadcast = BROADCAST[protocol];
  const lineCounts = new Map();
  let hintFailures = 0;
  let wasReset = false;
  let isAddressed = false;
  let isFiltered = false;

  /** Tells whether the adapter now talks to `header`. */
  const address = async (header, mayBeLong) => {
    if (!header && !isAddressed) return true;
    if (header && header.length !== broadcast?.length) return false;
    isAddressed = true;
    const isSet = await elm.set({ header: `ATSH${header || broadcast}` });
    if (isOtherModule(header)) {
      isFiltered = true;
      await elm.set({ receiver: `ATCRA${idText(parseInt(header, 16) + 8)}` });
      if (mayBeLong) {
        await elm.set({ flowHeader: `ATFCSH${header}`, flowData: "ATFCSD300000", flow: "ATFCSM1" });
      }
    } else if (isFiltered) await elm.set({ receiver: "ATAR", flow: "ATFCSM0" });
    return isSet;
  };

  /**
   * Once a request's number of lines is known it is sent along, and the adapter answers without
   * waiting out its timer. A clone that cannot do that is not asked again.
   */
  const exchange = async (header, request, chooseAnswer) => {
    const key = header + request;
    if (wasReset || !(await address(header, lineCounts.get(key) !== 1))) return {};
    const hint = hintFailures < MAX_HINT_FAILURES ? lineCounts.get(key) : undefined;
    const command = request + (hint ?? "");
    const reply = parseElmReply((await elm.send(command)) ?? "", command);
    const { error, lines, refusal } = reply;
    const answer = chooseAnswer(reply.answers);
    wasReset = error === "reset";
    if (error === "corrupt") link.count("badFrames");
    if (hint) hintFailures = answer || refusal ? 0 : hintFailures + 1;
    if (!answer) lineCounts.delete(key);
    else if (!hint && !error && lines < 10) lineCounts.set(key, lines);
    return { answer, isRefused: Boolean(refusal) && refusal !== STILL_WORKING };
  };

  return {
    mayBatch: Boolean(broadcast),
    request: async (pids) => {
      const request = `01${pids.map(hexByte).join("")}`;
      return (await exchange("", request, (answers) => answers.get(engineEcu))).answer ?? null;
    },
    /** Gives `{bytes}`, those after the request's echo, or `{problem}`. */
    requestCustom: async ({ header, request }) => {
      const echo = [...toBytes(request.slice(2, request.startsWith("22") ? 6 : 4), "hex")];
      const isEcho = (answer) => answer && echo.every((byte, index) => answer[index] === byte);
      const { answer, isRefused } = await exchange(header, request, (answers) =>
        [answers.get(engineEcu), ...answers.values()].find(isEcho),
      );
      if (answer) return { bytes: answer.slice(echo.length) };
      return { problem: isRefused ? "refused" : "unanswered" };
    },
  };
};
