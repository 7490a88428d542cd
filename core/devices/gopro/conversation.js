// Requests and answers over a GoPro's BLE characteristics, and the statuses that it pushes.
import { EventEmitter } from "eventemitter3";
import { DeviceError } from "../deviceError.js";
import { PIPES, isAccepted, readStatuses } from "./messages.js";
import { createReassembler, toPackets } from "./packets.js";

const ANSWER_MS = 3000;
const STATUS_CHANGE_MS = 10_000;

export const openConversation = async (link, gatt, onStatuses) => {
  const events = new EventEmitter();
  const statuses = {};
  const turns = {};

  const waitFor = (event, matches, timeoutMs, problem) => {
    let listener;
    const seen = new Promise((resolve) => {
      listener = (value) => matches(value) && resolve(value);
      events.on(event, listener);
    });
    return link.within(timeoutMs, seen, problem).finally(() => events.off(event, listener));
  };

  // The camera forgets subscriptions, so they are made again on every connection.
  for (const [pipe, { notify }] of Object.entries(PIPES)) {
    const reassemble = createReassembler(() => link.count("badFrames"));
    await gatt.subscribe(notify, (packet) => {
      const message = reassemble(packet);
      if (!message) return;
      const changes = pipe === "query" && readStatuses(message);
      if (changes) onStatuses(Object.assign(statuses, changes));
      events.emit(pipe, message);
    });
  }

  const exchange = async ({ pipe, bytes }) => {
    const send = async () => {
      for (const packet of toPackets(bytes)) await gatt.write(PIPES[pipe].write, packet);
    };
    const answered = waitFor(pipe, (message) => message[0] === bytes[0], ANSWER_MS);
    const [answer] = await Promise.all([answered, link.within(ANSWER_MS, send())]);
    if (!isAccepted(pipe, answer)) throw new DeviceError("cameraRefused");
    return answer;
  };

  return {
    statuses,
    /** An answer names only the kind of request, so each pipe carries one at a time. */
    ask: (request) => {
      const answer = (turns[request.pipe] ?? Promise.resolve()).then(() => exchange(request));
      turns[request.pipe] = answer.catch(() => {});
      return answer;
    },
    /** Waits for the statuses to satisfy `holds`. */
    until: async (holds, problem) => {
      if (!holds()) await waitFor("query", holds, STATUS_CHANGE_MS, problem);
    },
  };
};
