import { useMutation } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { logJobId } from "../../services/cloud/sessionSync.js";
import { cloudSync, transfers } from "../../services/cloud/transferService.js";
import { getSession } from "../../services/logbook/sessions.js";
import { showError } from "../../services/noticeService.js";
import { useLogbookQuery } from "../common/useLogbook.js";
import { useSignedInUser } from "./useAccount.js";

const showingErrors = (action) => (id) => action(id).catch(showError);

export const transferActions = {
  pause: showingErrors(transfers.pause),
  resume: showingErrors(transfers.resume),
  sendNow: showingErrors(transfers.sendNow),
  cancel: showingErrors(transfers.cancel),
};

/** Only ids, so that a list does not draw again for each chunk. */
export const useTransferIds = (matches = () => true) => {
  const read = () =>
    JSON.stringify(
      transfers
        .get()
        .filter(matches)
        .map(({ id }) => id),
    );
  return JSON.parse(useSyncExternalStore(transfers.subscribe, read));
};

export const useTransfer = (id) =>
  useSyncExternalStore(transfers.subscribe, () => transfers.get().find((job) => job.id === id));

export const useSessionUpload = (sessionId) => ({
  session: useLogbookQuery(["sessions"], ["upload", sessionId], (db) => getSession(db, sessionId))
    .data,
  transferIds: useTransferIds((job) => job.sessionId === sessionId && job.kind !== "attachment"),
  upload: useMutation({ mutationFn: () => cloudSync.uploadSession(sessionId) }),
});

export const useLogDownload = (cloudLog) => ({
  transferId: logJobId(cloudLog, useSignedInUser()?.id),
  download: useMutation({
    mutationFn: () => cloudSync.fetchLog(cloudLog),
    onError: (error) => error.code === "cancelled" || showError(error),
  }),
});
