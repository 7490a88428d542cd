import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { lapContext } from "../../../core/text/trackWording.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText, IconButton, Row } from "../common/index.js";
import { LapCell } from "./LapCell.js";
import { ROW_PADDING } from "./lapColumns.js";

const Pager = ({ columns: { splits, splitCount }, onTurn }) => {
  const { t } = useTranslation("summary", { keyPrefix: "table" });
  const [first, last] = [splits[0].index + 1, splits.at(-1).index + 1];
  return (
    <Row style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t("earlier")}
        repeats
        disabled={first === 1}
        onPress={() => onTurn(-1)}
      />
      <AppText variant="caption">
        {t("splits", { count: splits.length, first, last, total: splitCount })}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t("later")}
        repeats
        disabled={last === splitCount}
        onPress={() => onTurn(1)}
      />
    </Row>
  );
};

export const LapTableHead = ({ columns, track, onTurn }) => {
  const { t } = useTranslation("summary", { keyPrefix: "table" });
  const { page, border } = usePalette();
  const { widths, splits, splitCount } = columns;
  return (
    <View style={[styles.head, { backgroundColor: page, borderColor: border }]}>
      {splits.length < splitCount && <Pager columns={columns} onTurn={onTurn} />}
      <View testID="lap-columns" style={styles.names}>
        {["number", "time", "loss"].map((name) => (
          <LapCell key={name} variant="caption" width={widths[name]} leading={name === "number"}>
            {t(name, { context: lapContext(track) })}
          </LapCell>
        ))}
        {splits.map(({ index, name }) => (
          <LapCell
            key={index}
            variant="caption"
            numberOfLines={2}
            style={[styles.split, { width: widths.split }]}
          >
            {name}
          </LapCell>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  head: { borderBottomWidth: 1 },
  split: { paddingLeft: 6 },
  pager: { justifyContent: "flex-end", gap: 0 },
  names: {
    flexDirection: "row",
    alignItems: "flex-end",
    // Room for a name on two lines, so that turning the page does not move the laps.
    minHeight: 36,
    paddingBottom: 6,
    paddingHorizontal: ROW_PADDING,
  },
});
