import { extentOf } from "../../../core/analysis/series.js";

const MOST_INTERVALS = 4;
// A flat line is given this many of its last digit, so that rounding is not blown up to fill it.
const LEAST_SPAN_DIGITS = 4;

/**
 * The range of a graph between `from` and `to`, with round `ticks` inside it and the `decimals`
 * that tell them apart.
 */
export const plotScale = (graph, from, to) => {
  const extent = extentOf(graph.lines, from, to);
  if (extent.low > extent.high) return { low: 0, high: 1, ticks: [] };
  const span = Math.max(extent.high - extent.low, LEAST_SPAN_DIGITS * 10 ** -graph.decimals);
  const low = (extent.low + extent.high - span) / 2;
  const high = low + span;

  const power = 10 ** Math.floor(Math.log10(span / MOST_INTERVALS));
  const step = power * ([1, 2, 5].find((size) => span / (size * power) < MOST_INTERVALS) ?? 10);
  const first = Math.ceil(low / step);
  const ticks = Array.from({ length: MOST_INTERVALS }, (_, index) => (first + index) * step);
  return {
    low,
    high,
    ticks: [...new Set(ticks)].filter((tick) => tick <= high),
    decimals: Math.max(0, Math.ceil(-Math.log10(1.01 * step))),
  };
};
