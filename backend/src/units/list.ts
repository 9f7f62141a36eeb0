// A facility's unit list as it is sent: built and compressed once for each revision.
import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Unit } from "@walkthrough/core";
import { and, eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import type { Db } from "../platform/database";
import { loadStatus } from "./status";
import { units, type UnitRow } from "./tables";

/** A facility's holds, by `tenantRef`. */
export type Holds = Map<string, NonNullable<Unit["hold"]>>;
export type LoadHolds = (db: Db, facilityId: string) => Promise<Holds>;

interface Packed {
  etag: string;
  gzipped: Buffer;
}

const CACHE_BYTES = 32 * 2 ** 20;

function toUnit({ retired: _, ...row }: UnitRow, holds: Holds, withPhones: boolean): Unit {
  return {
    ...row,
    tenantPhone: withPhones ? row.tenantPhone : null,
    hold: holds.get(row.tenantRef ?? "") ?? null,
    syncedAt: row.syncedAt.toISOString(),
  };
}

async function pack(db: Db, facilityId: string, holds: Holds, withPhones: boolean) {
  const rows = await db
    .select()
    .from(units)
    .where(and(eq(units.facilityId, facilityId), eq(units.retired, false)))
    .orderBy(units.walkOrder, units.fmsUnitRef);
  const items = rows.map((row) => toUnit(row, holds, withPhones));
  const json = JSON.stringify({ items, nextCursor: null });
  const digest = createHash("sha256").update(`${withPhones}${json}`).digest("base64url");
  // Weak, because it stands for the list in either encoding.
  return { etag: `W/"${digest.slice(0, 27)}"`, gzipped: await promisify(gzip)(json) };
}

export function unitLists(db: Db, loadHolds: LoadHolds) {
  const cache = new LRUCache<string, Packed, () => Promise<Packed>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ gzipped }, key) => gzipped.length + key.length,
    fetchMethod: (_key, _stale, { context: build }) => build(),
    ignoreFetchAbort: true,
  });

  return async (facilityId: string, withPhones: boolean) => {
    const [status, holds] = await Promise.all([
      loadStatus(db, facilityId),
      loadHolds(db, facilityId),
    ]);
    // Read before the rows, so an entry is never older than its key says.
    const key = JSON.stringify([facilityId, withPhones, status?.revision, [...holds].sort()]);
    return cache.forceFetch(key, { context: () => pack(db, facilityId, holds, withPhones) });
  };
}
