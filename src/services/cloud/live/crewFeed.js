import { NOT_LIVE } from "../../../../core/api/liveStream.js";
import { createCrewBoard } from "../../../../core/live/crewBoard.js";
import { createLiveLink } from "./liveLink.js";

const SAMPLE_EVERY_MS = { unmetered: 300, metered: 1000 };

/**
 * Watches whatever the server lets this connection see. `network` is as `createLiveLink` takes it,
 * and its `connect` is also given the `query` to ask with. Call `look()` a few times a second.
 */
export const createCrewFeed = (network) => {
  const { traffic, now } = network;
  const board = createCrewBoard();
  const paceMs = () => SAMPLE_EVERY_MS[traffic.isMetered() ? "metered" : "unmetered"];
  let everyMs = null;

  const link = createLiveLink({
    ...network,
    connect: (handlers) => {
      everyMs = paceMs();
      return network.connect(handlers, `?everyMs=${everyMs}`);
    },
    onMessage: (events, isFirst) => {
      if (isFirst) board.forgetClock();
      events.forEach((event) => board.add(event, now()));
    },
  });

  return {
    /** The link's `state`, and the `cars`. Those stay through an outage, and say how old they are. */
    look: () => {
      if (link.state() === "open" && everyMs !== paceMs()) link.renew();
      link.turn();
      const state = link.state();
      return { state, cars: link.isRefused() || state === NOT_LIVE ? [] : board.cars(now()) };
    },
    close: () => link.close(),
  };
};
