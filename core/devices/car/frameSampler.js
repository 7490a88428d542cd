const SAMPLE_MS = 40;
export const SLOW_FRAME_MS = 1000;

/** Keeps the latest CAN frame of each wanted id, and emits what they say 25 times a second. */
export const createFrameSampler = (link, car) => {
  const latest = new Map();
  const dueMs = new Map();

  const sample = () => {
    if (latest.size === 0) return;
    const { frames } = car.plan();
    const nowMs = link.clock.now();
    const channels = {};
    latest.forEach((bytes, id) => {
      const group = frames.get(id);
      if (!group || (!group.isFast && nowMs < dueMs.get(id))) return;
      dueMs.set(id, nowMs + SLOW_FRAME_MS);
      car.decode(group, bytes, channels);
    });
    latest.clear();
    link.emit({ channels, info: { problem: null } });
  };
  const stop = link.clock.every(SAMPLE_MS, sample);
  const withdraw = link.onClose(stop);

  return { add: (id, bytes) => latest.set(id, bytes), stop: () => withdraw() && stop() };
};
