import { STANDARD_GRAVITY } from "../../utils/geo.js";
import { createExlapFramer, element, encodeExlap, exlapDigest } from "../protocols/exlap.js";

const NONCE = "AAECAwQFBgcICQoLDA0ODw==";

const member = (kind, name, val) => element(kind, { name, val: val.toFixed?.(3) ?? val });
const absolute = (unit, read) => ({ unit, members: (url, car) => [member("Abs", url, read(car))] });
// The car's dashboard is set to miles and Fahrenheit.
const asShown = (unit, read) => ({
  members: (url, car) => [member("Abs", url, read(car)), member("Enm", "unit", unit)],
});

const OBJECTS = new Map([
  ["engineSpeed", absolute("1/min", ({ rpm }) => Math.round(rpm))],
  ["vehicleSpeed", asShown("mph", ({ wheelSpeedKph }) => wheelSpeedKph / 1.609344)],
  ["oilTemperature", asShown("F", ({ oilC }) => oilC * 1.8 + 32)],
  ["brakePressure", absolute("bar", ({ brakeBar }) => brakeBar)],
  ["lateralAcceleration", absolute("m/s^2", ({ lateralG }) => lateralG * STANDARD_GRAVITY)],
  ["acceleratorPosition", { members: (url, { pedalPct }) => [member("Rel", url, pedalPct / 100)] }],
  ["currentGear", { members: (url, { gear }) => [member("Enm", url, `Gear${gear}`)] }],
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
        if (!OBJECTS.has(url)) return "noMatchingUrl";
        const { unit } = OBJECTS.get(url);
        return [
          element("Object", { url }, ...(unit ? [element("Absolute", { name: url, unit })] : [])),
        ];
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
        send("Dat", { url }, ...OBJECTS.get(url).members(url, channels));
      }
    });
    return createExlapFramer(onEnvelope, () => {}).push;
  },
});
