import { useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { placeAt } from "../../../core/analysis/comparison.js";
import { clamp, mix } from "../../../core/timing/numbers.js";
import { endsOf } from "../../../core/tracks/trackLines.js";
import { formatLength } from "../../../core/utils/format.js";
import { headingBetween, lineAcross } from "../../../core/utils/geo.js";
import { RADIUS } from "../../constants/theme.js";
import { usePalette, useUnits } from "../../contexts/PreferencesContext.js";
import { useGraphs } from "../../hooks/analysis/useGraphs.js";
import { useLapLines } from "../../hooks/analysis/useLapLines.js";
import { GraphCard } from "../analysis/GraphCard.js";
import { TrackMap } from "../map/TrackMap.js";

const BAR_WIDTH_M = 6;

const barAcross = (run, atM) => {
  const [place, ahead] = [atM, atM + BAR_WIDTH_M].map((metres) => placeAt(run, "distance", metres));
  return endsOf(lineAcross(place, headingBetween(place, ahead), BAR_WIDTH_M));
};

/** Both lines through a corner, and its speed and pedals, under a cursor that starts at the apex. */
export const CornerTraces = ({ closeUp, name }) => {
  const { runs, figures, corners, fromM: from, toM: to, channelIds } = closeUp;
  const { series } = usePalette();
  const units = useUnits();
  const [across, setAcross] = useState(null);
  const scrub = useCallback((share) => setAcross(clamp(share, 0, 1)), []);
  const x = across === null ? (figures?.[0].minimum.atM ?? from) : mix(from, to, across);
  const cursor = { axis: "distance", from, to, x, corners, scrub };
  const graphs = useGraphs(runs, { axis: cursor.axis, channelIds });
  const { paths, dots } = useLapLines(runs, cursor);

  const brakingM = useMemo(() => figures?.map(({ braking }) => braking?.value) ?? [], [figures]);
  const scene = useMemo(
    () => ({
      track: { name },
      marks: brakingM.flatMap((atM, key) =>
        atM ? { key, color: series[key], ends: barAcross(runs[key], atM) } : [],
      ),
    }),
    [name, brakingM, runs, series],
  );

  return (
    <>
      <TrackMap {...scene} paths={paths} dots={dots} testID="corner-map" style={styles.map} />
      {graphs.map((graph) => (
        <GraphCard
          key={graph.id}
          {...{ graph, cursor }}
          cursorText={formatLength(x, units)}
          marks={brakingM}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({ map: { height: 180, borderRadius: RADIUS.tile } });
