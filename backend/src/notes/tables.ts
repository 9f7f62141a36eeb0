// Notes, as other phones download them. A walk reads its own from its audit events.
import type { Note } from "@walkthrough/core";
import { isNotNull } from "drizzle-orm";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { changedIn, isoInstant } from "../platform/columns";

export const notes = pgTable(
  "notes",
  {
    id: uuid().primaryKey(),
    facilityId: text().notNull(),
    walkId: uuid(),
    itemId: text(),
    unitId: uuid(),
    text: text().notNull(),
    source: text().$type<Note["source"]>().notNull(),
    correction: boolean().notNull(),
    removed: boolean().notNull().default(false),
    authorId: uuid().notNull(),
    authorName: text().notNull(),
    createdAt: isoInstant().notNull(),
    changedIn: changedIn(),
  },
  (table) => [
    index("notes_changed").on(table.facilityId, table.changedIn),
    index("notes_of_units").on(table.facilityId, table.createdAt).where(isNotNull(table.unitId)),
  ],
);
