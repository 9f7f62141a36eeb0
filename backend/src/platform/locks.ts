// Locks on things that may have no row yet, held until the transaction ends.
import { crc32 } from "node:zlib";
import { sql } from "drizzle-orm";
import type { Db } from "./database";

/** A transaction takes each kind at most once, and in this order, so that none can deadlock. */
const KINDS = ["record", "door", "photo"] as const;

/** Keys share this many locks of each kind, so that no batch can fill PostgreSQL's lock table. */
const STRIPES = 1024;

export async function lock(tx: Db, kind: (typeof KINDS)[number], keys: Iterable<string>) {
  const stripes = new Set(Array.from(new Set(keys), (key) => crc32(key) % STRIPES));
  if (stripes.size === 0) return;
  const ordered = sql.param([...stripes].sort((a, b) => a - b));
  await tx.execute(
    sql`select pg_advisory_xact_lock(${KINDS.indexOf(kind)}, stripe)
        from unnest(${ordered}::int[]) as stripe`,
  );
}
