// Brings in the FMS's open tasks, and completes ours when the FMS has. It never reopens one.
import { LIMITS } from "@walkthrough/core";
import { and, eq } from "drizzle-orm";
import { aboutTask, FMS_ACTOR, recordEvents } from "../audit/events";
import { mirrorsTasks } from "../fms";
import type { Fms, FmsTask } from "../fms/port";
import { indexBy } from "../fms/values";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import type { Platform } from "../platform/platform";
import { units } from "../units/tables";
import { openTask } from "./mirror-records";
import { tasks } from "./tables";

async function bringIn(tx: Db, site: Site, task: FmsTask, now: Date) {
  const [unit] = await tx
    .select({ id: units.id })
    .from(units)
    .where(and(eq(units.facilityId, site.id), eq(units.fmsUnitRef, task.unitRef ?? "")));
  const fields = {
    facilityId: site.id,
    title: task.title,
    description: task.description?.slice(0, LIMITS.noteLength),
    dueDate: task.dueDate,
    priority: task.priority,
    unitId: unit?.id,
    fmsTaskRef: task.ref,
    fmsResult: "accepted" as const,
  };
  await openTask(tx, fields, { action: "task.import", actor: FMS_ACTOR, now });
}

async function completeAsFms(tx: Db, id: string, remote: FmsTask, now: Date) {
  const [task] = await tx
    .update(tasks)
    .set({
      state: "completed",
      completedBy: FMS_ACTOR.id,
      completedByName: FMS_ACTOR.displayName,
      completedAt: remote.completedAt?.toISOString(),
    })
    .where(and(eq(tasks.id, id), eq(tasks.state, "open")))
    .returning();
  if (!task) return;
  const detail = { summary: `${task.title}, completed` };
  await recordEvents(tx, now, [
    { action: "task.import", actor: FMS_ACTOR, ...aboutTask(task), detail },
  ]);
}

/** Call it only in the facility's lane, where no task can be on its way out. */
export async function importTasks({ db, clock }: Platform, site: Site, fms: Fms) {
  if (!fms.tasks || !mirrorsTasks(site)) return;
  const remotes = indexBy(await fms.tasks.list(), (task) => task.ref);
  const ours = await db
    .select({ id: tasks.id, state: tasks.state, ref: tasks.fmsTaskRef })
    .from(tasks)
    .where(eq(tasks.facilityId, site.id));
  const byId = indexBy(ours, (task) => task.id);
  const byRef = indexBy(ours, (task) => task.ref ?? "");

  for (const remote of remotes.values()) {
    // Our uuid first: after a lost reply, the FMS has the task and we have no ref for it yet.
    const task = byId.get(remote.ourId ?? "") ?? byRef.get(remote.ref);
    if (!task && !remote.completedAt) {
      await db.transaction((tx) => bringIn(tx, site, remote, clock.now()));
    } else if (task?.state === "open" && remote.completedAt) {
      await db.transaction((tx) => completeAsFms(tx, task.id, remote, clock.now()));
    }
  }
}
