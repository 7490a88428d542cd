import { useMemo, useState } from "react";
import { axisLength, placeAt } from "../../../core/analysis/comparison.js";
import { channelGraphs, deltaGraph } from "../../../core/analysis/graphs.js";
import { valueAt } from "../../../core/analysis/series.js";
import { cornerNameAt } from "../../../core/tracks/trackLines.js";
import { usePalette, useUnits } from "../../contexts/PreferencesContext.js";
import { listClips } from "../../services/logbook/clips.js";
import { showsLap } from "../../services/video/clipTimeline.js";
import { useLogbookQuery } from "../common/useLogbook.js";

const MAP_POINTS = 600;

const pathOf = ({ lap, lat, lon }, color) => {
  const count = Math.min(MAP_POINTS, lat.length);
  const points = Array.from({ length: count }, (_, point) => {
    const step = Math.round((point * (lat.length - 1)) / (count - 1));
    return { lat: lat[step], lon: lon[step] };
  });
  return { id: lap.id, color, points };
};

/** The first of the laps that was filmed, or -1. */
const useFilmedIndex = (traces) => {
  const laps = traces.map(({ lap }) => lap);
  const { data } = useLogbookQuery(["clips"], ["filmedLap", { laps }], async (db) => {
    const clips = await Promise.all(laps.map((lap) => listClips(db, lap.sessionId)));
    return laps.findIndex((lap, index) => clips[index].some((clip) => showsLap(clip, lap)));
  });
  return data ?? -1;
};

/** One cursor across the graphs, and where it puts each lap's dot and the video. */
export const useLapCursor = (traces, layout, mathChannels) => {
  const { series } = usePalette();
  const units = useUnits();
  const [share, setShare] = useState(0);
  const filmed = useFilmedIndex(traces);

  const graphs = useMemo(
    () => [
      ...(layout.panes.includes("delta") ? [deltaGraph(traces, layout.axis)] : []),
      ...channelGraphs(traces, layout, mathChannels, units),
    ],
    [traces, layout, mathChannels, units],
  );
  const paths = useMemo(() => traces.map((trace, i) => pathOf(trace, series[i])), [traces, series]);

  const length = axisLength(traces, layout.axis);
  const x = share * length;
  const places = traces.map((trace) => placeAt(trace, layout.axis, x));
  return {
    share,
    setShare,
    x,
    length,
    graphs,
    valuesOf: (graph) => graph.lines.map(({ xs, ys }) => valueAt(xs, ys, x)),
    cornerName: cornerNameAt(traces[0].session.track, traces[0].lap, places[0].sessionMs),
    paths,
    dots: places.map(({ lat, lon }, i) => ({ id: traces[i].lap.id, color: series[i], lat, lon })),
    video: filmed >= 0 && {
      lap: traces[filmed].lap,
      color: series[filmed],
      tMs: places[filmed].sessionMs,
    },
  };
};
