// How a door, and what was seen at it, are put into words.
import {
  FINDING_TITLES,
  SIGHT_NAMES,
  verdictOn,
  type Unit,
  type UnitCheck,
} from "@walkthrough/core";
import type { Status } from "@/components";
import { SEVERITY_LOOKS } from "@/findings/severity";

/** A unit can leave the FMS in the middle of a walk, and its number goes with it. */
export const doorName = (unit: Unit | undefined): string => unit?.number ?? "Unlisted unit";

export function checkStatus(check: UnitCheck): Required<Status> {
  const { seen, expected } = check;
  const verdict = verdictOn(check);
  if (verdict) {
    const { tone } = SEVERITY_LOOKS[verdict.severity];
    return { label: FINDING_TITLES[verdict.kind], tone, icon: "alert-circle" };
  }
  if (seen === "could_not_check")
    return { label: "Couldn't check", tone: "neutral", icon: "eye-off" };
  const sight = seen === expected ? "As expected" : seen && SIGHT_NAMES[seen];
  return { label: (seen && sight) ?? "Checked", tone: "accent", icon: "checkmark-circle" };
}
