import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatLapTime } from "../../../core/utils/format.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText, Badge, Button, Row } from "../common/index.js";

const SHOWN = { first: 10, more: 100 };

const Lap = ({ lap, isBest, context }) => {
  const { t } = useTranslation("summary");
  const { border } = usePalette();
  const { number, timeMs, valid, invalidReason, tag, reversed, driver } = lap;
  const reason = !valid && !tag && t(`reasons.${invalidReason}`, { defaultValue: "" });
  return (
    <View testID="live-lap" style={[styles.lap, { borderColor: border }]}>
      <Row>
        <Row wrap style={styles.fill}>
          <AppText variant="strong">{t("lap", { number, context })}</AppText>
          {driver ? (
            <AppText variant="secondary" style={styles.driver}>
              {driver}
            </AppText>
          ) : null}
          {isBest && <Badge label={t("bestBadge")} tone="success" icon="trophy" />}
          {!valid && <Badge label={t("invalid")} tone="danger" />}
          {tag && <Badge label={t(`tags.${tag}`)} />}
          {reversed && <Badge label={t("reversed")} />}
        </Row>
        <AppText variant="time" tone={valid ? undefined : "muted"}>
          {formatLapTime(timeMs)}
        </AppText>
      </Row>
      {reason ? <AppText variant="secondary">{reason}</AppText> : null}
    </View>
  );
};

/** The newest lap first. */
export const LiveLapList = memo(function LiveLapList({ laps, bestLap, context }) {
  const { t } = useTranslation("streaming");
  const [shown, setShown] = useState(SHOWN.first);
  if (laps.length === 0) return <AppText variant="secondary">{t("wall.noLaps")}</AppText>;
  return (
    <View>
      {laps
        .slice(-shown)
        .reverse()
        .map((lap) => (
          <Lap key={lap.number} lap={lap} isBest={lap === bestLap} context={context} />
        ))}
      {laps.length > shown && (
        <Button
          label={t("wall.earlier", { hidden: laps.length - shown })}
          variant="plain"
          onPress={() => setShown(shown + SHOWN.more)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  lap: { paddingVertical: 8, gap: 2, borderTopWidth: 1 },
  fill: { flex: 1 },
  driver: { flexShrink: 1 },
});
