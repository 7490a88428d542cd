import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "./AppText.js";
import { Card } from "./Card.js";
import { IconSquare } from "./Icon.js";
import { Row } from "./Section.js";

/** Two columns of `tiles`, each `{label, icon, tone, busy, onPress}`. */
export const TileGrid = ({ tiles }) => (
  <Row wrap style={styles.grid}>
    {tiles.map(({ label, icon, tone, busy, onPress }) => (
      <Card key={label} aria-label={label} style={styles.tile} disabled={busy} onPress={onPress}>
        {busy ? (
          <ActivityIndicator style={styles.wait} />
        ) : (
          <IconSquare name={icon} tone={tone} size={36} />
        )}
        <AppText variant="strong" maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </AppText>
      </Card>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  grid: { gap: 10, alignItems: "stretch" },
  tile: {
    flexBasis: "40%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 10,
  },
  wait: { width: 36, height: 36 },
  label: { flex: 1, fontSize: 14 },
});
