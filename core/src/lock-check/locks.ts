// What should be on a door, what can be seen there, and what each difference means.
import type { FacilitySettings } from "../facilities";
import { isRented, type Unit } from "../units/unit";

export const EXPECTED_LOCKS = ["tenant_lock", "overlock", "company_lock", "no_lock"] as const;
export type ExpectedLock = (typeof EXPECTED_LOCKS)[number];

export const SIGHTS = [...EXPECTED_LOCKS, "tampered", "not_latched", "could_not_check"] as const;
export type Sight = (typeof SIGHTS)[number];

export const SIGHT_NAMES: Record<Sight, string> = {
  tenant_lock: "Tenant's lock",
  overlock: "Overlock on",
  company_lock: "Our lock only",
  no_lock: "No lock",
  tampered: "Tampered",
  not_latched: "Not latched",
  could_not_check: "Can't check",
};

/** A hold outranks lateness: a protected tenant may not be locked out, whatever they owe. */
export const STANDINGS = ["paid_up", "past_due", "on_hold"] as const;
export type Standing = (typeof STANDINGS)[number];

export const SEVERITIES = ["urgent", "high", "normal"] as const;
export type Severity = (typeof SEVERITIES)[number];

export const FINDING_TITLES = {
  break_in: "Possible break-in",
  unknown_overlock: "Overlock that the FMS doesn't know of",
  shut_out: "Customer is shut out",
  rented_open: "Rented unit is open",
  no_tenant_lock: "Tenant has no lock of their own",
  overlock_missing: "Overlock is missing",
  no_rental: "Unit in use with no rental",
  vacant_open: "Vacant unit is not secured",
  not_latched: "Door will open",
  unlisted_door: "Door is not on the list",
} as const;
export type FindingKind = keyof typeof FINDING_TITLES;

export interface Verdict {
  kind: FindingKind;
  severity: Severity;
}

export function expectedLock(
  unit: Pick<Unit, "status">,
  { vacantLock }: Pick<FacilitySettings, "vacantLock">,
): ExpectedLock {
  if (unit.status === "overlocked") return "overlock";
  return isRented(unit) ? "tenant_lock" : vacantLock;
}

export function standingOf(unit: Pick<Unit, "daysPastDue" | "hold">): Standing {
  if (unit.hold) return "on_hold";
  return unit.daysPastDue > 0 ? "past_due" : "paid_up";
}

export interface Observation {
  expected: ExpectedLock | null;
  seen: Sight | null;
  standing: Standing | null;
}

const found = (kind: FindingKind, severity: Severity): Verdict => ({ kind, severity });

function atRentedDoor(expected: ExpectedLock, seen: Sight, late: boolean): Verdict | null {
  if (seen === "not_latched") return found("not_latched", "high");
  if (seen === "no_lock") return found("rented_open", "urgent");
  if (seen === "company_lock") return found("no_tenant_lock", "normal");
  if (expected === "tenant_lock") {
    return seen === "overlock" ? found("unknown_overlock", late ? "normal" : "urgent") : null;
  }
  if (seen === "tenant_lock") return found("overlock_missing", late ? "high" : "normal");
  return late ? null : found("shut_out", "urgent");
}

function atVacantDoor(expected: ExpectedLock, seen: Sight): Verdict | null {
  if (seen === "not_latched") return found("not_latched", "normal");
  if (seen === "tenant_lock" || seen === "overlock") return found("no_rental", "urgent");
  return expected === "company_lock" && seen === "no_lock" ? found("vacant_open", "normal") : null;
}

/** What is wrong at this door, or null if nothing is. */
export function verdictOn({ expected, seen, standing }: Observation): Verdict | null {
  if (seen === "tampered") return found("break_in", "urgent");
  if (!expected || !seen || seen === "could_not_check") return null;
  return expected === "tenant_lock" || expected === "overlock"
    ? atRentedDoor(expected, seen, standing === "past_due")
    : atVacantDoor(expected, seen);
}
