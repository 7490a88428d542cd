const PERCENT = 100 / 255;
const pid = (channel, periodMs, bytes, scale, offset = 0) => ({
  channel,
  periodMs,
  bytes,
  scale,
  offset,
});

/** Service 01: value = raw × scale + offset. A period of 0 means every cycle. */
export const PIDS = new Map([
  [0x0c, pid("rpm", 0, 2, 1 / 4)],
  [0x5a, pid("pedalPct", 0, 1, PERCENT)],
  [0x49, pid("pedalPct", 0, 1, PERCENT)],
  [0x11, pid("throttlePct", 0, 1, PERCENT)],
  [0x0d, pid("wheelSpeedKph", 250, 1, 1)],
  [0x0b, pid("manifoldKpa", 500, 1, 1)],
  [0x04, pid("engineLoadPct", 1000, 1, PERCENT)],
  [0x0e, pid("ignitionDeg", 1000, 1, 1 / 2, -64)],
  [0x10, pid("airFlowGps", 1000, 2, 1 / 100)],
  [0x44, pid("lambda", 1000, 2, 1 / 32768)],
  [0x5e, pid("fuelRateLph", 2000, 2, 1 / 20)],
  [0x05, pid("coolantC", 3000, 1, 1, -40)],
  [0x5c, pid("oilC", 3000, 1, 1, -40)],
  [0x0f, pid("intakeC", 3000, 1, 1, -40)],
  [0x42, pid("batteryV", 5000, 2, 1 / 1000)],
  [0x2f, pid("fuelPct", 10_000, 1, PERCENT)],
  [0x33, pid("barometricKpa", 30_000, 1, 1)],
  [0x46, pid("ambientC", 30_000, 1, 1, -40)],
]);

export const PIDS_PER_MAP = 0x20;

/** Channels from the PID and data pairs that follow `41`, in whatever order they come. */
export const decodePids = (pairs) => {
  const channels = {};
  for (let at = 0; PIDS.has(pairs[at]);) {
    const { channel, bytes, scale, offset } = PIDS.get(pairs[at]);
    if (at + bytes >= pairs.length) break;
    const raw = bytes === 1 ? pairs[at + 1] : pairs[at + 1] * 256 + pairs[at + 2];
    channels[channel] = Math.round((raw * scale + offset) * 1000) / 1000;
    at += 1 + bytes;
  }
  return channels;
};

/** The PIDs that a support map lists. `pairs` is the map's own PID, then its four bytes. */
export const decodeSupportMap = ([base, ...bits]) =>
  Array.from({ length: PIDS_PER_MAP }, (_, index) => base + index + 1).filter(
    (_, index) => bits[index >> 3] & (0x80 >> (index & 7)),
  );
