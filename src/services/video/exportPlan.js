// Which video an export of some laps would use, and what it would cost to transfer.
import {
  MAX_EXPORT_MS,
  MAX_PARTS,
  mostExportBytes,
  RESULT_HOLD_MS,
  TICK_MS,
} from "../../../core/api/exportRequest.js";
import { bestLap, lapEndMs } from "../../../core/model/lap.js";
import { footageOf } from "./clipTimeline.js";

const bitRate = (take) => take.sizeBytes / take.durationMs;

/** The take that shows most of the stretch, and of equals the one of best quality. */
const bestFootage = (takes, fromMs, toMs) =>
  [...takes]
    .sort((a, b) => bitRate(b) - bitRate(a))
    .map((take) => footageOf(take, fromMs, toMs))
    .reduce(
      (best, footage) => (footage?.durationMs > (best?.durationMs ?? 0) + TICK_MS ? footage : best),
      null,
    );

export const filmedLaps = (takes, laps) =>
  laps.filter((lap) => bestFootage(takes, lap.startMs, lapEndMs(lap)));

/** The session's best lap. When that lap is exported alone it is compared with the next best. */
const referenceFor = (laps, chosen) =>
  bestLap(chosen.length === 1 ? laps.filter((lap) => lap !== chosen[0]) : laps);

export const planExport = ({ takes, laps, firstLap, lastLap }) => {
  const chosen = laps.filter(({ number }) => number >= firstLap.number && number <= lastLap.number);
  const footage = bestFootage(takes, firstLap.startMs, lapEndMs(lastLap) + RESULT_HOLD_MS);
  const { startMs, durationMs, parts } = footage;
  return {
    footage,
    laps: chosen,
    reference: referenceFor(laps, chosen),
    isPartial:
      startMs > firstLap.startMs + TICK_MS || startMs + durationMs < lapEndMs(lastLap) - TICK_MS,
    isTooLong: durationMs > MAX_EXPORT_MS || parts.length > MAX_PARTS,
    uploadBytes: parts.reduce((sum, { clip }) => sum + (clip.cloudUrl ? 0 : clip.sizeBytes), 0),
    mostDownloadBytes: mostExportBytes(durationMs),
  };
};
