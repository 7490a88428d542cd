import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatBytes } from "../../../core/utils/format.js";
import { useBackupActions } from "../../hooks/cloud/useBackup.js";
import { useBackupTransferIds } from "../../hooks/cloud/useTransfers.js";
import { AppText, Button, Card, ProgressBar, SwitchRow } from "../common/index.js";
import { TransferRow } from "./TransferRow.js";

const Restoring = ({ progress }) => {
  const { t } = useTranslation("cloud");
  const { stopRestore } = useBackupActions();
  const transferIds = useBackupTransferIds((job) => job.direction === "down");
  return (
    <Card testID="restore-card">
      <AppText variant="strong">{t("restore.progress", progress)}</AppText>
      <ProgressBar value={progress.fraction} label={t("restore.title")} />
      <AppText variant="secondary">
        {t("restore.left", { size: formatBytes(progress.bytesLeft) })}
      </AppText>
      {transferIds.map((id) => (
        <TransferRow key={id} transferId={id} />
      ))}
      <Button
        label={t("restore.stop")}
        variant="plain"
        busy={stopRestore.isPending}
        onPress={() => stopRestore.mutate()}
      />
    </Card>
  );
};

/** What the cloud has that this phone lacks, and the one button that brings it all. */
export const RestoreCard = ({ report: { absent, restoring, held } }) => {
  const { t } = useTranslation("cloud");
  const { restore } = useBackupActions();
  const [withVideo, setWithVideo] = useState(true);
  const { count, sessionCount, bytes, video } = absent;
  if (restoring) return <Restoring progress={restoring} />;
  if (count + video.count === 0) {
    return (
      <AppText tone="muted">{t(held.length > 0 ? "restore.nothing" : "restore.empty")}</AppText>
    );
  }

  const counts = { sessions: sessionCount, others: count - sessionCount, videos: video.count };
  const contents = Object.entries(counts)
    .filter(([, number]) => number > 0)
    .map(([name, number]) => t(`restore.${name}`, { count: number }));
  return (
    <Card testID="restore-card">
      <AppText variant="strong">{contents.join(", ")}</AppText>
      <AppText variant="secondary">
        {t("restore.why", { size: formatBytes(bytes + (withVideo ? video.bytes : 0)) })}
      </AppText>
      {video.count > 0 && (
        <SwitchRow
          title={t("restore.withVideo")}
          subtitle={formatBytes(video.bytes)}
          value={withVideo}
          onChange={setWithVideo}
        />
      )}
      <Button
        label={t("restore.title")}
        icon="cloud-download"
        disabled={count === 0 && !withVideo}
        busy={restore.isPending}
        onPress={() => restore.mutate({ withVideo })}
      />
    </Card>
  );
};
