// Puts fmsB's units together from its paged lists. Pages can shift, so missing means unknown.
import { FmsOutage, nullIfRefused } from "../errors";
import type { FmsUnit, UnitReading } from "../port";
import { rentalRefOf } from "../rental-ref";
import { indexBy, readRows } from "../values";
import { Missing, required, type RestClient } from "./rest";
import { deletedRow, ledgerRow, tenantRow, unitRow } from "./rows";
import type { LedgerRow, TenantRow, UnitRow } from "./rows";

/** Single reads of each kind in one refresh. What is left over waits, stale, for the next. */
const MOST_REREADS = 200;

const GONE = Symbol("gone");

/** A vacant unit can still be named by a ledger, so only the unit says which ledger counts. */
const ledgerIdOf = (row: UnitRow) => (row.status === "occupied" && row.current_ledger_id) || null;

function toUnit(row: UnitRow, ledger?: LedgerRow, listedTenant?: TenantRow): FmsUnit {
  const tenant = listedTenant ?? ledger?.tenant;
  const tenantId = row.current_tenant_id ?? tenant?.id;
  return {
    ref: row.id,
    number: row.name,
    sizeLabel: row.size,
    floor: row.floor,
    walkOrder: row.walkOrder,
    rented: row.status === "occupied",
    rentable: row.rentable,
    overlocked: row.overlocked,
    rental:
      ledger && tenantId
        ? {
            ref: rentalRefOf(tenantId, ledger.id),
            tenant: tenant ? { name: tenant.name, phone: tenant.phone } : undefined,
            paidThrough: ledger.paidThrough,
            balanceDue: ledger.balanceDue,
            daysPastDue: ledger.daysPastDue,
          }
        : null,
  };
}

async function fetchUnit(client: RestClient, ref: string) {
  try {
    const { unit } = await client.call("GET", `/units/${ref}`);
    return deletedRow.safeParse(unit).success ? GONE : unit;
  } catch (error) {
    if (error instanceof Missing) return GONE;
    throw error;
  }
}

async function fetchLedger(client: RestClient, id: string) {
  const reply = await client.call("GET", `/ledgers/${id}`).catch(nullIfRefused);
  return ledgerRow.safeParse(reply?.ledger).data;
}

export async function readUnit(client: RestClient, ref: string) {
  const record = await fetchUnit(client, ref);
  if (record === GONE) return null;
  const row = required("unit", unitRow, record);
  const ledgerId = ledgerIdOf(row);
  return toUnit(row, ledgerId ? await fetchLedger(client, ledgerId) : undefined);
}

export async function readUnits(client: RestClient, knownRefs: string[]): Promise<UnitReading> {
  const problems: string[] = [];
  const byId = <T extends { id: string }>(rows: T[]) => indexBy(rows, (row) => row.id);
  const listed = async (name: string, path: string) => (await client.list(name, path)).rows;

  const rows = byId(readRows("units", await listed("units", "/units"), unitRow, problems));
  if (rows.size === 0) throw new FmsOutage(problems[0] ? "garbled" : "empty", problems[0]);
  const tenants = byId(
    readRows("tenants", await listed("tenants", "/tenants/current"), tenantRow, problems),
  );
  const ledgers = byId(
    readRows("ledgers", await listed("ledgers", "/ledgers/current"), ledgerRow, problems),
  );

  const vanished = knownRefs.filter((ref) => !rows.has(ref));
  const unsureRefs = vanished.splice(MOST_REREADS);
  for (const ref of vanished) {
    const record = await fetchUnit(client, ref).catch(nullIfRefused);
    const row = unitRow.safeParse(record).data;
    if (row?.id === ref) rows.set(ref, row);
    else if (record !== GONE) unsureRefs.push(ref);
  }

  const standing = [...rows.values()].filter((row) => !row.deleted);
  const unlisted = standing
    .flatMap((row) => ledgerIdOf(row) ?? [])
    .filter((id) => !ledgers.has(id));
  for (const id of unlisted.slice(0, MOST_REREADS)) {
    const ledger = await fetchLedger(client, id);
    if (ledger) ledgers.set(id, ledger);
  }

  const units = standing.map((row) =>
    toUnit(row, ledgers.get(ledgerIdOf(row) ?? ""), tenants.get(row.current_tenant_id ?? "")),
  );
  return { units, unsureRefs, problems };
}
