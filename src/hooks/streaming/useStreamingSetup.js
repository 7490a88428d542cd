import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useObserved } from "../../contexts/useObserved.js";
import { useSetting } from "../../contexts/useSetting.js";
import {
  chosenAudience,
  crewChannels,
  fetchStreamingSetup,
  forgetStreamingKey,
  lastKnownSetup,
  linkAddress,
  newLinkKey,
  nextLink,
  saveStreamingKey,
  streamObstacle,
} from "../../services/cloud/live/streamingSetup.js";
import { useSignedInUser } from "../cloud/useAccount.js";

/** The user's teams and Podium key, as the server last gave them. */
const useKnownSetup = (userId) => {
  const [stored, remember] = useSetting(lastKnownSetup);
  useQuery({
    queryKey: ["streamingSetup", userId],
    enabled: useIsFocused() && Boolean(userId),
    queryFn: async () => {
      const fresh = { ...(await fetchStreamingSetup()), userId };
      remember(fresh);
      return fresh;
    },
  });
  const setHasKey = (hasKey) => () => remember({ ...stored, hasKey });
  return {
    teams: [],
    ...(stored?.userId === userId && stored),
    saveKey: (values) => saveStreamingKey(values).then(setHasKey(true)),
    keyRemoval: useMutation({ mutationFn: forgetStreamingKey, onSuccess: setHasKey(false) }),
  };
};

/** Who may watch the next session. Nobody may until the driver says so, each time. */
export const useStreamingSetup = () => {
  const userId = useSignedInUser()?.id;
  const setup = useKnownSetup(userId);
  const [link, keepLink] = useSetting(nextLink);
  const [picked, pick] = useState(null);

  const isOn = Boolean(userId) && picked?.userId === userId;
  const teamId = isOn ? setup.teams.find(({ id }) => id === picked.teamId)?.id : undefined;
  const linkKey = isOn && picked.hasLink ? link?.key : undefined;
  const podium = Boolean(isOn && picked.podium && setup.hasPlatform && setup.hasKey);
  useEffect(() => chosenAudience.set({ teamId, linkKey, podium }), [teamId, linkKey, podium]);

  const renewLink = () => keepLink({ userId, key: newLinkKey() });
  const turnOn = () => {
    if (link?.userId !== userId) renewLink();
    const [team, another] = setup.teams;
    pick({ userId, teamId: another ? null : team?.id, hasLink: !team });
  };

  return {
    ...setup,
    isSignedIn: Boolean(userId),
    isOn,
    setOn: (isWanted) => (isWanted ? turnOn() : pick(null)),
    hasAudience: Boolean(teamId || linkKey || podium),
    teamId,
    link: linkKey && linkAddress(linkKey),
    podium,
    /** Changes some of `teamId`, `hasLink` and `podium`. */
    choose: (changes) => pick({ ...picked, ...changes }),
    renewLink,
    obstacle: useObserved(streamObstacle),
  };
};

export const useCrewChannels = () => useSetting(crewChannels);
