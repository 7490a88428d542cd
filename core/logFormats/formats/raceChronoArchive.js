// An .rcz is a zip of bare little-endian arrays, one for each channel of each device, named
// channel_<type>_<device>_<group>_<channel>_<format>. Channel 1 of a group holds its times.
import { strFromU8 } from "fflate";
import { z } from "zod";
import { t } from "../../text/i18n.js";
import { STANDARD_GRAVITY } from "../../utils/geo.js";
import { blankRow, compassDegrees, placeRow } from "../rows/row.js";
import { damagedZipError, openZipEntry, readZipDirectory, viewOf } from "../zip.js";

const ARRAY_NAME = /^(.*\/)?channel2?_(\d+)_(\d+)_(\d+)_(\d+)_([013])$/;
const [TIME, DISTANCE, POSITION, SPEED, HEADING] = ["1", "2", "3", "4", "6"];
const [GPS_TYPE, INT32, FLOAT64] = ["1", "0", "3"];
const NO_VALUE = 2 ** 31 - 1;
const UNITS_PER_DEGREE = 6_000_000;
const MAX_JSON_BYTES = 1_000_000;
const MAX_ARRAYS = 500;
const PAGE_ROWS = 256;

// By channel number: our name, and the factor from its SI unit. The sensors' axes are their own.
const CHANNELS = {
  4: ["wheelSpeedKph", 3.6],
  5: ["altitudeM"],
  9: ["phoneXG", 1 / STANDARD_GRAVITY],
  10: ["phoneYG", 1 / STANDARD_GRAVITY],
  11: ["phoneZG", 1 / STANDARD_GRAVITY],
  12: ["phoneXDps"],
  13: ["phoneYDps"],
  14: ["phoneZDps"],
  10024: ["rpm"],
  10025: ["throttlePct"],
  10026: ["coolantC"],
  10029: ["intakeC"],
  10066: ["oilC"],
};

const sessionSchema = z.object({
  trackName: z.string().nullish(),
  primaryGpsDeviceIndex: z.number().nullish(),
  laps: z
    .array(
      z.object({
        startTimestamp: z.number(),
        finishTimestamp: z.number().nullish(),
        isInvalid: z.boolean().nullish(),
      }),
    )
    .catch([]),
});

// The samples can be read without it.
function* readSessionFile(entry) {
  const bytes = entry && (yield* (yield* openZipEntry(entry))(MAX_JSON_BYTES));
  try {
    return sessionSchema.parse(bytes ? JSON.parse(strFromU8(bytes)) : {});
  } catch {
    return { laps: [], notes: [t("logs:notes.linesDamaged")] };
  }
}

/** The arrays by folder, then by the group that shares its times. A resumed session has several. */
const groupArrays = (entries) => {
  const folders = new Map();
  for (const [name, entry] of entries) {
    const [, folder = "", type, device, group, channel, format] = ARRAY_NAME.exec(name) ?? [];
    if (!type || channel === DISTANCE) continue;
    if (!folders.has(folder)) folders.set(folder, {});
    const groups = folders.get(folder);
    (groups[`${device}_${group}`] ??= { type, device, arrays: [] }).arrays.push({
      channel,
      format,
      entry,
    });
  }
  return [...folders]
    .sort(([a], [b]) => a.length - b.length || (a < b ? -1 : 1))
    .map(([folder, groups]) => ({ folder, groups: Object.values(groups) }));
};

const valueAt = (array, index) => {
  if (!array || (index + 1) * array.width > array.page.byteLength) return null;
  if (array.format === FLOAT64) {
    const value = array.page.getFloat64(8 * index, true);
    return Number.isFinite(value) ? value : null;
  }
  const value = array.page.getInt32(array.width * index, true);
  return Math.abs(value) >= NO_VALUE ? null : value / 1000;
};

