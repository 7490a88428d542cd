import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { WATCH_PAGE } from "../../core/api/liveStream.js";

const BUILD_DIR = fileURLToPath(new URL("../../dist/web", import.meta.url));

export const webRoutes = async (app) => {
  if (!existsSync(BUILD_DIR)) {
    app.log.warn("The web app is not built, so only the API is served. Run `npm run build`.");
    return;
  }
  await app.register(fastifyStatic, {
    root: BUILD_DIR,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) => {
      // The browser's SQLite needs an isolated page.
      response.setHeader("Cross-Origin-Opener-Policy", "same-origin");
      response.setHeader("Cross-Origin-Embedder-Policy", "require-corp");
      const isNamedByContent = /[0-9a-f]{32}/.test(path.slice(BUILD_DIR.length));
      response.setHeader(
        "Cache-Control",
        isNamedByContent ? "public, max-age=31536000, immutable" : "no-cache",
      );
    },
  });
  app.get(WATCH_PAGE, { schema: { hide: true } }, (_, reply) => reply.sendFile("index.html"));
};
