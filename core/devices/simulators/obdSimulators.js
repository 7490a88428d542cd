import { createTextFramer, hexByte, toBytes } from "../protocols/bytes.js";
import { SERIAL_PIPES } from "../protocols/gatt.js";
import { createHsfzFramer, encodeHsfz, HSFZ } from "../protocols/hsfz.js";
import { PIDS, PIDS_PER_MAP } from "../protocols/obd.js";
import { serialSimulator } from "./serialSimulator.js";

const ENGINE_PIDS = [0x05, 0x0b, 0x0c, 0x0d, 0x11, 0x20, 0x33, 0x40, 0x42, 0x49, 0x5c];
const GEARBOX_PIDS = [0x0d];
const BUS_MS = 15;
// Unless told how many lines to expect, an ELM327 waits for more after the last one.
const TIMER_MS = 60;

/** An ECU's PID and data pair, or nothing for a PID that it lacks. */
const answerPid = (pid, supported, channels) => {
  if (pid !== 0 && !supported.includes(pid)) return [];
  if (pid % PIDS_PER_MAP === 0) {
    const bits = [0, 0, 0, 0];
    for (const index of supported.map((other) => other - pid - 1)) {
      if (index >= 0 && index < PIDS_PER_MAP) bits[index >> 3] |= 0x80 >> (index & 7);
    }
    return [pid, ...bits];
  }
  const { channel, bytes, scale, offset } = PIDS.get(pid);
  const raw = Math.min(256 ** bytes - 1, Math.round((channels[channel] - offset) / scale));
  return bytes === 1 ? [pid, raw] : [pid, raw >> 8, raw & 0xff];
};

const canFrames = (message) => {
  if (message.length <= 7) return [[message.length, ...message]];
  const frames = [[0x10, message.length, ...message.slice(0, 6)]];
  for (let at = 6; at < message.length; at += 7) {
    frames.push([0x20 + frames.length, ...[...message, ...Array(6).fill(0)].slice(at, at + 7)]);
  }
  return frames;
};

/** `car.ignition` can be switched while it runs. A clone takes neither batches nor line counts. */
export const createElm327Simulator = ({ playback, car = { ignition: true }, isClone = false }) =>
  serialSimulator(SERIAL_PIPES.generic, (peer) => {
    const defaults = { E: true, S: true, H: false };
    let settings = defaults;

    const configure = (command) => {
      if (command === "Z") settings = defaults;
      else if (/^[ESH][01]$/.test(command))
        settings = { ...settings, [command[0]]: command[1] === "1" };
      else if (!/^(L0|AT1|SP0|DPN|RV)$/.test(command)) return "?";
      return { Z: "\r\rELM327 v1.5", DPN: "A6", RV: "13.8V" }[command] ?? "OK";
    };

    const askCar = (command) => {
      const [, hex, hint] = /^01((?:[0-9A-F]{2}){1,6})(\d?)$/.exec(command) ?? [];
      if (!hex || (isClone && hint)) return ["?"];
      if (!car.ignition) return hex === "00" ? ["SEARCHING...", "UNABLE TO CONNECT"] : ["NO DATA"];
      if (isClone && hex.length > 2) return ["NO DATA"];
      const channels = playback.channels();
      const lines = Object.entries({ "7E9": GEARBOX_PIDS, "7E8": ENGINE_PIDS }).flatMap(
        ([id, pids]) => {
          const pairs = [...toBytes(hex, "hex")].flatMap((pid) => answerPid(pid, pids, channels));
          if (pairs.length === 0) return [];
          const rows = settings.H
            ? canFrames([0x41, ...pairs]).map((frame) => [id, ...frame.map(hexByte)])
            : [[0x41, ...pairs].map(hexByte)];
          return rows.map((row) => row.join(settings.S ? " " : ""));
        },
      );
      return lines.length > 0 ? lines.slice(0, Number(hint) || undefined) : ["NO DATA"];
    };

    const onText = (text) => {
      const command = text.replace(/\s/g, "").toUpperCase();
      const echo = settings.E ? `${text}\r` : "";
      const isSetting = command.startsWith("AT");
      const lines = isSetting ? [configure(command.slice(2))] : askCar(command);
      const waitMs = isSetting || command.length % 2 ? BUS_MS : TIMER_MS;
      peer.after(waitMs, () => peer.send(toBytes(`${echo}${lines.join("\r")}\r\r>`)));
    };
    return createTextFramer({ end: 0x0d, maxBytes: 64, onText, onOverflow: () => {} }).push;
  });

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
