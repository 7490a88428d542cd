import { Buffer } from "buffer";
import { parseTrackJson, SAME_VENUE_M, trackLocation } from "../../../core/model/track.js";
import { distanceM } from "../../../core/utils/geo.js";

const FIXES_CHECKED = 500;

export const readTrackFile = (bytes) => parseTrackJson(Buffer.from(bytes).toString());

/** False if the log and the track file are plainly of different places. */
export const visitsTrack = ({ fixes }, track) => {
  const place = trackLocation(track);
  const step = Math.ceil(fixes.length / FIXES_CHECKED);
  return fixes.some((fix, index) => index % step === 0 && distanceM(fix, place) < SAME_VENUE_M);
};
