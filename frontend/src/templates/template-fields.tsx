// The top of the editor: a template's name, how often it is due, and which doors it takes in.
import {
  FREQUENCIES,
  LIMITS,
  plural,
  UNIT_STATUS_NAMES,
  UNIT_STATUSES,
  unitsInScope,
  type Frequency,
  type UnitScope,
} from "@walkthrough/core";
import { memo } from "react";
import { Banner, ChoiceField, TextField } from "@/components";
import { useUnits } from "@/data";
import { MultiChoiceField } from "@/forms/multi-choice-field";
import { useSteadyCallback } from "@/hooks/use-steady-callback";
import { BuildingsField } from "@/units/unit-filters";
import { FREQUENCY_NAMES } from "./describe";
import type { Editor } from "./use-template-editor";

const FREQUENCY_OPTIONS = [
  { value: null, label: "Anytime" },
  ...FREQUENCIES.map((value) => ({ value, label: FREQUENCY_NAMES[value] })),
];

const SCOPE_OPTIONS = [
  { value: null, label: "None" },
  { value: "all", label: "All" },
  { value: "buildings", label: "By building" },
  { value: "statuses", label: "By status" },
] as const;

const FRESH_SCOPES: Record<UnitScope["kind"], UnitScope> = {
  all: { kind: "all" },
  buildings: { kind: "buildings", buildings: [] },
  statuses: { kind: "statuses", statuses: [] },
};

export function TemplateFields({ editor }: { editor: Editor }) {
  const { draft, saved, errorOf, setActive } = editor;
  const change = useSteadyCallback(editor.change);
  return (
    <>
      {saved && !saved.active && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          title="Retired"
          message="No new walk can start on it."
          action={{ label: "Restore", onPress: () => setActive(saved, true) }}
        />
      )}
      <TextField
        label="Name"
        value={draft.name}
        onChangeText={(name) => change({ name })}
        limit={LIMITS.titleLength}
        error={errorOf("name")}
      />
      <Choices
        frequency={draft.frequency}
        scope={draft.unitScope}
        error={errorOf("unitScope")}
        change={change}
      />
    </>
  );
}

interface ChoicesProps {
  frequency: Frequency | null;
  scope: UnitScope | null;
  error?: string;
  change: Editor["change"];
}

const Choices = memo(function Choices({ frequency, scope, error, change }: ChoicesProps) {
  const units = useUnits();
  const doors = unitsInScope(scope, units).length;
  const chosen = scope?.kind ?? null;
  return (
    <>
      <ChoiceField
        label="Due"
        options={FREQUENCY_OPTIONS}
        value={frequency}
        onChange={(value) => change({ frequency: value })}
      />
      <ChoiceField
        label="Doors to check"
        hint={scope ? `${plural(doors, "door")} today` : "A checklist only, with no lock check."}
        options={SCOPE_OPTIONS}
        value={chosen}
        onChange={(kind) => kind !== chosen && change({ unitScope: kind && FRESH_SCOPES[kind] })}
      />
      {scope?.kind === "buildings" && (
        <BuildingsField
          units={units}
          values={scope.buildings}
          onChange={(buildings) => change({ unitScope: { ...scope, buildings } })}
          error={error}
        />
      )}
      {scope?.kind === "statuses" && (
        <MultiChoiceField
          label="Status"
          options={UNIT_STATUSES}
          nameOf={(status) => UNIT_STATUS_NAMES[status]}
          values={scope.statuses}
          onChange={(statuses) => change({ unitScope: { ...scope, statuses } })}
          error={error}
        />
      )}
    </>
  );
});
