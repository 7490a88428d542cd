import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatBytes } from "../../../core/utils/format.js";
import { transferActions, useTransfer } from "../../hooks/cloud/useTransfers.js";
import { AppText, Button, IconButton, ProgressBar, Row } from "../common/index.js";
import { ReportThisButton } from "../support/ReportThisButton.js";
import { kindName } from "./itemLabel.js";
import { NetworkQuestion } from "./NetworkQuestion.js";

const TONES = { failed: "danger", waiting: "warning", paused: "neutral" };

const statusText = (t, { status, reason, error, offset, totalBytes, direction, retryAt }) => {
  if (status === "waiting") return t(`waiting.${reason}`);
  if (status === "failed") return retryAt ? t("transfer.willRetry", error) : error.message;
  if (direction === "remove") return t("storage.deleting");
  return t(`transfer.${status}`, { done: formatBytes(offset), total: formatBytes(totalBytes) });
};

/** One job of the transfer queue: its progress, why it waits, and what the driver can do. */
export const TransferRow = ({ transferId }) => {
  const { t } = useTranslation("cloud");
  const job = useTransfer(transferId);
  if (!job) return null;

  const { status, reason, direction } = job;
  const isRemoval = direction === "remove";
  const what = isRemoval
    ? t("share.delete")
    : kindName(t, job.type === "sync" ? job.payload.kind : job.kind);
  const title = [what, job.title].filter(Boolean).join(": ");
  const act = (action) => () => transferActions[action](transferId);
  const isHeldByPolicy = reason && !["deleting", "offline"].includes(reason) && status !== "paused";
  const size = formatBytes(job.remainingBytes);

  return (
    <View style={styles.job} testID="transfer">
      <Row>
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        {status === "paused" && (
          <IconButton icon="play" label={t("transfer.resume")} onPress={act("resume")} />
        )}
        {status !== "paused" && !isRemoval && (
          <IconButton icon="pause" label={t("transfer.pause")} onPress={act("pause")} />
        )}
        {!job.isAutomatic && !job.isTidying && (
          <IconButton
            icon="close"
            label={t(isRemoval ? "transfer.keep" : "transfer.cancel")}
            onPress={act("cancel")}
          />
        )}
      </Row>
      {!isRemoval && (
        <ProgressBar
          value={job.offset / (job.totalBytes || 1)}
          label={title}
          tone={TONES[status]}
        />
      )}
      <AppText variant="secondary" tone={TONES[status]}>
        {statusText(t, job)}
      </AppText>
      {status === "failed" && reason && (
        <AppText variant="secondary">{t(`waiting.${reason}`)}</AppText>
      )}
      {isHeldByPolicy && reason === "askNetwork" && <NetworkQuestion />}
      {isHeldByPolicy && (
        <Button
          label={t(`transfer.now.${direction}`, { size })}
          variant="secondary"
          onPress={act("sendNow")}
        />
      )}
      {status === "failed" && !reason && (
        <Button label={t("transfer.retry")} icon="refresh" onPress={act("resume")} />
      )}
      {status === "failed" && (
        <ReportThisButton
          topic="cloud"
          context={t("transfer.report", { kind: job.kind, message: job.error.message })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  job: { gap: 8 },
  title: { flex: 1 },
});
