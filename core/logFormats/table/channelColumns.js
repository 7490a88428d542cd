import { channelFor } from "../../devices/protocols/channelNames.js";
import { labelKey } from "./cells.js";
import { isFromCar } from "./columns.js";

const LONGEST_LABEL = 48;
const LONGEST_UNIT = 8;

// What files call our channels, beyond the names that devices use.
const FILE_LABELS = new Map(
  Object.entries({
    altitudeM: "height heightm alt ele elevation gpsaltitude gnssalt",
    longitudinalG:
      "longacc longitudinalacc gpslonacc linealg gforcelong indicatedlongitudinalacceleration",
    lateralG: "latacc lateralacc gpslatacc gforcelat indicatedlateralacceleration",
    verticalG: "vertacc",
    rollRateDps: "xrotationgyroscope rollrate",
    pitchRateDps: "yrotationgyroscope pitchrate",
    yawRateDps: "zrotationgyroscope",
    phoneXG: "xacc xacceleration",
    phoneYG: "yacc yacceleration",
    phoneZG: "zacc zacceleration",
    phoneXDps: "xrateofrotation",
    phoneYDps: "yrateofrotation",
    phoneZDps: "zrateofrotation",
    wheelSpeedKph: "speed velocity",
    throttlePct: "throttlepos",
    pedalPct: "acceleratorpos acceleratorpedal pps",
    brakeBar: "brakepress",
    brakePct: "brakepos brakeposition",
    steeringDeg: "steeringangle steeringwheelangle",
    engineLoadPct: "engineload",
    manifoldKpa: "intakemanifoldpressure manifoldpressure",
    barometricKpa: "barometricpressure",
    coolantC: "coolanttemp enginecoolanttemp watertemp twater",
    oilC: "engineoiltemp engineoiltemperature",
    intakeC: "intaketemp intaketemperature intakeairtemp",
    batteryV: "batteryvoltage externalvoltage",
  }).flatMap(([name, labels]) => labels.split(" ").map((label) => [label, name])),
);

/** A logger's own workings and the state of its receiver: nothing that a driver would graph. */
const BOOKKEEPING =
  /^(record$|index$|time(stamp|lap)?$|elapsed|lap(time|distance)?$|currentlap|sector|pred(icted|time)|distance|trap|(session)?fragment|[xy]position|deviceupdate|fixtype|solutiontype|avi(file|sync|time)|gps(delay|qual|fix|diff))|(sats|nsat|satellites|precision|accuracy|dop)$/;

const channelOf = (column, rule) => {
  const label = column.label.replace(/-(obd|canbus|calc|acc|gyro)$/i, "").slice(0, LONGEST_LABEL);
  const unit = rule.unit ?? column.unit.replace(/^pct$/i, "%").slice(0, LONGEST_UNIT);
  const known = rule.name ?? FILE_LABELS.get(labelKey(label));
  // A channel whose unit does not convert keeps the file's name for it.
  const converts = known && channelFor(known, unit).name === known;
  const { name, convert } = channelFor(converts ? known : label, unit);
  return {
    ...column,
    name,
    convert: rule.scale ? (value) => convert(value * rule.scale) : convert,
    isReading: rule.isReading,
    isFromCar: isFromCar(column),
  };
};

// The receiver's speed once more, as the logger smoothed it.
const isRecalculated = ({ key, source }) => /^(speed|velocity) ?calc/.test(key + source);

/**
 * The `columns` that are channels, each with its `name` and `convert`: the app's name and unit where
 * it has them. Of those that would share a name the first keeps it, and the rest are numbered.
 */
export const channelColumns = (columns, { channels: rules = [], keepsEveryColumn }) => {
  const counts = new Map();
  return columns.flatMap((column) => {
    const applies = ({ key, inUnit }) =>
      key.test(column.key) && (!inUnit || inUnit === column.unit.toLowerCase());
    const rule = rules.find(applies) ?? {};
    const isBookkeeping = BOOKKEEPING.test(column.key) || isRecalculated(column);
    if (column.label === "" || rule.skip || (isBookkeeping && !keepsEveryColumn)) return [];

    const channel = channelOf(column, rule);
    const count = (counts.get(channel.name) ?? 0) + 1;
    counts.set(channel.name, count);
    return count > 1 ? { ...channel, name: `${channel.name}_${count}` } : channel;
  });
};
