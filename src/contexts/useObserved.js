import { useSyncExternalStore } from "react";

/** The current value of a service's observable. */
export const useObserved = ({ subscribe, get }) => useSyncExternalStore(subscribe, get);
