import { useMutation } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { logJobId } from "../../services/cloud/sessionSync.js";
import { cloudSync, transfers } from "../../services/cloud/transferService.js";
import { showError } from "../../services/noticeService.js";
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

const FAILURES_SHOWN = 3;

/** Of the backup's own transfers that match: one that is moving or waiting, and a few failures. */
export const useBackupTransferIds = (matches) => {
  const having =
    (...statuses) =>
    (job) =>
      job.isAutomatic && matches(job) && statuses.includes(job.status);
  const running = useTransferIds(having("running"));
  const [current] = [...running, ...useTransferIds(having("queued", "waiting"))];
  const failed = useTransferIds(having("failed")).slice(0, FAILURES_SHOWN);
  return [current, ...useTransferIds(having("paused")), ...failed].filter(Boolean);
};

export const useLogDownload = (cloudLog) => ({
  transferId: logJobId(cloudLog, useSignedInUser()?.id),
  download: useMutation({
    mutationFn: () => cloudSync.fetchLog(cloudLog),
    onError: (error) => error.code === "cancelled" || showError(error),
  }),
});
