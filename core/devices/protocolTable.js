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
import { createElm327Simulator } from "./simulators/elm327Simulator.js";
import { createExlapSimulator } from "./simulators/exlapSimulator.js";
import {
  createNmeaSimulator,
  createRaceBoxSimulator,
  createRaceChronoSimulator,
  createUbxSimulator,
} from "./simulators/gnssSimulators.js";
import { createHsfzSimulator, createWicanSimulator } from "./simulators/obdSimulators.js";
import { createRaceCaptureSimulator } from "./simulators/raceCaptureSimulator.js";

const OBD_NAME = /OBD|V-?LINK|VEEPEAK|ELM327/i;
const wican = { type: "obd", adapter: wicanAdapter };
const receiver = { type: "gnss", adapter: gnssAdapter, needsFix: true };

/**
 * Every kind of device. `ble` and `classic` say how it is recognised on each kind of Bluetooth, and
 * `wifi` holds its usual address. A kind without one of them is not offered on that transport.
 * `reads` lists the car channels that the driver can set up. `variants` are further simulators.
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
    classic: { name: /XGPS|Garmin GLO|Qstarz|GPS|GNSS/i },
    createSimulator: createNmeaSimulator,
    variants: { xgps: { label: "Dual XGPS160", transport: "classic" } },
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
    reads: ["can"],
    adapter: raceChronoAdapter,
    createSimulator: createRaceChronoSimulator,
  },
  elm327: {
    type: "obd",
    label: "ELM327",
    ble: {
      name: OBD_NAME,
      services: [SERIAL_PIPES.vgate.service, SERIAL_PIPES.vlinker.service],
    },
    wifi: { host: "192.168.0.10", port: 35000 },
    classic: { name: OBD_NAME },
    reads: ["standard", "request", "can"],
    adapter: elm327Adapter,
    createSimulator: createElm327Simulator,
    variants: { obdlink: { label: "OBDLink MX+", transport: "classic", options: { isStn: true } } },
  },
  wican: {
    ...wican,
    label: "WiCAN",
    wifi: { host: "192.168.80.1", port: 80 },
    createSimulator: createWicanSimulator,
  },
  wicanPro: { ...wican, label: "WiCAN Pro", wifi: { host: "192.168.0.10", port: 80 } },
  hsfz: {
    type: "carwifi",
    label: "BMW ENET",
    wifi: { host: "", port: 6801 },
    reads: ["standard"],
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

/** `[{id, variant, label}]` for one device type. */
export const simulatorsOfType = (type) =>
  protocolsOfType(type)
    .filter(({ createSimulator }) => createSimulator)
    .flatMap(({ id, label, variants = {} }) => [
      { id, label },
      ...Object.entries(variants).map(([variant, other]) => ({ id, variant, label: other.label })),
    ]);

/**
 * Scan results for one type: recognised models first, then the strongest signal. Serial services
 * are shared by unrelated products, so any other named device is offered under the general protocol.
 */
export const rankScanResults = (type, found, transport = "ble") => {
  const candidates = protocolsOfType(type).filter((row) => row[transport]);
  const general = candidates.find(({ id }) => id === "nmea") ?? candidates[0];
  const recognise = ({ name, services }) =>
    candidates.find(
      ({ [transport]: signs }) =>
        signs.name?.test(name ?? "") || signs.services?.some((id) => services.includes(id)),
    );
  return found
    .map((device) => {
      const known = recognise(device);
      const { id: protocol, label } = known ?? general;
      return { ...device, protocol, transport, model: known ? label : null };
    })
    .filter(({ name, model }) => name || model)
    .sort((a, b) => !a.model - !b.model || (b.rssi ?? -200) - (a.rssi ?? -200));
};
