import { elm327Adapter } from "./adapters/elm327Adapter.js";
import { exlapAdapter } from "./adapters/exlapAdapter.js";
import { gnssAdapter } from "./adapters/gnssAdapter.js";
import { hsfzAdapter } from "./adapters/hsfzAdapter.js";
import { phoneAdapter } from "./adapters/phoneAdapter.js";
import { raceCaptureAdapter } from "./adapters/raceCaptureAdapter.js";
import { raceChronoAdapter } from "./adapters/raceChronoAdapter.js";
import { wicanAdapter } from "./adapters/wicanAdapter.js";
import { goProAdapter } from "./gopro/goProAdapter.js";
import { createGoProSimulator } from "./gopro/goProSimulator.js";
import { CONTROL_SERVICE } from "./gopro/messages.js";
import { RACECHRONO, SERIAL_PIPES } from "./protocols/gatt.js";
import { createExlapSimulator } from "./simulators/exlapSimulator.js";
import {
  createNmeaSimulator,
  createRaceBoxSimulator,
  createRaceChronoSimulator,
  createUbxSimulator,
} from "./simulators/gnssSimulators.js";
import {
  createElm327Simulator,
  createHsfzSimulator,
  createWicanSimulator,
} from "./simulators/obdSimulators.js";
import { createRaceCaptureSimulator } from "./simulators/raceCaptureSimulator.js";

const receiver = { type: "gnss", adapter: gnssAdapter, needsFix: true };

/**
 * Every kind of device. `ble` says how a scan recognises it; `wifi` holds its usual address.
 * A kind without one of them is not offered on that transport.
 */
export const PROTOCOLS = {
  racebox: {
    ...receiver,
    label: "RaceBox",
    ble: { name: /^RaceBox (Mini|Micro) / },
    createSimulator: createRaceBoxSimulator,
  },
  nmea: {
    ...receiver,
    label: "NMEA receiver",
    ble: { name: /^BonoGPS-/, services: [SERIAL_PIPES.bonoGps.service] },
    wifi: { host: "10.0.0.1", port: 1818 },
    createSimulator: createNmeaSimulator,
  },
  ubx: {
    ...receiver,
    label: "UBX receiver",
    ble: {},
    wifi: { host: "10.0.0.1", port: 1818 },
    createSimulator: createUbxSimulator,
  },
  racecapture: {
    type: "logger",
    label: "RaceCapture",
    wifi: { host: "192.168.4.1", port: 7223 },
    adapter: raceCaptureAdapter,
    createSimulator: createRaceCaptureSimulator,
  },
  racechrono: {
    type: "logger",
    label: "RaceChrono DIY",
    needsFix: true,
    ble: { name: /^RC DIY/, services: [RACECHRONO.service] },
    adapter: raceChronoAdapter,
    createSimulator: createRaceChronoSimulator,
  },
  elm327: {
    type: "obd",
    label: "ELM327",
    ble: {
      name: /OBD|V-?LINK|VEEPEAK|ELM327/i,
      services: [SERIAL_PIPES.vgate.service, SERIAL_PIPES.vlinker.service],
    },
    wifi: { host: "192.168.0.10", port: 35000 },
    adapter: elm327Adapter,
    createSimulator: createElm327Simulator,
  },
  wican: {
    type: "obd",
    label: "WiCAN",
    wifi: { host: "192.168.80.1", port: 80 },
    adapter: wicanAdapter,
    createSimulator: createWicanSimulator,
  },
  hsfz: {
    type: "carwifi",
    label: "BMW ENET",
    wifi: { host: "", port: 6801 },
    adapter: hsfzAdapter,
    createSimulator: createHsfzSimulator,
  },
  exlap: {
    type: "carwifi",
    label: "EXLAP",
    wifi: { host: "", port: 25010, takesSignIn: true },
    adapter: exlapAdapter,
    createSimulator: createExlapSimulator,
  },
  gopro: {
    type: "actioncam",
    label: "GoPro",
    noDataAfterMs: 6000,
    ble: { name: /^GoPro/, services: [CONTROL_SERVICE] },
    adapter: goProAdapter,
    createSimulator: createGoProSimulator,
  },
  phone: { type: "phone", label: "GPS", needsFix: true, mayBeSilent: true, adapter: phoneAdapter },
};

/** `[{id, ...row}]` for one device type. */
export const protocolsOfType = (type) =>
  Object.entries(PROTOCOLS)
    .filter(([, row]) => row.type === type)
    .map(([id, row]) => ({ id, ...row }));

/**
 * Scan results for one type: recognised models first, then the strongest signal. Serial services
 * are shared by unrelated products, so any other named device is offered under the general protocol.
 */
export const rankScanResults = (type, found) => {
  const candidates = protocolsOfType(type).filter(({ ble }) => ble);
  const general = candidates.find(({ id }) => id === "nmea") ?? candidates[0];
  const recognise = ({ name, services }) =>
    candidates.find(
      ({ ble }) => ble.name?.test(name ?? "") || ble.services?.some((id) => services.includes(id)),
    );
  return found
    .map((device) => {
      const known = recognise(device);
      const { id: protocol, label } = known ?? general;
      return { ...device, protocol, model: known ? label : null };
    })
    .filter(({ name, model }) => name || model)
    .sort((a, b) => !a.model - !b.model || (b.rssi ?? -200) - (a.rssi ?? -200));
};
