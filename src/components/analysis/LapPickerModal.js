import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { driverOf } from "../../../core/model/lineup.js";
import { lapContext } from "../../../core/text/trackWording.js";
import { formatLapTime } from "../../../core/utils/format.js";
import {
  MAX_LAPS,
  useLapsToChoose,
  useSessionsWithLaps,
} from "../../hooks/analysis/useComparison.js";
import {
  AppText,
  Badge,
  Button,
  EmptyState,
  ListRow,
  OptionRow,
  QueryView,
  Row,
  SheetModal,
} from "../common/index.js";
import { UnofficialBadge } from "../tracks/UnofficialBadge.js";
import { lapWording, originOf, trackNameOf } from "./labels.js";

const SessionList = ({ laps, onOpen }) => {
  const { t } = useTranslation("analysis");
  const renderItem = ({ item: session }) => {
    const count = laps.filter((lap) => lap.sessionId === session.id).length;
    const summary = t("laps.summary", {
      count: session.lapCount,
      best: formatLapTime(session.bestLapMs),
      context: lapContext(session.track),
    });
    return (
      <ListRow
        icon={session.kind === "shared" ? "account-group" : "flag-checkered"}
        title={trackNameOf(session, t)}
        subtitle={`${originOf(session, t)}\n${summary}`}
        right={count > 0 ? <Badge tone="info" label={t("laps.chosenHere", { count })} /> : null}
        onPress={() => onOpen(session)}
      >
        <UnofficialBadge track={session.track} />
      </ListRow>
    );
  };
  return (
    <QueryView query={useSessionsWithLaps()}>
      {(sessions) => (
        <FlatList
          data={sessions}
          renderItem={renderItem}
          contentContainerStyle={styles.list}
          ListEmptyComponent={<EmptyState title={t("empty.title")} message={t("empty.message")} />}
        />
      )}
    </QueryView>
  );
};

const LapList = ({ session, laps, onChange }) => {
  const { t } = useTranslation("analysis");
  const renderItem = ({ item: lap }) => {
    const others = laps.filter(({ id }) => id !== lap.id);
    const selected = others.length < laps.length;
    const mark = lap.isBest ? t("laps.best") : !lap.valid && t("laps.invalid");
    return (
      <OptionRow
        role="checkbox"
        title={t("lap", lapWording({ lap, session }))}
        subtitle={[
          formatLapTime(lap.timeMs),
          driverOf(lap, session.lineup),
          mark,
          lap.reversed && t("laps.reversed"),
        ]
          .filter(Boolean)
          .join(" · ")}
        selected={selected}
        disabled={others.length >= MAX_LAPS}
        onPress={() => onChange(selected ? others : [...laps, lap])}
      />
    );
  };
  return (
    <QueryView query={useLapsToChoose(session.id)}>
      {(all) => <FlatList data={all} renderItem={renderItem} contentContainerStyle={styles.list} />}
    </QueryView>
  );
};

/** Picks up to four laps from any sessions. `onDone` gets their ids when the sheet closes. */
export const LapPickerModal = ({ chosen, onDone }) => {
  const { t } = useTranslation("analysis");
  const [laps, setLaps] = useState(chosen.map(({ lap }) => lap));
  const [session, setSession] = useState(chosen[0]?.session ?? null);
  const done = () => onDone(laps.map(({ id }) => id));

  const footer = (
    <Row>
      <AppText variant="secondary" style={styles.fill}>
        {t("laps.count", { count: laps.length, most: MAX_LAPS })}
      </AppText>
      <Button label={t("laps.clear")} variant="plain" onPress={() => setLaps([])} />
      <Button label={t("common:done")} onPress={done} />
    </Row>
  );
  return (
    <SheetModal visible title={t("laps.choose")} scroll={false} footer={footer} onClose={done}>
      {session ? (
        <>
          <Button
            label={t("laps.sessions")}
            icon="arrow-left"
            variant="secondary"
            onPress={() => setSession(null)}
          />
          <AppText variant="secondary">
            {trackNameOf(session, t)} · {originOf(session, t)}
          </AppText>
          <UnofficialBadge track={session.track} />
          <LapList session={session} laps={laps} onChange={setLaps} />
        </>
      ) : (
        <SessionList laps={laps} onOpen={setSession} />
      )}
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { gap: 8 },
});
