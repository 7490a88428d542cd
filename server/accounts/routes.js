import { z } from "zod";
import {
  changePasswordSchema,
  deleteAccountSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from "../../core/api/accountRules.js";
import { HttpError } from "../http/errors.js";
import { clientAddress } from "../http/rateLimits.js";
import { bearerToken } from "./identity.js";
import { findByPassword, hashPassword } from "./passwords.js";
import {
  deleteUser,
  endToken,
  findUsersByName,
  insertUser,
  issueToken,
  replacePassword,
} from "./queries.js";
import { mailResetCodes, redeemResetCode } from "./resetCodes.js";

const HASHES_PER_MINUTE = 120;
const GUESSES_PER_MINUTE = 10;

const userSchema = z.object({ id: z.string(), handle: z.string() });
const grantSchema = z.object({ token: z.string(), user: userSchema });

export const accountsRoutes = async (app) => {
  const { db } = app;
  const onRequest = app.requireUser;
  const byAddress = { rateLimit: { max: HASHES_PER_MINUTE, keyGenerator: clientAddress } };

  // Counted by handle and address together, so that nobody can lock another person out.
  const countGuess = app.createRateLimit({
    max: GUESSES_PER_MINUTE,
    keyGenerator: ({ ip, body, user }) =>
      `${clientAddress({ ip })} ${(body.handle ?? user.handle).toLowerCase()}`,
  });

  const usersToGuessAt = async (request, name) => {
    const { isExceeded, ttlInSeconds } = await countGuess(request);
    if (isExceeded) {
      throw new HttpError(429, "rate_limited", `Too many tries. Wait ${ttlInSeconds} seconds.`);
    }
    return findUsersByName(db, name);
  };

  const userWithPassword = async (request, name) =>
    findByPassword(await usersToGuessAt(request, name), request.body.password);

  const confirmPassword = async (request) => {
    if (await userWithPassword(request, request.user.handle)) return;
    throw new HttpError(403, "wrong_password", "That is not your password.", { field: "password" });
  };

  const grant = async ({ id, handle }) => ({
    token: await issueToken(db, id),
    user: { id, handle },
  });

  app.post("/auth/signup", {
    config: byAddress,
    schema: { summary: "Create an account", body: signUpSchema, response: { 201: grantSchema } },
    handler: async ({ body: { handle, email, password } }, reply) => {
      const passwordHash = await hashPassword(password);
      const user = await insertUser(db, { handle, email, passwordHash });
      if (!user) {
        throw new HttpError(409, "handle_taken", "That handle is taken.", { field: "handle" });
      }
      return reply.code(201).send(await grant(user));
    },
  });

  app.post("/auth/signin", {
    config: byAddress,
    schema: {
      summary: "Get a token. `handle` may be an email address",
      body: signInSchema,
      response: { 200: grantSchema },
    },
    handler: async (request) => {
      const user = await userWithPassword(request, request.body.handle);
      if (!user) throw new HttpError(401, "wrong_sign_in", "The handle or password is wrong.");
      return grant(user);
    },
  });

  app.post("/auth/forgot", {
    config: { rateLimit: { max: GUESSES_PER_MINUTE, keyGenerator: clientAddress } },
    schema: { summary: "Have a reset code emailed", body: forgotPasswordSchema },
    handler: async ({ body, log }, reply) => {
      if (!app.mailer.isSetUp) {
        throw new HttpError(
          501,
          "no_mail",
          "This server sends no email. Ask whoever runs it for a code.",
        );
      }
      // Not awaited, so that neither the answer nor its delay says whether the account exists.
      mailResetCodes(app, body.handle).catch((error) => log.error(error));
      return reply.code(202).send();
    },
  });

  app.post("/auth/reset", {
    config: byAddress,
    schema: {
      summary: "Set a password with a reset code, and end all tokens",
      body: resetPasswordSchema,
    },
    handler: async (request, reply) => {
      const { handle, code, newPassword } = request.body;
      const user = await redeemResetCode(db, await usersToGuessAt(request, handle), code);
      if (!user) {
        throw new HttpError(403, "wrong_code", "That code is wrong, used or out of date.", {
          field: "code",
        });
      }
      await replacePassword(db, { userId: user.id, passwordHash: await hashPassword(newPassword) });
      app.bus.accessChanged(user.id);
      return reply.code(204).send();
    },
  });

  app.post("/auth/signout", {
    onRequest,
    schema: { summary: "End this token" },
    handler: async (request, reply) => {
      await endToken(db, bearerToken(request));
      app.bus.accessChanged(request.user.id);
      return reply.code(204).send();
    },
  });

  app.get("/me", {
    onRequest,
    schema: {
      summary: "Your account",
      response: { 200: userSchema.extend({ email: z.string() }) },
    },
    handler: async ({ user }) => user,
  });

  app.put("/me/password", {
    onRequest,
    schema: { summary: "Change your password and end other tokens", body: changePasswordSchema },
    handler: async (request, reply) => {
      await confirmPassword(request);
      await replacePassword(db, {
        userId: request.user.id,
        passwordHash: await hashPassword(request.body.newPassword),
        keptToken: bearerToken(request),
      });
      app.bus.accessChanged(request.user.id);
      return reply.code(204).send();
    },
  });

  app.delete("/me/data", {
    onRequest,
    schema: {
      summary: "Delete your logs, media, exports, attachments, live streams and streaming key",
    },
    handler: async ({ user }, reply) => {
      await app.eraseUserData(user.id, { deletingAccount: false });
      return reply.code(204).send();
    },
  });

  app.delete("/me", {
    onRequest,
    schema: { summary: "Delete your account and its data", body: deleteAccountSchema },
    handler: async (request, reply) => {
      await confirmPassword(request);
      await app.eraseUserData(request.user.id, { deletingAccount: true });
      await deleteUser(db, request.user.id);
      app.bus.accessChanged(request.user.id);
      return reply.code(204).send();
    },
  });
};
