// Reading the audit trail, and who may see which of its events.
import {
  auditEventSchema,
  can,
  type Action,
  type AuditEvent,
  type Place,
  type User,
} from "@walkthrough/core";
import { and, eq, sql } from "drizzle-orm";
import { columnsFor } from "../platform/columns";
import type { Db } from "../platform/database";
import { auditEvents, type EntityType } from "./tables";

/** What a user must be permitted to see the events about each kind of thing. */
const SEEN_WITH: Record<EntityType, Action> = {
  walk: "reviewWalks",
  finding: "reviewWalks",
  report: "reviewWalks",
  note: "view",
  photo: "view",
  task: "tasks",
  contact: "delinquency",
  overlock: "view",
  hold: "view",
  template: "manageTemplates",
  settings: "manageFacility",
};

export const visibleEntityTypes = (user: User, facility: Place): string[] =>
  Object.entries(SEEN_WITH).flatMap(([type, action]) => (can(user, facility, action) ? type : []));

export const eventColumns = {
  ...columnsFor(auditEvents, auditEventSchema),
  flags: sql<AuditEvent["flags"]>`coalesce(${auditEvents.flags}, '{}')`,
};

/** Oldest first. The facility matters, since a task may name a walk before that walk exists. */
export const walkTrail = (
  db: Db,
  walk: { id: string; facilityId: string },
): Promise<AuditEvent[]> =>
  db
    .select(eventColumns)
    .from(auditEvents)
    .where(and(eq(auditEvents.walkId, walk.id), eq(auditEvents.facilityId, walk.facilityId)))
    .orderBy(auditEvents.seq);
