import { subscribeToAll } from "../../utils/observable.js";
import { blockedError } from "../cloud/apiError.js";
import { api, cloudReady, network, serverUrl } from "../cloud/cloudService.js";
import { db } from "../logbook/database.js";
import { showError } from "../noticeService.js";
import { queryClient } from "../queryClient.js";
import { sessionEvents, sessionRunning } from "../runningSession.js";
import { refreshCatalogue } from "./catalogueCache.js";
import { keepSessionFindings } from "./sessionTracks.js";

const FRESH_MS = 6 * 3_600_000;

const fetchTracks = async (query) => {
  // Storing a page holds up the thread that times the laps.
  if (sessionRunning.get()) throw blockedError("sessionRunning");
  return api.request("GET", `/tracks?${new URLSearchParams(query)}`);
};

const refresh = async () => {
  await cloudReady();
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

/** Fetches the catalogue before the driver is out of coverage, and lets tracks learn from drives. */
export const startTracks = () => {
  refreshIfDue();
  subscribeToAll([serverUrl, network, sessionRunning], refreshIfDue);
  sessionEvents.on("stopped", ({ sessionId }) =>
    keepSessionFindings(db, sessionId).catch(showError),
  );
};
