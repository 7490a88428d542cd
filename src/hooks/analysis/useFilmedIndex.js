import { listClips } from "../../services/logbook/clips.js";
import { showsLap } from "../../services/video/clipTimeline.js";
import { useLogbookQuery } from "../common/useLogbook.js";

/** The first of the laps that was filmed, or -1. */
export const useFilmedIndex = (traces) => {
  const laps = traces.map(({ lap }) => lap);
  const { data } = useLogbookQuery(["clips"], ["filmedLap", { laps }], async (db) => {
    const clips = await Promise.all(laps.map((lap) => listClips(db, lap.sessionId)));
    return laps.findIndex((lap, index) => clips[index].some((clip) => showsLap(clip, lap)));
  });
  return data ?? -1;
};
