import { useEffect } from "react";
import { problemOf } from "../../core/devices/deviceError.js";
import { i18n } from "../../core/text/i18n.js";
import { deviceHub } from "../services/devices/deviceService.js";
import { logDiagnostic } from "../services/diagnosticLog.js";
import * as files from "../services/files/fileService";
import { deleteOrphanedFiles } from "../services/files/mediaFiles.js";
import { db } from "../services/logbook/database.js";
import { showNotice } from "../services/noticeService.js";
import { sessionEvents } from "../services/runningSession.js";
import { filmWithActionCameras } from "../services/video/actionCameraFilming.js";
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
