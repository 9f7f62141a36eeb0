// Finding, guarding and locking one walk's row.
import { walkSummarySchema, type Action, type User } from "@walkthrough/core";
import { eq, sql } from "drizzle-orm";
import { columnsFor } from "../platform/columns";
import type { Db } from "../platform/database";
import { refuse } from "../platform/errors";
import { lock } from "../platform/locks";
import type { Platform } from "../platform/platform";
import { walks, type WalkRow } from "./tables";

export const walkColumns = columnsFor(walks, walkSummarySchema);

export const findWalk = async (db: Db, id: string): Promise<WalkRow | undefined> =>
  (await db.select(walkColumns).from(walks).where(eq(walks.id, id)))[0];

export async function authorizeWalk(
  { db, facilities }: Platform,
  user: User,
  id: string,
  action: Action = "reviewWalks",
) {
  const walk = await findWalk(db, id);
  if (!walk) throw refuse("not_found");
  return { walk, site: facilities.authorize(user, walk.facilityId, action) };
}

/** The lock that the walk's commands and uploads hold. Take it before any other. */
export const lockWalk = (tx: Db, id: string) => lock(tx, { record: [id] });

/** Makes the walk show in `GET /changes`, for a change to something that is listed with it. */
export async function touchWalk(tx: Db, id: string) {
  await tx
    .update(walks)
    .set({ changedIn: sql`default` })
    .where(eq(walks.id, id));
}
