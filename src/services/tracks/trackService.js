import { createObservable, subscribeToAll } from "../../utils/observable.js";
import { blockedError } from "../cloud/apiError.js";
import { api, cloudReady, network, serverUrl } from "../cloud/cloudService.js";
import { db } from "../logbook/database.js";
import { showError } from "../noticeService.js";
import { queryClient } from "../queryClient.js";
import { sessionEvents, sessionRunning } from "../runningSession.js";
import { installBundledTracks, refreshCatalogue } from "./catalogueCache.js";
import { fileSession, listUnfiledSessions } from "./sessionTracks.js";

const FRESH_MS = 6 * 3_600_000;
const AFTER_FIRST_SCREEN_MS = 1500;

// Required only when it is needed, so that a start-up does not build the catalogue in memory.
const loadBundledTracks = () => require("../../../core/tracks/bundledTracks.js").bundledTracks();

/** Resolves once the logbook holds the catalogue that came with the app. */
export const catalogueReady = () =>
  queryClient.ensureQueryData({
    queryKey: ["bundledTracks"],
    queryFn: () => installBundledTracks(db, loadBundledTracks).then(() => true),
    gcTime: Infinity,
  });

const fetchTracks = async (query) => {
  // Storing a page holds up the thread that times the laps.
  if (sessionRunning.get()) throw blockedError("sessionRunning");
  return api.request("GET", `/tracks?${new URLSearchParams(query)}`);
};

const refresh = async () => {
  await Promise.all([cloudReady(), catalogueReady()]);
  return refreshCatalogue(db, { serverUrl: serverUrl.get(), fetchTracks });
};

/** The refresh of the phone's copy of the catalogue from the server at `address`. */
export const catalogueQuery = (address) => ({
  queryKey: ["trackCatalogue", address],
  queryFn: refresh,
  staleTime: FRESH_MS,
  gcTime: FRESH_MS,
});

const refreshIfDue = () =>
  sessionRunning.get() || queryClient.prefetchQuery(catalogueQuery(serverUrl.get()));

/** The id of the session whose layout is being worked out, or null. */
export const sessionBeingFiled = createObservable(null);

const file = async ({ sessionId }) => {
  sessionBeingFiled.set(sessionId);
  await catalogueReady()
    .then(() => fileSession(db, sessionId))
    .catch(showError);
  sessionBeingFiled.set(null);
};

const fileLeftovers = async () => {
  for (const unfiled of await listUnfiledSessions(db)) await file(unfiled);
};

/** Keeps the catalogue fresh, and files each session under the layout that was driven. */
export const startTracks = () => {
  setTimeout(() => {
    refreshIfDue();
    subscribeToAll([serverUrl, network, sessionRunning], refreshIfDue);
  }, AFTER_FIRST_SCREEN_MS);
  sessionEvents.on("stopped", file);
  fileLeftovers().catch(showError);
};
