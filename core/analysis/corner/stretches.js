import { cornerTimesOf } from "../../model/lap.js";
import { cornerName } from "../../text/trackWording.js";
import { mix } from "../../timing/numbers.js";
import { recordedColumns } from "../recordedColumns.js";

const POINTS_A_STRETCH = 40;

/**
 * When a lap drove each stretch between corner lines, in driving order: `{corner, fromMs, toMs}`,
 * counted from the lap's start. A stretch whose place a missed line hides is left out.
 */
export const stretchesOf = (lap) => {
  const stretches = cornerTimesOf(lap).map((ms, corner) => ({ corner, ms: ms ?? NaN }));
  if (lap.reversed) stretches.reverse();
  let [sinceStartMs, beforeEndMs] = [0, lap.timeMs];
  const ends = stretches.map(({ ms }) => (sinceStartMs += ms));
  for (let index = ends.length - 1; Number.isNaN(ends[index]); index--) {
    ends[index] = beforeEndMs;
    beforeEndMs -= stretches[index].ms;
  }
  return stretches
    .map(({ corner, ms }, index) => ({ corner, fromMs: ends[index] - ms, toMs: ends[index] }))
    .filter(({ fromMs }) => !Number.isNaN(fromMs));
};

/** A corner's `name`, and the `mark` that stands for it where there is no room: its number. */
export const cornerLabels = ({ lap, session }, corner) => {
  const count = cornerTimesOf(lap).length;
  const mark = corner < count - 1 ? String(corner + 1) : "";
  return { corner, name: cornerName(session.track, corner, count), mark };
};

/** Where a lap drove each of its stretches: the corner's labels, and `points`. */
export const linesOfStretches = ({ lap, session, fixes }) =>
  (fixes.length > 0 ? stretchesOf(lap) : []).map(({ corner, fromMs, toMs }) => {
    const times = Array.from(
      { length: POINTS_A_STRETCH + 1 },
      (_, point) => lap.startMs + mix(fromMs, toMs, point / POINTS_A_STRETCH),
    );
    const columnOf = recordedColumns({ fixes, channels: {} }, times);
    const [lat, lon] = ["lat", "lon"].map((name) => columnOf(name, Infinity).values);
    return {
      ...cornerLabels({ lap, session }, corner),
      points: times.map((_, point) => ({ lat: lat[point], lon: lon[point] })),
    };
  });
