import Fastify from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { accountsRoutes } from "./accounts/routes.js";
import { clipsRoutes } from "./clips/routes.js";
import { openDatabase } from "./database/openDatabase.js";
import { exportsRoutes } from "./exports/routes.js";
import { guideRoutes } from "./guide/routes.js";
import { sessionsRoutes } from "./sessions/routes.js";
import { streamingRoutes } from "./streaming/routes.js";
import { teamsRoutes } from "./teams/routes.js";
import { ticketsRoutes } from "./tickets/routes.js";
import { tracksRoutes } from "./tracks/routes.js";
import { webRoutes } from "./web/routes.js";

const FEATURES = [
  accountsRoutes,
  teamsRoutes,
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
  const app = Fastify({ logger: { level: "warn" }, forceCloseConnections: true });
  app.decorate("settings", settings);
  app.decorate("db", db);
  app.addHook("onClose", () => db.destroy());
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  app.get("/health", async () => ({ status: "ok" }));
  for (const feature of FEATURES) await app.register(feature);
  return app;
};
