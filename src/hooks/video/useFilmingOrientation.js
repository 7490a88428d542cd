import { getOrientationAsync, Orientation } from "expo-screen-orientation";
import { useEffect, useState } from "react";

const LANDSCAPES = [Orientation.LANDSCAPE_LEFT, Orientation.LANDSCAPE_RIGHT];
// Android sends no event when the screen turns from one landscape to the other.
const LOOK_EVERY_MS = 250;
const LOOKS_BEFORE_UPRIGHT = 12;

/**
 * How the screen is turned, or null until it has turned sideways. A camera takes its orientation
 * once, so it must be opened afresh when this changes. A screen that will not turn is filmed upright.
 */
export const useFilmingOrientation = () => {
  const [orientation, setOrientation] = useState(null);
  useEffect(() => {
    let looks = 0;
    const look = async () => {
      const current = await getOrientationAsync().catch(() => Orientation.UNKNOWN);
      if (LANDSCAPES.includes(current)) setOrientation(current);
      else if (++looks > LOOKS_BEFORE_UPRIGHT) {
        setOrientation((known) => known ?? Orientation.PORTRAIT_UP);
      }
    };
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return orientation;
};
