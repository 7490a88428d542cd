import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { lineCentre } from "../../../core/utils/geo.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { MapSurface } from "./MapSurface";

const NONE = [];
const MARGIN = 24;

const gatesOf = (startLine, sectorLines) =>
  [startLine, ...sectorLines]
    .map((line, number) => line && { number, line })
    .filter(Boolean)
    .map(({ number, line }) => ({
      number,
      centre: lineCentre(line),
      ends: [
        { lat: line.aLat, lon: line.aLon },
        { lat: line.bLat, lon: line.bLon },
      ],
    }));

/**
 * A track's outline and lines, with racing `paths` `[{id, color, points: [{lat, lon}]}]` and `dots`
 * `[{id, color, lat, lon}]`. Dots are cheap to move while `track` and `paths` keep their identity.
 * Lines are numbered from the start line, 0. `insets` keeps the track clear of floating cards.
 */
export const TrackMap = ({
  track,
  paths = NONE,
  dots = NONE,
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
  const { outline, location, startLine, sectorLines } = track ?? {};
  const gates = useMemo(() => gatesOf(startLine, sectorLines ?? NONE), [startLine, sectorLines]);

  const drawnPlaces = useMemo(
    () => (outline ?? NONE).concat(...paths.map(({ points }) => points)),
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
      top: top + MARGIN,
      bottom: bottom + MARGIN,
      left: left + MARGIN,
      right: right + MARGIN,
    }),
    [top, bottom, left, right],
  );
  const lines = useMemo(
    () =>
      gates.map((gate) => ({
        ...gate,
        label: gate.number === 0 ? t("startLine") : t("sectorLine", { number: gate.number }),
        isSelected: gate.number === selectedLine,
        color: gate.number === 0 ? theme.tones.success.fill : theme.tones.warning.fill,
      })),
    [gates, selectedLine, theme, t],
  );

  return (
    <View
      testID={testID}
      accessibilityLabel={t("map.label", { name: track?.name ?? "" })}
      style={[styles.frame, { backgroundColor: theme.isDark ? theme.page : theme.field }, style]}
    >
      {places && (
        <MapSurface
          {...{ places, padding, outline, paths, lines, dots, interactive, numbered }}
          {...{ onPress, onLinePress, onLineDrag }}
          pin={drawnPlaces.length === 0 && fittedGates.length === 0 ? location : null}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { minHeight: 120, overflow: "hidden" },
});
