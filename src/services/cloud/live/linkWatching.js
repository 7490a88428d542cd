import { LINK_KEY, WATCH_PAGE, WATCH_PATH } from "../../../../core/api/liveStream.js";
import { createCrewFeed } from "./crewFeed.js";
import { openLiveSocket } from "./liveSocket.js";

// A link's page has no logbook, and so no data policy or ledger.
const FREE_TRAFFIC = { check: () => ({ allowed: true }), isMetered: () => false, record: () => {} };

export const isWatchPage = () => globalThis.location?.pathname === WATCH_PAGE;

/** The key in the page's address, or null if that was cut short. */
export const linkKeyOfPage = {
  get: () => window.location.hash.slice(1).match(LINK_KEY)?.[0] ?? null,
  subscribe: (listener) => {
    window.addEventListener("hashchange", listener);
    return () => window.removeEventListener("hashchange", listener);
  },
};

export const watchLink = (linkKey) =>
  createCrewFeed({
    traffic: FREE_TRAFFIC,
    isOnline: () => true,
    // This clock runs on while a laptop sleeps, so that what is on screen then looks its age.
    now: Date.now,
    connect: (handlers, query) => {
      const url = window.location.origin + WATCH_PATH + query;
      return openLiveSocket({ WebSocket, url, linkKey, ...handlers });
    },
  });
