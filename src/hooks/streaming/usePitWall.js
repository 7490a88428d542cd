import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { crewMessageSchema, MESSAGE_LIFE_MS } from "../../../core/api/liveStream.js";
import { traffic } from "../../services/cloud/cloudService.js";
import {
  fetchLiveCars,
  revokeCarLink,
  sendCrewMessage,
  watchTeams,
} from "../../services/cloud/live/watchingService.js";
import { newId } from "../../utils/ids.js";
import { useSignedInUser } from "../cloud/useAccount.js";
import { useCrewFeed } from "./useCrewFeed.js";

const UNMETERED_POLL_MS = 15_000;

/** The cars that are streaming now. It asks as its screen opens, and again only where that is free. */
export const useLiveCars = () => {
  const user = useSignedInUser();
  const { data, isError } = useQuery({
    queryKey: ["cloud", user?.id, "liveCars"],
    enabled: useIsFocused() && user !== null,
    queryFn: fetchLiveCars,
    refetchInterval: () => !traffic.isMetered() && UNMETERED_POLL_MS,
  });
  return data && !isError ? data.filter(({ hasEnded }) => !hasEnded) : [];
};

/** `{state, cars}` of the user's teams. */
export const useTeamFeed = () => {
  const user = useSignedInUser();
  const feed = useCrewFeed(watchTeams, user?.id, useIsFocused());
  return user ? feed : { state: "signedOut", cars: [] };
};

/** `send(text, options)` is a mutation's. A second try at a failed message keeps its id. */
export const useCrewMessaging = (carId) => {
  const { mutate, isPending, error, variables } = useMutation({
    meta: { showsOwnError: true },
    mutationFn: (draft) => {
      const checked = crewMessageSchema.safeParse(draft);
      if (checked.error) throw new Error(checked.error.issues[0].message);
      return sendCrewMessage(carId, checked.data);
    },
  });
  const send = (text, options) => {
    const isRetry = error && variables.text === text && Date.now() - variables.at < MESSAGE_LIFE_MS;
    if (!isPending) mutate(isRetry ? variables : { id: newId(), text, at: Date.now() }, options);
  };
  return { send, isSending: isPending, problem: error?.message };
};

export const useLinkRevocation = () => useMutation({ mutationFn: revokeCarLink });
