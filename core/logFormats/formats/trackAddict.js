import { durationToMs } from "../dates.js";
import { csvFormat } from "../table/csvTable.js";

const POINT = /#\s*(Start|End|Split|Sector)[\w ]{0,12}:\s*(-?\d+\.\d+)[",;\s]+(-?\d+\.\d+)/i;
const LAP_TIME = /#\s*Lap (\d+):\s*([\d:.]+)/i;

// A circuit has only an End Point. A run from point to point has a Start Point too.
const gatesIn = (preamble) => {
  const points = preamble.map((line) => POINT.exec(line)).filter(Boolean);
  const isRun = points.some(([, label]) => /start/i.test(label));
  const kinds = { start: "start", end: isRun ? "finish" : "start" };
  return points.map(([, label, lat, lon]) => ({
    kind: kinds[label.toLowerCase()] ?? "split",
    place: { lat: Number(lat), lon: Number(lon) },
  }));
};

// Lap 0 is the way out to the line, so the durations add up to the time of each crossing.
const markLapTimes = (addMark) => {
  let [tMs, count] = [0, 0];
  return (comment) => {
    const [, number, duration] = LAP_TIME.exec(comment) ?? [];
    if (Number(number) !== count) return;
    tMs += durationToMs(duration);
    if (tMs > 0) addMark({ tMs, opens: true, closes: count > 0 });
    count += 1;
  };
};

// The first position is the one that the phone held before the log began.
const dropFirstPosition = (addRow) => {
  let isFirst = true;
  return {
    add: (row) => {
      addRow(isFirst && row.aid === 1 ? { ...row, lat: null, lon: null } : row);
      isFirst = false;
    },
  };
};

export const trackAddict = csvFormat({
  id: "trackaddict",
  name: "TrackAddict and RaceRender CSV",
  signature: /RaceRender Data/i,
  keys: ["gpsupdate"],
  // Outside circuit mode these are in the header, but not in the rows.
  unwritten: /^predicted/,
  roles: { aid: "gpsupdate" },
  channels: [
    { key: /^x$/, name: "longitudinalG" },
    { key: /^y$/, name: "lateralG" },
    { key: /^brake$/, inUnit: "calculated", skip: true },
    { key: /^altitude$/, inUnit: "ft", skip: true },
    { key: /^pressurealtitude$/, skip: true },
  ],
  commentReader: markLapTimes,
  mend: dropFirstPosition,
  describe: ({ preamble }) => ({ gates: gatesIn(preamble) }),
});
