import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { startHeadingOf } from "../../../core/model/track.js";
import { endsOf, isSameAddress, linesOf, pathOf } from "../../../core/tracks/trackLines.js";
import { lineCentre } from "../../../core/utils/geo.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { DataCredit } from "./DataCredit.js";
import { lineLook } from "./lineLook.js";
import { MapSurface } from "./MapSurface";

const NONE = [];
const MARGIN = 24;
const CREDIT_HEIGHT = 10;
const CLOSE_UP_SPAN_M = 20;

const gatesOf = (track) =>
  linesOf(track).map(({ line, ...address }) => ({
    key: `${address.field} ${address.index}`,
    address,
    centre: lineCentre(line),
    ends: endsOf(line),
    headingDeg: line === track.startLine ? startHeadingOf(track) : null,
    ...lineLook(track, { line, ...address }),
  }));

/**
 * A track's outline and lines, with racing `paths` `[{id, color, points: [{lat, lon}], width}]`,
 * to which the view is fitted, and `dots` `[{id, color, lat, lon, size}]`. Dots are cheap to move
 * while the rest keep their identity. Lines go by their address in the track, and `marks` are more
 * of them, in `gatesOf`'s form. `insets` keeps the track clear of floating cards.
 */
export const TrackMap = ({
  track,
  paths = NONE,
  dots = NONE,
  marks = NONE,
  interactive = false,
  numbered = false,
  insets,
  selectedLine = null,
  onPress,
  onLinePress,
  onLineDrag,
  style,
  testID = "track-map",
}) => {
  const { t } = useTranslation("tracks");
  const theme = usePalette();
  const { location, credits, guide } = track ?? {};
  const { points: outline, isOpen } = pathOf(track ?? {});
  const gates = useMemo(() => (track ? gatesOf(track) : NONE), [track]);

  const drawnPlaces = useMemo(
    () => (paths.length > 0 ? paths.flatMap(({ points }) => points) : (outline ?? NONE)),
    [outline, paths],
  );
  // While lines are being placed the view holds still, so it is fitted to them only as a last resort.
  const isEditing = Boolean(onPress && location);
  const fittedGates = drawnPlaces.length > 0 || isEditing ? NONE : gates;
  const places = useMemo(() => {
    if (drawnPlaces.length > 0) return drawnPlaces;
    return fittedGates.length > 0
      ? fittedGates.flatMap(({ ends }) => ends)
      : location && [location];
  }, [drawnPlaces, fittedGates, location]);

  const { top = 0, bottom = 0, left = 0, right = 0 } = insets ?? {};
  const padding = useMemo(
    () => ({
      top: top + MARGIN + CREDIT_HEIGHT,
      bottom: bottom + MARGIN,
      left: left + MARGIN,
      right: right + MARGIN,
    }),
    [top, bottom, left, right],
  );
  const lines = useMemo(
    () =>
      gates
        .map((gate) => ({
          ...gate,
          isSelected: isSameAddress(gate.address, selectedLine),
          color: theme.tones[gate.tone].fill,
        }))
        .concat(marks),
    [gates, marks, selectedLine, theme],
  );

  return (
    <View
      testID={testID}
      accessibilityLabel={t("map.label", { name: track?.name ?? "" })}
      style={[styles.frame, { backgroundColor: theme.isDark ? theme.page : theme.field }, style]}
    >
      {places && (
        <MapSurface
          {...{ places, padding, outline, isOpen, paths, lines, dots, interactive, numbered }}
          {...{ onPress, onLinePress, onLineDrag }}
          smallestSpanM={paths.length > 0 ? CLOSE_UP_SPAN_M : undefined}
          pin={drawnPlaces.length === 0 && fittedGates.length === 0 ? location : null}
        />
      )}
      <View style={[styles.credit, top > 0 || left > 0 ? { top, left, right } : null]}>
        <DataCredit
          dataSets={[credits?.lines, credits?.outline, guide?.credit]}
          style={[styles.creditText, { backgroundColor: theme.card }]}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { minHeight: 120, overflow: "hidden" },
  credit: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    padding: 4,
    alignItems: "center",
    pointerEvents: "none",
  },
  creditText: {
    fontSize: 10,
    lineHeight: 13,
    textAlign: "center",
    paddingHorizontal: 6,
    borderRadius: 6,
    overflow: "hidden",
  },
});
