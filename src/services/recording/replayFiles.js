import { Buffer } from "buffer";
import { parseTrackJson } from "../../../core/model/track.js";
import { trackLocation } from "../../../core/tracks/trackRows.js";
import { distanceM } from "../../../core/utils/geo.js";

const NEAR_TRACK_M = 3000;
const FIXES_CHECKED = 500;

export const readTrackFile = (bytes) => parseTrackJson(Buffer.from(bytes).toString());

/** False if the log and the track file are plainly of different places. */
export const visitsTrack = ({ fixes }, track) => {
  const place = trackLocation(track);
  const step = Math.ceil(fixes.length / FIXES_CHECKED);
  return fixes.some((fix, index) => index % step === 0 && distanceM(fix, place) < NEAR_TRACK_M);
};
