import { createConnection } from "node:net";
import { serveSimulation } from "../../../bin/simulatorServer.js";
import { createClock } from "../../../core/devices/clock.js";
import { createTcpTransport } from "../../../src/services/devices/transports/tcpTransport.js";
import { connectSimulated, simulationOf } from "../../support/devices.js";

const clock = createClock();
const tcp = createTcpTransport({ createConnection, clock });

const until = async (isDone) => {
  while (!isDone()) await new Promise((resolve) => setTimeout(resolve, 20));
};

const connectOverSocket = async (protocol) => {
  const simulation = simulationOf(protocol, { clock });
  const server = await serveSimulation(simulation);
  const record = { transport: "wifi", address: `127.0.0.1:${server.port}` };
  const settings = { clock, simulation, record, faults: ["split"], transports: () => ({ tcp }) };
  return { server, ...connectSimulated(protocol, settings) };
};

test.each([
  ["nmea", "speedKph", 108],
  ["ubx", "speedKph", 108],
  ["racecapture", "rpm", 5982],
  ["elm327", "rpm", 5982],
  ["wican", "rpm", 5982],
  ["hsfz", "rpm", 5982],
  ["exlap", "rpm", 5982],
])("%s is read over a real socket, and its loss is noticed", async (protocol, channel, value) => {
  const { server, device } = await connectOverSocket(protocol);
  try {
    await until(() => channel in device.snapshot().values);
    expect(device.snapshot().values[channel]).toBeCloseTo(value, -1);
    await server.close();
    await until(() => device.status() === "disconnected");
    expect(device.snapshot().counts.drops).toBe(1);
  } finally {
    device.disconnect();
    await server.close();
  }
});

test("a closed port is told apart from a wrong network", async () => {
  const server = await serveSimulation(simulationOf("nmea", { clock }));
  await server.close();
  await expect(tcp.connect(`127.0.0.1:${server.port}`)).rejects.toMatchObject({
    code: "refused",
  });
});
