import { useDeferredValue, useMemo } from "react";
import { lineBetween, placeAt } from "../../../core/analysis/comparison.js";
import { usePalette } from "../../contexts/PreferencesContext.js";

const MAP_POINTS = 400;
// What lies underneath is larger, so that it shows when the laps are in one place.
const DOT = { top: 10, ring: 7 };
const LINE_WIDTH = { first: 5, others: 2 };

/** Each lap's line between `from` and `to` on the axis, and where a cursor at `x` puts its dot. */
export const useLapLines = (traces, { axis, from, to, x }) => {
  const { series } = usePalette();
  // While the view is dragged along the lap, the graphs come first.
  const range = useDeferredValue(useMemo(() => [from, to], [from, to]));
  const paths = useMemo(
    () =>
      traces.map((trace, index) => ({
        id: trace.lap.id,
        color: series[index],
        width: index === 0 ? LINE_WIDTH.first : LINE_WIDTH.others,
        points: lineBetween(trace, axis, range, MAP_POINTS),
      })),
    [traces, axis, range, series],
  );
  const dots = traces.map((trace, index) => ({
    id: trace.lap.id,
    color: series[index],
    size: DOT.top + DOT.ring * (traces.length - 1 - index),
    ...placeAt(trace, axis, x),
  }));
  return { paths, dots };
};
