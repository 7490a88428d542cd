import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS } from "../../constants/theme.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { useFilmedIndex } from "../../hooks/analysis/useFilmedIndex.js";
import { useGraphs } from "../../hooks/analysis/useGraphs.js";
import { useLapCursor } from "../../hooks/analysis/useLapCursor.js";
import { useLapLines } from "../../hooks/analysis/useLapLines.js";
import { AppText } from "../common/index.js";
import { TrackMap } from "../map/TrackMap.js";
import { UnofficialBadge } from "../tracks/UnofficialBadge.js";
import { SyncedVideo } from "../video/SyncedVideo.js";
import { GraphCard } from "./GraphCard.js";
import { formatAxisValue, lapWording, trackNameOf } from "./labels.js";
import { LapStrip } from "./LapStrip.js";
import { ZoomBar } from "./ZoomBar.js";

const PICTURES_HEIGHT_SHARE = 0.2;
const TIGHT = { top: -16, bottom: -12, left: -12, right: -12 };

const Pictures = ({ comparison: { track, traces }, cursor, panes, style }) => {
  const { t } = useTranslation("analysis");
  const { paths, dots } = useLapLines(traces, cursor);
  const filmed = useFilmedIndex(traces);
  const endsOnly = useMemo(() => track && { ...track, sectorLines: [], cornerLines: [] }, [track]);
  const hasMap = panes.includes("map");
  const hasVideo = panes.includes("video") && filmed >= 0;
  if (!hasMap && !hasVideo) return null;
  return (
    <View style={[styles.pictures, style]}>
      {hasMap && (
        <TrackMap
          track={endsOnly}
          insets={TIGHT}
          paths={paths}
          dots={dots}
          style={styles.picture}
        />
      )}
      {hasVideo && (
        <View
          aria-label={t("videoOf", lapWording(traces[filmed]))}
          style={[styles.picture, styles.video, { borderColor: dots[filmed].color }]}
        >
          <SyncedVideo
            sessionId={traces[filmed].lap.sessionId}
            tMs={dots[filmed].sessionMs}
            style={styles.film}
          />
        </View>
      )}
    </View>
  );
};

/** The map and the video stay in view, above or beside the graphs. One cursor moves them all. */
export const LapPanes = ({ comparison, layout, mathChannels, isLandscape }) => {
  const { t } = useTranslation("analysis");
  const units = useUnits();
  const cursor = useLapCursor(comparison, layout.axis);
  const graphs = useGraphs(comparison.traces, layout, mathChannels);
  const height = Math.round(useWindowDimensions().height * PICTURES_HEIGHT_SHARE);
  const [x, length] = [cursor.x, cursor.length].map((at) =>
    formatAxisValue(layout.axis, at, units),
  );
  const cursorText = t("graph.position", { x, length });
  const trackName = trackNameOf(comparison, t);

  return (
    <View style={[styles.fill, isLandscape && styles.sideBySide]}>
      <View style={isLandscape && styles.side}>
        <Pictures
          {...{ comparison, cursor }}
          panes={layout.panes}
          style={isLandscape ? styles.fill : { height }}
        />
        {/* The strip takes its room from whichever side keeps the buttons under the finger. */}
        <View style={isLandscape && styles.upwards}>
          <ZoomBar
            cursor={cursor}
            cursorText={isLandscape ? x : cursorText}
            trackName={isLandscape && cursor.corner ? "" : trackName}
          />
          {cursor.isZoomed && <LapStrip cursor={cursor} cursorText={cursorText} />}
        </View>
      </View>
      <ScrollView style={styles.fill} contentContainerStyle={styles.graphs}>
        <UnofficialBadge track={comparison.track} />
        {graphs.map((graph) => (
          <GraphCard key={graph.id} graph={graph} cursor={cursor} cursorText={cursorText} />
        ))}
        {graphs.length === 0 && <AppText tone="muted">{t("graph.none")}</AppText>}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: "row", gap: 8 },
  side: { width: "34%" },
  upwards: { flexDirection: "column-reverse" },
  pictures: { flexDirection: "row", gap: 8 },
  picture: { flex: 1, minHeight: 0, borderRadius: RADIUS.row, overflow: "hidden" },
  video: { flex: 1.3, borderWidth: 2 },
  film: { width: "100%", height: "100%", aspectRatio: undefined, borderRadius: 0 },
  graphs: { gap: 8 },
});
