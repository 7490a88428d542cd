import { useFocusEffect } from "@react-navigation/native";
import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";
import { useCallback } from "react";
import { useScreenAwake } from "../common/useScreenAwake.js";

// A browser or a tablet in split view may refuse the lock; the timer also has an upright layout.
const ignoreRefusal = () => {};

/** Keeps the screen awake, and sideways while this screen is in front. */
export const useDashboardMode = () => {
  useScreenAwake();
  useFocusEffect(
    useCallback(() => {
      lockAsync(OrientationLock.LANDSCAPE).catch(ignoreRefusal);
      return () => unlockAsync().catch(ignoreRefusal);
    }, []),
  );
};
