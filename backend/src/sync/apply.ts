// Applies commands in one transaction: lock, recognise replays, load, run the handlers, write.
import {
  holdsBack,
  orderingKey,
  type AuditFlag,
  type Command,
  type CommandResult,
} from "@walkthrough/core";
import { auditEvents, type NewEvent } from "../audit/tables";
import { bulkInsert } from "../platform/bulk";
import { MINUTE_MS } from "../platform/clock";
import type { Db } from "../platform/database";
import { Refusal, refuse } from "../platform/errors";
import { lock } from "../platform/locks";
import { Batch, type Sender } from "./batch";
import { handlerFor, type CommandTable } from "./handler";
import { earlierEvents, isReplay } from "./replays";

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

/** Gives the function that says what was unusual about a command of this delivery. */
function flagger({ user, now, sentAt }: Delivery) {
  const isClockOff = !!sentAt && Math.abs(Date.parse(sentAt) - now.getTime()) > CLOCK_TOLERANCE_MS;
  const latestPlausible = new Date(now.getTime() + CLOCK_TOLERANCE_MS).toISOString();
  return ({ at }: Command, facilityId: string) => {
    const flags: AuditFlag[] = [];
    if (isClockOff || at > latestPlausible) flags.push("clock_wrong");
    if (!user.facilityIds.includes(facilityId)) flags.push("access_ended");
    return flags.length ? flags : undefined;
  };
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
  await lock(tx, { record: commands.map(orderingKey) });
  const known = await earlierEvents(tx, commands);
  const fresh = commands.filter(({ id }) => !known.has(id));
  const batch = new Batch(delivery, tx, now, fresh);
  await batch.load(table.workingSets);

  const held = new Set(heldKeys);
  const events: NewEvent[] = [];
  const flagsFor = flagger(delivery);
  const receivedAt = now.toISOString();

  async function judge({ sent, read: command }: Entry): Promise<Verdict> {
    if (!isCommand(command)) return command;
    const { id, type, at, data } = command;
    const earlier = known.get(id);
    if (earlier) return isReplay(earlier, command, user.id) ? APPLIED : ID_TAKEN;
    if (held.size > 0 && held.has(orderingKey(sent))) return RETRY;
    try {
      const subject = await handlerFor(table, type).apply(command, batch);
      const { facilityId, entityType, entityId, walkId, unitId, detail = data } = subject;
      const event: NewEvent = {
        id,
        at,
        receivedAt,
        walkId,
        unitId,
        facilityId,
        entityType,
        entityId,
        action: type,
        actorId: user.id,
        actorName: user.displayName,
        flags: flagsFor(command, facilityId),
        detail,
        sentData: detail === data ? null : data,
      };
      events.push(event);
      known.set(id, event);
      return APPLIED;
    } catch (error) {
      if (error instanceof Refusal) return rejected(error);
      throw error;
    }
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
