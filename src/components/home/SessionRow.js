import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatDateTime, formatLapTime } from "../../../core/utils/format.js";
import { AppText, Badge, ListRow, Row } from "../common/index.js";
import { UnofficialBadge } from "../tracks/UnofficialBadge.js";

export const SessionKindBadge = ({ kind }) => {
  const { t } = useTranslation("home");
  return kind === "live" ? null : <Badge label={t(`kinds.${kind}`)} tone="warning" />;
};

export const SessionRow = memo(function SessionRow({ session, onOpen }) {
  const { t } = useTranslation("home");
  const { id, kind, track, startedAt, lapCount, bestLapMs, vehicleName, options } = session;
  return (
    <ListRow
      testID="session-row"
      title={track?.name ?? t("unknownTrack")}
      subtitle={formatDateTime(startedAt)}
      right={
        options.logOnly ? (
          <Badge label={t("logOnly")} />
        ) : (
          <AppText variant="time">{formatLapTime(bestLapMs)}</AppText>
        )
      }
      onPress={() => onOpen(id)}
    >
      <Row wrap>
        <AppText variant="secondary">
          {[t("laps", { count: lapCount }), options.ownerHandle, vehicleName]
            .filter(Boolean)
            .join(" · ")}
        </AppText>
        <SessionKindBadge kind={kind} />
        {!options.logOnly && <UnofficialBadge track={track} />}
        {session.uploadState === "failed" && (
          <Badge icon="cloud-alert" tone="danger" label={t("cloud:upload.states.failed")} />
        )}
      </Row>
    </ListRow>
  );
});
