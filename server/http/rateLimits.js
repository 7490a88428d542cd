import fastifyRateLimit from "@fastify/rate-limit";
import { HttpError } from "./errors.js";

/** Who is counted as one client. An IPv6 subscriber has a whole /64 to send from. */
export const clientAddress = ({ ip }) => fastifyRateLimit.normalizeIP(ip);

/** Counts by account, or by address when signed out. A route's `config.rateLimit` overrides it. */
export const limitRates = (app) =>
  app.register(fastifyRateLimit, {
    max: app.settings.requestsPerMinute,
    timeWindow: "1 minute",
    keyGenerator: (request) => request.user?.id ?? clientAddress(request),
    // These headers would cost every reply 70 bytes of mobile data.
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
    errorResponseBuilder: (request, { after }) =>
      new HttpError(429, "rate_limited", `Too many requests. Try again in ${after}.`),
  });
