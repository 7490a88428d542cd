import { defineSetting } from "../../settingsService.js";

// Kept so that streaming can be turned on in a paddock with no signal.
export const lastKnownSetup = defineSetting("streaming.lastKnownSetup", null);

export const streamingReadiness = (setup, userId, isLoading) => {
  if (setup && !setup.hasPlatform) return "noPlatform";
  if (!userId) return "signedOut";
  if (setup?.userId !== userId) return isLoading ? "checking" : "unreachable";
  return setup.hasKey ? "ready" : "noKey";
};
