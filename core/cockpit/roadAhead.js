// About 0.15 g, which is more than a lift gives even at top speed.
const BRAKING_KPH_PER_S = 5;
const SLOPE_WINDOW_MS = 1000;
// The foot moves before the speed shows it, and no two laps brake at quite the same place.
const LEAD_MS = 1000;
/** A corner is over once the car has picked up this much speed again. */
const PICK_UP_KPH = 2;
/** Where the road ahead is unknown, words wait for the pace of a pit lane or a run-off. */
const EASY_KPH = 65;
const CRAWL_KPH = 15;
const SETTLED_MS = 1500;

/** The stretches of a lap's trace from each braking point to its apex, as `{fromMs, toMs}`. */
export const findBrakingZones = ({ tMs, speedKph }) => {
  const zones = [];
  const topKph = speedKph.reduce((top, kph) => Math.max(top, kph));
  let slowestKph = null;
  for (let from = 0, to = 1; to < tMs.length; to++) {
    while (tMs[to] - tMs[from + 1] >= SLOPE_WINDOW_MS) from++;
    const slowing = (1000 * (speedKph[from] - speedKph[to])) / (tMs[to] - tMs[from]);
    if (slowestKph === null) {
      // At half its top speed, a car that has merely stopped gaining is in a corner. At one fix a
      // second, that is all that shows of a dab on the brakes.
      if (!(slowing > BRAKING_KPH_PER_S * ((2 * speedKph[to]) / topKph - 1))) continue;
      zones.push({ fromMs: (tMs[from] + tMs[to]) / 2 - LEAD_MS });
    }
    zones.at(-1).toMs = tMs[to];
    slowestKph = Math.min(slowestKph ?? Infinity, speedKph[to]);
    if (speedKph[to] > slowestKph + PICK_UP_KPH) slowestKph = null;
  }
  return zones;
};

/** The straights between the zones of two laps in a row, since words can run on over the line. */
const mapOf = (trace) => {
  const lapMs = trace.tMs.at(-1);
  const lap = findBrakingZones(trace);
  const zones = [0, lapMs].flatMap((ms) =>
    lap.map(({ fromMs, toMs }) => ({ fromMs: fromMs + ms, toMs: toMs + ms })),
  );
  const straights = [...zones, { fromMs: Infinity }].map(({ fromMs }, i) => ({
    fromMs: zones[i - 1]?.toMs ?? -Infinity,
    toMs: fromMs,
  }));
  return { trace, lapMs, straights };
};

/** Knows from the reference lap how long the driver has before the next braking point. */
export const createRoadAhead = () => {
  let map = null;
  let placeMs = null;
  let nowKph = null;
  // The highest speed of the last second or so.
  let earlier = { tMs: -Infinity, speedKph: null };
  let [slowedAtMs, steadyForMs] = [-Infinity, Infinity];

  const mostRoomWithin = (ms) =>
    map.straights
      .filter(({ fromMs }) => fromMs <= placeMs + ms)
      .reduce((most, { fromMs, toMs }) => Math.max(most, toMs - Math.max(fromMs, placeMs)), 0);

  return {
    follow: (tMs, { speedKph, refElapsedMs, deltaMs }, trace) => {
      if (trace !== map?.trace) map = trace && mapOf(trace);
      placeMs = map && deltaMs !== null ? refElapsedMs : null;
      nowKph = speedKph ?? nowKph;
      const sinceMs = tMs - earlier.tMs;
      if (speedKph !== null && earlier.speedKph - speedKph > BRAKING_KPH_PER_S) slowedAtMs = tMs;
      if (sinceMs >= SLOPE_WINDOW_MS || speedKph > earlier.speedKph) earlier = { tMs, speedKph };
      steadyForMs = tMs - slowedAtMs;
    },

    /** How long words may last from now, if they are to end before the driver brakes. */
    roomMs: () => {
      if (steadyForMs === 0) return 0;
      if (nowKph < CRAWL_KPH) return Infinity;
      if (placeMs !== null) return mostRoomWithin(0);
      return steadyForMs >= SETTLED_MS && nowKph < EASY_KPH ? Infinity : 0;
    },
    /** The most room that there will be at any time in the next `ms`. */
    mostRoomWithin: (ms) => (placeMs === null ? Infinity : mostRoomWithin(ms)),
    toLineMs: () => (placeMs === null ? Infinity : map.lapMs - placeMs),
  };
};
