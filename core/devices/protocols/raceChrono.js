import { makeFix } from "../../model/fix.js";
import { viewOf } from "./bytes.js";

const LOW_21_BITS = 0x1fffff;

const first24Bits = (bytes) => (bytes[0] << 16) | (bytes[1] << 8) | bytes[2];

/** A 15-bit value whose top bit chooses the coarse unit, ten times the fine one. */
const twoRange = (raw, fineUnit) =>
  raw === 0xffff ? NaN : (raw & 0x7fff) * fineUnit * (raw & 0x8000 ? 10 : 1);

/**
 * Joins RaceChrono DIY's GPS message, which has the time within the hour, to its time message.
 * They belong together only while their counters match; `onStaleHour` asks for a new one.
 */
export const createRaceChronoParser = ({ onSample, onStaleHour, onBadFrame }) => {
  let hour = null;
  let held = null;
  let lastMs = null;

  const readMain = (bytes) => {
    if (bytes.length < 20) return onBadFrame();
    const stamp = first24Bits(bytes);
    held = stamp >> 21 === hour?.counter ? null : bytes;
    if (held) return onStaleHour();
    const tMs = hour.startMs + (stamp & LOW_21_BITS) * 2;
    const quality = bytes[3] >> 6;
    // The reference device repeats a fix after every sentence that it reads.
    if (tMs === lastMs && quality > 0) return undefined;
    lastMs = tMs;
    const view = viewOf(bytes);
    const [lat, lon] = [view.getInt32(4) / 1e7, view.getInt32(8) / 1e7];
    const speedKph = twoRange(view.getUint16(14), 0.01);
    const fix = quality ? makeFix(tMs, lat, lon, speedKph, view.getUint16(16) / 100, null) : null;
    const altitudeM = twoRange(view.getUint16(12), 0.1) - 500;
    const satellites = bytes[3] & 0x3f;
    return onSample({
      tMs,
      fix,
      channels: fix && Number.isFinite(altitudeM) ? { altitudeM } : null,
      info: {
        fixType: !fix ? "none" : quality === 2 ? "dgps" : "3d",
        satellites: satellites === 0x3f ? null : satellites,
      },
    });
  };

  const readTime = (bytes) => {
    if (bytes.length < 3) return onBadFrame();
    const stamp = first24Bits(bytes);
    const count = stamp & LOW_21_BITS;
    // Every month counts as 31 days here.
    const year = 2000 + Math.floor(count / 8928);
    const [month, day] = [Math.floor((count % 8928) / 744), 1 + Math.floor((count % 744) / 24)];
    hour = { counter: stamp >> 21, startMs: Date.UTC(year, month, day, count % 24) };
    return held && held[0] >> 5 === hour.counter ? readMain(held) : undefined;
  };

  return { readMain, readTime };
};
