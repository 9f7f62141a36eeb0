// What is known of each photo. A row can come before the bytes: Finish names photos yet to arrive.
import type { Photo } from "@walkthrough/core";
import { isNotNull } from "drizzle-orm";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { changedIn, isoInstant } from "../platform/columns";

export const photos = pgTable(
  "photos",
  {
    id: uuid().primaryKey(),
    facilityId: text().notNull(),
    walkId: uuid(),
    itemId: text(),
    unitId: uuid(),
    noteId: uuid(),
    state: text().$type<Photo["state"]>().notNull(),
    /** The file's key, which holds a digest of its bytes. */
    remoteKey: text(),
    takenAt: isoInstant().notNull(),
    takenBy: uuid().notNull(),
    /** Whether its walk holds it. Once the walk is finished: Finish listed it, or a correction. */
    held: boolean().notNull(),
    changedIn: changedIn(),
  },
  (table) => [
    index("photos_walk").on(table.walkId),
    index("photos_of_units").on(table.facilityId, table.takenAt).where(isNotNull(table.unitId)),
    index("photos_changed").on(table.facilityId, table.changedIn),
  ],
);

export type PhotoRow = Omit<typeof photos.$inferSelect, "changedIn">;
