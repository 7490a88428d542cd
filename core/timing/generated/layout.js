const STEP_M = 1;
const TIGHTEST_RADIUS_M = 9;

const distance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

/** The apexes of a circuit that never crosses itself: one long straight, then an infield. */
export const randomCorners = (random, lengthM) => {
  const count = Math.round(Math.min(40, 5 + lengthM / 350));
  const straightAngle = 1.1;
  const sliceAngle = (2 * Math.PI - straightAngle) / (count - 1);
  const [turn, mirror] = [random.between(0, 2 * Math.PI), random.uniform() < 0.5 ? 1 : -1];
  const apexes = Array.from({ length: count }, (_, i) => {
    const endsStraight = i === 0 || i === count - 1;
    const isInfield = !endsStraight && i % 2 === 0;
    const angle = (i + (endsStraight ? 0 : random.between(-0.2, 0.2))) * sliceAngle;
    const reach = isInfield ? random.between(0.45, 0.7) : random.between(0.85, 1.1);
    const [x, y] = [1.4 * reach * Math.cos(angle), mirror * reach * Math.sin(angle)];
    return {
      x: x * Math.cos(turn) - y * Math.sin(turn),
      y: x * Math.sin(turn) + y * Math.cos(turn),
      radiusM: TIGHTEST_RADIUS_M + random.between(0.3, 1.4) ** 2 * Math.min(70, lengthM / 60),
    };
  });
  // Rounding the corners shortens the loop, so the scale is found in a few rounds.
  let corners = apexes.map((apex) => ({ ...apex, x: apex.x * lengthM, y: apex.y * lengthM }));
  for (let round = 0; round < 4; round++) {
    const scale = lengthM / loopLength(bendsOf(corners));
    corners = corners.map((corner) => ({ ...corner, x: corner.x * scale, y: corner.y * scale }));
  }
  return corners;
};

const bendsOf = (corners) =>
  corners.map((apex, i) => {
    const [before, after] = [corners.at(i - 1), corners[(i + 1) % corners.length]];
    const inAngle = Math.atan2(apex.y - before.y, apex.x - before.x);
    const swing = Math.atan2(after.y - apex.y, after.x - apex.x) - inAngle;
    const turn = Math.atan2(Math.sin(swing), Math.cos(swing));
    const cut = Math.tan(Math.abs(turn) / 2);
    const roomM = 0.5 * Math.min(distance(before, apex), distance(apex, after));
    const radiusM = Math.min(apex.radiusM, roomM / cut);
    const along = (angle, metres) => ({
      x: apex.x + metres * Math.cos(angle),
      y: apex.y + metres * Math.sin(angle),
    });
    const [entry, exit] = [along(inAngle, -radiusM * cut), along(inAngle + turn, radiusM * cut)];
    return { entry, exit, inAngle, turn, radiusM, arcM: radiusM * Math.abs(turn) };
  });

const loopLength = (bends) =>
  bends.reduce((sum, bend, i) => sum + bend.arcM + distance(bends.at(i - 1).exit, bend.entry), 0);

/** The point `metres` past a bend's entry; before the entry it is on the straight that leads in. */
const pointNear = ({ entry, inAngle, turn, radiusM }, metres) => {
  if (metres <= 0) {
    const [x, y] = [entry.x + metres * Math.cos(inAngle), entry.y + metres * Math.sin(inAngle)];
    return { x, y, angle: inAngle, radiusM: Infinity };
  }
  const signedRadius = Math.sign(turn) * radiusM;
  const angle = inAngle + metres / signedRadius;
  return {
    x: entry.x + signedRadius * (Math.sin(angle) - Math.sin(inAngle)),
    y: entry.y - signedRadius * (Math.cos(angle) - Math.cos(inAngle)),
    angle,
    radiusM,
  };
};

/**
 * The centre line through `corners` (`{x, y, radiusM}` in metres), a point about every metre. It
 * starts halfway along the straight from the last corner to the first.
 */
export const centreLine = (corners) => {
  const bends = bendsOf(corners);
  const lengthM = loopLength(bends);
  const count = Math.round(lengthM / STEP_M);
  const points = [];
  let index = 0;
  let entryAtM = distance(bends.at(-1).exit, bends[0].entry) / 2;
  for (let i = 0; i < count; i++) {
    const atM = (i * lengthM) / count;
    while (index < bends.length && atM > entryAtM + bends[index].arcM) {
      const bend = bends[index++];
      entryAtM += bend.arcM + distance(bend.exit, bends[index % bends.length].entry);
    }
    points.push(pointNear(bends[index % bends.length], atM - entryAtM));
  }
  return { points, lengthM, stepM: lengthM / count };
};
