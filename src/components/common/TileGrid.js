import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "./AppText.js";
import { Card } from "./Card.js";
import { IconSquare } from "./Icon.js";
import { Touchable } from "./Touchable.js";

const ICON_SIZE = 36;

/** Four columns of `tiles`, each `{label, icon, tone, busy, onPress}`. */
export const TileGrid = ({ tiles }) => (
  <Card style={styles.grid}>
    {tiles.map(({ label, icon, tone, busy, onPress }) => (
      <Touchable
        key={label}
        aria-label={label}
        style={styles.tile}
        disabled={busy}
        onPress={onPress}
      >
        {busy ? (
          <ActivityIndicator style={styles.wait} />
        ) : (
          <IconSquare name={icon} tone={tone} size={ICON_SIZE} />
        )}
        <AppText variant="caption" tone="plain" centered maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Touchable>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 0,
    paddingVertical: 6,
    paddingHorizontal: 4,
  },
  tile: { width: "25%", alignItems: "center", gap: 4, paddingVertical: 6, paddingHorizontal: 2 },
  wait: { width: ICON_SIZE, height: ICON_SIZE },
});
