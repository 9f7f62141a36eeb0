// Where the database stands: which transactions have ended, and which copy of it this is.
import { sql } from "drizzle-orm";
import { z } from "zod";
import { rowsOf, type Db } from "../platform/database";
import { changeEpochs } from "./tables";

const transactionId = z.int().min(0);

/** Every transaction before `next` had ended, except those `running`. */
export const snapshotSchema = z.object({ next: transactionId, running: z.array(transactionId) });
export type Snapshot = z.infer<typeof snapshotSchema>;

export async function currentPosition(db: Db): Promise<{ snapshot: Snapshot; epoch: string }> {
  const [row] = await rowsOf<{ snapshot: string; epoch: string }>(
    db,
    sql`select pg_current_snapshot()::text as snapshot,
          array(select id from ${changeEpochs} order by id)::text as epoch`,
  );
  const [, next, running] = row!.snapshot.split(":");
  const snapshot = { next: Number(next), running: running ? running.split(",").map(Number) : [] };
  return { snapshot, epoch: row!.epoch };
}

/** After a restore, phones may hold records that the database no longer does. This resets them. */
export async function startNewEpoch(db: Db) {
  await db.insert(changeEpochs).values({});
}
