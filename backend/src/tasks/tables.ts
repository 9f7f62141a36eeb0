// Tasks. They live here at every facility, and are mirrored where the FMS keeps them too.
import type { FmsResult, Task } from "@walkthrough/core";
import { isNotNull } from "drizzle-orm";
import { date, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { TaskFields } from "../fms/port";
import { changedIn, isoInstant } from "../platform/columns";

export const tasks = pgTable(
  "tasks",
  {
    id: uuid().primaryKey(),
    facilityId: text().notNull(),
    unitId: uuid(),
    title: text().notNull(),
    description: text(),
    dueDate: date(),
    priority: text().$type<Task["priority"]>().notNull(),
    state: text().$type<Task["state"]>().notNull(),
    walkId: uuid(),
    itemId: text(),
    findingId: uuid(),
    fmsTaskRef: text(),
    fmsResult: text().$type<FmsResult>(),
    fmsReason: text(),
    /** A user's id, or "fms". */
    createdBy: text().notNull(),
    createdByName: text().notNull(),
    createdAt: isoInstant().notNull(),
    completedBy: text(),
    completedByName: text(),
    completedAt: isoInstant(),
    completionNotes: jsonb().$type<Task["completionNotes"]>().notNull().default([]),
    changedIn: changedIn(),
  },
  (table) => [
    index("tasks_listed").on(table.facilityId, table.createdAt, table.id),
    index("tasks_state").on(table.facilityId, table.state, table.createdAt, table.id),
    index("tasks_walk").on(table.walkId).where(isNotNull(table.walkId)),
    index("tasks_changed").on(table.facilityId, table.changedIn),
  ],
);

/** The FMS's copy of a task, as we last saw it. */
export const taskMirrors = pgTable("task_mirrors", {
  taskId: uuid().primaryKey(),
  seen: jsonb().$type<TaskFields>().notNull(),
});
