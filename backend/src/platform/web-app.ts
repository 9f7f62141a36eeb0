// Serves the app's web build, under a policy that lets it talk to this server alone.
import { extname, sep } from "node:path";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { refuse } from "./errors";

const POLICY = {
  defaultSrc: ["'none'"],
  // SQLite is WebAssembly, in a worker.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", "blob:"],
  // react-native-web writes its style sheet at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "blob:", "data:"],
  mediaSrc: ["'self'", "blob:"],
  connectSrc: ["'self'", "blob:", "data:"],
  fontSrc: ["'self'", "data:"],
  manifestSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Expo puts a hash of the content in the name of every script and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export async function serveWebApp(site: FastifyInstance, root: string) {
  await site.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    // An opener policy would cut the sign-in popup off from the app.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
  });
  await site.register(staticFiles, {
    root,
    cacheControl: false,
    setHeaders(reply, path) {
      const lasting = HASHED_NAME.test(path.slice(path.lastIndexOf(sep)));
      reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });

  site.setNotFoundHandler((request, reply) => {
    // A screen's address gets the app. A missing script must not, or it would be cached as one.
    const [path = ""] = request.url.split("?");
    const isScreen = !extname(path) || request.headers.accept?.includes("text/html");
    if (!isScreen || !["GET", "HEAD"].includes(request.method)) throw refuse("not_found");
    return reply.sendFile("index.html");
  });
}
