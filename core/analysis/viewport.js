import { clamp, mix } from "../timing/numbers.js";

// A view is the part of the lap on screen, `from` and `to`, with the cursor `at` inside it. All
// three are shares of the lap.
export const WHOLE_LAP = { from: 0, to: 1, at: 0 };
const NARROWEST = 1 / 64;

const widthOf = ({ from, to }) => to - from;

const viewOf = (wantedFrom, width, at) => {
  const from = clamp(wantedFrom, 0, 1 - width);
  return { from, to: from + width, at: clamp(at, from, from + width) };
};

const widthAfter = (view, factor) => clamp(widthOf(view) / factor, NARROWEST, 1);

export const isZoomed = (view) => widthOf(view) < 1 - NARROWEST;

/** The view about a cursor `at`, magnified by `factor`. */
export const centredOn = (view, at, factor = 1) => {
  const width = widthAfter(view, factor);
  return viewOf(at - width / 2, width, at);
};

/** Magnified with the point at `across` of its width held still, as under a pinch. */
export const pinched = (view, factor, across) => {
  const width = widthAfter(view, factor);
  return viewOf(mix(view.from, view.to, across) - across * width, width, view.at);
};

/** With the cursor at `across` of its width. Beyond either edge, the view goes along. */
export const scrubbed = (view, across) => {
  const at = clamp(mix(view.from, view.to, across), 0, 1);
  if (across >= 0 && across <= 1) return { ...view, at };
  return viewOf(across < 0 ? at : at - widthOf(view), widthOf(view), at);
};

/** The view of a stretch, with a little of the track on either side. */
export const framing = (view, from, to) => {
  const width = clamp(1.2 * (to - from), NARROWEST, 1);
  return viewOf((from + to - width) / 2, width, view.at);
};
