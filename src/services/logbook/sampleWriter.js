import {
  BLOCK_ROWS,
  CHANNEL_STREAM,
  FIX_STREAM,
  toBlocks,
} from "../../../core/logFormats/blocks.js";

const openStream = (name) => ({ name, rows: [], storedCount: 0, draftIds: [] });

/**
 * Writes a session's samples as they come. Each flush stores the new rows as a small draft block.
 * Once the drafts add up to a full block, one compact block replaces them in the same transaction.
 * Rows that fail to be written are kept, and go out with the next flush.
 */
export const createSampleWriter = (db, sessionId) => {
  const fixes = openStream(FIX_STREAM);
  const channels = openStream(CHANNEL_STREAM);
  let lastFlush = Promise.resolve();

  /** Writes one step of a stream, and returns what to remember once that is committed. */
  const write = async (transaction, stream, isClosing) => {
    const isSealing = isClosing || stream.rows.length >= BLOCK_ROWS;
    const end = Math.min(stream.rows.length, BLOCK_ROWS);
    const [block] = toBlocks(
      stream.name,
      stream.rows.slice(isSealing ? 0 : stream.storedCount, end),
    );
    if (isSealing && stream.draftIds.length > 0) {
      await transaction.deleteFrom("sampleBlocks").where("id", "in", stream.draftIds).execute();
    }
    const { insertId } = await transaction
      .insertInto("sampleBlocks")
      .values({ sessionId, ...block })
      .executeTakeFirst();
    return () => {
      if (isSealing) stream.rows.splice(0, end);
      stream.storedCount = isSealing ? 0 : end;
      stream.draftIds = isSealing ? [] : [...stream.draftIds, Number(insertId)];
    };
  };

  const drain = async (isClosing) => {
    const streams = [fixes, channels];
    let due = streams.filter(
      ({ rows, storedCount }) => rows.length > (isClosing ? 0 : storedCount),
    );
    while (due.length > 0) {
      const remember = [];
      await db.transaction().execute(async (transaction) => {
        for (const stream of due) remember.push(await write(transaction, stream, isClosing));
      });
      remember.forEach((apply) => apply());
      due = due.filter(({ rows, storedCount }) => storedCount === 0 && rows.length > 0);
    }
  };

  const enqueue = (isClosing) => {
    const next = () => drain(isClosing);
    lastFlush = lastFlush.then(next, next);
    return lastFlush;
  };

  return {
    addFix: (fix) => fixes.rows.push(fix),
    addChannels: (row) => channels.rows.push(row),
    /** Resolves once all that was added so far is on disk. */
    flush: () => enqueue(false),
    close: () => enqueue(true),
  };
};
