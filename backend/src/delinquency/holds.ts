// The tenants of a facility who are on hold.
import type { Unit } from "@walkthrough/core";
import { eq } from "drizzle-orm";
import type { Db } from "../platform/database";
import { holds } from "./tables";

/** By the tenant's reference, and always in the same order. */
export async function activeHolds(
  db: Db,
  facilityId: string,
): Promise<Map<string, NonNullable<Unit["hold"]>>> {
  const { tenantRef, reason, setAt, setByName } = holds;
  const rows = await db
    .select({ tenantRef, hold: { reason, setAt, setByName } })
    .from(holds)
    .where(eq(holds.facilityId, facilityId))
    .orderBy(tenantRef);
  return new Map(rows.map((row) => [row.tenantRef, row.hold]));
}
