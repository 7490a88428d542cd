// 36 km of crumbs: the longest circuits in use, and enough to confirm a loop of one.
const CAPACITY = 4500;
const CELLS_A_ROW = 2 ** 22;

/**
 * The latest crumbs `{x, y}` of a drive, each given a running `index`, in a grid that finds those
 * within `reachM` of a place without visiting the rest.
 */
export const createTrail = (reachM) => {
  const ring = [];
  const cells = new Map();
  let count = 0;

  const cellKey = (x, y) => Math.floor(y / reachM) * CELLS_A_ROW + Math.floor(x / reachM);

  const forget = ({ x, y }) => {
    const key = cellKey(x, y);
    const cell = cells.get(key);
    cell.shift();
    if (cell.length === 0) cells.delete(key);
  };

  const add = (crumb) => {
    if (count >= CAPACITY) forget(ring[count % CAPACITY]);
    crumb.index = count;
    ring[count++ % CAPACITY] = crumb;
    const key = cellKey(crumb.x, crumb.y);
    if (cells.has(key)) cells.get(key).push(crumb);
    else cells.set(key, [crumb]);
  };

  const forEachNear = ({ x, y }, visit) => {
    const centre = cellKey(x, y);
    for (let row = -1; row <= 1; row++) {
      for (let column = -1; column <= 1; column++) {
        cells.get(centre + row * CELLS_A_ROW + column)?.forEach(visit);
      }
    }
  };

  /** The crumbs from `first` to the newest, oldest first. */
  const since = (first) => {
    const [from, to] = [first.index % CAPACITY, (count - 1) % CAPACITY];
    return from <= to ? ring.slice(from, to + 1) : ring.slice(from).concat(ring.slice(0, to + 1));
  };

  /** The crumb `steps` before the newest, or the first of a trail that is not yet so long. */
  const back = (steps) => ring[Math.max(0, count - 1 - steps) % CAPACITY];

  return { add, back, forEachNear, since };
};
