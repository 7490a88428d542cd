import { isEndurance } from "../../../core/model/session.js";
import { useLive } from "../recording/useLive.js";

/**
 * Whether the pit timer fills the screen. The engine needs some seconds to be sure of a pit stop, so
 * in a race it comes up at any standstill.
 */
export const useIsPitTimed = (session) =>
  useLive(
    ({ pitMs, inPit, context }) =>
      pitMs !== null && context !== "run" && (isEndurance(session) || (inPit && !session.logOnly)),
  );
