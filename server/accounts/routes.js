import fastifyPlugin from "fastify-plugin";

export const accountsRoutes = fastifyPlugin(async () => {});
