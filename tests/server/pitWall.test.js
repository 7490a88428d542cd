import { randomBytes, randomUUID } from "node:crypto";
import { sql } from "kysely";
import { seedUser } from "../support/api.js";
import { describeOnBothDatabases } from "../support/databases.js";
import { createPaddock, lapNumbered, openRawSocket } from "../support/liveStream.js";
import { startServer } from "../support/server.js";

const newKey = () => randomBytes(16).toString("hex");
const lapsUpTo = (count) => Array.from({ length: count }, (_, index) => lapNumbered(index + 1));
const CUT = { valid: false, invalidReason: "cut" };

describeOnBothDatabases("the pit wall", (server) => {
  let paddock, until, driver, crew, teamId;

  const join = async () => {
    const user = await seedUser(server);
    await crew.call("POST", `/teams/${teamId}/invites`, { handle: user.handle });
    return user;
  };
  const goLive = async (user, options) => {
    const car = paddock.drive(server.url, user, { audience: { teamId }, ...options });
    await until(() => car, { state: "live" });
    return car;
  };
  const watchCars = async (who, count = 1, url = server.url) => {
    const look = paddock.watch(url, who);
    await until(look, { state: "open", cars: Array(count).fill({}) });
    return look;
  };

  beforeEach(async () => {
    ({ until } = paddock = createPaddock());
    crew = await seedUser(server);
    teamId = (await crew.call("POST", "/teams", { name: "Night shift" })).body.id;
    driver = await join();
  });
  afterEach(() => paddock.close());

  test("a late joiner gets the laps so far, and then each change", async () => {
    const car = await goLive(driver, { laps: lapsUpTo(3) });
    const overheating = { channel: "coolantC", value: 121, raisedAtMs: 0, isStale: false };
    car.view = { hasFix: true, driver: "Ana", stintMs: 60_000, concerns: [overheating] };
    car.stream.addChannels({ tMs: 0, channels: { rpm: 6100, brakeBar: 40 } });
    car.stream.addFix({ tMs: 0, lat: 52, lon: -1 }, { deltaMs: -250, predictedMs: 89_750 });

    const look = await watchCars(crew);
    const readings = [
      { channel: "rpm", value: 6100, isRaised: false },
      { channel: "coolantC", value: 121, isRaised: true },
    ];
    const figures = { deltaMs: -250, predictedMs: 89_750, place: { lat: 52 }, driver: "Ana" };
    await until(look, { cars: [{ ...figures, readings, trackName: "Ring", laps: lapsUpTo(3) }] });

    car.laps[0] = lapNumbered(1, CUT);
    await until(look, { cars: [{ laps: [CUT, {}, {}], bestLap: { number: 2 } }] });
    car.laps = [lapNumbered(1, { timeMs: 61_000 })];
    car.stream.stop();
    await until(look, { cars: [{ laps: [{ timeMs: 61_000 }], standing: "ended", deltaMs: null }] });
    await until(await watchCars(crew), { cars: [{ laps: [{ timeMs: 61_000 }] }] });
  });

  test("only the chosen team watches, and only while both are in it", async () => {
    const [second, mechanic] = [await join(), await join()];
    const [look, mechanicsLook] = [await watchCars(crew, 0), await watchCars(mechanic, 0)];
    await goLive(await join(), { audience: { linkKey: newKey() } });
    const stranger = await seedUser(server);
    const intruder = paddock.drive(server.url, stranger, { audience: { teamId } });
    await until(() => intruder, { state: "unheard" });
    const [car, secondCar] = [await goLive(driver), await goLive(second)];
    await until(mechanicsLook, { cars: [{}, {}] });
    expect((await stranger.call("GET", "/live/cars")).body).toMatchObject([
      { handle: stranger.handle },
    ]);
    await expect(openRawSocket(server.url, "/live/watch", {})).rejects.toThrow("401");

    const { heard, socket } = await openRawSocket(server.url, "/live/watch", mechanic);
    await until(() => heard.flat().filter(({ type }) => type === "cars"), [{}]);
    await crew.call("DELETE", `/teams/${teamId}/members/${mechanic.id}`);
    car.laps.push(lapNumbered(1));
    await until(mechanicsLook, { cars: [] });
    await second.call("POST", `/teams/${teamId}/leave`);
    await until(look, { cars: [{ handle: driver.handle, laps: [{}] }] });
    await until(() => secondCar, { state: "unheard" });
    expect(heard.flat().filter(({ type }) => type === "lap")).toEqual([]);
    socket.close();

    await crew.call("POST", "/auth/signout");
    await until(look, { state: "signedOut", cars: [] });
  });

  test("a link works from Go until it is revoked, and stays revoked", async () => {
    const [linkKey, nextKey] = [newKey(), newKey()];
    const look = paddock.watch(server.url, { linkKey });
    await until(look, { state: "notLive" });
    const car = await goLive(driver, { audience: { linkKey } });
    paddock.pass(5000);
    await until(look, { cars: [{ handle: driver.handle }] });
    const copycat = paddock.drive(server.url, crew, { audience: { linkKey } });
    await until(() => copycat, { state: "unheard" });
    const stored = await server.db.selectFrom("liveCars").selectAll().execute();
    expect(JSON.stringify(stored)).not.toContain(linkKey);

    const path = `/live/cars/${look().cars[0].id}/link`;
    expect((await crew.call("DELETE", path)).status).toBe(404);
    expect((await driver.call("DELETE", path)).status).toBe(204);
    await until(look, { state: "linkEnded", cars: [] });
    car.stream.setAudience({ linkKey });
    await until(() => car, { state: "unheard" });

    car.stream.setAudience({ linkKey: nextKey });
    await until(() => car, { state: "live" });
    const nextLook = await watchCars({ linkKey: nextKey });
    car.stream.setAudience({ teamId });
    await until(nextLook, { state: "linkEnded" });
  });

  test("a link ends a quarter of an hour after its session", async () => {
    const linkKey = newKey();
    const { stream } = await goLive(driver, { audience: { linkKey, teamId } });
    stream.stop();
    await until(await watchCars({ linkKey }), { cars: [{ standing: "ended" }] });
    const aged = server.db.updateTable("liveCars").set({ seenAt: Date.now() - 15 * 60_000 });
    await aged.where("ownerId", "=", driver.id).execute();
    await until(paddock.watch(server.url, { linkKey }), { state: "linkEnded" });
    expect((await crew.call("GET", "/live/cars")).body).toEqual([]);
  });

  test("a teammate's message reaches the car once, also across a gap, and is receipted", async () => {
    const audience = { teamId, linkKey: newKey() };
    const lost = await goLive(driver, { audience });
    const [look, linkLook] = [await watchCars(crew), await watchCars(audience)];
    const send = (body, user = crew) =>
      user.call("POST", `/live/cars/${look().cars[0].id}/messages`, body);
    expect((await send({ text: "Box" }, await seedUser(server))).status).toBe(404);
    for (const text of [" \n", "x".repeat(61)]) expect((await send({ text })).status).toBe(400);

    lost.stream.abort();
    await send({ text: "Too late" });
    await server.db
      .updateTable("liveMessages")
      .set({ sentAt: Date.now() - 80_000 })
      .execute();
    const message = { id: randomUUID(), text: "<b>Box</b> $t(this) lap" };
    await send(message);
    const car = await goLive(driver, { audience });
    await send(message);
    await send({ text: "Stay\0out" });
    await until(() => car.heard, [{ ...message, from: crew.handle }, { text: "Stay out" }]);

    car.view.crewMessage = { id: message.id, isSpoken: true };
    const messages = ["missed", "spoken", "sent"].map((state) => ({ state }));
    await until(look, { cars: [{ messages: [{}, ...messages.slice(1)] }] });
    await until(await watchCars(crew), { cars: [{ messages }] });
    expect(linkLook().cars[0].messages).toEqual([]);
  });

  test("the lap list is whole after a restart, a lost database and a resumed session", async () => {
    const car = await goLive(driver, { laps: lapsUpTo(25) });
    const look = await watchCars(crew);
    await until(look, { cars: [{ laps: lapsUpTo(25) }] });
    await server.kill();
    await until(() => [car.state, look().state], ["offline", "offline"]);
    car.laps.push(lapNumbered(26));
    await server.db.deleteFrom("liveLaps").where("number", "=", 12).execute();
    await server.restart();
    paddock.pass(5000);
    await until(look, { state: "open", cars: [{ laps: lapsUpTo(26) }] });

    car.stream.abort();
    const laps = lapsUpTo(28).with(1, lapNumbered(2, CUT));
    await goLive(driver, { laps });
    await until(look, { cars: [{ laps }] });
  });

  test("only another session replaces a stream, and not the phone's own late handshake", async () => {
    const car = await goLive(driver);
    const look = await watchCars(crew);
    const { socket } = await openRawSocket(server.url, "/live", driver);
    car.laps.push(lapNumbered(1));
    await until(look, { cars: [{ laps: [{}] }] });
    socket.close();

    await goLive(driver, { sessionId: "on another phone" });
    await until(() => car, { state: "replaced" });
    await until(look, { cars: [{ laps: [] }] });
  });

  test("only its driver can delete a stream", async () => {
    const car = await goLive(driver, { laps: lapsUpTo(2) });
    const look = await watchCars(crew, 1);
    const listed = async () => (await driver.call("GET", "/live/cars")).body;
    const [{ id }] = await listed();
    expect((await crew.call("DELETE", `/live/cars/${id}`)).status).toBe(404);
    await driver.call("DELETE", `/live/cars/${id}`);
    await until(() => car, { state: "erased" });
    await until(look, { cars: [] });
    expect(await listed()).toEqual([]);
  });

  test("deleting cloud data ends the stream and removes what it stored", async () => {
    const car = await goLive(driver, { laps: lapsUpTo(2) });
    await goLive(crew);
    const look = await watchCars(crew, 2);
    const ids = look().cars.map(({ id }) => id);
    for (const id of ids) await driver.call("POST", `/live/cars/${id}/messages`, { text: "Push" });

    await driver.call("DELETE", "/me/data");
    await until(() => car, { state: "erased" });
    await until(look, { cars: [{ handle: crew.handle }] });
    const rows = (table, column) =>
      server.db.selectFrom(table).selectAll().where(column, "in", ids).execute();
    expect(await rows("liveCars", "id")).toMatchObject([{ ownerId: crew.id }]);
    expect([await rows("liveLaps", "carId"), await rows("liveMessages", "carId")]).toEqual([
      [],
      [],
    ]);
  });

  if (server.database === "SQLite") {
    test("a watcher that stops reading is dropped, and the others lose nothing", async () => {
      const open = (path, user) => openRawSocket(server.url, path, user);
      const [stalled, reading] = [await open("/live/watch", crew), await open("/live/watch", crew)];
      const cars = [await open("/live", driver), await open("/live", crew)];
      for (const { send } of cars) {
        send({ type: "start", sessionId: "s", startedAt: 0, audience: { teamId } });
      }
      for (const { heard } of [stalled, reading]) {
        await until(() => [heard.flat().findLast(({ ids }) => ids)?.ids.length], [2]);
      }
      stalled.socket.pause();

      // 12 MB, to get past the system's own buffers.
      const [rounds, perRound] = [40, 200];
      const channels = Object.fromEntries([..."0123456789"].map((name) => [name.repeat(60), 1]));
      const countIn = ({ heard }) => heard.flat().filter(({ type }) => type === "status").length;
      for (let round = 1; round <= rounds; round++) {
        for (const { send } of cars) {
          for (let i = 0; i < perRound; i++) send({ type: "status", tMs: round, channels });
        }
        await until(() => [countIn(reading) >= 2 * round * perRound], [true]);
      }
      stalled.socket.resume();
      expect(await stalled.closed).toEqual([1006, ""]);
      expect(countIn(stalled)).toBeLessThan(countIn(reading));
      [reading, ...cars].forEach(({ socket }) => socket.close());
    });
    return;
  }

  test("car and watcher may be on different instances, whose link may break", async () => {
    const other = await startServer(server.settings);
    try {
      const look = await watchCars(crew, 0, other.url);
      const car = await goLive(driver, { laps: lapsUpTo(120) });
      car.stream.addFix({ tMs: 0, lat: 52, lon: -1 }, {});
      await until(look, { cars: [{ place: { lat: 52 }, laps: lapsUpTo(120) }] });

      await sql`select pg_terminate_backend(pid) from pg_stat_activity
        where application_name = 'laptimer_events'`.execute(server.db);
      car.laps.push(lapNumbered(121));
      await until(look, { cars: [{ laps: lapsUpTo(121) }] });

      await crew.call("POST", `/teams/${teamId}/leave`);
      await until(look, { cars: [] });
    } finally {
      await other.stop();
    }
  });
});
