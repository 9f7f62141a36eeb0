// The findings of the doors where a batch could change one. A door that is as expected, which is
// nearly every door, is neither locked nor read.
import {
  extraDoorFrom,
  findingSchema,
  findingsAfterCheck,
  findingsAfterExtraDoor,
  isNamed,
  verdictOn,
  type CheckChange,
  type CommandOf,
  type Finding,
  type Unit,
} from "@walkthrough/core";
import { and, arrayOverlaps, isNull, or } from "drizzle-orm";
import { bulkInsert, isAnyOf } from "../platform/bulk";
import { columnsFor } from "../platform/columns";
import { lock } from "../platform/locks";
import type { Batch, WorkingSet } from "../sync/batch";
import { units } from "../units/tables";
import { batchWalks } from "../walks/working-set";
import { completedChecks } from "./complete-checks";
import { findings } from "./tables";

export const findingColumns = columnsFor(findings, findingSchema);

type Door = Pick<Finding, "facilityId" | "unitId" | "unitNumber">;

interface Findings {
  byDoor: Map<string, Finding[]>;
  units: Map<string, Pick<Unit, "id" | "facilityId" | "number" | "rentalRef">>;
  stored: Set<Finding>;
}

const doorKey = (door: Door) => door.unitId ?? `${door.facilityId}/${door.unitNumber}`;

function unitsAtStake(batch: Batch): string[] {
  const { byId } = batch.get(batchWalks);
  const completed = batch.get(completedChecks);
  const matters = (check: CommandOf<"walk.checkUnit">) => {
    const { walkId, unitId, closesFindingIds, ...seen } = (completed.get(check) ?? check).data;
    const observation = { expected: null, seen: null, standing: null, ...seen };
    const replacesCheck = byId.get(walkId)?.walk.checks.has(unitId);
    return replacesCheck || closesFindingIds?.length || verdictOn(observation);
  };
  const checks = batch.ofType("walk.checkUnit").filter(matters);
  return [...checks, ...batch.ofType("walk.undoCheck")].map(({ data }) => data.unitId);
}

function extraDoors(batch: Batch): Door[] {
  const { byId } = batch.get(batchWalks);
  const starts = new Map(batch.ofType("walk.start").map(({ id, data }) => [id, data]));
  return batch.ofType("walk.addDoor").flatMap(({ data: { walkId, number } }) => {
    const facilityId = (byId.get(walkId)?.row ?? starts.get(walkId))?.facilityId;
    return facilityId ? { facilityId, unitId: null, unitNumber: number } : [];
  });
}

/** A phone with no signal knows a finding only by the id of its own check. */
async function namedDoors(batch: Batch): Promise<Door[]> {
  const ids = [...batch.idsIn("findingId", "fromFindingId")];
  if (ids.length === 0) return [];
  const { id, facilityId, unitId, unitNumber, checkIds } = findings;
  const byCheck = and(isAnyOf(facilityId, batch.idsIn("facilityId")), arrayOverlaps(checkIds, ids));
  const doors = batch.tx.select({ facilityId, unitId, unitNumber }).from(findings);
  return doors.where(or(isAnyOf(id, ids), byCheck));
}

export const batchFindings: WorkingSet<Findings> = {
  async load(batch) {
    const { tx } = batch;
    const doors = [...extraDoors(batch), ...(await namedDoors(batch))];
    const unitIds = [...unitsAtStake(batch), ...doors.flatMap(({ unitId }) => unitId ?? [])];
    const keys = [...unitIds, ...doors.map(doorKey)];
    const byDoor = new Map(keys.map((key): [string, Finding[]] => [key, []]));
    if (byDoor.size === 0) return { byDoor, units: new Map(), stored: new Set() };

    await lock(tx, { door: keys });
    const unlistedAt = doors.filter(({ unitId }) => !unitId).map((door) => door.facilityId);
    const unlisted = and(isNull(findings.unitId), isAnyOf(findings.facilityId, unlistedAt));
    const stored = await tx
      .select(findingColumns)
      .from(findings)
      .where(or(isAnyOf(findings.unitId, unitIds), unlisted));
    for (const finding of stored) byDoor.get(doorKey(finding))?.push(finding);

    const { id, facilityId, number, rentalRef } = units;
    const rows = await tx
      .select({ id, facilityId, number, rentalRef })
      .from(units)
      .where(isAnyOf(id, unitIds));
    return { byDoor, units: new Map(rows.map((unit) => [unit.id, unit])), stored: new Set(stored) };
  },
  writes({ byDoor, stored }) {
    const changed = [...byDoor.values()].flat().filter((finding) => !stored.has(finding));
    return bulkInsert(findings, changed, "id");
  },
};

export function recordCheckChange(batch: Batch, unitId: string, change: CheckChange) {
  const { byDoor, units: loaded } = batch.get(batchFindings);
  const unit = loaded.get(unitId);
  if (unit) byDoor.set(unitId, findingsAfterCheck(byDoor.get(unitId)!, change, unit, batch.user));
}

export function recordExtraDoor(batch: Batch, facilityId: string, by: CommandOf<"walk.addDoor">) {
  const { byDoor } = batch.get(batchFindings);
  const key = doorKey({ facilityId, unitId: null, unitNumber: by.data.number });
  byDoor.set(key, findingsAfterExtraDoor(byDoor.get(key) ?? [], extraDoorFrom(by), facilityId));
}

/** A check can have withdrawn its own finding and gone on to see a later one, which then counts. */
export function findingNamed(batch: Batch, id: string): Finding | undefined {
  const named = [...batch.get(batchFindings).byDoor.values()].flat().filter((f) => isNamed(f, id));
  return named.find(({ state }) => state === "open") ?? named[0];
}

export function replaceFinding(batch: Batch, finding: Finding) {
  const { byDoor } = batch.get(batchFindings);
  const key = doorKey(finding);
  const others = byDoor.get(key)!.filter(({ id }) => id !== finding.id);
  byDoor.set(key, [...others, finding]);
}
