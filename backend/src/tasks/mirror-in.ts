// Brings in the FMS's open tasks, and follows their edits and completions. It never reopens one.
import { and, eq } from "drizzle-orm";
import { aboutTask, FMS_ACTOR, recordEvents } from "../audit/events";
import { mirrorsTasks } from "../fms";
import type { Fms, FmsTask } from "../fms/port";
import { indexBy } from "../fms/values";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import type { Platform } from "../platform/platform";
import { asColumns, editedFields, followEdits, rememberFmsCopy } from "./mirror-edits";
import { openTask } from "./mirror-records";
import { taskMirrors, tasks } from "./tables";

async function bringIn(tx: Db, site: Site, remote: FmsTask, now: Date) {
  const fields = {
    ...(await asColumns(tx, site.id, remote)),
    facilityId: site.id,
    fmsTaskRef: remote.ref,
    fmsResult: "accepted" as const,
  };
  const id = await openTask(tx, fields, { action: "task.import", actor: FMS_ACTOR, now });
  await rememberFmsCopy(tx, id, remote);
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
    .select({ id: tasks.id, state: tasks.state, ref: tasks.fmsTaskRef, seen: taskMirrors.seen })
    .from(tasks)
    .leftJoin(taskMirrors, eq(taskMirrors.taskId, tasks.id))
    .where(eq(tasks.facilityId, site.id));
  const byId = indexBy(ours, (task) => task.id);
  const byRef = indexBy(ours, (task) => task.ref ?? "");

  for (const remote of remotes.values()) {
    // Our uuid first: after a lost reply, the FMS has the task and we have no ref for it yet.
    const task = byId.get(remote.ourId ?? "") ?? byRef.get(remote.ref);
    if (!task && !remote.completedAt) {
      await db.transaction((tx) => bringIn(tx, site, remote, clock.now()));
    }
    if (task?.state !== "open") continue;
    const { id, seen, ref } = task;
    if (seen && ref === remote.ref && editedFields(seen, remote).length) {
      await db.transaction((tx) => followEdits(tx, id, { seen, remote }, clock.now()));
    }
    if (remote.completedAt)
      await db.transaction((tx) => completeAsFms(tx, id, remote, clock.now()));
  }
}
