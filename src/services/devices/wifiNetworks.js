import { DeviceError } from "../../../core/devices/deviceError.js";

/** Shares the phone's one Wi-Fi connection among devices, and knows whose network it is on. */
export const createWifiNetworks = (wifi, onChange) => {
  // The devices that want each network, and the networks that the app itself joined.
  const users = new Map();
  const joined = new Set();
  const refusals = new Map();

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
    transport: { join, leave, download: wifi.download },
    isJoined: () => joined.size > 0,
    /** Gets the phone onto a device's network before an attempt to connect. */
    enter: async ({ id, options: { ssid, wifiPassword } }, isFirst) => {
      if (!ssid) return;
      // A device whose network could not be joined does not stand in the way of another.
      const claims = [...users].filter(([user]) => !refusals.has(user)).map(([, name]) => name);
      if ([...joined, ...claims].some((other) => other !== ssid))
        throw new DeviceError("wifiClash");
      const isNewUser = !users.has(id);
      users.set(id, ssid);
      const currentSsid = await wifi.currentSsid();
      if (currentSsid === ssid) {
        refusals.delete(id);
        return;
      }
      // Joining shows a system prompt, which a retry may repeat only for a network once accepted.
      if (isFirst || isNewUser || (joined.has(ssid) && !wifi.rejoinsByItself)) {
        refusals.delete(id);
        await join({ ssid, password: wifiPassword }).catch((error) => refusals.set(id, error));
      } else if (currentSsid && !refusals.has(id)) throw new DeviceError("wrongNetwork");
      if (refusals.has(id)) throw refusals.get(id);
      if (!users.has(id)) await leave(ssid);
    },
    /** Gives the phone its own network back once no device needs this one. */
    exit: ({ id, options: { ssid } }) => {
      users.delete(id);
      refusals.delete(id);
      if (ssid && ![...users.values()].includes(ssid)) leave(ssid);
    },
  };
};
