import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useSetting } from "../../contexts/useSetting.js";
import { account } from "../../services/cloud/cloudService.js";
import {
  fetchStreamingSetup,
  forgetStreamingKey,
  saveStreamingKey,
} from "../../services/cloud/live/streamingService.js";
import { defineSetting } from "../../services/settingsService.js";

// Kept so that streaming can be turned on in a paddock with no signal.
const lastKnownSetting = defineSetting("streaming.lastKnownSetup", null);

const stateOf = (setup, userId, isLoading) => {
  if (setup && !setup.hasPlatform) return "noPlatform";
  if (!userId) return "signedOut";
  if (setup?.userId !== userId) return isLoading ? "checking" : "unreachable";
  return setup.hasKey ? "ready" : "noKey";
};

/** `state` is "ready", or the reason that a session cannot be streamed. */
export const useStreamingSetup = () => {
  const userId = useSetting(account)[0]?.user.id ?? null;
  const [setup, remember] = useSetting(lastKnownSetting);
  const { isFetching, refetch } = useQuery({
    queryKey: ["streamingSetup", userId],
    enabled: useIsFocused(),
    queryFn: async () => {
      const fresh = { ...(await fetchStreamingSetup()), userId };
      remember(fresh);
      return fresh;
    },
  });
  const setHasKey = (hasKey) => () => remember({ ...setup, hasKey });
  return {
    state: stateOf(setup, userId, isFetching),
    checkAgain: () => refetch(),
    saveKey: (values) => saveStreamingKey(values).then(setHasKey(true)),
    keyRemoval: useMutation({ mutationFn: forgetStreamingKey, onSuccess: setHasKey(false) }),
  };
};
