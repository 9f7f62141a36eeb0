// What has changed at a facility between two snapshots of the database. A cursor that held a time
// or a counter would skip a transaction that began early and committed late; a snapshot names it.
import { hash } from "node:crypto";
import { uuid, type Change, type Changes, type User } from "@walkthrough/core";
import { and, eq, gt, gte, lt, or } from "drizzle-orm";
import { z } from "zod";
import { isAnyOf } from "../platform/bulk";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import { readCursor, writeCursor } from "../platform/paging";
import type { Platform } from "../platform/platform";
import { withReports, type WalkReports } from "../walks/milestones";
import type { WalkRow } from "../walks/tables";
import { currentPosition, snapshotSchema, type Snapshot } from "./epoch";
import { feedsFor, type Feed } from "./feeds";

const cursorSchema = z.object({
  /** Of the database's epoch and what the user may see. A cursor holds only while this does. */
  scope: z.string(),
  /** Null while a fresh copy is being paged. */
  since: snapshotSchema.nullable(),
  /** Set between the pages of one pass. */
  pass: z.object({ until: snapshotSchema, feed: z.int().min(0), after: uuid }).optional(),
});

function scopeOf(epoch: string, { id, accessProfile, permissions }: User, site: Site) {
  const facts = [epoch, id, accessProfile, permissions.toSorted(), site.id, site.capabilities];
  return hash("sha256", JSON.stringify(facts), "base64url").slice(0, 16);
}

interface Window {
  facilityId: string;
  since: Snapshot | null;
  until: Snapshot;
}

function readFeed(db: Db, feed: Feed, window: Window, after: string | undefined, limit: number) {
  const { table, columns, visible, fresh } = feed;
  const { facilityId, since, until } = window;
  const { id, changedIn } = table;
  const changed =
    since &&
    or(
      and(gte(changedIn, since.next), lt(changedIn, until.next)),
      isAnyOf(changedIn, since.running),
    );
  return db
    .select(columns)
    .from(table)
    .where(
      and(
        eq(table.facilityId, facilityId),
        changed ?? fresh,
        typeof visible === "boolean" ? undefined : visible,
        after ? gt(id, after) : undefined,
      ),
    )
    .orderBy(id)
    .limit(limit);
}

export async function readChanges(
  { db, clock }: Platform,
  reports: WalkReports,
  { user, site, since: given, limit }: { user: User; site: Site; since?: string; limit: number },
): Promise<Changes> {
  const { snapshot, epoch } = await currentPosition(db);
  const scope = scopeOf(epoch, user, site);
  const read = given ? readCursor(cursorSchema, given) : undefined;
  const holds = read?.scope === scope && (read.since?.next ?? 0) <= snapshot.next;
  const { since = null, pass } = holds ? read : {};
  const window = { facilityId: site.id, since, until: pass?.until ?? snapshot };

  const items: Change[] = [];
  const page = (next: Omit<z.infer<typeof cursorSchema>, "scope">) => ({
    items,
    nextCursor: writeCursor({ scope, ...next }),
    hasMore: next.pass !== undefined,
    reset: !holds,
  });

  for (const [index, feed] of feedsFor(user, site, clock.now()).entries()) {
    if (pass && index < pass.feed) continue;
    const after = index === pass?.feed ? pass.after : undefined;
    const rows: object[] = await readFeed(db, feed, window, after, limit - items.length);
    const records = feed.kind === "walk" ? await withReports(db, reports, rows as WalkRow[]) : rows;
    items.push(...records.map((record) => ({ kind: feed.kind, record }) as Change));
    if (items.length === limit) {
      const place = { until: window.until, feed: index, after: items.at(-1)!.record.id };
      return page({ since, pass: place });
    }
  }
  return page({ since: window.until });
}
