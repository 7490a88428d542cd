import { createGnssParser } from "../../../core/devices/protocols/gnssStream.js";

/** A whole raw capture as `{fixes, channelRows, startedAt, badFrames}`, timed from its first fix. */
export const readGnssCapture = (bytes) => {
  const capture = { fixes: [], channelRows: [], startedAt: null, badFrames: 0 };
  let firstMs = null;
  const parser = createGnssParser({
    onBadFrame: () => capture.badFrames++,
    onSample: ({ fix, channels, utcMs }) => {
      if (!fix) return;
      firstMs ??= fix.tMs;
      const tMs = fix.tMs - firstMs;
      if (utcMs !== null) capture.startedAt ??= utcMs - tMs;
      capture.fixes.push({ ...fix, tMs });
      if (channels) capture.channelRows.push({ tMs, channels });
    },
  });
  parser.push(bytes);
  parser.flush();
  return capture;
};
