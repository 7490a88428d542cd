import { t } from "../../../core/text/i18n.js";
import { cornerName } from "../../../core/text/trackWording.js";

/** Beyond this, not even one split would fit beside a lap's time on a small phone. */
export const MAX_FONT_SCALE = 1.3;
export const ROW_PADDING = 6;
const WIDTHS = { number: 30, time: 72, loss: 56, split: 57 };

/**
 * The table's columns in `width`: their `widths`, and the `splits` of one `page` as `{index, name}`.
 * A track can have more corners than a phone has room for, so they are shown a few at a time.
 */
export const lapColumns = ({ track, splitCount, page, width, fontScale }) => {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const [number, time, loss] = [WIDTHS.number, WIDTHS.time, WIDTHS.loss].map(
    (each) => each * scale,
  );
  const room = width - 2 * ROW_PADDING - number - time - loss;
  const perPage = Math.max(1, Math.min(splitCount, Math.floor(room / (WIDTHS.split * scale))));
  const first = Math.max(0, Math.min(page * perPage, splitCount - perPage));
  const nameOf = (index) =>
    track?.cornerLines?.length
      ? t("summary:sector", { number: index + 1 })
      : cornerName(track, index, splitCount);
  return {
    widths: { number, time, loss, split: room / perPage },
    splitCount,
    splits: Array.from({ length: Math.min(perPage, splitCount) }, (_, i) => ({
      index: first + i,
      name: nameOf(first + i),
    })),
  };
};
