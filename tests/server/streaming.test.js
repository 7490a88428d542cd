import { caller, seedUser, signUp } from "../support/api.js";
import { describeOnBothDatabases } from "../support/databases.js";
import { createPaddock, lapNumbered, openRawSocket } from "../support/liveStream.js";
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

let paddock, until;
beforeEach(() => {
  ({ until } = paddock = createPaddock());
});
afterEach(() => paddock.close());

describeOnBothDatabases(
  "streaming to Podium",
  (server) => {
    const open = (user) => openRawSocket(server.url, "/live", user);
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

    test("signed out there is no stream", async () => {
      expect((await caller(server.url)("PUT", "/me/streaming-key", { key: KEY })).status).toBe(401);
      expect((await caller(server.url)("DELETE", "/me/streaming-key")).status).toBe(401);
      await expect(open({})).rejects.toThrow("401");
    });

    test("a bare sample sent at once is relayed, and a malformed one is named", async () => {
      const { send, closed } = await open(await driver());
      send(SAMPLE);
      await until(() => podium.samples, [{}]);
      expect(podium.samples[0]).toEqual({
        Interval: 95_000,
        Utc: expect.any(Number),
        Latitude: 36.584512,
        Longitude: -121.753901,
        Speed: 162,
        Distance: 3.5981,
      });
      send({ ...SAMPLE, lat: 91 });
      expect(await closed).toEqual([4400, expect.stringMatching(/^lat: /)]);
    });

    test("a new stream replaces the last, and deleting cloud data ends it", async () => {
      const user = await driver();
      const [first, second] = [await open(user), await open(user)];
      expect(await first.closed).toEqual([4409, "replaced"]);
      await user.call("DELETE", "/me/data");
      expect(await second.closed).toEqual([4404, "noKey"]);
      expect((await user.call("GET", "/streaming")).body.hasKey).toBe(false);
    });

    // The rest waits for the relay's 5 s, and stores nothing new.
    if (server.database !== "SQLite") return;

    test("Podium's outage holds up no watcher, and costs Podium no sample or lap", async () => {
      const linkKey = "ab".repeat(16);
      const unshared = paddock.drive(server.url, await driver(), { audience: {} });
      unshared.stream.addFix({ ...SAMPLE, tMs: 1 }, {});
      const car = paddock.drive(server.url, await driver(), {
        audience: { linkKey, podium: true },
      });
      const drive = (from, to, lapNumber) => {
        for (let tMs = from; tMs < to; tMs += 100)
          car.stream.addFix({ ...SAMPLE, tMs }, { lapNumber });
      };
      drive(89_000, 89_500, 1);
      await until(() => [podium.samples.length, unshared.state], [5, "unheard"]);
      const look = paddock.watch(server.url, { linkKey });
      await until(look, { cars: [{}] });

      podium.setDown(true);
      await until(() => car, { state: "live", reach: { podium: "down" } });
      drive(89_500, 90_000, 1);
      for (const valid of [true, false]) {
        car.laps[0] = lapNumbered(1, { valid });
        await until(look, { cars: [{ laps: [{ valid }] }] });
      }
      drive(90_100, 90_600, 2);
      car.stream.stop();
      await until(() => [car.stream.isOver(), podium.samples.length], [true, 5]);

      podium.setDown(false);
      await until(() => [new Set(podium.samples.map(({ Interval }) => Interval)).size], [16]);
      expect(podium.samples.filter(({ Interval }) => Interval === 90_000)).toMatchObject([
        { Utc: 1_718_461_800_000, CurrentLap: 2, LapCount: 1, LapTime: 1.5 },
      ]);
    });
  },
  withPlatform,
);

test("with no platform configured, the server says so and takes a bare stream", async () => {
  const server = await startServer();
  try {
    const user = await signUp(server.url);
    expect((await user.call("GET", "/streaming")).body).toEqual({
      hasPlatform: false,
      hasKey: false,
    });
    const { send, heard } = await openRawSocket(server.url, "/live", user);
    send(SAMPLE);
    send({ type: "lap", sessionId: "s", number: 1, startMs: 4950, timeMs: 90_000 });
    send({ type: "start", sessionId: "next", startedAt: Date.now() });
    await until(() => heard, [{ type: "ready" }, { type: "ack", count: 2 }]);
  } finally {
    await server.stop();
  }
});
