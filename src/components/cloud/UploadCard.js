import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSignedInUser } from "../../hooks/cloud/useAccount.js";
import { useOwnLog } from "../../hooks/cloud/useCloudData.js";
import { useSessionUpload } from "../../hooks/cloud/useTransfers.js";
import { AppText, Button, Card, Row } from "../common/index.js";
import { AudienceBadge } from "./AudienceBadge.js";
import { ShareButton } from "./ShareButton.js";
import { TransferRow } from "./TransferRow.js";

const TONES = { uploading: "info", uploaded: "success", failed: "danger" };

/** A session's place in the cloud: upload, progress, Retry, and who may see it. */
export const UploadCard = ({ sessionId }) => {
  const { t } = useTranslation("cloud");
  const navigation = useNavigation();
  const user = useSignedInUser();
  const { session, transferIds, upload } = useSessionUpload(sessionId);
  const cloudLog = useOwnLog(sessionId, session?.uploadState === "uploaded");
  if (!session || session.kind === "shared") return null;

  // It may have been deleted from another phone, or uploaded by another account.
  const isGone = session.uploadState === "uploaded" && cloudLog.error?.status === 404;
  const state = isGone ? "local" : session.uploadState;
  const log = state === "uploaded" ? cloudLog.data : null;

  const uploadButton = (
    <Button
      label={t(state === "uploaded" ? "upload.again" : user ? "upload.start" : "upload.signIn")}
      variant="secondary"
      busy={upload.isPending}
      onPress={() => (user ? upload.mutate() : navigation.navigate("Account"))}
    />
  );
  const canUpload = state === "local" || (user && transferIds.length === 0);

  return (
    <Card testID="upload-card" style={styles.card}>
      <Row>
        <View style={styles.heading}>
          <AppText variant="strong" tone={TONES[state]}>
            {t(`upload.states.${state}`)}
          </AppText>
          {state === "local" && <AppText variant="secondary">{t("upload.why")}</AppText>}
          {log && <AudienceBadge log={log} />}
        </View>
        {canUpload ? uploadButton : null}
      </Row>
      {state === "uploaded" && cloudLog.error && (
        <AppText variant="secondary">{cloudLog.error.message}</AppText>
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
