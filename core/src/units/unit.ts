// A storage unit, as our copy of the FMS holds it.
import { z } from "zod";

export const UNIT_STATUSES = [
  "vacant",
  "occupied",
  "delinquent",
  "overlocked",
  "unrentable",
] as const;
export type UnitStatus = (typeof UNIT_STATUSES)[number];

export const UNIT_STATUS_NAMES: Record<UnitStatus, string> = {
  vacant: "Vacant",
  occupied: "Occupied",
  delinquent: "Delinquent",
  overlocked: "Overlocked",
  unrentable: "Unrentable",
};

export const unitSchema = z.object({
  id: z.string(),
  facilityId: z.string(),
  fmsUnitRef: z.string(),
  /** Text, always: `007` and `1E3` are unit numbers. */
  number: z.string(),
  sizeLabel: z.string(),
  building: z.string().nullable(),
  floor: z.int().nullable(),
  walkOrder: z.int().nullable(),
  status: z.enum(UNIT_STATUSES),
  /** This tenant's lease of this unit. The next tenant gets another. */
  rentalRef: z.string().nullable(),
  /** Shared by all of one tenant's units, so that a hold covers them all. */
  tenantRef: z.string().nullable(),
  tenantName: z.string().nullable(),
  /** Null for users without the `delinquency` permission. */
  tenantPhone: z.string().nullable(),
  paidThrough: z.string().nullable(),
  /** In cents. A credit is negative. */
  balanceDue: z.int(),
  daysPastDue: z.int(),
  hold: z.object({ reason: z.string(), setAt: z.string(), setByName: z.string() }).nullable(),
  /** The FMS left this unit out of its last answer, so these are older values. */
  stale: z.boolean(),
  /** When these values last changed. The age of the whole list is in `FmsStatus`. */
  syncedAt: z.string(),
});
export type Unit = z.infer<typeof unitSchema>;

export function unitStatus(facts: {
  rented: boolean;
  rentable: boolean;
  overlocked: boolean;
  daysPastDue: number;
}): UnitStatus {
  if (!facts.rented) return facts.rentable ? "vacant" : "unrentable";
  if (facts.overlocked) return "overlocked";
  return facts.daysPastDue > 0 ? "delinquent" : "occupied";
}

export const isRented = ({ status }: Pick<Unit, "status">): boolean =>
  status !== "vacant" && status !== "unrentable";

/** "Delinquent" means late, so it takes in the late units that are already overlocked. */
export const hasStatus = (unit: Pick<Unit, "status" | "daysPastDue">, status: UnitStatus) =>
  status === "delinquent" ? unit.daysPastDue > 0 : unit.status === status;
