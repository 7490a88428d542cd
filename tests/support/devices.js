import { randomUUID } from "node:crypto";
import { createClock } from "../../core/devices/clock.js";
import { PROTOCOLS } from "../../core/devices/protocolTable.js";
import { createPlayback } from "../../core/devices/simulators/playback.js";
import { createSimulatedDevice } from "../../core/devices/simulators/simulatedDevice.js";
import { simulatedRecord } from "../../src/services/devices/deviceRecords.js";
import { createSupervisedDevice } from "../../src/services/devices/supervisedDevice.js";

export const hex = (text) => Buffer.from(text.replace(/\s/g, ""), "hex");

/** Two minutes north at 108 km/h and 25 Hz. The simulated engine turns at 5982 rpm. */
export const STRAIGHT = Array.from({ length: 3000 }, (_, index) => ({
  tMs: index * 40,
  lat: 48 + (index * 1.2) / 111_195,
  lon: -3.5,
  speedKph: 108,
  heading: 0,
  accuracyM: 0.6,
}));

/** A simulator of `protocol` in a car that drives `fixes`. */
export const simulationOf = (protocol, { clock, fixes = STRAIGHT, ...options }) => {
  const playback = createPlayback(fixes, clock);
  const simulator = PROTOCOLS[protocol].createSimulator({ clock, playback, ...options });
  return createSimulatedDevice({ clock, simulator });
};

/** The real adapter, supervised, connected to a simulator; `transports` may replace the way there. */
export const connectSimulated = (protocol, settings = {}) => {
  const { record, faults = [], transports, clock = createClock(), ...options } = settings;
  const simulation = options.simulation ?? simulationOf(protocol, { clock, ...options });
  faults.forEach((fault) => simulation.setFault(fault, true));
  const [samples, logged] = [[], []];
  const device = createSupervisedDevice({
    record: { id: protocol, ...simulatedRecord(protocol), ...record },
    protocol: PROTOCOLS[protocol],
    transports: { newId: randomUUID, ...simulation.transports, ...transports?.(simulation) },
    clock,
    log: (event, details) => logged.push({ event, ...details }),
  });
  device.subscribe((sample) => samples.push(sample));
  device.connect();
  return { device, simulation, samples, logged, clock };
};

/** Fake time for a test file. Returns the function that lets some pass. */
export const withFakeTime = () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 5, 13, 23, 59, 50) }));
  afterEach(() => jest.useRealTimers());
  return (ms) => jest.advanceTimersByTimeAsync(ms);
};

/** Connects over TCP and keeps every request that the car is sent. */
export const connectOverheard = (protocol, options) => {
  const sent = [];
  const transports = ({ transports: { tcp } }) => ({
    tcp: {
      connect: async (...args) => {
        const socket = await tcp.connect(...args);
        return {
          ...socket,
          write: (bytes) => sent.push(Buffer.from(bytes)) && socket.write(bytes),
        };
      },
    },
  });
  return {
    sent,
    ...connectSimulated(protocol, {
      transports,
      ...options,
      record: { transport: "wifi", ...options?.record },
    }),
  };
};
