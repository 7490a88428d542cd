import { useObserved } from "../../contexts/useObserved.js";
import { linkKeyOfPage, watchLink } from "../../services/cloud/live/linkWatching.js";
import { useCrewFeed } from "./useCrewFeed.js";

/** `{state, cars}` of the link in the page's address. */
export const useLinkFeed = () => {
  const key = useObserved(linkKeyOfPage);
  const feed = useCrewFeed(watchLink, key);
  return key ? feed : { state: "badLink", cars: [] };
};
