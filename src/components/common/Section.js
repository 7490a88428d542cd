import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText.js";

/** Things side by side. With `wrap` they flow onto more lines. */
export const Row = ({ wrap, style, ...props }) => (
  <View style={[styles.row, wrap && styles.wrap, style]} {...props} />
);

export const Section = ({ title, action, children }) => (
  <View style={styles.section}>
    <Row>
      <AppText variant="section" style={styles.title}>
        {title}
      </AppText>
      {action}
    </Row>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  wrap: { flexWrap: "wrap" },
  section: { gap: 12, marginTop: 12 },
  title: { flex: 1 },
});
