// A facility's unit list as it is sent: built and compressed once for each revision.
import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { unitSchema, type Unit } from "@walkthrough/core";
import { and, eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { columnsFor } from "../platform/columns";
import type { Db } from "../platform/database";
import { loadStatus } from "./status";
import { units } from "./tables";

/** A facility's holds, by `tenantRef`. */
export type Holds = Map<string, NonNullable<Unit["hold"]>>;
type LoadHolds = (db: Db, facilityId: string) => Promise<Holds>;

interface Packed {
  etag: string;
  gzipped: Buffer;
}

const CACHE_BYTES = 32 * 2 ** 20;

/** Twice as quick as the default, for a list about a tenth larger. */
const GZIP_LEVEL = 3;

async function pack(db: Db, facilityId: string, holds: Holds, withPhones: boolean) {
  const rows = await db
    .select(columnsFor(units, unitSchema))
    .from(units)
    .where(and(eq(units.facilityId, facilityId), eq(units.retired, false)))
    .orderBy(units.walkOrder, units.fmsUnitRef);
  const items = rows.map((row): Unit =>
    Object.assign(row, {
      tenantPhone: withPhones ? row.tenantPhone : null,
      hold: holds.get(row.tenantRef ?? "") ?? null,
      syncedAt: row.syncedAt.toISOString(),
    }),
  );
  const json = Buffer.from(JSON.stringify({ items, nextCursor: null }));
  const gzipped = await promisify(gzip)(json, { level: GZIP_LEVEL });
  const digest = createHash("sha256").update(`${withPhones}`).update(json).digest("base64url");
  // Weak, because it stands for the list in either encoding.
  return { etag: `W/"${digest.slice(0, 27)}"`, gzipped };
}

export function unitLists(db: Db, loadHolds: LoadHolds) {
  const cache = new LRUCache<string, Packed, () => Promise<Packed>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ gzipped }, key) => gzipped.length + key.length,
    fetchMethod: (_key, _stale, { context: build }) => build(),
    ignoreFetchAbort: true,
  });
  /** By facility, whether this process has been asked for the list with phones, without, or both. */
  const askedFor = new Map<string, Set<boolean>>();

  async function read(facilityId: string, withPhones: boolean) {
    askedFor.set(facilityId, (askedFor.get(facilityId) ?? new Set<boolean>()).add(withPhones));
    const [status, holds] = await Promise.all([
      loadStatus(db, facilityId),
      loadHolds(db, facilityId),
    ]);
    // Read before the rows, so an entry is never older than its key says.
    const key = JSON.stringify([facilityId, withPhones, status?.revision, [...holds].sort()]);
    return cache.forceFetch(key, { context: () => pack(db, facilityId, holds, withPhones) });
  }

  /** Builds the lists that are in use after a change, so that no phone has to wait for one. */
  async function prepare(facilityId: string) {
    for (const withPhones of askedFor.get(facilityId) ?? []) await read(facilityId, withPhones);
  }

  return { read, prepare };
}

export type UnitLists = ReturnType<typeof unitLists>;
