import { channelFor } from "../devices/protocols/channelNames.js";
import { KPH_PER_KNOT } from "../devices/protocols/nmea.js";
import { t } from "../text/i18n.js";
import { labelKey } from "./cells.js";
import { columnAt } from "./samples.js";

const LONGEST_LABEL = 48;
const LONGEST_UNIT = 8;

// What VBO and RaceChrono files call our channels, beyond the names that devices use.
const FILE_LABELS = new Map(
  Object.entries({
    altitudeM: "height",
    longitudinalG: "longacc longitudinalacc",
    lateralG: "latacc lateralacc",
    verticalG: "vertacc",
    rollRateDps: "xrotationgyroscope",
    pitchRateDps: "yrotationgyroscope",
    yawRateDps: "zrotationgyroscope",
    wheelSpeedKph: "speed velocity",
    throttlePct: "throttlepos",
    pedalPct: "acceleratorpos",
    brakePct: "brakepos brakeposition",
    steeringDeg: "steeringangle",
    engineLoadPct: "engineload",
    coolantC: "coolanttemp",
    oilC: "engineoiltemp engineoiltemperature",
    intakeC: "intaketemp intaketemperature",
  }).flatMap(([name, labels]) => labels.split(" ").map((label) => [label, name])),
);

/** Turns a speed in a file's `unit` into km/h. */
export const speedConverter = (unit) => {
  if (/^(kts?|knots)$/i.test(unit)) return (knots) => knots * KPH_PER_KNOT;
  const { name, convert } = channelFor("speedKph", unit);
  if (name !== "speedKph") throw new Error(t("logs:errors.speedUnit", { unit }));
  return convert;
};

/**
 * The channel columns for a file's `{index, label, unit}`, under the app's names and units where
 * it has them. Columns that would share a name are numbered.
 */
export const channelColumns = (described) => {
  const counts = new Map();
  return described
    .filter(({ label }) => label !== "")
    .map(({ index, label, unit = "" }) => {
      const bare = label.replace(/-(obd|canbus|calc)$/i, "").slice(0, LONGEST_LABEL);
      const known = FILE_LABELS.get(labelKey(bare));
      const { name, convert } = channelFor(known ?? bare, unit.slice(0, LONGEST_UNIT));
      counts.set(name, (counts.get(name) ?? 0) + 1);
      const suffix = counts.get(name) > 1 ? `_${counts.get(name)}` : "";
      return { ...columnAt(index, label, convert), name: name + suffix };
    });
};
