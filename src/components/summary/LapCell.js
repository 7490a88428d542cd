import { StyleSheet } from "react-native";
import { FONTS } from "../../constants/theme.js";
import { AppText } from "../common/index.js";
import { MAX_FONT_SCALE } from "./lapColumns.js";

export const LapCell = ({ width, bold, leading, style, ...props }) => (
  <AppText
    variant="secondary"
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      styles.cell,
      { minWidth: width },
      bold && styles.bold,
      leading && styles.leading,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  cell: { textAlign: "right", paddingLeft: 2, fontVariant: ["tabular-nums"] },
  bold: { fontFamily: FONTS.bold },
  leading: { textAlign: "left" },
});
