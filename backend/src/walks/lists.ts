// A facility's walks, the people who walked them, and one person's unfinished ones.
import {
  addDays,
  commandOf,
  day,
  instant,
  isWalkCommand,
  reference,
  uuid,
  walkSummarySchema,
  type OpenWalk,
} from "@walkthrough/core";
import { and, desc, eq, exists, isNotNull, sql } from "drizzle-orm";
import { z } from "zod";
import { walkTrail } from "../audit/trail";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import { pageFields, pageOf } from "../platform/paging";
import { users } from "../platform/tables";
import { findVersion } from "../templates/versions";
import { walkColumns } from "./rows";
import { isOpenWalk, listedAt, walks } from "./tables";

export const walkQuerySchema = z.object({
  facilityId: reference,
  from: day.optional(),
  to: day.optional(),
  walkerId: uuid.optional(),
  state: walkSummarySchema.shape.state.optional(),
  ...pageFields(z.tuple([instant, uuid])),
});

export async function listWalks(db: Db, site: Site, query: z.infer<typeof walkQuerySchema>) {
  const { from, to, walkerId, state, cursor, limit } = query;
  const startOf = (date: string) => sql`${date}::timestamp at time zone ${site.timezone}`;
  const rows = await db
    .select(walkColumns)
    .from(walks)
    .where(
      and(
        eq(walks.facilityId, site.id),
        state ? eq(walks.state, state) : isNotNull(walks.finishedAt),
        walkerId ? eq(walks.walkerId, walkerId) : undefined,
        from ? sql`${listedAt} >= ${startOf(from)}` : undefined,
        to ? sql`${listedAt} < ${startOf(addDays(to, 1))}` : undefined,
        cursor && sql`(${listedAt}, ${walks.id}) < (${cursor[0]}, ${cursor[1]})`,
      ),
    )
    .orderBy(desc(listedAt), desc(walks.id))
    .limit(limit + 1);
  return pageOf(rows, limit, (walk) => [walk.finishedAt ?? walk.startedAt, walk.id]);
}

export function listWalkers(db: Db, site: Site) {
  const theirWalks = db
    .select({ id: walks.id })
    .from(walks)
    .where(and(eq(walks.facilityId, site.id), eq(walks.walkerId, users.id)));
  return db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(exists(theirWalks))
    .orderBy(users.displayName);
}

export async function listOpenWalks(db: Db, site: Site, walkerId: string): Promise<OpenWalk[]> {
  const rows = await db
    .select(walkColumns)
    .from(walks)
    .where(and(eq(walks.facilityId, site.id), eq(walks.walkerId, walkerId), isOpenWalk))
    .orderBy(desc(walks.startedAt));
  const open: OpenWalk[] = [];
  for (const row of rows) {
    const commands = (await walkTrail(db, row))
      .flatMap((event) => commandOf(event) ?? [])
      .filter((command) => command.id === row.id || isWalkCommand(command));
    open.push({ template: (await findVersion(db, row))!, commands });
  }
  return open;
}
