// Runs a request's commands: all together if that works, and otherwise one by one.
import {
  checkCommand,
  holdsBack,
  isCommandType,
  orderingKey,
  type CommandResult,
} from "@walkthrough/core";
import { refuse, type ErrorCode } from "../platform/errors";
import { isOutage } from "../platform/outage";
import type { Platform } from "../platform/platform";
import { quickCheck } from "../platform/quick-check";
import type { SignedInUser } from "../platform/signed-in-user";
import { applyEntries, rejected, RETRY, type Delivery, type Entry, type Verdict } from "./apply";
import type { CommandTable } from "./handler";

type Sent = Entry["sent"];

function entryFor(sent: Sent): Entry {
  // A newer app's command waits for a newer server.
  if (typeof sent.type === "string" && !isCommandType(sent.type)) return { sent, read: RETRY };
  const checked = checkCommand(sent, quickCheck);
  return {
    sent,
    read: checked.ok ? checked.value : rejected(refuse("invalid", ...checked.errors)),
  };
}

async function verdictsOn(delivery: Delivery, entries: Entry[], heldKeys: Set<string>) {
  const { db, log } = delivery.platform;
  try {
    return await db.transaction((tx) => applyEntries(delivery, tx, entries, heldKeys));
  } catch (err) {
    if (isOutage(err)) throw err;
    log.error({ err, commands: entries.length }, "Could not apply commands");
    return undefined;
  }
}

async function oneByOne(delivery: Delivery, entries: Entry[]): Promise<Verdict[]> {
  const heldKeys = new Set<string>();
  const verdicts: Verdict[] = [];
  for (const entry of entries) {
    const [verdict = RETRY] = (await verdictsOn(delivery, [entry], heldKeys)) ?? [];
    if (holdsBack(entry.sent, verdict.status)) heldKeys.add(orderingKey(entry.sent));
    verdicts.push(verdict);
  }
  return verdicts;
}

export async function runCommands(
  platform: Platform,
  table: CommandTable,
  user: SignedInUser,
  { commands, sentAt }: { commands: Sent[]; sentAt?: string | null },
): Promise<CommandResult[]> {
  const delivery: Delivery = {
    platform,
    table,
    user,
    sentAt,
    now: platform.clock.now(),
    isObservation: (type) => table.handlers[type].observation ?? false,
  };
  const entries = commands.map(entryFor);
  const verdicts =
    (await verdictsOn(delivery, entries, new Set())) ?? (await oneByOne(delivery, entries));
  return verdicts.map((verdict, index) => ({ id: commands[index]!.id, ...verdict }));
}

/** Applies one command, or throws the refusal that a route should answer with. */
export async function runOne(
  platform: Platform,
  table: CommandTable,
  user: SignedInUser,
  command: Sent & { at: string },
): Promise<void> {
  const [result] = await runCommands(platform, table, user, { commands: [command] });
  if (result?.status === "rejected") throw refuse(result.code as ErrorCode, ...result.errors!);
  if (result?.status === "retry") throw refuse("unavailable");
}
