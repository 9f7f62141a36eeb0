// The fmsB simulator: paged JSON behind one-legged OAuth 1.0.
import Fastify, { type FastifyRequest } from "fastify";
import { z } from "zod";
import { answer, REFUSAL, type Answer } from "./faults";
import { isSignedWith, oauthParameters } from "./rest-oauth";
import { uuidOf, type LazyList } from "./rest-records";
import { RestError, ROUTES, type Route } from "./rest-routes";
import type { Site } from "./site";
import type { Connection, World } from "./world";

export const restLogon = ({ id }: Connection) => ({
  consumerKey: `key-${id}`,
  // The marks prove that a client encodes its signing key.
  consumerSecret: `sandbox secret&+${id}`,
});

const LARGEST_PAGE = 500;

const listQuery = z.object({
  page: z.coerce.number().int().min(1).default(1),
  per_page: z.coerce.number().int().min(1).default(100),
  updated_since: z.iso.datetime({ offset: true }).optional(),
});

const failure = (status: number, errorCode: number, message: string): Answer => ({
  status,
  body: JSON.stringify({ meta: { status_code: status, error_code: errorCode, message } }),
});

function paged(name: string, rows: LazyList, site: Site, query: unknown, shift: boolean) {
  const { page, per_page: asked, updated_since: since } = listQuery.parse(query);
  const listed = since && Date.parse(since) > Date.parse(site.changedAt) ? [] : rows;
  const size = Math.min(asked, LARGEST_PAGE);
  const pages = Math.ceil(listed.length / size);
  const start = (page - 1) * size + (shift && page > 1 ? 1 : 0);
  const pagination = {
    current_page: page,
    total_pages: pages,
    total_entries: listed.length,
    per_page: size,
    next_page: page < pages ? page + 1 : null,
  };
  const records = listed.slice(start, start + size).map((build) => build());
  return { [name]: records, meta: { status_code: 200, pagination } };
}

type Request = FastifyRequest<{ Params: { facility: string; id?: string } }>;

function serve(world: World, connection: Connection, route: Route, request: Request) {
  const { mode, shiftPages } = connection.faults;
  if (mode === "refuse-logon" || !isSignedWith(restLogon(connection).consumerSecret, request)) {
    throw new RestError(401, 2, "Invalid signature");
  }
  if (request.headers.accept !== "application/json") throw new RestError(400, 4, "Accept JSON");
  const site = connection.sites.find((it) => uuidOf(it, 0) === request.params.facility);
  if (!site) throw new RestError(403, 13, "No access to this facility");

  const [name, value] = route({
    site: mode === "no-units" ? { ...site, units: [] } : site,
    id: request.params.id,
    body: request.body,
    today: world.today(site),
    now: world.now(),
  });
  if (request.method !== "GET") world.save(site);
  return Array.isArray(value)
    ? paged(name, value, site, request.query, shiftPages)
    : { [name]: value, meta: { status_code: 200 } };
}

function orFailure(work: () => object): Answer {
  try {
    return { status: 200, body: JSON.stringify(work()) };
  } catch (error) {
    if (error instanceof RestError) return failure(error.status, error.errorCode, error.message);
    if (error instanceof z.ZodError) return failure(400, 4, z.prettifyError(error));
    throw error;
  }
}

export function restServer(world: World) {
  const app = Fastify({ forceCloseConnections: true });
  for (const [signature, route] of Object.entries(ROUTES)) {
    const [method = "", path] = signature.split(" ");
    app.route<{ Params: Request["params"] }>({
      method,
      url: `/v1/:facility${path}`,
      handler(request, reply) {
        const key = oauthParameters(request).oauth_consumer_key;
        const connection = world.connections.find(
          (it) => it.system === "fmsB" && restLogon(it).consumerKey === key,
        );
        if (!connection) return reply.code(401).send(failure(401, 2, "Unknown consumer").body);
        connection.calls++;
        return answer(reply, connection.faults, world.backlog, {
          contentType: "application/json",
          isWrite: method !== "GET",
          serve: () => orFailure(() => serve(world, connection, route, request)),
          refusal: () => failure(400, 3, REFUSAL),
          failure: (status, message) => failure(status, 1, message),
        });
      },
    });
  }
  return app;
}
