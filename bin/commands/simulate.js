import { readFile } from "node:fs/promises";
import { createClock } from "../../core/devices/clock.js";
import { PROTOCOLS } from "../../core/devices/protocolTable.js";
import { createPlayback } from "../../core/devices/simulators/playback.js";
import { createSimulatedDevice } from "../../core/devices/simulators/simulatedDevice.js";
import { simulatedFixes } from "../../core/devices/simulators/simulatedDrive.js";
import { readLog } from "../../core/logFormats/readLog.js";
import { serveSimulation } from "../simulatorServer.js";

// A camera is controlled over Bluetooth, but serves its clips over HTTP.
const SERVED = Object.keys(PROTOCOLS).filter(
  (id) => (PROTOCOLS[id].wifi && PROTOCOLS[id].createSimulator) || id === "gopro",
);
// These would leave nothing to see if they were always on, so they come and go.
const OUTAGES = ["stall", "powerOff"];

export const simulate = async (device, { log, port = "0", fault: faults = [] }) => {
  if (!SERVED.includes(device)) {
    throw new Error(`No simulated device "${device}". Use one of: ${SERVED.join(", ")}`);
  }
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    throw new Error(`--port must be a number from 0 to 65535, not "${port}"`);
  }
  const clock = createClock();
  const playback = createPlayback(
    log ? readLog(await readFile(log)).fixes : simulatedFixes(),
    clock,
  );
  const { label, createSimulator } = PROTOCOLS[device];
  const simulation = createSimulatedDevice({
    clock,
    simulator: createSimulator({ clock, playback }),
  });
  faults.forEach((fault) => simulation.setFault(fault, !OUTAGES.includes(fault)));

  const server = await serveSimulation(simulation, Number(port));
  console.log(`Simulated ${label} listening on 127.0.0.1:${server.port}`);

  for (const fault of faults.filter((name) => OUTAGES.includes(name))) {
    simulation.repeatFault(fault, (isOn) => console.log(`${fault} ${isOn ? "begins" : "ends"}`));
  }
};
