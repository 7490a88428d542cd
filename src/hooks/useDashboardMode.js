import { useFocusEffect } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";
import { useCallback } from "react";

// A browser or a tablet in split view may refuse the lock; the timer also has an upright layout.
const ignoreRefusal = () => {};

/** Keeps the screen awake, and sideways while this screen is in front. */
export const useDashboardMode = () => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useFocusEffect(
    useCallback(() => {
      lockAsync(OrientationLock.LANDSCAPE).catch(ignoreRefusal);
      return () => unlockAsync().catch(ignoreRefusal);
    }, []),
  );
};
