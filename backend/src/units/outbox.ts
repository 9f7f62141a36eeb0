// Sends a facility's pending writes to its FMS: in order, and never twice after a lost reply.
import { sql } from "drizzle-orm";
import { FmsRefusal } from "../fms/errors";
import type { Fms } from "../fms/port";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import type { Platform } from "../platform/platform";
import { fmsAttempts } from "./tables";

export interface PendingWrite {
  id: string;
  /** Writes with the same key go in the order given. */
  key: string;
  /** Records the FMS's verdict, or throws its outage. With `triedBefore`, it reads back first. */
  send(triedBefore: boolean): Promise<void>;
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

/** Stops at the first outage, which it throws. */
export async function sendWrites(db: Db, writes: PendingWrite[]) {
  if (writes.length === 0) return;
  const ids = sql.param(writes.map((write) => write.id));
  const tried = await db
    .select()
    .from(fmsAttempts)
    .where(sql`${fmsAttempts.writeId} = any(${ids}::text[])`);
  const attempts = new Map(tried.map((row) => [row.writeId, row.count]));

  // The least-tried key goes first, so that a write that always fails holds up only its own key.
  const failures = new Map<string, number>();
  for (const { id, key } of writes) {
    failures.set(key, (failures.get(key) ?? 0) + (attempts.get(id) ?? 0));
  }
  const failuresOf = ({ key }: PendingWrite) => failures.get(key) ?? 0;

  for (const write of writes.toSorted((a, b) => failuresOf(a) - failuresOf(b))) {
    const count = (attempts.get(write.id) ?? 0) + 1;
    await db
      .insert(fmsAttempts)
      .values({ writeId: write.id, count })
      .onConflictDoUpdate({ target: fmsAttempts.writeId, set: { count } });
    await write.send(count > 1);
  }
}
