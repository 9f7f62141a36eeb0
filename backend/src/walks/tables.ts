// One row a walk, for lists. What was answered and checked is in the walk's audit events.
import type { Tally, WalkSummary } from "@walkthrough/core";
import { sql } from "drizzle-orm";
import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { changedIn, isoInstant } from "../platform/columns";

/** When a walk ended, or failing that when it began: its place in lists. */
export const listedAt = sql`coalesce(finished_at, started_at)`;
export const isOpenWalk = sql`state in ('draft', 'in_progress')`;

export const walks = pgTable(
  "walks",
  {
    id: uuid().primaryKey(),
    facilityId: text().notNull(),
    templateId: text().notNull(),
    templateVersion: integer().notNull(),
    templateName: text().notNull(),
    walkerId: uuid().notNull(),
    walkerName: text().notNull(),
    state: text().$type<WalkSummary["state"]>().notNull(),
    startedAt: isoInstant().notNull(),
    finishedAt: isoInstant(),
    deviceTz: text().notNull(),
    tally: jsonb().$type<Tally>(),
    changedIn: changedIn(),
  },
  (table) => [
    index("walks_listed").on(table.facilityId, listedAt, table.id),
    index("walks_walker").on(table.facilityId, table.walkerId, listedAt, table.id),
    // Nearly every walk ends up synced, so this holds only the few that are in another state.
    index("walks_unsynced")
      .on(table.facilityId, table.state, listedAt, table.id)
      .where(sql`state <> 'synced'`),
    index("walks_changed").on(table.facilityId, table.changedIn),
  ],
);

export type WalkRow = Omit<typeof walks.$inferSelect, "changedIn">;
