import { floorIndex, mix } from "../../timing/numbers.js";
import { distanceM, GATE_WIDTH_M, headingBetween, wrapDegrees } from "../../utils/geo.js";

const ENOUGH_MARKS = 7;
const TRAIL_ROWS = 2000;
/** A direction is taken over this distance, for which the path must run on a little past the mark. */
const BASELINE_M = 10;
const RUN_ON_MS = 2000;
const LONGEST_STEP_MS = 5000;
const FLYING_KPH = 30;

const placeAt = (trail, tMs) => {
  let from = floorIndex(trail.length, (i) => trail[i].tMs, tMs);
  let to = from + 1;
  const [before, after] = [trail[from], trail[to]];
  if (!(before?.tMs <= tMs && after?.tMs - before.tMs <= LONGEST_STEP_MS)) return null;
  while (distanceM(trail[from], trail[to]) < BASELINE_M && to < trail.length - 1) {
    [from, to] = [Math.max(0, from - 1), to + 1];
  }
  const share = (tMs - before.tMs) / (after.tMs - before.tMs);
  return {
    lat: mix(before.lat, after.lat, share),
    lon: mix(before.lon, after.lon, share),
    headingDeg: headingBetween(trail[from], trail[to]),
    speedKph: (3600 * distanceM(trail[from], trail[to])) / (trail[to].tMs - trail[from].tMs),
  };
};

/** The mean of the largest group of places: a logger also marks the pit exit, or its own stop. */
const commonPlace = (places) => {
  const turn = (from, to) => wrapDegrees(to.headingDeg - from.headingDeg);
  const groups = places.map((a) =>
    places.filter((b) => distanceM(a, b) <= GATE_WIDTH_M && Math.abs(turn(a, b)) < 90),
  );
  const group = groups.reduce((best, next) => (next.length > best.length ? next : best), []);
  if (group.length === 0) return null;
  const mean = (read) => group.reduce((sum, place) => sum + read(place), 0) / group.length;
  return {
    lat: mean(({ lat }) => lat),
    lon: mean(({ lon }) => lon),
    headingDeg: (group[0].headingDeg + mean((place) => turn(group[0], place)) + 360) % 360,
    count: group.length,
  };
};

/**
 * Finds where a logger took its times, from the moments that it marked: `{tMs, opens, closes}`,
 * for whether a lap began and whether one ended. `listed` are those known from the file's head.
 */
export const createLapMarks = (listed = [], hasMarksInRows = false) => {
  const due = listed.slice(0, 3 * ENOUGH_MARKS);
  const placed = [];
  let trail = [];
  let lastLapRow = null;

  const isDone = () => placed.length >= ENOUGH_MARKS || (due.length === 0 && !hasMarksInRows);

  const addMark = (mark) => {
    // A logger may mark one crossing twice: by its time, and a little later by its lap number.
    const previous = due.at(-1) ?? placed.at(-1);
    if (!isDone() && !(mark.tMs - previous?.tMs < LONGEST_STEP_MS)) due.push(mark);
  };

  const placeUpTo = (tMs) => {
    while (due[0]?.tMs <= tMs) {
      const mark = due.shift();
      const place = placeAt(trail, mark.tMs);
      if (place) placed.push({ ...mark, ...place });
    }
  };

  const addLapNumber = (row) => {
    if (lastLapRow && row.lap !== lastLapRow.lap) {
      // The number may be logged only once a second, or only in a lap's first row.
      const sinceMs = row.tMs - lastLapRow.tMs;
      const tMs = row.tMs - (sinceMs < LONGEST_STEP_MS ? sinceMs / 2 : 0);
      addMark({ tMs, opens: row.lap > 0, closes: lastLapRow.lap > 0 });
    }
    lastLapRow = row;
  };

  const addPosition = (row) => {
    if (trail.push(row) > 2 * TRAIL_ROWS) trail = trail.slice(TRAIL_ROWS);
    placeUpTo(row.tMs - RUN_ON_MS);
  };

  /** `{start, finish}`, each a place with its `headingDeg`, or null. A circuit has no finish. */
  const findings = () => {
    placeUpTo(Infinity);
    // A lone mark as the car moves off is where logging began, and no line.
    if (placed.length === 1 && placed[0].speedKph < FLYING_KPH) placed.pop();
    const [start, finish, both] = [
      ({ opens }) => opens,
      ({ closes }) => closes,
      ({ opens, closes }) => opens && closes,
    ].map((isWanted) => commonPlace(placed.filter(isWanted)));
    if (both) return { start: start.count > both.count ? start : both, finish: null };
    const isRun = start && finish && distanceM(start, finish) > GATE_WIDTH_M;
    return { start: isRun ? start : commonPlace(placed), finish: isRun ? finish : null };
  };

  return { addMark, addLapNumber, addPosition, isDone, findings };
};
