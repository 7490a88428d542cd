import { useTranslation } from "react-i18next";
import { useBackupActions } from "../../hooks/cloud/useBackup.js";
import { useBackupTransferIds } from "../../hooks/cloud/useTransfers.js";
import { AppText, Button, Card } from "../common/index.js";
import { backupHeadline } from "./BackupRow.js";
import { TransferRow } from "./TransferRow.js";

/** How far the backup is, and what holds it up. */
export const BackupStatus = ({ report }) => {
  const { t } = useTranslation("cloud");
  const { sendItems } = useBackupActions();
  const transferIds = useBackupTransferIds((job) => !job.payload.fetch);
  const { tone, text } = backupHeadline(t, { ...report, restoring: null });
  const { leftOut } = report;
  return (
    <Card testID="backup-status">
      <AppText variant="strong" tone={tone}>
        {text}
      </AppText>
      {transferIds.map((id) => (
        <TransferRow key={id} transferId={id} />
      ))}
      {leftOut.length > 0 && (
        <>
          <AppText variant="secondary">{t("backup.leftOut")}</AppText>
          <Button
            label={t("backup.sendLeftOut", { count: leftOut.length })}
            variant="secondary"
            busy={sendItems.isPending}
            onPress={() => sendItems.mutate(leftOut)}
          />
        </>
      )}
    </Card>
  );
};
