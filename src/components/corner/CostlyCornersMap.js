import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatNumber } from "../../../core/utils/format.js";
import { RADIUS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { useCornerLines } from "../../hooks/analysis/useCorner.js";
import { TrackMap } from "../map/TrackMap.js";

/** A session's lap with its `costliest` stretches in red. `onOpen` gets the corner that is tapped. */
export const CostlyCornersMap = ({ session: { id, track }, costliest, onOpen }) => {
  const { t } = useTranslation("analysis");
  const { tones } = usePalette();
  const { data: stretches } = useCornerLines(id);

  const scene = useMemo(() => {
    if (!stretches) return null;
    const lossOf = ({ corner }) => costliest.find(({ sector }) => sector === corner)?.lossMs;
    return {
      track: { ...track, sectorLines: [], cornerLines: [] },
      paths: [
        { id: "lap", color: tones.neutral.fill, points: stretches.flatMap(({ points }) => points) },
        ...stretches.filter(lossOf).map(({ corner, points }) => ({
          id: corner,
          color: tones.danger.fill,
          width: 6,
          // Short at its start, so that two in a row do not join.
          points: points.slice(points.length >> 3),
        })),
      ],
      marks: stretches.filter(lossOf).map(({ corner, name, mark, points }) => ({
        key: `costly ${corner}`,
        address: { corner },
        centre: points[points.length >> 1],
        color: tones.danger.fill,
        label: t("corner.costs", { name, loss: formatNumber(lossOf({ corner }) / 1000, 2) }),
        ...(mark ? { mark } : { icon: "flag-checkered" }),
      })),
    };
  }, [stretches, costliest, track, tones, t]);

  if (stretches?.length === 0) return null;
  return (
    <TrackMap
      numbered
      testID="costly-map"
      {...scene}
      onLinePress={({ corner }) => corner !== undefined && onOpen(corner)}
      style={styles.map}
    />
  );
};

const styles = StyleSheet.create({ map: { height: 220, borderRadius: RADIUS.tile } });
