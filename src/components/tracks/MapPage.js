import { useState } from "react";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_PADDING } from "../../constants/theme.js";
import { AppText, BackButton, Card, HelpButton } from "../common/index.js";
import { TrackMap } from "../map/TrackMap.js";

const PANEL_WIDTH = 360;
const heightOf = (setHeight) => (event) => setHeight(Math.round(event.nativeEvent.layout.height));

/** A map from edge to edge, under a floating title and a floating panel. `map` is its props. */
export const MapPage = ({ title, actions, map, children }) => {
  const safe = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [titleHeight, setTitleHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const isWide = width > height && width > 1.7 * PANEL_WIDTH;
  const edges = {
    top: safe.top + 8,
    bottom: safe.bottom + PAGE_PADDING,
    left: safe.left + PAGE_PADDING,
  };
  const cards = isWide ? { width: PANEL_WIDTH } : { right: safe.right + PAGE_PADDING };
  const insets = isWide
    ? { ...safe, left: edges.left + PANEL_WIDTH }
    : { ...safe, top: edges.top + titleHeight, bottom: edges.bottom + panelHeight };

  return (
    <View style={styles.fill}>
      <TrackMap interactive numbered insets={insets} style={styles.fill} {...map} />
      <View style={[styles.cards, edges, cards]}>
        <Card style={styles.title} onLayout={heightOf(setTitleHeight)}>
          <BackButton />
          <AppText variant="strong" role="heading" numberOfLines={2} style={styles.fill}>
            {title}
          </AppText>
          {actions}
          <HelpButton />
        </Card>
        <Card
          size="hero"
          style={[styles.panel, !isWide && styles.lowPanel]}
          onLayout={heightOf(setPanelHeight)}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panelBody}>
            {children}
          </ScrollView>
        </Card>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: {
    position: "absolute",
    justifyContent: "space-between",
    gap: 8,
    pointerEvents: "box-none",
  },
  title: { flexDirection: "row", alignItems: "center", gap: 0, padding: 6 },
  panel: { padding: 0, flexShrink: 1 },
  lowPanel: { maxHeight: "50%" },
  panelBody: { padding: PAGE_PADDING, gap: 12 },
});
