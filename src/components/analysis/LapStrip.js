import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TOUCH_SIZE } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { IconButton, Row } from "../common/index.js";
import { CornerBands } from "./CornerBands.js";
import { ScrubArea } from "./ScrubArea.js";

/** The whole lap, with the zoomed part framed. Dragging along it moves that part. */
export const LapStrip = ({
  cursor: { view, corners, length, centreOn, frame },
  cursorText,
  style,
}) => {
  const { t } = useTranslation("analysis");
  const { border, tones } = usePalette();
  const part = {
    left: `${100 * view.from}%`,
    width: `${100 * (view.to - view.from)}%`,
    borderColor: tones.info.fill,
  };
  return (
    <Row style={[styles.row, style]}>
      <ScrubArea
        label={t("zoom.strip")}
        valueText={cursorText}
        share={view.at}
        onScrub={centreOn}
        style={styles.strip}
      >
        {(width) => (
          <>
            <View style={[styles.lap, { borderColor: border }]}>
              <CornerBands corners={corners} from={0} to={length} width={width} />
            </View>
            <View style={[styles.part, part]} />
          </>
        )}
      </ScrubArea>
      <IconButton
        icon="fit-to-screen-outline"
        label={t("zoom.whole")}
        onPress={() => frame({ from: 0, to: length })}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { gap: 0 },
  strip: { flex: 1, height: TOUCH_SIZE },
  lap: { marginTop: 13, height: 18, borderTopWidth: 1, borderBottomWidth: 1 },
  part: { position: "absolute", top: 8, bottom: 8, minWidth: 6, borderWidth: 2, borderRadius: 6 },
});
