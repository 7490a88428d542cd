// A reader is a generator that yields the `{offset, length}` it needs next and is given those
// bytes. So one reader serves a buffer, a file descriptor and a phone's asynchronous files.

/** Small enough for a phone to work through within a frame or two. */
const CHUNK_BYTES = 32_768;
const LONGEST_RECORD = 65_536;

/** A file that is in memory, as `{size, name, readRange}`. */
export const fileOfBytes = (bytes, name) => ({
  size: bytes.length,
  name,
  readRange: (offset, length) => bytes.subarray(offset, offset + length),
});

/** Runs a reader to its end, with `readRange(offset, length)` giving bytes at once. */
export const runReader = (reader, readRange) => {
  let step = reader.next();
  while (!step.done) step = reader.next(readRange(step.value.offset, step.value.length));
  return step.value;
};

/** The same, where `readRange` gives a promise. To stop the reader, reject it. */
export const runReaderAsync = async (reader, readRange) => {
  let step = reader.next();
  while (!step.done) step = reader.next(await readRange(step.value.offset, step.value.length));
  return step.value;
};

export function* readUntil(isDone, reader) {
  let step = reader.next();
  while (!step.done && !isDone()) step = reader.next(yield step.value);
}

export function* readChunks({ size }, onChunk) {
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    onChunk(yield { offset, length: Math.min(CHUNK_BYTES, size - offset) });
  }
}

/** Calls `onRecord` with each piece of the file's text between two `separator`s. */
export function* readRecords(file, separator, onRecord) {
  const decoder = new TextDecoder();
  let rest = "";
  yield* readChunks(file, (bytes) => {
    const records = (rest + decoder.decode(bytes, { stream: true })).split(separator);
    rest = records.pop().slice(-LONGEST_RECORD);
    for (let i = 0; i < records.length; i++) onRecord(records[i]);
  });
  onRecord(rest);
}
