// Starts both FMS simulators and their control page, on loopback only.
import type { FastifyInstance } from "fastify";
import { controlServer } from "./control-server";
import { controlsOf } from "./controls";
import { uuidOf } from "./rest-records";
import { restLogon, restServer } from "./rest-server";
import type { SiteSpec } from "./site";
import { locationCode } from "./soap-operations";
import { soapLogon, soapServer } from "./soap-server";
import { openWorld } from "./world";

export { PLANTED_SECRET, type SiteSpec } from "./site";

export const DEMO_SITES: SiteSpec[] = [
  {
    id: "north",
    name: "Sample Storage North",
    system: "fmsB",
    connection: "demo-b",
    units: 1_200,
    timezone: "America/New_York",
  },
  {
    id: "harbor",
    name: "Sample Storage Harbor",
    system: "fmsA",
    connection: "demo-a",
    units: 450,
    timezone: "America/Chicago",
  },
  {
    id: "mesa",
    name: "Sample Storage Mesa",
    system: "fmsB",
    connection: "demo-b",
    units: 60,
    timezone: "America/Phoenix",
  },
  {
    id: "elsewhere",
    name: "Example Lockers",
    system: "fmsB",
    connection: "other-b",
    units: 40,
    timezone: "America/Denver",
  },
];

interface Options {
  /** The first of three in a row: control page, fmsA, fmsB. Free ports by default. */
  port?: number;
  /** Where to keep state across restarts. In memory by default. */
  dataDir?: string;
  sites?: SiteSpec[];
  now?: () => Date;
}

export async function startFmsSimulators(options: Options = {}) {
  const { port, dataDir, sites = DEMO_SITES, now = () => new Date() } = options;
  const world = openWorld(sites, now, dataDir);
  const controls = controlsOf(world);

  const servers: FastifyInstance[] = [];
  async function close() {
    await Promise.all(servers.map((server) => server.close()));
    world.close();
  }
  async function listen(server: FastifyInstance) {
    const offset = servers.push(server) - 1;
    try {
      return await server.listen({ host: "127.0.0.1", port: port ? port + offset : 0 });
    } catch (error) {
      await close();
      throw error;
    }
  }
  const controlUrl = await listen(controlServer(world, controls));
  const soapUrl = await listen(soapServer(world));
  const restUrl = await listen(restServer(world));

  return {
    ...controls,
    controlUrl,
    close,
    connections: Object.fromEntries(
      world.connections.map((connection) => [
        connection.id,
        connection.system === "fmsA"
          ? { type: "fmsA" as const, url: soapUrl, ...soapLogon(connection) }
          : { type: "fmsB" as const, url: restUrl, ...restLogon(connection) },
      ]),
    ),
    sites: world.sites.map((site) => ({
      ...site.spec,
      ref: site.spec.system === "fmsA" ? locationCode(site) : uuidOf(site, 0),
    })),
  };
}
