// Tasks, and what each command does to one.
import { z } from "zod";
import type { CommandOf } from "./commands";
import type { Actor } from "./facilities";
import { day, freeText, requiredText, uuid } from "./fields";
import { fmsResultSchema } from "./fms-result";
import { LIMITS } from "./limits";

export const PRIORITIES = ["low", "normal", "high"] as const;
export type Priority = (typeof PRIORITIES)[number];

/** What the task form holds. */
export const taskFieldsSchema = z.object({
  title: requiredText("Title", LIMITS.titleLength),
  description: freeText("Description", LIMITS.noteLength).nullish(),
  unitId: uuid.nullish(),
  dueDate: day.nullish(),
  priority: z.enum(PRIORITIES).default("normal"),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const taskSchema = z.object({
  id: z.string(),
  facilityId: z.string(),
  unitId: z.string().nullable(),
  title: z.string(),
  description: z.string().nullable(),
  dueDate: z.string().nullable(),
  priority: z.enum(PRIORITIES),
  state: z.enum(["open", "completed"]),
  /** The walk, failed item or finding that it was made from. */
  walkId: z.string().nullable(),
  itemId: z.string().nullable(),
  findingId: z.string().nullable(),
  fmsTaskRef: z.string().nullable(),
  /** Null where the FMS keeps no tasks. */
  fmsResult: fmsResultSchema.nullable(),
  fmsReason: z.string().nullable(),
  createdBy: z.string(),
  createdByName: z.string(),
  createdAt: z.string(),
  completedBy: z.string().nullable(),
  completedByName: z.string().nullable(),
  completedAt: z.string().nullable(),
  completionNotes: z.array(
    z.object({ id: z.string(), text: z.string(), authorName: z.string(), at: z.string() }),
  ),
});
export type Task = z.infer<typeof taskSchema>;

const stored = (fields: TaskFields) => ({
  title: fields.title,
  description: fields.description || null,
  unitId: fields.unitId ?? null,
  dueDate: fields.dueDate ?? null,
  priority: fields.priority,
});

export function createTask({ id, at, data }: CommandOf<"task.create">, actor: Actor): Task {
  return {
    id,
    facilityId: data.facilityId,
    ...stored(data),
    state: "open",
    walkId: data.fromWalkId ?? null,
    itemId: data.fromItemId ?? null,
    findingId: data.fromFindingId ?? null,
    fmsTaskRef: null,
    fmsResult: null,
    fmsReason: null,
    createdBy: actor.id,
    createdByName: actor.displayName,
    createdAt: at,
    completedBy: null,
    completedByName: null,
    completedAt: null,
    completionNotes: [],
  };
}

export const editTask = (task: Task, { data }: CommandOf<"task.edit">): Task => ({
  ...task,
  ...stored(data),
});

/** When two people complete one task, the first counts and both notes are kept. */
export function completeTask(
  task: Task,
  { id, at, data }: CommandOf<"task.complete">,
  actor: Actor,
): Task {
  const completionNotes = task.completionNotes.filter((note) => note.id !== id);
  if (data.note) completionNotes.push({ id, text: data.note, authorName: actor.displayName, at });
  if (task.state === "completed") return { ...task, completionNotes };
  return {
    ...task,
    state: "completed",
    completedBy: actor.id,
    completedByName: actor.displayName,
    completedAt: at,
    completionNotes,
  };
}

export const isOverdue = (task: Task, today: string): boolean =>
  task.state === "open" && task.dueDate !== null && task.dueDate < today;

/** The order of a to-do list: most pressing first, then soonest due, then oldest. */
export const byUrgency = (a: Task, b: Task): number =>
  PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority) ||
  Date.parse(a.dueDate ?? "9999-01-01") - Date.parse(b.dueDate ?? "9999-01-01") ||
  Date.parse(a.createdAt) - Date.parse(b.createdAt);
