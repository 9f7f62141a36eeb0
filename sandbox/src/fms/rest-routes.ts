// The resources of the fmsB simulator, under /v1/{facility_id}.
import { z } from "zod";
import {
  currentLedgers,
  currentTenants,
  ledgerRecord,
  type LazyList,
  taskRecord,
  tenantRecord,
  unitRecord,
  uuidOf,
} from "./rest-records";
import { isRented, type Site } from "./site";

export class RestError extends Error {
  constructor(
    readonly status: number,
    readonly errorCode: number,
    message: string,
  ) {
    super(message);
  }
}

interface Call {
  site: Site;
  id: string | undefined;
  body: unknown;
  today: number;
  now: Date;
}

/** Answers one named record, or a named list that the server pages. */
export type Route = (call: Call) => [name: string, value: object | LazyList];

function find<T>({ site, id }: Call, records: T[], keyOf: (record: T) => number): T {
  const record = records.find((it) => uuidOf(site, keyOf(it)) === id);
  if (!record) throw new RestError(404, 9, "Record not found");
  return record;
}

const byKey = ({ key }: { key: number }) => key;

const unitBody = z.object({ unit: z.object({ overlocked: z.boolean() }) });
const noteBody = z.object({ note: z.object({ note: z.string().min(1) }) });
const taskBody = z.object({
  task: z.object({
    title: z.string().min(1),
    description: z.string().nullable().default(null),
    due_date: z.iso.date().nullable().default(null),
    priority: z.enum(["low", "normal", "high"]).default("normal"),
    unit_id: z.uuid().nullable().default(null),
  }),
});

export function createTask(site: Site, body: unknown) {
  const { due_date: dueDate, unit_id: unitId, ...rest } = taskBody.parse(body).task;
  const task = { ...rest, key: site.nextKey++, dueDate, unitId, completedAt: null };
  site.tasks.push(task);
  return task;
}

export const ROUTES: Record<string, Route> = {
  "GET /units": ({ site }) => ["units", site.units.map((unit) => () => unitRecord(site, unit))],

  "GET /units/:id": (call) => ["unit", unitRecord(call.site, find(call, call.site.units, byKey))],

  "PUT /units/:id"(call) {
    const unit = find(call, call.site.units, byKey);
    const { overlocked } = unitBody.parse(call.body).unit;
    if (overlocked && !isRented(unit)) throw new RestError(400, 3, "The unit is not rented");
    unit.overlocked = overlocked;
    return ["unit", unitRecord(call.site, unit)];
  },

  "GET /tenants/current": ({ site }) => [
    "tenants",
    currentTenants(site).map((tenant) => () => tenantRecord(site, tenant)),
  ],

  "GET /tenants/:id/notes"(call) {
    const { key } = find(call, currentTenants(call.site), byKey);
    const notes = call.site.notes.filter((note) => note.tenantKey === key);
    return ["notes", notes.map((note) => () => ({ note: note.text }))];
  },

  "POST /tenants/:id/notes"(call) {
    const { key } = find(call, currentTenants(call.site), byKey);
    const { note } = noteBody.parse(call.body);
    call.site.notes.push({ tenantKey: key, text: note.note });
    return ["note", note];
  },

  "GET /ledgers/current": ({ site, today }) => ["ledgers", currentLedgers(site, today)],

  "GET /ledgers/:id"(call) {
    const unit = find(call, call.site.units.filter(isRented), ({ rental }) => rental.key);
    const ledger = ledgerRecord(call.site, unit, call.today);
    const tenant = ledger.tenant && tenantRecord(call.site, unit.rental.tenant);
    return ["ledger", { ...ledger, tenant }];
  },

  "GET /tasks": ({ site }) => ["tasks", site.tasks.map((task) => () => taskRecord(site, task))],

  "POST /tasks": ({ site, body }) => ["task", taskRecord(site, createTask(site, body))],

  "PUT /tasks/:id/complete"(call) {
    const task = find(call, call.site.tasks, byKey);
    if (task.completedAt) throw new RestError(400, 3, "The task is already complete");
    task.completedAt = call.now.toISOString();
    return ["task", taskRecord(call.site, task)];
  },
};
