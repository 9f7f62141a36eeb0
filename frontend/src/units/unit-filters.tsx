// The chips over the unit list, and the sheet that holds the many sizes and buildings.
import {
  buildingName,
  buildingsOf,
  sizesOf,
  UNIT_STATUS_NAMES,
  type Unit,
  type UnitFilter,
  type UnitStatus,
} from "@walkthrough/core";
import { memo, useState } from "react";
import { Button, Chip, ChipRow, IconButton, Sheet } from "@/components";
import { MultiChoiceField, toggled } from "@/forms/multi-choice-field";
import { useSteadyCallback } from "@/hooks/use-steady-callback";

export const NO_CHOICES: Required<Omit<UnitFilter, "search">> & { unchecked: boolean } = {
  statuses: [],
  sizes: [],
  buildings: [],
  unchecked: false,
};
type Choices = typeof NO_CHOICES;

/** Those that a walker looks for most come first, where a phone shows them without scrolling. */
const STATUSES: UnitStatus[] = ["delinquent", "overlocked", "vacant", "occupied", "unrentable"];

interface Props {
  units: readonly Unit[];
  choices: Choices;
  onChange: (choices: Choices) => void;
  inWalk: boolean;
}

export function UnitFilters({ units, choices, onChange, inWalk }: Props) {
  const [sheet, setSheet] = useState(false);
  const { statuses, sizes, buildings } = choices;
  const unchecked = inWalk && choices.unchecked;
  const change = (part: Partial<Choices>) => onChange({ ...choices, ...part });
  const places = [...sizes, ...buildings.map(buildingName)];
  const toggle = useSteadyCallback((status: UnitStatus) =>
    change({ statuses: toggled(statuses, status) }),
  );
  const close = () => setSheet(false);
  return (
    <>
      <ChipRow label="Filters">
        {places.length ? (
          <Chip
            menu
            selected
            label={places.length > 2 ? `${places[0]} +${places.length - 1}` : places.join(", ")}
            onPress={() => setSheet(true)}
          />
        ) : (
          <IconButton icon="options" label="Size and building" onPress={() => setSheet(true)} />
        )}
        <Chip
          label="All"
          selected={!unchecked && !statuses.length && !places.length}
          onPress={() => onChange(NO_CHOICES)}
        />
        {inWalk && (
          <Chip
            label="Not yet checked in this walk"
            selected={unchecked}
            onPress={() => change({ unchecked: !unchecked })}
          />
        )}
        {STATUSES.map((status) => (
          <StatusChip
            key={status}
            status={status}
            selected={statuses.includes(status)}
            onPress={toggle}
          />
        ))}
      </ChipRow>
      {sheet && (
        <Sheet
          title="Size and building"
          onClose={close}
          footer={<Button label="Show units" onPress={close} />}
        >
          <MultiChoiceField
            label="Size"
            options={sizesOf(units)}
            values={sizes}
            onChange={(values) => change({ sizes: values })}
          />
          <BuildingsField
            units={units}
            values={buildings}
            onChange={(values) => change({ buildings: values })}
          />
        </Sheet>
      )}
    </>
  );
}

const StatusChip = memo(function StatusChip(props: {
  status: UnitStatus;
  selected: boolean;
  onPress: (status: UnitStatus) => void;
}) {
  const { status, selected, onPress } = props;
  return (
    <Chip label={UNIT_STATUS_NAMES[status]} selected={selected} onPress={() => onPress(status)} />
  );
});

interface BuildingsProps {
  units: readonly Unit[];
  values: readonly string[];
  onChange: (buildings: string[]) => void;
  error?: string;
}

/** A chosen building stays on offer after it leaves the FMS, so that it can be unchosen. */
export function BuildingsField({ units, ...field }: BuildingsProps) {
  const options = [...new Set([...buildingsOf(units), ...field.values])];
  const hint = options.length ? undefined : "No unit here has a building.";
  return <MultiChoiceField {...field} label="Building" options={options} hint={hint} />;
}
