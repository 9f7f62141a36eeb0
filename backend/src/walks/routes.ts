// Reading walks.
import {
  can,
  envelopeSchema,
  page,
  reference,
  templateSchema,
  uuid,
  walkDetailSchema,
  walkSummarySchema,
} from "@walkthrough/core";
import { z } from "zod";
import { visibleEntityTypes } from "../audit/trail";
import type { Platform } from "../platform/platform";
import type { Api } from "../platform/server";
import { loadWalkDetail } from "./detail";
import { listOpenWalks, listWalkers, listWalks, walkQuerySchema } from "./lists";
import { withReports, type WalkReports } from "./milestones";
import { authorizeWalk } from "./rows";

const tags = ["Walks"];
const facilityParams = z.object({ id: reference });
const walkerSchema = z.object({ id: z.string(), displayName: z.string() });
const openWalkSchema = z.object({
  template: templateSchema,
  commands: z.array(envelopeSchema.extend({ data: z.unknown() })),
});

export function walkRoutes(api: Api, platform: Platform, reports: WalkReports) {
  const { db, facilities } = platform;

  api.get(
    "/walks",
    {
      schema: {
        tags,
        summary: "A facility's finished walks, or those in one state, newest first",
        description: "`from` and `to` are days in the facility's time zone, both included.",
        querystring: walkQuerySchema,
        response: { 200: page(walkSummarySchema) },
      },
    },
    async ({ user, query }) => {
      const site = facilities.authorize(user, query.facilityId, "reviewWalks");
      const { items, nextCursor } = await listWalks(db, site, query);
      return { items: await withReports(db, reports, items), nextCursor };
    },
  );

  api.get(
    "/walks/:id",
    {
      schema: {
        tags,
        summary: "One walk, whole",
        params: z.object({ id: uuid }),
        response: { 200: walkDetailSchema },
      },
    },
    async ({ user, params: { id } }) => {
      const { site } = await authorizeWalk(platform, user, id);
      const detail = (await loadWalkDetail(db, id))!;
      const visible = visibleEntityTypes(user, site);
      return {
        ...detail,
        tasks: can(user, site, "tasks") ? detail.tasks : [],
        audit: detail.audit.filter(({ entityType }) => visible.includes(entityType)),
        report: (await reports.latest(db, [id])).get(id) ?? null,
      };
    },
  );

  api.get(
    "/facilities/:id/walkers",
    {
      schema: {
        tags,
        summary: "The people who have walked a facility",
        params: facilityParams,
        response: { 200: page(walkerSchema) },
      },
    },
    async ({ user, params }) => {
      const site = facilities.authorize(user, params.id, "reviewWalks");
      return { items: await listWalkers(db, site), nextCursor: null };
    },
  );

  api.get(
    "/facilities/:id/open-walks",
    {
      schema: {
        tags,
        summary: "The caller's unfinished walks, for another phone to carry on",
        params: facilityParams,
        response: { 200: page(openWalkSchema) },
      },
    },
    async ({ user, params }) => {
      const site = facilities.authorize(user, params.id, "walk");
      return { items: await listOpenWalks(db, site, user.id), nextCursor: null };
    },
  );
}
