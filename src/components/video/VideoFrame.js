import { StyleSheet, View } from "react-native";
import { PALETTES, RADIUS } from "../../constants/theme.js";
import { AppText } from "../common/index.js";

/** The black box that a picture sits in. A `message` covers the picture. */
export const VideoFrame = ({ message, style, children }) => (
  <View style={[styles.frame, style]}>
    {children}
    {message ? (
      <View style={[StyleSheet.absoluteFill, styles.cover]}>
        <AppText variant="secondary" centered style={styles.message}>
          {message}
        </AppText>
      </View>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: RADIUS.tile,
    overflow: "hidden",
    backgroundColor: PALETTES.dark.card,
  },
  cover: { justifyContent: "center", padding: 16, backgroundColor: PALETTES.dark.card },
  message: { color: PALETTES.dark.muted },
});
