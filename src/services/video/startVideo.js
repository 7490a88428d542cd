import { problemOf } from "../../../core/devices/deviceError.js";
import { t } from "../../../core/text/i18n.js";
import { cloudReady } from "../cloud/cloudService.js";
import { deviceHub } from "../devices/deviceService.js";
import { logDiagnostic } from "../diagnosticLog.js";
import * as files from "../files/fileService";
import { deleteOrphanedFiles } from "../files/mediaFiles.js";
import { db } from "../logbook/database.js";
import { showNotice } from "../noticeService.js";
import { sessionEvents } from "../runningSession.js";
import { filmWithActionCameras } from "./actionCameraFilming.js";
import { exporter } from "./videoService.js";

const onProblem = (step, error, { name }) => {
  const problem = problemOf(error);
  logDiagnostic("video", "actionCameraFailed", { step, problem });
  const reason = t(`devices:problems.${problem}`);
  showNotice(t(`video:actionCamera.${step}Failed`, { name, reason }), "danger");
};

/** Clears away what a kill left behind, and has action cameras follow each session. */
export const startVideo = () => {
  cloudReady()
    .then(exporter.clearInterrupted)
    .then(() => deleteOrphanedFiles(db, files))
    .catch((error) => logDiagnostic("video", "tidyUpFailed", { code: error.code ?? error.name }));
  filmWithActionCameras({ db, deviceHub, sessionEvents, onProblem });
};
