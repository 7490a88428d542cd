// The app's own drafts and outbox.
import { AppState } from "react-native";
import { t } from "../../../core/text/i18n.js";
import { account, api, cloudReady, serverUrl, traffic } from "../cloud/cloudService.js";
import { cloudSync } from "../cloud/transferService.js";
import { logDiagnostic } from "../diagnosticLog.js";
import * as files from "../files/fileService";
import { db } from "../logbook/database.js";
import { showNotice } from "../noticeService.js";
import { sessionRunning } from "../runningSession.js";
import { createSupport } from "./createSupport.js";

const onFailure = ({ code, name, status }) =>
  logDiagnostic("support", "textFailed", { code: code ?? name, status });

const support = createSupport({
  ...{ db, api, files, cloudSync, traffic, serverUrl, account, onFailure },
  onAnswer: ({ subject }, { isOnScreen }) => {
    // Nothing may cover the timer. The answer still shows as new under Help.
    if (!sessionRunning.get() && !isOnScreen)
      showNotice(t("support:tickets.answerNotice", { subject }), "success");
  },
});

export const { drafts, outbox } = support;

export const startSupport = () => {
  cloudReady().then(support.start).catch(onFailure);
  AppState.addEventListener("change", (state) => {
    if (state === "active") outbox.retry();
  });
};
