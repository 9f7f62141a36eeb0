// The columns of fmsA's tables that we use. A null column is left out of its row.
import { z } from "zod";
import { cents, day, ifReadable, integer, ref, text, unitNumber } from "../values";
import { ASSUMED } from "./assumed";

const flag = z.stringbool();
const feet = ifReadable(z.coerce.number().positive());

export const unitRow = z.object({
  UnitID: ref,
  sUnitName: unitNumber,
  dcWidth: feet,
  dcLength: feet,
  iFloor: ifReadable(integer),
  bRented: flag,
  bRentable: flag,
});

export const rentRollRow = z.object({
  UnitID: ref,
  iWalkThruOrder: ifReadable(integer),
  LedgerID: ref.optional(),
  TenantID: ref.optional(),
  sTenant: ifReadable(text),
  sCompany: ifReadable(text),
  dPaidThru: day,
});

export const gateRow = z.object({ UnitID: ref, bOverlocked: flag });

export const ledgerRow = z.object({
  LedgerID: ref,
  sPhone: ifReadable(text),
  sMobile: ifReadable(text),
  dPaidThru: day,
  // Not dcTotalDue, which covers all of the tenant's units.
  dcChargeBalance: cents,
  bOverlocked: flag,
});

export const noteRow = z
  .object({ [ASSUMED.noteColumn]: z.string() })
  .transform((row) => row[ASSUMED.noteColumn] ?? "");
