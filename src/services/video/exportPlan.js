// Which video an export of some laps would use, and what it would cost to transfer.
import {
  MAX_EXPORT_MS,
  MAX_PARTS,
  mostExportBytes,
  RESULT_HOLD_MS,
  TICK_MS,
  totalDurationMs,
} from "../../../core/api/exportRequest.js";
import { bestLap, lapEndMs, lapRange, lapsSameWayAs } from "../../../core/model/lap.js";
import { camerasOf, footageOf, partsOf } from "./footage.js";

const bitRate = ({ clips: [clip] }) => clip.sizeBytes / clip.durationMs;

/** The footage that shows most, and of equals the one of best quality. */
const fullest = (angles) =>
  [...angles]
    .sort((a, b) => bitRate(b) - bitRate(a))
    .reduce((best, angle) => (angle.durationMs > best.durationMs + TICK_MS ? angle : best));

const filmedMs = (clips, lap) => totalDurationMs(partsOf(clips, lapRange(lap, 0)));

export const filmedLaps = (takes, laps) =>
  laps.filter((lap) => takes.some(({ clips }) => filmedMs(clips, lap) > 0));

/** Laps that follow each other make one stretch. The wait between two runs is left out. */
const stretchesOf = (laps) => {
  const stretches = [];
  for (const lap of laps) {
    const toMs = lapEndMs(lap) + RESULT_HOLD_MS;
    if (lap.startMs <= stretches.at(-1)?.toMs) stretches.at(-1).toMs = toMs;
    else stretches.push({ fromMs: lap.startMs, toMs });
  }
  return stretches;
};

/** The best lap in each direction driven. Exported alone, it is compared with the next best. */
const referencesFor = (laps, chosen) => {
  const others = chosen.length === 1 ? laps.filter((lap) => lap !== chosen[0]) : laps;
  return [...new Set(chosen.map(({ reversed }) => reversed))]
    .map((reversed) => bestLap(lapsSameWayAs({ reversed }, others)))
    .filter(Boolean);
};

/** `angles` has the footage of each camera that filmed these laps. `cameraId` chooses among them. */
export const planExport = ({ takes, laps, firstLap, lastLap, cameraId }) => {
  const chosen = laps.filter(({ number }) => number >= firstLap.number && number <= lastLap.number);
  const angles = camerasOf(takes)
    .filter((camera) => filmedLaps([camera], chosen).length > 0)
    .map((camera) => footageOf(camera, stretchesOf(chosen)));
  const footage = angles.find((angle) => angle.cameraId === cameraId) ?? fullest(angles);
  const { durationMs, parts, clips } = footage;
  const unfilmedMs = chosen.reduce((sum, lap) => sum + lap.timeMs - filmedMs(clips, lap), 0);
  return {
    angles,
    footage,
    laps: chosen,
    references: referencesFor(laps, chosen),
    unfilmedMs: unfilmedMs > TICK_MS ? unfilmedMs : 0,
    isTooLong: durationMs > MAX_EXPORT_MS || parts.length > MAX_PARTS,
    uploadBytes: clips.reduce((sum, clip) => sum + (clip.cloudUrl ? 0 : clip.sizeBytes), 0),
    mostDownloadBytes: mostExportBytes(durationMs),
  };
};
