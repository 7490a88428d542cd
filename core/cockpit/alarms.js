/**
 * The alarms, most urgent first. `limit` is the default, which the driver can move by `step` from
 * `least` to `most`. Readings must stay beyond it for `holdMs`, so that one bad one raises nothing.
 */
export const ALARMS = {
  oilBar: { side: "below", limit: 1, step: 0.5, least: 0.5, most: 6, holdMs: 300 },
  coolantC: { side: "above", limit: 115, step: 5, least: 50, most: 140, holdMs: 1000 },
  oilC: { side: "above", limit: 140, step: 5, least: 80, most: 170, holdMs: 1000 },
  batteryV: { side: "below", limit: 11.5, step: 0.5, least: 9, most: 15, holdMs: 3000 },
};

/** What the alarms need to read. */
export const ALARM_CHANNELS = [...Object.keys(ALARMS), "rpm"];

const CLEAR_AFTER_MS = 3000;
const WORKING = { rpm: 2000, speedKph: 40 };
/** A lower supply is a logger's own cell or its USB lead, not the car's battery. */
const LEAST_CAR_VOLTS = 6;

/** The limit in force for a channel, or null if its alarm is off. */
export const alarmLimit = (limits, channel) =>
  limits?.[channel] === undefined ? ALARMS[channel].limit : limits[channel];

const isBeyond = ({ channel, limit }, value, isEngineWorking) => {
  if (ALARMS[channel].side === "above") return value > limit;
  if (channel === "batteryV" && value < LEAST_CAR_VOLTS) return false;
  // Oil pressure and voltage are rightly low at idle, and with the engine off.
  return isEngineWorking && value < limit;
};

/** Holds `readings` (from `createReadings`) against `limits`, as a session's options give them. */
export const createAlarmWatch = (readings, limits) => {
  const watches = Object.keys(ALARMS)
    .map((channel) => ({ channel, limit: alarmLimit(limits, channel) }))
    .filter(({ limit }) => limit !== null)
    .map((watch) => ({ ...watch, raisedAtMs: null, turnedAtMs: null }));

  const judge = (watch, { value, tMs }, isEngineWorking) => {
    const isRaised = watch.raisedAtMs !== null;
    const isTurning = isBeyond(watch, value, isEngineWorking) !== isRaised;
    watch.turnedAtMs = isTurning ? (watch.turnedAtMs ?? tMs) : null;
    const waitMs = isRaised ? CLEAR_AFTER_MS : ALARMS[watch.channel].holdMs;
    if (!isTurning || tMs - watch.turnedAtMs < waitMs) return;
    [watch.raisedAtMs, watch.turnedAtMs] = [isRaised ? null : tMs, null];
  };

  /**
   * Each watched channel that is not known to be safe, as `{channel, value, raisedAtMs, isStale}`.
   * `raisedAtMs` is null for one that is only stale. Silence never clears an alarm.
   */
  return (tMs, speedKph) => {
    const rpm = readings.read("rpm", tMs);
    const isEngineWorking =
      rpm && !rpm.isStale ? rpm.value > WORKING.rpm : speedKph > WORKING.speedKph;
    const concerns = [];
    for (const watch of watches) {
      const reading = readings.read(watch.channel, tMs);
      if (!reading) continue;
      const { value, isStale } = reading;
      if (!isStale) judge(watch, reading, isEngineWorking);
      const { channel, raisedAtMs } = watch;
      if (isStale || raisedAtMs !== null) concerns.push({ channel, value, raisedAtMs, isStale });
    }
    return concerns;
  };
};
