import { PASSWORD, caller, seedUser, signUp } from "../support/api.js";
import { describeOnBothDatabases } from "../support/databases.js";

describeOnBothDatabases("accounts", (server) => {
  const anyone = (...request) => caller(server.url)(...request);
  const signIn = (handle, password) => anyone("POST", "/auth/signin", { handle, password });

  test("a handle signs in and is taken in any letter case, and sign-out ends one token", async () => {
    const first = await signUp(server.url, "Apex.Hunter");
    const { body } = await signIn(" apex.HUNTER ", PASSWORD);
    expect(body).toEqual({
      token: expect.any(String),
      user: { id: first.id, handle: "Apex.Hunter" },
    });
    await expect(signUp(server.url, "APEX.hunter")).rejects.toThrow("taken");

    expect((await first.call("POST", "/auth/signout")).status).toBe(204);
    expect(await first.call("GET", "/me")).toMatchObject({
      status: 401,
      body: { code: "signed_out" },
    });
    expect((await caller(server.url, body.token)("GET", "/me")).body.email).toBe(first.email);

    const stored = JSON.stringify([
      await server.db.selectFrom("users").selectAll().execute(),
      await server.db.selectFrom("tokens").selectAll().execute(),
    ]);
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(body.token);
  });

  test("a new password ends the other tokens, and deleting the account needs it", async () => {
    const user = await signUp(server.url);
    const otherPhone = caller(server.url, (await signIn(user.handle, PASSWORD)).body.token);
    const change = { password: PASSWORD, newPassword: "caf\u00e9 chicane" };
    expect((await user.call("PUT", "/me/password", change)).status).toBe(204);
    expect((await otherPhone("GET", "/me")).status).toBe(401);

    expect((await user.call("DELETE", "/me", { password: PASSWORD })).status).toBe(403);
    expect((await user.call("DELETE", "/me", { password: "cafe\u0301 chicane" })).status).toBe(204);
    expect((await user.call("GET", "/me")).status).toBe(401);
    expect((await signIn(user.handle, change.newPassword)).status).toBe(401);
  });

  test("the eleventh try at one handle in a minute is refused", async () => {
    const statuses = [];
    for (let tries = 0; tries < 11; tries += 1) statuses.push((await signIn("nobody", "x")).status);
    expect(statuses).toEqual([...Array(10).fill(401), 429]);
  });

  test("a token that was unused for a year has ended", async () => {
    const user = await seedUser(server);
    const usedAt = Date.now() - 366 * 86_400_000;
    await server.db.updateTable("tokens").set({ usedAt }).where("userId", "=", user.id).execute();
    expect((await user.call("GET", "/me")).status).toBe(401);
  });

  test.each([
    [{ handle: "a b" }, 400, /^handle: Use only/],
    [{ email: "nope" }, 400, /^email: Enter an email/],
    [{ password: "short" }, 400, /^password: Use at least 8/],
    [{ extra: JSON.parse("[".repeat(40) + "]".repeat(40)) }, 400, /32 levels/],
    [{ extra: "x".repeat(1 << 20) }, 413, /1048576 bytes/],
  ])("bad sign-up %# names its cause", async (change, status, message) => {
    const body = { handle: "valid", email: "valid@example.com", password: PASSWORD, ...change };
    expect(await anyone("POST", "/auth/signup", body)).toMatchObject({
      status,
      body: { message: expect.stringMatching(message) },
    });
  });

  test("the OpenAPI description has bodies and says which routes need a token", async () => {
    const { paths } = (await anyone("GET", "/openapi.json")).body;
    const { requestBody, security } = paths["/auth/signup"].post;
    expect(requestBody.content["application/json"].schema.required).toContain("email");
    expect(security).toBeUndefined();
    expect(paths["/me/data"].delete.security).toEqual([{ bearer: [] }]);
  });
});
