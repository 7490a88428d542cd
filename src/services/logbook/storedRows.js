import { decodeChannels, decodeFixes } from "../../../core/logFormats/blockCodec.js";
import { FIX_STREAM } from "../../../core/logFormats/blocks.js";
import { fetchBlocks } from "./samples.js";

/** Awaits `visit(block, nextBlock, share)` for each block of `streams`, by its first time. */
export const forEachBlock = async (db, sessionId, streams, visit, fromMs, toMs) => {
  const index = await db
    .selectFrom("sampleBlocks")
    .select(["id", "firstMs"])
    .where("sessionId", "=", sessionId)
    .where("stream", "in", streams)
    .$if(fromMs !== undefined, (query) => query.where("lastMs", ">=", fromMs))
    .$if(toMs !== undefined, (query) => query.where("firstMs", "<=", toMs))
    .orderBy("firstMs")
    .orderBy("id")
    .execute();
  for (const [i, { id }] of index.entries()) {
    const [block] = await fetchBlocks(db.selectFrom("sampleBlocks").where("id", "=", id));
    if (block) await visit(block, index[i + 1], (i + 1) / index.length);
  }
};

/**
 * Goes through a session of any length in time order, a block or two at a time. It awaits
 * `visit(rows, share)`, where a row is all that was measured at one time: `{tMs, fix, channels}`.
 * Blocks that end before `fromMs`, or begin after `toMs`, are skipped.
 */
export const forEachStoredRows = (db, sessionId, streams, visit, fromMs, toMs) => {
  let pending = new Map();
  const rowAt = (tMs) =>
    pending.get(tMs) ?? pending.set(tMs, { tMs, fix: null, channels: null }).get(tMs);

  const addChannels = ({ tMs, columns }) => {
    const readings = tMs.map((time) => (rowAt(time).channels ??= {}));
    for (const [name, values] of columns) {
      for (let i = 0; i < values.length; i++) if (values[i] !== null) readings[i][name] = values[i];
    }
  };

  const addBlock = ({ stream, bytes }, nextBlock, share) => {
    if (stream === FIX_STREAM) for (const fix of decodeFixes(bytes)) rowAt(fix.tMs).fix ??= fix;
    else addChannels(decodeChannels(bytes));
    // A new Map each time: one that is emptied and filled again keeps dead rows from being freed.
    const [rows, complete] = [pending.values(), []];
    pending = new Map();
    for (const row of rows) {
      if (row.tMs >= nextBlock?.firstMs) pending.set(row.tMs, row);
      else complete.push(row);
    }
    return visit(
      complete.sort((a, b) => a.tMs - b.tMs),
      share,
    );
  };
  return forEachBlock(db, sessionId, streams, addBlock, fromMs, toMs);
};
