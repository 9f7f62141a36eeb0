// What an upload must be judged against, read in one query however many photos its walk has.
import { and, eq, ne, sql, type SQL } from "drizzle-orm";
import type { Db } from "../platform/database";
import { walkColumns } from "../walks/rows";
import { walks } from "../walks/tables";
import { photoRowColumns } from "./rows";
import { photos } from "./tables";

export async function surroundingsOf(db: Db, id: string, walkId: string | null) {
  const ofWalk = (state: SQL) =>
    db.$count(photos, and(sql`${photos.walkId} = ${walkId}`, ne(photos.id, id), state));
  const [found] = await db
    .select({
      walk: walkColumns,
      /** What is known of this photo already. */
      known: photoRowColumns,
      others: ofWalk(ne(photos.state, "removed")),
      othersAwaited: ofWalk(eq(photos.state, "awaited")),
    })
    .from(sql`(select) as upload`)
    .leftJoin(walks, sql`${walks.id} = ${walkId}`)
    .leftJoin(photos, eq(photos.id, id));
  return found!;
}

export type Surroundings = Awaited<ReturnType<typeof surroundingsOf>>;
