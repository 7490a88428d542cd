import { useMemo } from "react";
import { channelGraphs, deltaGraph } from "../../../core/analysis/graphs.js";
import { useUnits } from "../../contexts/PreferencesContext.js";

const NONE = [];

/** The graphs of a layout, in the viewer's units. */
export const useGraphs = (traces, { axis, channelIds, panes = NONE }, mathChannels = NONE) => {
  const units = useUnits();
  return useMemo(
    () => [
      ...(panes.includes("delta") ? [deltaGraph(traces, axis)] : []),
      ...channelGraphs(traces, { axis, channelIds }, mathChannels, units),
    ],
    [traces, axis, channelIds, panes, mathChannels, units],
  );
};
