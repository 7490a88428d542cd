import { hexByte, toBytes, viewOf } from "../protocols/bytes.js";
import { RACECHRONO, SERIAL_PIPES } from "../protocols/gatt.js";
import { KPH_PER_KNOT } from "../protocols/nmea.js";
import {
  KPH_PER_MM_S,
  NAV_PVT,
  RACEBOX_DATA,
  UBX_LAYOUTS,
  ubxChecksum,
  WEEK_MS,
} from "../protocols/ubx.js";
import { serialSimulator } from "./serialSimulator.js";
import { BROADCASTS } from "./simulatedCar.js";

// The start of GPS time, less the leap seconds by which it runs ahead of UTC.
const GPS_EPOCH_MS = Date.UTC(1980, 0, 6) - 18_000;
const HOUR_MS = 3_600_000;
const SATELLITES = 14;
const ALTITUDE_M = 120;
const FIXES_BEFORE_LOCK = 5;
const RECORDER_STATE = 0xff26;

const ubxFrame = (message, length, fill) => {
  const frame = new Uint8Array(length + 8);
  frame.set([0xb5, 0x62, message >> 8, message & 0xff, length]);
  fill?.(viewOf(frame.subarray(6)));
  viewOf(frame).setUint16(length + 6, ubxChecksum(frame, 2, length + 6), true);
  return frame;
};

export const encodeUbxFix = (message, fix, { hasLock = true, channels = {}, power = 80 } = {}) =>
  ubxFrame(message, message === NAV_PVT ? 92 : 80, (view) => {
    const put = (at, value) => view.setInt32(at, Math.round(value), true);
    // Receivers round to the nearest second, which makes the nanoseconds negative half the time.
    const date = new Date(Math.round(fix.tMs / 1000) * 1000);
    const parts = date.toISOString().split(/\D/, 6).map(Number);
    put(0, (fix.tMs - GPS_EPOCH_MS) % WEEK_MS);
    view.setUint16(4, parts[0], true);
    [...parts.slice(1), 0x37].forEach((part, index) => view.setUint8(6 + index, part));
    put(16, (fix.tMs - date.getTime()) * 1e6);
    if (hasLock) put(20, 3 | (1 << 8) | (SATELLITES << 24));
    put(24, fix.lon * 1e7);
    put(28, fix.lat * 1e7);
    put(36, ALTITUDE_M * 1000);
    put(40, (fix.accuracyM ?? 0.6) * 1000);
    put(UBX_LAYOUTS[message].speed, (fix.speedKph ?? -1) / KPH_PER_MM_S);
    put(UBX_LAYOUTS[message].heading, (fix.heading ?? -1) * 1e5);
    if (message !== RACEBOX_DATA) return;
    view.setUint8(67, power);
    const { longitudinalG = 0, lateralG = 0, yawRateDps = 0 } = channels;
    [longitudinalG * 1000, lateralG * 1000, 1000, 0, 0, yawRateDps * 100].forEach((value, index) =>
      view.setInt16(68 + 2 * index, value, true),
    );
  });

const sentence = (...fields) => {
  const text = fields.join(",");
  return `$${text}*${hexByte(toBytes(text).reduce((sum, byte) => sum ^ byte))}\r\n`;
};

const nmeaAngle = (degrees, digits, [positive, negative]) => {
  const minutes = Math.round(Math.abs(degrees) * 6e7) / 1e6;
  const value = Math.floor(minutes / 60) * 100 + (minutes % 60);
  return [value.toFixed(6).padStart(digits + 9, "0"), degrees < 0 ? negative : positive];
};

export const encodeNmeaFix = (fix, { hasLock = true } = {}) => {
  const [year, month, day, ...clock] = new Date(fix.tMs).toISOString().split(/[-T:Z]/);
  const time = clock.join("");
  const place = [...nmeaAngle(fix.lat, 2, "NS"), ...nmeaAngle(fix.lon, 3, "EW")];
  const knots = fix.speedKph === null ? "" : (fix.speedKph / KPH_PER_KNOT).toFixed(3);
  const motion = [knots, fix.heading?.toFixed(2), day + month + year.slice(2)];
  return toBytes(
    sentence("GNRMC", time, hasLock ? "A" : "V", ...place, ...motion, ",", hasLock ? "A" : "N") +
      sentence("GNGGA", time, ...place, Number(hasLock), SATELLITES, 0.8, ALTITUDE_M, "M,,M,,"),
  );
};

