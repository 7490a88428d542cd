import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { figuresFor } from "../../../core/analysis/debrief.js";
import { cornerTimesOf } from "../../../core/model/lap.js";
import { cornerName, lapContext } from "../../../core/text/trackWording.js";
import { formatDelta, formatLapTime } from "../../../core/utils/format.js";
import { useLapRuling } from "../../hooks/summary/useSessionSummary.js";
import {
  AppText,
  Banner,
  Button,
  Card,
  Icon,
  Row,
  SheetModal,
  SwitchRow,
  Touchable,
} from "../common/index.js";
import { TrustNote } from "./TrustNote.js";

const SplitCard = ({ times, bests, nameOf, onOpen }) => {
  const { t } = useTranslation("summary");
  const Line = onOpen ? Touchable : Row;
  return (
    <Card size="row" style={styles.card}>
      {times.map((ms, index) => {
        const lossMs = (ms ?? NaN) - (bests[index] ?? NaN);
        return (
          <Line key={index} style={styles.line} onPress={onOpen && (() => onOpen(index))}>
            <AppText style={styles.name}>{nameOf(index)}</AppText>
            <AppText variant="secondary" tone={lossMs <= 0 ? "success" : "muted"}>
              {lossMs === 0 ? t("bestBadge") : formatDelta(lossMs)}
            </AppText>
            <AppText variant="time" style={styles.time}>
              {formatLapTime(ms, 2)}
            </AppText>
            {onOpen && <Icon name="chevron-right" tone="neutral" size={20} />}
          </Line>
        );
      })}
    </Card>
  );
};

/** One lap: why it is invalid, the driver's own ruling, and each sector against the best. */
export const LapModal = ({ lap, figures, track, onAnalyse, onOpenCorner, onClose }) => {
  const { t } = useTranslation("summary");
  const ruling = useLapRuling();
  const { bestSectorMs, bestCornerMs } = figuresFor(lap, figures);
  const [cornerMs, context] = [cornerTimesOf(lap), lapContext(track)];
  return (
    <SheetModal
      visible
      title={`${t("lap", { number: lap.number, context })} · ${formatLapTime(lap.timeMs)}`}
      onClose={onClose}
      footer={
        <Button label={t("analyseLap", { context })} variant="secondary" onPress={onAnalyse} />
      }
    >
      {lap.invalidReason && <Banner tone="warning" message={t(`reasons.${lap.invalidReason}`)} />}
      <SwitchRow
        title={t("countsAsValid", { context })}
        subtitle={t("countsAsValidWhy", { context })}
        value={lap.valid}
        onChange={(valid) => ruling.mutate({ lapId: lap.id, valid })}
      />
      {lap.cornerMs && (
        <SplitCard
          times={lap.sectorMs}
          bests={bestSectorMs}
          nameOf={(index) => t("sector", { number: index + 1 })}
        />
      )}
      {cornerMs.length > 0 && (
        <SplitCard
          times={cornerMs}
          bests={bestCornerMs}
          nameOf={(index) => cornerName(track, index, cornerMs.length)}
          onOpen={onOpenCorner}
        />
      )}
      <TrustNote name="lapTrust" errorMs={lap.errorMs} />
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  line: { flexDirection: "row", alignItems: "center", gap: 8, paddingVertical: 8 },
  name: { flex: 1 },
  time: { minWidth: 64, textAlign: "right" },
});
