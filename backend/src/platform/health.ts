// Two probes: is the process there, and can it do its work?
import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Platform } from "./platform";

export function healthRoutes(api: FastifyInstance, { db, files }: Platform) {
  api.get(
    "/health",
    { config: { public: true, unlimited: true }, schema: { summary: "The server is running" } },
    async () => ({ status: "ok" }),
  );

  api.get(
    "/ready",
    { config: { public: true }, schema: { summary: "The database and the file store answer" } },
    async () => {
      await Promise.all([db.execute(sql`select 1`), files.get("probe")]);
      return { status: "ready" };
    },
  );
}
