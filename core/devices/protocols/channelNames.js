import { CHANNELS } from "../../model/channels.js";
import { STANDARD_GRAVITY } from "../../utils/geo.js";

// What loggers and cars call our channels, in lower case with no punctuation.
const ALIASES = {
  speedKph: "speed",
  altitudeM: "altitude",
  longitudinalG: "accelx longitudinalacceleration",
  lateralG: "accely lateralacceleration",
  verticalG: "accelz",
  rollRateDps: "roll",
  pitchRateDps: "pitch",
  yawRateDps: "yaw yawrate",
  rpm: "enginerpm enginespeed",
  gear: "currentgear",
  wheelSpeedKph: "vehiclespeed wheelspeed",
  throttlePct: "tps throttle throttleposition",
  pedalPct: "acceleratorposition pedal",
  brakeBar: "brake brakepressure",
  brakePct: "brakeposition brakepedal",
  steeringDeg: "steering wheelangle",
  manifoldKpa: "map",
  boostBar: "boost",
  oilBar: "oilpress oilpressure",
  coolantC: "coolant enginetemp coolanttemperature",
  oilC: "oiltemp engineoiltemp engineoiltemperature",
  gearboxC: "gearboxoiltemperature",
  intakeC: "iat",
  fuelPct: "fuellevel",
  batteryV: "battery",
};

const scaled = (factor) => (value) => value * factor;
const same = scaled(1);
const spelt = (names, convert) =>
  Object.fromEntries(names.split(" ").map((name) => [name, convert]));

// For each of our units, the units that convert to it.
const CONVERSIONS = {
  "km/h": { kph: same, kmh: same, mph: scaled(1.609344), ms: scaled(3.6) },
  m: { m: same, meters: same, ft: scaled(0.3048), feet: scaled(0.3048) },
  g: { g: same, ms2: scaled(1 / STANDARD_GRAVITY) },
  "°": { deg: same, degrees: same, rad: scaled(180 / Math.PI) },
  "°/s": { s: same, degs: same, degsec: same, rads: scaled(180 / Math.PI) },
  "°C": {
    ...spelt("c degc celsius", same),
    ...spelt("f degf fahrenheit", (value) => (value - 32) / 1.8),
    ...spelt("k kelvin", (value) => value - 273.15),
  },
  bar: { bar: same, psi: scaled(0.0689476), kpa: scaled(0.01) },
  kPa: { kpa: same, psi: scaled(6.89476), bar: scaled(100) },
  "%": { "%": same },
  rpm: { rpm: same, "1min": same },
  V: { v: same, volts: same },
};

const plain = (text) =>
  text
    .toLowerCase()
    .replace("²", "2")
    .replace(/[^a-z0-9%]/g, "");

const NAMES_BY_ALIAS = new Map();
for (const [name, { label }] of Object.entries(CHANNELS)) {
  for (const alias of new Set([plain(name), plain(label), ...(ALIASES[name]?.split(" ") ?? [])])) {
    NAMES_BY_ALIAS.set(alias, [...(NAMES_BY_ALIAS.get(alias) ?? []), name]);
  }
}

const conversion = (name, unit) => {
  const known = CONVERSIONS[CHANNELS[name].unit];
  if (unit === "" || !known) return same;
  return Object.hasOwn(known, unit) ? known[unit] : null;
};

/**
 * Our `{name, convert}` for a channel as a device names it. One that is unknown, or whose unit
 * does not convert, keeps its values under its own name and unit, usable in a maths expression.
 */
export const channelFor = (label, unit = "") => {
  for (const name of NAMES_BY_ALIAS.get(plain(label)) ?? []) {
    const convert = conversion(name, plain(unit));
    if (convert) return { name, convert };
  }
  const name = `${label} ${unit}`.replace(/[^A-Za-z0-9]+/g, "_").replace(/^_|_$/g, "");
  return { name: /^[A-Za-z]/.test(name) ? name : `channel_${name}`, convert: same };
};
