import { makeFix } from "../../model/fix.js";
import { createUnwrapper } from "../../utils/unwrapper.js";

export const WEEK_MS = 604_800_000;
export const NAV_PVT = 0x0107;
export const RACEBOX_DATA = 0xff01;
export const KPH_PER_MM_S = 0.0036;

/** Fletcher's checksum of `bytes[from..to)`, as the little-endian number that ends a frame. */
export const ubxChecksum = (bytes, from, to) => {
  let a = 0;
  let b = 0;
  for (let at = from; at < to; at++) {
    a += bytes[at];
    b += a;
  }
  return (a & 0xff) | ((b & 0xff) << 8);
};

const raceBoxExtras = (view, sample, isMicro) => {
  const power = view.getUint8(67);
  sample.channels = {
    ...sample.channels,
    longitudinalG: view.getInt16(68, true) / 1000,
    lateralG: view.getInt16(70, true) / 1000,
    verticalG: view.getInt16(72, true) / 1000,
    rollRateDps: view.getInt16(74, true) / 100,
    pitchRateDps: view.getInt16(76, true) / 100,
    yawRateDps: view.getInt16(78, true) / 100,
  };
  if (isMicro) sample.info.supplyV = power / 10;
  else {
    sample.info.batteryPct = power & 0x7f;
    sample.info.charging = power > 0x7f;
  }
};

// The two messages agree up to offset 48. These are the offsets of what follows.
export const UBX_LAYOUTS = {
  [NAV_PVT]: { minBytes: 84, speed: 60, heading: 64, invalid: 78, fixTypes: [2, 3, 4] },
  [RACEBOX_DATA]: {
    minBytes: 80,
    speed: 48,
    heading: 52,
    invalid: 66,
    fixTypes: [3],
    addExtras: raceBoxExtras,
  },
};

const utcMs = (view) => {
  if ((view.getUint8(11) & 3) !== 3) return null;
  const wholeMs = Date.UTC(
    view.getUint16(4, true),
    view.getUint8(6) - 1,
    view.getUint8(7),
    view.getUint8(8),
    view.getUint8(9),
    view.getUint8(10),
  );
  return wholeMs + Math.round(view.getInt32(16, true) / 1e6);
};

/** Returns `(message, payloadView)` → a sample, or null for a message that holds no position. */
export const createUbxReader = ({ isMicro }) => {
  const unwrap = createUnwrapper(WEEK_MS);
  return (message, view) => {
    const layout = UBX_LAYOUTS[message];
    if (!layout || view.byteLength < layout.minBytes) return null;
    const tMs = unwrap(view.getUint32(0, true));
    const type = view.getUint8(20);
    const flags = view.getUint8(21);
    const isUsable =
      layout.fixTypes.includes(type) && flags & 1 && !(view.getUint8(layout.invalid) & 1);
    const fix = isUsable
      ? makeFix(
          tMs,
          view.getInt32(28, true) / 1e7,
          view.getInt32(24, true) / 1e7,
          view.getInt32(layout.speed, true) * KPH_PER_MM_S,
          view.getInt32(layout.heading, true) / 1e5,
          view.getUint32(40, true) / 1000,
        )
      : null;
    const fixType = !fix ? "none" : type === 2 ? "2d" : flags & 2 ? "dgps" : "3d";
    const sample = {
      tMs,
      utcMs: utcMs(view),
      fix,
      channels: fix && { altitudeM: view.getInt32(36, true) / 1000 },
      info: { fixType, satellites: view.getUint8(23) },
    };
    layout.addExtras?.(view, sample, isMicro);
    return sample;
  };
};
