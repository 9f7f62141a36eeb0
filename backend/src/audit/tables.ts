// The audit trail. Each applied command is one row here, which is also how a replay is recognised
// and where a walk's answers and checks are kept. A trigger refuses to change or delete a row.
import type { AuditFlag } from "@walkthrough/core";
import { isNotNull } from "drizzle-orm";
import { bigint, index, json, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { isoInstant } from "../platform/columns";

export type EntityType =
  | "walk"
  | "finding"
  | "note"
  | "photo"
  | "task"
  | "contact"
  | "overlock"
  | "hold"
  | "report"
  | "template"
  | "settings";

// A lock check adds 1,200 rows at once, so the table has no foreign keys and few indexes.
export const auditEvents = pgTable(
  "audit_events",
  {
    id: uuid().primaryKey(),
    /** The order of arrival, which decides the last answer whatever the phone's clock said. */
    seq: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
    at: isoInstant().notNull(),
    receivedAt: isoInstant().notNull(),
    /** The walk and the unit in whose trails the event shows. */
    walkId: uuid(),
    unitId: uuid(),
    facilityId: text().notNull(),
    entityType: text().$type<EntityType>().notNull(),
    entityId: text().notNull(),
    action: text().notNull(),
    /** A user's id, or a name such as "fms" for what no person did. */
    actorId: text().notNull(),
    actorName: text().notNull(),
    flags: text().array().$type<AuditFlag[]>(),
    /** Only ever read whole, so it is kept as text, which is quicker to write than `jsonb`. */
    detail: json().$type<Record<string, unknown>>().notNull(),
    /** A command's data as it was sent, if the server added to it. */
    sentData: json().$type<Record<string, unknown>>(),
  },
  (table) => [
    index("audit_events_walk").on(table.walkId, table.unitId),
    index("audit_events_unit").on(table.unitId).where(isNotNull(table.unitId)),
  ],
);

export type NewEvent = typeof auditEvents.$inferInsert;
