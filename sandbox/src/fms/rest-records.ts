// A site's units, tenants, ledgers and tasks, as the fmsB simulator's JSON.
import { createHash } from "node:crypto";
import { accountOf, isRented, secretsOf } from "./site";
import type { RentedUnit, Site, Task, Tenant, Unit } from "./site";

/** Only the page that is asked for gets built. */
export type LazyList = (() => object)[];

const prefixes = new WeakMap<Site["spec"], string>();

/** A UUID that ends in the record's key. Key 0 is the site itself. */
export function uuidOf({ spec }: Site, key: number) {
  const prefix = prefixes.get(spec) ?? createHash("md5").update(spec.id).digest("hex").slice(0, 8);
  prefixes.set(spec, prefix);
  return `${prefix}-0000-4000-8000-${String(key).padStart(12, "0")}`;
}

export function unitRecord(site: Site, unit: Unit) {
  const vacancy = unit.reserved ? "reserved" : "vacant";
  const status = unit.rental ? "occupied" : vacancy;
  return {
    id: uuidOf(site, unit.key),
    name: unit.number,
    size: `${unit.width}x${unit.length}`,
    floor: unit.floor,
    status: unit.garbled ? 7 : status,
    rentable: unit.rentable && unit.oddity !== "not-rentable",
    deleted: !!unit.deleted,
    current_tenant_id: unit.rental ? uuidOf(site, unit.rental.tenant.key) : null,
    current_ledger_id: unit.rental ? uuidOf(site, unit.rental.key) : null,
    overlocked: unit.overlocked,
    walk_order: unit.walkOrder,
  };
}

export function tenantRecord(site: Site, tenant: Tenant) {
  const secrets = secretsOf(tenant);
  return {
    id: uuidOf(site, tenant.key),
    first_name: tenant.business ? null : tenant.firstName,
    last_name: tenant.business ? null : tenant.lastName,
    is_business: !!tenant.business,
    business_name: tenant.business ?? null,
    phone_numbers: [
      { number: "(303) 555-0100", primary: false },
      { number: tenant.phone, primary: true },
    ],
    ssn: secrets.ssn,
    drivers_license_number: secrets.licence,
    gate_code: secrets.gateCode,
  };
}

/** This system starts counting two days after the paid-through date, so one can't be derived. */
const GRACE_DAYS = 2;

export function ledgerRecord(site: Site, unit: RentedUnit, today: number) {
  const { balance, daysLate, paidThrough } = accountOf(unit, today);
  const shift = daysLate > 0 && (site.spec.oddities ?? true) ? GRACE_DAYS : 0;
  const date = new Date(Date.parse(paidThrough) - shift * 86_400_000).toISOString().slice(0, 10);
  return {
    id: uuidOf(site, unit.rental.key),
    balance: Number(balance),
    paid_thru_date: unit.oddity === "no-date" ? null : date,
    days_delinquent: daysLate,
    gate_access_code: secretsOf(unit.rental.tenant).gateCode,
    ...(unit.oddity !== "bare-ledger" && {
      tenant: { id: uuidOf(site, unit.rental.tenant.key) },
      unit: { id: uuidOf(site, unit.key), name: unit.number },
    }),
  };
}

/** The list leaves one ledger out, and still names a unit whose tenant has gone. */
export function currentLedgers(site: Site, today: number) {
  return site.units.flatMap((unit): LazyList => {
    if (isRented(unit))
      return unit.oddity === "unlisted" ? [] : [() => ledgerRecord(site, unit, today)];
    if (unit.oddity !== "leftover-ledger") return [];
    const named = { id: uuidOf(site, unit.key), name: unit.number };
    const id = uuidOf(site, 9e9 + unit.key);
    return [() => ({ id, balance: 212.5, days_delinquent: 40, unit: named })];
  });
}

export function currentTenants(site: Site) {
  const tenants = site.units.filter(isRented).map(({ rental }) => rental.tenant);
  return [...new Map(tenants.map((tenant) => [tenant.key, tenant])).values()];
}

export const taskRecord = (site: Site, task: Task) => ({
  id: uuidOf(site, task.key),
  title: task.title,
  description: task.description,
  due_date: task.dueDate,
  priority: task.priority,
  unit_id: task.unitId,
  completed_at: task.completedAt,
});
