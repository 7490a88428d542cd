// A route is one lap as a line of crumbs, about a second apart. The lap book picks one as the usual.
import { clamp, floorIndex, lengthOf, mix } from "../numbers.js";
import { OUTAGE_MS } from "../signal/prediction.js";

// Assumed: about a second, so that every receiver leaves the same route.
const CRUMB = { ms: 900, metres: 5 };
// Assumed: a car this near a route, and heading within 60° of it, is on the same piece of track.
const ON_ROUTE = { metres: 12, sigmas: 2, cosine: 0.5 };
// Assumed: how far distance by speed is from distance along a route, from one crumb to the next.
const SEARCH_M = 60;
// Assumed: this many places of an approach show which way round the car is going.
const SENSE_PLACES = 2;
// Assumed: a short cut is measured over this many crumbs on the route, which takes in its two ends.
const CUT_SPAN = 3;
// Assumed: while its receiver is blind, a car may have gone this much faster than the route did.
const BLIND_PACE = 1.5;
// Assumed: a tighter line saves less than this in a few seconds. Fitted: a poor phone seems to save
// up to so many times its stray.
const SHORT_CUT = { metres: 20, sigmas: 6 };

/** Whether nothing is known of how far the car went since the sample before. */
const isBlind = ({ dopplerSpeed, hasJumped, gapMs }) =>
  dopplerSpeed === null ? hasJumped || gapMs > OUTAGE_MS : gapMs > 2 * OUTAGE_MS;

const pointAt = (tMs, from, to) => {
  const at = (name) => mix(from[name], to[name], (tMs - from.tMs) / (to.tMs - from.tMs));
  return { ...to, tMs, x: at("x"), y: at("y"), travelM: at("travelM") };
};

/** A phone's fixes may lie a second beyond the line, which would hide a short cut or fake one. */
const trimmed = (points, start, end) => [
  pointAt(start.tMs, points[0], points[1]),
  ...points.slice(1, -1),
  pointAt(end.tMs, points.at(-2), points.at(-1)),
];

/** The route between two passes. Each crumb has its distance by speed and by position. */
export const routeOf = (lapPoints, start, end) => {
  const points = trimmed(lapPoints, start, end);
  const first = points[0];
  const crumbs = [];
  let [before, pathM, blindCount, topSpeed, straySum] = [first, 0, 0, 0, 0];
  for (let i = 0; i < points.length; i++) {
    const point = points[i];
    if (i > 0 && isBlind(point.sample)) blindCount++;
    const isEnd = i === 0 || i === points.length - 1;
    if (!isEnd && point.tMs - before.tMs < CRUMB.ms) continue;
    const { x, y, speed } = point;
    const stepM = lengthOf(x - before.x, y - before.y);
    if (!isEnd && stepM < CRUMB.metres) continue;
    const [tMs, travelM] = [point.tMs - first.tMs, point.travelM - first.travelM];
    crumbs.push({ tMs, x, y, speed, travelM, pathM: (pathM += stepM), blindCount });
    topSpeed = Math.max(topSpeed, Math.min(speed, before.speed));
    straySum += point.strayM;
    before = point;
  }
  const { tMs, travelM } = crumbs.at(-1);
  return {
    crumbs,
    timeMs: tMs,
    lengthM: travelM,
    pathM,
    topSpeed,
    strayM: straySum / crumbs.length,
  };
};

const onRouteM = (strayM) => ON_ROUTE.metres + ON_ROUTE.sigmas * strayM;

/**
 * The nearest place on a route within `reachM`, as `{index, share, awayM}` between crumbs, or null.
 * With `heading`, any vector, only stretches that run that way count.
 */
export const placeOn = ({ crumbs }, point, reachM, heading, first = 0, last = Infinity) => {
  const least = heading ? ON_ROUTE.cosine * lengthOf(heading.x, heading.y) : 0;
  const end = Math.min(last + 1, crumbs.length - 1);
  let [place, nearestM] = [null, reachM];
  for (let index = first; index < end; index++) {
    const from = crumbs[index];
    const to = crumbs[index + 1];
    const stepM = to.pathM - from.pathM;
    const x = point.x - from.x;
    const y = point.y - from.y;
    if (x * x + y * y > (stepM + nearestM) ** 2) continue;
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    if (heading && heading.x * dx + heading.y * dy < least * stepM) continue;
    const share = clamp((x * dx + y * dy) / (stepM * stepM || 1), 0, 1);
    const awayM = lengthOf(x - share * dx, y - share * dy);
    if (awayM > nearestM) continue;
    place = { index, share, awayM };
    nearestM = awayM;
  }
  return place;
};

