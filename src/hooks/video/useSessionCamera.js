import { useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { useSelector } from "react-redux";
import { usesPhoneCamera } from "../../../core/model/session.js";
import { logDiagnostic } from "../../services/diagnosticLog.js";
import * as files from "../../services/files/fileService";
import { showNotice } from "../../services/noticeService.js";
import { sessionEvents } from "../../services/runningSession.js";
import { askForCamera } from "../../services/video/cameraPermission";
import { filmSession } from "../../services/video/phoneFilming.js";
import { clipLibrary } from "../../services/video/videoService.js";

const followAppState = (listener) => {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
};

const markFilming = (isWorking) =>
  sessionEvents.emit("mark", { name: "filming", source: "phone", isWorking });

/** `ask` is for when the driver chooses a camera. */
export const useCameraAccess = () => {
  const [isRefused, setRefused] = useState(false);
  const ask = async () => setRefused(!(await askForCamera({ hasChosen: true }).catch(() => false)));
  return { isRefused, ask };
};

/** The running session if it is to be filmed now. No phone lets an app film from the background. */
export const useSessionToFilm = () => {
  const session = useSelector((state) => state.session.current);
  const isInFront = useSyncExternalStore(
    followAppState,
    () => AppState.currentState !== "background",
  );
  return isInFront && session && usesPhoneCamera(session) ? session : null;
};

/** Films `session` for as long as it is mounted. Whatever goes wrong, timing is not touched. */
export const useFilming = ({ id, startedAt }) => {
  const { t } = useTranslation("video");
  const [state, setState] = useState("asking");
  const [camera, setCamera] = useState(null);

  const fail = useCallback(
    (error) => {
      setState("failed");
      markFilming(false);
      logDiagnostic("video", "cameraFailed", { name: error.code ?? error.name });
      showNotice(t("camera.failed", { reason: error.message }), "danger");
    },
    [t],
  );

  useEffect(() => {
    askForCamera()
      .then((isAllowed) => {
        logDiagnostic("video", "permissions", { cameraAndMicrophone: isAllowed });
        if (!isAllowed) throw new Error(t("camera.notAllowed"));
        setState("open");
      })
      .catch(fail);
  }, [fail, t]);

  useEffect(() => {
    if (!camera) return undefined;
    const filming = filmSession({
      session: { id, startedAt },
      camera,
      library: clipLibrary,
      files,
      sessionEvents,
    });
    markFilming(true);
    filming.finished.catch(fail);
    // Stop must reach the camera before the screen, and the camera with it, is taken down.
    sessionEvents.on("stopped", filming.stop);
    return () => {
      sessionEvents.off("stopped", filming.stop);
      filming.stop();
      markFilming(false);
    };
  }, [camera, id, startedAt, fail]);

  // A camera reports ready again when it is reconfigured, which must not start a second recording.
  const onReady = useCallback((ready) => setCamera((current) => current ?? ready), []);

  return { state, onReady, onError: fail };
};
