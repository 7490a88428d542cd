import { describeChannel } from "../../../core/model/channels.js";
import { formatNumber, formatSpeed } from "../../../core/utils/format.js";

/** The types that can be added, in the order offered. */
export const DEVICE_TYPES = ["gnss", "logger", "obd", "carwifi", "actioncam"];

export const TYPE_ICONS = {
  gnss: "satellite-variant",
  logger: "chip",
  obd: "engine",
  carwifi: "car-connected",
  actioncam: "camera-wireless",
  phone: "cellphone",
};

/** "RaceBox · Bluetooth" */
export const describeLink = (t, { model, type, transport, options }) =>
  type === "phone"
    ? t("types.phone.hint")
    : `${model} · ${t(`transports.${options.simulated ? "simulated" : transport}`)}`;

/** "112 °C", or a dash for no value. */
export const formatChannel = (name, value, units) => {
  if (value === undefined) return "–";
  const { unit, decimals } = describeChannel(name);
  return unit === "km/h" ? formatSpeed(value, units) : `${formatNumber(value, decimals)} ${unit}`;
};
