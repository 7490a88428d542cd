import Fastify from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { identifyUsers } from "./accounts/identity.js";
import { accountsRoutes } from "./accounts/routes.js";
import { guardDeletes } from "./backup/deletes.js";
import { backupRoutes } from "./backup/routes.js";
import { openBus } from "./bus/bus.js";
import { clipsRoutes } from "./clips/routes.js";
import { openDatabase } from "./database/openDatabase.js";
import { exportsRoutes } from "./exports/routes.js";
import { guideRoutes } from "./guide/routes.js";
import { MAX_JSON_BYTES, parseBodies } from "./http/bodies.js";
import { compressJson } from "./http/compression.js";
import { answerErrors } from "./http/errors.js";
import { describeApi } from "./http/openApi.js";
import { limitRates } from "./http/rateLimits.js";
import { createMailer } from "./mail/mailer.js";
import { sessionsRoutes } from "./sessions/routes.js";
import { streamingRoutes } from "./streaming/routes.js";
import { teamsRoutes } from "./teams/routes.js";
import { ticketsRoutes } from "./tickets/routes.js";
import { tracksRoutes } from "./tracks/routes.js";
import { webRoutes } from "./web/routes.js";

const FEATURES = [
  accountsRoutes,
  teamsRoutes,
  backupRoutes,
  sessionsRoutes,
  clipsRoutes,
  tracksRoutes,
  streamingRoutes,
  ticketsRoutes,
  guideRoutes,
  exportsRoutes,
  webRoutes,
];

export const buildServer = async (settings) => {
  const db = await openDatabase(settings);
  const app = Fastify({
    logger: { level: "warn" },
    forceCloseConnections: true,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 120_000,
    trustProxy: settings.trustProxy,
  });
  app.decorate("settings", settings);
  app.decorate("db", db);
  app.decorate("mailer", createMailer(settings.mail, app.log));
  app.addHook("onClose", () => db.destroy());
  app.decorate("bus", await openBus(settings, app.log));
  app.addHook("onClose", app.bus.close);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  answerErrors(app);
  parseBodies(app);
  compressJson(app);
  identifyUsers(app);
  guardDeletes(app);
  await limitRates(app);
  await describeApi(app);

  app.get("/health", { schema: { summary: "Whether the server is up" } }, async () => ({
    status: "ok",
  }));
  // They load as the server starts to listen, where a failure closes those already loaded.
  for (const feature of FEATURES) app.register(feature);
  return app;
};
