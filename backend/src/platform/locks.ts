// Locks on things that may have no row yet, held until the transaction ends.
import { crc32 } from "node:zlib";
import { sql } from "drizzle-orm";
import type { Db } from "./database";

/** A transaction takes each kind at most once, and in this order, so that none can deadlock. */
const KINDS = ["record", "door", "photo"] as const;

/** Keys share this many locks of each kind, so that no batch can fill PostgreSQL's lock table. */
const STRIPES = 1024;

type Keys = Partial<Record<(typeof KINDS)[number], Iterable<string>>>;

export async function lock(tx: Db, keys: Keys) {
  const stripes = KINDS.flatMap((kind, rank) =>
    Array.from(new Set(keys[kind]), (key) => rank * STRIPES + (crc32(key) % STRIPES)),
  );
  if (stripes.length === 0) return;
  const ordered = sql.param([...new Set(stripes)].sort((a, b) => a - b));
  await tx.execute(sql`select pg_advisory_xact_lock(unnest(${ordered}::bigint[]))`);
}
