const LOOP_PAUSE_MS = 200;
const GEAR_TOPS_KPH = [55, 90, 130, 175, 225, 330];
const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** What a car's sensors would roughly read while it drives from `before` to `fix`. */
const carChannels = (before, fix) => {
  const seconds = (fix.tMs - before.tMs) / 1000 || 1;
  const speedKph = fix.speedKph ?? 0;
  const longitudinalG = clamp((speedKph - (before.speedKph ?? 0)) / 35.3 / seconds, -2, 2);
  const turnDeg = (((fix.heading ?? 0) - (before.heading ?? 0) + 540) % 360) - 180;
  // A heading grows to the right, and the channels are positive to the left.
  const yawRateDps = clamp(-turnDeg / seconds, -120, 120);
  const gear = GEAR_TOPS_KPH.findIndex((top) => speedKph < top) + 1 || GEAR_TOPS_KPH.length;
  const throttlePct = clamp(30 + longitudinalG * 250, 0, 100);
  return {
    longitudinalG,
    lateralG: clamp((yawRateDps * speedKph) / 2023, -3, 3),
    yawRateDps,
    steeringDeg: clamp((140 * yawRateDps) / Math.max(20, speedKph), -450, 450),
    gear,
    rpm: Math.max(900, (7200 * speedKph) / GEAR_TOPS_KPH[gear - 1]),
    wheelSpeedKph: speedKph,
    throttlePct,
    pedalPct: throttlePct,
    brakeBar: Math.max(0, -longitudinalG * 60),
    manifoldKpa: 30 + throttlePct * 1.5,
    barometricKpa: 100,
    coolantC: 94,
    oilC: 112,
    batteryV: 13.8,
  };
};

/**
 * Plays a recording's fixes in real time from now, round and round. Simulators that share one
 * are in the same car. Their engine and motion channels are made up from the fixes.
 */
export const createPlayback = (fixes, clock) => {
  const startMs = clock.now();
  const firstMs = fixes[0].tMs;
  const loopMs = fixes[fixes.length - 1].tMs - firstMs + LOOP_PAUSE_MS;
  const fixAt = (index) => {
    const fix = fixes[index % fixes.length];
    const loopStartMs = startMs + Math.floor(index / fixes.length) * loopMs;
    return { ...fix, tMs: Math.round(loopStartMs + fix.tMs - firstMs) };
  };
  const channelsAt = (index) => carChannels(fixAt(Math.max(0, index - 5)), fixAt(index));

  let cursor = 0;
  const latestIndex = () => {
    while (fixAt(cursor + 1).tMs <= clock.now()) cursor++;
    return cursor;
  };

  return {
    channels: () => channelsAt(latestIndex()),
    /** Calls `onFix(fix, channels)` for each fix as it falls due, while `peer` is connected. */
    follow: (peer, onFix) => {
      let next = latestIndex() + 1;
      const play = () => {
        for (const last = latestIndex(); next <= last; next++) onFix(fixAt(next), channelsAt(next));
        peer.after(fixAt(next).tMs - clock.now(), play);
      };
      play();
    },
  };
};

/** A playback that loads its fixes, and starts, when a simulator is first connected. */
export const createLazyPlayback = (loadFixes, clock) => {
  let playback = null;
  const started = () => (playback ??= createPlayback(loadFixes(), clock));
  return {
    channels: () => started().channels(),
    follow: (peer, onFix) => started().follow(peer, onFix),
  };
};
