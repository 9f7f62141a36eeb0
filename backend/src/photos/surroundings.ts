// What an upload must be judged against, read in one query however many photos its walk has.
import { and, eq, ne, sql, type SQL } from "drizzle-orm";
import type { Db } from "../platform/database";
import { defineQuery } from "../platform/prepared";
import { walkColumns } from "../walks/rows";
import { walks } from "../walks/tables";
import { photoRowColumns } from "./rows";
import { photos } from "./tables";

const surroundings = defineQuery((db) => {
  const [id, walkId] = [sql.placeholder("id"), sql.placeholder("walkId")];
  const ofWalk = (state: SQL) =>
    db.$count(photos, and(eq(photos.walkId, walkId), ne(photos.id, id), state));
  return db
    .select({
      walk: walkColumns,
      /** What is known of this photo already. */
      known: photoRowColumns,
      others: ofWalk(ne(photos.state, "removed")),
      othersAwaited: ofWalk(eq(photos.state, "awaited")),
    })
    .from(sql`(select) as upload`)
    .leftJoin(walks, eq(walks.id, walkId))
    .leftJoin(photos, eq(photos.id, id));
});

export const surroundingsOf = async (db: Db, id: string, walkId: string | null) =>
  (await surroundings(db).execute({ id, walkId }))[0]!;

export type Surroundings = Awaited<ReturnType<typeof surroundingsOf>>;
