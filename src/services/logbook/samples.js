import { hexToBytes } from "@noble/hashes/utils.js";
import { decodeFixes } from "../../../core/logFormats/blockCodec.js";
import {
  CHANNEL_STREAM,
  channelsOf,
  FIX_STREAM,
  fixesOf,
} from "../../../core/logFormats/blocks.js";
import { insertRows } from "./writes.js";

const BLOCKS_PER_PAGE = 32;

const blocksIn = (db, sessionId, { stream, fromMs, toMs }) =>
  db
    .selectFrom("sampleBlocks")
    .where("sessionId", "=", sessionId)
    .$if(stream !== undefined, (query) => query.where("stream", "=", stream))
    .$if(Number.isFinite(fromMs), (query) => query.where("lastMs", ">=", fromMs))
    .$if(Number.isFinite(toMs), (query) => query.where("firstMs", "<=", toMs));

// In a browser expo-sqlite returns a blob as a view that the next row overwrites, so read it as text.
export const fetchBlocks = async (query) => {
  const rows = await query
    .select(["stream", "firstMs", "lastMs", "count"])
    .select(({ fn }) => fn("hex", ["bytes"]).as("hex"))
    .orderBy("id")
    .execute();
  return rows.map(({ hex, ...block }) => ({ ...block, bytes: hexToBytes(hex) }));
};

/** A session's blocks in the order written. `filter` is `{stream, fromMs, toMs}`, all optional. */
export const readBlocks = (db, sessionId, filter = {}) =>
  fetchBlocks(blocksIn(db, sessionId, filter));

export const insertBlocks = (db, sessionId, blocks) =>
  insertRows(
    db,
    "sampleBlocks",
    blocks.map(({ stream, firstMs, lastMs, count, bytes }) => ({
      sessionId,
      stream,
      firstMs,
      lastMs,
      count,
      bytes,
    })),
  );

export const readFixes = async (db, sessionId, range = {}) =>
  fixesOf(await readBlocks(db, sessionId, { ...range, stream: FIX_STREAM }), range);

export const readChannels = async (db, sessionId, range = {}) =>
  channelsOf(await readBlocks(db, sessionId, { ...range, stream: CHANNEL_STREAM }), range);

/** Calls `visit(fixes)` for each block that touches `range`, holding only a few in memory. */
export const forEachFixBlock = async (db, sessionId, visit, range = {}) => {
  const ids = await blocksIn(db, sessionId, { ...range, stream: FIX_STREAM })
    .select("id")
    .orderBy("id")
    .execute();
  for (let start = 0; start < ids.length; start += BLOCKS_PER_PAGE) {
    const wanted = ids.slice(start, start + BLOCKS_PER_PAGE).map(({ id }) => id);
    const page = await fetchBlocks(db.selectFrom("sampleBlocks").where("id", "in", wanted));
    for (const { bytes } of page) await visit(decodeFixes(bytes));
  }
};

/** `{count, firstMs, lastMs}` of a session's samples, of one stream or of all. */
export const sampleExtent = (db, sessionId, stream) =>
  blocksIn(db, sessionId, { stream })
    .select(({ fn, lit }) => [
      fn.coalesce(fn.sum("count"), lit(0)).as("count"),
      fn.min("firstMs").as("firstMs"),
      fn.max("lastMs").as("lastMs"),
    ])
    .executeTakeFirst();
