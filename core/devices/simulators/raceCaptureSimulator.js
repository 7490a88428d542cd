import { toBytes } from "../protocols/bytes.js";
import { createJsonLineFramer } from "../protocols/raceCapture.js";

const RATES = [1, 5, 10, 25, 50];
const SLOW_EVERY = 10;

// Name, unit, value, and whether it is left out of most records.
const COLUMNS = [
  ["Interval", "ms", ({ uptimeMs }) => uptimeMs],
  ["Utc", "ms", ({ tMs }) => tMs],
  ["Battery", "Volts", ({ batteryV }) => batteryV, true],
  ["AccelX", "G", ({ longitudinalG }) => longitudinalG],
  ["AccelY", "G", ({ lateralG }) => lateralG],
  ["Latitude", "Degrees", ({ lat }) => lat],
  ["Longitude", "Degrees", ({ lon }) => lon],
  ["Speed", "mph", ({ wheelSpeedKph }) => wheelSpeedKph / 1.609344],
  ["GPSSats", "", () => 12],
  ["GPSQual", "", () => 2],
  ["RPM", "", ({ rpm }) => Math.round(rpm)],
  ["Brake", "PSI", ({ brakeBar }) => brakeBar * 14.5038],
  ["EngineTemp", "F", ({ coolantC }) => coolantC * 1.8 + 32, true],
];

export const createRaceCaptureSimulator = ({ playback, clock }) => {
  const bootMs = clock.now() - 60_000;
  const onTcp = (peer) => {
    const send = (message) => peer.send(toBytes(`${JSON.stringify(message)}\r\n`));
    let isStreaming = false;
    let count = 0;

    playback.follow(peer, (fix, channels) => {
      if (!isStreaming) return;
      const state = { ...fix, ...channels, uptimeMs: fix.tMs - bootMs };
      const isSlowDue = count++ % SLOW_EVERY === 0;
      const due = COLUMNS.filter(([, , , isSlow]) => isSlowDue || !isSlow);
      const mask = due.reduce((bits, column) => bits | (1 << COLUMNS.indexOf(column)), 0);
      const values = due.map(([, , read]) => Number(read(state).toFixed(6)));
      send({ s: { t: state.uptimeMs, d: [...values, mask] } });
    });

    const onCommand = (command) => {
      const [name] = Object.keys(command);
      if (name === "getMeta") send({ meta: COLUMNS.map(([nm, ut]) => ({ nm, ut, sr: 25 })) });
      else {
        if (name === "setTelemetry") isStreaming = RATES.includes(command[name]?.rate);
        send({ [name]: { rc: name === "setTelemetry" ? 1 : 0 } });
      }
    };
    // The logger ends a command at CR; a bare LF does not.
    return createJsonLineFramer(onCommand, () => {}, 0x0d).push;
  };
  return { onTcp };
};
