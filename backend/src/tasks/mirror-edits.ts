// Follows what the desk changes in the FMS's copy of a task. A field that was edited here too
// keeps our value, and the audit trail gives the FMS's.
import { LIMITS } from "@walkthrough/core";
import { and, eq } from "drizzle-orm";
import { aboutTask, FMS_ACTOR, recordEvents } from "../audit/events";
import type { TaskFields } from "../fms/port";
import { textUpTo } from "../fms/values";
import type { Db } from "../platform/database";
import { units } from "../units/tables";
import { taskMirrors, tasks } from "./tables";

const NAMES: Record<keyof TaskFields, string> = {
  title: "title",
  description: "description",
  dueDate: "due date",
  priority: "priority",
  unitRef: "unit",
};
const FIELDS = Object.keys(NAMES) as (keyof TaskFields)[];

export const editedFields = (seen: TaskFields, remote: TaskFields) =>
  FIELDS.filter((field) => seen[field] !== remote[field]);

/** Keeps the FMS's copy as it is now, so that its next edit can be told from one of ours. */
export function rememberFmsCopy(tx: Db, taskId: string, remote: TaskFields) {
  const { title, description, dueDate, priority, unitRef } = remote;
  const seen = { title, description, dueDate, priority, unitRef };
  return tx
    .insert(taskMirrors)
    .values({ taskId, seen })
    .onConflictDoUpdate({ target: taskMirrors.taskId, set: { seen } });
}

const storedDescription = textUpTo(LIMITS.noteLength).nullable();

/** The FMS's fields as our columns. */
export async function asColumns(tx: Db, facilityId: string, remote: TaskFields) {
  const [unit] = await tx
    .select({ id: units.id })
    .from(units)
    .where(and(eq(units.facilityId, facilityId), eq(units.fmsUnitRef, remote.unitRef ?? "")));
  const { title, dueDate, priority } = remote;
  const description = storedDescription.parse(remote.description);
  return { title, description, dueDate, priority, unitId: unit?.id ?? null };
}

export async function followEdits(
  tx: Db,
  id: string,
  { seen, remote }: Record<"seen" | "remote", TaskFields>,
  now: Date,
) {
  const [task] = await tx.select().from(tasks).where(eq(tasks.id, id)).for("update");
  if (!task) return;
  const before = await asColumns(tx, task.facilityId, seen);
  const after = await asColumns(tx, task.facilityId, remote);

  const taken = {};
  const changes = editedFields(seen, remote).flatMap((field) => {
    const column = field === "unitRef" ? "unitId" : field;
    if (task[column] === after[column]) return [];
    const value = column === "unitId" ? "" : ` to "${after[column] ?? ""}"`;
    if (task[column] !== before[column]) {
      return `${NAMES[field]}${value}, but the edit made here was kept`;
    }
    Object.assign(taken, { [column]: after[column] });
    return `${NAMES[field]}${value}`;
  });

  await rememberFmsCopy(tx, id, remote);
  if (Object.keys(taken).length) await tx.update(tasks).set(taken).where(eq(tasks.id, id));
  if (!changes.length) return;
  const detail = { summary: `${task.title}. Its ${changes.join("; its ")}` };
  await recordEvents(tx, now, [
    { action: "task.follow", actor: FMS_ACTOR, ...aboutTask(task), detail },
  ]);
}
