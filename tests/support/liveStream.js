import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import WebSocket from "ws";
import { LIVE_PATH, WATCH_PATH } from "../../core/api/liveStream.js";
import { createCrewFeed } from "../../src/services/cloud/live/crewFeed.js";
import { openLiveSocket } from "../../src/services/cloud/live/liveSocket.js";
import { createLiveStream } from "../../src/services/cloud/live/liveStream.js";

export const LAP_MS = 90_000;

export const lapNumbered = (number, changes) => ({
  number,
  startMs: (number - 1) * LAP_MS,
  timeMs: LAP_MS,
  valid: true,
  ...changes,
});

/** The app's stream of a made-up session. Change `laps`, `view` or `track`, and it follows. */
export const streamSession = (network, { laps = [], sessionId, ...options }) => {
  const car = { laps, view: { hasFix: true, concerns: [] }, track: { name: "Ring" }, heard: [] };
  car.stream = createLiveStream({
    session: {
      id: sessionId ?? "0b0e7a52-3a52-4c0e-9d55-0c6a1f6f7e11",
      startedAt: 1_718_461_710_000,
      options: {},
    },
    run: { nowMs: network.now, laps: () => car.laps, view: () => car.view, track: () => car.track },
    channels: ["oilBar", "coolantC", "oilC", "batteryV", "rpm", "throttlePct"],
    network,
    onState: (status) => Object.assign(car, status),
    onCrewMessage: (message) => car.heard.push(message),
    ...options,
  });
  return car;
};

/** A socket as another program would open it. `heard` gathers what it is sent. */
export const openRawSocket = async (url, path, { token }) => {
  const headers = token && { authorization: `Bearer ${token}` };
  const socket = new WebSocket(url.replace("http", "ws") + path, { headers });
  const heard = [];
  socket.on("message", (text) => heard.push(JSON.parse(text)));
  const closed = new Promise((resolve) =>
    socket.on("close", (code, reason) => resolve([code, String(reason)])),
  );
  await once(socket, "open");
  return { socket, heard, closed, send: (message) => socket.send(JSON.stringify(message)) };
};

/** The app's own streams and feeds against real servers. Their clock moves only by `pass`. */
export const createPaddock = () => {
  const [cars, feeds] = [[], []];
  let clock = 0;

  const networkOf = (url, credentials) => ({
    traffic: { check: () => ({ allowed: true }), isMetered: () => false, record: () => {} },
    isOnline: () => true,
    now: () => clock,
    connect: (handlers) => openLiveSocket({ WebSocket, url, ...credentials, ...handlers }),
  });

  return {
    pass: (ms) => (clock += ms),
    drive: (url, { token }, options) => {
      cars.push(streamSession(networkOf(url + LIVE_PATH, { token }), options));
      return cars.at(-1);
    },
    /** Gives the function that looks at the feed. */
    watch: (url, { token, linkKey }) => {
      feeds.push(createCrewFeed(networkOf(url + WATCH_PATH, { token, linkKey })));
      return feeds.at(-1).look;
    },
    /** Keeps them all turning until `read()` matches. */
    until: async (read, expected) => {
      for (const deadline = Date.now() + 20_000; ; await sleep(10)) {
        for (const { stream } of cars) {
          stream.reportNow();
          stream.turn();
        }
        feeds.forEach((feed) => feed.look());
        try {
          return expect(await read()).toMatchObject(expected);
        } catch (error) {
          if (Date.now() > deadline) throw error;
        }
      }
    },
    close: () => {
      cars.forEach(({ stream }) => stream.abort());
      feeds.forEach((feed) => feed.close());
    },
  };
};
