/** Top speed in m/s; grip, drive and braking in m/s²; how far the line wanders, in metres. */
export const VEHICLES = {
  kart: { topSpeed: 28, grip: 14, drive: 5, braking: 8, wanderM: 0.4 },
  car: { topSpeed: 62, grip: 11, drive: 5, braking: 10, wanderM: 0.7 },
  bike: { topSpeed: 78, grip: 10, drive: 8.5, braking: 9.5, wanderM: 1 },
  prototype: { topSpeed: 90, grip: 25, drive: 14, braking: 28, wanderM: 0.5 },
};

const CRAWL = 0.3;
const PIT_SPEED = 12;
const PIT_RAMP_M = 35;
const WAVELENGTHS_M = [170, 310, 740];

const smoothStep = (share) => {
  const clamped = Math.min(1, Math.max(0, share));
  return clamped * clamped * (3 - 2 * clamped);
};

/** A slow wave of about -1 to 1 along the drive, so that no two laps are alike. */
const wave = (random) => {
  const parts = WAVELENGTHS_M.map((metres) => ({
    rate: (2 * Math.PI) / (metres * random.between(0.8, 1.2)),
    phase: random.between(0, 2 * Math.PI),
  }));
  return (atM) => parts.reduce((sum, { rate, phase }) => sum + Math.sin(rate * atM + phase), 0) / 2;
};

const limitAcceleration = (nodes, vehicle) => {
  for (let i = 1; i < nodes.length; i++) {
    const { speed } = nodes[i - 1];
    const drive = vehicle.drive * (1 - (speed / (1.15 * vehicle.topSpeed)) ** 2);
    nodes[i].speed = Math.min(nodes[i].speed, Math.sqrt(speed ** 2 + 2 * drive * nodes[i].stepM));
  }
  for (let i = nodes.length - 1; i > 0; i--) {
    const reachable = Math.sqrt(nodes[i].speed ** 2 + 2 * vehicle.braking * nodes[i].stepM);
    nodes[i - 1].speed = Math.min(nodes[i - 1].speed, reachable);
  }
};

const stepMs = (nodes, i) => (2000 * nodes[i].stepM) / (nodes[i - 1].speed + nodes[i].speed);

/**
 * The path of a whole drive, a node about every metre: `{x, y, speed, tMs, leaveMs}`. Node
 * `runUp + n * points.length` is on the start line.
 */
export const drivePath = ({ points, stepM }, random, options) => {
  const { vehicle, laps, runUp, variation, pace, offsetM, lapTimesMs, pitStops } = options;
  const count = points.length;
  const [form, wander] = [wave(random), wave(random)];
  const nodes = [];
  for (let i = -runUp; i <= laps * count + runUp; i++) {
    const lap = Math.floor(i / count) + 1;
    const share = i / count - lap + 1;
    const point = points[i - (lap - 1) * count];
    const limit = Math.min(vehicle.topSpeed, Math.sqrt(vehicle.grip * point.radiusM));
    let speed = limit * pace(lap, share) * (1 + 0.03 * variation * form(i * stepM));
    let leftM = vehicle.wanderM * variation * wander(i * stepM) + offsetM(lap, share);
    let waitMs = 0;
    for (const { afterLap, stopMs, laneOffsetM = 12, laneM = 160, boxM = 20 } of pitStops) {
      const fromLineM = Math.abs(i - afterLap * count) * stepM;
      leftM += laneOffsetM * smoothStep((laneM / 2 - fromLineM) / PIT_RAMP_M);
      if (fromLineM < laneM / 2 - PIT_RAMP_M / 2) speed = Math.min(speed, PIT_SPEED);
      if (stopMs > 0 && i === afterLap * count + Math.round(boxM / stepM)) {
        [speed, waitMs] = [CRAWL, stopMs];
      }
    }
    const [x, y] = [
      point.x - leftM * Math.sin(point.angle),
      point.y + leftM * Math.cos(point.angle),
    ];
    const last = nodes.at(-1);
    nodes.push({ x, y, speed, waitMs, stepM: last ? Math.hypot(x - last.x, y - last.y) : 0 });
  }
  nodes[0].speed = nodes.at(-1).speed = CRAWL;
  limitAcceleration(nodes, vehicle);

  const stretches = lapTimesMs.slice(0, laps).map((wantedMs, lap) => {
    let drivenMs = 0;
    for (let i = 1; i <= count; i++) drivenMs += stepMs(nodes, runUp + lap * count + i);
    return wantedMs / drivenMs;
  });
  nodes.forEach((node, i) => {
    const lap = Math.min(laps - 1, Math.max(0, Math.floor((i - 1 - runUp) / count)));
    node.stretch = stretches[lap] ?? 1;
    node.tMs = i === 0 ? 0 : nodes[i - 1].leaveMs + node.stretch * stepMs(nodes, i);
    node.leaveMs = node.tMs + node.waitMs;
  });
  return nodes;
};
