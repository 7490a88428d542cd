import { useMemo, useState } from "react";
import { GAUGES } from "../../../core/api/exportRequest.js";
import { fastestFirst } from "../../../core/model/lap.js";
import { filmedLaps, planExport } from "../../services/video/exportPlan.js";

/** The user's choices for an export, starting from the best filmed lap. Null if no lap was filmed. */
export const useExportDraft = (sessionVideo) => {
  const [range, setRange] = useState({});
  const [hidden, setHidden] = useState({});
  const [cameraId, setCameraId] = useState(null);
  const laps = useMemo(
    () => (sessionVideo ? filmedLaps(sessionVideo.takes, sessionVideo.laps) : []),
    [sessionVideo],
  );
  if (!laps.length) return null;

  const numbered = (wanted) => laps.find(({ number }) => number === wanted);
  const fastest = [...laps].sort(fastestFirst)[0];
  const firstLap = numbered(range.first) ?? fastest;
  const lastLap = (range.last > firstLap.number && numbered(range.last)) || firstLap;
  const plan = planExport({ ...sessionVideo, firstLap, lastLap, cameraId });

  return {
    laps,
    firstLap,
    lastLap,
    plan,
    gauges: GAUGES.filter(
      (name) => !hidden[name] && (name !== "delta" || plan.references.length > 0),
    ),
    setFirstLap: ({ number }) => setRange({ ...range, first: number }),
    setLastLap: ({ number }) => setRange({ ...range, last: number }),
    setCameraId,
    setGauge: (name, isOn) => setHidden({ ...hidden, [name]: !isOn }),
  };
};
