import fastifySwagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

/** Serves /openapi.json, made from the zod schemas of the routes that are added after this. */
export const describeApi = async (app) => {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: "3.1.0",
      info: {
        title: "Lap Timer API",
        version: "1",
        description: "A failure is answered as {code, message}, with `field` for bad input.",
      },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: (input) => {
      const { schema, url } = jsonSchemaTransform(input);
      const needsUser = [input.route.onRequest].flat().includes(app.requireUser);
      return { url, schema: needsUser ? { ...schema, security: [{ bearer: [] }] } : schema };
    },
  });
  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());
};
