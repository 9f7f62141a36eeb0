// Turns whatever a request threw into the one shape of refusal: `{code, errors}`.
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { Refusal, refuse } from "./errors";
import { isOutage } from "./outage";

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;

  if (statusCode === 404) return refuse("not_found");
  if (statusCode === 413) {
    const limit = `A body can be at most ${request.server.initialConfig.bodyLimit! / 1024 ** 2} MB.`;
    return refuse("too_large", { field: "body", message: limit });
  }
  if (statusCode === 406 || statusCode === 415) {
    return refuse("unsupported_type", { field: "body", message });
  }
  if (statusCode < 500) return refuse("malformed", { field: "body", message });

  request.log.error({ err: error, route: request.routeOptions.url }, "A request failed");
  return refuse(isOutage(error) ? "unavailable" : "internal");
}

export function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, errors } = refusalFor(error as FastifyError, request);
  if (status === 401) reply.header("www-authenticate", "Bearer");
  if (status === 503) reply.header("retry-after", "5");
  // The route may have set a type and validators for the reply that it meant to send.
  reply.removeHeader("etag").header("cache-control", "no-store");
  void reply.status(status).type("application/json").send(JSON.stringify({ code, errors }));
}
