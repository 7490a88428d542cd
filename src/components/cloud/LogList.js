import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatBytes, formatDateTime, formatLapTime } from "../../../core/utils/format.js";
import { useSignedInUser } from "../../hooks/cloud/useAccount.js";
import { useUploadDeletion } from "../../hooks/cloud/useCloudData.js";
import { useLogDownload, useTransfer } from "../../hooks/cloud/useTransfers.js";
import { AppText, Button, Card, EmptyState, QueryView, Row } from "../common/index.js";
import { UnofficialBadge } from "../tracks/UnofficialBadge.js";
import { AudienceBadge } from "./AudienceBadge.js";
import { dotted } from "./itemLabel.js";
import { ShareButton } from "./ShareButton.js";
import { TransferRow } from "./TransferRow.js";

const LogCard = ({ log }) => {
  const { t } = useTranslation("cloud");
  const navigation = useNavigation();
  const isOwn = useSignedInUser()?.id === log.ownerId;
  const { download, transferId } = useLogDownload(log);
  const isInQueue = useTransfer(transferId) !== undefined;
  const { jobId: removalId } = useUploadDeletion(log);
  const { trackName, vehicleName, startedAt, lapCount, bestLapMs } = log.summary;
  const driver = dotted(!isOwn && log.ownerHandle, vehicleName);

  // A download can take long, and must not pull the driver away from another screen.
  const analyse = (sessionId) =>
    navigation.isFocused() &&
    navigation.navigate("Tabs", { screen: "Analysis", params: { sessionId } }, { pop: true });

  return (
    <Card size="row" testID="cloud-log">
      <Row>
        <View style={styles.fill}>
          <AppText variant="strong">{trackName ?? t("home:unknownTrack")}</AppText>
          {driver ? <AppText variant="secondary">{driver}</AppText> : null}
        </View>
        <AppText variant="section" role={undefined}>
          {formatLapTime(bestLapMs)}
        </AppText>
      </Row>
      <AppText variant="secondary">
        {dotted(
          formatDateTime(startedAt),
          t("logs.laps", { count: lapCount }),
          formatBytes(log.sizeBytes),
        )}
      </AppText>
      <Row wrap>
        <AudienceBadge log={log} />
        <UnofficialBadge track={log.summary} />
      </Row>
      {isOwn && <TransferRow transferId={removalId} />}
      <TransferRow transferId={transferId} />
      <Row wrap>
        {!isInQueue && (
          <Button
            label={t("logs.analyse")}
            variant="secondary"
            style={styles.grow}
            busy={download.isPending}
            onPress={() => download.mutate(undefined, { onSuccess: analyse })}
          />
        )}
        {isOwn && <ShareButton log={log} style={styles.grow} />}
      </Row>
    </Card>
  );
};

/** `query` gives pages of logs. `empty` is what to say when there are none. */
export const LogList = ({ query, empty }) => {
  const { t } = useTranslation("cloud");
  return (
    <QueryView query={query}>
      {({ pages }) => {
        // A log that arrives between two pages pushes another onto both.
        const logs = [...new Map(pages.flat().map((log) => [log.id, log])).values()];
        if (logs.length === 0) return <EmptyState icon="cloud-outline" {...empty} />;
        return (
          <>
            {logs.map((log) => (
              <LogCard key={log.id} log={log} />
            ))}
            {query.hasNextPage && (
              <Button
                label={t("logs.more")}
                variant="plain"
                busy={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
});
