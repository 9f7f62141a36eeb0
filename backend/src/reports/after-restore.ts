// After a restore, an email that the backup shows as waiting may well have gone since.
import { eq } from "drizzle-orm";
import type { Db } from "../platform/database";
import { deliveries } from "./tables";

const REASON = "The server was restored from a backup. Retry if this email never arrived.";

export async function settleAfterRestore(tx: Db) {
  await tx
    .update(deliveries)
    .set({ state: "failed", reason: REASON })
    .where(eq(deliveries.state, "queued"));
}
