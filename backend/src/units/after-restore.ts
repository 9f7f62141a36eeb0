// After a restore, nobody knows which pending writes the FMS has since received or undone.
import { eq } from "drizzle-orm";
import { delinquencyActions } from "../delinquency/tables";
import type { Db } from "../platform/database";
import { tasks } from "../tasks/tables";
import type { Verdict } from "./outbox";

const UNSENT: Verdict = {
  fmsResult: "rejected",
  fmsReason:
    "The server was restored from a backup. Check the FMS, and repeat this if it is missing",
};

export async function settleAfterRestore(tx: Db) {
  for (const table of [delinquencyActions, tasks]) {
    await tx.update(table).set(UNSENT).where(eq(table.fmsResult, "pending"));
  }
}
