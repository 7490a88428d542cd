import { randomUUID } from "node:crypto";
import { insertUser, issueToken } from "../../server/accounts/queries.js";

export const PASSWORD = "late apex 2nd gear";

/** `call(method, path, body, headers)` resolves to `{status, body, headers}`. Bytes go as they are. */
export const caller = (url, token) => async (method, path, body, headers) => {
  const isBytes = ArrayBuffer.isView(body);
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && {
        "content-type": isBytes ? "application/octet-stream" : "application/json",
      }),
      ...headers,
    },
    body: isBytes ? body : JSON.stringify(body),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get("content-type")?.includes("json");
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  };
};

const newHandle = () => `driver-${randomUUID().slice(0, 8)}`;

/** A new account, as `{id, handle, email, token, call}`. Its password is PASSWORD. */
export const signUp = async (url, handle = newHandle()) => {
  const email = `${handle}@example.com`;
  const account = { handle, email, password: PASSWORD };
  const { status, body } = await caller(url)("POST", "/auth/signup", account);
  if (status !== 201) throw new Error(`Sign-up failed: ${body.message}`);
  return { ...body.user, email, token: body.token, call: caller(url, body.token) };
};

/** As `signUp`, straight into the database: it has no password, and so costs no slow hash. */
export const seedUser = async ({ url, db }, handle = newHandle()) => {
  const email = `${handle}@example.com`;
  const user = await insertUser(db, { handle, email, passwordHash: "" });
  const token = await issueToken(db, user.id);
  return { ...user, email, token, call: caller(url, token) };
};
