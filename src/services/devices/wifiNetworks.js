import { deviceError } from "./deviceError.js";

/** Shares the phone's one Wi-Fi connection among devices, and knows whose network it is on. */
export const createWifiNetworks = (wifi, onChange) => {
  // The devices that want each network, and the networks that the app itself joined.
  const users = new Map();
  const joined = new Set();

  const join = async (network) => {
    await wifi.join(network);
    joined.add(network.ssid);
    onChange();
  };

  const leave = async (ssid) => {
    if (!joined.delete(ssid)) return;
    onChange();
    await wifi.leave(ssid).catch(() => {});
  };

  return {
    transport: { join, leave },
    isJoined: () => joined.size > 0,
    /** Gets the phone onto a device's network before an attempt to connect. */
    enter: async ({ id, options: { ssid, wifiPassword } }, isFirst) => {
      if (!ssid) return;
      if ([...joined].some((other) => other !== ssid)) throw deviceError("wifiClash");
      users.set(id, ssid);
      if ((await wifi.currentSsid()) === ssid) return;
      // Joining shows a system prompt, which a retry may repeat only for a network once accepted.
      const mayJoin = isFirst || (joined.has(ssid) && !wifi.rejoinsByItself);
      if (mayJoin) await join({ ssid, password: wifiPassword });
      if (!users.has(id)) await leave(ssid);
    },
    /** Gives the phone its own network back once no device needs this one. */
    exit: ({ id, options: { ssid } }) => {
      users.delete(id);
      if (ssid && ![...users.values()].includes(ssid)) leave(ssid);
    },
  };
};
