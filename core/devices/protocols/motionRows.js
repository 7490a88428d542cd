const ROW_MS = 50;
// A sensor's clock runs on while the phone sleeps, or drifts, so its offset is measured afresh.
const OFFSET_WINDOW_MS = 10_000;

const emptySum = () => ({ count: 0, tMs: 0, x: 0, y: 0, z: 0 });

const addTo = (sum, tMs, x, y, z) => {
  sum.count++;
  sum.tMs += tMs;
  sum.x += x;
  sum.y += y;
  sum.z += z;
};

/**
 * Averages the phone's motion readings into 20 rows a second, so that vibration is not mistaken
 * for slow movement. `emit({channels, ageMs})` tells how long ago a row was measured, going by the
 * sensor's own clock.
 */
export const createMotionRows = (clock, emit) => {
  let force = emptySum();
  let rotation = emptySum();
  let slot = null;
  let offsetMs = Infinity;
  let windowOffsetMs = Infinity;
  let windowEndMs = clock.now() + OFFSET_WINDOW_MS;

  /** The promptest recent reading is taken to have arrived at once. */
  const followSensorClock = (nowMs, sensorMs) => {
    windowOffsetMs = Math.min(windowOffsetMs, nowMs - sensorMs);
    offsetMs = Math.min(offsetMs, windowOffsetMs);
    if (nowMs < windowEndMs) return;
    offsetMs = windowOffsetMs;
    windowOffsetMs = Infinity;
    windowEndMs = nowMs + OFFSET_WINDOW_MS;
  };

  const emitRow = (nowMs) => {
    const { count, tMs, x, y, z } = force;
    const channels = { phoneXG: x / count, phoneYG: y / count, phoneZG: z / count };
    if (rotation.count > 0) {
      channels.phoneXDps = rotation.x / rotation.count;
      channels.phoneYDps = rotation.y / rotation.count;
      channels.phoneZDps = rotation.z / rotation.count;
    }
    force = emptySum();
    rotation = emptySum();
    emit({ channels, ageMs: Math.round(nowMs - offsetMs - tMs / count) });
  };

  return {
    /** In g, with gravity: the axis that points up reads +1 at rest. */
    addForce: (sensorMs, x, y, z) => {
      const nowMs = clock.now();
      const nextSlot = Math.floor(sensorMs / ROW_MS);
      followSensorClock(nowMs, sensorMs);
      if (slot !== null && nextSlot !== slot) emitRow(nowMs);
      slot = nextSlot;
      addTo(force, sensorMs, x, y, z);
    },
    /** In degrees a second, anticlockwise about each axis. */
    addRotation: (x, y, z) => addTo(rotation, 0, x, y, z),
  };
};