const receiver = (playback, encode, model) => {
  let count = 0;
  const serve = (peer) =>
    playback.follow(peer, (fix, channels) => {
      peer.send(encode(fix, { channels, hasLock: ++count > FIXES_BEFORE_LOCK }));
      if (model && count % 250 === 0) peer.send(ubxFrame(RECORDER_STATE, 12));
    });
  return serialSimulator(SERIAL_PIPES.nordic, serve, model);
};

export const createNmeaSimulator = ({ playback }) => receiver(playback, encodeNmeaFix);

export const createUbxSimulator = ({ playback }) =>
  receiver(playback, (fix, state) => encodeUbxFix(NAV_PVT, fix, state));

export const createRaceBoxSimulator = ({ playback, isMicro = false }) =>
  receiver(
    playback,
    (fix, state) => encodeUbxFix(RACEBOX_DATA, fix, { ...state, power: isMicro ? 138 : 80 }),
    isMicro ? "RaceBox Micro" : "RaceBox Mini",
  );

const stamped = (tMs, value, length) => {
  const stamp = ((Math.floor(tMs / HOUR_MS) % 8) << 21) | value;
  const bytes = new Uint8Array(length).fill(0xff);
  bytes.set([stamp >> 16, stamp >> 8, stamp]);
  return bytes;
};

const encodeRaceChronoFix = ({ tMs, lat, lon, speedKph, heading }) => {
  const bytes = stamped(tMs, (tMs % HOUR_MS) >> 1, 20);
  const view = viewOf(bytes);
  view.setUint8(3, (1 << 6) | SATELLITES);
  view.setInt32(4, Math.round(lat * 1e7));
  view.setInt32(8, Math.round(lon * 1e7));
  view.setUint16(12, (ALTITUDE_M + 500) * 10);
  if (speedKph !== null)
    view.setUint16(14, speedKph < 327 ? speedKph * 100 : 0x8000 | (speedKph * 10));
  if (heading !== null) view.setUint16(16, heading * 100);
  return bytes;
};

/** Gives the handler of the CAN filter: 0 denies every id, and 2 allows one at an interval. */
const forwardCan = (peer, playback) => {
  let allowed = [];
  return (_uuid, command) => {
    if (command[0] === 0) return void (allowed = []);
    const view = viewOf(command);
    const source = BROADCASTS.find(({ id }) => id === view.getUint32(3));
    const forward = () => {
      if (!source || !allowed.includes(forward)) return;
      const { id, everyMs, payload } = source;
      peer.notify(
        RACECHRONO.can,
        Uint8Array.of(id, id >> 8, 0, 0, ...payload(playback.channels())),
      );
      peer.after(Math.max(everyMs, view.getUint16(1)), forward);
    };
    allowed.push(forward);
    forward();
  };
};

/** Like the reference device it sends each fix twice; like many others it never notifies the hour. */
export const createRaceChronoSimulator = ({ playback, clock, hasGps = true }) => ({
  characteristics: [
    RACECHRONO.can,
    RACECHRONO.canFilter,
    ...(hasGps ? [RACECHRONO.main, RACECHRONO.time] : []),
  ].map((uuid) => ({
    service: RACECHRONO.service,
    uuid,
    canNotify: uuid !== RACECHRONO.canFilter,
    canWrite: uuid === RACECHRONO.canFilter,
  })),
  onBle: (peer) => {
    playback.follow(peer, (fix) => {
      peer.notify(RACECHRONO.main, encodeRaceChronoFix(fix));
      peer.notify(RACECHRONO.main, encodeRaceChronoFix(fix));
    });
    const onRead = () => {
      const [year, month, day, hour] = new Date(clock.now()).toISOString().split(/\D/).map(Number);
      const count = (year - 2000) * 8928 + (month - 1) * 744 + (day - 1) * 24 + hour;
      return stamped(clock.now(), count, 3);
    };
    return { onRead, onWrite: forwardCan(peer, playback) };
  },
});
