import { StyleSheet, View } from "react-native";
import { AppText, Section } from "../common/index.js";

const Items = ({ items, markOf }) => (
  <View role="list" style={styles.list}>
    {items.map((item, index) => (
      <View role="listitem" key={item} style={styles.item}>
        <AppText aria-hidden tone="info" style={styles.mark}>
          {markOf(index)}
        </AppText>
        <AppText style={styles.text}>{item}</AppText>
      </View>
    ))}
  </View>
);

export const HelpSection = ({ heading, text = [], steps, points }) => (
  <Section title={heading}>
    {[text].flat().map((paragraph) => (
      <AppText key={paragraph}>{paragraph}</AppText>
    ))}
    {steps && <Items items={steps} markOf={(index) => `${index + 1}.`} />}
    {points && <Items items={points} markOf={() => "•"} />}
  </Section>
);

const styles = StyleSheet.create({
  list: { gap: 8 },
  item: { flexDirection: "row", gap: 6 },
  mark: { minWidth: 18 },
  text: { flex: 1 },
});
