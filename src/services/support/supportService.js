// The app's own drafts and outbox.
import { AppState } from "react-native";
import { t } from "../../../core/text/i18n.js";
import { subscribeToAll } from "../../utils/observable.js";
import { account, api, serverUrl, traffic } from "../cloud/cloudService.js";
import { logDiagnostic } from "../diagnosticLog.js";
import * as files from "../files/fileService";
import { db } from "../logbook/database.js";
import { showNotice } from "../noticeService.js";
import { sessionRunning } from "../runningSession.js";
import { createDrafts } from "./drafts.js";
import { createOutbox } from "./outbox.js";

export const drafts = createDrafts({ db, files, accountEmail: () => account.get()?.user.email });

export const outbox = createOutbox({
  db,
  api,
  files,
  drafts,
  serverUrl,
  account,
  log: (event, details) => logDiagnostic("support", event, details),
  onAnswer: ({ subject }, { isOnScreen }) => {
    // Nothing may cover the timer. The answer still shows as new under Help.
    if (!sessionRunning.get() && !isOnScreen)
      showNotice(t("support:tickets.answerNotice", { subject }), "success");
  },
});

export const startSupport = () => {
  outbox.start();
  subscribeToAll([traffic, serverUrl], outbox.retry);
  AppState.addEventListener("change", (state) => {
    if (state === "active") outbox.retry();
  });
};
