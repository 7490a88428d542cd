import { EventEmitter } from "eventemitter3";
import { DeviceError, problemOf } from "../../../core/devices/deviceError.js";
import { createLink } from "./link.js";
import { createReadings } from "./readings.js";

const RETRY_MS = 5000;
const WATCH_MS = 500;
const DEAD_AFTER_MS = 8000;
// Room for a pairing prompt, or an ELM327's search for the car's protocol.
const START_UP_MS = 45_000;
// Longer than the system is given to join a network, with its dialog.
const PREPARE_MS = 100_000;
const RATE_LOG_MS = 30_000;

/**
 * Keeps one device connected, one attempt at a time, from `connect` until `disconnect`.
 * `protocol` is a row of the protocol table; `prepare` runs before each attempt.
 */
export const createSupervisedDevice = ({ record, protocol, transports, clock, log, prepare }) => {
  const events = new EventEmitter();
  const counts = { connections: 0, drops: 0, badFrames: 0 };
  let readings = createReadings(protocol, clock);
  let state = { status: "disconnected", problem: null };
  let isWanted = false;
  let link = null;
  let controls = null;
  let closing = null;
  let stopRetry = null;
  let heardAtMs = 0;
  let excusedUntilMs = 0;

  const setState = (status, problem = null, detail) => {
    if (status === state.status && problem === state.problem) return;
    state = { status, problem };
    log(status, { ...(problem && { problem }), ...(detail && { detail }) });
    events.emit("status", status);
  };

  const review = () => {
    if (!controls) return;
    if (clock.now() < excusedUntilMs) readings.start();
    const isDead = clock.now() > Math.max(heardAtMs + DEAD_AFTER_MS, excusedUntilMs);
    if (isDead && !protocol.mayBeSilent) {
      link.fail(new DeviceError("silent"));
    } else setState(...readings.verdict());
  };

  const emit = (sample) => {
    heardAtMs = clock.now();
    readings.add(sample);
    if (state.status !== "connected" || state.problem) review();
    events.emit("sample", sample);
    clock.catchUp();
  };

  // Only changes are noted, so that hours of steady running do not push a dropout out of the log.
  let loggedRate = null;
  const logRate = () => {
    const details = { hz: Math.round(readings.rateHz()), ...counts };
    if (JSON.stringify(details) !== loggedRate) log("rate", details);
    loggedRate = JSON.stringify(details);
  };

  const attempt = async (isFirst) => {
    const startedAtMs = clock.now();
    let opening = closing;
    excusedUntilMs = 0;
    readings = createReadings(protocol, clock);
    const current = createLink({
      record,
      transports,
      clock,
      emit,
      report: (info) => readings.report(info),
      count: (name) => (counts[name] = (counts[name] ?? 0) + 1),
      excuseSilence: (ms) => (excusedUntilMs = clock.now() + ms),
      onBytes: () => (heardAtMs = clock.now()),
      onEnd: (error, closed) => {
        const wasOpen = controls !== null;
        if (wasOpen) {
          if (isWanted) counts.drops++;
          logRate();
        }
        link = controls = null;
        // A radio still connecting or closing would undo the next attempt.
        closing = Promise.allSettled([error.code !== "noAnswer" && opening, closed]).then(() => {});
        if (!isWanted) return;
        const waitMs = wasOpen ? RETRY_MS : startedAtMs + RETRY_MS - clock.now();
        stopRetry = clock.after(Math.max(0, waitMs), () => attempt(false));
        setState("disconnected", problemOf(error), error.cause?.errorCode ?? error.cause?.code);
      },
    });
    link = current;

    const open = async () => {
      await current.within(START_UP_MS, Promise.resolve(closing));
      await current.within(PREPARE_MS, Promise.resolve(prepare?.(isFirst)));
      opening = protocol.adapter(current);
      return current.within(START_UP_MS, opening);
    };
    try {
      const opened = await open();
      if (link !== current) return;
      controls = opened ?? {};
      counts.connections++;
      heardAtMs = clock.now();
      readings.start();
      current.onClose(clock.every(WATCH_MS, review));
      current.onClose(clock.every(RATE_LOG_MS, logRate));
      review();
    } catch (error) {
      current.fail(error);
    }
  };

  const listen = (event) => (listener) => {
    events.on(event, listener);
    return () => void events.off(event, listener);
  };

  return {
    id: record.id,
    type: protocol.type,
    /** Also cuts short the wait for the next retry. Retries show as "disconnected". */
    connect: () => {
      isWanted = true;
      if (link) return;
      stopRetry?.();
      setState("connecting");
      attempt(true);
    },
    disconnect: () => {
      isWanted = false;
      stopRetry?.();
      link?.fail(new DeviceError("dropped"));
      setState("disconnected");
    },
    status: () => state.status,
    rateHz: () => (controls ? readings.rateHz() : 0),
    forgetValues: () => readings.forgetValues(),
    subscribe: listen("sample"),
    onStatus: listen("status"),
    /** What the adapter returned, such as a camera's shutter. Null while the link is down. */
    controls: () => controls,
    snapshot: () => ({
      ...state,
      ...(controls ? readings.snapshot() : { rateHz: 0, info: {}, values: {} }),
      counts: { ...counts },
    }),
  };
};
