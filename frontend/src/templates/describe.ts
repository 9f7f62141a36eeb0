// A template in a line: "40 items · All doors · Daily".
import {
  plural,
  UNIT_STATUS_NAMES,
  type Frequency,
  type TemplateContent,
  type UnitScope,
} from "@walkthrough/core";

export const FREQUENCY_NAMES: Record<Frequency, string> = {
  daily: "Daily",
  weekly: "Weekly",
  monthly: "Monthly",
};

function scopeName(scope: UnitScope): string {
  if (scope.kind === "buildings") return plural(scope.buildings.length, "building");
  if (scope.kind === "all") return "All doors";
  return `${scope.statuses.map((status) => UNIT_STATUS_NAMES[status]).join(", ")} doors`;
}

export const describeTemplate = ({ items, unitScope, frequency }: TemplateContent): string =>
  [
    (items.length > 0 || !unitScope) && plural(items.length, "item"),
    unitScope && scopeName(unitScope),
    frequency && FREQUENCY_NAMES[frequency],
  ]
    .filter(Boolean)
    .join(" · ");
