import { gatherLog } from "../../../core/logFormats/readLog.js";
import { runReaderAsync } from "../../../core/logFormats/source.js";
import { parseTrackJson, SAME_VENUE_M, trackLocation } from "../../../core/model/track.js";
import { t } from "../../../core/text/i18n.js";
import { distanceM } from "../../../core/utils/geo.js";
import { createPacer } from "../../utils/pacer.js";

const FIXES_CHECKED = 500;
/** A replay holds its whole log in memory, as an import does not. */
const MAX_REPLAY_BYTES = 100_000_000;
/** More than a track file may hold, so that a larger one is refused unread. */
const TRACK_BYTES_READ = 4_000_000;

export const readLogFile = async (file) => {
  if (file.size > MAX_REPLAY_BYTES) {
    throw new Error(t("logs:errors.tooLongToReplay", { limit: MAX_REPLAY_BYTES / 1e6 }));
  }
  const pace = createPacer();
  return runReaderAsync(gatherLog(file), (...range) => pace().then(() => file.readRange(...range)));
};

export const readTrackFile = async (file) =>
  parseTrackJson(new TextDecoder().decode(await file.readRange(0, TRACK_BYTES_READ)));

/** False if the log and the track file are plainly of different places. */
export const visitsTrack = ({ fixes }, track) => {
  const place = trackLocation(track);
  const step = Math.ceil(fixes.length / FIXES_CHECKED);
  return fixes.some((fix, index) => index % step === 0 && distanceM(fix, place) < SAME_VENUE_M);
};
