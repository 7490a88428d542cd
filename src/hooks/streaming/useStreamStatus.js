import { useObserved } from "../../contexts/useObserved.js";
import { replaceLink, streamStatus } from "../../services/cloud/live/streamingService.js";
import { newLinkKey } from "../../services/cloud/live/streamingSetup.js";

/** `{state, reach, audience, link}` of the running session's stream, or null if it has none. */
export const useStreamStatus = () => useObserved(streamStatus);

export const revokeStreamLink = () => replaceLink(null);

export const makeStreamLink = () => replaceLink(newLinkKey());
