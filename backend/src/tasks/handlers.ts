// Creating, editing and completing tasks.
import {
  completeTask,
  createTask,
  editTask,
  taskSchema,
  type CommandOf,
  type Task,
} from "@walkthrough/core";
import { eq } from "drizzle-orm";
import { aboutTask } from "../audit/events";
import { findingNamed } from "../findings/working-set";
import { mirrorsTasks } from "../fms";
import { bulkInsert, isAnyOf } from "../platform/bulk";
import { columnsFor } from "../platform/columns";
import type { Db } from "../platform/database";
import { refuse } from "../platform/errors";
import type { Site } from "../platform/facilities";
import { notFound } from "../sync/access";
import type { Batch, WorkingSet } from "../sync/batch";
import type { Handlers } from "../sync/handler";
import { requireUnit } from "../units/homes";
import { writeBackRequest } from "../units/jobs";
import { checkWalkLink } from "../walks/working-set";
import { tasks } from "./tables";

export const batchTasks: WorkingSet<{ byId: Map<string, Task>; stored: Set<Task> }> = {
  async load(batch) {
    const ids = [...batch.idsIn("taskId"), ...batch.ofType("task.create").map(({ id }) => id)];
    const named = batch.tx.select(columnsFor(tasks, taskSchema)).from(tasks);
    // The mirror writes these rows too, and holds no lock of the batch's.
    const rows = ids.length
      ? await named.where(isAnyOf(tasks.id, ids)).orderBy(tasks.id).for("update")
      : [];
    return { byId: new Map(rows.map((task) => [task.id, task])), stored: new Set(rows) };
  },
  writes({ byId, stored }) {
    const changed = [...byId.values()].filter((task) => !stored.has(task));
    return bulkInsert(tasks, changed, "id");
  },
};

function taskFor(batch: Batch, command: CommandOf<"task.edit" | "task.complete">) {
  const task = batch.get(batchTasks).byId.get(command.data.taskId);
  const site = batch.authorize(command, task?.facilityId, "taskId");
  return { task: task!, site };
}

function put(batch: Batch, task: Task) {
  batch.get(batchTasks).byId.set(task.id, task);
  return aboutTask(task);
}

/** Someone who has left the facility can still record a task, but can't write to its FMS. */
function mirrored(batch: Batch, site: Site, task: Task): Task {
  if (!mirrorsTasks(site) || !batch.user.facilityIds.includes(site.id)) return task;
  batch.enqueue(writeBackRequest(site));
  return { ...task, fmsResult: "pending", fmsReason: null };
}

async function receipt(db: Db, taskId: string) {
  const { id, fmsResult, fmsReason } = tasks;
  return (await db.select({ fmsResult, fmsReason }).from(tasks).where(eq(id, taskId)))[0];
}

export const taskHandlers: Handlers<"task.create" | "task.edit" | "task.complete"> = {
  "task.create": {
    path: "/tasks",
    summary: "Create a task",
    observation: true,
    apply(command, batch) {
      const { facilityId, unitId, fromWalkId, fromFindingId } = command.data;
      const site = batch.authorize(command, facilityId);
      requireUnit(batch, facilityId, unitId);
      checkWalkLink(batch, facilityId, fromWalkId);
      const finding = fromFindingId ? findingNamed(batch, fromFindingId) : undefined;
      if (finding && finding.facilityId !== facilityId) throw notFound("fromFindingId");
      // A task from the FMS has no command, so its id is not among those already known.
      if (batch.get(batchTasks).byId.has(command.id)) {
        throw refuse("conflict", { field: "id", message: "This id belongs to another task" });
      }
      const task = {
        ...createTask(command, batch.user),
        ...(finding && { findingId: finding.id }),
      };
      return put(batch, mirrored(batch, site, task));
    },
    receipt: (db, { id }) => receipt(db, id),
  },
  "task.edit": {
    path: "/task-edits",
    summary: "Replace a task's title, description, unit, due date and priority",
    apply(command, batch) {
      const { task, site } = taskFor(batch, command);
      requireUnit(batch, site.id, command.data.unitId);
      return put(batch, editTask(task, command));
    },
  },
  "task.complete": {
    path: "/task-completions",
    summary: "Mark a task complete",
    observation: true,
    apply(command, batch) {
      const { task, site } = taskFor(batch, command);
      const completed = completeTask(task, command, batch.user);
      if (task.state === "completed") return put(batch, completed);
      // Completing it here alone would leave it open in the FMS for good.
      if (task.fmsResult && !batch.user.facilityIds.includes(site.id)) throw notFound("taskId");
      return put(batch, mirrored(batch, site, completed));
    },
    receipt: (db, { data }) => receipt(db, data.taskId),
  },
};
