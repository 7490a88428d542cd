import { createExlapFramer, element, encodeExlap, exlapDigest } from "../protocols/exlap.js";

const NONCE = "AAECAwQFBgcICQoLDA0ODw==";

const OBJECTS = new Map([
  ["engineSpeed", { unit: "1/min", read: ({ rpm }) => Math.round(rpm) }],
  ["vehicleSpeed", { unit: "km/h", read: ({ wheelSpeedKph }) => wheelSpeedKph }],
  ["brakePressure", { unit: "bar", read: ({ brakeBar }) => brakeBar }],
  ["lateralAcceleration", { unit: "m/s^2", read: ({ lateralG }) => lateralG * 9.80665 }],
]);

/** Given an `account`, it lists nothing until that account has signed in. */
export const createExlapSimulator = ({ playback, account = null, restartEveryMs = null }) => ({
  onTcp: (peer) => {
    const send = (...parts) => peer.send(encodeExlap(element(...parts)));
    const subscribed = new Set();
    let isSignedIn;

    const restart = () => {
      subscribed.clear();
      isSignedIn = !account;
      send("Status", {}, element("Init"));
    };

    // Each gives the content of its answer, or the status that refuses it.
    const commands = {
      Protocol: () => [],
      Alive: () => [],
      Authenticate: ({ phase, user, cnonce = "", digest }) => {
        if (phase === "challenge") return [element("Challenge", { nonce: NONCE })];
        isSignedIn =
          user === account?.user && digest === exlapDigest({ ...account, nonce: NONCE, cnonce });
        return isSignedIn ? [] : "authenticationFailed";
      },
      Dir: () => {
        const urls = isSignedIn ? [...OBJECTS.keys()] : [];
        return [element("UrlList", {}, ...urls.map((url) => element("Match", { url })))];
      },
      Interface: ({ url }) => {
        const member = element("Absolute", { name: url, unit: OBJECTS.get(url)?.unit });
        return OBJECTS.has(url) ? [element("Object", { url }, member)] : "noMatchingUrl";
      },
      Subscribe: ({ url }) => {
        if (!isSignedIn || !OBJECTS.has(url)) return "noMatchingUrl";
        subscribed.add(url);
        return [];
      },
    };

    const onEnvelope = ({ attributes: { id = 0 }, children: [command] }) => {
      const isKnown = Object.hasOwn(commands, command?.name);
      const result = isKnown ? commands[command.name](command.attributes) : "notImplemented";
      if (typeof result === "string") send("Rsp", { id, status: result });
      else send("Rsp", { id }, ...result);
    };

    restart();
    if (restartEveryMs) peer.every(restartEveryMs, restart);
    peer.every(100, () => {
      const channels = playback.channels();
      for (const url of subscribed) {
        const val = OBJECTS.get(url).read(channels).toFixed(2);
        send("Dat", { url }, element("Abs", { name: url, val }));
      }
    });
    return createExlapFramer(onEnvelope, () => {}).push;
  },
});
