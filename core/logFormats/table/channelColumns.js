import { channelFor } from "../../devices/protocols/channelNames.js";
import { labelKey } from "./cells.js";
import { isFromCar } from "./columns.js";

const LONGEST_LABEL = 48;
const LONGEST_UNIT = 8;

// What files call our channels, beyond the names that devices use.
const FILE_LABELS = new Map(
  Object.entries({
    altitudeM: "height heightm alt ele elevation gpsaltitude gnssalt",
    longitudinalG: "longacc longitudinalacc gpslonacc linealg",
    lateralG: "latacc lateralacc gpslatacc",
    verticalG: "vertacc",
    rollRateDps: "xrotationgyroscope rollrate",
    pitchRateDps: "yrotationgyroscope pitchrate",
    yawRateDps: "zrotationgyroscope",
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
  }).flatMap(([name, labels]) => labels.split(" ").map((label) => [label, name])),
);
const UNIT_SPELLINGS = new Map([["pct", "%"]]);

/** A logger's own workings and the state of its receiver: nothing that a driver would graph. */
const BOOKKEEPING =
  /^(record$|index$|time(stamp|lap)?$|elapsed|lap(time|distance)?$|currentlap|sector|pred(icted|time)|distance|trap|(session)?fragment|[xy]position|deviceupdate|fixtype|solutiontype|avi(file|sync|time)|gps(delay|qual|fix|diff))|(sats|nsat|satellites|precision|accuracy|dop)$/;

/**
 * A table's channels as `{index, label, name, convert, none, isFromCar}`, under the app's names
 * and units where it has them. Columns that would share a name are numbered.
 */
export const channelColumns = (columns, { channels = [], isBookkeeping = BOOKKEEPING }) => {
  const counts = new Map();
  return columns.flatMap((column) => {
    const applies = ({ key, inUnit }) =>
      key.test(column.key) && (!inUnit || inUnit === column.unit.toLowerCase());
    const rule = channels.find(applies) ?? {};
    // The receiver's speed once more, as the logger smoothed it.
    const isRecalculated =
      column.key === "velocitycalc" || (column.key === "speed" && /calc/.test(column.source));
    if (column.label === "" || isRecalculated || rule.skip || isBookkeeping?.test(column.key))
      return [];

    const bare = column.label.replace(/-(obd|canbus|calc)$/i, "").slice(0, LONGEST_LABEL);
    const unit = rule.unit ?? UNIT_SPELLINGS.get(column.unit.toLowerCase()) ?? column.unit;
    const [known, own] = [rule.name ?? FILE_LABELS.get(labelKey(bare)), bare].map((label) => ({
      label,
      ...channelFor(label ?? bare, unit.slice(0, LONGEST_UNIT)),
    }));
    // A channel whose unit does not convert keeps the file's name for it.
    const { name, convert } = known.name === known.label ? known : own;
    counts.set(name, (counts.get(name) ?? 0) + 1);
    return {
      index: column.index,
      label: column.label,
      name: counts.get(name) > 1 ? `${name}_${counts.get(name)}` : name,
      convert: rule.scale ? (value) => convert(value * rule.scale) : convert,
      none: rule.none ?? null,
      isFromCar: isFromCar(column),
    };
  });
};
