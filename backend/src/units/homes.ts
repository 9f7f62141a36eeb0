// Which facility each unit that a batch names belongs to. A unit never moves, and is never deleted.
import { isAnyOf } from "../platform/bulk";
import { defineCache } from "../platform/cache";
import type { Db } from "../platform/database";
import type { Platform } from "../platform/platform";
import { notFound, type IdField } from "../sync/access";
import type { Batch, WorkingSet } from "../sync/batch";
import { units } from "./tables";

const homeCache = defineCache<string>(50_000);

/** The facility's id by the unit's, for those of `unitIds` that exist. */
export async function homesOf(platform: Platform, db: Db, unitIds: Iterable<string>) {
  const cache = homeCache(platform);
  const homes = new Map<string, string>();
  const unknown: string[] = [];
  for (const id of unitIds) {
    const home = cache.get(id);
    if (home) homes.set(id, home);
    else unknown.push(id);
  }
  if (unknown.length === 0) return homes;

  const { id, facilityId } = units;
  for (const unit of await db.select({ id, facilityId }).from(units).where(isAnyOf(id, unknown))) {
    homes.set(unit.id, unit.facilityId);
    cache.set(unit.id, unit.facilityId);
  }
  return homes;
}

export const unitHomes: WorkingSet<Map<string, string>> = {
  load(batch) {
    const ids = batch.idsIn("unitId");
    for (const { type, data } of batch.ofType("walk.start", "walk.finish")) {
      const named = type === "walk.start" ? data.unitIds : data.photos.map(({ unitId }) => unitId);
      for (const id of named ?? []) if (id) ids.add(id);
    }
    return homesOf(batch.platform, batch.tx, ids);
  },
};

/** Refuses a unit that is not the facility's. One that has left the FMS is still the facility's. */
export function requireUnit(
  batch: Batch,
  facilityId: string,
  unitId: string | null | undefined,
  field: IdField = "unitId",
) {
  if (unitId && batch.get(unitHomes).get(unitId) !== facilityId) throw notFound(field);
}
