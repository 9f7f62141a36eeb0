// Reading tasks: a facility's list, and how many are open at each.
import { instant, page, reference, taskSchema, uuid } from "@walkthrough/core";
import { and, count, desc, eq, sql } from "drizzle-orm";
import { z } from "zod";
import { isAnyOf } from "../platform/bulk";
import { columnsFor } from "../platform/columns";
import type { Db } from "../platform/database";
import { pageFields, pageOf } from "../platform/paging";
import type { Platform } from "../platform/platform";
import type { Api } from "../platform/server";
import { tasks } from "./tables";

export async function openTaskCounts(db: Db, facilityIds: string[]) {
  const rows = await db
    .select({ facilityId: tasks.facilityId, open: count() })
    .from(tasks)
    .where(and(isAnyOf(tasks.facilityId, facilityIds), eq(tasks.state, "open")))
    .groupBy(tasks.facilityId);
  return new Map(rows.map(({ facilityId, open }) => [facilityId, open]));
}

const querystring = z.object({
  facilityId: reference,
  state: taskSchema.shape.state.optional(),
  ...pageFields(z.tuple([instant, uuid])),
});

export function taskRoutes(api: Api, { db, facilities }: Platform) {
  api.get(
    "/tasks",
    {
      schema: {
        tags: ["Tasks"],
        summary: "A facility's tasks, newest first",
        querystring,
        response: { 200: page(taskSchema) },
      },
    },
    async ({ user, query: { facilityId, state, cursor, limit } }) => {
      facilities.authorize(user, facilityId, "tasks");
      const rows = await db
        .select(columnsFor(tasks, taskSchema))
        .from(tasks)
        .where(
          and(
            eq(tasks.facilityId, facilityId),
            state && eq(tasks.state, state),
            cursor && sql`(${tasks.createdAt}, ${tasks.id}) < (${cursor[0]}, ${cursor[1]})`,
          ),
        )
        .orderBy(desc(tasks.createdAt), desc(tasks.id))
        .limit(limit + 1);
      return pageOf(rows, limit, ({ createdAt, id }) => [createdAt, id]);
    },
  );
}