/** Where on a route the car is at a point or a pass, going its way; null if it is off the route. */
export const placeOfCar = (route, point, reachM = onRouteM(point.strayM)) =>
  placeOn(route, point, reachM, { x: point.sample.vx, y: point.sample.vy });

/** Whether the end of a pass's approach ran along a route (1), against it (-1) or neither (0). */
export const senseOf = (route, pass) => {
  const places = [pass, ...pass.approach];
  const countOf = (sense) =>
    pass.approach.slice(0, SENSE_PLACES).filter((place, i) => {
      const heading = { x: sense * (places[i].x - place.x), y: sense * (places[i].y - place.y) };
      const middle = { x: (places[i].x + place.x) / 2, y: (places[i].y + place.y) / 2 };
      return placeOn(route, middle, onRouteM(pass.strayM), heading);
    }).length;
  return Math.sign(countOf(1) - countOf(-1));
};

export const valueAt = ({ crumbs }, { index, share }, name) =>
  mix(crumbs[index][name], crumbs[index + 1][name], share);

/** The crumbs of `lap` that lie on `usual`, in its order, each with its place there. */
const align = (lap, usual, longestSkipM) => {
  const reachM = onRouteM(Math.max(lap.strayM, usual.strayM));
  const indexAt = (metres) =>
    floorIndex(usual.crumbs.length, (i) => usual.crumbs[i].travelM, metres);
  const atLine = (crumb, index, share) => {
    const { x, y } = usual.crumbs[index + share];
    return { crumb, place: { index, share, awayM: lengthOf(crumb.x - x, crumb.y - y) } };
  };
  const marks = [atLine(lap.crumbs[0], 0, 0)];
  for (let i = 1; i < lap.crumbs.length - 1; i++) {
    const [before, crumb, after] = [lap.crumbs[i - 1], lap.crumbs[i], lap.crumbs[i + 1]];
    const heading = { x: after.x - before.x, y: after.y - before.y };
    const mark = marks[marks.length - 1];
    const dueM = valueAt(usual, mark.place, "travelM") + crumb.travelM - mark.crumb.travelM;
    const due = indexAt(dueM + SEARCH_M);
    const place =
      placeOn(usual, crumb, reachM, heading, mark.place.index, due) ??
      // One stray fix may lie on a later stretch.
      (before !== mark.crumb &&
        placeOn(usual, crumb, reachM, heading, due, indexAt(dueM + longestSkipM)));
    if (place) marks.push({ crumb, place });
  }
  marks.push(atLine(lap.crumbs.at(-1), usual.crumbs.length - 2, 1));
  return marks;
};

/**
 * Whether `lap` left out a part of `usual`. Speed and position are two witnesses, and a receiver's
 * fault seldom shortens both: each must show the saving there, and the whole lap must be short too.
 */
export const cutsShort = (lap, usual) => {
  const leastM = SHORT_CUT.metres + SHORT_CUT.sigmas * Math.max(lap.strayM, usual.strayM);
  const mostM = 2 * (usual.lengthM - lap.lengthM);
  if (mostM < leastM) return false;
  return align(lap, usual, mostM).some((from, i, marks) => {
    const to = marks[Math.min(i + CUT_SPAN, marks.length - 1)];
    const own = (name) => to.crumb[name] - from.crumb[name];
    const usually = (name) => valueAt(usual, to.place, name) - valueAt(usual, from.place, name);
    const usualM = Math.min(usually("travelM"), usually("pathM"));
    const blindM = own("blindCount") && (BLIND_PACE * usualM * own("tMs")) / usually("tMs");
    const drivenM = Math.max(own("travelM"), own("pathM"), blindM);
    const savedM = usualM - drivenM - from.place.awayM - to.place.awayM;
    return savedM > leastM && savedM < mostM;
  });
};
