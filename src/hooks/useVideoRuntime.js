import { useEffect } from "react";
import { problemOf } from "../services/devices/deviceError.js";
import { deviceHub } from "../services/devices/deviceService.js";
import { logDiagnostic } from "../services/diagnosticLog.js";
import * as files from "../services/files/fileService";
import { i18n } from "../services/i18n.js";
import { db } from "../services/logbook/database.js";
import { showNotice } from "../services/noticeService.js";
import { sessionEvents } from "../services/recording/sessionEvents.js";
import { filmWithActionCameras } from "../services/video/actionCameraFilming.js";
import { deleteOrphanedFiles } from "../services/video/mediaFiles.js";
import { exporter } from "../services/video/videoService.js";

const onProblem = (step, error, { name }) => {
  const problem = problemOf(error);
  logDiagnostic("video", "actionCameraFailed", { step, problem });
  const reason = i18n.t(`devices:problems.${problem}`);
  showNotice(i18n.t(`video:actionCamera.${step}Failed`, { name, reason }), "danger");
};

const tidyUp = async () => {
  await exporter.clearInterrupted();
  await deleteOrphanedFiles(db, files);
};

export const useVideoRuntime = () => {
  useEffect(() => {
    tidyUp().catch((error) =>
      logDiagnostic("video", "tidyUpFailed", { code: error.code ?? error.name }),
    );
    const stop = filmWithActionCameras({ db, deviceHub, sessionEvents, onProblem });
    return () => void stop();
  }, []);
};
