// A facility's tasks.
import { completeTask, createTask, editTask, type Actor, type Task } from "@walkthrough/core";
import type { Entry } from "../store/queue";
import type { Store } from "../store/store";
import { unsettledAt, verdictOf } from "./overlay";

function afterEntry(task: Task | undefined, entry: Entry, actor: Actor): Task | undefined {
  const { command } = entry;
  const verdict = verdictOf(entry);
  if (command.type === "task.create") return task ?? { ...createTask(command, actor), ...verdict };
  if (!task) return undefined;
  if (verdict) return { ...task, ...verdict };
  if (command.type === "task.edit") return editTask(task, command);
  if (command.type !== "task.complete") return task;
  const awaitsFms = task.state === "open" && task.fmsResult !== null;
  const completed = completeTask(task, command, actor);
  return awaitsFms ? { ...completed, fmsResult: "pending", fmsReason: null } : completed;
}

export function tasksOf(store: Store, facilityId: string): Task[] {
  const downloaded = store.site(facilityId)?.records.task.byId;
  const entries = store.queue.about("task");
  return store.derive(`tasks ${facilityId}`, [downloaded, entries], () => {
    const tasks = new Map(downloaded);
    for (const entry of unsettledAt(facilityId, entries)) {
      const task = afterEntry(tasks.get(entry.key), entry, store.user);
      if (task) tasks.set(task.id, task);
    }
    return [...tasks.values()];
  });
}
