// The kinds of record that phones keep a copy of: who may see which, and what a fresh copy holds.
import {
  can,
  delinquencyActionSchema,
  noteSchema,
  taskSchema,
  type Change,
  type User,
} from "@walkthrough/core";
import { and, eq, gte, isNotNull, ne, not, or, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { delinquencyActions as actions } from "../delinquency/tables";
import { findings } from "../findings/tables";
import { findingColumns } from "../findings/working-set";
import { notes } from "../notes/tables";
import { photoColumns } from "../photos/rows";
import { photos } from "../photos/tables";
import { DAY_MS } from "../platform/clock";
import { columnsFor } from "../platform/columns";
import type { Site } from "../platform/facilities";
import { tasks } from "../tasks/tables";
import { walkColumns } from "../walks/rows";
import { isOpenWalk, listedAt, walks } from "../walks/tables";

export interface Feed {
  kind: Change["kind"];
  table:
    typeof tasks | typeof actions | typeof findings | typeof notes | typeof photos | typeof walks;
  columns: Record<string, PgColumn>;
  /** Which rows the user may see: all, none, or those that match. */
  visible: boolean | SQL;
  fresh: SQL | undefined;
}

export function feedsFor(user: User, site: Site, now: Date): Feed[] {
  const daysAgo = (days: number) => new Date(now.getTime() - days * DAY_MS).toISOString();
  const reviews = can(user, site, "reviewWalks");
  // As an array, so that PostgreSQL can use an index for each side of the "or" that holds this.
  const inOwnOpenWalk = sql`${photos.walkId} = any(array(select id from ${walks}
    where facility_id = ${site.id} and walker_id = ${user.id} and ${isOpenWalk}))`;

  const feeds: Feed[] = [
    {
      kind: "task",
      table: tasks,
      columns: columnsFor(tasks, taskSchema),
      visible: can(user, site, "tasks"),
      fresh: or(
        eq(tasks.state, "open"),
        eq(tasks.fmsResult, "pending"),
        gte(tasks.completedAt, daysAgo(35)),
      ),
    },
    {
      kind: "action",
      table: actions,
      columns: columnsFor(actions, delinquencyActionSchema),
      visible: can(user, site, "delinquency") || ne(actions.type, "contact"),
      fresh: or(eq(actions.fmsResult, "pending"), gte(actions.createdAt, daysAgo(90))),
    },
    {
      kind: "finding",
      table: findings,
      columns: findingColumns,
      visible: reviews,
      fresh: eq(findings.state, "open"),
    },
    {
      kind: "note",
      table: notes,
      columns: columnsFor(notes, noteSchema),
      visible: reviews || isNotNull(notes.unitId),
      fresh: and(isNotNull(notes.unitId), not(notes.removed), gte(notes.createdAt, daysAgo(90))),
    },
    {
      kind: "photo",
      table: photos,
      columns: photoColumns,
      visible: reviews || isNotNull(photos.unitId),
      fresh: and(
        ne(photos.state, "removed"),
        or(and(isNotNull(photos.unitId), gte(photos.takenAt, daysAgo(90))), inOwnOpenWalk),
      ),
    },
    {
      kind: "walk",
      table: walks,
      columns: walkColumns,
      visible: reviews && not(isOpenWalk),
      fresh: and(isNotNull(walks.finishedAt), sql`${listedAt} >= ${daysAgo(35)}`),
    },
  ];
  return feeds.filter(({ visible }) => visible);
}
