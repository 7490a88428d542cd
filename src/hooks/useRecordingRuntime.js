import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { i18n } from "../../core/text/i18n.js";
import { showNotice } from "../services/noticeService.js";
import { sessionControl } from "../services/recording/recordingService.js";
import { displayChanged } from "../store/liveSlice.js";
import { sessionChanged } from "../store/sessionSlice.js";

/** Mirrors the running session into the store. The session itself outlives every screen. */
export const useRecordingRuntime = () => {
  const dispatch = useDispatch();
  useEffect(() => {
    const listeners = Object.entries({
      state: (state) => dispatch(sessionChanged(state)),
      display: (display) => dispatch(displayChanged(display)),
      referenceRejected: () => showNotice(i18n.t("recording:live.referenceRejected")),
    });
    dispatch(sessionChanged(sessionControl.state()));
    for (const [name, listener] of listeners) sessionControl.changes.on(name, listener);
    return () => {
      for (const [name, listener] of listeners) sessionControl.changes.off(name, listener);
    };
  }, [dispatch]);
};
