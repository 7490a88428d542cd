import { randomBytes, randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import { caller, seedUser } from "../support/api.js";
import { laptimer } from "../support/command.js";
import { describeOnBothDatabases } from "../support/databases.js";
import { startServer } from "../support/server.js";
import { uploadBytes } from "../support/uploads.js";

const refusal = (words) => ({ failed: true, output: expect.stringContaining(words) });

const uploadClip = async (user) => {
  const [path, bytes] = [`/clips/${randomUUID()}`, randomBytes(2000)];
  return { path, bytes, ...(await uploadBytes(user, path, bytes)) };
};

/** Does `work` while four connections upload without a pause. */
const underLoad = async (user, work) => {
  let isDone = false;
  const uploaders = Array.from({ length: 4 }, async () => {
    for (let count = 0; count < 2000 && !isDone; count++) await uploadClip(user);
  });
  const [result] = await Promise.all([work().finally(() => (isDone = true)), ...uploaders]);
  return result;
};

describeOnBothDatabases("operating the server", (server) => {
  const folder = mkdtempSync(join(tmpdir(), "laptimer-backup-"));
  afterAll(() => rmSync(folder, { recursive: true }));

  if (server.database === "PostgreSQL") {
    test("it outlives a restart of the database under load", async () => {
      const user = await seedUser(server);
      await underLoad(user, () => uploadClip(user).then(server.postgres.restart));
      expect((await uploadClip(user)).body.complete).toBe(true);
    });
  }

  test("a backup taken under load is restored whole after a kill", async () => {
    const user = await seedUser(server);
    const before = await uploadClip(user);
    const { settings } = server;
    expect(await laptimer(settings, "restore", folder)).toEqual(refusal("not a whole backup"));
    const backup = await underLoad(user, () => laptimer(settings, "backup", folder));
    expect(backup).toMatchObject({ failed: false });
    const after = await uploadClip(user);
    expect(await laptimer(settings, "backup", folder)).toEqual(refusal("not empty"));
    expect(await laptimer(settings, "restore", folder)).toEqual(refusal("The database"));

    const fresh = server.postgres && {
      DATABASE_URL: server.postgres.url.replace("/postgres?", "/fresh?"),
    };
    if (fresh) await sql`create database fresh`.execute(server.db);
    await server.db.destroy();
    await server.kill();
    expect(await laptimer({ ...settings, ...fresh }, "restore", folder)).toMatchObject({
      failed: false,
    });
    await server.restart(fresh);

    expect((await user.call("GET", before.path)).body).toEqual(before.bytes);
    expect((await user.call("GET", after.path)).status).toBe(404);
    for (const { id } of (await user.call("GET", "/clips")).body) {
      expect((await user.call("GET", `/clips/${id}`)).body).toHaveLength(2000);
    }
  });
});

describe("behind a proxy", () => {
  let server;
  const from = (address, path = "/health", headers = {}) =>
    caller(server.url)("GET", path, undefined, { "x-forwarded-for": address, ...headers });
  beforeAll(async () => {
    server = await startServer({ TRUST_PROXY: "127.0.0.1", REQUESTS_PER_MINUTE: "2" });
  });
  afterAll(() => server.stop());

  test("the addresses of one IPv6 /64 share a rate limit", async () => {
    const statuses = [];
    for (const end of [":1", ":2", ":3", "0:1::1"])
      statuses.push((await from(`2001:db8:${end}`)).status);
    expect(statuses).toEqual([200, 200, 429, 200]);
  });

  test("JSON is gzipped for a client that takes it", async () => {
    const tracks = (encoding) => from("127.0.0.2", "/tracks", { "accept-encoding": encoding });
    const [packed, plain] = [await tracks("br, gzip"), await tracks("gzip;q=0")];
    expect(packed.body).toEqual(plain.body);
    expect(plain.headers.get("content-encoding")).toBeNull();
    expect(packed.headers.get("x-wire-bytes")).toBe(packed.headers.get("content-length"));
    expect(packed.headers.get("x-wire-bytes") / plain.headers.get("content-length")).toBeLessThan(
      0.4,
    );
  });
});
