import {
  BLOCK_ROWS,
  CHANNEL_STREAM,
  FIX_STREAM,
  toBlocks,
} from "../../../core/logFormats/blocks.js";
import { isTimedOn } from "../../../core/logFormats/logTiming.js";
import { runReaderAsync } from "../../../core/logFormats/source.js";
import { insertBlocks } from "./samples.js";

/** A block of more values takes longer than a frame to encode. */
const BLOCK_VALUES = 4000;
const BLOCKS_A_WRITE = 40;
const PATH = { stepMs: 900, mostFixes: 40_000 };

/**
 * Stores the samples of an opened log under a session, on a clock that starts with the first.
 * Gives what `readSamples` does, with `path`, about a fix a second, and `hasMotion`.
 */
export const importSamples = async (db, sessionId, log, { readRange, pace }) => {
  const zeroMs = Math.floor(log.firstMs);
  const [fixes, channelRows, blocks, path, names] = [[], [], [], [], new Set()];
  let lastFix = null;

  const encode = async (stream, rows, blockRows, isLast) => {
    while (rows.length >= (isLast ? 1 : blockRows)) {
      await pace();
      blocks.push(...toBlocks(stream, rows.splice(0, blockRows)));
    }
  };
  const store = async (isLast) => {
    const blockRows = Math.min(BLOCK_ROWS, Math.ceil(BLOCK_VALUES / names.size));
    await encode(FIX_STREAM, fixes, BLOCK_ROWS, isLast);
    await encode(CHANNEL_STREAM, channelRows, blockRows, isLast);
    if (isLast || blocks.length >= BLOCKS_A_WRITE)
      await insertBlocks(db, sessionId, blocks.splice(0));
  };

  const reader = log.readSamples({
    wantsChannel: (name) => Boolean(names.add(name)),
    addFix: (fix) => {
      fix.tMs -= zeroMs;
      fixes.push((lastFix = fix));
      const isSoon = fix.tMs - path[path.length - 1]?.tMs < PATH.stepMs;
      if (!isSoon && path.length < PATH.mostFixes) path.push(fix);
    },
    addChannels: (row) => {
      row.tMs -= zeroMs;
      channelRows.push(row);
    },
  });
  const report = await runReaderAsync(reader, async (offset, length) => {
    await store(false);
    return readRange(offset, length);
  });
  await store(true);
  if (path.at(-1) !== lastFix) path.push(lastFix);
  return { ...report, path, hasMotion: [...names].some(isTimedOn) };
};
