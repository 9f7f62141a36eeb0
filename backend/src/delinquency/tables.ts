// Contacts, overlocks and removals, whose pending rows are the FMS's outbox; and tenants on hold.
import type { ContactMethod, DelinquencyAction, FmsResult } from "@walkthrough/core";
import { isNotNull, sql } from "drizzle-orm";
import { bigint, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { changedIn, isoInstant } from "../platform/columns";

export const delinquencyActions = pgTable(
  "delinquency_actions",
  {
    id: uuid().primaryKey(),
    /** The order of arrival, in which they go to the FMS. */
    seq: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
    facilityId: text().notNull(),
    unitId: uuid().notNull(),
    rentalRef: text().notNull(),
    walkId: uuid(),
    type: text().$type<DelinquencyAction["type"]>().notNull(),
    method: text().$type<ContactMethod>(),
    outcome: text(),
    fmsResult: text().$type<FmsResult>().notNull(),
    fmsReason: text(),
    createdBy: uuid().notNull(),
    createdByName: text().notNull(),
    createdAt: isoInstant().notNull(),
    changedIn: changedIn(),
  },
  (table) => [
    index("delinquency_actions_pending")
      .on(table.facilityId, table.seq)
      .where(sql`fms_result = 'pending'`),
    index("delinquency_actions_walk").on(table.walkId).where(isNotNull(table.walkId)),
    index("delinquency_actions_changed").on(table.facilityId, table.changedIn),
  ],
);

/** Only those in force. The audit trail keeps the rest. */
export const holds = pgTable(
  "holds",
  {
    facilityId: text().notNull(),
    tenantRef: text().notNull(),
    reason: text().notNull(),
    setAt: isoInstant().notNull(),
    setByName: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.facilityId, table.tenantRef] })],
);
