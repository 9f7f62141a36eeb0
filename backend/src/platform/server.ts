// The HTTP server: the API under /api, and the web build beside it.
import { existsSync } from "node:fs";
import { join } from "node:path";
import compress from "@fastify/compress";
import multipart from "@fastify/multipart";
import swagger from "@fastify/swagger";
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
} from "fastify";
import { jsonSchemaTransform, type ZodTypeProvider } from "fastify-type-provider-zod";
import type { z } from "zod";
import { version } from "../../../package.json";
import { MINUTE_MS } from "./clock";
import { sendRefusal } from "./error-handler";
import { refuse } from "./errors";
import { addGate } from "./gate";
import { healthRoutes } from "./health";
import { readJson } from "./json-body";
import type { Platform } from "./platform";
import { quickCheck } from "./quick-check";
import type { Authenticate } from "./signed-in-user";
import { serveWebApp } from "./web-app";

/** Counted after inflating, so a small gzip body can't grow past it. */
const BODY_BYTES = 8 * 1024 * 1024;

function bareServer({ config, log }: Platform) {
  return fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Fastify's own request lines hold the URL, and so a sign-in code or a search.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: BODY_BYTES,
    requestTimeout: 10 * MINUTE_MS,
    frameworkErrors: sendRefusal,
  }).withTypeProvider<ZodTypeProvider>();
}

export type Api = ReturnType<typeof bareServer>;

interface RouteInfo {
  method: string;
  /** Without the /api prefix. */
  url: string;
  public: boolean;
}

export interface ServerParts {
  authenticate: Authenticate;
  addRoutes(api: Api): void;
  webRoot?: string;
}

function noSuchRoute({ method, url }: FastifyRequest): never {
  const message = `There is no ${method} ${url.split("?")[0]?.slice(0, 100)}.`;
  throw refuse("not_found", { field: "url", message });
}

async function logRequest(request: FastifyRequest, reply: FastifyReply) {
  const { statusCode: status, elapsedTime } = reply;
  const { method, routeOptions, user } = request;
  request.log[status >= 400 ? "info" : "debug"](
    { method, route: routeOptions.url, status, ms: Math.round(elapsedTime), userId: user?.id },
    "Answered a request",
  );
}

async function addOpenApi(api: Api) {
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Facility Walkthrough", version },
      servers: [{ url: "/api" }],
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
      security: [{ token: [] }],
    },
  });
  api.addHook("onRoute", (route) => {
    if (route.config?.public) route.schema = { ...route.schema, security: [] };
  });
  api.get("/openapi.json", { config: { public: true }, schema: { hide: true } }, async () =>
    api.swagger(),
  );
}

export async function createServer(platform: Platform, parts: ServerParts) {
  const server = bareServer(platform);
  const routes: RouteInfo[] = [];

  server.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const checked = quickCheck(schema, input);
    return checked.ok ? { value: checked.value } : { error: refuse("invalid", ...checked.errors) };
  });
  // Response schemas type and document a reply. Parsing 10,000 units again would triple its cost.
  server.setSerializerCompiler(() => JSON.stringify);
  server.setErrorHandler(sendRefusal);
  server.removeAllContentTypeParsers();
  server.addContentTypeParser("application/json", { parseAs: "buffer" }, readJson);
  server.addHook("onResponse", logRequest);
  await server.register(compress, {
    encodings: ["gzip"],
    requestEncodings: ["gzip"],
    zlibOptions: { level: 3 },
  });

  await server.register(
    async (api: Api) => {
      api.addHook("onRoute", ({ method, routePath: url, config }) => {
        if (method !== "HEAD")
          routes.push({ method: String(method), url, public: !!config?.public });
      });
      // Its own scope, so that a mistyped address is a 404 with or without a token.
      api.setNotFoundHandler(noSuchRoute);
      await api.register(async (gated: Api) => {
        await addGate(gated, parts.authenticate, platform.config.rateLimits);
        await gated.register(multipart);
        await addOpenApi(gated);
        healthRoutes(gated, platform);
        parts.addRoutes(gated);
      });
    },
    { prefix: "/api" },
  );

  const { webRoot } = parts;
  if (webRoot && existsSync(join(webRoot, "index.html"))) {
    // More specific than the web build's catch-all, which would answer with the app's page.
    server.get("/api/*", noSuchRoute);
    await server.register((site) => serveWebApp(site, webRoot));
  } else {
    server.setNotFoundHandler(noSuchRoute);
  }

  await server.ready();
  return { server, routes };
}
