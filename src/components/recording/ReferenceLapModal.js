import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { driverOf } from "../../../core/model/lineup.js";
import { formatDateTime, formatLapTime } from "../../../core/utils/format.js";
import { useReferenceSessions, useValidLaps } from "../../hooks/recording/useReferenceLaps.js";
import { Badge, Button, EmptyState, ListRow, QueryView, SheetModal } from "../common/index.js";
import { UnofficialBadge } from "../tracks/UnofficialBadge.js";

const dotted = (...parts) => parts.filter(Boolean).join(" · ");

export const describeSession = ({ startedAt, vehicleName, options }) =>
  dotted(options.ownerHandle, vehicleName, formatDateTime(startedAt));

const Rows = ({ query, renderRow, empty }) => (
  <QueryView query={query}>
    {(rows) => (
      <FlatList
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.list}
      />
    )}
  </QueryView>
);

const Sessions = ({ track, onChoose }) => {
  const { t } = useTranslation("recording");
  return (
    <Rows
      query={useReferenceSessions(track)}
      empty={
        <EmptyState
          icon="timer-outline"
          title={t("reference.noLaps")}
          message={t("reference.noLapsDetail")}
        />
      }
      renderRow={(session) => (
        <ListRow
          title={formatLapTime(session.bestLapMs)}
          subtitle={describeSession(session)}
          onPress={() => onChoose(session)}
        >
          {session.kind !== "live" && (
            <Badge tone="info" label={t(`reference.kinds.${session.kind}`)} />
          )}
          <UnofficialBadge track={{ isLineLearned: session.isLineLearned }} />
        </ListRow>
      )}
    />
  );
};

const Laps = ({ session, onChoose }) => {
  const { t } = useTranslation("recording");
  return (
    <Rows
      query={useValidLaps(session.id)}
      renderRow={(lap) => (
        <ListRow
          title={formatLapTime(lap.timeMs)}
          subtitle={dotted(
            t("reference.lapNumber", { number: lap.number }),
            driverOf(lap, session.lineup),
          )}
          onPress={() => onChoose({ ...lap, session })}
        />
      )}
    />
  );
};

/** Picks any valid lap on `track` in two steps: its session, then the lap. */
export const ReferenceLapModal = ({ track, onChoose, onClose }) => {
  const { t } = useTranslation("recording");
  const [session, setSession] = useState(null);
  const back = (
    <Button
      variant="plain"
      icon="arrow-left"
      label={t("reference.otherSessions")}
      onPress={() => setSession(null)}
    />
  );
  return (
    <SheetModal
      visible
      scroll={false}
      title={t(session ? "reference.chooseLap" : "reference.chooseSession")}
      footer={session && back}
      onClose={onClose}
    >
      {!track && (
        <EmptyState
          icon="go-kart-track"
          title={t("reference.noTrack")}
          message={t("reference.noTrackDetail")}
        />
      )}
      {track && !session && <Sessions track={track} onChoose={setSession} />}
      {session && <Laps session={session} onChoose={onChoose} />}
    </SheetModal>
  );
};

const styles = StyleSheet.create({ list: { gap: 12 } });
