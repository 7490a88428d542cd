import { makeFix } from "../../model/fix.js";
import { createTextFramer, parseJsonObject } from "./bytes.js";
import { channelFor } from "./channelNames.js";

const MAX_LINE_BYTES = 32 * 1024;
const FIX_TYPES = ["none", "2d", "3d", "dgps"];
const GPS_NAMES = ["Interval", "Latitude", "Longitude", "Speed", "GPSSats", "GPSQual"];
// The logger's own clocks and lap timing, which would only contradict the app's.
const IGNORED =
  /^(Utc|ElapsedTime|GPSDOP|LapCount|LapTime|Sector(Time)?|PredTime|CurrentLap|Distance|SessionTime|Gsum.*)$/;

/** Calls `onMessage` with each JSON line. The logger's plain console text is skipped. */
export const createJsonLineFramer = (onMessage, onBadFrame, end = 0x0a) =>
  createTextFramer({
    end,
    maxBytes: MAX_LINE_BYTES,
    onOverflow: onBadFrame,
    onText: (line) => {
      const message = parseJsonObject(line);
      if (message) onMessage(message);
      else if (line.includes("{")) onBadFrame();
    },
  });

const columnFor = (entry) => {
  const label = String(entry?.nm);
  const { name, convert } = channelFor(label, String(entry?.ut ?? ""));
  if (GPS_NAMES.includes(label)) return { gpsName: label, convert };
  return { name: IGNORED.test(label) ? null : name, convert };
};

/** Samples from a RaceCapture's stream. `onStaleList` asks for the channel list to be sent again. */
export const createRaceCaptureParser = ({ onSample, onStaleList, onBadFrame }) => {
  let columns = null;
  let lastTick = 0;
  const info = {};

  const readRecord = (numbers) => {
    const valueCount = numbers.length - Math.ceil(columns.length / 32);
    const present = columns.filter(
      (_, index) => (numbers[valueCount + (index >> 5)] >>> (index & 31)) & 1,
    );
    if (present.length !== valueCount) return null;
    const gps = {};
    const channels = {};
    present.forEach(({ gpsName, name, convert }, index) => {
      if (!Number.isFinite(numbers[index])) return;
      if (gpsName) gps[gpsName] = convert(numbers[index]);
      else if (name) channels[name] = convert(numbers[index]);
    });
    if (gps.GPSQual !== undefined) info.fixType = FIX_TYPES[gps.GPSQual] ?? "3d";
    if (gps.GPSSats !== undefined) info.satellites = gps.GPSSats;
    const fix =
      info.fixType === "none"
        ? null
        : makeFix(gps.Interval, gps.Latitude, gps.Longitude, gps.Speed, null, null);
    return { tMs: gps.Interval, fix, channels, info: { ...info } };
  };

  return createJsonLineFramer(({ meta, s: record }) => {
    const list = meta ?? record?.meta;
    if (Array.isArray(list)) [columns, lastTick] = [list.map(columnFor), 0];
    if (!Array.isArray(record?.d)) return;
    // The tick starts again when the owner changes the logger's channels.
    if (record.t < lastTick) columns = null;
    lastTick = record.t;
    const sample = columns && readRecord(record.d);
    if (sample) onSample(sample);
    else onStaleList();
  }, onBadFrame);
};
