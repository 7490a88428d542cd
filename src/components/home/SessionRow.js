import { memo } from "react";
import { useTranslation } from "react-i18next";
import { lapContext } from "../../../core/text/trackWording.js";
import { formatDateTime, formatLapTime } from "../../../core/utils/format.js";
import { AppText, Badge, ListRow, Row } from "../common/index.js";
import { UnofficialBadge } from "../tracks/UnofficialBadge.js";

export const SessionKindBadge = ({ kind }) => {
  const { t } = useTranslation("home");
  return kind === "live" ? null : <Badge label={t(`kinds.${kind}`)} tone="warning" />;
};

/** `atTrack` is for a list of one track's sessions, which need not repeat its name. */
export const SessionRow = memo(function SessionRow({ session, atTrack, onOpen }) {
  const { t } = useTranslation("home");
  const { id, kind, track, startedAt, lapCount, bestLapMs, vehicleName, options } = session;
  const date = formatDateTime(startedAt);
  const conditions = session.conditions && t(`season:conditions.${session.conditions}`);
  const count = t("laps", { count: lapCount, context: lapContext(track) });
  return (
    <ListRow
      testID="session-row"
      title={atTrack ? date : (track?.name ?? t("unknownTrack"))}
      subtitle={!atTrack && date}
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
          {[count, options.ownerHandle, vehicleName, conditions].filter(Boolean).join(" · ")}
        </AppText>
        <SessionKindBadge kind={kind} />
        {!options.logOnly && !atTrack && <UnofficialBadge track={track} />}
        {session.uploadState === "failed" && (
          <Badge icon="cloud-alert" tone="danger" label={t("cloud:upload.states.failed")} />
        )}
      </Row>
      {session.notes ? (
        <AppText variant="secondary" tone="plain" numberOfLines={2}>
          {session.notes}
        </AppText>
      ) : null}
    </ListRow>
  );
});
