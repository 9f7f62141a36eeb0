// What no public material confirms about fmsB. With access to a live system, correct it here.
import { instant } from "@walkthrough/core";
import { z } from "zod";
import { markedId, withMarker, withoutMarker } from "../marker";
import type { FmsTask, TaskFields } from "../port";
import { cents, day, ifReadable, integer, ref, textUpTo } from "../values";

/** `meta.error_code` values. Any other failure is an outage, and is tried again. */
export const ERROR_CODES = { cannotBeDone: 3, badParameter: 4, missing: 9, noRight: 13 };

/** The server may choose a smaller page. */
export const PAGE_SIZE = 500;

export const unitExtras = z
  .object({ overlocked: z.boolean(), walk_order: ifReadable(integer) })
  .transform((unit) => ({ overlocked: unit.overlocked, walkOrder: unit.walk_order }));

export const ledgerFigures = z
  .object({ balance: cents, paid_thru_date: day, days_delinquent: integer.nullable() })
  .transform((ledger) => ({
    balanceDue: ledger.balance,
    paidThrough: ledger.paid_thru_date,
    daysPastDue: ledger.balance > 0 ? Math.max(0, ledger.days_delinquent ?? 0) : 0,
  }));

export const overlockWrite = (unit: string, overlocked: boolean) =>
  ["PUT", `/units/${unit}`, { unit: { overlocked } }] as const;

export const notesPath = (tenant: string) => `/tenants/${tenant}/notes`;
export const noteBody = (text: string) => ({ note: { note: text } });
export const noteText = z.object({ note: z.string() }).transform((row) => row.note);

export const taskBody = (ourId: string, task: TaskFields) => ({
  task: {
    title: task.title,
    description: withMarker(task.description, ourId),
    due_date: task.dueDate,
    priority: task.priority,
    unit_id: task.unitRef,
  },
});

export const taskRow = z
  .object({
    id: ref,
    title: textUpTo(120).catch(""),
    description: ifReadable(textUpTo(10_000)),
    due_date: day.catch(null),
    priority: z.enum(["low", "normal", "high"]).catch("normal"),
    unit_id: ifReadable(ref),
    completed_at: instant.nullish(),
  })
  .transform((task): FmsTask => ({
    ref: task.id,
    ourId: markedId(task.description),
    title: task.title || "Untitled task",
    description: withoutMarker(task.description),
    dueDate: task.due_date,
    priority: task.priority,
    unitRef: task.unit_id,
    completedAt: task.completed_at ? new Date(task.completed_at) : null,
  }));
