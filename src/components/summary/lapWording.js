import { cornerLinesOf } from "../../../core/model/track.js";

/** A stretch is named for the corner at whose exit it ends, but for the last, which ends at the line. */
export const cornerName = (t, track, index, count) => {
  if (index === count - 1) return t("finish");
  return cornerLinesOf(track)[index]?.name || t("corner", { number: index + 1 });
};

/** The i18next context that words a lap as a run, on a point-to-point course. */
export const lapContext = (track) => (track?.finishLine ? "run" : undefined);
