import { once } from "node:events";
import WebSocket from "ws";
import { openLiveSocket } from "../../src/services/cloud/live/liveSocket.js";
import { createLiveStream } from "../../src/services/cloud/live/liveStream.js";
import { caller, seedUser } from "../support/api.js";
import { describeOnBothDatabases } from "../support/databases.js";
import { startPodium } from "../support/podium.js";
import { startServer } from "../support/server.js";

const KEY = "good-Kx7pQ2";
const SAMPLE = {
  type: "sample",
  sessionId: "s",
  tMs: 95_000,
  lat: 36.584512,
  lon: -121.753901,
  speedKph: 162,
  distM: 3598.1,
};

let podium;
const withPlatform = async () => {
  podium ??= await startPodium();
  return { PLATFORM_STREAM_URL: podium.url };
};
beforeEach(() => podium?.samples.splice(0));
afterAll(() => podium.stop());

const until = async (isSo) => {
  for (let tries = 0; tries < 2000 && !isSo(); tries++)
    await new Promise((wake) => setTimeout(wake, 10));
  expect(isSo()).toBe(true);
};

describeOnBothDatabases(
  "live streaming",
  (server) => {
    const open = (token) =>
      new WebSocket(`${server.url.replace("http", "ws")}/live`, {
        headers: token && { authorization: `Bearer ${token}` },
      });
    const closing = async (socket) => {
      const [code, reason] = await once(socket, "close");
      return [code, String(reason)];
    };
    const driver = async () => {
      const user = await seedUser(server);
      expect((await user.call("PUT", "/me/streaming-key", { key: ` ${KEY} ` })).status).toBe(204);
      return user;
    };

    test("a key is checked with the platform, stored encrypted and never sent back", async () => {
      const stranger = await seedUser(server);
      const refused = await stranger.call("PUT", "/me/streaming-key", { key: "wrong" });
      expect(refused).toMatchObject({ status: 422, body: { code: "key_refused" } });

      const user = await driver();
      expect(podium.auths.at(-1)).toMatchObject({ deviceId: KEY, device: "Lap Timer" });
      expect((await user.call("GET", "/streaming")).body).toEqual({
        hasPlatform: true,
        hasKey: true,
      });
      expect((await stranger.call("GET", "/streaming")).body.hasKey).toBe(false);
      const stored = JSON.stringify(
        await server.db.selectFrom("streamingKeys").selectAll().execute(),
      );
      for (const form of ["utf8", "hex", "base64"])
        expect(stored).not.toContain(Buffer.from(KEY).toString(form));
    });

    test("signed out or with no key there is no stream", async () => {
      expect((await caller(server.url)("PUT", "/me/streaming-key", { key: KEY })).status).toBe(401);
      expect((await caller(server.url)("DELETE", "/me/streaming-key")).status).toBe(401);
      expect((await once(open(), "error"))[0].message).toMatch(/401/);
      expect(await closing(open((await seedUser(server)).token))).toEqual([4404, "noKey"]);
    });

    test("a bare sample sent at once is relayed, and a malformed one is named", async () => {
      const socket = open((await driver()).token);
      await once(socket, "open");
      socket.send(JSON.stringify(SAMPLE));
      await until(() => podium.samples.length === 1);
      expect(podium.samples[0]).toEqual({
        Interval: 95_000,
        Utc: expect.any(Number),
        Latitude: 36.584512,
        Longitude: -121.753901,
        Speed: 162,
        Distance: 3.5981,
      });
      socket.send(JSON.stringify({ ...SAMPLE, lat: 91 }));
      expect(await closing(socket)).toEqual([4400, expect.stringMatching(/^lat: /)]);
    });

    test("deleting cloud data removes the key and ends the stream", async () => {
      const user = await driver();
      const socket = open(user.token);
      await once(socket, "message");
      const closed = closing(socket);
      await user.call("DELETE", "/me/data");
      expect(await closed).toEqual([4404, "noKey"]);
      expect((await user.call("GET", "/streaming")).body.hasKey).toBe(false);
    });

    test("the app's stream brings every sample and lap through a platform outage", async () => {
      const { token } = await driver();
      const states = [];
      let clock = 0;
      const stream = createLiveStream({
        session: { id: "s", startedAt: 1_718_461_710_000 },
        connect: (handlers) =>
          openLiveSocket({ WebSocket, serverUrl: server.url, token, ...handlers }),
        traffic: { check: () => ({ allowed: true }), isMetered: () => false, record: () => {} },
        now: () => clock,
        onState: (state) => states.push(state),
      });
      const drive = (from, to, lapNumber) => {
        for (let tMs = from; tMs < to; tMs += 100) stream.addFix({ ...SAMPLE, tMs }, { lapNumber });
      };
      drive(94_000, 94_500, 1);
      await until(() => podium.samples.length === 5);
      podium.hangUp();
      await until(() => states.at(-1) === "waiting");
      drive(94_500, 95_000, 1);
      stream.addLap({ number: 1, startMs: 4950, timeMs: 90_000 });
      drive(95_000, 95_500, 2);
      clock = 5000;
      stream.stop();
      await until(stream.isOver);

      expect(new Set(podium.samples.map(({ Interval }) => Interval)).size).toBe(16);
      expect(podium.samples.at(-1)).toMatchObject({
        Utc: 1_718_461_805_300,
        CurrentLap: 2,
        LapCount: 1,
        LapTime: 1.5,
      });
    });
  },
  withPlatform,
);

test("with no platform configured, the server says so", async () => {
  const server = await startServer();
  try {
    expect((await caller(server.url)("GET", "/streaming")).body).toEqual({
      hasPlatform: false,
      hasKey: false,
    });
  } finally {
    await server.stop();
  }
});
