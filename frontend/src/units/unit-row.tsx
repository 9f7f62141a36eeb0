// A unit in a list. It is drawn from the unit alone, so a reused row can't show another's state.
import { buildingName, formatMoney, isRented, plural, type Unit } from "@walkthrough/core";
import { ListRow } from "@/components";
import type { UnitView } from "@/data";
import { refusalOf, UNIT_LOOKS, unitStatuses } from "./statuses";

export const lateness = ({ daysPastDue }: Unit) =>
  daysPastDue > 0 ? `${plural(daysPastDue, "day")} late` : null;

interface Props {
  unit: UnitView;
  selected?: boolean;
  /** During a search, which may have matched the name. */
  showTenant?: boolean;
  onOpen: (id: string) => void;
}

export function UnitRow({ unit, selected, showTenant, onOpen }: Props) {
  const refusal = refusalOf(unit);
  const about = [
    unit.sizeLabel,
    lateness(unit) ?? (unit.building && buildingName(unit.building)),
    showTenant && unit.tenantName,
  ];
  return (
    <ListRow
      {...UNIT_LOOKS[unit.status]}
      testID="units-row"
      title={unit.number}
      subtitle={about.filter(Boolean).join(" · ")}
      status={unitStatuses(unit)}
      error={refusal && `${refusal.title}: ${refusal.reason}`}
      figure={isRented(unit) || unit.balanceDue ? formatMoney(unit.balanceDue) : undefined}
      selected={selected}
      onPress={() => onOpen(unit.id)}
    />
  );
}
