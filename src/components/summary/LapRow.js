import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { figuresFor } from "../../../core/analysis/debrief.js";
import { lapEndMs } from "../../../core/model/lap.js";
import { lapContext } from "../../../core/text/trackWording.js";
import { formatDelta, formatLapTime } from "../../../core/utils/format.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText, Badge, Row, Touchable } from "../common/index.js";
import { GapBadges } from "./Gaps.js";
import { LapCell } from "./LapCell.js";
import { ROW_PADDING } from "./lapColumns.js";

const badgesOf = (t, { valid, invalidReason, tag, reversed, overruled, newDriver }) =>
  [
    newDriver && { label: newDriver, icon: "racing-helmet", tone: "info" },
    !valid && invalidReason !== "grid" && { label: t("invalid"), tone: "danger" },
    tag && { label: t(`tags.${tag}`) },
    reversed && { label: t("reversed") },
    overruled && { label: t("overruled"), tone: "info" },
  ].filter(Boolean);

/** One line of the lap table. `gaps` are the whole session's. */
export const LapRow = memo(function LapRow({ lap, columns, figures, gaps, track, onOpen }) {
  const { t } = useTranslation("summary");
  const { border, tones } = usePalette();
  const { id, number, timeMs, sectorMs, valid, tag, invalidReason } = lap;
  const { widths, splits } = columns;
  const { bestMs, bestSectorMs } = figuresFor(lap, figures);
  const isBest = valid && timeMs === bestMs;
  const loss = valid && (isBest ? t("bestBadge") : formatDelta(timeMs - bestMs));
  const tone = valid ? "plain" : "muted";
  const badges = badgesOf(t, lap);
  const ownGaps = gaps.filter(
    ({ startMs, endMs }) => startMs < lapEndMs(lap) && (endMs ?? Infinity) > lap.startMs,
  );
  const spoken = [
    t("lap", { number, context: lapContext(track) }),
    formatLapTime(timeMs),
    loss,
    ...badges.map(({ label }) => label),
    ownGaps.length > 0 && t("gaps", { count: ownGaps.length }),
  ];
  const look = { borderColor: border, backgroundColor: isBest ? tones.success.tint : undefined };

  return (
    <Touchable
      testID="lap-row"
      aria-label={spoken.filter(Boolean).join(", ")}
      style={[styles.row, look]}
      onPress={() => onOpen(id)}
    >
      <View style={styles.cells}>
        <LapCell leading width={widths.number}>
          {number}
        </LapCell>
        <LapCell bold={valid} tone={tone} width={widths.time} testID="lap-time">
          {formatLapTime(timeMs)}
        </LapCell>
        <LapCell bold={isBest} tone={isBest ? "success" : "muted"} width={widths.loss}>
          {loss}
        </LapCell>
        {splits.map(({ index }) => {
          const ms = sectorMs[index];
          const isFastest = valid && ms > 0 && ms === bestSectorMs[index];
          return (
            <LapCell
              key={index}
              bold={isFastest}
              tone={isFastest ? "success" : tone}
              width={widths.split}
            >
              {formatLapTime(ms, 2)}
            </LapCell>
          );
        })}
      </View>
      {badges.length + ownGaps.length > 0 && (
        <Row wrap style={[styles.marks, { paddingLeft: widths.number }]}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
          {ownGaps.length > 0 && <GapBadges lap={lap} gaps={ownGaps} />}
          {!valid && !tag && invalidReason && (
            <AppText variant="caption">{t(`reasons.${invalidReason}`)}</AppText>
          )}
        </Row>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 4, paddingVertical: 12, paddingHorizontal: ROW_PADDING, borderBottomWidth: 1 },
  cells: { flexDirection: "row" },
  marks: { columnGap: 6, rowGap: 4 },
});
