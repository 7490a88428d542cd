import { cornerLinesOf } from "../model/track.js";
import { t } from "./i18n.js";

/** The i18next context that words a lap as a run, on a point-to-point course. */
export const lapContext = (track) => (track?.finishLine ? "run" : undefined);

/** A stretch is named for the corner at whose exit it ends. The last of `count` ends at the line. */
export const cornerName = (track, index, count) => {
  if (index === count - 1) return t("summary:finish");
  return cornerLinesOf(track)[index]?.name || t("summary:corner", { number: index + 1 });
};
