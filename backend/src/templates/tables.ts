// Every version of every template. A row is never changed.
import type { Template } from "@walkthrough/core";
import { boolean, integer, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { isoInstant } from "../platform/columns";

export const templates = pgTable(
  "templates",
  {
    facilityId: text().notNull(),
    id: text().notNull(),
    version: integer().notNull(),
    name: text().notNull(),
    items: jsonb().$type<Template["items"]>().notNull(),
    unitScope: jsonb().$type<Template["unitScope"]>(),
    frequency: text().$type<NonNullable<Template["frequency"]>>(),
    active: boolean().notNull(),
    createdBy: text().notNull(),
    savedByName: text().notNull(),
    savedAt: isoInstant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.facilityId, table.id, table.version] })],
);
