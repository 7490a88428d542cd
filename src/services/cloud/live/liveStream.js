import { createCarReport } from "../../../../core/live/carReport.js";
import { BACKLOG_MS, createOutbox } from "../../../../core/live/outbox.js";
import { createLiveLink } from "./liveLink.js";
import { createMeteredAllowance } from "./meteredAllowance.js";

const LAST_DELIVERY_MS = 60_000;
// The server confirms every 5 s. After this long the timer stops claiming to be live.
const DOUBT_MS = 8000;
const REPORT_EVERY_MS = 250;
// A backlog goes out in slices, so that it never holds up the timer.
const MESSAGES_PER_TURN = 100;

/**
 * Streams one session to its `audience`, `{teamId, linkKey, podium}`. `turn()` does what is due,
 * and runs on each fix. `network` is as `createLiveLink` takes it. `onState({state, reach})` hears
 * "live", "unheard" when nobody can watch, or the link's state; `reach` is the server's word.
 */
export const createLiveStream = ({ session, run, channels, network, ...stream }) => {
  const { onState, onCrewMessage } = stream;
  const { traffic, now } = network;
  let { audience } = stream;
  // Watchers want the present. Only Podium keeps the samples that an outage held back.
  const outbox = createOutbox(audience.podium ? BACKLOG_MS : 0);
  const report = createCarReport({ session, run, channels, tell: outbox.add });
  const allowance = createMeteredAllowance(now);
  const link = createLiveLink({ ...network, onMessage, onBilled: allowance.spend });
  /** By each crew message's id, what the server has been told of it. */
  const receipts = new Map();
  let lastLap = report.lastLap();
  let [reach, told] = [{}, {}];
  let [reportedAt, stoppedAt] = [-Infinity, null];
  let isOver = false;

  const stateNow = () => {
    if (link.state() !== "open") return link.state();
    if (link.silentMs() > DOUBT_MS) return "offline";
    if (reach.team || reach.link || reach.podium === "live") return "live";
    const isPodiumDue = audience.podium && (reach.podium ?? "connecting") === "connecting";
    return reach.team === undefined || isPodiumDue ? "connecting" : "unheard";
  };

  const tellState = () => {
    const state = stateNow();
    if (state !== told.state || reach !== told.reach) onState((told = { state, reach }));
  };

  const handlers = {
    ready: () => {
      const { id: sessionId, startedAt } = session;
      reach = {};
      link.send({ type: "start", sessionId, startedAt, tMs: run.nowMs(), lastLap, audience });
      outbox.rewind();
    },
    held: (held) =>
      report.missingFrom(held).forEach((each) => outbox.has(each) || outbox.add(each)),
    reach: (message) => (reach = message),
    ack: ({ count }) => {
      const isLater = ({ type, number }) => type === "lap" && number > (lastLap?.number ?? 0);
      for (const message of outbox.confirm(count)) {
        if (message.type === "lapsWithdrawn") lastLap = undefined;
        if (isLater(message)) lastLap = message;
      }
    },
    message: ({ id, from, text }) => {
      // The server repeats a message whose receipt it has not had.
      if (receipts.has(id) || stoppedAt !== null) return;
      receipts.set(id, null);
      onCrewMessage({ id, from, text });
    },
  };

  function onMessage(message) {
    handlers[message.type]?.(message);
    turn();
  }

  const reportChanges = () => {
    reportedAt = now();
    report.reportChanges(traffic.isMetered());
    const { id, isSpoken } = run.view().crewMessage ?? {};
    const state = isSpoken ? "spoken" : "delivered";
    if (!id || receipts.get(id) === state) return;
    receipts.set(id, state);
    outbox.add({ type: "receipt", id, state });
  };

  const sendWaiting = (isMetered) => {
    if (!outbox.isAwaitingConfirmation()) link.excuseSilence();
    let sent = 0;
    while (sent < MESSAGES_PER_TURN && (!isMetered || allowance.allows("sending"))) {
      const message = outbox.next();
      if (!message) return;
      if (isMetered && message.type === "sample" && !allowance.admits(message)) continue;
      outbox.markSent(message);
      link.send(message);
      sent += 1;
    }
  };

  const end = () => {
    isOver = true;
    link.close();
  };

  function turn() {
    if (isOver) return;
    if (stoppedAt === null) {
      if (now() - reportedAt >= REPORT_EVERY_MS) reportChanges();
    } else if (outbox.size() === 0 || now() > stoppedAt + LAST_DELIVERY_MS) return end();
    const isMetered = traffic.isMetered();
    link.turn(!isMetered || allowance.allows("connecting"));
    if (link.state() === "open") sendWaiting(isMetered);
    isOver = link.isRefused();
    tellState();
  }

  const whileRunning =
    (change) =>
    (...inputs) => {
      if (isOver || stoppedAt !== null) return;
      change(...inputs);
      turn();
    };

  return {
    turn,
    isOver: () => isOver,
    addChannels: report.addChannels,
    setVehicleName: report.setVehicleName,
    addFix: whileRunning(report.addFix),
    reportNow: whileRunning(reportChanges),
    /** The server revokes a link that is left out or replaced, as soon as it can be reached. */
    setAudience: whileRunning((next) => {
      [audience, reach] = [next, {}];
      link.renew();
    }),
    /** What is still in the buffer gets another minute to go out. */
    stop: whileRunning(() => {
      reportChanges();
      outbox.add({ type: "end" });
      stoppedAt = now();
    }),
    abort: end,
  };
};
