// A block is a run of samples, stored column by column as deflated differences.
// docs/file-formats.md has the byte layout.
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { t } from "../text/i18n.js";

const BLOCK_VERSION = 1;
const MAX_BLOCK_ROWS = 4096;
const MAX_COLUMNS = 256;
const MAX_BODY_BYTES = 8 * 2 ** 20;
// A value this large is a fault, and beyond it differences would lose digits.
const MAX_SCALED = 2 ** 49;
// Deflate saves nothing on the few bytes of a one-second block.
const DEFLATE_FROM_BYTES = 400;
const DEFLATED = 1;

const FIX_COLUMNS = [
  { name: "tMs", decimals: 0, order: 2 },
  { name: "lat", decimals: 7, order: 2 },
  { name: "lon", decimals: 7, order: 2 },
  { name: "speedKph", decimals: 2, order: 1 },
  { name: "heading", decimals: 1, order: 1 },
  { name: "accuracyM", decimals: 1, order: 1 },
];
const [TIME_COLUMN] = FIX_COLUMNS;
const CHANNEL_DECIMALS = 3;

const damaged = () => new Error(t("logs:blocks.damaged"));

const writeNumber = (out, number) => {
  let rest = number;
  for (; rest > 127; rest = Math.floor(rest / 128)) out.push(128 + (rest % 128));
  out.push(rest);
};

const readerOf = (bytes, start) => {
  let at = start;
  return {
    number: () => {
      let byte = bytes[at++];
      if (byte < 128) return byte;
      let number = 0;
      let weight = 1;
      for (; byte > 127 && weight < 2 ** 56; byte = bytes[at++], weight *= 128) {
        number += (byte - 128) * weight;
      }
      if (!(byte < 128)) throw damaged();
      return number + byte * weight;
    },
    take: (length = bytes.length - at) => bytes.subarray(at, (at += length)),
  };
};

// Zero stands for "no value". Other codes are the miss of a guess made from the last one or two.
const writeColumn = (out, values, { decimals, order }) => {
  const scale = 10 ** decimals;
  let last = null;
  let step = 0;
  for (let i = 0; i < values.length; i++) {
    const value = typeof values[i] === "number" ? Math.round(values[i] * scale) : NaN;
    if (value < MAX_SCALED && value > -MAX_SCALED) {
      const miss = value - last - step;
      writeNumber(out, miss > 0 ? 2 * miss : 1 - 2 * miss);
      if (order === 2 && last !== null) step = value - last;
      last = value;
    } else out.push(0);
  }
};

const readColumn = (reader, count, { decimals, order }) => {
  const scale = 10 ** decimals;
  const values = new Array(count);
  let last = null;
  let step = 0;
  for (let i = 0; i < count; i++) {
    const code = reader.number();
    if (code === 0) values[i] = null;
    else {
      const value = last + step + (code % 2 === 0 ? code / 2 : (1 - code) / 2);
      if (order === 2 && last !== null) step = value - last;
      last = value;
      values[i] = value / scale;
    }
  }
  return values;
};

const seal = (count, body) => {
  if (count > MAX_BLOCK_ROWS)
    throw new Error(t("logs:blocks.tooManyRows", { limit: MAX_BLOCK_ROWS }));
  const deflated = body.length >= DEFLATE_FROM_BYTES;
  const head = [BLOCK_VERSION, deflated ? DEFLATED : 0];
  writeNumber(head, count);
  writeNumber(head, body.length);
  const payload = deflated ? deflateSync(Uint8Array.from(body), { level: 1, mem: 0 }) : body;
  const block = new Uint8Array(head.length + payload.length);
  block.set(head);
  block.set(payload, head.length);
  return block;
};

const readHead = (block) => {
  if (block[0] > BLOCK_VERSION) {
    throw new Error(t("logs:blocks.newer"));
  }
  const head = readerOf(block, 2);
  const [count, length] = [head.number(), head.number()];
  if (block[0] === 0 || count > MAX_BLOCK_ROWS || length > MAX_BODY_BYTES) throw damaged();
  return { count, length, stored: head.take() };
};

/** How large a block says that it is once inflated. The work of decoding it is in step with that. */
export const blockBodyBytes = (block) => readHead(block).length;

const inflateOwn = (bytes, length) => inflateSync(bytes, { out: new Uint8Array(length) });

const open = (block, { inflate = inflateOwn }) => {
  const { count, length, stored } = readHead(block);
  try {
    return { count, reader: readerOf(block[1] === DEFLATED ? inflate(stored, length) : stored, 0) };
  } catch {
    throw damaged();
  }
};

export const encodeFixes = (fixes) => {
  const body = [];
  for (const column of FIX_COLUMNS) {
    const values = fixes.map((fix) => fix[column.name]);
    writeColumn(body, values, column);
  }
  return seal(fixes.length, body);
};

export const decodeFixes = (block, options = {}) => {
  const { count, reader } = open(block, options);
  const [times, lat, lon, speedKph, heading, accuracyM] = FIX_COLUMNS.map((column) =>
    readColumn(reader, count, column),
  );
  return times.map((tMs, i) => ({
    tMs,
    lat: lat[i],
    lon: lon[i],
    speedKph: speedKph[i],
    heading: heading[i],
    accuracyM: accuracyM[i],
  }));
};

/** `rows` are `{tMs, channels}`, and each may carry any of the channels. */
export const encodeChannels = (rows) => {
  const columns = new Map();
  rows.forEach(({ channels }, i) => {
    for (const name in channels) {
      if (!columns.has(name)) columns.set(name, new Array(rows.length));
      columns.get(name)[i] = channels[name];
    }
    if (columns.size > MAX_COLUMNS)
      throw new Error(t("logs:blocks.tooManyChannels", { limit: MAX_COLUMNS }));
  });

  const body = [];
  const times = rows.map((row) => row.tMs);
  writeColumn(body, times, TIME_COLUMN);
  writeNumber(body, columns.size);
  for (const [name, values] of columns) {
    const decimals = values.every(Number.isInteger) ? 0 : CHANNEL_DECIMALS;
    const nameBytes = strToU8(name);
    writeNumber(body, nameBytes.length);
    body.push(...nameBytes, decimals);
    writeColumn(body, values, { decimals, order: 1 });
  }
  return seal(rows.length, body);
};

/** The block's times, and a Map of each channel's values at those times, null where it has none. */
export const decodeChannels = (block, options = {}) => {
  const { count, reader } = open(block, options);
  const tMs = readColumn(reader, count, TIME_COLUMN);
  const columnCount = reader.number();
  if (columnCount > MAX_COLUMNS) throw damaged();
  const columns = new Map();
  for (let i = 0; i < columnCount; i++) {
    const name = strFromU8(reader.take(reader.number()));
    columns.set(name, readColumn(reader, count, { decimals: reader.number(), order: 1 }));
  }
  return { tMs, columns };
};
