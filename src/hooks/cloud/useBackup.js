import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { useObserved } from "../../contexts/useObserved.js";
import { reportOn } from "../../services/cloud/backup/backupReport.js";
import { cloudSync } from "../../services/cloud/transferService.js";
import { useCloudCheck } from "./useCloudData.js";

const { backup } = cloudSync;

/** `report` is null until the phone has looked; `check` is the asking of the server. */
export const useBackupReport = () => {
  const overview = useObserved(backup.overview);
  return {
    report: useMemo(() => overview && reportOn(overview), [overview]),
    check: useCloudCheck(),
  };
};

export const useBackupActions = () => ({
  setBackup: useMutation({ mutationFn: backup.setBackup }).mutate,
  sendItems: useMutation({ mutationFn: cloudSync.sendItems }),
  restore: useMutation({ mutationFn: backup.restore }),
  stopRestore: useMutation({ mutationFn: backup.stopRestore }),
});

export const useConflictChoice = (item) =>
  useMutation({ mutationFn: (side) => cloudSync.settleConflict(item, side) });
