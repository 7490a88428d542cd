import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS } from "../../constants/theme.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { useLapCursor } from "../../hooks/analysis/useLapCursor.js";
import { AppText, Row } from "../common/index.js";
import { TrackMap } from "../map/TrackMap.js";
import { UnofficialBadge } from "../tracks/UnofficialBadge.js";
import { SyncedVideo } from "../video/SyncedVideo.js";
import { GraphCard } from "./GraphCard.js";
import { formatAxisValue, trackNameOf } from "./labels.js";

// Alone, the map has the room to be zoomed into the racing lines.
const HEIGHT_SHARE = { withVideo: 0.19, mapAlone: 0.3 };
const TIGHT = { top: -12, bottom: -12, left: -12, right: -12 };

/** The map and the video stay in view above the graphs, which scroll. One cursor moves them all. */
export const LapPanes = ({ comparison: { track, traces }, layout, mathChannels }) => {
  const { t } = useTranslation("analysis");
  const units = useUnits();
  const cursor = useLapCursor(traces, layout, mathChannels);
  const { video, graphs } = cursor;
  const hasMap = layout.panes.includes("map");
  const hasVideo = layout.panes.includes("video") && Boolean(video);
  const screenHeight = useWindowDimensions().height;
  const height = Math.round(screenHeight * HEIGHT_SHARE[hasVideo ? "withVideo" : "mapAlone"]);
  const startLineOnly = useMemo(
    () => track && { ...track, sectorLines: [], cornerLines: [] },
    [track],
  );
  const cursorText = t("graph.position", {
    x: formatAxisValue(layout.axis, cursor.x, units),
    length: formatAxisValue(layout.axis, cursor.length, units),
  });

  return (
    <>
      {(hasMap || hasVideo) && (
        <View style={[styles.pictures, { height }]}>
          {hasMap && (
            <TrackMap
              track={startLineOnly}
              interactive={!hasVideo}
              insets={hasVideo ? TIGHT : undefined}
              paths={cursor.paths}
              dots={cursor.dots}
              style={styles.picture}
            />
          )}
          {hasVideo && (
            <View
              aria-label={t("videoOf", video.lap)}
              style={[styles.picture, styles.video, { borderColor: video.color }]}
            >
              <SyncedVideo sessionId={video.lap.sessionId} tMs={video.tMs} style={styles.film} />
            </View>
          )}
        </View>
      )}
      <Row>
        <AppText variant="secondary" numberOfLines={1} style={styles.fill}>
          {cursor.cornerName ?? trackNameOf({ track }, t)}
        </AppText>
        <UnofficialBadge track={track} />
        <AppText testID="cursor-position" variant="secondary" tone="plain" style={styles.digits}>
          {cursorText}
        </AppText>
      </Row>
      <ScrollView style={styles.fill} contentContainerStyle={styles.graphs}>
        {graphs.map((graph) => (
          <GraphCard key={graph.id} graph={graph} cursor={cursor} cursorText={cursorText} />
        ))}
        {graphs.length === 0 && <AppText tone="muted">{t("graph.none")}</AppText>}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pictures: { flexDirection: "row", gap: 8 },
  picture: { flex: 1, height: "100%", borderRadius: RADIUS.row, overflow: "hidden" },
  video: { flex: 1.3, borderWidth: 2 },
  film: { width: "100%", height: "100%", aspectRatio: undefined, borderRadius: 0 },
  digits: { fontVariant: ["tabular-nums"] },
  graphs: { gap: 8 },
});
