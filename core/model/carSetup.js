/**
 * @typedef {object} CarSetup What to read from the car through one device.
 * @property {string[]} skipped The standard channels that are not polled.
 * @property {boolean} isListening An ELM327 listens to CAN in place of asking; it cannot do both.
 * @property {CarChannel[]} channels
 *
 * @typedef {object} CarChannel
 * @property {string} name With `unit`, it decides the channel that the values are logged under.
 * @property {string} unit
 * @property {"request"|"can"} source
 * @property {string} header The module to ask, in hex. Empty for any.
 * @property {string} request In hex. Empty for a channel that is worked out from others.
 * @property {string} canId In hex.
 * @property {string} equation Torque's syntax for a request, and RaceChrono's for CAN.
 * @property {boolean} isFast
 * @property {boolean} [isUnconfirmed] It is from a profile, and the driver has not edited it.
 */
import { z } from "zod";
import { compileEquation } from "../devices/car/equation.js";
import { channelFor } from "../devices/protocols/channelNames.js";
import { t } from "../text/i18n.js";

export const MAX_CAR_CHANNELS = 100;
export const DEFAULT_CAR_SETUP = { skipped: [], isListening: false, channels: [] };

const READ_MODE = /^(01|21|22|$)/;
const READ_REQUEST = /^((01|21)[0-9A-F]{2}|22[0-9A-F]{4}(01)?|)$/;
// A frame sent to any other id could be taken for a command by whatever listens to it.
const DIAGNOSTIC_HEADER = /^(7[0-9A-F]{2}|DA[0-9A-F]{2}F1|)$/;
const BROADCAST_HEADERS = ["7DF", "DB33F1"];

const hex = z
  .string()
  .default("")
  .transform((text) => text.replace(/\s/g, "").replace(/^0x/i, "").toUpperCase());

const addressFields = {
  source: z.enum(["request", "can"]),
  header: hex
    .transform((header) => header.replace(/^18(?=D.{5}$)/, ""))
    .transform((header) => (BROADCAST_HEADERS.includes(header) ? "" : header)),
  // A spreadsheet takes the zero off mode 01.
  request: hex.transform((request) => request.replace(/^1..$/, "0$&")),
  canId: hex.transform((id) => id && id.replace(/^0+/, "").padStart(3, "0")),
};

const checkAddress = ({ source, header, request, canId }, context) => {
  const refuse = (field, rule) =>
    context.addIssue({ code: "custom", path: [field], message: t(`car:rules.${rule}`) });
  if (source === "can") {
    if (!/^[0-7][0-9A-F]{2}$/.test(canId)) refuse("canId", "canId");
    return;
  }
  if (!READ_MODE.test(request)) refuse("request", "readOnly");
  else if (!READ_REQUEST.test(request)) refuse("request", "request");
  if (!DIAGNOSTIC_HEADER.test(header)) refuse("header", "header");
};

export const equationOf = ({ source, equation }) =>
  compileEquation(equation, source === "can" ? "raceChrono" : "torque");

export const isWorkedOut = ({ source, request }) => source === "request" && request === "";

const checkEquation = (channel, context) => {
  const refuse = (field, message) => context.addIssue({ code: "custom", path: [field], message });
  try {
    const { rows, byteCount } = equationOf(channel);
    if (isWorkedOut(channel) && (byteCount > 0 || rows.length === 0)) {
      refuse("request", t("car:rules.request"));
    }
  } catch (error) {
    refuse("equation", error.message);
  }
};

/** Where a channel's bytes come from. Nothing is sent to a car unless it passes this. */
export const carAddressSchema = z.object(addressFields).superRefine(checkAddress);

export const carChannelSchema = z
  .object({
    name: z.string().trim().min(1, t("car:rules.nameMissing")).max(60, t("car:rules.nameLong")),
    unit: z.string().trim().max(12, t("car:rules.unitLong")).default(""),
    equation: z.string().trim(),
    isFast: z.boolean().default(false),
    ...addressFields,
  })
  .superRefine(checkAddress)
  .superRefine(checkEquation);

/** The name that a channel's values are logged under. A setup has one channel for each. */
export const loggedNameOf = ({ name, unit }) => channelFor(name, unit).name;

/**
 * `setup` with `added`, each in place of any channel that is logged under the same name.
 * An ELM327 turns to the way of reading that they need.
 */
export const withChannels = (setup, added) => {
  const byName = new Map([...setup.channels, ...added].map((each) => [loggedNameOf(each), each]));
  if (byName.size > MAX_CAR_CHANNELS) {
    throw new Error(t("car:rules.tooMany", { limit: MAX_CAR_CHANNELS }));
  }
  const isListening = added.length > 0 ? added[0].source === "can" : setup.isListening;
  return { ...setup, isListening, channels: [...byName.values()] };
};

export const withoutChannel = (setup, channel) => ({
  ...setup,
  channels: setup.channels.filter((other) => loggedNameOf(other) !== loggedNameOf(channel)),
});

/** `setup` with a channel that the driver typed, new or in place of `original`. */
export const withTypedChannel = (setup, channel, original) => {
  const rest = original ? withoutChannel(setup, original) : setup;
  const twin = rest.channels.find((other) => loggedNameOf(other) === loggedNameOf(channel));
  if (twin) throw new Error(t("car:rules.twin", { name: twin.name }));
  const changed = withChannels(rest, [channel]);
  return original?.source === channel.source
    ? { ...changed, isListening: setup.isListening }
    : changed;
};

export const withStandardToggled = ({ skipped, ...setup }, name) => ({
  ...setup,
  skipped: skipped.includes(name) ? skipped.filter((other) => other !== name) : [...skipped, name],
});
