import { randomBytes } from "node:crypto";
import { existsSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { channelsOf, fixesOf } from "../../core/logFormats/blocks.js";
import { unpackLog } from "../../core/logFormats/logArchive.js";
import { deleteAbandonedUploads } from "../../server/media/uploads.js";
import { PASSWORD, caller, seedUser, signUp } from "../support/api.js";
import { describeOnBothDatabases } from "../support/databases.js";
import { startServer } from "../support/server.js";
import { SUMMARY, contentOf, teamOf, uploadBytes, uploadLog } from "../support/uploads.js";

const suite = (server) => {
  const users = (count) => Promise.all(Array.from({ length: count }, () => seedUser(server)));
  const folderOf = (user) => join(server.dataDir, "media", "uploads", user.id);
  const filesOf = (user) => (existsSync(folderOf(user)) ? readdirSync(folderOf(user)) : []);
  const listed = async (user, path) => (await user.call("GET", path)).body.map(({ id }) => id);

  test("each route answers the owner, a member, a removed member, a stranger and nobody", async () => {
    const [owner, member, removed, stranger, spare] = await users(5);
    const team = `/teams/${(await teamOf(owner, member, removed)).id}`;
    const teamId = team.split("/")[2];
    const log = await uploadLog(owner, "drive", { teamId });
    await uploadBytes(owner, "/clips/film", Buffer.from("film"));
    await owner.call("DELETE", `${team}/members/${removed.id}`);
    const others = [{ call: caller(server.url) }, stranger, removed, member];

    // Signed out, stranger, removed member, member, owner.
    for (const [statuses, ...request] of [
      [[401, 404, 404, 200, 200], "GET", team],
      [[401, 404, 404, 403, 201], "POST", `${team}/invites`, { handle: spare.handle }],
      [[401, 404, 404, 403, 204], "DELETE", `${team}/members/${spare.id}`],
      [[401, 404, 404, 200, 200], "GET", `/shared/${log.id}`],
      [[401, 404, 404, 200, 200], "GET", `/shared/${log.id}/log`],
      [[401, 404, 404, 404, 200], "GET", "/sessions/drive"],
      [[401, 404, 404, 404, 200], "PATCH", "/sessions/drive", { teamId }],
      [[401, 404, 404, 404, 409], "PUT", "/sessions/drive/log?offset=0", Buffer.from("x")],
      [[401, 404, 404, 404, 200], "GET", "/clips/film"],
      [[401, 404, 404, 404, 409], "PUT", "/clips/film?offset=0", Buffer.from("x")],
    ]) {
      const answers = [];
      for (const user of [...others, owner]) answers.push((await user.call(...request)).status);
      expect([request, answers]).toEqual([request, statuses]);
    }

    for (const user of [stranger, removed]) {
      for (const path of ["/shared", `/shared?teamId=${teamId}`, "/sessions", "/teams", "/clips"]) {
        expect(await listed(user, path)).toEqual([]);
      }
      await uploadLog(user, "mine");
      expect((await user.call("PATCH", "/sessions/mine", { teamId })).status).toBe(404);
      expect((await user.call("POST", `${team}/leave`)).status).toBe(404);
    }

    // The same ids name their own items, never the owner's.
    for (const user of others.slice(1)) {
      await uploadLog(user, "drive", { bytes: Buffer.from("other") });
      await uploadBytes(user, "/clips/film", Buffer.from("other"));
      for (const path of ["/sessions/drive", "/clips/film", "/me/data"])
        await user.call("DELETE", path);
    }
    expect(String((await member.call("GET", `/shared/${log.id}/log`)).body)).toBe("laps");
    expect(String((await owner.call("GET", "/clips/film")).body)).toBe("film");
  });

  test("every route of accounts, teams, logs and clips refuses a caller who is signed out", async () => {
    const anyone = caller(server.url);
    const { paths } = (await anyone("GET", "/openapi.json")).body;
    const guarded = Object.keys(paths).filter((path) =>
      /^\/(me|teams|sessions|shared|clips|backup|storage)/.test(path),
    );
    expect(guarded.length).toBeGreaterThan(12);
    for (const path of guarded) {
      for (const method of Object.keys(paths[path])) {
        const { status } = await anyone(method.toUpperCase(), path.replace(/\{\w+\}/g, "x"));
        expect([method, path, status]).toEqual([method, path, 401]);
      }
    }
  });

  test("a log is private until shared, and again once its owner leaves", async () => {
    const [owner, member] = await users(2);
    const team = await teamOf(owner, { handle: member.handle.toUpperCase() });
    const log = await uploadLog(member, "drive");
    expect(await listed(owner, "/shared")).toEqual([]);
    expect((await owner.call("GET", `/shared/${log.id}/log`)).status).toBe(404);

    await member.call("PATCH", "/sessions/drive", { teamId: team.id });
    expect((await owner.call("GET", "/shared")).body).toMatchObject([
      { id: log.id, ownerHandle: member.handle, teamName: team.name, summary: SUMMARY },
    ]);

    await member.call("POST", `/teams/${team.id}/leave`);
    await owner.call("POST", `/teams/${team.id}/invites`, { handle: member.handle });
    expect(await listed(owner, "/shared")).toEqual([]);
  });

  test("the 50-member limit holds under simultaneous invites to two instances", async () => {
    const [owner, ...invited] = await users(61);
    const team = await teamOf(owner);
    const second = server.database === "PostgreSQL" ? await startServer(server.settings) : null;
    const calls = [owner.call, caller((second ?? server).url, owner.token)];
    const replies = await Promise.all(
      invited.map(({ handle }, index) =>
        calls[index % 2]("POST", `/teams/${team.id}/invites`, { handle }),
      ),
    ).finally(() => second?.stop());
    const refused = replies.filter(({ status }) => status !== 201);
    expect(refused.map(({ status, body }) => [status, body.code])).toEqual(
      Array(11).fill([409, "team_full"]),
    );
    expect((await owner.call("GET", "/teams")).body).toMatchObject([
      { memberCount: 50, role: "owner" },
    ]);
  });

  test("an upload resumes, refuses bad parts, and is listed only when whole", async () => {
    const [user] = await users(1);
    const bytes = randomBytes(3000);
    const begin = async () =>
      (
        await user.call("POST", "/sessions", {
          id: "s",
          summary: SUMMARY,
          ...(await contentOf(bytes)),
        })
      ).body;
    const put = (query, part) => user.call("PUT", `/sessions/s/log?offset=${query}`, part);

    await begin();
    await put(0, bytes.subarray(0, 1000));
    expect(await listed(user, "/sessions")).toEqual([]);
    expect(await put(0, bytes)).toMatchObject({ status: 409, body: { offset: 1000 } });
    expect((await put(1000, bytes)).status).toBe(400);
    expect((await put(1000, { not: "bytes" })).status).toBe(400);
    expect((await put(`1000&sha256=${"0".repeat(64)}`, bytes.subarray(1000))).body.code).toBe(
      "bad_chunk",
    );
    expect(await begin()).toEqual({ offset: 1000, sizeBytes: 3000, complete: false });

    await Promise.all([put(1000, bytes.subarray(1000)), put(1000, bytes.subarray(1000))]);
    expect(await begin()).toMatchObject({ complete: true });
    const [id, ...copies] = await listed(user, "/sessions");
    expect(copies).toEqual([]);
    const part = await user.call("GET", `/shared/${id}/log`, undefined, {
      range: "bytes=2990-9999",
    });
    expect([part.status, part.body]).toEqual([206, bytes.subarray(2990)]);

    await uploadLog(user, "s");
    expect([await listed(user, "/sessions"), filesOf(user).length]).toEqual([[id], 1]);
  });

  test("a session posted as plain JSON is stored as the app's archive", async () => {
    const [user] = await users(1);
    const samples = [{ tMs: 40, lat: 52.0001, lon: -1, speedKph: 88.5, channels: { rpm: 6100 } }];
    const laps = [{ number: 1, startMs: 0, timeMs: 61_234 }];
    const session = { id: "plain", startedAt: "2024-01-01T00:00:00Z", laps, samples };
    expect((await user.call("POST", "/sessions", session)).body.complete).toBe(true);
    const [{ id, summary }] = (await user.call("GET", "/sessions")).body;
    expect(summary).toMatchObject({ startedAt: Date.UTC(2024, 0, 1), bestLapMs: 61_234 });
    const { blocks } = unpackLog(
      new Uint8Array((await user.call("GET", `/shared/${id}/log`)).body),
    );
    expect(fixesOf([blocks[0]])).toMatchObject([{ tMs: 40, lat: 52.0001, speedKph: 88.5 }]);
    expect(channelsOf([blocks[1]])).toEqual({ rpm: { tMs: [40], values: [6100] } });

    const offEarth = { ...session, samples: [{ ...samples[0], lat: 91 }] };
    expect((await user.call("POST", "/sessions", offEarth)).body.field).toBe("samples.0.lat");
  });

  test.each([
    ["two million empty samples", Array(2e6).fill({}), "objects and lists"],
    [
      "300,000 samples off the earth",
      Array(3e5).fill({ tMs: 0, lat: 99, lon: 0 }),
      "samples.0.lat",
    ],
    [
      "a channel for each of 4,000 samples",
      Array.from({ length: 4000 }, (_, tMs) => ({ tMs, lat: 1, lon: 1, channels: { [tMs]: 1 } })),
      "too many channels",
    ],
  ])("a session with %s is refused", async (_name, samples, reason) => {
    const [user] = await users(1);
    const { status, body } = await user.call("POST", "/sessions", { id: "s", laps: [], samples });
    expect([status, body.message]).toEqual([400, expect.stringContaining(reason)]);
  });

  test("a log is replaced only by a whole one, made from the version that the server holds", async () => {
    const [user] = await users(1);
    const held = async () => String((await user.call("GET", "/sessions/s/log")).body);
    const begin = async (text, fields) =>
      user.call("POST", "/sessions", {
        id: "s",
        summary: SUMMARY,
        ...(await contentOf(Buffer.from(text))),
        ...fields,
      });
    await uploadLog(user, "s");
    const [{ version: base }] = (await user.call("GET", "/backup")).body.items;
    expect((await begin("newer", { base: null })).body.code).toBe("changed");
    await begin("newer", { base });
    await user.call("PUT", "/sessions/s/log?offset=0", Buffer.from("new"));
    expect(await held()).toBe("laps");

    const edit = { kind: "session", key: "s", base, set: { "private/notes": "Wet" }, unset: [] };
    const replies = await Promise.all([1, 2].map(() => user.call("POST", "/backup/write", edit)));
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
    const last = await user.call("PUT", "/sessions/s/log?offset=3", Buffer.from("er"));
    expect([last.body.code, await held(), filesOf(user).length]).toEqual(["changed", "laps", 1]);
  });

  test("a row without its file is not called complete, and takes the file again", async () => {
    const [user] = await users(1);
    await uploadBytes(user, "/clips/c", Buffer.from("film"));
    rmSync(folderOf(user), { recursive: true });
    const begun = await user.call("POST", "/clips/c", await contentOf(Buffer.from("film")));
    expect(begun.body).toMatchObject({ offset: 0, complete: false });
    expect([(await user.call("GET", "/clips/c")).status, await listed(user, "/clips")]).toEqual([
      404,
      [],
    ]);
    await uploadBytes(user, "/clips/c", Buffer.from("film"));
    expect([
      String((await user.call("GET", "/clips/c")).body),
      await listed(user, "/clips"),
    ]).toEqual(["film", ["c"]]);
  });

  test("a file that was damaged on the disk fails its checksum and starts again", async () => {
    const [user] = await users(1);
    const bytes = Buffer.from("whole film");
    await user.call("POST", "/clips/c", await contentOf(bytes));
    await user.call("PUT", "/clips/c?offset=0", bytes.subarray(0, 5));
    writeFileSync(join(folderOf(user), filesOf(user)[0]), "WHOLE");
    expect((await user.call("PUT", "/clips/c?offset=5", bytes.subarray(5))).body.code).toBe(
      "bad_checksum",
    );
    expect((await user.call("GET", "/clips/c")).status).toBe(404);
    await uploadBytes(user, "/clips/c", bytes);
    expect((await user.call("GET", "/clips/c")).body).toEqual(bytes);
  });

  test("the quota counts uploads under way, and abandoned ones free it", async () => {
    const [user] = await users(1);
    const begin = (id) =>
      user.call("POST", `/clips/${id}`, { sizeBytes: 6e6, checksum: "0".repeat(64) });
    await uploadLog(user, "kept");
    const replies = await Promise.all([begin("a"), begin("b")]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 413]);

    await server.db
      .updateTable("uploads")
      .set({ touchedAt: 0 })
      .where("ownerId", "=", user.id)
      .execute();
    await deleteAbandonedUploads({
      db: server.db,
      settings: { mediaDir: join(server.dataDir, "media") },
    });
    expect((await begin("c")).status).toBe(200);
    expect(await listed(user, "/sessions")).toHaveLength(1);
  });

  test("deleting cloud data removes logs, clips and partial uploads, and keeps the team", async () => {
    const [user, mate] = await users(2);
    await uploadLog(user, "drive", { teamId: (await teamOf(user, mate)).id });
    await uploadBytes(user, "/clips/whole", Buffer.from("film"));
    await user.call("POST", "/clips/part", await contentOf(Buffer.from("film")));
    await user.call("PUT", "/clips/part?offset=0", Buffer.from("fi"));
    expect(filesOf(user)).toHaveLength(3);

    expect((await user.call("DELETE", "/me/data")).status).toBe(204);
    expect((await user.call("PUT", "/clips/part?offset=2", Buffer.from("lm"))).status).toBe(404);
    expect([filesOf(user), await listed(mate, "/shared"), await listed(user, "/clips")]).toEqual([
      [],
      [],
      [],
    ]);
    expect(await listed(user, "/teams")).toHaveLength(1);
  });

  test("a deleted owner's team passes to a member, and ends with its last one", async () => {
    const [owner, heir] = [await signUp(server.url), await seedUser(server)];
    const team = await teamOf(owner, heir);
    await uploadLog(owner, "drive", { teamId: team.id });
    await owner.call("DELETE", "/me", { password: PASSWORD });
    expect((await heir.call("GET", "/teams")).body).toMatchObject([
      { role: "owner", memberCount: 1 },
    ]);
    expect([filesOf(owner), await listed(heir, "/shared")]).toEqual([[], []]);

    await heir.call("POST", `/teams/${team.id}/leave`);
    expect(
      await server.db.selectFrom("teams").selectAll().where("id", "=", team.id).execute(),
    ).toEqual([]);
  });

  test("a team's name stays text, and a control code is refused", async () => {
    const [user] = await users(1);
    const name = `<b>O'Nürburg"); --🏁`;
    expect((await user.call("POST", "/teams", { name })).body.name).toBe(name);
    expect((await user.call("POST", "/teams", { name: "a\0b" })).body.field).toBe("name");
  });
};

describeOnBothDatabases("teams, logs and clips", suite, { USER_QUOTA_MB: "10" });

test("an account over its rate is told when to come back", async () => {
  const server = await startServer({ REQUESTS_PER_MINUTE: "2" });
  try {
    const user = await signUp(server.url);
    const replies = [];
    for (const path of ["/me", "/teams", "/me"]) replies.push(await user.call("GET", path));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 429]);
    expect(Number(replies[2].headers.get("retry-after"))).toBeGreaterThan(0);
    expect((await caller(server.url)("GET", "/health")).status).toBe(200);
  } finally {
    await server.stop();
  }
});
