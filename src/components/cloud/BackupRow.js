import { useTranslation } from "react-i18next";
import { useBackupReport } from "../../hooks/cloud/useBackup.js";
import { useTransfer, useTransferIds } from "../../hooks/cloud/useTransfers.js";
import { AppText, ListRow } from "../common/index.js";
import { dotted } from "./itemLabel.js";

/** The state of the backup in a few words, and their tone. */
export const backupHeadline = (t, { plan, restoring, conflicts, dueCount, leftOut }) => {
  if (restoring) return { tone: "info", text: t("restore.progress", restoring) };
  if (conflicts.length > 0) {
    return { tone: "warning", text: t("backup.conflicts", { count: conflicts.length }) };
  }
  if (!plan.isOn) return { tone: "neutral", text: t("backup.off") };
  if (dueCount > 0) return { tone: "info", text: t("backup.due", { count: dueCount }) };
  if (leftOut.length > 0)
    return { tone: "warning", text: t("backup.doneBut", { count: leftOut.length }) };
  return { tone: "success", text: t(plan.withVideo ? "backup.done" : "backup.doneButVideo") };
};

export const BackupRow = ({ onPress }) => {
  const { t } = useTranslation("cloud");
  const { report } = useBackupReport();
  const { tone, text } = report ? backupHeadline(t, report) : {};
  const isHeldUp = (job) => job.isAutomatic && ["failed", "waiting"].includes(job.status);
  const holdUp = useTransfer(useTransferIds(isHeldUp)[0]);
  const count = !report?.restoring && report?.absent.sessionCount;
  return (
    <ListRow
      icon="cloud-sync"
      tone={tone}
      title={t("backup.title")}
      subtitle={dotted(text, count && t("restore.hint", { count }))}
      onPress={onPress}
    >
      {holdUp && (
        <AppText variant="secondary" tone={holdUp.error ? "danger" : "warning"}>
          {holdUp.error?.message ?? t(`waiting.${holdUp.reason}`)}
        </AppText>
      )}
    </ListRow>
  );
};
