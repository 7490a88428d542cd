import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { cornerTimesOf } from "../../../core/model/lap.js";
import { driverOf } from "../../../core/model/lineup.js";
import { formatLapTime } from "../../../core/utils/format.js";
import { useRivals } from "../../hooks/analysis/useCorner.js";
import { lapWording, originOf, shortOriginOf } from "../analysis/labels.js";
import { LapMark } from "../analysis/LapMark.js";
import { AppText, Card, Icon, OptionRow, QueryView, Row, SheetModal } from "../common/index.js";
import { UnofficialBadge } from "../tracks/UnofficialBadge.js";

const joined = (...parts) => parts.filter(Boolean).join(" · ");

const LapCard = ({ index, purpose, title, note, onPress }) => (
  <Card size="row" aria-label={joined(purpose, title, note)} style={styles.card} onPress={onPress}>
    <View style={styles.fill}>
      <Row style={styles.heading}>
        <LapMark index={index} />
        <AppText variant="time" style={styles.title}>
          {title}
        </AppText>
      </Row>
      <AppText variant="caption">{note}</AppText>
    </View>
    <Icon name="chevron-down" size={20} />
  </Card>
);

const LapOptions = ({ view: { corner, laps, own }, onChoose }) => {
  const { t } = useTranslation("analysis");
  const renderItem = ({ item: lap }) => (
    <OptionRow
      title={t("lap", lapWording({ ...own, lap }))}
      subtitle={joined(
        formatLapTime(cornerTimesOf(lap)[corner], 2),
        driverOf(lap, own.session.lineup),
        !lap.valid && t("laps.invalid"),
        lap.reversed && t("laps.reversed"),
      )}
      selected={lap.id === own.lap.id}
      onPress={() => onChoose({ lapId: lap.id })}
    />
  );
  return <FlatList data={laps} renderItem={renderItem} contentContainerStyle={styles.list} />;
};

const RivalOptions = ({ view: { own, rival }, onChoose }) => {
  const { t } = useTranslation("analysis");
  const renderItem = ({ item: session }) => (
    <OptionRow
      title={originOf(session, t)}
      subtitle={joined(
        session.vehicleName,
        t("corner.rivalBest", { time: formatLapTime(session.bestLapMs) }),
      )}
      selected={session.id === rival.session.id}
      onPress={() => onChoose({ rivalId: session.id })}
    />
  );
  const ownSession = (
    <OptionRow
      title={t("corner.thisSession")}
      selected={rival.session.id === own.session.id}
      onPress={() => onChoose({ rivalId: undefined })}
    />
  );
  return (
    <QueryView query={useRivals(own.session)}>
      {(sessions) => (
        <FlatList
          data={sessions}
          renderItem={renderItem}
          contentContainerStyle={styles.list}
          ListHeaderComponent={ownSession}
          ListFooterComponent={<AppText variant="secondary">{t("corner.moreRivals")}</AppText>}
        />
      )}
    </QueryView>
  );
};

/** The two laps of a close-up. Each opens a sheet, and `onChoose` gets `{lapId}` or `{rivalId}`. */
export const CornerLapChoice = ({ view, onChoose }) => {
  const { t } = useTranslation("analysis");
  const [sheet, setSheet] = useState(null);
  const { own, rival, isTypical, closeUp } = view;
  const [ownMs, rivalMs] = closeUp?.timesMs ?? [];
  const titleOf = (side, ms) =>
    side.lap ? joined(t("lap", lapWording(side)), ms && formatLapTime(ms, 2)) : t("corner.choose");
  const rivalNote =
    rival.session.id === own.session.id && !own.session.lineup
      ? t(ownMs < rivalMs ? "corner.nextBest" : "corner.ownBest")
      : shortOriginOf(rival, t);
  const sides = [
    {
      purpose: t("corner.chooseLap", lapWording(own)),
      title: titleOf(own, ownMs),
      note:
        driverOf(own.lap, own.session.lineup) ??
        t(isTypical ? "corner.typical" : "corner.thisSession"),
      Options: LapOptions,
    },
    {
      purpose: t("corner.chooseRival"),
      title: titleOf(rival, rivalMs),
      note: rivalNote,
      Options: RivalOptions,
    },
  ];
  const choose = (choice) => {
    setSheet(null);
    onChoose(choice);
  };

  return (
    <>
      <View style={styles.cards}>
        {sides.map((side, index) => (
          <LapCard key={index} index={index} {...side} onPress={() => setSheet(side)} />
        ))}
      </View>
      {sheet && (
        <SheetModal visible title={sheet.purpose} scroll={false} onClose={() => setSheet(null)}>
          <UnofficialBadge track={own.session.track} />
          <sheet.Options view={view} onChoose={choose} />
        </SheetModal>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: { flexDirection: "row", gap: 8 },
  card: { flex: 1, flexDirection: "row", alignItems: "center", gap: 0, padding: 8 },
  heading: { gap: 4 },
  title: { flexShrink: 1, fontSize: 14 },
  list: { gap: 8 },
});
