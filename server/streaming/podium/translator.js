const REMEMBERED_LAPS = 64;
const MS_PER_MINUTE = 60_000;

const inMinutes = (ms) => (ms ?? NaN) / MS_PER_MINUTE;

/** Turns one car's messages into the platform's channel values, or null where it needs none. */
export const createTranslator = () => {
  let session = null;

  const remember = ({ number, timeMs }) => {
    session.lapCount = Math.max(session.lapCount, number);
    session.lapTimes.set(number, timeMs);
    if (session.lapTimes.size > REMEMBERED_LAPS) {
      session.lapTimes.delete(session.lapTimes.keys().next().value);
    }
  };

  // The count and the time go together, or the platform would give a lap another's time.
  const lapChannels = (current) => {
    const lastMs = current <= 1 ? 0 : session.lapTimes.get(current - 1);
    if (lastMs === undefined) return { CurrentLap: current };
    return { CurrentLap: current, LapCount: Math.max(0, current - 1), LapTime: inMinutes(lastMs) };
  };

  return (message) => {
    if (message.type === "lapsWithdrawn" && session) session.lapCount = message.keep;
    if (!["start", "sample", "lap"].includes(message.type)) return null;
    const tMs = message.type === "lap" ? message.startMs + message.timeMs : message.tMs;
    if (session?.id !== message.sessionId) {
      const startedAt = Date.now() - tMs;
      session = { id: message.sessionId, startedAt, lapCount: 0, lapTimes: new Map() };
    }
    if (message.type === "start") {
      session.startedAt = message.startedAt;
      if (message.lastLap) remember(message.lastLap);
      return null;
    }

    const clock = { Interval: Math.max(0, tMs), Utc: session.startedAt + tMs };
    if (message.type === "lap") {
      // A lap comes again when its verdict is revised, and the platform would count it again.
      if (message.number <= session.lapCount) return null;
      remember(message);
      return { ...clock, ...lapChannels(message.number + 1), Distance: 0, ElapsedTime: 0 };
    }
    return {
      ...clock,
      ...lapChannels(message.lap ?? NaN),
      Latitude: message.lat,
      Longitude: message.lon,
      Speed: message.speedKph,
      Distance: (message.distM ?? NaN) / 1000,
      ElapsedTime: inMinutes(message.lapMs),
      PredTime: inMinutes(message.predMs),
    };
  };
};
