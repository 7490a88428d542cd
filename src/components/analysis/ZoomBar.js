import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, IconButton, Row } from "../common/index.js";

const ZoomButtons = memo(function ZoomButtons({ corner, isZoomed, zoom, frame }) {
  const { t } = useTranslation("analysis");
  return (
    <>
      {corner && (
        <IconButton
          icon="arrow-u-right-top"
          label={t("zoom.toCorner", { name: corner.name })}
          onPress={() => frame(corner)}
        />
      )}
      <IconButton
        repeats
        icon="magnify-minus-outline"
        label={t("zoom.out")}
        disabled={!isZoomed}
        onPress={() => zoom(0.5)}
      />
      <IconButton
        repeats
        icon="magnify-plus-outline"
        label={t("zoom.in")}
        onPress={() => zoom(2)}
      />
    </>
  );
});

/** Where the cursor is, and the buttons that zoom about it. */
export const ZoomBar = ({
  cursor: { corner, isZoomed, zoom, frame },
  cursorText,
  trackName,
  style,
}) => (
  <Row style={[styles.bar, style]}>
    <View style={styles.place}>
      <AppText variant="secondary" numberOfLines={1}>
        <AppText variant="strong" style={styles.corner}>
          {corner?.name}
        </AppText>
        {corner && trackName ? " · " : ""}
        {trackName}
      </AppText>
      <AppText testID="cursor-position" variant="caption" numberOfLines={1} style={styles.digits}>
        {cursorText}
      </AppText>
    </View>
    <ZoomButtons {...{ corner, isZoomed, zoom, frame }} />
  </Row>
);

const styles = StyleSheet.create({
  bar: { gap: 0 },
  place: { flex: 1 },
  corner: { fontSize: 14 },
  digits: { fontVariant: ["tabular-nums"] },
});
