import { CHANNELS, describeChannel } from "../model/channels.js";
import { i18n, t } from "../text/i18n.js";
import { formatClock, formatNumber, speedIn, speedUnit } from "../utils/format.js";
import { ALARM_CHANNELS } from "./alarms.js";

const speedField = (units) => ({
  unit: speedUnit(units),
  format: (kph) => formatNumber(speedIn(units, kph ?? NaN), 0),
});

const OWN_FIELDS = {
  speedKph: speedField,
  cornerMinimumKph: speedField,
  stintMs: () => ({ unit: "", format: formatClock }),
};

/** The extra figures that need no device. Any other name is a channel's. */
export const TIMER_FIELDS = Object.keys(OWN_FIELDS);

/** The phone's raw axes mean nothing to a driver, and a heading comes with a fix, not in a row. */
const isLive = (name) => !name.startsWith("phone") && name !== "heading";

/** Every field, with the channels that this driver's devices send ahead of the others. */
export const fieldsToOffer = (recentChannels, chosen) =>
  [
    ...new Set([
      ...TIMER_FIELDS,
      ...recentChannels,
      ...ALARM_CHANNELS,
      ...Object.keys(CHANNELS),
      ...chosen,
    ]),
  ].filter(isLive);

const channelField = (name) => {
  const { label, unit, decimals } = describeChannel(name);
  return { label, unit, format: (value) => formatNumber(value, decimals) };
};

/** `{label, shortLabel, unit, format(value)}` of an extra figure. */
export const describeField = (name, units) => {
  const field = TIMER_FIELDS.includes(name)
    ? { label: t(`recording:fields.names.${name}`), ...OWN_FIELDS[name](units) }
    : channelField(name);
  const key = `recording:fields.short.${name}`;
  return { ...field, shortLabel: i18n.exists(key) ? t(key) : field.label };
};

/** "118 °C". */
export const formatReading = (channel, value) => {
  const { unit, format } = channelField(channel);
  return `${format(value)}\u00a0${unit}`;
};
