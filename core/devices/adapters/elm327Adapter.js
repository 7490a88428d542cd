import { DeviceError } from "../deviceError.js";
import { hexByte, toBytes } from "../protocols/bytes.js";
import { createElmFramer, parseElmReply } from "../protocols/elm327.js";
import { decodeSupportMap } from "../protocols/obd.js";
import { createConversation, openByteStream } from "./byteStream.js";
import { CAR_SEARCH_EVERY_MS, pollCar } from "./obdPolling.js";

const SETTINGS = ["ATE0", "ATL0", "ATS0", "ATH1", "ATAT1", "ATSP0"];
const REPLY_MS = 2000;
const RESET_MS = 3500;
const SEARCH_MS = 20_000;
const ENGINE_SPEED = 0x0c;
const MAX_HINT_FAILURES = 3;

/** Of the ECUs that answer, the engine's: it knows its speed, and supports the most. */
const chooseEcu = (answers) => {
  const score = ([, map]) => {
    const pids = decodeSupportMap(map);
    return pids.length + (pids.includes(ENGINE_SPEED) ? 100 : 0);
  };
  const maps = [...answers].filter(([, map]) => map[0] === 0 && map.length === 5);
  return maps.sort((first, second) => score(second) - score(first))[0];
};

/**
 * Requests to one ECU. Once a request's number of lines is known it is sent along, and the
 * adapter answers without waiting out its timer. A clone that cannot do that is not asked again.
 */
const createRequester = (link, send, ecu) => {
  const lineCounts = new Map();
  let hintFailures = 0;
  let wasReset = false;
  return async (pids) => {
    if (wasReset) return null;
    const request = `01${pids.map(hexByte).join("")}`;
    const hint = hintFailures < MAX_HINT_FAILURES ? lineCounts.get(request) : undefined;
    const command = request + (hint ?? "");
    const { answers, error, lines } = parseElmReply((await send(command)) ?? "", command);
    const answer = answers.get(ecu) ?? null;
    wasReset = error === "reset";
    if (error === "corrupt") link.count("badFrames");
    if (hint) hintFailures = answer ? 0 : hintFailures + 1;
    if (!answer) lineCounts.delete(request);
    else if (!hint && !error && lines < 10) lineCounts.set(request, lines);
    return answer;
  };
};

export const elm327Adapter = async (link) => {
  const conversation = createConversation(link);
  const framer = createElmFramer(conversation.answer, () => link.count("badFrames"));
  const stream = await openByteStream(link, framer.push);
  const send = (command, timeoutMs = REPLY_MS) =>
    conversation.ask(() => stream.write(toBytes(`${command}\r`)), timeoutMs);

  // A clone's "OK" or "?" proves little, so only silence counts as failure.
  const reset = async () => {
    const greeting = (await send("ATZ", RESET_MS)) ?? (await send("ATZ", RESET_MS));
    if (greeting === null) throw new DeviceError("noAnswer");
    for (const setting of SETTINGS) await send(setting);
  };

  const findEngine = async () => {
    for (;;) {
      const supplyV = parseFloat(/[\d.]+(?=V)/.exec(await send("ATRV"))?.[0]);
      if (supplyV) link.report({ supplyV });
      link.excuseSilence(SEARCH_MS);
      const reply = await send("0100", SEARCH_MS);
      link.excuseSilence(0);
      if (reply === null) throw new DeviceError("silent");
      const engine = chooseEcu(parseElmReply(reply, "0100").answers);
      if (engine) return engine;
      link.report({ problem: "ignitionOff" });
      await link.wait(CAR_SEARCH_EVERY_MS);
    }
  };

  await reset();
  link.run(async () => {
    for (;;) {
      const [ecu, firstMap] = await findEngine();
      const isCan = /^\s*(ATDPN)?\s*A?[6-9]\s*$/.test(await send("ATDPN"));
      await pollCar(link, { firstMap, mayBatch: isCan, request: createRequester(link, send, ecu) });
      // Cranking the engine can reset the chip, which loses its settings.
      await reset();
    }
  });
};
