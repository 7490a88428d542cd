/**
 * @typedef {object} ChannelRow The readings that one device gave at one moment.
 * @property {number} tMs On the same clock as the fixes.
 * @property {Object<string, number>} channels By channel name.
 */

const channel = (label, unit, decimals) => ({ label, unit, decimals });

/** Every device and log format is mapped onto these names and metric units. */
export const CHANNELS = {
  speedKph: channel("Speed", "km/h", 1),
  heading: channel("Heading", "°", 0),
  altitudeM: channel("Altitude", "m", 1),
  longitudinalG: channel("Longitudinal force", "g", 2),
  lateralG: channel("Lateral force", "g", 2),
  verticalG: channel("Vertical force", "g", 2),
  rollRateDps: channel("Roll rate", "°/s", 1),
  pitchRateDps: channel("Pitch rate", "°/s", 1),
  yawRateDps: channel("Yaw rate", "°/s", 1),
  // The phone's own axes: how they lie in the car depends on its mount. X is to the right of
  // the upright screen, Y to its top and Z out of it. At rest the axis that points up reads +1 g.
  phoneXG: channel("Phone force X", "g", 2),
  phoneYG: channel("Phone force Y", "g", 2),
  phoneZG: channel("Phone force Z", "g", 2),
  phoneXDps: channel("Phone rotation X", "°/s", 1),
  phoneYDps: channel("Phone rotation Y", "°/s", 1),
  phoneZDps: channel("Phone rotation Z", "°/s", 1),
  rpm: channel("Engine speed", "rpm", 0),
  gear: channel("Gear", "", 0),
  wheelSpeedKph: channel("Wheel speed", "km/h", 0),
  throttlePct: channel("Throttle", "%", 0),
  pedalPct: channel("Accelerator pedal", "%", 0),
  brakeBar: channel("Brake pressure", "bar", 1),
  brakePct: channel("Brake", "%", 0),
  // Positive to the left.
  steeringDeg: channel("Steering angle", "°", 0),
  engineLoadPct: channel("Engine load", "%", 0),
  manifoldKpa: channel("Manifold pressure", "kPa", 0),
  barometricKpa: channel("Air pressure", "kPa", 0),
  boostBar: channel("Boost", "bar", 2),
  oilBar: channel("Oil pressure", "bar", 1),
  coolantC: channel("Coolant temperature", "°C", 0),
  oilC: channel("Oil temperature", "°C", 0),
  gearboxC: channel("Gearbox temperature", "°C", 0),
  intakeC: channel("Intake temperature", "°C", 0),
  ambientC: channel("Outside temperature", "°C", 0),
  ignitionDeg: channel("Ignition advance", "°", 1),
  airFlowGps: channel("Air flow", "g/s", 1),
  lambda: channel("Lambda", "", 2),
  fuelPct: channel("Fuel level", "%", 0),
  fuelRateLph: channel("Fuel rate", "L/h", 1),
  batteryV: channel("Supply voltage", "V", 1),
};

/** How to show a channel. One that a logger's owner named is shown under that name. */
export const describeChannel = (name) =>
  Object.hasOwn(CHANNELS, name) ? CHANNELS[name] : channel(name, "", 2);
