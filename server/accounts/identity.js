import { HttpError } from "../http/errors.js";
import { findUserByToken } from "./queries.js";

export const bearerToken = (request) =>
  request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

/** What other features use of accounts. */
export const identifyUsers = (app) => {
  app.decorate("findUserByToken", (token) => findUserByToken(app.db, token));

  // `{id, handle, email}`, or null when the token is absent or has ended.
  app.decorateRequest("user", null);
  app.addHook("onRequest", async (request) => {
    const token = bearerToken(request);
    if (token) request.user = await app.findUserByToken(token);
  });

  // As a route's `onRequest`, it refuses before the body is read.
  app.decorate("requireUser", async (request) => {
    if (!request.user) throw new HttpError(401, "signed_out", "Sign in to do this.");
  });

  // Each feature erases what it holds. An eraser must be safe to run again after a failure.
  const erasers = [];
  app.decorate("onEraseUserData", (eraser) => {
    erasers.unshift(eraser);
  });
  app.decorate("eraseUserData", async (userId, { deletingAccount }) => {
    for (const erase of erasers) await erase({ userId, deletingAccount });
  });
};
