import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatBytes } from "../../../core/utils/format.js";
import { useSignedInUser } from "../../hooks/cloud/useAccount.js";
import { useCloudCheck, useOwnLog } from "../../hooks/cloud/useCloudData.js";
import { useSessionCopy, useSessionCopyActions } from "../../hooks/cloud/useSessionCopy.js";
import { useTransferIds } from "../../hooks/cloud/useTransfers.js";
import { AppText, Banner, Button, Card, Row } from "../common/index.js";
import { AudienceBadge } from "./AudienceBadge.js";
import { ConflictChoice } from "./ConflictChoice.js";
import { ShareButton } from "./ShareButton.js";
import { TransferRow } from "./TransferRow.js";

const TONES = { local: "plain", uploading: "info", uploaded: "success", failed: "danger" };

/** A session's place in the cloud: upload, progress, Retry, and who may see it. */
export const UploadCard = ({ sessionId }) => {
  const { t } = useTranslation("cloud");
  const navigation = useNavigation();
  const user = useSignedInUser();
  const { data: copy, error } = useSessionCopy(sessionId);
  const { upload, fetchVideo } = useSessionCopyActions(sessionId);
  const isOwn = (job) => job.sessionId === sessionId && !job.isTidying;
  const transferIds = useTransferIds(isOwn);
  const isLogQueued = useTransferIds((job) => isOwn(job) && job.kind === "log").length > 0;
  const check = useCloudCheck();
  const { data: cloudLog } = useOwnLog(sessionId, Boolean(copy?.isInCloud));
  if (error) return <Banner tone="danger" message={error.message} />;
  if (!copy) return null;

  const { state, isInCloud, conflicts, cloudOnlyVideoBytes } = copy;
  const log = isInCloud && cloudLog;
  const why = t(`upload.why.${state}`, "");

  return (
    <Card testID="upload-card" style={styles.card}>
      <Row>
        <View style={styles.heading}>
          <AppText variant="strong" tone={TONES[state] ?? "warning"}>
            {t(`upload.states.${state}`)}
          </AppText>
          {why ? <AppText variant="secondary">{why}</AppText> : null}
          {log && <AudienceBadge log={log} />}
        </View>
        {!isLogQueued && state !== "conflict" && (
          <Button
            label={t(isInCloud ? "upload.again" : user ? "upload.start" : "upload.signIn")}
            variant="secondary"
            busy={upload.isPending}
            onPress={() => (user ? upload.mutate() : navigation.navigate("Account"))}
          />
        )}
      </Row>
      {isInCloud && check.isError && (
        <AppText variant="secondary">{t("lastKnown", { problem: check.error.message })}</AppText>
      )}
      {!isLogQueued && conflicts.map((item) => <ConflictChoice key={item.key} item={item} />)}
      {cloudOnlyVideoBytes > 0 && transferIds.length === 0 && (
        <Button
          label={t("upload.fetchVideo", { size: formatBytes(cloudOnlyVideoBytes) })}
          icon="download"
          variant="secondary"
          busy={fetchVideo.isPending}
          onPress={() => fetchVideo.mutate()}
        />
      )}
      {log && <ShareButton log={log} />}
      {transferIds.map((id) => (
        <TransferRow key={id} transferId={id} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  heading: { flex: 1, gap: 4 },
});
