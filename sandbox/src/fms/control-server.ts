// The simulators' controls over HTTP: a JSON API, and a page that calls it.
import Fastify from "fastify";
import { z } from "zod";
import { controlPage } from "./control-page";
import type { Controls } from "./controls";
import { mistake, unitEventSchema } from "./events";
import { faultsSchema } from "./faults";
import type { World } from "./world";

const taskSchema = z.object({ title: z.string().trim().min(1), complete: z.boolean().optional() });

function read<T>(schema: z.ZodType<T>, body: unknown): T {
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw mistake(400, z.prettifyError(parsed.error));
  return parsed.data;
}

type Route = { Params: { id: string; number: string } };

export function controlServer(world: World, controls: Controls) {
  const app = Fastify({ forceCloseConnections: true });

  app.get<{ Querystring: { site?: string; find?: string } }>("/", ({ query }, reply) =>
    reply.type("text/html; charset=utf-8").send(controlPage(world, controls, query)),
  );

  app.get("/api/connections", () =>
    world.connections.map(({ sites, ...rest }) => ({
      ...rest,
      sites: sites.map((site) => site.spec.id),
    })),
  );
  app.post<Route>("/api/connections/:id", ({ params, body }) =>
    controls.setFaults(params.id, read(faultsSchema.partial(), body)),
  );

  app.get<Route>("/api/sites/:id/units", ({ params }) => controls.units(params.id));
  app.post<Route>("/api/sites/:id/units/:number", ({ params, body }) =>
    controls.act(params.id, params.number, read(unitEventSchema, body)),
  );

  app.get<Route>("/api/sites/:id/tasks", ({ params }) => controls.tasks(params.id));
  app.post<Route>("/api/sites/:id/tasks", ({ params, body }) => {
    const { title, complete } = read(taskSchema, body);
    return complete ? controls.completeTask(params.id, title) : controls.addTask(params.id, title);
  });
  return app;
}
