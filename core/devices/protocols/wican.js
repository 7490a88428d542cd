import { parseJsonObject } from "./bytes.js";
import { channelFor } from "./channelNames.js";
import { PIDS } from "./obd.js";

const MAX_CHANNELS = 128;

const nameFor = (key) => {
  const pid = /^([0-9A-F]{2})-/i.exec(key)?.[1];
  return PIDS.get(parseInt(pid, 16))?.channel ?? channelFor(key).name;
};

/** The channels in an `/autopid_data` reply (none when it reports an error), or null if it is not one. */
export const parseWicanReply = (text) => {
  const reply = parseJsonObject(text);
  if (!reply) return null;
  return Object.fromEntries(
    Object.entries(reply)
      .slice(0, MAX_CHANNELS)
      .map(([key, value]) => [nameFor(key), value === "on" ? 1 : value === "off" ? 0 : value])
      .filter(([, value]) => Number.isFinite(value)),
  );
};
