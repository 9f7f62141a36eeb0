// Sends the queue in order, in batches, until the server has named every command in it.
import {
  holdsBack,
  LIMITS,
  SERVICE_UNAVAILABLE,
  type Command,
  type CommandResult,
} from "@walkthrough/core";
import { ApiError, failedWith } from "../../api/api";
import { Signal } from "../signal";
import { isQueued, isRejected, type Entry } from "../store/queue";
import type { Store } from "../store/store";
import { Lane, type Pause } from "./lane";
import { troubleOf, type Link, type Trouble } from "./link";

export interface SyncEvent {
  kind: "unavailable" | "rejected";
  message: string;
}

/** While sending fails, a tap must not pay for packing a thousand commands that won't arrive. */
const TRIAL_BATCH = 25;

/** Queued entries, in order, but for those whose key is `waiting` or whose opener was rejected. */
export function sendable(entries: readonly Entry[], waiting: ReadonlySet<string> = new Set()) {
  const held = new Set(waiting);
  return entries.filter((entry) => {
    if (isRejected(entry) && holdsBack(entry.command, "rejected")) held.add(entry.key);
    return isQueued(entry) && !held.has(entry.key);
  });
}

const reasonOf = ({ errors = [] }: CommandResult) =>
  errors.map(({ message }) => message).join("\n") || "The server refused this.";

export class Sender {
  readonly lane: Lane;
  readonly applied = new Signal<Command[]>();
  readonly events = new Signal<SyncEvent>();
  /** Why the last batch did not arrive. Reads can go on working while writes fail. */
  trouble: Trouble | null = null;
  private limit: number = LIMITS.batchCommands;
  private isDoubtful = false;
  private lastWarning: string | null = null;

  constructor(
    private readonly store: Store,
    private readonly link: Link,
  ) {
    this.lane = new Lane(store.device.clock, () => this.drain());
  }

  /** For when there is reason to think that the server can be reached. */
  sendNow(): Promise<void> {
    this.isDoubtful = false;
    return this.lane.run();
  }

  private async drain(): Promise<Pause> {
    const waiting = new Set<string>();
    for (;;) {
      const size = this.isDoubtful ? Math.min(this.limit, TRIAL_BATCH) : this.limit;
      const batch = sendable(this.store.queue.all, waiting).slice(0, size);
      if (batch.length === 0) break;
      const results = await this.send(batch);
      if (!results) continue;
      for (const { command, key } of batch) {
        if ((results.get(command.id)?.status ?? "retry") === "retry") waiting.add(key);
      }
      await this.record(results);
    }
    this.limit = LIMITS.batchCommands;
    return sendable(this.store.queue.all).length > 0 ? "back_off" : null;
  }

  /** The results by command id, or null if a smaller batch should be tried at once. */
  private async send(batch: Entry[]): Promise<Map<string, CommandResult> | null> {
    const commands = batch.map(({ command }) => command);
    const ids = new Set(commands.map(({ id }) => id));
    try {
      const results = await this.link.call(async (api) => {
        const all = await api.sync(commands, this.store.device.clock.now().toISOString());
        const named = all.filter(({ id }) => ids.has(id));
        if (named.length === 0) throw new ApiError("offline");
        return named;
      });
      this.limit = Math.min(this.limit * 2, LIMITS.batchCommands);
      this.isDoubtful = false;
      this.lastWarning = null;
      this.setTrouble(null);
      return new Map(results.map((result) => [result.id, result]));
    } catch (error) {
      if (failedWith(error, "timeout", "too_large")) this.limit = Math.ceil(batch.length / 2);
      if (!failedWith(error, "too_large")) throw this.noted(error);
      if (batch.length > 1) return null;
      // It can't be cut any smaller, and must not hold up the rest.
      const { errors } = error.problem;
      return new Map([...ids].map((id) => [id, { id, status: "rejected", errors }]));
    }
  }

  /** A refusal of the whole request names no command, so all stay queued, as after an outage. */
  private noted(error: unknown): unknown {
    this.isDoubtful = !failedWith(error, "timeout");
    this.setTrouble(troubleOf(error) ?? "unavailable");
    if (failedWith(error, "unavailable", "timeout")) {
      this.warnOnce({ kind: "unavailable", message: SERVICE_UNAVAILABLE });
    } else if (failedWith(error, "refused")) {
      this.warnOnce({ kind: "rejected", message: error.message });
    }
    return error;
  }

  private async record(results: ReadonlyMap<string, CommandResult>): Promise<void> {
    let decided: Entry[] = [];
    await this.store.commit(() => {
      decided = this.store.queue.all.flatMap((entry) => {
        const result = results.get(entry.command.id);
        if (!result || result.status === "retry") return [];
        const reason = result.status === "rejected" ? reasonOf(result) : null;
        return { ...entry, status: result.status, reason };
      });
      return [this.store.queue.put(decided)];
    });
    const message = decided.find(isRejected)?.reason;
    if (message) this.events.emit({ kind: "rejected", message });
    const applied = decided.filter((entry) => !isRejected(entry));
    if (applied.length > 0) this.applied.emit(applied.map(({ command }) => command));
  }

  private warnOnce(event: SyncEvent): void {
    if (event.message !== this.lastWarning) this.events.emit(event);
    this.lastWarning = event.message;
  }

  private setTrouble(trouble: Trouble | null): void {
    if (trouble === this.trouble) return;
    this.trouble = trouble;
    this.link.changed.emit();
  }
}
