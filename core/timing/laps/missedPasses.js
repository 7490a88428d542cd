import { lengthOf } from "../numbers.js";

// Every figure here is assumed.
const MOST_CIRCUITS = 4;
const PLACES_A_CIRCUIT = 50;
// A poor phone's distance round a circuit is within this share of the usual one.
const DUE_SHARE = 0.1;
// No circuit runs beside itself for this share of its length.
const RETRACED_SHARE = 0.6;

/** The places where the drive between two passes began a circuit again, if it made `circuits`. */
const repeatsOf = (from, to, circuits, trace) => {
  const [count, lapM] = [circuits * PLACES_A_CIRCUIT, (to.travelM - from.travelM) / circuits];
  const [strideM, slack] = [lapM / PLACES_A_CIRCUIT, DUE_SHARE * PLACES_A_CIRCUIT];
  const places = trace.placesBefore(to.travelM, strideM, count - 1).reverse();
  if (places.length < count - 1) return [];
  const later = places.slice(PLACES_A_CIRCUIT + slack);
  const retraced = later.filter(({ x, y }, i) => {
    const aLapEarlier = places.slice(i, i + 2 * slack + 1);
    return aLapEarlier.some((place) => lengthOf(x - place.x, y - place.y) < strideM);
  });
  if (retraced.length < RETRACED_SHARE * later.length) return [];
  return places.filter((_, i) => (i + 1) % PLACES_A_CIRCUIT === 0);
};

/**
 * The passes that went uncounted between two that count, if the car went round more than once.
 * Each is the `loose` pass that was due, or else an unseen one.
 */
export const missedPasses = (from, to, loose, trace) => {
  for (let circuits = MOST_CIRCUITS; circuits > 1; circuits--) {
    const slackM = (DUE_SHARE * (to.travelM - from.travelM)) / circuits;
    const passes = repeatsOf(from, to, circuits, trace).map(
      (place) =>
        loose.findLast(
          ({ way, travelM }) => way === from.way && Math.abs(travelM - place.travelM) < slackM,
        ) ?? { ...to, ...place, isUnseen: true },
    );
    if (passes.length > 0) return passes;
  }
  return [];
};
