// Turns what an FMS says into rows of our copy, and writes those that changed.
import { randomUUID } from "node:crypto";
import { unitStatus } from "@walkthrough/core";
import { getTableColumns } from "drizzle-orm";
import { v5 as nameBasedId } from "uuid";
import { lacksLedger, type FmsUnit } from "../fms/port";
import { tenantOf } from "../fms/rental-ref";
import { bulkInsert, writeTogether } from "../platform/bulk";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import { saveStatus } from "./status";
import { units, type UnitRow } from "./tables";

const UNIT_NAMESPACE = "5b0c1f0e-6f55-4c0b-9d53-3f1d6f0c7a41";
const LEADING_LETTERS = /^\p{L}+/u;

/** Derived rather than drawn, so that phones' unit ids still hold after a restore from backup. */
const unitIdOf = (site: Site, ref: string) => nameBasedId(`${site.id}/${ref}`, UNIT_NAMESPACE);

function buildingOf(number: string, pattern = LEADING_LETTERS) {
  const match = pattern.exec(number);
  return (match?.[1] ?? match?.[0]) || null;
}

export function toRow(site: Site, unit: FmsUnit, last: UnitRow | undefined, now: Date): UnitRow {
  const { rental } = unit;
  const stale = lacksLedger(unit);
  // With no ledger to read, a unit that was rented is taken to have the same account as before.
  const kept = stale || last?.rentalRef === rental?.ref ? last : undefined;
  const account = rental ?? kept;
  const rentalRef = rental?.ref ?? kept?.rentalRef ?? null;
  const tenant = rental?.tenant ?? { name: kept?.tenantName, phone: kept?.tenantPhone };
  const daysPastDue = account?.daysPastDue ?? 0;
  const overlocked = unit.overlocked ?? last?.status === "overlocked";
  return {
    id: last?.id ?? unitIdOf(site, unit.ref),
    facilityId: site.id,
    fmsUnitRef: unit.ref,
    number: unit.number,
    sizeLabel: unit.sizeLabel,
    building: buildingOf(unit.number, site.buildingPattern),
    floor: unit.floor,
    walkOrder: unit.walkOrder,
    status: unitStatus({ ...unit, overlocked, daysPastDue }),
    rentalRef,
    tenantRef: rentalRef && tenantOf(rentalRef),
    tenantName: tenant.name ?? null,
    tenantPhone: tenant.phone ?? null,
    paidThrough: account?.paidThrough ?? null,
    balanceDue: account?.balanceDue ?? 0,
    daysPastDue,
    stale,
    retired: false,
    syncedAt: now,
  };
}

/** A retired unit keeps its number, and nothing about its last tenant. */
export const retire = (row: UnitRow, now: Date): UnitRow => ({
  ...row,
  tenantName: null,
  tenantPhone: null,
  retired: true,
  syncedAt: now,
});

const FIELDS = Object.keys(getTableColumns(units)) as (keyof UnitRow)[];

export const differs = (row: UnitRow, last: UnitRow | undefined) =>
  FIELDS.some((field) => field !== "syncedAt" && row[field] !== last?.[field]);

export async function writeUnits(tx: Db, site: Site, rows: UnitRow[]) {
  if (rows.length === 0) return;
  await writeTogether(tx, bulkInsert(units, rows, "id"));
  await saveStatus(tx, site.id, { revision: randomUUID() });
}
