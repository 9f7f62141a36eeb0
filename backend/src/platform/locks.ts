// Locks on things that may have no row yet, held until the transaction ends.
import { crc32 } from "node:zlib";
import { sql } from "drizzle-orm";
import type { Db } from "./database";
import { defineQuery } from "./prepared";

/** A transaction takes each kind at most once, and in this order, so that none can deadlock. */
const KINDS = ["record", "door", "photo"] as const;

/** Keys share this many locks of each kind, so that no batch can fill PostgreSQL's lock table. */
const STRIPES = 1024;

const takeLocks = defineQuery((db) =>
  db
    .select({ taken: sql`pg_advisory_xact_lock(stripe)` })
    .from(sql`unnest(${sql.placeholder("stripes")}::bigint[]) as stripe`),
);

type Keys = Partial<Record<(typeof KINDS)[number], Iterable<string>>>;

export async function lock(tx: Db, keys: Keys) {
  const stripes = KINDS.flatMap((kind, rank) =>
    Array.from(new Set(keys[kind]), (key) => rank * STRIPES + (crc32(key) % STRIPES)),
  );
  if (stripes.length === 0) return;
  await takeLocks(tx).execute({ stripes: [...new Set(stripes)].sort((a, b) => a - b) });
}
