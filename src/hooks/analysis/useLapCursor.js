import { useMemo, useState } from "react";
import { axisLength, cornersOnAxis } from "../../../core/analysis/comparison.js";
import * as viewport from "../../../core/analysis/viewport.js";

/** The part of the laps that is shown, `from` and `to` on the axis, and one cursor `x` within it. */
export const useLapCursor = (comparison, axis) => {
  const [view, setView] = useState(viewport.WHOLE_LAP);
  const length = axisLength(comparison.traces, axis);
  const corners = useMemo(() => cornersOnAxis(comparison, axis), [comparison, axis]);
  const moves = useMemo(
    () => ({
      scrub: (across) => setView((old) => viewport.scrubbed(old, across)),
      pinch: (factor, across) => setView((old) => viewport.pinched(old, factor, across)),
      zoom: (factor) => setView((old) => viewport.centredOn(old, old.at, factor)),
      centreOn: (share) => setView((old) => viewport.centredOn(old, share)),
      frame: ({ from, to }) => setView((old) => viewport.framing(old, from / length, to / length)),
    }),
    [length],
  );
  const x = view.at * length;
  return {
    ...moves,
    axis,
    length,
    view,
    isZoomed: viewport.isZoomed(view),
    from: view.from * length,
    to: view.to * length,
    x,
    corners,
    corner: corners.find(({ from, to }) => from <= x && x <= to),
  };
};
