// Podium's telemetry socket: plain TCP, one JSON object a line.
import { connect } from "node:net";
import { createInterface } from "node:readline";

const DEFAULT_PORT = 8080;
const AUTH_TIMEOUT_MS = 10_000;
const MAX_UNSENT_BYTES = 4 * 2 ** 20;

const PODIUM_FIELDS = [
  ["Interval", "ms", 0],
  ["Utc", "ms", 0],
  ["Latitude", "Degrees", 6, -180, 180],
  ["Longitude", "Degrees", 6, -180, 180],
  ["Speed", "kph", 2, 0, 400],
  ["Distance", "km", 4],
  ["LapCount", "", 0],
  ["CurrentLap", "", 0],
  ["LapTime", "Min", 4],
  ["ElapsedTime", "Min", 4],
  ["PredTime", "Min", 4],
].map(([nm, ut, prec, min = 0, max = 0]) => ({ nm, ut, min, max, prec, sr: 10 }));

/** The values that are present, in the channels' order, and then the mask that says which. */
const packed = (values) => {
  const data = [];
  let mask = 0;
  PODIUM_FIELDS.forEach(({ nm, prec }, index) => {
    if (!Number.isFinite(values[nm])) return;
    data.push(Math.round(values[nm] * 10 ** prec) / 10 ** prec);
    mask |= 1 << index;
  });
  return [...data, mask];
};

const parseLine = (line) => {
  try {
    return JSON.parse(line) ?? {};
  } catch {
    return {};
  }
};

/** `code` is "refused", "hungUp" (which is also how a wrong key is answered) or "unreachable". */
export class PlatformError extends Error {
  constructor(code) {
    super(`The track platform: ${code}`);
    this.code = code;
  }
}

/**
 * Signs in with a streaming key, and resolves to `{send(values), close()}`. `onTaken(count)` hears
 * how many samples the platform has confirmed, and `onClose` that the link has gone.
 */
export const openPodiumLink = ({ url, appName, appVersion, key, onTaken, onClose }) =>
  new Promise((resolve, reject) => {
    const { hostname, port } = new URL(url);
    const socket = connect({
      host: hostname.replace(/^\[|\]$/g, ""),
      port: Number(port) || DEFAULT_PORT,
      noDelay: true,
    });
    const write = (message) => socket.write(`${JSON.stringify(message)}\n`);
    let failure = "unreachable";
    let firstTick = null;
    let sentCount = 0;
    const timer = setTimeout(() => {
      failure = "unreachable";
      socket.destroy();
    }, AUTH_TIMEOUT_MS);

    const send = (values) => {
      write({ s: { t: firstTick + sentCount++, d: packed(values) } });
      if (socket.writableLength > MAX_UNSENT_BYTES) socket.destroy();
    };

    const answerAuth = ({ status, lt }) => {
      if (status !== "ok") {
        failure = "refused";
        socket.destroy();
        return;
      }
      clearTimeout(timer);
      // `lt` is the last tick that the platform holds from an earlier connection.
      firstTick = lt > 0 ? lt + 1 : 0;
      write({ s: { meta: PODIUM_FIELDS } });
      resolve({ send, close: () => socket.destroy() });
    };

    socket.on("connect", () => {
      failure = "hungUp";
      const auth = { deviceId: key, apiVer: 1.1, device: appName, ver: appVersion, sn: "0" };
      write({ cmd: { auth } });
    });
    createInterface({ input: socket })
      // "close" follows every error.
      .on("error", () => {})
      .on("line", (line) => {
        const message = parseLine(line);
        if (firstTick === null) {
          if (message.status) answerAuth(message);
        } else if (Number.isFinite(message.hb?.lt)) {
          onTaken?.(Math.max(0, Math.min(sentCount, message.hb.lt - firstTick + 1)));
        }
      });
    socket.on("error", () => {});
    socket.on("close", () => {
      clearTimeout(timer);
      if (firstTick === null) reject(new PlatformError(failure));
      else onClose?.();
    });
  });
