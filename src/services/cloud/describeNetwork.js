// An iPhone's Personal Hotspot always hands out these addresses.
const IPHONE_HOTSPOT = /^172\.20\.10\./;

export const UNKNOWN_NETWORK = { online: true, type: "unknown", id: null, name: null };

const idOf = ({ type, name, platform, connectionId }) => {
  if (type === "cellular" || type === "vpn") return null;
  if (name) return `wifi:${name}`;
  if (platform === "web") return "browser";
  // With no location permission a Wi-Fi has no name, so an answer holds until it is left.
  return type === "wifi" ? `unnamed:${connectionId}` : null;
};

/** What the data policy needs of a NetInfo state. A car's or camera's Wi-Fi is not internet. */
export const describeNetwork = (state, { platform, connectionId, onDeviceWifi }) => {
  const { type, details } = state;
  const name = details?.ssid || null;
  return {
    online: state.isConnected !== false,
    type,
    name,
    id: idOf({ type, name, platform, connectionId }),
    expensive:
      details?.isConnectionExpensive === true || IPHONE_HOTSPOT.test(details?.ipAddress ?? ""),
    // Only Android reports whether a Wi-Fi is metered, and whether it leads to the internet.
    costKnown: platform === "android" || type === "ethernet",
    lacksInternet: onDeviceWifi || (platform === "android" && state.isInternetReachable === false),
  };
};
