import { LIVE_LIMITS } from "../api/liveStream.js";
import { createReadings } from "../cockpit/readings.js";
import { frameAgainstTarget } from "../cockpit/target.js";
import { packOutline, simplifyOutline } from "../tracks/outline.js";
import { digestLaps, LAPS_PER_DIGEST } from "./lapDigests.js";

// A little under a tenth of a second, so that a 10 Hz receiver's jitter drops nothing.
const SAMPLE_INTERVAL_MS = 95;
/** Watchers run the clocks on by themselves, so a status with no readings can be rare. */
const STATUS_EVERY_MS = { unmetered: 1000, metered: 5000, clocksOnly: 20_000 };
const OUTLINE_TOLERANCE_M = 3;

const rounded = (value, scale = 1) =>
  Number.isFinite(value) ? Math.round(value * scale) / scale : undefined;
const shortened = (name) => name?.slice(0, LIVE_LIMITS.name);

const sketchOf = (outline, toleranceM = OUTLINE_TOLERANCE_M) => {
  const sketch = simplifyOutline(outline, toleranceM);
  return sketch.length > LIVE_LIMITS.outlinePoints ? sketchOf(sketch, 2 * toleranceM) : sketch;
};

/**
 * Words a running session as the stream's messages, and gives each to `tell`. It reads the laps and
 * the track from `run` and tells what has changed, whatever the cause.
 */
export const createCarReport = ({ session, run, channels, tell }) => {
  const sessionId = session.id;
  const readings = createReadings(channels);
  let [sampledMs, vehicleName] = [-Infinity, undefined];
  /** Of the pit stop in hand, or else the last one. */
  let stopMs;
  let lastStatus = { tMs: -Infinity, news: null };

  const lapMessage = (lap) => ({
    type: "lap",
    sessionId,
    number: lap.number,
    startMs: lap.startMs,
    timeMs: lap.timeMs,
    valid: lap.valid,
    invalidReason: shortened(lap.invalidReason),
    reversed: lap.reversed || undefined,
    tag: lap.tag ?? undefined,
    driver: shortened(lap.driver),
  });
  // What a resumed session already has is told only if the server turns out to lack it.
  const known = run.laps().map((lap) => ({ lap, message: lapMessage(lap) }));
  let details = null;

  const reportLaps = () => {
    const laps = run.laps();
    if (laps.length < known.length) {
      known.length = laps.length;
      tell({ type: "lapsWithdrawn", keep: laps.length });
    }
    laps.forEach((lap, index) => {
      if (known[index]?.lap === lap) return;
      known[index] = { lap, message: lapMessage(lap) };
      tell(known[index].message);
    });
  };

  const reportDetails = () => {
    const { name, outline, finishLine, credits } = run.track() ?? {};
    const sources = [vehicleName, name, outline];
    if (details?.sources.every((source, index) => source === sources[index])) return;
    const message = {
      type: "details",
      vehicleName: shortened(vehicleName),
      trackName: name,
      isPointToPoint: Boolean(finishLine),
      outline: outline?.length > 2 ? packOutline(sketchOf(outline)) : [],
      outlineCredit: shortened(credits?.outline),
    };
    details = { sources, message };
    tell(message);
  };

  const reportStatus = (isMetered) => {
    const tMs = run.nowMs();
    const { hasFix, driver, stintMs, inPit, pitMs, concerns } = run.view();
    if (inPit) stopMs = pitMs;
    const raised = concerns.filter(({ raisedAtMs }) => raisedAtMs !== null);
    const alarms = raised.map(({ channel }) => channel);
    // A channel in alarm is shown even if it was not chosen.
    const heard = [
      ...channels.map((channel) => ({ channel, ...readings.read(channel, tMs) })),
      ...raised,
    ]
      .filter(({ value }) => value !== undefined)
      .map(({ channel, value, isStale }) => [
        shortened(channel),
        isStale ? null : rounded(value, 100),
      ]);

    const news = JSON.stringify([hasFix, driver, inPit, alarms]);
    const meteredPace = heard.length > 0 || !hasFix ? "metered" : "clocksOnly";
    const isDue = tMs - lastStatus.tMs >= STATUS_EVERY_MS[isMetered ? meteredPace : "unmetered"];
    if (!isDue && news === lastStatus.news) return;
    lastStatus = { tMs, news };
    tell({
      type: "status",
      tMs,
      hasFix: hasFix && undefined,
      driver: shortened(driver),
      stintMs: rounded(stintMs),
      inPit: inPit || undefined,
      pitMs: rounded(stopMs),
      channels: Object.fromEntries(heard),
      alarms: alarms.length > 0 ? alarms : undefined,
    });
  };

  return {
    addChannels: readings.add,
    setVehicleName: (name) => (vehicleName = name),
    lastLap: () => known.at(-1)?.message,

    addFix: ({ tMs, lat, lon, speedKph }, timed) => {
      if (tMs - sampledMs < SAMPLE_INTERVAL_MS || !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))
        return;
      sampledMs = tMs;
      const { targetMs } = session.options;
      const frame = targetMs ? frameAgainstTarget(timed, targetMs) : timed;
      tell({
        type: "sample",
        sessionId,
        tMs: Math.round(tMs),
        lat: rounded(lat, 1e6),
        lon: rounded(lon, 1e6),
        speedKph: rounded(speedKph, 10) ?? null,
        distM: rounded(frame.distM) ?? null,
        lap: frame.lapNumber,
        lapMs: rounded(frame.lapElapsedMs),
        predMs: rounded(frame.predictedMs),
        deltaMs: rounded(frame.deltaMs),
      });
    },

    reportChanges: (isMetered) => {
      reportLaps();
      reportDetails();
      reportStatus(isMetered);
    },

    /** The messages that make a server which holds this much whole again. */
    missingFrom: ({ lapCount, lapDigests, hasDetails }) => {
      const laps = known.map(({ message }) => message);
      const differs = digestLaps(laps).map((digest, block) => digest !== lapDigests[block]);
      return [
        !hasDetails && details?.message,
        lapCount > laps.length && { type: "lapsWithdrawn", keep: laps.length },
        ...laps.filter((_, index) => differs[Math.floor(index / LAPS_PER_DIGEST)]),
      ].filter(Boolean);
    },
  };
};
