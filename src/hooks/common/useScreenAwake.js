import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

let holders = 0;
let turn = Promise.resolve();
// A browser may refuse, and Android does while the app has no Activity.
const inTurn = (change) => (turn = turn.then(() => change()).catch(() => {}));

/** Keeps the screen on while the calling component is mounted. */
export const useScreenAwake = () =>
  useEffect(() => {
    if (holders++ === 0) {
      // After a swipe away, expo-keep-awake still counts the old window as held, and would skip the new one.
      inTurn(deactivateKeepAwake);
      inTurn(activateKeepAwakeAsync);
    }
    return () => void (--holders === 0 && inTurn(deactivateKeepAwake));
  }, []);
