// Reading a facility's units and their age, and asking for a refresh.
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import { can, fmsStatusSchema, unitSchema } from "@walkthrough/core";
import { z } from "zod";
import type { Platform } from "../platform/platform";
import type { Api } from "../platform/server";
import { refreshRequest } from "./jobs";
import type { UnitLists } from "./list";
import { loadStatus, toFmsStatus } from "./status";

const POLL_MS = 100;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

const about = (summary: string) => ({
  summary,
  tags: ["Units"],
  params: z.object({ id: z.string() }),
});
const unitPage = z.object({ items: z.array(unitSchema), nextCursor: z.null() });

export function unitRoutes(api: Api, platform: Platform, lists: UnitLists) {
  const { db, facilities, jobs, clock } = platform;

  api.get<{ Params: { id: string }; Reply: Buffer | undefined }>(
    "/facilities/:id/units",
    {
      schema: { ...about("Every unit, with an ETag"), response: { 200: unitPage } },
      compress: false,
    },
    async ({ user, params, headers }, reply) => {
      const site = facilities.authorize(user, params.id);
      const { etag, gzipped } = await lists.read(site.id, can(user, site, "seePhones"));
      reply.headers({ etag, vary: "accept-encoding, authorization" });
      if (headers["if-none-match"]?.includes(etag.slice(2))) return reply.code(304).send(undefined);
      reply.type("application/json; charset=utf-8");
      if (!ACCEPTS_GZIP.test(headers["accept-encoding"] ?? "")) return promisify(gunzip)(gzipped);
      return reply.header("content-encoding", "gzip").send(gzipped);
    },
  );

  api.get(
    "/facilities/:id/fms-status",
    { schema: { ...about("Whether the FMS is answering"), response: { 200: fmsStatusSchema } } },
    async ({ user, params }) =>
      toFmsStatus(await loadStatus(db, facilities.authorize(user, params.id).id)),
  );

  api.post(
    "/facilities/:id/refresh",
    {
      schema: {
        ...about("Refresh from the FMS, waiting up to `wait` seconds for the outcome"),
        querystring: z.object({ wait: z.coerce.number().min(0).max(20).default(8) }),
        response: { 200: fmsStatusSchema },
      },
    },
    async ({ user, params, query }) => {
      const site = facilities.authorize(user, params.id);
      const asked = clock.now().getTime();
      await jobs.enqueue(db, [refreshRequest(site, asked)]);
      // The job may run in another process, so only the database can say that it has.
      const patience = AbortSignal.timeout(Math.round(query.wait * 1000));
      for (;;) {
        const status = await loadStatus(db, site.id);
        if (Number(status?.attemptedAt) >= asked || patience.aborted) return toFmsStatus(status);
        await sleep(POLL_MS);
      }
    },
  );
}
