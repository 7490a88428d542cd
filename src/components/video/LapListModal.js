import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { formatLapTime } from "../../../core/utils/format.js";
import { Badge, OptionRow, SheetModal } from "../common/index.js";

export const LapListModal = ({ visible, title, context, laps, chosen, onChoose, onClose }) => {
  const { t } = useTranslation("video");
  const renderLap = ({ item: lap }) => (
    <OptionRow
      title={t("lap", { number: lap.number, context })}
      subtitle={formatLapTime(lap.timeMs)}
      selected={lap.id === chosen?.id}
      onPress={() => {
        onChoose(lap);
        onClose();
      }}
    >
      {lap.isBest && <Badge tone="success" label={t("best")} />}
    </OptionRow>
  );
  return (
    <SheetModal visible={visible} title={title} scroll={false} onClose={onClose}>
      <FlatList data={laps} renderItem={renderLap} contentContainerStyle={styles.list} />
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  list: { gap: 8 },
});
