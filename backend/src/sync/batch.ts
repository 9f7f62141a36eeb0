// One transaction's worth of commands, and all that their handlers share.
import { actionFor, type Command, type CommandOf, type CommandType } from "@walkthrough/core";
import type { SQL } from "drizzle-orm";
import { writeTogether } from "../platform/bulk";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import type { JobRequest } from "../platform/jobs";
import type { Platform } from "../platform/platform";
import type { SignedInUser } from "../platform/signed-in-user";
import { admit, asObserver, type IdField } from "./access";

/** The rows of one domain that a batch touches: loaded once, changed in memory, written once. */
export interface WorkingSet<State = unknown> {
  load(batch: Batch): State | Promise<State>;
  writes?(state: State): SQL[];
}

export interface Sender {
  platform: Platform;
  user: SignedInUser;
  /** Whether commands of this type are still taken from someone who has left the facility. */
  isObservation(type: CommandType): boolean;
}

export class Batch {
  readonly platform: Platform;
  readonly user: SignedInUser;
  private readonly observer;
  private readonly states = new Map<WorkingSet, unknown>();
  private readonly jobs = new Map<string, JobRequest>();
  private readonly followUps: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly sender: Sender,
    readonly tx: Db,
    readonly now: Date,
    /** Those that are well formed and have not been applied before. */
    readonly commands: readonly Command[],
  ) {
    this.platform = sender.platform;
    this.user = sender.user;
    this.observer = asObserver(sender.user);
  }

  ofType<Type extends CommandType>(...types: Type[]): CommandOf<Type>[] {
    const wanted: CommandType[] = types;
    return this.commands.filter(({ type }) => wanted.includes(type)) as CommandOf<Type>[];
  }

  /** Every id that the commands' data hold in these fields. */
  idsIn(...fields: IdField[]): Set<string> {
    const ids = new Set<string>();
    for (const { data } of this.commands) {
      for (const field of fields) {
        const id = (data as Record<string, unknown>)[field];
        if (typeof id === "string") ids.add(id);
      }
    }
    return ids;
  }

  get<State>(set: WorkingSet<State>): State {
    if (!this.states.has(set)) throw new Error("A working set was used before it was loaded.");
    return this.states.get(set) as State;
  }

  /** The facility, if the user may send `command` there. `field` is what led to it. */
  authorize(command: Command, facilityId: string | undefined, field: IdField = "facilityId"): Site {
    const user = this.sender.isObservation(command.type) ? this.observer : this.user;
    return admit(user, this.platform.facilities.get(facilityId ?? ""), actionFor(command), field);
  }

  /** A request that is made twice in one batch is enqueued once. */
  enqueue(...requests: JobRequest[]) {
    for (const request of requests) this.jobs.set(JSON.stringify(request), request);
  }

  /** Runs `work` in the transaction, once the working sets and audit events are written. */
  afterWrites(work: () => Promise<unknown>) {
    this.followUps.push(work);
  }

  async load(sets: readonly WorkingSet[]) {
    for (const set of sets) this.states.set(set, await set.load(this));
  }

  async save(events: SQL[]) {
    const rows = [...this.states].flatMap(([set, state]) => set.writes?.(state) ?? []);
    await writeTogether(this.tx, [...rows, ...events]);
    for (const work of this.followUps) await work();
    await this.platform.jobs.enqueue(this.tx, [...this.jobs.values()]);
  }
}
