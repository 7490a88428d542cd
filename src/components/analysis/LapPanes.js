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

const Pictures = ({ comparison: { track, traces }, cursor, hasMap, filmed, style }) => {
  const { t } = useTranslation("analysis");
  const { paths, dots } = useLapLines(traces, cursor);
  const endsOnly = useMemo(() => track && { ...track, sectorLines: [], cornerLines: [] }, [track]);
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
      {filmed >= 0 && (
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
  const filmedIndex = useFilmedIndex(comparison.traces);
  const filmed = layout.panes.includes("video") ? filmedIndex : -1;
  const hasMap = layout.panes.includes("map");
  const hasPictures = hasMap || filmed >= 0;
  const isSplit = isLandscape && hasPictures;
  const controlStyle = isLandscape && !isSplit && styles.fill;

  return (
    <View style={[styles.fill, isSplit && styles.sideBySide]}>
      <View style={isSplit && styles.side}>
        {hasPictures && (
          <Pictures
            {...{ comparison, cursor, hasMap, filmed }}
            style={isSplit ? styles.fill : { height }}
          />
        )}
        <View style={isLandscape && (isSplit ? styles.stripAbove : styles.stripBeside)}>
          <ZoomBar
            cursor={cursor}
            cursorText={isSplit ? x : cursorText}
            trackName={isSplit && cursor.corner ? "" : trackNameOf(comparison, t)}
            style={controlStyle}
          />
          {cursor.isZoomed && <LapStrip {...{ cursor, cursorText }} style={controlStyle} />}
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
  // The strip comes and goes on the side that leaves the zoom buttons under the finger.
  stripAbove: { flexDirection: "column-reverse" },
  stripBeside: { flexDirection: "row-reverse" },
  pictures: { flexDirection: "row", gap: 8 },
  picture: { flex: 1, minHeight: 0, borderRadius: RADIUS.row, overflow: "hidden" },
  video: { flex: 1.3, borderWidth: 2 },
  film: { width: "100%", height: "100%", aspectRatio: undefined, borderRadius: 0 },
  graphs: { gap: 8 },
});
