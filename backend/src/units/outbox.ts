// Sends a facility's pending writes to its FMS: in order, and never twice after a lost reply.
import { eq, sql } from "drizzle-orm";
import { FmsOutage, FmsRefusal } from "../fms/errors";
import type { Fms } from "../fms/port";
import { isAnyOf } from "../platform/bulk";
import { MINUTE_MS } from "../platform/clock";
import type { Site } from "../platform/facilities";
import type { Platform } from "../platform/platform";
import { fmsAttempts } from "./tables";

/** How long an FMS is given to commit a write that it never answered. Web servers give up sooner. */
const LATE_COMMIT_MS = 10 * MINUTE_MS;

export interface Attempt {
  /** If so, read back before writing. */
  triedBefore: boolean;
  /** Runs the call that changes the FMS, unless an earlier one may still land. */
  write<Result>(call: () => Promise<Result>): Promise<Result>;
}

export interface PendingWrite {
  id: string;
  /** Writes with the same key go in the order given. */
  key: string;
  /** Records the FMS's verdict, or throws its outage. */
  send(attempt: Attempt): Promise<void>;
}

/** What one domain has waiting for a facility's FMS, oldest first. */
export type Outbox = (platform: Platform, site: Site, fms: Fms) => Promise<PendingWrite[]>;

export interface Verdict {
  fmsResult: "accepted" | "rejected";
  fmsReason: string | null;
}

export const accepted = (remark: string | null = null): Verdict => ({
  fmsResult: "accepted",
  fmsReason: remark,
});

/** For `catch`: a refusal is a verdict, and an outage is not. */
export function rejectedIfRefused(error: unknown): Verdict {
  if (error instanceof FmsRefusal) return { fmsResult: "rejected", fmsReason: error.message };
  throw error;
}

class MayStillLand extends FmsOutage {}

async function beginAttempt({ db, clock }: Platform, writeId: string): Promise<Attempt> {
  const [row] = await db
    .insert(fmsAttempts)
    .values({ writeId, count: 1 })
    .onConflictDoUpdate({
      target: fmsAttempts.writeId,
      set: { count: sql`${fmsAttempts.count} + 1` },
    })
    .returning();
  const mark = (unansweredSince: Date | null) =>
    db.update(fmsAttempts).set({ unansweredSince }).where(eq(fmsAttempts.writeId, writeId));

  return {
    triedBefore: row?.count !== 1,
    async write(call) {
      if (row?.unansweredSince && +clock.now() - +row.unansweredSince < LATE_COMMIT_MS) {
        throw new MayStillLand("slow", "an earlier write may still land");
      }
      await mark(clock.now());
      return call().catch(async (error: unknown) => {
        if (!(error instanceof FmsOutage && error.unanswered)) await mark(null);
        throw error;
      });
    },
  };
}

/** The least-tried key goes first, so that a write that always fails holds up only its own key. */
async function leastTriedFirst({ db }: Platform, writes: PendingWrite[]) {
  const ids = writes.map((write) => write.id);
  const tried = await db.select().from(fmsAttempts).where(isAnyOf(fmsAttempts.writeId, ids));
  const attempts = new Map(tried.map((row) => [row.writeId, row.count]));
  const failures = new Map<string, number>();
  for (const { id, key } of writes) {
    failures.set(key, (failures.get(key) ?? 0) + (attempts.get(id) ?? 0));
  }
  const failuresOf = ({ key }: PendingWrite) => failures.get(key) ?? 0;
  return writes.toSorted((a, b) => failuresOf(a) - failuresOf(b));
}

/** Stops at the first outage, which it throws. It also throws if a write is left waiting. */
export async function sendWrites(platform: Platform, writes: PendingWrite[]) {
  if (writes.length === 0) return;
  const waiting = new Map<string, MayStillLand>();
  for (const write of await leastTriedFirst(platform, writes)) {
    if (waiting.has(write.key)) continue;
    await write.send(await beginAttempt(platform, write.id)).catch((error: unknown) => {
      if (!(error instanceof MayStillLand)) throw error;
      waiting.set(write.key, error);
    });
  }
  const [wait] = waiting.values();
  if (wait) throw wait;
}
