/** With no fix for longer than this, the timer shows "No GPS". */
export const NO_GPS_MS = 3000;

/** A Frame is what the timer shows at one moment. This one knows nothing yet: unknown is null. */
export const blankFrame = () => ({
  /** Time lost to the reference so far in this lap. A gain is negative. */
  deltaMs: null,
  /** The delta's standard error. */
  deltaErrorMs: null,
  predictedMs: null,
  /** Which way the delta is moving now. */
  trend: null,
  /** The reference lap's start and time. */
  refStartMs: null,
  refLapMs: null,
  /** The reference's time at the car's place. */
  refElapsedMs: null,
  /** The lap being driven, or 0 before the first crossing. */
  lapNumber: 0,
  lapElapsedMs: null,
  /** The car is going round against the track's direction. The best lap is that direction's. */
  reversed: false,
  /** The car's place along the lap. */
  distM: null,
  speedKph: null,
  lapCount: 0,
  lastLapMs: null,
  bestLapMs: null,
  inPit: false,
  stintMs: null,
  hasFix: false,
  rateHz: null,
  /** "good", "fair", "poor" or "none". */
  quality: "none",
});
