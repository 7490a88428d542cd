import { bytesToHex, randomBytes } from "@noble/hashes/utils.js";
import { WATCH_PAGE } from "../../../../core/api/liveStream.js";
import { ALARMS } from "../../../../core/cockpit/alarms.js";
import { createObservable } from "../../../utils/observable.js";
import { defineSetting } from "../../settingsService.js";
import { api, dataPolicy, ledger, network, serverUrl, traffic } from "../cloudService.js";
import { decideTraffic } from "../dataPolicy.js";

const MOBILE_DATA = { online: true, type: "cellular", expensive: true };

// Kept so that streaming can be turned on in a paddock with no signal.
export const lastKnownSetup = defineSetting("streaming.lastKnownSetup", null);
export const crewChannels = defineSetting("streaming.channels", Object.keys(ALARMS));
/** `{userId, key}`. The crew may scan it long before Go, so it stays until a session uses it. */
export const nextLink = defineSetting("streaming.nextLink", null);
/** `{sessionId, userId, audience}` of the last stream, so that a resumed session keeps its link. */
export const lastStream = defineSetting("streaming.lastStream", null);

/** `{teamId, linkKey, podium}`, as Session setup has it now. */
export const chosenAudience = createObservable(null);

/** The phone makes the key, so that a link can be handed out with no signal. */
export const newLinkKey = () => bytesToHex(randomBytes(16));

export const linkAddress = (key) => `${serverUrl.get()}${WATCH_PAGE}#${key}`;

export const fetchStreamingSetup = async () => {
  const [podium, teams] = await Promise.all(
    ["/streaming", "/teams"].map((path) => api.request("GET", path)),
  );
  return { ...podium, teams: teams.map(({ id, name }) => ({ id, name })) };
};

export const saveStreamingKey = (body) => api.request("PUT", "/me/streaming-key", { body });

export const forgetStreamingKey = () => api.request("DELETE", "/me/streaming-key");

/**
 * Why a stream that began now would not be live: the data policy's reason, "offline", or "wifiOnly"
 * if it would stop beyond this network. Otherwise null.
 */
export const streamObstacle = {
  subscribe: traffic.subscribe,
  get: () => {
    const { reason } = traffic.check({ kind: "live" });
    if (reason || !network.get().online) return reason ?? "offline";
    const onTrack = {
      policy: dataPolicy.get(),
      network: MOBILE_DATA,
      mobileBytesUsed: ledger.mobileBytesUsed(),
    };
    return decideTraffic({ kind: "live" }, onTrack).allowed ? null : "wifiOnly";
  },
};
