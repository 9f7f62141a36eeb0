// A unit's audit trail. A walk's comes with the walk.
import { auditEventSchema, page, uuid } from "@walkthrough/core";
import { and, desc, eq, lt } from "drizzle-orm";
import { z } from "zod";
import { isAnyOf } from "../platform/bulk";
import { pageFields, pageOf } from "../platform/paging";
import type { Platform } from "../platform/platform";
import type { Api } from "../platform/server";
import { homesOf } from "../units/homes";
import { auditEvents } from "./tables";
import { eventColumns, visibleEntityTypes } from "./trail";

export function auditRoutes(api: Api, platform: Platform) {
  const { db, facilities } = platform;

  api.get(
    "/units/:id/audit",
    {
      schema: {
        tags: ["Units"],
        summary: "What has been done at a unit, newest first",
        params: z.object({ id: uuid }),
        querystring: z.object(pageFields(z.int().min(1))),
        response: { 200: page(auditEventSchema) },
      },
    },
    async ({ user, params: { id }, query: { cursor, limit } }) => {
      const site = facilities.authorize(user, (await homesOf(platform, db, [id])).get(id) ?? "");
      const { seq, unitId, entityType } = auditEvents;
      const rows = await db
        .select({ seq, event: eventColumns })
        .from(auditEvents)
        .where(
          and(
            eq(unitId, id),
            isAnyOf(entityType, visibleEntityTypes(user, site)),
            cursor ? lt(seq, cursor) : undefined,
          ),
        )
        .orderBy(desc(seq))
        .limit(limit + 1);
      const { items, nextCursor } = pageOf(rows, limit, (row) => row.seq);
      return { items: items.map(({ event }) => event), nextCursor };
    },
  );
}
