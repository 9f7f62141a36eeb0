// Sends new and completed tasks to an FMS that keeps tasks. Its API has no way to edit one.
import type { Task } from "@walkthrough/core";
import { and, eq } from "drizzle-orm";
import { aboutTask, FMS_ACTOR, recordEvents } from "../audit/events";
import { mirrorsTasks } from "../fms";
import { FmsRefusal } from "../fms/errors";
import type { FmsTask, FmsTasks } from "../fms/port";
import type { Platform } from "../platform/platform";
import { accepted, rejectedIfRefused } from "../units/outbox";
import type { Attempt, Outbox, PendingWrite, Verdict } from "../units/outbox";
import { units } from "../units/tables";
import { rememberFmsCopy } from "./mirror-edits";
import { tasks } from "./tables";

const byId = (task: Pick<Task, "id">) => eq(tasks.id, task.id);

interface Outcome extends Verdict {
  created?: FmsTask;
}

async function settle(
  { db, clock }: Platform,
  task: Task,
  step: Task["state"],
  { created, ...outcome }: Outcome,
) {
  await db.transaction(async (tx) => {
    const [current] = await tx.select().from(tasks).where(byId(task)).for("update");
    // A task that is in the FMS now, but was completed here meanwhile, has one more step to go.
    const hasMore = outcome.fmsResult === "accepted" && current?.state !== step;
    await tx
      .update(tasks)
      .set(hasMore ? { fmsTaskRef: created?.ref } : { ...outcome, fmsTaskRef: created?.ref })
      .where(byId(task));
    if (created) await rememberFmsCopy(tx, task.id, created);
    const what = `${step === "open" ? "new" : "completed"} task "${task.title}"`;
    const summary = outcome.fmsReason ? `${what}. ${outcome.fmsReason}` : what;
    await recordEvents(tx, clock.now(), [
      {
        action: `fms.${outcome.fmsResult}`,
        actor: FMS_ACTOR,
        ...aboutTask(task),
        detail: { summary },
      },
    ]);
  });
}

async function create(remote: FmsTasks, task: Task, unitRef: string | null, attempt: Attempt) {
  const sent = attempt.triedBefore
    ? (await remote.list()).find((it) => it.ourId === task.id)
    : undefined;
  const created = sent ?? (await attempt.write(() => remote.create(task.id, { ...task, unitRef })));
  return { ...accepted(), created };
}

async function complete(remote: FmsTasks, ref: string, attempt: Attempt) {
  const isDone = async () => (await remote.list()).some((it) => it.ref === ref && it.completedAt);
  if (attempt.triedBefore && (await isDone())) return accepted();
  await attempt
    .write(() => remote.complete(ref))
    .catch(async (error: unknown) => {
      // Someone at the desk may have got there first.
      if (!(error instanceof FmsRefusal && (await isDone()))) throw error;
    });
  return accepted();
}

export const taskOutbox: Outbox = async (platform, site, { tasks: remote }) => {
  if (!remote || !mirrorsTasks(site)) return [];
  const { db } = platform;
  const waiting = await db
    .select({ task: tasks, unitRef: units.fmsUnitRef })
    .from(tasks)
    .leftJoin(units, eq(units.id, tasks.unitId))
    .where(and(eq(tasks.facilityId, site.id), eq(tasks.fmsResult, "pending")))
    .orderBy(tasks.createdAt);

  return waiting.flatMap(({ task, unitRef }) => {
    const creation: PendingWrite = {
      id: task.id,
      key: task.id,
      async send(attempt) {
        const outcome = await create(remote, task, unitRef, attempt).catch(rejectedIfRefused);
        await settle(platform, task, "open", outcome);
      },
    };
    const completion: PendingWrite = {
      id: `${task.id}/complete`,
      key: task.id,
      async send(attempt) {
        const [current] = await db.select({ ref: tasks.fmsTaskRef }).from(tasks).where(byId(task));
        // With no ref, the FMS refused the task itself, and that verdict stands.
        if (!current?.ref) return;
        const verdict = await complete(remote, current.ref, attempt).catch(rejectedIfRefused);
        await settle(platform, task, "completed", verdict);
      },
    };
    return [
      ...(task.fmsTaskRef ? [] : [creation]),
      ...(task.state === "completed" ? [completion] : []),
    ];
  });
};
