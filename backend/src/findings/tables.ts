// Findings, which outlive the walk that opened them.
import type { Finding } from "@walkthrough/core";
import { sql } from "drizzle-orm";
import { boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { changedIn, isoInstant } from "../platform/columns";

export const findings = pgTable(
  "findings",
  {
    id: uuid().primaryKey(),
    facilityId: text().notNull(),
    walkId: uuid().notNull(),
    unitId: uuid(),
    unitNumber: text().notNull(),
    kind: text().$type<Finding["kind"]>().notNull(),
    severity: text().$type<Finding["severity"]>().notNull(),
    state: text().$type<Finding["state"]>().notNull(),
    checkIds: uuid().array().notNull(),
    recheck: boolean().notNull(),
    openedAt: isoInstant().notNull(),
    resolution: jsonb().$type<Finding["resolution"]>(),
    changedIn: changedIn(),
  },
  (table) => [
    index("findings_unit").on(table.unitId),
    index("findings_open")
      .on(table.facilityId, table.id)
      .where(sql`state = 'open'`),
    index("findings_changed").on(table.facilityId, table.changedIn),
  ],
);
