// Open GoPro's BLE messages, without their packet headers.
import { toBytes, toText } from "../protocols/bytes.js";

const gp = (id) => `b5f9${id}-aa8d-11e3-9046-0002a5d5c51b`;

export const CONTROL_SERVICE = "0000fea6-0000-1000-8000-00805f9b34fb";

/** Each is a pair of characteristics: requests go to `write`, and answers come from `notify`. */
export const PIPES = {
  command: { service: CONTROL_SERVICE, write: gp("0072"), notify: gp("0073") },
  setting: { service: CONTROL_SERVICE, write: gp("0074"), notify: gp("0075") },
  query: { service: CONTROL_SERVICE, write: gp("0076"), notify: gp("0077") },
  network: { service: gp("0090"), write: gp("0091"), notify: gp("0092") },
};

export const WIFI = { service: gp("0001"), name: gp("0002"), password: gp("0003") };

export const STATUS_IDS = {
  overheating: 6,
  busy: 8,
  recording: 10,
  card: 33,
  wifiUp: 69,
  batteryPct: 70,
};
const STATUS_NAMES = new Map(Object.entries(STATUS_IDS).map(([name, id]) => [id, name]));

/** Cameras up to HERO13 number their statuses in one byte, and MISSION cameras in two. */
export const STATUS_FORMS = [
  { idBytes: 1, query: 0x53, push: 0x93 },
  { idBytes: 2, query: 0x56, push: 0x96 },
];
export const statusId = (id, { idBytes }) => (idBytes === 2 ? [id >> 8, id & 0xff] : [id]);

const request = (pipe, ...bytes) => ({ pipe, bytes });

export const REQUESTS = {
  startRecording: request("command", 0x01, 1, 1),
  stopRecording: request("command", 0x01, 1, 0),
  videoPresets: request("command", 0x3e, 2, 0x03, 0xe8),
  wifiOn: request("command", 0x17, 1, 1),
  wifiOff: request("command", 0x17, 1, 0),
  hardwareInfo: request("command", 0x3c),
  keepAlive: request("setting", 0x5b, 1, 0x42),
  pairingFinished: request("network", 0x03, 0x01, 0x08, 0, 0x12, 3, ...toBytes("app")),
};

export const watchStatuses = (form) =>
  request("query", form.query, ...Object.values(STATUS_IDS).flatMap((id) => statusId(id, form)));

/** The network pipe answers in protobuf, where 1 means success. Elsewhere 0 does. */
export const isAccepted = (pipe, answer) =>
  pipe === "network" ? answer[3] === 1 : answer[1] === 0;

/** The known statuses in a query's answer or push, by name. Null for any other message. */
export const readStatuses = (answer) => {
  const form = STATUS_FORMS.find(({ query, push }) => answer[0] === query || answer[0] === push);
  if (!form) return null;
  const statuses = {};
  // Each entry is an id, a length and a value. `at` is the place of the length.
  for (let at = 2 + form.idBytes; at + 1 < answer.length; at += 1 + answer[at] + form.idBytes) {
    const name = STATUS_NAMES.get(answer[at - 1] + (form.idBytes === 2 ? answer[at - 2] << 8 : 0));
    if (name && answer[at] === 1) statuses[name] = answer[at + 1];
  }
  return statuses;
};

export const readHardwareInfo = (answer) => {
  const fields = [];
  for (let at = 2; fields.length < 4 && at < answer.length; at += 1 + answer[at]) {
    fields.push(toText(answer.subarray(at + 1, at + 1 + answer[at])));
  }
  const [, model, , firmware] = fields;
  return { model, firmware };
};
