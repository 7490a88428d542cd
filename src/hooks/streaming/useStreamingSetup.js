import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useObserved } from "../../contexts/useObserved.js";
import { useSetting } from "../../contexts/useSetting.js";
import { account } from "../../services/cloud/cloudService.js";
import {
  fetchStreamingSetup,
  forgetStreamingKey,
  saveStreamingKey,
} from "../../services/cloud/live/streamingService.js";
import { lastKnownSetup, streamingReadiness } from "../../services/cloud/live/streamingSetup.js";

/** `state` is "ready", or the reason that a session cannot be streamed. */
export const useStreamingSetup = () => {
  const userId = useObserved(account)?.user.id ?? null;
  const [setup, remember] = useSetting(lastKnownSetup);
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
    state: streamingReadiness(setup, userId, isFetching),
    checkAgain: () => refetch(),
    saveKey: (values) => saveStreamingKey(values).then(setHasKey(true)),
    keyRemoval: useMutation({ mutationFn: forgetStreamingKey, onSuccess: setHasKey(false) }),
  };
};
