import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createConnection } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createGnssParser } from "../../core/devices/protocols/gnssStream.js";
import { RACEBOX_DATA } from "../../core/devices/protocols/ubx.js";
import { encodeUbxFix } from "../../core/devices/simulators/gnssSimulators.js";
import { STRAIGHT } from "../support/devices.js";

const COMMAND = ["bin/laptimer.js", "simulate"];

test("replays a RaceBox capture as NMEA on loopback", async () => {
  const folder = mkdtempSync(join(tmpdir(), "laptimer-simulate-"));
  const log = join(folder, "drive.ubx");
  const frames = STRAIGHT.map((fix) =>
    encodeUbxFix(RACEBOX_DATA, { ...fix, tMs: fix.tMs + 1.8e12 }),
  );
  writeFileSync(log, Buffer.concat(frames));
  const child = spawn(process.execPath, [...COMMAND, "nmea", "--log", log, "--fault", "split"]);
  try {
    const [line] = await once(child.stdout, "data");
    const socket = createConnection(Number(/127\.0\.0\.1:(\d+)/.exec(line)[1]), "127.0.0.1");
    const fix = await new Promise((resolve) => {
      socket.on("data", createGnssParser({ onSample: (one) => one.fix && resolve(one.fix) }).push);
    });
    socket.destroy();
    expect(fix).toMatchObject({ lon: -3.5, speedKph: expect.closeTo(108, 1) });
  } finally {
    child.kill();
    rmSync(folder, { recursive: true });
  }
});

test.each([
  [["toaster"], /Use one of: nmea, ubx, racecapture, elm327/],
  [["nmea", "--fault", "melt"], /No fault "melt"/],
  [["nmea", "--port", "http"], /--port must be a number/],
])("refuses %j", (args, message) => {
  const { status, stderr } = spawnSync(process.execPath, [...COMMAND, ...args], {
    encoding: "utf8",
  });
  expect([status, stderr]).toEqual([1, expect.stringMatching(message)]);
});
