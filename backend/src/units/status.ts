// Whether a facility's FMS is answering, and the age of our copy.
import type { FmsStatus } from "@walkthrough/core";
import { eq } from "drizzle-orm";
import type { Db } from "../platform/database";
import { fmsStatuses } from "./tables";

type StatusRow = typeof fmsStatuses.$inferSelect;

export async function loadStatus(db: Db, facilityId: string): Promise<StatusRow | undefined> {
  const [row] = await db.select().from(fmsStatuses).where(eq(fmsStatuses.facilityId, facilityId));
  return row;
}

export async function saveStatus(db: Db, facilityId: string, change: Partial<StatusRow>) {
  await db
    .insert(fmsStatuses)
    .values({ facilityId, ...change })
    .onConflictDoUpdate({ target: fmsStatuses.facilityId, set: change });
}

export function toFmsStatus(row: StatusRow | undefined): FmsStatus {
  const refreshedAt = row?.refreshedAt?.toISOString() ?? null;
  if (row?.failure) return { state: "down", refreshedAt, reason: row.failure };
  return { state: refreshedAt ? "ok" : "waiting", refreshedAt, reason: null };
}
