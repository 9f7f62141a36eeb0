// The top of the editor: a template's name, how often it is due, and which doors it takes in.
import {
  formatCount,
  FREQUENCIES,
  LIMITS,
  plural,
  UNIT_STATUS_NAMES,
  UNIT_STATUSES,
  unitsInScope,
  type UnitScope,
} from "@walkthrough/core";
import { useMemo } from "react";
import {
  Banner,
  Chip,
  ChoiceField,
  FieldError,
  Row,
  SectionTitle,
  Text,
  TextField,
} from "@/components";
import { useUnits } from "@/data";
import { MultiChoiceField } from "@/forms/multi-choice-field";
import { BuildingsField } from "@/units/unit-filters";
import { FREQUENCY_NAMES } from "./describe";
import type { Editor } from "./use-template-editor";

const FREQUENCY_OPTIONS = [
  { value: null, label: "Any time" },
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

interface Props {
  editor: Editor;
  reordering: boolean;
  onReorder: (on: boolean) => void;
  onPaste: () => void;
}

export function TemplateFields({ editor, reordering, onReorder, onPaste }: Props) {
  const { draft, saved, change, errors, errorOf, setActive } = editor;
  const { length } = draft.items;
  const itemsError = errors.find(({ field }) => field === "items")?.message;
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
      <ChoiceField
        label="Due"
        options={FREQUENCY_OPTIONS}
        value={draft.frequency}
        onChange={(frequency) => change({ frequency })}
      />
      <ScopeFields editor={editor} />
      <SectionTitle
        action={
          <Row>
            <Chip label="Paste" onPress={onPaste} />
            {length > 1 && (
              <Chip label="Reorder" selected={reordering} onPress={() => onReorder(!reordering)} />
            )}
          </Row>
        }
      >
        {`Items · ${formatCount(length)}`}
      </SectionTitle>
      {itemsError ? <FieldError>{itemsError}</FieldError> : null}
      {!length && !itemsError && (
        <Text variant="caption">Each item is answered Pass, Fail or N/A.</Text>
      )}
    </>
  );
}

function ScopeFields({ editor: { draft, change, errorOf } }: { editor: Editor }) {
  const units = useUnits();
  const scope = draft.unitScope;
  const doors = useMemo(() => unitsInScope(scope, units).length, [scope, units]);
  const chosen = scope?.kind ?? null;
  const error = errorOf("unitScope");
  return (
    <>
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
}
