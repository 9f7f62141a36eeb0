// Puts fmsA's units together from three lists, and the ledgers of tenants who may owe something.
import type { z } from "zod";
import { FmsOutage, nullIfRefused } from "../errors";
import type { FmsUnit, UnitReading } from "../port";
import { rentalRefOf } from "../rental-ref";
import { indexBy, readRows } from "../values";
import { ASSUMED } from "./assumed";
import { gateRow, ledgerRow, rentRollRow, unitRow } from "./rows";
import type { SoapCall } from "./soap";

/** Reads the lists, and answers a function that completes any one of their units. */
async function readLists(call: SoapCall, today: string) {
  const problems: string[] = [];
  const { Table: listed = [] } = await call("UnitsInformation_v3", {
    lngLastTimePolled: "0",
    bReturnExcludedFromWebsiteUnits: true,
  });
  if (listed.length === 0) throw new FmsOutage("empty");
  const midnight = `${today}T00:00:00`;
  const roll = await call("RentRoll", { dReportDateStart: midnight, dReportDateEnd: midnight });
  const gate = await call("GateAccessData", { iMinutesSinceLastUpdate: 0 });

  const byUnit = <T extends { UnitID: string }>(
    name: string,
    rows: unknown[] = [],
    schema: z.ZodType<T>,
  ) => indexBy(readRows(name, rows, schema, problems), (row) => row.UnitID);
  const rows = byUnit("UnitsInformation_v3", listed, unitRow);
  const allRead = problems.length === 0;
  const rentRoll = byUnit("RentRoll", roll.RentRoll, rentRollRow);
  const gates = byUnit("GateAccessData", gate.Table, gateRow);

  const ledgersByTenant = new Map<string, z.infer<typeof ledgerRow>[]>();
  async function ledgerOf(tenant: string, ledger: string) {
    if (!ledgersByTenant.has(tenant)) {
      const tables = await call("LedgersByTenantID", { sTenantID: tenant }).catch(nullIfRefused);
      const name = `LedgersByTenantID ${tenant}`;
      ledgersByTenant.set(tenant, readRows(name, tables?.Ledgers ?? [], ledgerRow, problems));
    }
    return ledgersByTenant.get(tenant)?.find((row) => row.LedgerID === ledger);
  }

  async function complete(row: z.infer<typeof unitRow>): Promise<FmsUnit> {
    const entry = rentRoll.get(row.UnitID);
    const overlocked = gates.get(row.UnitID)?.bOverlocked;
    const unit = {
      ref: row.UnitID,
      number: row.sUnitName,
      sizeLabel: row.dcWidth && row.dcLength ? `${row.dcWidth}x${row.dcLength}` : "",
      floor: row.iFloor,
      walkOrder: entry?.iWalkThruOrder ?? null,
      rented: row.bRented,
      rentable: row.bRentable,
      overlocked: overlocked ?? (row.bRented ? null : false),
      rental: null,
    };
    if (!row.bRented || !entry?.TenantID || !entry.LedgerID) return unit;

    const ledger = ASSUMED.needsLedger(entry.dPaidThru, overlocked, today)
      ? await ledgerOf(entry.TenantID, entry.LedgerID)
      : { ...entry, dcChargeBalance: 0, bOverlocked: false, sMobile: null, sPhone: null };
    if (!ledger) return unit;
    return {
      ...unit,
      overlocked: ledger.bOverlocked,
      rental: {
        ref: rentalRefOf(entry.TenantID, entry.LedgerID),
        tenant: {
          name: entry.sTenant || entry.sCompany || null,
          phone: ledger.sMobile || ledger.sPhone || null,
        },
        paidThrough: ledger.dPaidThru,
        balanceDue: ledger.dcChargeBalance,
        daysPastDue: ledger.dcChargeBalance > 0 ? ASSUMED.daysPastDue(ledger.dPaidThru, today) : 0,
      },
    };
  }

  // The list is not paged, so a unit that is missing has left, unless it was an unreadable row.
  const isUnsure = (ref: string) => !allRead && !rows.has(ref);
  return { rows, complete, isUnsure, problems };
}

export async function readUnits(
  call: SoapCall,
  knownRefs: string[],
  today: string,
): Promise<UnitReading> {
  const { rows, complete, isUnsure, problems } = await readLists(call, today);
  const units: FmsUnit[] = [];
  for (const row of rows.values()) units.push(await complete(row));
  return { units, unsureRefs: knownRefs.filter(isUnsure), problems };
}

/** No public operation reads one unit, so this reads the lists and that unit's ledger. */
export async function readUnit(call: SoapCall, ref: string, today: string) {
  const { rows, complete, isUnsure } = await readLists(call, today);
  if (isUnsure(ref)) throw new FmsOutage("garbled", `unit ${ref}`);
  const row = rows.get(ref);
  return row ? complete(row) : null;
}
