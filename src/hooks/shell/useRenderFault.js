import { useEffect } from "react";
import { useObserved } from "../../contexts/useObserved.js";
import { logDiagnostic } from "../../services/diagnosticLog.js";
import { sessionRunning } from "../../services/runningSession.js";

/** Notes for support that `part` of the app could not be drawn. */
export const useRenderFault = (part, error) => {
  useEffect(() => logDiagnostic("app", "renderFailed", { part, name: error?.name }), [part, error]);
  return { isSessionRunning: useObserved(sessionRunning) };
};
