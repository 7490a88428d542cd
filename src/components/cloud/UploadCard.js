import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { useOwnLog } from "../../hooks/useCloudData.js";
import { useSessionUpload } from "../../hooks/useTransfers.js";
import { AppText, Badge, Button, Card, Row } from "../common/index.js";
import { AudienceBadge } from "./AudienceBadge.js";
import { ShareButton } from "./ShareButton.js";
import { TransferRow } from "./TransferRow.js";

const TONES = { local: "neutral", uploading: "info", uploaded: "success", failed: "danger" };

/** A session's place in the cloud: upload, progress, Retry, and who may see it. */
export const UploadCard = ({ sessionId }) => {
  const { t } = useTranslation("cloud");
  const navigation = useNavigation();
  const user = useUser();
  const { session, transferIds, upload } = useSessionUpload(sessionId);
  const cloudLog = useOwnLog(sessionId, session?.uploadState === "uploaded");
  if (!session || session.kind === "shared") return null;

  // It may have been deleted from another phone, or uploaded by another account.
  const isGone = session.uploadState === "uploaded" && cloudLog.error?.status === 404;
  const state = isGone ? "local" : session.uploadState;
  const log = state === "uploaded" ? cloudLog.data : null;

  return (
    <Card testID="upload-card">
      <Row wrap>
        <AppText variant="strong" style={styles.grow}>
          {t("title")}
        </AppText>
        <Badge label={t(`upload.states.${state}`)} tone={TONES[state]} />
      </Row>
      {state === "local" && <AppText variant="secondary">{t("upload.why")}</AppText>}
      {log && <AudienceBadge log={log} />}
      {state === "uploaded" && cloudLog.error && (
        <AppText variant="secondary">{cloudLog.error.message}</AppText>
      )}
      {transferIds.map((id) => (
        <TransferRow key={id} transferId={id} />
      ))}
      <Row wrap>
        {log && <ShareButton log={log} style={styles.grow} />}
        {user && (state === "local" || transferIds.length === 0) && (
          <Button
            label={t(state === "uploaded" ? "upload.again" : "upload.start")}
            icon="cloud-upload"
            variant="secondary"
            style={styles.grow}
            busy={upload.isPending}
            onPress={() => upload.mutate()}
          />
        )}
        {!user && (
          <Button
            label={t("upload.signIn")}
            variant="secondary"
            style={styles.grow}
            onPress={() => navigation.navigate("Account")}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
