// Samples to blocks and back, with no database. The server reads uploaded logs with these too.
import { samplesIn } from "../model/lap.js";
import { decodeChannels, decodeFixes, encodeChannels, encodeFixes } from "./blockCodec.js";

export const FIX_STREAM = "fixes";
export const CHANNEL_STREAM = "channels";
/** Large enough to compress well, small enough to encode within a frame. */
export const BLOCK_ROWS = 500;

const ENCODERS = { [FIX_STREAM]: encodeFixes, [CHANNEL_STREAM]: encodeChannels };

/** `rows` of a stream as `{stream, firstMs, lastMs, count, bytes}` blocks. */
export const toBlocks = (stream, rows) => {
  const blocks = [];
  for (let start = 0; start < rows.length; start += BLOCK_ROWS) {
    const part = rows.slice(start, start + BLOCK_ROWS);
    const times = part.map((row) => row.tMs);
    blocks.push({
      stream,
      firstMs: Math.round(Math.min(...times)),
      lastMs: Math.round(Math.max(...times)),
      count: part.length,
      bytes: ENCODERS[stream](part),
    });
  }
  return blocks;
};

export const fixesOf = (blocks, range = {}) =>
  blocks.flatMap(({ bytes }) => samplesIn(decodeFixes(bytes), range));

/** Each channel's own series, as `{rpm: {tMs: [], values: []}}`. */
export const channelsOf = (blocks, { fromMs = -Infinity, toMs = Infinity } = {}) => {
  const channels = new Map();
  for (const { bytes } of blocks) {
    const { tMs, columns } = decodeChannels(bytes);
    for (const [name, values] of columns) {
      const series = channels.get(name) ?? { tMs: [], values: [] };
      for (let i = 0; i < values.length; i++) {
        if (values[i] === null || tMs[i] < fromMs || tMs[i] > toMs) continue;
        series.tMs.push(tMs[i]);
        series.values.push(values[i]);
      }
      if (series.tMs.length > 0) channels.set(name, series);
    }
  }
  return Object.fromEntries(channels);
};
