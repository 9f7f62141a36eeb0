// What every API request passes first: sign-in, unless the route is public, and the rate limit.
import rateLimit from "@fastify/rate-limit";
import type { FastifyInstance } from "fastify";
import { MINUTE_MS } from "./clock";
import type { Config } from "./config";
import { refuse } from "./errors";
import { nulRefusal } from "./json-body";
import type { Authenticate, SignedInUser } from "./signed-in-user";

declare module "fastify" {
  interface FastifyRequest {
    /** Not set on public routes. */
    user: SignedInUser;
  }
  interface FastifyContextConfig {
    /** Needs no token. */
    public?: boolean;
    /** For probes, which many phones behind one address make all day. */
    unlimited?: boolean;
    /** The route checks for NUL itself, so that one bad part doesn't sink the whole body. */
    acceptsNul?: boolean;
  }
}

export async function addGate(
  api: FastifyInstance,
  authenticate: Authenticate,
  limits: Config["rateLimits"],
) {
  await api.register(rateLimit, { global: false, timeWindow: MINUTE_MS });
  const byAddress = api.createRateLimit({ max: limits.perAddress });
  const byUser = api.createRateLimit({ max: limits.perUser, keyGenerator: ({ user }) => user.id });

  api.decorateRequest("user");
  api.addHook("onRequest", async (request, reply) => {
    // Replies hold tenant data, which must not outlive a sign-out in a shared device's cache.
    reply.header("cache-control", "no-store").header("x-content-type-options", "nosniff");
    const route = request.routeOptions.config;
    if (route.unlimited) return;
    if (!route.public) request.user = await authenticate(request.headers.authorization);

    const limit = await (route.public ? byAddress : byUser)(request);
    if (!limit.isAllowed && limit.isExceeded) {
      reply.header("retry-after", limit.ttlInSeconds);
      throw refuse("too_many_requests");
    }
    if (request.url.includes("%00")) throw nulRefusal("url");
  });
}
