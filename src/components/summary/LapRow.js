import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { figuresFor } from "../../../core/analysis/debrief.js";
import { lapContext } from "../../../core/text/trackWording.js";
import { formatDelta, formatLapTime } from "../../../core/utils/format.js";
import { FONTS } from "../../constants/theme.js";
import { AppText, Badge, Card, Row } from "../common/index.js";

export const LapRow = memo(function LapRow({ lap, figures, track, onOpen }) {
  const { t } = useTranslation("summary");
  const { id, number, timeMs, sectorMs, valid, reversed, tag, invalidReason, overruled } = lap;
  const { bestMs, bestSectorMs } = figuresFor(lap, figures);
  const isBest = valid && timeMs === bestMs;
  return (
    <Card size="row" testID="lap-row" style={styles.card} onPress={() => onOpen(id)}>
      <Row>
        <Row wrap style={styles.fill}>
          <AppText variant="strong">{t("lap", { number, context: lapContext(track) })}</AppText>
          {isBest && <Badge label={t("bestBadge")} tone="success" icon="trophy" />}
          {!valid && invalidReason !== "grid" && <Badge label={t("invalid")} tone="danger" />}
          {tag && <Badge label={t(`tags.${tag}`)} />}
          {reversed && <Badge label={t("reversed")} />}
          {overruled && <Badge label={t("overruled")} tone="info" />}
        </Row>
        {valid && !isBest && <AppText variant="secondary">{formatDelta(timeMs - bestMs)}</AppText>}
        <AppText variant="time" tone={valid ? undefined : "muted"} testID="lap-time">
          {formatLapTime(timeMs)}
        </AppText>
      </Row>
      {!valid && !tag && invalidReason && (
        <AppText variant="secondary">{t(`reasons.${invalidReason}`)}</AppText>
      )}
      {sectorMs.length > 0 && (
        <Row wrap style={styles.sectors}>
          {sectorMs.map((ms, sector) => {
            const isFastest = valid && ms !== null && ms === bestSectorMs[sector];
            return (
              <AppText
                key={sector}
                variant="caption"
                tone={isFastest ? "success" : "muted"}
                style={[styles.sector, isFastest && styles.fastest]}
              >
                {formatLapTime(ms, 2)}
              </AppText>
            );
          })}
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 6 },
  fill: { flex: 1 },
  sectors: { columnGap: 8, rowGap: 2 },
  sector: { minWidth: 36, textAlign: "right", fontVariant: ["tabular-nums"] },
  fastest: { fontFamily: FONTS.bold },
});
