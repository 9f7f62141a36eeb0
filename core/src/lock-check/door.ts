// What the lock check tells the walker at one door, and the check that a tap there makes.
import type { CommandData } from "../commands";
import { shutOutReason } from "../delinquency";
import type { FacilitySettings } from "../facilities";
import type { Unit } from "../units/unit";
import { closesByCheck, type Finding } from "./findings";
import { expectedLock, SIGHTS, standingOf, type ExpectedLock, type Sight } from "./locks";

const INSTRUCTIONS: Record<ExpectedLock, string> = {
  tenant_lock: "Expect the tenant's lock",
  overlock: "Expect an overlock",
  company_lock: "Expect our lock",
  no_lock: "Expect no lock",
};

export interface DoorPrompt {
  expected: ExpectedLock;
  instruction: string;
  /** Why the overlock must come off. Such a door has no "as expected". */
  removalReason: string | null;
  /** Everything that can be seen here, other than "as expected". */
  otherSights: Sight[];
}

export function doorPrompt(unit: Unit, facility: FacilitySettings): DoorPrompt {
  const expected = expectedLock(unit, facility);
  const removalReason = shutOutReason(unit);
  return {
    expected,
    instruction: removalReason ? "Remove the overlock" : INSTRUCTIONS[expected],
    removalReason,
    otherSights: SIGHTS.filter((sight) => removalReason || sight !== expected),
  };
}

/** `shown` are the findings on screen: a check closes nothing that the walker did not see. */
export function doorCheck(
  walkId: string,
  unit: Unit,
  facility: FacilitySettings,
  seen: Sight,
  shown: readonly Finding[],
): CommandData<"walk.checkUnit"> {
  const expected = expectedLock(unit, facility);
  const closed = seen === expected ? shown.filter(closesByCheck).map(({ id }) => id) : [];
  return {
    walkId,
    unitId: unit.id,
    expected,
    seen,
    standing: standingOf(unit),
    rentalRef: unit.rentalRef,
    ...(closed.length > 0 && { closesFindingIds: closed }),
  };
}
