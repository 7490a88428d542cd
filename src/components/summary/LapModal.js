import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDelta, formatLapTime } from "../../../core/utils/format.js";
import { useLapRuling } from "../../hooks/summary/useSessionSummary.js";
import { AppText, Banner, Button, Card, Row, SheetModal, SwitchRow } from "../common/index.js";
import { sectorName } from "./sectorName.js";

/** One lap: why it is invalid, the driver's own ruling, and each sector against the best. */
export const LapModal = ({ lap, bestSectorMs, onAnalyse, onClose }) => {
  const { t } = useTranslation("summary");
  const ruling = useLapRuling();
  return (
    <SheetModal
      visible
      title={`${t("lap", { number: lap.number })} · ${formatLapTime(lap.timeMs)}`}
      onClose={onClose}
      footer={<Button label={t("analyseLap")} variant="secondary" onPress={onAnalyse} />}
    >
      {lap.invalidReason && <Banner tone="warning" message={t(`reasons.${lap.invalidReason}`)} />}
      <SwitchRow
        title={t("countsAsValid")}
        subtitle={t("countsAsValidWhy")}
        value={lap.valid}
        onChange={(valid) => ruling.mutate({ lapId: lap.id, valid })}
      />
      {lap.sectorMs.length > 0 && (
        <Card size="row">
          {lap.sectorMs.map((ms, sector) => {
            const lossMs = (ms ?? NaN) - (bestSectorMs[sector] ?? NaN);
            return (
              <Row key={sector}>
                <AppText style={styles.name}>{sectorName(t, sector, lap.sectorMs.length)}</AppText>
                <AppText variant="secondary" tone={lossMs <= 0 ? "success" : "muted"}>
                  {lossMs === 0 ? t("bestBadge") : formatDelta(lossMs)}
                </AppText>
                <AppText variant="time" style={styles.time}>
                  {formatLapTime(ms, 2)}
                </AppText>
              </Row>
            );
          })}
        </Card>
      )}
    </SheetModal>
  );
};

const styles = StyleSheet.create({ name: { flex: 1 }, time: { minWidth: 64, textAlign: "right" } });
