// Our copy of each facility's units, how fresh it is, and which writes we have tried to send.
import type { UnitStatus } from "@walkthrough/core";
import { boolean, date, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant } from "../platform/columns";

export const units = pgTable(
  "units",
  {
    id: uuid().primaryKey(),
    facilityId: text().notNull(),
    fmsUnitRef: text().notNull(),
    number: text().notNull(),
    sizeLabel: text().notNull(),
    building: text(),
    floor: integer(),
    walkOrder: integer(),
    status: text().$type<UnitStatus>().notNull(),
    rentalRef: text(),
    tenantRef: text(),
    tenantName: text(),
    tenantPhone: text(),
    paidThrough: date(),
    balanceDue: integer().notNull(),
    daysPastDue: integer().notNull(),
    stale: boolean().notNull(),
    /** Gone from the FMS. The row stays, because walks and tasks name it. */
    retired: boolean().notNull(),
    syncedAt: instant().notNull(),
  },
  (table) => [unique("units_fms_ref").on(table.facilityId, table.fmsUnitRef)],
);
export type UnitRow = typeof units.$inferSelect;

export const fmsStatuses = pgTable("fms_statuses", {
  facilityId: text().primaryKey(),
  /** Replaced whenever one of the facility's units changes. */
  revision: uuid(),
  /** When the last refresh began, whether or not it succeeded. */
  attemptedAt: instant(),
  refreshedAt: instant(),
  /** Why the last refresh failed. */
  failure: text(),
});

/** Written before each attempt, since a lost reply leaves no other trace of a write. */
export const fmsAttempts = pgTable("fms_attempts", {
  writeId: text().primaryKey(),
  count: integer().notNull(),
  /** When a call went out that the FMS may still be working on. */
  unansweredSince: instant(),
});
