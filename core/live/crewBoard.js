// What the crew sees, in the app and on a link's page alike.
import { MESSAGE_LIFE_MS } from "../api/liveStream.js";
import { bestLap, lapsSameWayAs } from "../model/lap.js";
import { unpackOutline } from "../tracks/outline.js";
import { distanceM } from "../utils/geo.js";

/** A car on mobile data with no GPS is heard every 5 s. */
const LATE_MS = 8000;
/** How long a car's receipt may take. */
const RECEIPT_MS = 15_000;
const LISTED_MESSAGES = 20;
/** Where the track has no outline, the car draws its own. */
const TRAIL = { stepM: 20, points: 400 };

const withLaps = (laps) => ({ laps, bestLap: bestLap(lapsSameWayAs(laps.at(-1), laps)) });

const withDetails = ({ outline, ...details }) =>
  outline ? { ...details, outline: unpackOutline(outline) } : details;

const replaced = (list, item, key, order) =>
  [...list.filter((other) => other[key] !== item[key]), item].sort((a, b) => a[order] - b[order]);

const trailTo = ({ trail, outline }, { lat, lon }) =>
  outline.length > 0 || (trail.length > 0 && distanceM(trail.at(-1), { lat, lon }) < TRAIL.stepM)
    ? trail
    : [...trail.slice(1 - TRAIL.points), { lat, lon }];

/** What each event changes of a car. */
const CHANGES = {
  sample: (car, sample) => ({ sample, trail: trailTo(car, sample) }),
  status: (_, status) => ({ status }),
  details: (_, details) => withDetails(details),
  lap: (car, lap) => withLaps(replaced(car.laps, lap, "number", "number")),
  lapsWithdrawn: (car, { keep }) => withLaps(car.laps.filter(({ number }) => number <= keep)),
  message: (car, message) => ({
    messages: replaced(car.messages, message, "id", "sentAt").slice(-LISTED_MESSAGES),
  }),
};

const standingOf = ({ hasEnded }, ageMs) => {
  if (hasEnded) return "ended";
  if (ageMs === null) return "waiting";
  return ageMs > LATE_MS ? "late" : "live";
};

const aged = (message, ageMs) => {
  const isMissed = message.state === "sent" && ageMs > MESSAGE_LIFE_MS + RECEIPT_MS;
  return { ...message, ageMs, state: isMissed ? "missed" : message.state };
};

const viewOf = ({ sample, status = {}, messages, ...car }, now) => {
  const heardAt = Math.max(sample?.at ?? 0, status.at ?? 0);
  const ageMs = heardAt ? Math.max(0, now - heardAt) : null;
  const standing = standingOf(car, ageMs);
  const isLive = standing === "live";
  const hasFix = Boolean(sample) && status.hasFix !== false;
  // The clocks run on between statuses, but stop where a silent car was last heard.
  const runOn = (ms) => (Number.isFinite(ms) ? ms + (isLive ? now : heardAt) - status.at : null);
  // An old delta would be read as the present one.
  const present = isLive && hasFix && now - sample.at <= LATE_MS ? sample : {};
  return {
    ...car,
    standing,
    ageMs,
    hasFix,
    place: sample ?? null,
    deltaMs: present.deltaMs ?? null,
    predictedMs: present.predMs ?? null,
    speedKph: present.speedKph ?? null,
    driver: status.driver ?? null,
    inPit: Boolean(status.inPit),
    stintMs: runOn(status.stintMs),
    pitMs: status.inPit ? runOn(status.pitMs) : (status.pitMs ?? null),
    readings: Object.entries(status.channels ?? {}).map(([channel, value]) => ({
      channel,
      value,
      isRaised: status.alarms.includes(channel),
    })),
    messages: messages.map((message) => aged(message, now - message.sentAt)),
  };
};

/** Gathers a watcher's events. Both functions take the watcher's own clock, which may be wrong. */
export const createCrewBoard = () => {
  const cars = new Map();
  let clockLagMs = null;
  let isLoaded = false;

  const add = ({ type, car: id, ...event }, now) => {
    if (type === "clock") clockLagMs = Math.min(clockLagMs ?? Infinity, now - event.now);
    if (type === "car") {
      const drawn = {
        outline: [],
        trail: cars.get(event.id)?.trail ?? [event.sample].filter(Boolean),
      };
      cars.set(event.id, { ...drawn, ...withDetails(event), ...withLaps(event.laps) });
    }
    if (type === "cars") {
      isLoaded = true;
      for (const known of cars.keys()) if (!event.ids.includes(known)) cars.delete(known);
    }
    const car = cars.get(id);
    if (car) cars.set(id, { ...car, ...CHANGES[type]?.(car, event) });
  };

  return {
    add,
    /** For a new connection, whose first event sets the clock afresh. */
    forgetClock: () => (clockLagMs = null),
    /** Null until the server has named them. A new car goes last, so none moves under a finger. */
    cars: (now) =>
      isLoaded ? [...cars.values()].map((car) => viewOf(car, now - clockLagMs)) : null,
  };
};
