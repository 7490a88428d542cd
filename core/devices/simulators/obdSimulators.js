import { createHsfzFramer, encodeHsfz, HSFZ } from "../protocols/hsfz.js";
import { answerPid, ENGINE_PIDS } from "./simulatedCar.js";

const BUS_MS = 15;

/** With `udsOnly` the engine refuses service 01, as some models may. */
export const createHsfzSimulator = ({ playback, car = { ignition: true }, udsOnly = false }) => ({
  onTcp: (peer) => {
    peer.every(3000, () => peer.send(encodeHsfz(HSFZ.aliveCheck, [0, HSFZ.tester])));
    const onFrame = (type, body) => {
      if (type !== HSFZ.message) return;
      peer.send(encodeHsfz(HSFZ.echo, body));
      if (!car.ignition) return;
      const [tester, ecu, service, ...rest] = body;
      const isRead = service === 0x22 ? rest[0] === 0xf4 : service === 0x01 && !udsOnly;
      const pair = isRead ? answerPid(rest.pop(), ENGINE_PIDS, playback.channels()) : [];
      const answer = pair.length > 0 ? [service + 0x40, ...rest, ...pair] : [0x7f, service, 0x11];
      peer.after(BUS_MS, () => peer.send(encodeHsfz(HSFZ.message, [ecu, tester, ...answer])));
    };
    return createHsfzFramer(onFrame, () => {}).push;
  },
});

const WICAN_KEYS = {
  "0C-EngineRPM": "rpm",
  "0D-VehicleSpeed": "wheelSpeedKph",
  "11-ThrottlePosition": "throttlePct",
  "05-EngineCoolantTemp": "coolantC",
};

export const createWicanSimulator = ({ playback, car = { ignition: true } }) => ({
  onHttp: ({ path }) => {
    if (path !== "/autopid_data") return { status: 404 };
    const channels = playback.channels();
    const values = Object.entries(WICAN_KEYS).map(([key, name]) => [
      key,
      +channels[name].toFixed(2),
    ]);
    const reply = car.ignition ? Object.fromEntries(values) : { error: "No data available" };
    return {
      status: 200,
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(reply),
    };
  },
});
