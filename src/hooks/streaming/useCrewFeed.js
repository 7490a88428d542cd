import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useObserved } from "../../contexts/useObserved.js";

const DRAW_EVERY_MS = 300;
const UNOPENED = { state: "connecting", cars: null };

const isInView = {
  get: () => AppState.currentState !== "background",
  subscribe: (listener) => {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  },
};

/**
 * `{state, cars}` of the feed that `open(key)` gives. It costs data only while it has a `key`, is
 * `enabled` and is in view.
 */
export const useCrewFeed = (open, key, enabled = true) => {
  const [seen, see] = useState(UNOPENED);
  const isOpen = useObserved(isInView) && enabled && Boolean(key);
  useEffect(() => {
    if (!isOpen) return;
    const feed = open(key);
    feed.look();
    const timer = setInterval(() => see(feed.look()), DRAW_EVERY_MS);
    return () => {
      clearInterval(timer);
      feed.close();
      // Left on screen, it would pass for live on the way back.
      see(UNOPENED);
    };
  }, [open, key, isOpen]);
  return seen;
};
