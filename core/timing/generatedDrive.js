import { t } from "../text/i18n.js";
import { compassHeading, lineAcross, planeAround } from "../utils/geo.js";
import { drivePath, VEHICLES } from "./generated/driver.js";
import { centreLine, randomCorners } from "./generated/layout.js";
import { seededRandom } from "./generated/random.js";
import { createReceiver, RECEIVERS } from "./generated/receiver.js";
import { floorIndex } from "./numbers.js";

const OUTLINE_STEP = 8;

const stateOnPath = (nodes, tMs) => {
  const index = floorIndex(nodes.length - 1, (i) => nodes[i].tMs, tMs);
  const [from, to] = [nodes[index], nodes[index + 1]];
  const share = Math.min(1, Math.max(0, (tMs - from.leaveMs) / (to.tMs - from.leaveMs)));
  const speed = from.speed + share * (to.speed - from.speed);
  const covered = (share * (from.speed + speed)) / (from.speed + to.speed);
  return {
    x: from.x + covered * (to.x - from.x),
    y: from.y + covered * (to.y - from.y),
    speed: tMs < from.leaveMs ? 0 : speed / to.stretch,
    heading: compassHeading(to.x - from.x, to.y - from.y),
    node: index + covered,
  };
};

const trackOf = ({ points, lengthM }, plane, { seed, sectors }) => {
  const placeOf = ({ x, y }) => plane.toLatLon(x, y);
  const headingOf = ({ angle }) => compassHeading(Math.cos(angle), Math.sin(angle));
  const gateAt = (share) => {
    const point = points[Math.round(share * points.length)];
    return lineAcross(placeOf(point), headingOf(point));
  };
  return {
    id: `00000000-0000-4000-8000-${(seed >>> 0).toString(16).padStart(12, "0")}`,
    name: t("tracks:names.demo"),
    country: "",
    source: "user",
    startLine: gateAt(0),
    sectorLines: Array.from({ length: Math.max(0, sectors - 1) }, (_, i) =>
      gateAt((i + 1) / sectors),
    ),
    lengthM: Math.round(lengthM),
    headingDeg: headingOf(points[0]),
    location: placeOf(points[0]),
    outline: points.filter((_, i) => i % OUTLINE_STEP === 0).map(placeOf),
    updatedAt: "2024-01-01T00:00:00.000Z",
  };
};

/**
 * A seeded circuit and a drive on it: a run-up from rest, `laps` laps from line to line, a stop.
 * Functions of `(lap, share)` get the lap's number, from 1, and the part of its length covered.
 */
export const generateDrive = ({
  seed = 1,
  // Another value gives another drive on the same circuit.
  driverSeed = seed,
  laps = 3,
  rateHz = 10,
  // The time of the first fix, which also sets where the fixes fall.
  firstFixMs = 0,
  place = { lat: 47.2, lon: 14.75 },
  lengthM = 2000,
  // `{x, y, radiusM}` in metres, in place of a random layout.
  corners,
  sectors = 0,
  vehicle = "car",
  // A name from RECEIVERS, or such a model.
  receiver = "perfect",
  // How much laps differ in speed and line; 0 makes them identical.
  variation = 1,
  // Exact lap times, reached by running each lap evenly faster or slower.
  lapTimesMs = [],
  pace = () => 1,
  offsetM = () => 0,
  // `{afterLap, stopMs, laneOffsetM, laneM, boxM}`: a lane to the left of the start line.
  pitStops = [],
  runUpM = 150,
} = {}) => {
  const line = centreLine(corners ?? randomCorners(seededRandom(seed), lengthM));
  const plane = planeAround(place);
  const random = seededRandom(driverSeed + 0x10000);
  const runUp = Math.round(runUpM / line.stepM);
  const driving = { laps, runUp, variation, pace, offsetM, lapTimesMs, pitStops };
  const nodes = drivePath(line, random, { ...driving, vehicle: VEHICLES[vehicle] });

  const observe = createReceiver(RECEIVERS[receiver] ?? receiver, plane, random);
  const fixes = [];
  for (let tMs = firstFixMs; tMs <= nodes.at(-1).tMs; tMs += 1000 / rateHz) {
    fixes.push(observe(Math.round(tMs), stateOnPath(nodes, Math.round(tMs))));
  }

  const count = line.points.length;
  const timeAt = (lap, share) => {
    const node = runUp + (lap - 1 + share) * count;
    const index = Math.floor(node);
    return nodes[index].tMs + (node - index) * (nodes[index + 1].tMs - nodes[index].tMs);
  };
  const truth = {
    laps: Array.from({ length: laps }, (_, i) => ({
      number: i + 1,
      startMs: timeAt(i + 1, 0),
      timeMs: timeAt(i + 2, 0) - timeAt(i + 1, 0),
    })),
    timeAt,
    deltaAt: (tMs, referenceLap) => {
      const lapsDone = (stateOnPath(nodes, tMs).node - runUp) / count;
      const [lap, share] = [Math.floor(lapsDone) + 1, lapsDone % 1];
      return tMs - timeAt(lap, 0) - (timeAt(referenceLap, share) - timeAt(referenceLap, 0));
    },
  };
  return { track: trackOf(line, plane, { seed, sectors }), fixes, truth };
};
