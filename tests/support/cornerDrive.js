import { lapRange, samplesIn } from "../../core/model/lap.js";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { timeLaps } from "../../core/timing/lapTimer.js";

const RADIUS_M = 60;
const ARC_M = (Math.PI * RADIUS_M) / 2;
const LAP_M = 2 * (480 + 180) + 4 * ARC_M;
const APEXES = [
  [0, 0],
  [600, 0],
  [600, 300],
  [0, 300],
];

/** The second of four corners, at the end of a long straight. It is taken at 92.5 km/h. */
export const BEND = { corner: 1, entryM: 90 + ARC_M + 480, lengthM: ARC_M, kph: 92.5 };
const TOP_SPEED_KPH = 223.2;

/** Laps that are all alike, but that the second is held to `kph` between two places past the bend's entry. */
export const cornerDrive = ({ fromM, toM, kph } = {}, options = {}) =>
  generateDrive({
    corners: APEXES.map(([x, y]) => ({ x, y, radiusM: RADIUS_M })),
    laps: 2,
    variation: 0,
    runUpM: 300,
    pace: (lap, share) => {
      const pastM = share * LAP_M - BEND.entryM;
      if (lap !== 2 || !(pastM >= fromM && pastM <= toM)) return 1;
      return kph / (pastM > 0 && pastM <= ARC_M ? BEND.kph : TOP_SPEED_KPH);
    },
    ...options,
  });

/** A drive's laps as Analysis reads them from the logbook. */
export const recordedLaps = ({ fixes, track: given }, sessionFields = {}) => {
  const { track, laps } = timeLaps(fixes, given);
  const session = { id: "own", kind: "live", track, ...sessionFields };
  return laps.map((lap) => ({
    lap,
    session,
    fixes: samplesIn(fixes, lapRange(lap)),
    channels: {},
  }));
};