/** A cursor over the rows of one group, or null if nothing in it is wanted. */
function* openGroup({ type, arrays }, isReceiver, { wants, damage }) {
  const [own, channels] = [{}, []];
  for (const { channel, format, entry } of arrays) {
    const [name, scale = 1] =
      CHANNELS[channel] ?? (format === FLOAT64 ? [`channel_${channel}`] : []);
    const isOwn = channel === TIME || (isReceiver && [POSITION, SPEED, HEADING].includes(channel));
    if (!isOwn && !(name && wants(name) && (isReceiver || type !== GPS_TYPE))) continue;
    const array = {
      name,
      scale,
      format,
      width: format === INT32 && channel !== POSITION ? 4 : 8,
      take: yield* openZipEntry(entry),
    };
    if (isOwn) own[channel] = array;
    else channels.push(array);
  }
  const { [TIME]: times, [POSITION]: places } = own;
  if (!times || !(places || channels.length > 0)) return null;

  const rowAt = (i) => {
    const row = blankRow(
      times.page.getUint32(8 * i, true) + 2 ** 32 * times.page.getInt32(8 * i + 4, true),
    );
    for (const array of channels) {
      const value = valueAt(array, i);
      if (value !== null) (row.channels ??= {})[array.name] = value * array.scale;
    }
    if (places?.page.byteLength < 8 * (i + 1)) damage.dropRow("noPosition");
    if (valueAt(places, i) === null) return row;
    row.speed = valueAt(own[SPEED], i);
    row.heading = compassDegrees(valueAt(own[HEADING], i));
    const degreesAt = (at) => places.page.getInt32(at, true) / UNITS_PER_DEGREE;
    placeRow(row, degreesAt(8 * i), degreesAt(8 * i + 4), damage);
    return row;
  };

  const cursor = {
    /** The rows of this page that are still to come, last first. */
    rows: [],
    *turnPage() {
      for (const array of [...Object.values(own), ...channels]) {
        array.page = viewOf(yield* array.take(PAGE_ROWS * array.width));
      }
      cursor.rows = Array.from({ length: times.page.byteLength >> 3 }, (_, i) =>
        rowAt(i),
      ).reverse();
    },
  };
  yield* cursor.turnPage();
  return cursor;
}

function* mergeByTime(opened, addRow) {
  let cursors = opened.filter((cursor) => cursor?.rows.length > 0);
  const nextMs = ({ rows }) => rows[rows.length - 1].tMs;
  while (cursors.length > 0) {
    const cursor = cursors.reduce((a, b) => (nextMs(b) < nextMs(a) ? b : a));
    addRow(cursor.rows.pop());
    if (cursor.rows.length > 0) continue;
    yield* cursor.turnPage();
    cursors = cursors.filter(({ rows }) => rows.length > 0);
  }
}

const marksOf = (laps) => {
  const [starts, finishes] = ["startTimestamp", "finishTimestamp"].map(
    (field) => new Set(laps.map((lap) => lap[field])),
  );
  return [...new Set([...starts, ...finishes])]
    .filter(Boolean)
    .sort((a, b) => a - b)
    .map((tMs) => ({ tMs, opens: starts.has(tMs), closes: finishes.has(tMs) }));
};

export const raceChronoArchive = {
  id: "rcz",
  name: "RaceChrono .rcz",
  matches: ({ text }) => text.startsWith("PK\x03\x04"),
  *open(file) {
    const entries = yield* readZipDirectory(file);
    if (!entries.has("session.json")) {
      throw new Error(
        t(entries.has("vehicleProfile.json") ? "logs:errors.carProfile" : "logs:errors.zip"),
      );
    }
    const { trackName, laps, notes } = yield* readSessionFile(entries.get("session.json"));

    function* readRows(pass) {
      for (const { folder, groups } of groupArrays(entries)) {
        if (groups.flatMap(({ arrays }) => arrays).length > MAX_ARRAYS) throw damagedZipError();
        const { primaryGpsDeviceIndex } = yield* readSessionFile(
          entries.get(`${folder}sessionfragment.json`),
        );
        const receivers = groups.filter(({ arrays }) =>
          arrays.some(({ channel }) => channel === POSITION),
        );
        const receiver =
          receivers.find(({ device }) => +device === primaryGpsDeviceIndex) ?? receivers[0];
        const cursors = [];
        for (const group of groups) cursors.push(yield* openGroup(group, group === receiver, pass));
        yield* mergeByTime(cursors, pass.addRow);
      }
    }

    const rulings = laps
      .filter(({ isInvalid, finishTimestamp }) => isInvalid && finishTimestamp)
      .map((lap) => ({
        startMs: lap.startTimestamp,
        timeMs: lap.finishTimestamp - lap.startTimestamp,
        valid: false,
      }));
    return { readRows, speedUnit: "m/s", venue: trackName, marks: marksOf(laps), rulings, notes };
  },
};
