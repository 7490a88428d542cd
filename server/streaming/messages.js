import { z } from "zod";

const REMEMBERED_LAPS = 64;
const MS_PER_MINUTE = 60_000;

const sessionId = z.string().max(64);
const optional = z.number().nullish();
const lapFields = { number: z.int().min(1), startMs: z.number(), timeMs: z.number().positive() };

export const liveMessageSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("start"),
    sessionId,
    startedAt: z.number(),
    lastLap: z.object(lapFields).nullish(),
  }),
  z.object({
    type: z.literal("sample"),
    sessionId,
    tMs: z.number(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    speedKph: optional,
    distM: optional,
    lap: optional,
    lapMs: optional,
    predMs: optional,
  }),
  z.object({ type: z.literal("lap"), sessionId, ...lapFields }),
]);

const inMinutes = (ms) => (ms ?? NaN) / MS_PER_MINUTE;

/** Turns one stream's messages into the platform's channel values. "start" gives null. */
export const createTranslator = () => {
  let session = null;

  const remember = ({ number, timeMs }) => {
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
    const tMs = message.type === "lap" ? message.startMs + message.timeMs : message.tMs;
    if (message.type === "start" || session?.id !== message.sessionId) {
      const startedAt = message.startedAt ?? Date.now() - tMs;
      session = { id: message.sessionId, startedAt, lapTimes: new Map() };
    }
    if (message.type === "start") {
      if (message.lastLap) remember(message.lastLap);
      return null;
    }

    const clock = { Interval: Math.max(0, tMs), Utc: session.startedAt + tMs };
    if (message.type === "lap") {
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
