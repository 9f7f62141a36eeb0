// Applies commands in one transaction: lock, recognise replays, load, run the handlers, write.
import { hash } from "node:crypto";
import {
  holdsBack,
  orderingKey,
  type AuditFlag,
  type Command,
  type CommandResult,
} from "@walkthrough/core";
import { auditEvents } from "../audit/tables";
import { bulkInsert, isAnyOf } from "../platform/bulk";
import { MINUTE_MS } from "../platform/clock";
import type { Db } from "../platform/database";
import { Refusal, refuse } from "../platform/errors";
import { lock } from "../platform/locks";
import { Batch, type Sender } from "./batch";
import { handlerFor, type CommandTable } from "./handler";

export interface Delivery extends Sender {
  table: CommandTable;
  now: Date;
  /** What the phone's clock read as it sent the request. */
  sentAt?: string | null;
}

/** A command as it was sent, and either what it says or the answer that it gets unread. */
export interface Entry {
  sent: { id: string; type?: unknown; data?: unknown };
  read: Command | Verdict;
}

export type Verdict = Omit<CommandResult, "id">;

const APPLIED: Verdict = { status: "applied" };
export const RETRY: Verdict = { status: "retry" };
export const rejected = ({ code, errors }: Refusal): Verdict => ({
  status: "rejected",
  code,
  errors,
});
const ID_TAKEN = rejected(
  refuse("conflict", { field: "id", message: "This id has been used for something else" }),
);

/** Well above the time that a request spends on its way. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

const isCommand = (read: Entry["read"]): read is Command => "type" in read;

/** The same for two commands only if one user sent the same thing twice. */
const digestOf = ({ type, at, data }: Command, userId: string) =>
  hash("sha256", JSON.stringify([userId, type, at, data]), "base64url").slice(0, 22);

async function knownDigests(tx: Db, commands: Command[]) {
  const { id, digest } = auditEvents;
  const ids = commands.map((command) => command.id);
  const rows = await tx.select({ id, digest }).from(auditEvents).where(isAnyOf(id, ids));
  return new Map(rows.map((row) => [row.id, row.digest]));
}

function flagsFor({ user, now, sentAt }: Delivery, { at }: Command, facilityId: string) {
  const flags: AuditFlag[] = [];
  const offset = sentAt ? Math.abs(Date.parse(sentAt) - now.getTime()) : 0;
  const lead = Date.parse(at) - now.getTime();
  if (Math.max(offset, lead) > CLOCK_TOLERANCE_MS) flags.push("clock_wrong");
  if (!user.facilityIds.includes(facilityId)) flags.push("access_ended");
  return flags.length ? flags : undefined;
}

/** `heldKeys` are the ordering keys that earlier commands of the request have held back. */
export async function applyEntries(
  delivery: Delivery,
  tx: Db,
  entries: Entry[],
  heldKeys: ReadonlySet<string>,
): Promise<Verdict[]> {
  const { table, user, now } = delivery;
  const commands = entries.map(({ read }) => read).filter(isCommand);
  // Locking first makes a simultaneous replay wait, and then find that it is one.
  await lock(tx, "record", commands.map(orderingKey));
  const known = await knownDigests(tx, commands);
  const fresh = commands.filter(({ id }) => !known.has(id));
  const batch = new Batch(delivery, tx, now, fresh);
  await batch.load(table.workingSets);

  const held = new Set(heldKeys);
  const events: (typeof auditEvents.$inferInsert)[] = [];
  const receivedAt = now.toISOString();

  async function judge({ sent, read: command }: Entry): Promise<Verdict> {
    if (!isCommand(command)) return command;
    const { id, type, at, data } = command;
    const digest = digestOf(command, user.id);
    if (known.has(id)) return known.get(id) === digest ? APPLIED : ID_TAKEN;
    if (held.size > 0 && held.has(orderingKey(sent))) return RETRY;
    try {
      const subject = await handlerFor(table, type).apply(command, batch);
      events.push({
        id,
        at,
        receivedAt,
        action: type,
        actorId: user.id,
        actorName: user.displayName,
        flags: flagsFor(delivery, command, subject.facilityId),
        digest,
        detail: data,
        ...subject,
      });
    } catch (error) {
      if (error instanceof Refusal) return rejected(error);
      throw error;
    }
    known.set(id, digest);
    return APPLIED;
  }

  const verdicts: Verdict[] = [];
  for (const entry of entries) {
    const verdict = await judge(entry);
    if (holdsBack(entry.sent, verdict.status)) held.add(orderingKey(entry.sent));
    verdicts.push(verdict);
  }
  await batch.save(bulkInsert(auditEvents, events));
  return verdicts;
}
